"""Validation of the people whom a booking enters. It never reads a member's account."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.core.errors import ApiError
from yamaa.models.bookings import PLAYING_KINDS, Booking, BookingKind
from yamaa.models.catalog import ActivitySession
from yamaa.models.tournaments import Tournament, TournamentEntry
from yamaa.models.users import User
from yamaa.tournaments import errors
from yamaa.tournaments.schemas import TeamInput
from yamaa.users.contacts import check_sms_country, normalize_phone

INVITATIONS_PER_TEAM_PLACE = 3


def get_phone_field(member_index: int) -> str:
    return f"team.members.{member_index}.phone"


def parse_member_phone(text: str, sms_country_codes: Collection[int], field: str) -> str:
    """Return text in E.164 form, or raise a refusal that names field."""
    try:
        phone = normalize_phone(text)
        check_sms_country(phone, sms_country_codes)
    except ApiError as error:
        error.params["context"] = "member"
        error.attach_fields(field)
        raise
    return phone


def build_entries(
    user: User,
    session_id: UUID,
    kind: BookingKind,
    team: TeamInput | None,
    sms_country_codes: Collection[int],
) -> list[TournamentEntry]:
    """Return the unsaved entries of user's booking. The first is user's own."""
    if kind not in PLAYING_KINDS:
        return []
    own_entry = TournamentEntry(
        session_id=session_id, sort_index=0, is_booker=True, name=user.name, phone=user.phone
    )
    member_entries = [
        TournamentEntry(
            session_id=session_id,
            sort_index=index + 1,
            name=member.name,
            phone=parse_member_phone(member.phone, sms_country_codes, get_phone_field(index)),
        )
        for index, member in enumerate(team.members if team else [])
    ]
    return [own_entry, *member_entries]


async def find_entered_phones(
    db_session: AsyncSession,
    session_id: UUID,
    phones: Collection[str],
    ignored_booking: Booking | None,
) -> set[str]:
    """Return those of phones that have an active entry outside ignored_booking."""
    statement = select(TournamentEntry.phone).where(
        TournamentEntry.session_id == session_id,
        TournamentEntry.is_active,
        TournamentEntry.phone.in_(phones),
    )
    if ignored_booking:
        statement = statement.where(TournamentEntry.booking_id != ignored_booking.id)
    return set(await db_session.scalars(statement))


def find_member_refusal(
    phone: str, teammate_phones: Collection[str], entered_phones: Collection[str]
) -> ApiError | None:
    if phone in teammate_phones:
        return errors.MemberDuplicatedError("phone is already in this team")
    if phone in entered_phones:
        return errors.MemberAlreadyEnteredError("phone has an active entry in this tournament")
    return None


def find_size_refusal(tournament: Tournament, team_size: int) -> ApiError | None:
    if team_size < tournament.team_min:
        return errors.TeamTooSmallError(
            f"teamMin is {tournament.team_min}", count=tournament.team_min - team_size
        )
    if team_size > tournament.team_max:
        return errors.TeamTooLargeError(tournament.team_max)
    return None


async def find_invitation_refusal(
    db_session: AsyncSession, captain: User, tournament: Tournament, new_count: int
) -> ApiError | None:
    """Count captain's withdrawn teams too, so that registering again does not reset the limit."""
    sent_count = await db_session.scalar(
        select(func.sum(Booking.invitation_count)).where(
            Booking.user_id == captain.id, Booking.session_id == tournament.session_id
        )
    )
    limit = INVITATIONS_PER_TEAM_PLACE * tournament.team_max
    if (sent_count or 0) + new_count > limit:
        return errors.InvitationLimitExceededError(f"team exceeds {limit} invitations", limit=limit)
    return None


async def find_booker_refusal(
    db_session: AsyncSession,
    user: User,
    session_id: UUID,
    kind: BookingKind,
    replaced_hold: Booking | None,
) -> ApiError | None:
    if kind not in PLAYING_KINDS:
        return None
    if user.phone is None:
        return errors.PhoneRequiredError(f"kind {kind} requires a verified phone")
    if await find_entered_phones(db_session, session_id, [user.phone], replaced_hold):
        return errors.AlreadyEnteredError("the caller has an active entry in this tournament")
    return None


async def find_team_refusal(
    db_session: AsyncSession,
    user: User,
    session: ActivitySession,
    kind: BookingKind,
    entries: Sequence[TournamentEntry],
    replaced_hold: Booking | None,
) -> ApiError | None:
    """Return the reason why user cannot enter the team entries, whose first is user's own."""
    if kind is not BookingKind.TEAM:
        return None
    phones = [entry.phone for entry in entries]
    entered_phones = await find_entered_phones(db_session, session.id, phones, replaced_hold)
    member_phones = phones[1:]
    for index, phone in enumerate(member_phones):
        if refusal := find_member_refusal(phone, phones[: index + 1], entered_phones):
            return refusal.attach_fields(get_phone_field(index))
    tournament = session.get_tournament()
    if refusal := find_size_refusal(tournament, len(entries)):
        return refusal.attach_fields("team.members")
    return await find_invitation_refusal(db_session, user, tournament, len(member_phones))
