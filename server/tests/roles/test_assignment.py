import pytest

from tests.support.requests import PHONE, get_ids, get_refusal, read_json
from tests.support.staff_requests import put_role
from tests.support.times import START_TIME
from yamaa.models.audit import AuditEntry
from yamaa.models.catalog import Coach


async def search_users(client, search):
    return get_ids(read_json(await client.get("/staff/users", params={"search": search}))["items"])


@pytest.mark.parametrize(
    "search", ["اسماء", "5512 34", "٥٥١٢٣٤٥٦", "+965 5512-3456", "0096555123456", "ASMA@ex"]
)
async def test_search_finds_user(staff_client, create_user, search):
    user = await create_user(name="أسماء", phone=PHONE, email="asma@example.com")

    assert await search_users(staff_client, search) == [user.id]


@pytest.mark.parametrize("search", ["%", "_", "\\", "％"])
async def test_search_treats_wildcard_as_text(staff_client, search):
    assert await search_users(staff_client, search) == []


async def test_new_role_applies_to_existing_token(staff_client, client, user):
    await put_role(staff_client, user, "staff")

    assert (await client.get("/staff/users")).status_code == 200


async def test_role_change_is_audited_once(staff_client, staff_user, user, get_row):
    await put_role(staff_client, user, "coach")
    await put_role(staff_client, user, "coach")

    entry = await get_row(AuditEntry)
    assert (entry.actor_id, entry.action, entry.created_at) == (
        staff_user.id,
        "role_changed",
        START_TIME,
    )
    assert entry.details == {"userId": str(user.id), "oldRole": "participant", "newRole": "coach"}


async def test_last_staff_account_cannot_be_demoted(staff_client, staff_user):
    assert get_refusal(await put_role(staff_client, staff_user, "coach")) == (409, "last_staff")


async def test_new_coach_link_replaces_previous_link(staff_client, user, create_coach):
    await create_coach(user_id=user.id)
    coach = await create_coach()

    response = await put_role(staff_client, user, "coach", coach)

    assert read_json(response)["coachId"] == str(coach.id)


async def test_repeated_coach_link_is_kept(staff_client, user, create_coach):
    coach = await create_coach(user_id=user.id)

    response = await put_role(staff_client, user, "coach", coach)

    assert read_json(response)["coachId"] == str(coach.id)


async def test_coach_of_another_user_cannot_be_linked(staff_client, staff_user, user, create_coach):
    coach = await create_coach(user_id=staff_user.id)

    response = await put_role(staff_client, user, "coach", coach)

    assert get_refusal(response) == (409, "coach_already_linked")


async def test_demotion_unlinks_coach(staff_client, user, create_coach, get_row):
    read_json(await put_role(staff_client, user, "coach", await create_coach()))

    await put_role(staff_client, user, "participant")

    assert (await get_row(Coach)).user_id is None
