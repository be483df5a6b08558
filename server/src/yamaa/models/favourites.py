from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from yamaa.models.base import Base, PrimaryKey


class Favourite(Base):
    __tablename__ = "favourites"
    __table_args__ = (
        CheckConstraint("num_nonnulls(activity_id, coach_id) = 1", "one_target"),
        UniqueConstraint("user_id", "activity_id"),
        UniqueConstraint("user_id", "coach_id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    activity_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("activities.id", ondelete="CASCADE"), index=True
    )
    coach_id: Mapped[UUID | None] = mapped_column(ForeignKey("coaches.id", ondelete="CASCADE"))
    created_at: Mapped[datetime]
