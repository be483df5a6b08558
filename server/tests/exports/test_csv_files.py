import codecs
from datetime import timedelta

import pytest

from tests.support.downloads import MARKUP_TITLE, create_payments_url, create_roster_url, read_csv
from tests.support.requests import post_cancellation
from yamaa.checkout.jobs import process_refunds


@pytest.fixture
def download_roster(guest_client, staff_client, small_session, full_booking):
    async def download_roster():
        return await guest_client.get(await create_roster_url(staff_client, small_session))

    return download_roster


@pytest.fixture
def list_payment_rows(guest_client, staff_client):
    async def list_rows():
        return read_csv(await guest_client.get(await create_payments_url(staff_client)))

    return list_rows


async def test_roster_keeps_phone_as_text(download_roster, user):
    [row] = read_csv(await download_roster())

    assert (row["Name"], row["Phone"]) == ("Noura", f"'{user.phone}")


async def test_roster_amount_has_three_decimals(download_roster):
    [row] = read_csv(await download_roster())

    assert row["Amount (KWD)"] == "10.000"


async def test_roster_omits_void_tickets(client, full_booking, download_roster):
    await post_cancellation(client, full_booking)

    assert read_csv(await download_roster()) == []


async def test_arabic_header_follows_byte_order_mark(download_roster, staff_user, update_row):
    await update_row(staff_user, language="ar")

    response = await download_roster()

    assert response.content.startswith(codecs.BOM_UTF8 + '"الاسم"'.encode())


@pytest.mark.parametrize("name", ["=1+1", "+1", "-A1", "@SUM(A1)", "\t=A1", "007", "2345E678"])
async def test_formula_or_number_stays_text(download_roster, user, update_row, name):
    await update_row(user, name=name)

    [row] = read_csv(await download_roster())

    assert row["Name"] == f"'{name}"


async def test_payments_list_each_capture_and_refund(
    client, create_booking, buy_package, clock, context, list_payment_rows
):
    await buy_package()
    clock.advance_time(timedelta(minutes=1))
    await post_cancellation(client, await create_booking())
    await process_refunds(context)

    rows = await list_payment_rows()

    assert [(row["Time (Kuwait)"], row["Type"], row["Item"], row["Net (KWD)"]) for row in rows] == [
        ("2027-01-11 12:00", "Payment", "Sports 5-pack", "20.000"),
        ("2027-01-11 12:01", "Payment", "Padel social night", "5.000"),
        ("2027-01-11 12:01", "Refund", "Padel social night", "-5.000"),
    ]


async def test_title_stays_in_one_cell(
    create_booking, create_session, create_activity, list_payment_rows
):
    await create_booking(await create_session(await create_activity(title_en=MARKUP_TITLE)))

    assert [row["Item"] for row in await list_payment_rows()] == [MARKUP_TITLE]
