"""Buyers who book, pay and cancel through the load balancer."""

import asyncio
import itertools
import random
from contextlib import asynccontextmanager
from dataclasses import dataclass

from fault_tests.polling import iterate_attempts, wait_until
from tests.support.requests import (
    post_booking,
    post_cancellation,
    post_payment,
    post_webhook,
    read_json,
)

CONCURRENT_BUYER_COUNT = 6


@dataclass(frozen=True)
class Scenario:
    webhook_count: int = 1
    releases_hold_before_capture: bool = False
    cancels_ticket: bool = False

    @property
    def expects_refund(self):
        return self.releases_hold_before_capture or self.cancels_ticket


SCENARIOS = [
    Scenario(),
    Scenario(webhook_count=0),
    Scenario(webhook_count=2),
    Scenario(cancels_ticket=True),
    Scenario(webhook_count=0, releases_hold_before_capture=True),
    Scenario(webhook_count=2, releases_hold_before_capture=True),
]


@dataclass(frozen=True)
class Purchase:
    """A booking that the API acknowledged and whose payment the bank captured."""

    booking_id: str
    payment_id: str
    reference: str
    expects_refund: bool


async def open_payment_page(client, booking):
    """Start attempts until one has a page. An attempt that a fault interrupts has none."""
    async for _ in iterate_attempts("a payment page"):
        payment = read_json(await post_payment(client, booking["id"]))
        if payment["pageUrl"]:
            break
    return payment


class Traffic:
    def __init__(self, bank, create_buyer):
        self.purchases = []
        self._bank = bank
        self._create_buyer = create_buyer

    async def make_purchase(self, session, scenario, qty=1):
        client = await self._create_buyer()
        booking = read_json(await post_booking(client, session, qty))
        payment = await open_payment_page(client, booking)
        if scenario.releases_hold_before_capture:
            (await client.post(f"/bookings/{booking['id']}/release")).raise_for_status()
        webhook = self._bank.capture_payment(payment["reference"])
        deliveries = [post_webhook(client, webhook) for _ in range(scenario.webhook_count)]
        for response in await asyncio.gather(*deliveries):
            response.raise_for_status()
        if scenario.cancels_ticket:
            read_json(await post_cancellation(client, booking))
        self.purchases.append(
            Purchase(booking["id"], payment["id"], payment["reference"], scenario.expects_refund)
        )

    @asynccontextmanager
    async def run_buyers(self, sessions, seed):
        """Make purchases until the block ends, and then finish those that are in progress."""
        generator = random.Random(seed)
        scenarios = itertools.cycle(generator.sample(SCENARIOS, len(SCENARIOS)))
        stop_requested = asyncio.Event()

        async def make_purchases():
            while not stop_requested.is_set():
                session, qty = generator.choice(sessions), generator.randint(1, 3)
                await self.make_purchase(session, next(scenarios), qty)

        async with asyncio.TaskGroup() as tasks:
            for _ in range(CONCURRENT_BUYER_COUNT):
                tasks.create_task(make_purchases())
            yield
            stop_requested.set()

    async def wait_for_purchases(self, purchase_count):
        expected_count = len(self.purchases) + purchase_count
        await wait_until("more purchases", lambda: len(self.purchases) >= expected_count)
