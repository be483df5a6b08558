"""Reading of the audit log. It stores ids only, so names are looked up for each page."""

from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.interfaces import ORMOption

from yamaa.core.pagination import PageQuery, fetch_newest_first
from yamaa.models.audit import AuditEntry
from yamaa.models.bookings import Booking
from yamaa.models.catalog import ActivitySession
from yamaa.models.packages import Package
from yamaa.models.payments import Payment
from yamaa.models.users import User
from yamaa.reports.audit_schemas import AuditEntryPage, AuditEntryResponse, AuditValues

RowT = TypeVar("RowT", ActivitySession, Booking, Package, Payment, User)


async def fetch_rows_by_id(
    db_session: AsyncSession, model: type[RowT], ids: Iterable[UUID | None], *options: ORMOption
) -> dict[UUID | None, RowT]:
    rows = await db_session.scalars(select(model).where(model.id.in_(set(ids))).options(*options))
    return {row.id: row for row in rows}


async def fill_related_ids(
    db_session: AsyncSession, page_details: list[AuditValues], payments: dict[UUID | None, Payment]
) -> None:
    """Give each of page_details the ids that its payment and its booking refer to."""
    for details in page_details:
        if payment := payments.get(details.payment_id):
            details.user_id, details.booking_id = payment.user_id, payment.booking_id
            if payment.package_ownership:
                details.package_id = payment.package_ownership.package_id
    booking_ids = [details.booking_id for details in page_details]
    bookings = await fetch_rows_by_id(db_session, Booking, booking_ids)
    for details in page_details:
        if booking := bookings.get(details.booking_id):
            details.user_id, details.session_id = booking.user_id, booking.session_id


async def list_entries(db_session: AsyncSession, query: PageQuery) -> AuditEntryPage:
    entries, next_cursor = await fetch_newest_first(db_session, select(AuditEntry), query)
    page_details = [AuditValues.model_validate(entry.details) for entry in entries]
    payment_ids = [details.payment_id for details in page_details]
    payments = await fetch_rows_by_id(
        db_session, Payment, payment_ids, joinedload(Payment.package_ownership)
    )
    await fill_related_ids(db_session, page_details, payments)

    session_ids = [details.session_id for details in page_details]
    sessions = await fetch_rows_by_id(
        db_session, ActivitySession, session_ids, joinedload(ActivitySession.activity)
    )
    package_ids = [details.package_id for details in page_details]
    packages = await fetch_rows_by_id(db_session, Package, package_ids)
    actor_ids = [entry.actor_id for entry in entries]
    subject_ids = [details.user_id for details in page_details]
    users = await fetch_rows_by_id(db_session, User, actor_ids + subject_ids)

    names = {user_id: user.name for user_id, user in users.items()}
    references = {payment_id: payment.reference for payment_id, payment in payments.items()}
    items = [
        AuditEntryResponse(
            id=entry.id,
            action=entry.action,
            created_at=entry.created_at,
            details=details,
            actor_name=names.get(entry.actor_id),
            subject_name=names.get(details.user_id),
            session=sessions.get(details.session_id),
            package=packages.get(details.package_id),
            payment_reference=references.get(details.payment_id),
        )
        for entry, details in zip(entries, page_details, strict=True)
    ]
    return AuditEntryPage(items=items, next_cursor=next_cursor)
