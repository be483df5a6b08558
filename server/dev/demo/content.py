"""The coaches and activities that the TOML files in this directory describe."""

import tomllib
from pathlib import Path
from uuid import UUID, uuid5

from pydantic import BaseModel

from yamaa.models.catalog import Audience, Category, Specialty, Sport
from yamaa.tournaments.schemas import TournamentTerms

DEMO_DIRECTORY = Path(__file__).parent
ID_NAMESPACE = UUID("6f1d3c0e-8a54-4b7e-9c21-5d0b7e4a93f8")


class DemoCoach(BaseModel, extra="forbid"):
    # Also the name of the coach's file in portraits/.
    key: str
    name_en: str
    name_ar: str
    bio_en: str
    bio_ar: str
    specialties: list[Specialty]


class DemoSchedule(BaseModel, extra="forbid"):
    # Weekdays and Kuwait times, such as "Sun 19:00".
    weekly_starts: list[str]
    duration_min: int
    capacity: int
    # A tournament has fees instead.
    price_fils: int = 0
    # Index 0 is the next session at the time of seeding.
    full_session_indexes: list[int] = []


class DemoActivity(BaseModel, extra="forbid"):
    key: str
    category: Category
    title_en: str
    title_ar: str
    desc_en: str
    desc_ar: str
    venue_name_en: str
    venue_name_ar: str
    venue_address_en: str
    venue_address_ar: str
    area_id: str
    lat: float | None = None
    lng: float | None = None
    sport: Sport | None = None
    audience: Audience = Audience.ALL
    age_min: int | None = None
    featured: bool = False
    coach_key: str | None = None
    # Names of files in the app's src/assets/covers.
    covers: list[str] = []
    schedule: DemoSchedule


class DemoTournament(BaseModel, extra="forbid"):
    activity: DemoActivity
    terms: TournamentTerms
    team_names: list[str]
    position_notes: list[str]
    supporter_quantities: list[int]


def build_demo_id(*key_parts: object) -> UUID:
    """Return the same id for the same key_parts, so a later start recognises existing rows."""
    return uuid5(ID_NAMESPACE, "/".join(map(str, key_parts)))


def load_coaches() -> list[DemoCoach]:
    document = tomllib.loads((DEMO_DIRECTORY / "coaches.toml").read_text(encoding="utf-8"))
    return [DemoCoach.model_validate(table) for table in document["coaches"]]


def load_activities() -> list[DemoActivity]:
    return [
        DemoActivity.model_validate(table)
        for path in sorted(DEMO_DIRECTORY.glob("activities/*.toml"))
        for table in tomllib.loads(path.read_text(encoding="utf-8"))["activities"]
    ]


def load_tournaments() -> list[DemoTournament]:
    document = tomllib.loads((DEMO_DIRECTORY / "tournaments.toml").read_text(encoding="utf-8"))
    return [DemoTournament.model_validate(table) for table in document["tournaments"]]
