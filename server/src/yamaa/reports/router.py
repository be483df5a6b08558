from typing import Annotated

from fastapi import APIRouter, Query

from yamaa.core.pagination import PageParameters
from yamaa.dependencies import DatabaseSession
from yamaa.reports import audit_entries, sales
from yamaa.reports.audit_schemas import AuditEntryPage
from yamaa.reports.periods import ReportPeriod, check_period
from yamaa.reports.schemas import SalesReport

router = APIRouter(tags=["reports"])


@router.get("/reports/sales")
async def get_sales_report(
    period: Annotated[ReportPeriod, Query()], db_session: DatabaseSession
) -> SalesReport:
    """Report up to 366 Kuwait days, both ends included."""
    check_period(period)
    return await sales.build_report(db_session, period)


@router.get("/audit-entries")
async def list_audit_entries(query: PageParameters, db_session: DatabaseSession) -> AuditEntryPage:
    """List the audit log, newest first."""
    return await audit_entries.list_entries(db_session, query)
