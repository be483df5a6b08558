"""Who may book a session, and when."""

from datetime import date, datetime

from yamaa.catalog.errors import AgeRestrictedError, AudienceMismatchError, SalesClosedError
from yamaa.core.errors import ApiError
from yamaa.core.kuwait_time import get_kuwait_date
from yamaa.models.catalog import Activity, ActivitySession, Audience, SessionStatus
from yamaa.models.users import Gender, User

GENDERS_BY_AUDIENCE = {
    Audience.ALL: {Gender.FEMALE, Gender.MALE},
    Audience.WOMEN: {Gender.FEMALE},
    Audience.MEN: {Gender.MALE},
}


def calculate_age(dob: date, day: date) -> int:
    """Return the number of whole years from dob to day."""
    is_before_birthday = (day.month, day.day) < (dob.month, dob.day)
    return day.year - dob.year - (1 if is_before_birthday else 0)


def find_restriction(user: User, activity: Activity, starts_at: datetime) -> ApiError | None:
    """Return the audience or age refusal for user at a session of activity at starts_at."""
    if user.gender not in GENDERS_BY_AUDIENCE[activity.audience]:
        return AudienceMismatchError(
            f"activity audience is {activity.audience}", context=activity.audience
        )
    if activity.age_min and calculate_age(user.dob, get_kuwait_date(starts_at)) < activity.age_min:
        return AgeRestrictedError(
            f"activity ageMin is {activity.age_min}", age_min=activity.age_min
        )
    return None


def find_sale_refusal(
    user: User, session: ActivitySession, current_time: datetime
) -> ApiError | None:
    """Return the reason, other than capacity, why user cannot book session at current_time."""
    is_on_sale = (
        session.activity.published
        and session.status is SessionStatus.SCHEDULED
        and current_time < session.starts_at
    )
    if not is_on_sale:
        return SalesClosedError(f"session {session.id} is not on sale")
    return find_restriction(user, session.activity, session.starts_at)
