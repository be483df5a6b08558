import json
import logging
from unittest.mock import ANY

import pytest

from tests.support.requests import PHONE
from yamaa.core.logs import JsonFormatter
from yamaa.core.row_processing import isolate_row_failure


@pytest.fixture
def json_log(caplog, monkeypatch):
    caplog.set_level(logging.INFO, logger="yamaa")
    monkeypatch.setattr(caplog.handler, "formatter", JsonFormatter())
    return caplog


async def test_request_is_logged_with_id_of_its_response(guest_client, json_log):
    response = await guest_client.get("/health")

    assert json.loads(json_log.text) == {
        "time": ANY,
        "level": "INFO",
        "logger": "yamaa.core.request_log",
        "message": "Request ended",
        "request_id": response.headers["X-Request-ID"],
        "method": "GET",
        "route": "check_health",
        "status": 204,
        "duration_ms": ANY,
    }


@pytest.mark.parametrize(
    "url_template",
    [
        "/staff/users?search={}",
        "/downloads/payments/2027-01-01/2027-01-02.csv?token={}",
        "/share/activities/{}",
        "/unknown/{}",
    ],
)
async def test_request_log_omits_url_values(staff_client, json_log, url_template):
    await staff_client.get(url_template.format("noura@example.com"))

    assert "Request ended" in json_log.text
    assert "noura" not in json_log.text


async def test_database_error_names_constraint_without_row_values(create_user, json_log):
    await create_user(phone=PHONE)

    with isolate_row_failure():
        await create_user(phone=PHONE)

    assert "phone" in json.loads(json_log.text)["exceptions"][-1]["constraint"]
    assert PHONE not in json_log.text


def test_exception_group_lists_types_without_messages(json_log):
    with isolate_row_failure():
        raise ExceptionGroup(PHONE, [ValueError(PHONE)])

    assert "builtins.ValueError" in json_log.text
    assert PHONE not in json_log.text
