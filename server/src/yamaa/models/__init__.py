"""SQLAlchemy models. Importing this package registers every table in Base.metadata."""

from yamaa.models import auth, bookings, catalog, payments, users
from yamaa.models.base import Base

__all__ = ["Base", "auth", "bookings", "catalog", "payments", "users"]
