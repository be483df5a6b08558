"""Each field of an otherwise valid request takes each extreme value in turn."""

import base64
import json
import re
from operator import attrgetter
from urllib.parse import quote
from uuid import UUID

import pytest

from tests.bad_input.operations import OPERATIONS, encode_form
from tests.support.requests import PHONE, get_refusal

FAR_DATES = ["0001-01-01", "9999-12-31"]
FAR_INSTANTS = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
EXTREME_TEXTS = ["a\x00b", "\ud83d", "٣" * 3, "²", "9" * 5000]
EXTREME_VALUES = [
    *EXTREME_TEXTS,
    *FAR_DATES,
    *FAR_INSTANTS,
    *[-1, 2**31, 10**30, float("nan"), float("inf")],
    *["", None, ["a\x00b"]],
    # json.dumps cannot nest this deeply, so expand_nesting replaces these in the body.
    *["depth=500", "depth=50000"],
]
FAR_CURSORS = [
    base64.urlsafe_b64encode(json.dumps([instant, str(UUID(int=0))]).encode()).decode()
    for instant in FAR_INSTANTS
]

each_operation_with_input = pytest.mark.parametrize(
    "operation",
    [operation for operation in OPERATIONS if operation.query_fields or operation.body_fields],
    ids=attrgetter("id"),
)


def generate_mutations(value):
    """Yield copies of value in which it, or one value inside it, is an extreme value."""
    yield from EXTREME_VALUES
    if isinstance(value, dict):
        for name, member in value.items():
            yield from (value | {name: mutation} for mutation in generate_mutations(member))
    if isinstance(value, list) and value:
        yield from ([mutation, *value[1:]] for mutation in generate_mutations(value[0]))


def generate_overrides(operation, values):
    for name in operation.fields:
        yield from ({name: mutation} for mutation in generate_mutations(values.get(name)))
    yield from ({"cursor": cursor} for cursor in FAR_CURSORS)
    # A range with one far end is refused for its length, so both ends move together.
    for day in FAR_DATES:
        repeat = values["repeat"] | {"until": day}
        yield {"firstDay": day, "lastDay": day, "day": day, "repeat": repeat}


def expand_nesting(body):
    return re.sub(r'"depth=(\d+)"', lambda match: "[" * int(match[1]) + "]" * int(match[1]), body)


@pytest.fixture
def authorized_client(operation, client, staff_client):
    return staff_client if operation.path.startswith("/staff/") else client


@each_operation_with_input
async def test_extreme_value_causes_no_server_error(
    operation, authorized_client, valid_values, send_request, list_server_errors
):
    valid_request = (operation.build_url(valid_values), operation.build_body(valid_values))
    control = await send_request(authorized_client, operation.method, *valid_request)
    # The payment has no refund to resolve; every other valid request must succeed.
    assert get_refusal(control) in (None, (409, "payment_action_unavailable"))
    variants = [valid_values | override for override in generate_overrides(operation, valid_values)]
    requests = [
        (operation.build_url(values), expand_nesting(operation.build_body(values)))
        for values in variants
    ]

    errors = await list_server_errors([authorized_client], requests)

    assert not errors, "\n".join(errors)


@pytest.mark.parametrize("text", EXTREME_TEXTS, ids=lambda text: ascii(text[:5]))
@pytest.mark.parametrize(
    "url_template",
    [
        "/media/{}",
        "/share/covers/{}",
        "/share/activities/{}",
        "/downloads/payments/0001-01-01/9999-12-31.csv?token={}",
    ],
)
async def test_page_outside_openapi_refuses_extreme_text(guest_client, url_template, text):
    response = await guest_client.get(url_template.format(quote(text, errors="surrogatepass")))

    assert response.is_client_error


@pytest.mark.parametrize("text", EXTREME_TEXTS, ids=lambda text: ascii(text[:5]))
@pytest.mark.parametrize(
    ("step", "field"), [("contact", "destination"), ("code", "code"), ("confirmation", "token")]
)
async def test_deletion_form_refuses_extreme_text(guest_client, step, field, text):
    response = await guest_client.post(
        "/delete-account",
        content=encode_form({"step": step, "destination": PHONE, field: text}),
        headers={"Content-Type": "application/x-www-form-urlencoded"},
    )

    assert response.is_client_error
