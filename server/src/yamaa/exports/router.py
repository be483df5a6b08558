from datetime import date
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from yamaa.catalog.queries import get_session
from yamaa.core.kuwait_time import KUWAIT_TIMEZONE
from yamaa.dependencies import Context, DatabaseSession
from yamaa.downloads.links import DownloadLink, InvalidLinkError, LinkSigner, StaffLinkUser
from yamaa.downloads.responses import build_download_headers
from yamaa.exports.payments import stream_payments_csv
from yamaa.exports.rosters import build_roster_csv
from yamaa.models.catalog import ActivitySession
from yamaa.reports.periods import ReportPeriod, check_period

ROSTER_PATH = "/downloads/rosters/{session_id}.csv"
PAYMENTS_PATH = "/downloads/payments/{first_day}/{last_day}.csv"

link_router = APIRouter(tags=["downloads"])
file_router = APIRouter(include_in_schema=False)


@link_router.post("/sessions/{session_id}/roster/export-link")
async def create_roster_export_link(
    session_id: UUID, signer: LinkSigner, db_session: DatabaseSession
) -> DownloadLink:
    """Return a link to a CSV file of the session's valid tickets."""
    session = await get_session(db_session, session_id)
    return signer.create_link(ROSTER_PATH.format(session_id=session.id))


@link_router.post("/payments/export-link")
async def create_payments_export_link(period: ReportPeriod, signer: LinkSigner) -> DownloadLink:
    """Return a link to a CSV file of the captures and refunds that the sales report totals."""
    check_period(period)
    return signer.create_link(
        PAYMENTS_PATH.format(first_day=period.first_day, last_day=period.last_day)
    )


@file_router.get(ROSTER_PATH)
async def download_roster(
    session_id: UUID, user: StaffLinkUser, db_session: DatabaseSession
) -> Response:
    session = await db_session.get(ActivitySession, session_id)
    if session is None:
        raise InvalidLinkError(f"ActivitySession {session_id} was deleted")
    starts_at = session.starts_at.astimezone(KUWAIT_TIMEZONE)
    return Response(
        await build_roster_csv(db_session, session_id, user.language),
        media_type="text/csv",
        headers=build_download_headers(f"yamaa-roster-{starts_at:%Y-%m-%d-%H%M}.csv"),
    )


@file_router.get(PAYMENTS_PATH)
async def download_payments(
    first_day: date, last_day: date, user: StaffLinkUser, context: Context
) -> StreamingResponse:
    period = ReportPeriod(first_day=first_day, last_day=last_day)
    return StreamingResponse(
        stream_payments_csv(context, period, user.language),
        media_type="text/csv",
        headers=build_download_headers(f"yamaa-payments-{first_day}-to-{last_day}.csv"),
    )
