"""One upcoming session of each tournament, booked by the product's own functions."""

from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.catalog import insert_activities
from dev.demo.content import DemoTournament, build_demo_id, load_tournaments
from dev.demo.logins import BADER, SALEM, DemoLogin
from dev.demo.schedule import list_start_times
from dev.demo.users import PARTICIPANTS
from dev.factories import build_tournament_session
from dev.purchases import buy_places
from yamaa.catalog.eligibility import GENDERS_BY_AUDIENCE
from yamaa.checkout.schemas import BookingRequest
from yamaa.dependencies import AppContext
from yamaa.models.bookings import Booking, BookingKind
from yamaa.models.catalog import Activity, ActivitySession
from yamaa.models.notifications import Notification
from yamaa.models.tournaments import MemberMessage
from yamaa.models.users import User
from yamaa.tournaments.roles import get_unit_price
from yamaa.tournaments.schemas import MemberInput, TeamInput

WEEK = timedelta(weeks=1)
BOOKING_AGE = timedelta(days=4)
LOGIN_TOURNAMENT_KEY = "winter-five-a-side-cup"


def build_teams(tournament: DemoTournament, logins: list[DemoLogin]) -> list[TeamInput]:
    """Return teams of the minimum size, whose members have names from logins and no account."""
    return [
        TeamInput(
            name=name,
            members=[
                MemberInput(
                    name=logins[(team_index + 4 * index) % len(logins)].name,
                    phone=f"+9659901{team_index:02}{index:02}",
                )
                for index in range(1, tournament.terms.team_min)
            ],
        )
        for team_index, name in enumerate(tournament.team_names)
    ]


def plan_registrations(
    tournament: DemoTournament, session: ActivitySession
) -> list[tuple[DemoLogin, BookingRequest]]:
    def build_request(
        kind: BookingKind, qty: int = 1, team: TeamInput | None = None, note: str = ""
    ) -> BookingRequest:
        return BookingRequest(
            session_id=session.id,
            kind=kind,
            qty=qty,
            team=team,
            position_note=note,
            expected_total_fils=get_unit_price(session, kind) * qty,
        )

    genders = GENDERS_BY_AUDIENCE[tournament.activity.audience]
    logins = [login for login in PARTICIPANTS if login.gender in genders]
    teams = build_teams(tournament, logins)
    if tournament.activity.key == LOGIN_TOURNAMENT_KEY:
        logins.insert(0, BADER)
        teams[0].members[0] = MemberInput(name=SALEM.name, phone=SALEM.phone)
    requests = [
        *(build_request(BookingKind.TEAM, team=team) for team in teams),
        *(build_request(BookingKind.PLAYER, note=note) for note in tournament.position_notes),
        *(build_request(BookingKind.SUPPORTER, qty) for qty in tournament.supporter_quantities),
    ]
    return [(logins[index], request) for index, request in enumerate(requests)]


async def discard_invitations(db_session: AsyncSession, session: ActivitySession) -> None:
    """The worker would otherwise send these past invitations at start-up."""
    await db_session.execute(
        delete(MemberMessage).where(MemberMessage.entry.has(session_id=session.id))
    )
    booking_ids = select(Booking.id).filter_by(session_id=session.id)
    await db_session.execute(
        update(Notification)
        .where(Notification.booking_id.in_(booking_ids))
        .values(is_push_pending=False)
    )


async def insert_tournaments(
    db_session: AsyncSession,
    context: AppContext,
    users_by_phone: dict[str | None, User],
    current_time: datetime,
) -> None:
    tournaments = load_tournaments()
    activities = [tournament.activity for tournament in tournaments]
    await insert_activities(db_session, activities, context.settings.media_directory, current_time)
    for tournament in tournaments:
        activity_id = build_demo_id("activity", tournament.activity.key)
        has_upcoming_session = exists().where(
            ActivitySession.activity_id == activity_id, ActivitySession.starts_at > current_time
        )
        if await db_session.scalar(select(has_upcoming_session)):
            continue
        schedule = tournament.activity.schedule
        session = build_tournament_session(
            await db_session.get_one(Activity, activity_id),
            list_start_times(schedule, current_time + WEEK, WEEK)[0],
            tournament.terms,
            duration_min=schedule.duration_min,
            capacity=schedule.capacity,
        )
        db_session.add(session)
        await db_session.flush()
        for login, request in plan_registrations(tournament, session):
            user = users_by_phone[login.phone]
            await buy_places(db_session, context, user, request, current_time - BOOKING_AGE)
        await discard_invitations(db_session, session)
