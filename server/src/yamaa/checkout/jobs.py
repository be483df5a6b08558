"""Jobs that call a gateway. Each commits its claim, calls, and records the result separately.

Each payment method has its own loop, so a slow gateway does not delay the rows of another.
"""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.checkout import settlement
from yamaa.core.row_processing import RowT, process_due_rows
from yamaa.dependencies import AppContext
from yamaa.models.payments import Payment, PaymentMethod, PaymentStatus, Refund
from yamaa.payments import attempts, gateway_calls, refunds


async def reconcile_payments(context: AppContext) -> None:
    """Ask the gateway about attempts whose result is missing or unverified."""
    await process_each_method(context, attempts.claim_due_inquiry, reconcile_payment)


async def process_refunds(context: AppContext) -> None:
    """Send queued refunds and poll submitted ones."""
    await process_each_method(context, refunds.claim_due_refund, process_refund)


async def process_each_method(
    context: AppContext,
    claim_row: Callable[[AsyncSession, PaymentMethod, datetime], Awaitable[RowT | None]],
    process_row: Callable[[AppContext, RowT], Awaitable[None]],
) -> None:
    async def commit_claim(method: PaymentMethod) -> RowT | None:
        async with context.create_db_session.begin() as db_session:
            return await claim_row(db_session, method, context.adapters.clock.get_time())

    async with asyncio.TaskGroup() as tasks:
        for method in context.adapters.payment_gateways:
            tasks.create_task(
                process_due_rows(partial(commit_claim, method), partial(process_row, context))
            )


async def reconcile_payment(context: AppContext, payment: Payment) -> None:
    if payment.status is PaymentStatus.INITIATED and payment.page_url is None:
        # The process that created the attempt stopped before it stored the page.
        current_time = context.adapters.clock.get_time()
        async with context.create_db_session.begin() as db_session:
            await attempts.record_page(db_session, payment.id, None, current_time)
    else:
        await run_inquiry(context, payment)


async def run_inquiry(context: AppContext, payment: Payment) -> bool:
    """Ask payment's gateway for its result and apply it. Return whether the gateway answered."""
    result = await gateway_calls.request_payment_result(context.adapters, payment)
    if result is None:
        return False
    current_time = context.adapters.clock.get_time()
    async with context.create_db_session.begin() as db_session:
        await settlement.settle_payment(db_session, context.settings, payment, result, current_time)
    return True


async def process_refund(context: AppContext, refund: Refund) -> None:
    status = await gateway_calls.request_refund_status(context.adapters, refund)
    if status is refund.status:
        return
    current_time = context.adapters.clock.get_time()
    async with context.create_db_session.begin() as db_session:
        item, payment = await settlement.lock_item_and_payment(db_session, refund.payment)
        current_refund = await refunds.lock_refund(db_session, payment)
        # Staff may have resolved the refund during the call.
        if current_refund.status is refund.status:
            await settlement.settle_refund(db_session, None, item, payment, status, current_time)
