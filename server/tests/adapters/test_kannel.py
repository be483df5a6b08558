import logging
import traceback

import httpx
import pytest

from tests.support.requests import PHONE
from yamaa.adapters.kannel import KannelSettings, KannelSmsSender
from yamaa.adapters.senders import DeliveryError

PASSWORD = "kannel-password"
CODE = "246810"
SETTINGS = KannelSettings(
    _env_file=None, url="http://kannel.test", username="yamaa", password=PASSWORD, sender="Yamaa"
)


def build_sender(handle_request):
    return KannelSmsSender(
        SETTINGS, httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
    )


async def capture_request_url(text):
    urls = []

    def accept_request(request):
        urls.append(request.url)
        return httpx.Response(202)

    await build_sender(accept_request).send_sms(PHONE, text)
    return urls[0]


async def test_request_has_account_destination_and_text():
    url = await capture_request_url("Tea & padel=fun")

    assert url.path == "/cgi-bin/sendsms"
    assert dict(url.params) == {
        "username": "yamaa",
        "password": PASSWORD,
        "from": "Yamaa",
        "to": PHONE,
        "text": "Tea & padel=fun",
    }


async def test_plus_of_phone_is_percent_encoded():
    assert b"to=%2B96555123456" in (await capture_request_url(CODE)).query


async def test_arabic_text_is_sent_as_ucs2():
    url = await capture_request_url("رمزك")

    assert (url.params["coding"], url.params["charset"]) == ("2", "UTF-8")


@pytest.mark.parametrize("status", [200, 403, 503])
async def test_status_other_than_202_raises_delivery_error(status):
    sms_sender = build_sender(lambda _: httpx.Response(status))

    with pytest.raises(DeliveryError, match=str(status)):
        await sms_sender.send_sms(PHONE, CODE)


async def test_logs_omit_password_and_code(caplog):
    caplog.set_level(logging.DEBUG)

    await capture_request_url(CODE)

    assert PASSWORD not in caplog.text
    assert CODE not in caplog.text


async def test_traceback_of_network_error_omits_password_and_code():
    def raise_timeout(request):
        raise httpx.ConnectTimeout(f"no response from {request.url}")

    with pytest.raises(DeliveryError) as failure:
        await build_sender(raise_timeout).send_sms(PHONE, CODE)

    traceback_text = "".join(traceback.format_exception(failure.value))
    assert PASSWORD not in traceback_text
    assert CODE not in traceback_text


@pytest.mark.parametrize(("status", "is_permanent"), [(403, True), (503, False)])
async def test_only_4xx_is_permanent(status, is_permanent):
    with pytest.raises(DeliveryError) as failure:
        await build_sender(lambda _: httpx.Response(status)).send_sms(PHONE, CODE)

    assert failure.value.is_permanent is is_permanent


async def test_no_break_space_does_not_force_ucs2():
    url = await capture_request_url("8:00\u00a0PM")

    assert (url.params["text"], url.params.get("coding")) == ("8:00 PM", None)
