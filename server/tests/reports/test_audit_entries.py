from datetime import timedelta

from tests.support.requests import list_items, list_pages, post_cancellation, post_deletion
from tests.support.staff_requests import put_role, put_session

PATH = "/staff/audit-entries"


async def test_refund_names_actor_subject_and_session(staff_client, create_booking):
    booking = await create_booking()
    await staff_client.post(f"/payments/{booking['paymentId']}/refund")

    entries = await list_items(staff_client, PATH)

    assert {entry["action"] for entry in entries} == {"booking_cancelled", "refund_changed"}
    assert {
        (entry["actorName"], entry["subjectName"], entry["session"]["activity"]["titleEn"])
        for entry in entries
    } == {("Mishari", "Noura", "Padel social night")}


async def test_refund_names_package(staff_client, create_package_payment, complete_payment):
    payment = await create_package_payment()
    await complete_payment(payment)
    await staff_client.post(f"/payments/{payment['id']}/refund")

    [entry] = await list_items(staff_client, PATH)

    assert entry["package"]["nameEn"] == "Sports 5-pack"
    assert entry["paymentReference"] == payment["reference"]


async def test_deleted_account_has_no_name(client, staff_client, create_booking):
    await post_cancellation(client, await create_booking())
    await post_deletion(client)

    entries = await list_items(staff_client, PATH)

    assert {(entry["actorName"], entry["subjectName"]) for entry in entries} == {("—", "—")}


async def test_entry_remains_after_session_is_deleted(staff_client, create_session):
    session = await create_session()
    await put_session(staff_client, session, priceFils=6000)
    await staff_client.delete(f"/staff/sessions/{session.id}")

    [entry] = await list_items(staff_client, PATH)

    assert (entry["session"], entry["details"]["newPriceFils"]) == (None, 6000)


async def test_pages_are_newest_first(staff_client, user, clock):
    await put_role(staff_client, user, "staff")
    clock.advance_time(timedelta(minutes=1))
    await put_role(staff_client, user, "participant")

    pages = await list_pages(staff_client, PATH, limit=1)

    assert [entry["details"]["newRole"] for [entry] in pages] == ["participant", "staff"]


async def test_entries_of_one_instant_are_newest_first(staff_client, user):
    roles = ["staff", "coach", "participant"] * 3
    for role in roles:
        await put_role(staff_client, user, role)

    pages = await list_pages(staff_client, PATH, limit=1)

    assert [entry["details"]["newRole"] for [entry] in pages] == roles[::-1]


async def test_query_count_is_fixed(client, staff_client, create_booking, count_queries):
    initial_count = await count_queries(staff_client, PATH)
    for _ in range(3):
        await post_cancellation(client, await create_booking())

    assert await count_queries(staff_client, PATH) == initial_count
