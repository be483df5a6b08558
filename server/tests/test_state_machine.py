"""Random sequences of purchases, waitlists, gateway faults, expiry, cancellations and refunds."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from itertools import chain
from types import SimpleNamespace

import httpx
from hypothesis import HealthCheck, Phase, seed, settings, stateful
from hypothesis import strategies as st

from dev.database import clear_database
from tests.support import requests
from tests.support.staff_requests import post_payment_action
from tests.support.times import START_TIME
from tests.support.tournament_requests import build_members, post_role, post_team
from tests.support.waitlist import list_entries, post_entry
from yamaa.adapters.payment_gateway import PaymentOutcome, RefundOutcome
from yamaa.bookings.jobs import expire_holds
from yamaa.checkout.jobs import process_refunds, reconcile_payments
from yamaa.models.payments import Payment, Refund
from yamaa.models.users import Role
from yamaa.waitlist.jobs import advance_waitlists

PAIR_INDEXES = st.integers(0, 1)
PAYMENT_OUTCOMES = st.sampled_from([PaymentOutcome.CAPTURED, PaymentOutcome.DECLINED])
# None is a timeout after the gateway has refunded the money.
REFUND_OUTCOMES = st.sampled_from([*RefundOutcome, None])


@dataclass
class Attempt:
    client: httpx.AsyncClient
    payment: dict


class CheckoutMachine(stateful.RuleBasedStateMachine):
    """Two users with a credit each compete for two sessions of six places and a tournament."""

    attempts = stateful.Bundle("attempts")

    def __init__(self, loop, fixtures):
        super().__init__()
        self.loop = loop
        self.fixtures = fixtures
        self.gateway = fixtures.fakes.gateway
        self.wait_for(self.reset_data())

    def wait_for(self, coroutine):
        """Run coroutine on the app's event loop. Hypothesis runs in another thread."""
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def send_request(self, request):
        """Return the body of a successful request, or None if the server refused it."""
        response = self.wait_for(request)
        assert response.is_success or response.status_code == 409, response.text
        return response.json() if response.is_success else None

    async def reset_data(self):
        fixtures = self.fixtures
        async with fixtures.context.create_db_session.begin() as db_session:
            await clear_database(db_session)
        fixtures.fakes.reset_state()
        fixtures.fakes.clock.freeze_time(START_TIME)
        self.staff_client = await fixtures.create_client(role=Role.STAFF)
        self.clients = [await fixtures.create_client() for _ in range(2)]
        self.sessions = [await fixtures.create_session(capacity=6) for _ in range(2)]
        self.tournament = await fixtures.create_tournament(capacity=2, max_teams=1)
        for client in self.clients:
            await fixtures.buy_package(client, credits=1)

    @stateful.initialize(target=attempts, refund_outcome=REFUND_OUTCOMES)
    def create_first_bookings(self, refund_outcome):
        """Start with a hold and a paid booking in each session, so every rule has money to move."""
        attempts = []
        for session_index, (payer_index, holder_index) in enumerate([(0, 1), (1, 0)]):
            terms = {"qty": 2, "use_package": True}
            paid_attempts = list(
                self.book_places(payer_index, session_index, attempt_count=2, **terms)
            )
            self.complete_payment(paid_attempts[0], PaymentOutcome.CAPTURED, 1, refund_outcome)
            attempts += paid_attempts
            attempts += self.book_places(holder_index, session_index, attempt_count=1, **terms)
            self.join_waitlist(payer_index, session_index, qty=3)
            self.join_waitlist(holder_index, session_index, qty=4)
        attempts += self.register_team(user_index=0, team_index=0)
        return stateful.multiple(*attempts)

    @stateful.rule(
        target=attempts,
        user_index=PAIR_INDEXES,
        session_index=PAIR_INDEXES,
        qty=st.integers(1, 3),
        use_package=st.booleans(),
        attempt_count=st.integers(1, 2),
    )
    def book_places(self, user_index, session_index, qty, use_package, attempt_count):
        client, session = self.clients[user_index], self.sessions[session_index]
        quote = self.wait_for(
            requests.fetch_quote(client, session, qty, usePreselectedPackage=use_package)
        )
        terms = {
            "expectedTotalFils": quote["totalFils"],
            "packageOwnershipId": quote["preselectedOwnershipId"] if use_package else None,
        }
        booking = self.send_request(requests.post_booking(client, session, qty, **terms))
        return self.start_attempts(client, booking, attempt_count)

    @stateful.rule(target=attempts, user_index=PAIR_INDEXES, team_index=PAIR_INDEXES)
    def register_team(self, user_index, team_index):
        client = self.clients[user_index]
        booking = self.send_request(
            post_team(client, self.tournament, build_members(2, team_index))
        )
        return self.start_attempts(client, booking, attempt_count=1)

    @stateful.rule(
        target=attempts, user_index=PAIR_INDEXES, kind=st.sampled_from(["player", "supporter"])
    )
    def register_individual(self, user_index, kind):
        client = self.clients[user_index]
        booking = self.send_request(post_role(client, self.tournament, kind))
        return self.start_attempts(client, booking, attempt_count=1)

    @stateful.rule(user_index=PAIR_INDEXES, session_index=PAIR_INDEXES, qty=st.integers(1, 6))
    def join_waitlist(self, user_index, session_index, qty):
        self.send_request(post_entry(self.clients[user_index], self.sessions[session_index], qty))

    @stateful.rule(user_index=PAIR_INDEXES)
    def leave_waitlist(self, user_index):
        client = self.clients[user_index]
        if entries := self.wait_for(list_entries(client)):
            assert self.wait_for(client.delete(f"/waitlist-entries/{entries[0]['id']}")).is_success

    def start_attempts(self, client, booking, attempt_count):
        if booking is None or booking["status"] == "confirmed":
            return stateful.multiple()
        payments = [
            self.send_request(requests.post_payment(client, booking["id"]))
            for _ in range(attempt_count)
        ]
        return stateful.multiple(*(Attempt(client, payment) for payment in payments))

    @stateful.rule(
        target=attempts,
        user_index=PAIR_INDEXES,
        terms=st.sampled_from([{"credits": 2}, {"discount_pct": 15}]),
    )
    def start_package_purchase(self, user_index, terms):
        client = self.clients[user_index]
        return Attempt(client, self.wait_for(self.fixtures.create_package_payment(client, **terms)))

    @stateful.rule(
        attempt=attempts,
        outcome=PAYMENT_OUTCOMES,
        webhook_count=st.sampled_from([1, 2, 0]),
        refund_outcome=REFUND_OUTCOMES,
    )
    def complete_payment(self, attempt, outcome, webhook_count, refund_outcome):
        reference = attempt.payment["reference"]
        transaction = self.gateway.transactions[reference]
        was_captured = transaction.outcome is PaymentOutcome.CAPTURED
        webhook = self.gateway.complete_transaction(reference, outcome)
        if was_captured:
            # The webhook is out of order: the bank keeps the capture.
            transaction.outcome = PaymentOutcome.CAPTURED
        else:
            transaction.refund_outcome = refund_outcome
        for _ in range(webhook_count):
            assert self.wait_for(requests.post_webhook(attempt.client, webhook)).is_success

    @stateful.rule(attempt=attempts)
    def cancel_booking(self, attempt):
        if booking := attempt.payment["booking"]:
            self.send_request(requests.post_cancellation(attempt.client, booking))

    @stateful.rule(attempt=attempts)
    def refund_payment(self, attempt):
        self.send_request(self.staff_client.post(f"/payments/{attempt.payment['id']}/refund"))

    @stateful.rule(session_index=PAIR_INDEXES)
    def replace_session(self, session_index):
        session = self.sessions[session_index]
        self.send_request(self.staff_client.post(f"/staff/sessions/{session.id}/cancel"))
        self.sessions[session_index] = self.wait_for(self.fixtures.create_session(capacity=6))

    @stateful.rule(minutes=st.sampled_from([1, 11, 31]), is_worker_running=st.booleans())
    def advance_time(self, minutes, is_worker_running):
        self.fixtures.fakes.clock.advance_time(timedelta(minutes=minutes))
        if is_worker_running:
            for job in (expire_holds, advance_waitlists, reconcile_payments, process_refunds):
                self.wait_for(job(self.fixtures.context))

    @stateful.rule()
    def handle_attention_list(self):
        pages = self.wait_for(
            requests.list_pages(self.staff_client, "/staff/payments", needsAttention=True)
        )
        for payment in chain.from_iterable(pages):
            was_refunded = self.gateway.transactions[payment["reference"]].refunded_fils > 0
            action = "refund/retry" if "retry_refund" in payment["actions"] else "refund/resolve"
            self.send_request(
                post_payment_action(
                    self.staff_client, payment["id"], action, wasRefunded=was_refunded
                )
            )

    @stateful.invariant()
    def check_consistency(self):
        assert self.wait_for(self.fixtures.list_violations()) == []

    def teardown(self):
        """Pay every open page, let the gateway recover, and compare its money with the rows."""
        for transaction in self.gateway.transactions.values():
            if transaction.outcome is PaymentOutcome.UNRESOLVED:
                transaction.outcome = PaymentOutcome.CAPTURED
                transaction.refund_outcome = None
        self.advance_time(minutes=120, is_worker_running=True)

        for transaction in self.gateway.transactions.values():
            transaction.refund_outcome = RefundOutcome.SUCCEEDED
        self.advance_time(minutes=120, is_worker_running=True)
        self.handle_attention_list()
        self.advance_time(minutes=1, is_worker_running=True)

        refunds = self.wait_for(self.fixtures.list_rows(Refund))
        assert {refund.status for refund in refunds} <= {"succeeded"}
        for payment in self.wait_for(self.fixtures.list_rows(Payment)):
            transaction = self.gateway.transactions[payment.reference]
            charged_fils = payment.amount_fils if transaction.outcome == "captured" else 0
            expected_fils = payment.amount_fils if payment.status == "captured" else 0
            assert charged_fils - transaction.refunded_fils == expected_fils
        self.check_consistency()


async def test_no_sequence_loses_money_credits_or_places(
    context,
    fakes,
    create_client,
    create_session,
    create_tournament,
    buy_package,
    create_package_payment,
    list_rows,
    list_violations,
):
    fixtures = SimpleNamespace(**locals())
    loop = asyncio.get_running_loop()
    run_settings = settings(
        max_examples=8,
        stateful_step_count=20,
        deadline=None,
        database=None,
        # Shrinking a failure replays the sequence for several minutes.
        phases=[Phase.generate],
        suppress_health_check=[HealthCheck.too_slow],
    )

    @seed(4)
    def create_machine():
        return CheckoutMachine(loop, fixtures)

    await asyncio.to_thread(
        stateful.run_state_machine_as_test, create_machine, settings=run_settings
    )
