from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from yamaa.bookings.tickets import TicketKeys, is_payload_authentic, parse_booking_id
from yamaa.core.statements import build_any_condition
from yamaa.core.text import normalize_code
from yamaa.models.bookings import Booking
from yamaa.models.catalog import Activity, ActivitySession
from yamaa.models.scans import Scan
from yamaa.models.users import User

# The relationships that ScannedBooking reads.
BOOKING_LOADERS = (
    joinedload(Booking.user).load_only(User.name),
    joinedload(Booking.entries),
    joinedload(Booking.session)
    .joinedload(ActivitySession.activity)
    .load_only(Activity.title_en, Activity.title_ar, Activity.audience),
)
SELECT_SCANS = select(Scan).options(
    selectinload(Scan.actor), selectinload(Scan.booking).options(*BOOKING_LOADERS)
)
SELECT_SCANS_BY_ID = SELECT_SCANS.where(
    build_any_condition(Scan.session_id, "session_ids"), build_any_condition(Scan.id, "scan_ids")
)
SELECT_TICKET_BOOKINGS = (
    select(Booking)
    .where(
        build_any_condition(Booking.id, "ids") | build_any_condition(Booking.ticket_code, "codes")
    )
    .options(*BOOKING_LOADERS)
)


async def find_bookings_by_ticket(
    db_session: AsyncSession, tickets: Collection[str], ticket_keys: TicketKeys
) -> dict[str, Booking]:
    """Return the booking of each of tickets that is an authentic QR payload or a ticket code."""
    booking_ids = {ticket: parse_booking_id(ticket) for ticket in tickets}
    codes = {ticket: normalize_code(ticket) for ticket in tickets}
    parameters = {"ids": list(booking_ids.values()), "codes": list(codes.values())}
    bookings = (await db_session.scalars(SELECT_TICKET_BOOKINGS, parameters)).unique()
    return {
        ticket: booking
        for booking in bookings
        for ticket in tickets
        if codes[ticket] == booking.ticket_code
        or (
            booking_ids[ticket] == booking.id and is_payload_authentic(ticket, booking, ticket_keys)
        )
    }
