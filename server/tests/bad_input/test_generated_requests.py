"""Schemathesis generates requests that follow, and that violate, each operation's schema."""

import json
from operator import attrgetter

import hypothesis
import pytest
import schemathesis

from tests.bad_input.fuzz_settings import EXAMPLE_COUNT, SEED
from tests.bad_input.operations import OPENAPI_PATH, OPERATIONS


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_path(OPENAPI_PATH)


def generate_cases(strategy):
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategy)
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def build_request(operation, case, valid_values):
    """Return the URL and body of case, with the ids and versions of existing rows."""
    row_values = {
        name: value
        for name, value in valid_values.items()
        if name.endswith(("_id", "Id")) or name == "version"
    }
    has_other_body = operation.body_fields and not isinstance(case.body, dict)
    body_values = case.body if operation.body_fields and not has_other_body else {}
    values = {**case.path_parameters, **case.query, **body_values, **row_values}
    body = json.dumps(case.body, default=str) if has_other_body else operation.build_body(values)
    return operation.build_url(values), body


@pytest.mark.parametrize("operation", OPERATIONS, ids=attrgetter("id"))
async def test_generated_request_causes_no_server_error_for_any_role(
    operation,
    schema,
    valid_values,
    list_server_errors,
    guest_client,
    client,
    staff_client,
    coach_client,
):
    clients = [guest_client, client, coach_client, staff_client]
    modes = [schemathesis.GenerationMode.POSITIVE]
    if operation.query_fields or operation.body_fields:
        modes.append(schemathesis.GenerationMode.NEGATIVE)
    requests = {
        build_request(operation, case, valid_values)
        for mode in modes
        for case in generate_cases(schema[operation.path][operation.method].as_strategy(mode))
    }

    errors = await list_server_errors(clients, sorted(requests))

    assert not errors, "\n".join(errors)
