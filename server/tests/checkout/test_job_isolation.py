import asyncio
from unittest.mock import AsyncMock

import pytest

from tests.support.requests import post_cancellation, post_payment, read_json
from yamaa.adapters.payment_gateway import RefundOutcome
from yamaa.checkout.jobs import process_refunds
from yamaa.core.row_processing import MAX_CONCURRENT_ROWS
from yamaa.models.payments import PaymentMethod, Refund
from yamaa.payments import gateway_calls


@pytest.fixture
def queue_refunds(client, create_hold, complete_payment):
    async def queue_refunds(methods):
        for method in methods:
            hold = await create_hold()
            await complete_payment(read_json(await post_payment(client, hold["id"], method)))
            await post_cancellation(client, hold)

    return queue_refunds


async def test_exception_in_one_row_does_not_stop_others(
    queue_refunds, gateway, context, list_rows, monkeypatch
):
    await queue_refunds(["knet"] * 3)
    results = [RuntimeError("adapter defect"), RefundOutcome.SUCCEEDED, RefundOutcome.SUCCEEDED]
    monkeypatch.setattr(gateway, "refund_payment", AsyncMock(side_effect=results))

    await process_refunds(context)

    assert len(await list_rows(Refund, status="succeeded")) == 2


async def test_blocked_gateway_does_not_delay_other_method(
    queue_refunds, gateway, context, list_rows, monkeypatch
):
    methods = ["knet"] * (MAX_CONCURRENT_ROWS + 1) + ["card"]
    await queue_refunds(methods)
    card_refunded = asyncio.Event()

    async def block_until_card_refund(attempt):
        if attempt.method is PaymentMethod.CARD:
            card_refunded.set()
        await card_refunded.wait()
        return RefundOutcome.SUCCEEDED

    monkeypatch.setattr(gateway, "refund_payment", block_until_card_refund)

    await process_refunds(context)

    assert len(await list_rows(Refund, status="succeeded")) == len(methods)


async def test_call_that_never_returns_times_out(
    queue_refunds, gateway, context, get_row, monkeypatch
):
    await queue_refunds(["knet"])
    monkeypatch.setattr(gateway_calls, "GATEWAY_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(gateway, "refund_payment", lambda _: asyncio.Event().wait())

    await process_refunds(context)

    assert (await get_row(Refund)).status == "unknown"
