from datetime import datetime, timedelta

CANCELLATION_NOTICE = timedelta(hours=24)
CHECK_IN_LEAD_TIME = timedelta(minutes=60)


def get_cancellation_deadline(starts_at: datetime, current_time: datetime) -> datetime | None:
    """Return the last instant to cancel a session at starts_at, or None if it has passed."""
    deadline = starts_at - CANCELLATION_NOTICE
    return deadline if current_time <= deadline else None
