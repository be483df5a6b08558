import httpx
import pytest

from tests.support.banks import ATTEMPT, REQUEST, build_hosted_gateway, sign_hosted_webhook
from yamaa.adapters.payment_gateway import GatewayError, RefundOutcome


def build_replying_gateway(**fields):
    return build_hosted_gateway(lambda _: httpx.Response(200, json=fields))


async def test_page_without_https_is_refused():
    with pytest.raises(GatewayError):
        await build_replying_gateway(id="1", pageUrl="http://acquirer.test").initiate(REQUEST)


@pytest.mark.parametrize(
    ("amount", "currency", "expected_fils"),
    [("18.6", "KWD", 18600), ("1.005", "KWD", 1005), ("1.0005", "KWD", None), ("5", "USD", None)],
)
def test_webhook_amount_is_exact_fils(amount, currency, expected_fils):
    fields = {"id": "1", "reference": "T1", "status": "captured"}
    webhook = sign_hosted_webhook(fields | {"amount": amount, "currency": currency})

    assert build_hosted_gateway().parse_webhook(*webhook).amount_fils == expected_fils


async def test_pending_refund_is_submitted():
    outcome = await build_replying_gateway(status="pending").get_refund_outcome(ATTEMPT)

    assert outcome is RefundOutcome.SUBMITTED


async def test_unrecognised_refund_status_raises():
    with pytest.raises(GatewayError):
        await build_replying_gateway(status="review").refund_payment(ATTEMPT)
