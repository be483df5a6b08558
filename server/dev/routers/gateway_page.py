"""The hosted payment page of the fake gateway."""

import asyncio
from enum import StrEnum, auto
from http import HTTPStatus
from pathlib import Path
from typing import Annotated, Literal

import httpx
from fastapi import APIRouter, BackgroundTasks, Form, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates
from pydantic import BaseModel

from dev.fakes import Fakes
from dev.fakes.gateway import FakeTransaction, Webhook
from dev.routers.dependencies import AppFakes
from yamaa.adapters.payment_gateway import PaymentOutcome, RefundOutcome
from yamaa.core.errors import NotFoundError

WEBHOOK_DELAY_SECONDS = 8

router = APIRouter(prefix="/gateway")
templates = Jinja2Templates(Path(__file__).parent)


class WebhookDelivery(StrEnum):
    NORMAL = auto()
    DELAYED = auto()
    REPEATED = auto()
    LOST = auto()
    # Reports an unverified capture whatever the outcome, so a decline becomes a mismatch.
    FORGED = auto()


class PaymentForm(BaseModel):
    outcome: PaymentOutcome
    webhook: WebhookDelivery = WebhookDelivery.NORMAL
    refund: RefundOutcome | Literal["timeout"] = RefundOutcome.SUCCEEDED


def get_transaction(fakes: Fakes, reference: str) -> FakeTransaction:
    if reference not in fakes.gateway.transactions:
        raise NotFoundError(f"reference {reference} was not initiated since the server started")
    return fakes.gateway.transactions[reference]


async def post_webhook(webhook: Webhook, delay_seconds: float = 0) -> None:
    await asyncio.sleep(delay_seconds)
    async with httpx.AsyncClient(trust_env=False) as http_client:
        await http_client.post(webhook.url, content=webhook.content, headers=webhook.headers)


@router.get("/{reference}")
async def show_payment_page(reference: str, request: Request, fakes: AppFakes) -> Response:
    payment = get_transaction(fakes, reference).request
    return templates.TemplateResponse(request, "gateway_page.html", {"payment": payment})


@router.post("/{reference}")
async def submit_payment_page(
    reference: str,
    form: Annotated[PaymentForm, Form()],
    fakes: AppFakes,
    background_tasks: BackgroundTasks,
) -> Response:
    transaction = get_transaction(fakes, reference)
    transaction.refund_outcome = None if form.refund == "timeout" else form.refund
    webhook = fakes.gateway.complete_transaction(reference, form.outcome)
    match form.webhook:
        case WebhookDelivery.NORMAL:
            await post_webhook(webhook)
        case WebhookDelivery.REPEATED:
            await asyncio.gather(*(post_webhook(webhook) for _ in range(3)))
        case WebhookDelivery.FORGED:
            await post_webhook(
                fakes.gateway.build_unverified_webhook(reference, PaymentOutcome.CAPTURED)
            )
        case WebhookDelivery.DELAYED:
            background_tasks.add_task(post_webhook, webhook, WEBHOOK_DELAY_SECONDS)
    return RedirectResponse(transaction.request.return_url, HTTPStatus.SEE_OTHER)
