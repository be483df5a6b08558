from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from yamaa.models.base import Base, PrimaryKey
from yamaa.models.users import User


class VerificationCode(Base):
    """One code that was sent. Rows outlive their code because the rate limits count them."""

    __tablename__ = "verification_codes"
    __table_args__ = (
        Index(None, "destination", "created_at"),
        Index(None, "client_address", "created_at"),
    )

    id: Mapped[PrimaryKey]
    destination: Mapped[str]
    code_hash: Mapped[str]
    client_address: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    # The token that this device registered, which its sign-out clears from the user.
    push_token: Mapped[str | None]

    user: Mapped[User] = relationship(lazy="raise", innerjoin=True)
