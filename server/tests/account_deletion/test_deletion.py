from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.support.requests import (
    PHONE,
    fetch_booking,
    get_ids,
    get_refusal,
    list_items,
    post_deletion,
    post_verification,
    read_json,
)
from tests.support.tournament_requests import BADER, FAHAD, get_names, post_role, post_team
from yamaa.bookings.jobs import expire_holds
from yamaa.checkout.jobs import process_refunds
from yamaa.models.bookings import Booking
from yamaa.models.payments import Refund


@pytest.fixture
async def late_booking(create_booking, create_session):
    return await create_booking(await create_session(starts_in=timedelta(hours=10)))


async def find_tables_matching(context, pattern):
    """Search each row's text form, which covers every column, in every table of the database."""
    async with context.create_db_session() as db_session:
        tables = await db_session.scalars(
            text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        )
        return {
            table
            for table in tables
            if await db_session.scalar(
                text(f"SELECT count(*) FROM {table} t WHERE t::text ~* :pattern"),
                {"pattern": pattern},
            )
        }


async def test_preview_lists_refunds_and_losses(client, create_booking, late_booking, buy_package):
    booking = await create_booking()
    ownership = await buy_package()

    preview = read_json(await client.get("/me/deletion"))

    assert preview["refundFils"] == 5000
    assert get_ids(preview["refundedBookings"]) == get_ids([booking])
    assert get_ids(preview["forfeitedBookings"]) == get_ids([late_booking])
    assert preview["forfeitedPackages"] == [ownership]


async def test_no_table_keeps_name_phone_or_email(
    context, client, create_client, create_tournament, pay_for_hold, request_code, buy_package
):
    person = await create_client(name="Zumurrud", phone=PHONE, email="private@example.com")
    team = {"name": "Zumurrud FC", "members": [FAHAD, BADER]}
    members = [FAHAD, {"name": "Zumurrud", "phone": PHONE}]
    await pay_for_hold(await post_team(person, await create_tournament(), team=team), person)
    await post_role(person, await create_tournament(), "player", positionNote="Call 55123456")
    await pay_for_hold(await post_team(client, await create_tournament(), members))
    await post_team(client, await create_tournament(), members)
    await buy_package(person)
    await request_code()
    await request_code("private@example.com", "email")
    pattern = "zumurrud|55123456|private@example"
    assert await find_tables_matching(context, pattern) == {
        "users",
        "bookings",
        "tournament_entries",
        "verification_codes",
    }

    await post_deletion(person, 40_000)

    assert await find_tables_matching(context, pattern) == set()


async def test_every_token_is_refused(client, create_client, user):
    other_device = await create_client(user)

    await post_deletion(client)

    assert (await other_device.get("/me")).status_code == 401


async def test_phone_can_register_again(client, guest_client, user, request_code):
    await post_deletion(client)

    response = await post_verification(guest_client, await request_code(user.phone), user.phone)

    assert read_json(response)["status"] == "sign_up_required"


async def test_refund_finishes_after_deletion(client, create_booking, context, get_row):
    await create_booking()
    await post_deletion(client, 5000)

    await process_refunds(context)

    assert (await get_row(Booking)).status == "refunded"


async def test_booking_inside_24_hours_is_forfeited(
    client, late_booking, get_row, list_rows, list_violations
):
    await post_deletion(client)

    assert (await get_row(Booking)).cancellation_reason == "forfeited"
    assert await list_rows(Refund) == []
    assert await list_violations() == []


async def test_staff_can_refund_forfeited_booking(client, staff_client, late_booking):
    await post_deletion(client)

    payment = read_json(await staff_client.post(f"/payments/{late_booking['paymentId']}/refund"))

    assert payment["refund"]["status"] == "queued"


async def test_changed_refund_keeps_account(client, late_booking):
    assert get_refusal(await post_deletion(client, 5000)) == (409, "refund_changed")
    assert (await fetch_booking(client, late_booking["id"]))["status"] == "confirmed"


@pytest.mark.parametrize("hold_age_minutes", [1, 11])
async def test_capture_after_deletion_is_refunded(
    client, create_payment, complete_payment, clock, context, get_row, hold_age_minutes
):
    payment = await create_payment()
    clock.advance_time(timedelta(minutes=hold_age_minutes))
    await expire_holds(context)
    await post_deletion(client)

    await complete_payment(payment)

    assert (await get_row(Refund)).reason == "late_capture"


async def test_package_capture_after_deletion_is_refunded(
    client, create_package_payment, complete_payment, get_row
):
    payment = await create_package_payment()
    await post_deletion(client)

    await complete_payment(payment)

    assert (await get_row(Refund)).reason == "late_capture"


async def test_captains_team_is_withdrawn(client, member_client, team_booking):
    await post_deletion(client, 40_000)

    assert (await fetch_booking(member_client, team_booking["id"]))["status"] == "cancelled"


async def test_member_leaves_team(client, member_client, team_booking):
    await post_deletion(member_client)

    booking = await fetch_booking(client, team_booking["id"])
    assert get_names(booking["team"]["members"]) == ["Noura", "Bader"]
    assert booking["ticket"] != team_booking["ticket"]


async def test_last_staff_account_cannot_be_deleted(staff_client):
    assert get_refusal(await post_deletion(staff_client)) == (409, "last_staff")


async def test_deleted_account_is_not_listed(client, staff_client, staff_user):
    await post_deletion(client)

    assert get_ids(await list_items(staff_client, "/staff/users")) == [staff_user.id]
