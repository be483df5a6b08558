import pytest

from tests.support.requests import IDEMPOTENCY_KEY, fetch_ownership, list_items, read_json
from tests.support.staff_requests import post_package, put_package


async def test_retried_creation_lists_one_package(staff_client, guest_client):
    await post_package(staff_client, IDEMPOTENCY_KEY)

    package = read_json(await post_package(staff_client, IDEMPOTENCY_KEY))

    assert await list_items(guest_client, "/packages") == [package]


async def test_only_staff_list_package_that_is_not_on_sale(staff_client):
    package = read_json(await post_package(staff_client, onSale=False))

    assert await list_items(staff_client, "/packages") == []
    assert await list_items(staff_client, "/staff/packages") == [package]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("credits", None),
        ("credits", 501),
        ("discountPct", 10),
        ("validDays", 731),
        ("priceFils", 0),
        ("categories", []),
        ("nameAr", " "),
    ],
)
async def test_invalid_value_names_its_field(staff_client, field, value):
    assert (await post_package(staff_client, **{field: value})).json()["fields"] == [field]


async def test_largest_package_is_accepted(staff_client):
    assert (await post_package(staff_client, credits=500, validDays=730)).status_code == 201


async def test_edit_does_not_affect_owner(client, staff_client, buy_package):
    ownership = await buy_package()
    edit = {"credits": 1, "categories": ["art"], "priceFils": 1000, "onSale": False}

    read_json(await put_package(staff_client, ownership["packageId"], **edit))

    assert await fetch_ownership(client, ownership["id"]) == ownership
