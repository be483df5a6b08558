"""The terms that staff set. An edit must leave every sold or held booking valid."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.audit.log import FeeChange, record_action
from yamaa.core.errors import ValidationFailedError
from yamaa.models.bookings import Booking, BookingKind
from yamaa.models.catalog import Activity, Category
from yamaa.models.tournaments import Tournament, TournamentEntry
from yamaa.models.users import User
from yamaa.tournaments.errors import TermsExcludeBookingsError
from yamaa.tournaments.schemas import TournamentTerms


def check_terms_match_category(terms: TournamentTerms | None, activity: Activity) -> None:
    if (terms is not None) != (activity.category is Category.TOURNAMENT):
        raise ValidationFailedError(
            "tournament must be set if, and only if, the activity's category is tournament"
        ).attach_fields("tournament")


def build_tournament(terms: TournamentTerms | None) -> Tournament | None:
    return Tournament(**terms.model_dump(by_alias=False)) if terms else None


def calculate_lowest_fee(terms: TournamentTerms) -> int:
    """Return the lowest fee of the open roles, or of all roles if none is open."""
    roles = [
        (terms.team_fee_fils, terms.is_team_open),
        (terms.player_fee_fils, terms.is_player_open),
        (terms.supporter_fee_fils, terms.is_supporter_open),
    ]
    open_fees = [fee_fils for fee_fils, is_open in roles if is_open]
    return min(open_fees or [fee_fils for fee_fils, _ in roles])


async def check_bookings_fit(
    db_session: AsyncSession, tournament: Tournament, terms: TournamentTerms
) -> None:
    if terms.max_teams < tournament.registered_teams:
        raise TermsExcludeBookingsError("maxTeams", tournament.registered_teams)
    if terms.max_supporters and terms.max_supporters < tournament.supporter_count:
        raise TermsExcludeBookingsError("maxSupporters", tournament.supporter_count)

    select_team_sizes = (
        select(func.count())
        .join_from(TournamentEntry, Booking)
        .where(
            TournamentEntry.session_id == tournament.session_id,
            TournamentEntry.is_active,
            Booking.kind == BookingKind.TEAM,
        )
        .group_by(Booking.id)
    )
    team_sizes = (await db_session.scalars(select_team_sizes)).all()
    if not team_sizes:
        return
    if terms.team_max < max(team_sizes):
        raise TermsExcludeBookingsError("teamMax", max(team_sizes))
    # A team that members have left can already be under team_min.
    highest_team_min = max(tournament.team_min, min(team_sizes))
    if terms.team_min > highest_team_min:
        raise TermsExcludeBookingsError("teamMin", highest_team_min)


async def update_terms(
    db_session: AsyncSession,
    actor: User,
    tournament: Tournament,
    terms: TournamentTerms,
    current_time: datetime,
) -> None:
    """Write terms to the tournament of a locked session."""
    await check_bookings_fit(db_session, tournament, terms)
    old_roles = tournament.roles
    for column, value in terms:
        setattr(tournament, column, value)
    for kind, role in tournament.roles.items():
        if role.fee_fils != old_roles[kind].fee_fils:
            change = FeeChange(
                session_id=tournament.session_id,
                kind=kind,
                old_fee_fils=old_roles[kind].fee_fils,
                new_fee_fils=role.fee_fils,
            )
            record_action(db_session, actor, change, current_time)
