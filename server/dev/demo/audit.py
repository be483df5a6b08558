"""Audit entries for the staff decisions that led to the demo data."""

from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import build_demo_id
from dev.demo.logins import DALAL, MISHARI
from dev.demo.schedule import PlannedSession
from yamaa.audit.log import PackagePriceChange, PriceChange, RoleChange, record_action
from yamaa.models.audit import AuditAction, AuditEntry
from yamaa.models.users import Role, User
from yamaa.packages.queries import get_package

PRICE_CHANGE_COUNT = 3
PRICE_REDUCTION_FILS = 1000
ENTRY_INTERVAL = timedelta(hours=29)


async def insert_audit_entries(
    db_session: AsyncSession,
    new_sessions: list[PlannedSession],
    users_by_phone: dict[str | None, User],
    current_time: datetime,
) -> None:
    if await db_session.scalar(
        select(exists().where(AuditEntry.action == AuditAction.ROLE_CHANGED))
    ):
        return
    paid_plans = [
        plan for plan in new_sessions if plan.index == 1 and plan.activity.schedule.price_fils
    ]
    price_changes = [
        PriceChange(
            activity_id=build_demo_id("activity", plan.activity.key),
            session_id=plan.id,
            old_price_fils=plan.activity.schedule.price_fils + PRICE_REDUCTION_FILS,
            new_price_fils=plan.activity.schedule.price_fils,
        )
        for plan in paid_plans[:PRICE_CHANGE_COUNT]
    ]
    package = await get_package(db_session, build_demo_id("package", "sports-5-pack"))
    package_change = PackagePriceChange(
        package_id=package.id,
        old_price_fils=package.price_fils + PRICE_REDUCTION_FILS,
        new_price_fils=package.price_fils,
    )
    role_change = RoleChange(
        user_id=users_by_phone[DALAL.phone].id, old_role=Role.PARTICIPANT, new_role=Role.COACH
    )
    actor = users_by_phone[MISHARI.phone]
    for index, details in enumerate([*price_changes, package_change, role_change], start=1):
        record_action(db_session, actor, details, current_time - index * ENTRY_INTERVAL)
