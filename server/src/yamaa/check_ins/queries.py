from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from yamaa.bookings.tickets import TicketKeys, is_payload_authentic, parse_booking_id
from yamaa.core.text import normalize_code
from yamaa.models.bookings import Booking
from yamaa.models.catalog import ActivitySession
from yamaa.models.scans import Scan

# The relationships that ScannedBooking reads.
BOOKING_LOADERS = (
    joinedload(Booking.user),
    selectinload(Booking.entries),
    joinedload(Booking.session).joinedload(ActivitySession.activity),
)
SELECT_SCANS = select(Scan).options(
    joinedload(Scan.actor), joinedload(Scan.booking).options(*BOOKING_LOADERS)
)


async def find_bookings_by_ticket(
    db_session: AsyncSession, tickets: Collection[str], ticket_keys: TicketKeys
) -> dict[str, Booking]:
    """Return the booking of each of tickets that is an authentic QR payload or a ticket code."""
    booking_ids = {ticket: parse_booking_id(ticket) for ticket in tickets}
    codes = {ticket: normalize_code(ticket) for ticket in tickets}
    is_match = Booking.id.in_(booking_ids.values()) | Booking.ticket_code.in_(codes.values())
    bookings = await db_session.scalars(select(Booking).where(is_match).options(*BOOKING_LOADERS))
    return {
        ticket: booking
        for booking in bookings
        for ticket in tickets
        if codes[ticket] == booking.ticket_code
        or (
            booking_ids[ticket] == booking.id and is_payload_authentic(ticket, booking, ticket_keys)
        )
    }
