"""Fixtures that buy packages through the API."""

import pytest

from dev import factories
from tests.support.requests import fetch_ownership, post_package_payment, post_purchase, read_json


@pytest.fixture
def create_package(save_row, clock):
    """Create a package, by default five sports credits for 30 days at 20.000 KWD."""
    return lambda **overrides: save_row(factories.build_package(clock.get_time(), **overrides))


@pytest.fixture
def create_package_payment(client, create_package):
    async def create_package_payment(buyer=client, **overrides):
        purchase = read_json(await post_purchase(buyer, await create_package(**overrides)))
        return read_json(await post_package_payment(buyer, purchase["id"]))

    return create_package_payment


@pytest.fixture
def buy_package(client, create_package_payment, complete_payment):
    """Buy and pay for a new package, and return the ownership."""

    async def buy_package(buyer=client, **overrides):
        payment = await create_package_payment(buyer, **overrides)
        await complete_payment(payment)
        return await fetch_ownership(buyer, payment["packageOwnershipId"])

    return buy_package


@pytest.fixture
def get_credits_left(client):
    async def get_balance(ownership):
        return (await fetch_ownership(client, ownership["id"]))["creditsLeft"]

    return get_balance
