from datetime import timedelta

import pytest

from tests.support.downloads import TODAY
from tests.support.requests import get_refusal, post_cancellation, post_payment, read_json
from tests.support.times import parse_kuwait_time
from yamaa.checkout.jobs import process_refunds


@pytest.fixture
def fetch_report(staff_client):
    async def fetch_report(**period):
        return read_json(await staff_client.get("/staff/reports/sales", params=TODAY | period))

    return fetch_report


def get_amounts(totals):
    return totals["grossFils"], totals["refundFils"], totals["netFils"]


async def test_unpaid_attempt_is_not_counted(create_payment, fetch_report):
    await create_payment()

    report = await fetch_report()

    assert get_amounts(report["totals"]) == (0, 0, 0)
    assert report["byCategory"] == report["byMethod"] == report["topActivities"] == []


async def test_package_sales_have_their_own_category(create_booking, buy_package, fetch_report):
    await create_booking()
    await buy_package()

    report = await fetch_report()

    assert report["totals"]["grossFils"] == 25_000
    rows = [(row["category"], row["netFils"]) for row in report["byCategory"]]
    assert rows == [(None, 20_000), ("sports", 5000)]


async def test_sales_are_split_by_method(
    client, create_booking, create_hold, complete_payment, fetch_report
):
    await create_booking()
    hold = await create_hold(qty=2)
    await complete_payment(read_json(await post_payment(client, hold["id"], "card")))

    rows = (await fetch_report())["byMethod"]

    assert [(row["method"], row["netFils"]) for row in rows] == [("card", 10_000), ("knet", 5000)]


async def test_refund_counts_on_day_of_success(
    client, create_booking, clock, context, fetch_report
):
    await post_cancellation(client, await create_booking())
    clock.advance_time(timedelta(days=2))
    await process_refunds(context)

    report = await fetch_report(lastDay="2027-01-13")

    assert list(map(get_amounts, report["byDay"])) == [(5000, 0, 5000), (0, 0, 0), (0, 5000, -5000)]
    assert get_amounts(report["totals"]) == (5000, 5000, 0)


async def test_queued_refund_is_pending(client, create_booking, fetch_report):
    await post_cancellation(client, await create_booking())

    report = await fetch_report()

    assert (report["totals"]["refundFils"], report["pendingRefundFils"]) == (0, 5000)


@pytest.mark.parametrize(
    ("paid_at", "expected"), [("2027-01-11 23:59:59", [5000, 0]), ("2027-01-12 00:00", [0, 5000])]
)
async def test_capture_counts_on_its_kuwait_day(
    create_payment, complete_payment, clock, fetch_report, paid_at, expected
):
    payment = await create_payment()
    clock.freeze_time(parse_kuwait_time(paid_at))
    await complete_payment(payment)

    report = await fetch_report(lastDay="2027-01-12")

    assert [day["grossFils"] for day in report["byDay"]] == expected


async def test_rates_exclude_cancelled_sessions(create_session, fetch_report):
    await create_session(booked=4, checked_in_count=3, status="completed")
    await create_session(booked=8)
    await create_session(status="cancelled")

    attendance = (await fetch_report(lastDay="2027-01-14"))["attendance"]

    assert (attendance["occupancyRate"], attendance["noShowRate"]) == (0.75, 0.25)


async def test_rates_are_null_without_sessions(fetch_report):
    attendance = (await fetch_report())["attendance"]

    assert (attendance["occupancyRate"], attendance["noShowRate"]) == (None, None)


async def test_top_activities_are_five_with_highest_net(create_booking, fetch_report):
    for qty in range(1, 7):
        await create_booking(qty=qty)

    rows = (await fetch_report())["topActivities"]

    assert [row["netFils"] for row in rows] == [30_000, 25_000, 20_000, 15_000, 10_000]


@pytest.mark.parametrize(
    ("last_day", "expected"),
    [
        ("2027-01-10", (422, "validation_failed")),
        ("2028-01-11", None),
        ("2028-01-12", (422, "period_too_long")),
    ],
)
async def test_period_has_1_to_366_days(staff_client, last_day, expected):
    response = await staff_client.get("/staff/reports/sales", params=TODAY | {"lastDay": last_day})

    assert get_refusal(response) == expected
