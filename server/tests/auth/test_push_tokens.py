import pytest

from yamaa.models.users import User

PUSH_TOKEN = "installation-0001"


async def put_push_token(client, token=PUSH_TOKEN):
    (await client.put("/me/push-token", json={"pushToken": token})).raise_for_status()


@pytest.fixture(autouse=True)
async def registration(client):
    await put_push_token(client)


async def test_token_is_registered_with_sender(sender):
    assert sender.push_tokens == [PUSH_TOKEN]


async def test_token_moves_to_newest_user(staff_client, staff_user, get_row):
    await put_push_token(staff_client)

    assert (await get_row(User, push_token=PUSH_TOKEN)).id == staff_user.id


async def test_sign_out_clears_token(client, get_row):
    await client.post("/auth/sign-out")

    assert (await get_row(User)).push_token is None


async def test_sign_out_on_other_device_keeps_token(user, create_client, get_row):
    await (await create_client(user)).post("/auth/sign-out")

    assert (await get_row(User)).push_token == PUSH_TOKEN
