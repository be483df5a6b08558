"""Rows with valid defaults, for the server's tests and the end-to-end fixtures."""

import itertools
from datetime import date, datetime
from uuid import uuid4

from yamaa.models.catalog import Activity, ActivitySession, Category, Coach, Specialty, Sport
from yamaa.models.packages import Package, PackageType
from yamaa.models.users import Gender, Language, User
from yamaa.tournaments.schemas import TournamentTerms
from yamaa.tournaments.terms import build_tournament, calculate_lowest_fee

phone_numbers = (f"+965{number}" for number in itertools.count(66_000_001))

TOURNAMENT_ACTIVITY = {
    "title_en": "Winter five-a-side cup",
    "title_ar": "كأس الشتاء للخماسيات",
    "desc_en": "A group stage, then knockout rounds.",
    "desc_ar": "دور مجموعات تليه أدوار إقصائية.",
    "category": Category.TOURNAMENT,
    "sport": Sport.FOOTBALL,
}


def build_user(created_at: datetime, **overrides: object) -> User:
    defaults = {
        "id": uuid4(),
        "name": "Noura",
        "phone": next(phone_numbers),
        "gender": Gender.FEMALE,
        "dob": date(1995, 4, 12),
        "language": Language.EN,
    }
    return User(created_at=created_at, **defaults | overrides)


def build_coach(**overrides: object) -> Coach:
    defaults = {
        "id": uuid4(),
        "name_en": "Coach Dalal",
        "name_ar": "المدربة دلال",
        "specialties": [Specialty.PADEL],
    }
    return Coach(**defaults | overrides)


def build_activity(created_at: datetime, **overrides: object) -> Activity:
    defaults = {
        "id": uuid4(),
        "title_en": "Padel social night",
        "title_ar": "أمسية بادل",
        "desc_en": "Friendly doubles with a new partner each set.",
        "desc_ar": "مباريات زوجية ودّية مع شريك جديد في كل مجموعة.",
        "category": Category.SPORTS,
        "sport": Sport.PADEL,
        "area_id": "salmiya",
        "venue_name_en": "Seaside Courts",
        "venue_name_ar": "ملاعب الساحل",
        "published": True,
    }
    return Activity(created_at=created_at, **defaults | overrides)


def build_session(activity: Activity, starts_at: datetime, **overrides: object) -> ActivitySession:
    defaults = {"id": uuid4(), "duration_min": 90, "capacity": 8, "price_fils": 5000}
    return ActivitySession(activity_id=activity.id, starts_at=starts_at, **defaults | overrides)


def build_terms(**overrides: object) -> TournamentTerms:
    defaults = {
        "team_min": 3,
        "team_max": 5,
        "max_teams": 4,
        "max_supporters": None,
        "team_fee_fils": 40_000,
        "player_fee_fils": 8000,
        "supporter_fee_fils": 1500,
        "is_team_open": True,
        "is_player_open": True,
        "is_supporter_open": True,
    }
    return TournamentTerms.model_validate(defaults | overrides)


def build_tournament_session(
    activity: Activity, starts_at: datetime, terms: TournamentTerms, **overrides: object
) -> ActivitySession:
    columns = {"price_fils": calculate_lowest_fee(terms), "tournament": build_tournament(terms)}
    return build_session(activity, starts_at, **overrides | columns)


def build_package(created_at: datetime, **overrides: object) -> Package:
    """Return a package of five credits, or a membership if overrides has a discount_pct."""
    is_membership = overrides.get("discount_pct") is not None
    defaults = {
        "id": uuid4(),
        "name_en": "Yamaa Plus" if is_membership else "Sports 5-pack",
        "name_ar": "يمعة بلس" if is_membership else "باقة الرياضة 5 حصص",
        "type": PackageType.MEMBERSHIP if is_membership else PackageType.CREDITS,
        "credits": None if is_membership else 5,
        "valid_days": 30,
        "price_fils": 20_000,
        "categories": [Category.SPORTS],
        "on_sale": True,
        "version": 1,
    }
    return Package(created_at=created_at, **defaults | overrides)
