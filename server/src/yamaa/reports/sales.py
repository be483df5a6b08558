from operator import attrgetter
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Date,
    Float,
    Uuid,
    cast,
    func,
    select,
    text,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.models.catalog import Activity, ActivitySession, SessionStatus
from yamaa.models.payments import IS_OPEN_REFUND_SQL, Payment, Refund
from yamaa.reports.periods import ReportPeriod
from yamaa.reports.schemas import (
    ActivitySales,
    AttendanceTotals,
    CategorySales,
    DaySales,
    MethodSales,
    SalesReport,
    SalesTotals,
)
from yamaa.reports.transactions import select_transactions

TOP_ACTIVITY_COUNT = 5


class ActivityTotals(SalesTotals):
    activity_id: UUID


def build_session_condition(period: ReportPeriod) -> ColumnElement[bool]:
    is_cancelled = ActivitySession.status == SessionStatus.CANCELLED
    return period.build_condition(ActivitySession.starts_at) & ~is_cancelled


async def get_attendance(db_session: AsyncSession, period: ReportPeriod) -> AttendanceTotals:
    is_completed = ActivitySession.status == SessionStatus.COMPLETED
    capacity = func.sum(ActivitySession.capacity)
    booked = func.sum(ActivitySession.booked)
    completed_booked = booked.filter(is_completed)
    no_show_count = completed_booked - func.sum(ActivitySession.checked_in_count).filter(
        is_completed
    )
    rows = await db_session.execute(
        select(
            func.count().label("session_count"),
            func.coalesce(capacity, 0).label("capacity"),
            func.coalesce(booked, 0).label("booked"),
            (cast(booked, Float) / capacity).label("occupancy_rate"),
            func.coalesce(completed_booked, 0).label("completed_booked"),
            func.coalesce(no_show_count, 0).label("no_show_count"),
            (cast(no_show_count, Float) / func.nullif(completed_booked, 0)).label("no_show_rate"),
        ).where(build_session_condition(period))
    )
    return AttendanceTotals.model_validate(rows.one())


async def list_top_activities(
    db_session: AsyncSession, period: ReportPeriod, activity_totals: list[ActivityTotals]
) -> list[ActivitySales]:
    sales = (
        func.unnest(
            cast([totals.activity_id for totals in activity_totals], ARRAY(Uuid)),
            cast([totals.net_fils for totals in activity_totals], ARRAY(BigInteger)),
        )
        .table_valued("activity_id", "net_fils")
        .render_derived()
    )
    places = (
        select(
            ActivitySession.activity_id,
            func.sum(ActivitySession.booked).label("booked"),
            func.sum(ActivitySession.capacity).label("capacity"),
        )
        .where(build_session_condition(period))
        .group_by(ActivitySession.activity_id)
        .subquery()
    )
    net_fils = func.coalesce(sales.c.net_fils, 0).label("net_fils")
    booked = func.coalesce(places.c.booked, 0).label("booked")
    rows = await db_session.execute(
        select(Activity, net_fils, booked, func.coalesce(places.c.capacity, 0).label("capacity"))
        .outerjoin_from(Activity, sales, sales.c.activity_id == Activity.id)
        .outerjoin(places, places.c.activity_id == Activity.id)
        .options(joinedload(Activity.area))
        .where((net_fils > 0) | (booked > 0))
        .order_by(net_fils.desc(), booked.desc(), Activity.id)
        .limit(TOP_ACTIVITY_COUNT)
    )
    return [
        ActivitySales(
            activity=row.Activity, net_fils=row.net_fils, booked=row.booked, capacity=row.capacity
        )
        for row in rows
    ]


async def sum_pending_refunds(db_session: AsyncSession, period: ReportPeriod) -> int:
    total_fils = await db_session.scalar(
        select(func.sum(Payment.amount_fils))
        .join(Payment.refund)
        .where(text(f"refunds.{IS_OPEN_REFUND_SQL}"), period.build_condition(Refund.created_at))
    )
    return total_fils or 0


async def list_sales_groups(db_session: AsyncSession, period: ReportPeriod) -> list[SalesTotals]:
    """Return the totals of each day, method, category and activity, and last the period's.

    One statement reads one snapshot, so each breakdown adds up to the whole.
    """
    transactions = select_transactions(period)
    gross_fils, refund_fils = transactions.c.gross_fils, transactions.c.refund_fils
    day = cast(func.timezone(text("'Asia/Kuwait'"), transactions.c.occurred_at), Date).label("day")
    dimensions = (day, transactions.c.method, Activity.category, transactions.c.activity_id)
    rows = await db_session.execute(
        select(
            *dimensions,
            # The category of package sales is NULL, like that of a row of another grouping set.
            (func.grouping(Activity.category) == 0).label("is_category"),
            func.coalesce(func.sum(gross_fils), 0).label("gross_fils"),
            func.coalesce(func.sum(refund_fils), 0).label("refund_fils"),
            func.coalesce(func.sum(gross_fils - refund_fils), 0).label("net_fils"),
            func.count().filter(gross_fils > 0).label("payment_count"),
            func.count().filter(refund_fils > 0).label("refund_count"),
        )
        .outerjoin_from(transactions, Activity, Activity.id == transactions.c.activity_id)
        .group_by(func.grouping_sets(*dimensions, tuple_()))
        .order_by(func.grouping(*dimensions))
    )
    groups: list[SalesTotals] = []
    for row in rows:
        if row.day:
            groups.append(DaySales.model_validate(row))
        elif row.method:
            groups.append(MethodSales.model_validate(row))
        elif row.is_category:
            groups.append(CategorySales.model_validate(row))
        elif row.activity_id:
            groups.append(ActivityTotals.model_validate(row))
        else:
            groups.append(SalesTotals.model_validate(row))
    return groups


async def build_report(db_session: AsyncSession, period: ReportPeriod) -> SalesReport:
    *groups, totals = await list_sales_groups(db_session, period)
    groups.sort(key=attrgetter("net_fils"), reverse=True)
    sales_by_day = {group.day: group for group in groups if isinstance(group, DaySales)}
    activity_totals = [group for group in groups if isinstance(group, ActivityTotals)]
    return SalesReport(
        totals=totals,
        pending_refund_fils=await sum_pending_refunds(db_session, period),
        by_day=[sales_by_day.get(day, DaySales(day=day)) for day in period.list_days()],
        by_category=[group for group in groups if isinstance(group, CategorySales)],
        by_method=[group for group in groups if isinstance(group, MethodSales)],
        attendance=await get_attendance(db_session, period),
        top_activities=await list_top_activities(db_session, period, activity_totals),
    )
