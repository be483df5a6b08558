"""The test logins' accounts, and the participants whose bookings fill the demo sessions."""

import itertools
from dataclasses import asdict
from datetime import date, datetime, timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.logins import DEMO_LOGINS, DemoLogin
from yamaa.models.users import Gender, Language, User

GIVEN_NAMES_BY_GENDER = {
    Gender.FEMALE: ["Fatma", "Sara", "Dana", "Hessa", "Reem", "Shaikha", "Farah", "Latifa"],
    Gender.MALE: ["Ahmad", "Khaled", "Fahad", "Ali", "Hamad", "Saud", "Nasser", "Talal"],
}
FAMILY_NAMES = ["Al-Salem", "Haddad", "Al-Rashed"]
EARLIEST_DOB = date(1980, 1, 1)


def build_participants() -> list[DemoLogin]:
    """Return adults only, so that each meets every activity's minimum age."""
    names = [
        (f"{given_name} {family_name}", gender)
        for gender, given_names in GIVEN_NAMES_BY_GENDER.items()
        for given_name, family_name in itertools.product(given_names, FAMILY_NAMES)
    ]
    return [
        DemoLogin(name, f"+9659900{index:04}", gender, EARLIEST_DOB + timedelta(days=170 * index))
        for index, (name, gender) in enumerate(names)
    ]


PARTICIPANTS = build_participants()


async def get_or_create_users(
    db_session: AsyncSession, current_time: datetime
) -> dict[str | None, User]:
    """Return the users of the test logins and the participants, by phone."""
    logins = [*DEMO_LOGINS, *PARTICIPANTS]
    rows = [
        {
            **asdict(login),
            # Not a fixed id: a deleted or renumbered account keeps its row, and is created again.
            "id": uuid4(),
            "language": Language.EN,
            "created_at": current_time,
        }
        for login in logins
    ]
    await db_session.execute(insert(User).on_conflict_do_nothing(), rows)
    phones = [login.phone for login in logins]
    users = await db_session.scalars(select(User).where(User.phone.in_(phones)))
    return {user.phone: user for user in users}
