"""Which demo sessions exist at a given time, and who has booked each."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from random import Random
from uuid import UUID

from dev.demo.content import DemoActivity, DemoSchedule, build_demo_id
from dev.demo.logins import NOURA, DemoLogin
from dev.demo.users import PARTICIPANTS
from yamaa.catalog.eligibility import GENDERS_BY_AUDIENCE
from yamaa.core.kuwait_time import KUWAIT_TIMEZONE, get_kuwait_date

WEEKDAY_NAMES = ("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun")
PAST_PERIOD = timedelta(weeks=1)
UPCOMING_PERIOD = timedelta(weeks=4)
# Sessions that start within this period are at least a third booked.
HIGH_DEMAND_PERIOD = timedelta(weeks=1)
MAX_PARTY_SIZE = 4


@dataclass(frozen=True)
class PlannedBooking:
    login: DemoLogin
    qty: int = 1
    is_expired_hold: bool = False
    # Whether the party is checked in as soon as check-in opens, not only after the session ends.
    arrives_early: bool = False


@dataclass(frozen=True)
class PlannedSession:
    activity: DemoActivity
    starts_at: datetime
    # 0 is the activity's next session, and -1 is the last one that has ended.
    index: int
    login_booking: PlannedBooking | None

    @property
    def id(self) -> UUID:
        return build_demo_id("session", self.activity.key, self.starts_at.isoformat())

    @property
    def has_ended(self) -> bool:
        return self.index < 0


# The test logins' bookings, by activity key and session index.
LOGIN_BOOKINGS = {
    ("padel-social-night", 2): PlannedBooking(NOURA),
    ("failaka-dhow-trip", 2): PlannedBooking(NOURA, qty=2),
    ("padel-social-night", -1): PlannedBooking(NOURA),
    ("morning-yoga", -2): PlannedBooking(NOURA),
    ("pottery-wheel", -1): PlannedBooking(NOURA, qty=2),
    ("language-exchange", -1): PlannedBooking(NOURA),
    ("rooftop-cinema", 1): PlannedBooking(NOURA, qty=2, is_expired_hold=True),
}


def list_start_times(schedule: DemoSchedule, after: datetime, period: timedelta) -> list[datetime]:
    """Return the start times of schedule in the interval (after, after + period], in order."""
    first_day = get_kuwait_date(after)
    start_times = []
    for weekly_start in schedule.weekly_starts:
        weekday_name, time_text = weekly_start.split()
        first_offset = (WEEKDAY_NAMES.index(weekday_name) - first_day.weekday()) % 7
        for day_offset in range(first_offset, period.days + 1, 7):
            day = first_day + timedelta(days=day_offset)
            start_times.append(
                datetime.combine(day, time.fromisoformat(time_text), KUWAIT_TIMEZONE)
            )
    return sorted(start_time for start_time in start_times if after < start_time <= after + period)


def plan_sessions(activity: DemoActivity, current_time: datetime) -> list[PlannedSession]:
    schedule = activity.schedule
    latest_ended_start = current_time - timedelta(minutes=schedule.duration_min)
    past_times = list_start_times(schedule, latest_ended_start - PAST_PERIOD, PAST_PERIOD)
    upcoming_times = list_start_times(schedule, current_time, UPCOMING_PERIOD)
    return [
        PlannedSession(activity, starts_at, index, LOGIN_BOOKINGS.get((activity.key, index)))
        for index, starts_at in enumerate(past_times + upcoming_times, start=-len(past_times))
    ]


def choose_booked_count(session: PlannedSession, random: Random, current_time: datetime) -> int:
    schedule = session.activity.schedule
    if session.index in schedule.full_session_indexes:
        return schedule.capacity
    if current_time < session.starts_at <= current_time + HIGH_DEMAND_PERIOD:
        return random.randint(schedule.capacity // 3, schedule.capacity - 2)
    return random.randint(0, schedule.capacity // 2)


def plan_bookings(session: PlannedSession, current_time: datetime) -> list[PlannedBooking]:
    random = Random(session.id.int)
    remaining_count = choose_booked_count(session, random, current_time)
    bookings = []
    if login_booking := session.login_booking:
        bookings.append(login_booking)
        remaining_count -= login_booking.qty

    genders = GENDERS_BY_AUDIENCE[session.activity.audience]
    candidates = [participant for participant in PARTICIPANTS if participant.gender in genders]
    random.shuffle(candidates)
    while remaining_count > 0:
        qty = min(random.randint(1, MAX_PARTY_SIZE), remaining_count)
        bookings.append(PlannedBooking(candidates.pop(), qty, arrives_early=len(bookings) % 2 == 0))
        remaining_count -= qty
    return bookings
