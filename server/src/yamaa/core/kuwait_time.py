"""Calendar arithmetic in Kuwait time, which is UTC+3 all year."""

import calendar
from datetime import date, datetime, time, timedelta, timezone

KUWAIT_TIMEZONE = timezone(timedelta(hours=3))


def get_kuwait_date(instant: datetime) -> date:
    return instant.astimezone(KUWAIT_TIMEZONE).date()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, KUWAIT_TIMEZONE)


def get_day_end(day: date) -> datetime:
    """Return the last instant that belongs to day."""
    return datetime.combine(day, time.max, KUWAIT_TIMEZONE)


def get_week_start(day: date) -> date:
    """Return the Saturday that starts the week of day."""
    return day - timedelta(days=(day.weekday() - calendar.SATURDAY) % 7)


def get_weekend(today: date) -> tuple[date, date]:
    """Return the Friday and Saturday of the weekend that contains or follows today."""
    saturday = today + timedelta(days=(calendar.SATURDAY - today.weekday()) % 7)
    return saturday - timedelta(days=1), saturday
