"""Ticket codes and the signed payload of a ticket's QR code."""

import base64
import hmac
from collections.abc import Mapping

from pydantic import SecretStr

from yamaa.bookings.schemas import Ticket
from yamaa.core.random_codes import generate_readable_code
from yamaa.models.bookings import BOOKED_STATUSES, Booking

TICKET_CODE_LENGTH = 8
# A shorter payload gives a coarser QR code, which scans faster.
SIGNATURE_BYTE_COUNT = 18

TicketKeys = Mapping[int, SecretStr]


def issue_ticket(booking: Booking, ticket_keys: TicketKeys) -> None:
    booking.ticket_code = generate_readable_code(TICKET_CODE_LENGTH)
    booking.ticket_key_version = max(ticket_keys)


def build_ticket(booking: Booking, ticket_keys: TicketKeys) -> Ticket | None:
    """Return the ticket of booking. Its payload is `<key version>.<booking id>.<HMAC>`."""
    code, key_version = booking.ticket_code, booking.ticket_key_version
    if booking.status not in BOOKED_STATUSES or code is None or key_version is None:
        return None
    if key_version not in ticket_keys:
        # The key was removed from the settings, for example after a leak.
        key_version = max(ticket_keys)
    prefix = f"{key_version}.{booking.id.hex}"
    key = ticket_keys[key_version].get_secret_value().encode()
    digest = hmac.digest(key, f"{prefix}.{code}".encode(), "sha256")
    signature = base64.urlsafe_b64encode(digest[:SIGNATURE_BYTE_COUNT]).decode()
    return Ticket(code=code, qr_payload=f"{prefix}.{signature}")
