"""State changes of a package purchase."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.auth.user_locks import lock_active_user
from yamaa.core.database import lock_row
from yamaa.core.idempotency import check_same_request, hash_request
from yamaa.models.packages import CreditReason, PackageOwnership, PurchaseStatus
from yamaa.models.users import User
from yamaa.packages import errors, queries
from yamaa.packages.credits import adjust_credits
from yamaa.packages.schemas import PackageTerms, PurchaseRequest
from yamaa.packages.validity import calculate_expiry

# How long new payment attempts can start at the purchase's frozen terms.
PAYMENT_PERIOD = timedelta(minutes=30)


async def lock_ownerships(db_session: AsyncSession, ownership_ids: Iterable[UUID | None]) -> None:
    """Lock ownership_ids in id order. A transaction that changes several calls this first."""
    for ownership_id in sorted({row_id for row_id in ownership_ids if row_id}):
        await lock_row(db_session, PackageOwnership, ownership_id)


async def create_purchase(
    db_session: AsyncSession,
    user: User,
    request: PurchaseRequest,
    idempotency_key: str,
    current_time: datetime,
) -> PackageOwnership:
    # The user lock makes a retry wait for the first request.
    await lock_active_user(db_session, user.id)
    if existing_purchase := await db_session.scalar(
        select(PackageOwnership).filter_by(user_id=user.id, idempotency_key=idempotency_key)
    ):
        check_same_request(existing_purchase.request_hash, request)
        return existing_purchase

    package = await queries.get_package(db_session, request.package_id)
    if not package.on_sale:
        raise errors.PackageNotOnSaleError(f"package {package.id} is not on sale")
    if package.version != request.version:
        raise errors.PackageChangedError(f"version is {package.version}, not {request.version}")
    ownership = PackageOwnership(
        **PackageTerms.model_validate(package).model_dump(by_alias=False),
        id=uuid4(),
        user_id=user.id,
        package_id=package.id,
        purchase_status=PurchaseStatus.PENDING_PAYMENT,
        credits_left=0,
        idempotency_key=idempotency_key,
        request_hash=hash_request(request),
        created_at=current_time,
    )
    db_session.add(ownership)
    return ownership


def check_payable(ownership: PackageOwnership, current_time: datetime) -> None:
    if ownership.purchase_status is PurchaseStatus.PAID:
        raise errors.PackageAlreadyPaidError(f"purchase {ownership.id} is paid")
    is_overdue = current_time >= ownership.created_at + PAYMENT_PERIOD
    if ownership.purchase_status is PurchaseStatus.CANCELLED or is_overdue:
        raise errors.PurchaseEndedError(f"purchase {ownership.id} can no longer be paid")


async def activate_purchase(
    db_session: AsyncSession, ownership: PackageOwnership, current_time: datetime
) -> None:
    """Start the validity period of the locked ownership and grant its credits."""
    ownership.purchase_status = PurchaseStatus.PAID
    ownership.expires_at = calculate_expiry(current_time, ownership.valid_days)
    await adjust_credits(
        db_session, ownership.id, ownership.credits or 0, CreditReason.PURCHASED, current_time
    )


async def cancel_purchase(
    db_session: AsyncSession, ownership: PackageOwnership, current_time: datetime
) -> None:
    """Revoke the locked ownership, which no held or confirmed booking may use."""
    if await queries.find_used_ownership_ids(db_session, [ownership.id]):
        raise errors.PackageAlreadyUsedError(f"ownership {ownership.id} has active bookings")
    ownership.purchase_status = PurchaseStatus.CANCELLED
    change = -ownership.credits_left
    await adjust_credits(
        db_session, ownership.id, change, CreditReason.PACKAGE_CANCELLED, current_time
    )
