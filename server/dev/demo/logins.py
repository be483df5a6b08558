"""Test logins. The dev panel signs in as them, and shows the codes that are sent to them."""

from dataclasses import dataclass
from datetime import date

from yamaa.models.users import Gender, Role


@dataclass(frozen=True)
class DemoLogin:
    name: str
    phone: str
    gender: Gender
    dob: date
    role: Role = Role.PARTICIPANT


NOURA = DemoLogin("Noura", "+96555123456", Gender.FEMALE, date(1996, 3, 14))
YOUSEF = DemoLogin("Yousef", "+96566012288", Gender.MALE, date(1992, 11, 2))
DALAL = DemoLogin("Dalal", "+96597001122", Gender.FEMALE, date(1990, 6, 21), Role.COACH)
MISHARI = DemoLogin("Mishari", "+96598003344", Gender.MALE, date(1988, 9, 5), Role.STAFF)
# The captain and a member of the first team in the football cup.
BADER = DemoLogin("Bader", "+96599047710", Gender.MALE, date(1994, 5, 8))
SALEM = DemoLogin("Salem", "+96566045511", Gender.MALE, date(1997, 1, 19))

DEMO_LOGINS = (NOURA, YOUSEF, DALAL, MISHARI, BADER, SALEM)
LOGINS_BY_COACH_KEY = {"dalal": DALAL}
