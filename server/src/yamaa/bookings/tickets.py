"""Ticket codes and the signed payload of a ticket's QR code."""

import base64
import hmac
import re
from collections.abc import Mapping
from uuid import UUID

from pydantic import SecretStr

from yamaa.bookings.schemas import Ticket
from yamaa.core.random_codes import generate_readable_code
from yamaa.models.bookings import BOOKED_STATUSES, Booking

TICKET_CODE_LENGTH = 8
# A shorter payload gives a coarser QR code, which scans faster.
SIGNATURE_BYTE_COUNT = 18
PAYLOAD_PATTERN = re.compile(r"\d+\.(?P<booking_id>[0-9a-f]{32})\.[\w-]+", re.ASCII)

TicketKeys = Mapping[int, SecretStr]


def issue_ticket(booking: Booking, ticket_keys: TicketKeys) -> None:
    booking.ticket_code = generate_readable_code(TICKET_CODE_LENGTH)
    booking.ticket_key_version = max(ticket_keys)


def build_ticket(booking: Booking, ticket_keys: TicketKeys) -> Ticket | None:
    """Return the ticket of booking, unless it is void."""
    return sign_ticket(booking, ticket_keys) if booking.status in BOOKED_STATUSES else None


def sign_ticket(booking: Booking, ticket_keys: TicketKeys) -> Ticket | None:
    """Return booking's valid or void ticket, with the payload `<key version>.<id>.<HMAC>`."""
    code, key_version = booking.ticket_code, booking.ticket_key_version
    if code is None or key_version is None:
        return None
    if key_version not in ticket_keys:
        # The key was removed from the settings, for example after a leak.
        key_version = max(ticket_keys)
    prefix = f"{key_version}.{booking.id.hex}"
    key = ticket_keys[key_version].get_secret_value().encode()
    digest = hmac.digest(key, f"{prefix}.{code}".encode(), "sha256")
    signature = base64.urlsafe_b64encode(digest[:SIGNATURE_BYTE_COUNT]).decode()
    return Ticket(code=code, qr_payload=f"{prefix}.{signature}")


def parse_booking_id(text: str) -> UUID | None:
    """Return the unverified booking id in text, or None if text is not in a payload's format."""
    match = PAYLOAD_PATTERN.fullmatch(text)
    return UUID(match["booking_id"]) if match else None


def is_payload_authentic(payload: str, booking: Booking, ticket_keys: TicketKeys) -> bool:
    """Return whether payload, which parse_booking_id accepted, is that of booking's ticket."""
    ticket = sign_ticket(booking, ticket_keys)
    return ticket is not None and hmac.compare_digest(ticket.qr_payload, payload)
