from xml.etree import ElementTree

import httpx
import pytest

from tests.support.banks import ATTEMPT, REQUEST, SECRET, build_knet_gateway
from tests.support.requests import fetch_booking
from yamaa.adapters.knet_encoding import decrypt_trandata, encrypt_trandata
from yamaa.adapters.payment_gateway import GatewayError, InvalidWebhookError, PaymentOutcome
from yamaa.models.payments import Payment, PaymentMethod

CAPTURE_FIELDS = {"result": "CAPTURED", "trackid": "T1", "amt": "5.000"}
# OpenSSL's encryption of CAPTURE_FIELDS with SECRET.
CAPTURE_HEX = (
    "99cb84f47218be4837fbcc41ee23f1f0adaa325c0b3e9943"
    "8bce7cbed72ef1feb1bbed5893021621d40064e54d084fcd"
)
UNRESOLVED_RESULTS = [
    "FAILURE(SUSPECT)",
    "HOST TIMEOUT",
    "!ERROR!-IPAY0100263-Not found",
    "captured",
]


def build_replying_gateway(result):
    return build_knet_gateway(lambda _: httpx.Response(200, text=f"<result>{result}</result>"))


@pytest.fixture
async def knet_payment(context, monkeypatch, create_payment):
    monkeypatch.setitem(context.adapters.payment_gateways, PaymentMethod.KNET, build_knet_gateway())
    return await create_payment()


def test_encryption_matches_openssl():
    assert encrypt_trandata(CAPTURE_FIELDS, SECRET) == CAPTURE_HEX


async def test_page_url_has_encrypted_request():
    url = httpx.URL((await build_knet_gateway().initiate(REQUEST)).url)

    assert url.path == "/kpg/PaymentHTTP.htm"
    assert decrypt_trandata(url.params["trandata"], SECRET) == {
        "id": "101",
        "password": "pass<word",
        "action": "1",
        "amt": "5.000",
        "currencycode": "414",
        "langid": "AR",
        "trackid": "T1",
        "responseURL": REQUEST.webhook_url,
        "errorURL": REQUEST.return_url,
    }


@pytest.mark.parametrize("body", [CAPTURE_HEX, CAPTURE_HEX.upper(), f"trandata={CAPTURE_HEX}"])
def test_each_body_format_gives_unverified_capture(body):
    result = build_knet_gateway().parse_webhook(body.encode(), {})

    assert (result.outcome, result.is_verified) == (PaymentOutcome.CAPTURED, False)


def test_repeated_field_name_is_invalid():
    body = encrypt_trandata(CAPTURE_FIELDS | {"result": "CANCELED&result=CAPTURED"}, SECRET)

    with pytest.raises(InvalidWebhookError):
        build_knet_gateway().parse_webhook(body.encode(), {})


@pytest.mark.parametrize("result", UNRESOLVED_RESULTS)
async def test_inconclusive_inquiry_is_unresolved(result):
    inquiry_result = await build_replying_gateway(result).get_payment_result(ATTEMPT)

    assert inquiry_result.outcome is PaymentOutcome.UNRESOLVED


@pytest.mark.parametrize("result", [*UNRESOLVED_RESULTS, "SUCCESS"])
async def test_inconclusive_refund_raises(result):
    with pytest.raises(GatewayError):
        await build_replying_gateway(result).refund_payment(ATTEMPT)


async def test_refund_request_identifies_payment_by_reference():
    fields = {}

    def record_fields(request):
        fields.update((field.tag, field.text) for field in ElementTree.fromstring(request.content))
        return httpx.Response(200, text="<result>CAPTURED</result>")

    await build_knet_gateway(record_fields).refund_payment(ATTEMPT)

    assert fields == {
        "id": "101",
        "password": "pass<word",
        "action": "2",
        "amt": "5.000",
        "transid": "T1",
        "trackid": "T1",
        "udf5": "TrackID",
    }


async def test_capture_issues_ticket_and_redirects(client, guest_client, knet_payment):
    body = encrypt_trandata(CAPTURE_FIELDS | {"trackid": knet_payment["reference"]}, SECRET)

    response = await guest_client.post("/payments/webhooks/knet", content=body)

    assert response.text == f"REDIRECT={knet_payment['returnUrl']}"
    assert (await fetch_booking(client, knet_payment["bookingId"]))["ticket"]


async def test_unencrypted_error_only_schedules_inquiry(guest_client, knet_payment, clock, get_row):
    form = CAPTURE_FIELDS | {"Error": "IPAY0100001", "trackid": knet_payment["reference"]}

    await guest_client.post("/payments/webhooks/knet", data=form)

    payment = await get_row(Payment)
    assert (payment.status, payment.next_inquiry_at) == ("initiated", clock.get_time())
