from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.core.errors import NotFoundError
from yamaa.core.pagination import PageQuery, fetch_newest_first
from yamaa.models.bookings import ACTIVE_STATUSES, Booking
from yamaa.models.catalog import ActivitySession
from yamaa.models.packages import CreditEntry, Package, PackageOwnership, PurchaseStatus
from yamaa.models.users import User
from yamaa.packages.schemas import (
    CreditEntryPage,
    OwnershipPage,
    OwnershipResponse,
    PackagePage,
    PackageTerms,
)
from yamaa.packages.validity import get_ownership_status


async def get_package(db_session: AsyncSession, package_id: UUID) -> Package:
    package = await db_session.get(Package, package_id, populate_existing=True)
    if package is None:
        raise NotFoundError(f"Package {package_id} does not exist")
    return package


async def list_packages(
    db_session: AsyncSession, query: PageQuery, *conditions: ColumnElement[bool]
) -> PackagePage:
    statement = select(Package).where(*conditions)
    packages, next_cursor = await fetch_newest_first(db_session, statement, query)
    return PackagePage.model_validate({"items": packages, "next_cursor": next_cursor})


def build_ownership_response(
    ownership: PackageOwnership, current_time: datetime
) -> OwnershipResponse:
    return OwnershipResponse(
        **dict(PackageTerms.model_validate(ownership)),
        id=ownership.id,
        package_id=ownership.package_id,
        status=get_ownership_status(ownership, current_time),
        credits_left=ownership.credits_left if ownership.credits else None,
        expires_at=ownership.expires_at,
    )


async def get_user_ownership(
    db_session: AsyncSession, user: User, ownership_id: UUID
) -> PackageOwnership:
    ownership = await db_session.get(PackageOwnership, ownership_id)
    if ownership is None or ownership.user_id != user.id:
        raise NotFoundError(f"PackageOwnership {ownership_id} does not exist")
    return ownership


async def list_user_ownerships(
    db_session: AsyncSession, user: User, query: PageQuery, current_time: datetime
) -> OwnershipPage:
    statement = select(PackageOwnership).filter_by(
        user_id=user.id, purchase_status=PurchaseStatus.PAID
    )
    ownerships, next_cursor = await fetch_newest_first(db_session, statement, query)
    items = [build_ownership_response(ownership, current_time) for ownership in ownerships]
    return OwnershipPage(items=items, next_cursor=next_cursor)


async def list_credit_entries(
    db_session: AsyncSession, ownership: PackageOwnership, query: PageQuery
) -> CreditEntryPage:
    load_session = joinedload(CreditEntry.booking).joinedload(Booking.session)
    statement = (
        select(CreditEntry)
        .filter_by(package_ownership_id=ownership.id)
        .options(load_session.joinedload(ActivitySession.activity))
    )
    entries, next_cursor = await fetch_newest_first(db_session, statement, query)
    return CreditEntryPage.model_validate({"items": entries, "next_cursor": next_cursor})


async def find_used_ownership_ids(
    db_session: AsyncSession, ownership_ids: Collection[UUID | None]
) -> set[UUID | None]:
    """Return those of ownership_ids that a held, confirmed or attended booking uses."""
    statement = select(Booking.package_ownership_id).where(
        Booking.package_ownership_id.in_(ownership_ids), Booking.status.in_(ACTIVE_STATUSES)
    )
    return set(await db_session.scalars(statement.distinct()))
