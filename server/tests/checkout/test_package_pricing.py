from datetime import timedelta

import pytest

from tests.support.requests import (
    fetch_quote,
    get_refusal,
    post_cancellation,
    post_package_booking,
    post_payment,
    read_json,
)
from yamaa.checkout.jobs import process_refunds


async def test_largest_saving_is_preselected(client, create_session, buy_package):
    await buy_package(credits=1)
    membership = await buy_package(discount_pct=50)

    quote = await fetch_quote(client, await create_session(), qty=3, usePreselectedPackage=True)

    assert [option["discountFils"] for option in quote["packageOptions"]] == [7500, 5000]
    assert (quote["preselectedOwnershipId"], quote["totalFils"]) == (membership["id"], 7500)


async def test_package_is_not_applied_unless_requested(client, create_session, buy_package):
    await buy_package()

    quote = await fetch_quote(client, await create_session())

    assert (quote["appliedPackage"], quote["totalFils"]) == (None, 5000)


async def test_package_of_another_category_is_not_offered(client, create_session, buy_package):
    await buy_package(categories=["art"])

    assert (await fetch_quote(client, await create_session()))["packageOptions"] == []


async def test_package_of_another_user_is_refused(create_client, create_session, buy_package):
    other_client = await create_client()

    response = await post_package_booking(other_client, await create_session(), await buy_package())

    assert get_refusal(response) == (409, "package_not_applicable")


@pytest.mark.parametrize(
    ("age", "expected"),
    [
        (timedelta(hours=36, seconds=-1), None),
        (timedelta(hours=36), (409, "package_not_applicable")),
    ],
)
async def test_package_applies_until_kuwait_midnight(
    client, create_session, buy_package, clock, age, expected
):
    ownership = await buy_package(valid_days=1)
    clock.advance_time(age)

    response = await post_package_booking(client, await create_session(), ownership)

    assert get_refusal(response) == expected


@pytest.mark.parametrize(("qty", "discount_fils", "total_fils"), [(1, 413, 2337), (3, 1238, 7012)])
async def test_quote_charge_and_refund_agree_on_rounded_discount(
    client,
    create_session,
    buy_package,
    complete_payment,
    context,
    gateway,
    qty,
    discount_fils,
    total_fils,
):
    session = await create_session(price_fils=2750)
    membership = await buy_package(discount_pct=15)

    quote = await fetch_quote(client, session, qty, packageOwnershipId=membership["id"])
    hold = read_json(
        await post_package_booking(client, session, membership, qty, quote["totalFils"])
    )
    payment = read_json(await post_payment(client, hold["id"]))
    await complete_payment(payment)
    await post_cancellation(client, hold)
    await process_refunds(context)

    transaction = gateway.transactions[payment["reference"]]
    assert quote["appliedPackage"]["discountFils"] == discount_fils
    assert transaction.request.amount_fils == transaction.refunded_fils == total_fils
