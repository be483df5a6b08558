"""SQLAlchemy models. Importing this package registers every table in Base.metadata."""

from yamaa.models import (
    audit,
    auth,
    bookings,
    catalog,
    creation_requests,
    favourites,
    notifications,
    packages,
    payments,
    scans,
    tournaments,
    users,
    waitlist,
)
from yamaa.models.base import Base

__all__ = [
    "Base",
    "audit",
    "auth",
    "bookings",
    "catalog",
    "creation_requests",
    "favourites",
    "notifications",
    "packages",
    "payments",
    "scans",
    "tournaments",
    "users",
    "waitlist",
]
