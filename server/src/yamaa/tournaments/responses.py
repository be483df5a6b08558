from datetime import datetime

from yamaa.models.bookings import BOOKED_STATUSES, Booking, BookingKind
from yamaa.models.catalog import ActivitySession
from yamaa.models.tournaments import TournamentEntry
from yamaa.models.users import User
from yamaa.tournaments.schemas import TeamMember, TeamResponse


def can_change_members(booking: Booking, current_time: datetime) -> bool:
    return booking.status in BOOKED_STATUSES and current_time <= booking.session.starts_at


def count_missing_members(booking: Booking, session: ActivitySession) -> int:
    if booking.kind is not BookingKind.TEAM or booking.status not in BOOKED_STATUSES:
        return 0
    return max(session.get_tournament().team_min - len(booking.members), 0)


def build_team_member(entry: TournamentEntry, caller: User, *, is_for_captain: bool) -> TeamMember:
    member = TeamMember.model_validate(entry)
    member.is_caller = entry.phone == caller.phone
    is_phone_visible = member.is_caller or (is_for_captain and not entry.is_phone_private)
    member.phone = entry.phone if is_phone_visible else None
    return member


def build_team_response(
    booking: Booking, caller: User, current_time: datetime
) -> TeamResponse | None:
    if booking.team_name is None:
        return None
    tournament = booking.session.get_tournament()
    is_captain = booking.user_id == caller.id
    is_changeable = can_change_members(booking, current_time)
    return TeamResponse(
        name=booking.team_name,
        members=[
            build_team_member(entry, caller, is_for_captain=is_captain) for entry in booking.members
        ],
        team_min=tournament.team_min,
        team_max=tournament.team_max,
        missing_member_count=count_missing_members(booking, booking.session),
        is_captain=is_captain,
        can_edit=is_changeable and is_captain,
        can_leave=is_changeable and not is_captain,
    )
