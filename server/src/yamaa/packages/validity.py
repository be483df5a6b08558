"""When an owned package can be used."""

from datetime import UTC, datetime, timedelta

from yamaa.core.kuwait_time import get_day_end, get_kuwait_date
from yamaa.models.packages import PackageOwnership, PackageType, PurchaseStatus
from yamaa.packages.schemas import OwnershipStatus

EXTENSION_DAYS = 7


def calculate_expiry(start_time: datetime, day_count: int) -> datetime:
    """Return the end of the Kuwait day on which day_count days from start_time run out."""
    last_day = get_kuwait_date(start_time) + timedelta(days=day_count)
    return get_day_end(last_day).astimezone(UTC)


def is_valid(ownership: PackageOwnership, instant: datetime) -> bool:
    """Return whether ownership is paid and has not expired at instant."""
    is_paid = ownership.purchase_status is PurchaseStatus.PAID
    return is_paid and ownership.expires_at is not None and instant <= ownership.expires_at


def get_ownership_status(ownership: PackageOwnership, current_time: datetime) -> OwnershipStatus:
    if ownership.purchase_status is not PurchaseStatus.PAID:
        return OwnershipStatus(ownership.purchase_status)
    if ownership.type is PackageType.CREDITS and ownership.credits_left == 0:
        return OwnershipStatus.USED_UP
    return OwnershipStatus.ACTIVE if is_valid(ownership, current_time) else OwnershipStatus.EXPIRED


def calculate_extension(
    ownership: PackageOwnership, current_time: datetime, *, is_by_user: bool
) -> datetime | None:
    """Return ownership's new expiry if a cancellation returns credits now, or None if it stays."""
    if is_by_user and ownership.was_extended_by_user:
        return None
    if is_valid(ownership, current_time + timedelta(days=EXTENSION_DAYS)):
        return None
    return calculate_expiry(current_time, EXTENSION_DAYS)


def extend_after_cancellation(
    ownership: PackageOwnership, current_time: datetime, *, is_by_user: bool
) -> None:
    """Give the locked ownership time in which its returned credits can be spent."""
    if expires_at := calculate_extension(ownership, current_time, is_by_user=is_by_user):
        ownership.expires_at = expires_at
        ownership.was_extended_by_user |= is_by_user
