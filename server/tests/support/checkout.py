"""Fixtures that book and pay through the API."""

import pytest

from tests.support.requests import post_booking, post_payment, post_webhook, read_json
from yamaa.adapters.payment_gateway import PaymentOutcome


@pytest.fixture
def complete_payment(guest_client, gateway):
    """End payment at the gateway and deliver its webhook."""

    async def complete_payment(payment, outcome=PaymentOutcome.CAPTURED):
        webhook = gateway.complete_transaction(payment["reference"], outcome)
        return await post_webhook(guest_client, webhook)

    return complete_payment


@pytest.fixture
def create_hold(client, create_session):
    async def create_hold(session=None, qty=1, buyer=client):
        return read_json(await post_booking(buyer, session or await create_session(), qty))

    return create_hold


@pytest.fixture
def create_payment(client, create_hold):
    """Create a hold and start an attempt to pay for it."""

    async def create_payment(session=None, qty=1, buyer=client):
        hold = await create_hold(session, qty, buyer)
        return read_json(await post_payment(buyer, hold["id"]))

    return create_payment


@pytest.fixture
def create_booking(client, create_payment, complete_payment):
    """Create a paid, confirmed booking."""

    async def create_booking(session=None, qty=1, buyer=client):
        payment = await create_payment(session, qty, buyer)
        await complete_payment(payment)
        return read_json(await buyer.get(f"/bookings/{payment['bookingId']}"))

    return create_booking


@pytest.fixture
async def payment_with_queued_refund(client, create_payment, complete_payment):
    """A payment of 5.000 KWD that was captured after its hold was released."""
    payment = await create_payment()
    await client.post(f"/bookings/{payment['bookingId']}/release")
    await complete_payment(payment)
    return payment


@pytest.fixture
def remove_gateways(context, monkeypatch):
    def remove_gateways(*methods):
        for method in methods:
            monkeypatch.delitem(context.adapters.payment_gateways, method)

    return remove_gateways
