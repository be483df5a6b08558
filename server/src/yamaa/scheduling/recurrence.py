"""The start times of one session or of a weekly repeat."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from itertools import islice

from yamaa.core.kuwait_time import KUWAIT_TIMEZONE
from yamaa.scheduling.errors import RepeatEmptyError, RepeatLimitExceededError, SessionInPastError
from yamaa.scheduling.schemas import SessionRecurrence, Weekday, WeeklyRepeat

MAX_REPEAT_COUNT = 200
WEEKDAYS = list(Weekday)


def build_start_time(day: date, time_text: str) -> datetime:
    return datetime.combine(day, time.fromisoformat(time_text), KUWAIT_TIMEZONE).astimezone(UTC)


def check_future_start(starts_at: datetime, current_time: datetime) -> None:
    if starts_at <= current_time:
        raise SessionInPastError(f"start {starts_at} is not in the future").attach_fields("time")


def iterate_repeat_days(first_day: date, repeat: WeeklyRepeat) -> Iterator[date]:
    for offset in range((repeat.until - first_day).days + 1):
        day = first_day + timedelta(days=offset)
        if WEEKDAYS[day.weekday()] in repeat.weekdays:
            yield day


def list_start_times(recurrence: SessionRecurrence, current_time: datetime) -> list[datetime]:
    """Return at least one start time. A repeat omits the ones up to current_time."""
    if recurrence.repeat is None:
        starts_at = build_start_time(recurrence.day, recurrence.time)
        check_future_start(starts_at, current_time)
        return [starts_at]

    days = iterate_repeat_days(recurrence.day, recurrence.repeat)
    all_times = (build_start_time(day, recurrence.time) for day in days)
    future_times = (starts_at for starts_at in all_times if starts_at > current_time)
    start_times = list(islice(future_times, MAX_REPEAT_COUNT + 1))
    if not start_times:
        raise RepeatEmptyError("repeat has no future date").attach_fields("repeat.until")
    if len(start_times) > MAX_REPEAT_COUNT:
        raise RepeatLimitExceededError(
            f"repeat exceeds {MAX_REPEAT_COUNT} sessions", limit=MAX_REPEAT_COUNT
        ).attach_fields("repeat.until")
    return start_times
