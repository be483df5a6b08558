"""The `credits_left` counter and its ledger. No other module writes them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.models.packages import CreditEntry, CreditReason, PackageOwnership
from yamaa.packages.errors import PackageNotApplicableError


async def adjust_credits(
    db_session: AsyncSession,
    ownership_id: UUID,
    change: int,
    reason: CreditReason,
    current_time: datetime,
    booking_id: UUID | None = None,
) -> None:
    """Add change, which may be negative, to an ownership's credits and to its ledger."""
    if change == 0:
        return
    updated_id = await db_session.scalar(
        update(PackageOwnership)
        .where(PackageOwnership.id == ownership_id, PackageOwnership.credits_left >= -change)
        .values(credits_left=PackageOwnership.credits_left + change)
        .returning(PackageOwnership.id)
    )
    if updated_id is None:
        raise PackageNotApplicableError(f"ownership {ownership_id} has under {-change} credits")
    db_session.add(
        CreditEntry(
            package_ownership_id=ownership_id,
            booking_id=booking_id,
            change=change,
            reason=reason,
            created_at=current_time,
        )
    )
