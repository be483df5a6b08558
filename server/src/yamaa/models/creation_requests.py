from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from yamaa.models.base import Base


class CreationRequest(Base):
    """A staff request that created catalogue rows. Its retries return the same rows."""

    __tablename__ = "creation_requests"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    row_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
