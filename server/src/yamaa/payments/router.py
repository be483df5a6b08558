from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from yamaa.auth.dependencies import CurrentUser
from yamaa.core.pages import render_page
from yamaa.core.pagination import PageParameters
from yamaa.dependencies import Context, DatabaseSession
from yamaa.payments import queries
from yamaa.payments.schemas import PaymentResponse, ReceiptPage
from yamaa.payments.urls import RETURN_PATH

router = APIRouter(tags=["payments"])


@router.api_route(RETURN_PATH, methods=["GET", "POST"], include_in_schema=False)
async def show_return_page() -> HTMLResponse:
    """End the gateway's page. The request comes from a browser, so its content is ignored."""
    return HTMLResponse(render_page("payment_return.html"))


@router.get("/payments")
async def list_payments(
    query: PageParameters, user: CurrentUser, db_session: DatabaseSession
) -> ReceiptPage:
    """List the caller's payment attempts, newest first, including the failed ones."""
    return await queries.list_receipts(db_session, user, query)


@router.get("/payments/{payment_id}")
async def get_payment(
    payment_id: UUID, user: CurrentUser, db_session: DatabaseSession, context: Context
) -> PaymentResponse:
    return await queries.get_payment_response(db_session, context.settings, user, payment_id)
