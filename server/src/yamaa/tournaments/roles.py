"""The price and availability of each kind of booking."""

from yamaa.core.errors import ApiError, ValidationFailedError
from yamaa.models.bookings import Booking, BookingKind
from yamaa.models.catalog import ActivitySession, Category
from yamaa.tournaments.errors import RoleClosedError

MAX_QTY_BY_ROLE = {BookingKind.TEAM: 1, BookingKind.PLAYER: 1, BookingKind.SUPPORTER: 4}


def check_selection(session: ActivitySession, kind: BookingKind, qty: int) -> None:
    category = session.activity.category
    if (kind is BookingKind.SESSION) == (category is Category.TOURNAMENT):
        raise ValidationFailedError(f"category {category} has no kind {kind}").attach_fields("kind")
    if kind in MAX_QTY_BY_ROLE and qty > MAX_QTY_BY_ROLE[kind]:
        raise ValidationFailedError(f"qty exceeds {MAX_QTY_BY_ROLE[kind]}").attach_fields("qty")


def get_unit_price(session: ActivitySession, kind: BookingKind) -> int:
    if kind is BookingKind.SESSION:
        return session.price_fils
    return session.get_tournament().roles[kind].fee_fils


def count_available(
    session: ActivitySession, kind: BookingKind, replaced_hold: Booking | None
) -> int:
    """Return the largest qty of kind that fits in session once replaced_hold is released."""
    released_qty = replaced_hold.qty if replaced_hold and replaced_hold.kind is kind else 0
    if kind is BookingKind.TEAM:
        return session.get_tournament().team.untaken_count + released_qty
    place_count = session.spots_left + (replaced_hold.place_count if replaced_hold else 0)
    if kind is BookingKind.SUPPORTER:
        tournament = session.get_tournament()
        supporter_count = tournament.supporter_count - released_qty
        return min(place_count, tournament.supporter.capacity - supporter_count)
    return place_count


def find_role_refusal(session: ActivitySession, kind: BookingKind) -> ApiError | None:
    if kind is not BookingKind.SESSION and not session.get_tournament().roles[kind].is_open:
        return RoleClosedError(f"kind {kind} is closed in session {session.id}", context=kind)
    return None
