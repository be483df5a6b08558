from datetime import datetime, timedelta

from yamaa.models.bookings import Booking
from yamaa.models.catalog import CHECK_IN_LEAD_TIME

CANCELLATION_NOTICE = timedelta(hours=24)


def get_cancellation_deadline(
    starts_at: datetime, current_time: datetime, notice: timedelta = CANCELLATION_NOTICE
) -> datetime | None:
    """Return the last instant to cancel a session at starts_at, or None if it has passed."""
    deadline = starts_at - notice
    return deadline if current_time <= deadline else None


def get_booking_deadline(booking: Booking, current_time: datetime) -> datetime | None:
    """Return booking's cancellation deadline: after a change by staff, when check-in opens."""
    notice = CHECK_IN_LEAD_TIME if booking.has_session_changed else CANCELLATION_NOTICE
    return get_cancellation_deadline(booking.session.starts_at, current_time, notice)
