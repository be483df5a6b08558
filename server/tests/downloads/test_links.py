from datetime import timedelta

import pytest

from tests.support.downloads import create_payments_url, create_roster_url


@pytest.fixture
async def url(staff_client):
    return await create_payments_url(staff_client)


@pytest.mark.parametrize(("seconds", "expected_status"), [(300, 200), (301, 410)])
async def test_link_lasts_five_minutes(guest_client, url, clock, seconds, expected_status):
    clock.advance_time(timedelta(seconds=seconds))

    assert (await guest_client.get(url)).status_code == expected_status


async def test_link_needs_token(guest_client, url):
    assert (await guest_client.get(url.partition("?")[0])).status_code == 410


async def test_token_is_valid_for_one_file(guest_client, url):
    assert (await guest_client.get(url.replace("01-11", "01-01", 1))).status_code == 410


async def test_sign_out_ends_link(guest_client, staff_client, url):
    await staff_client.post("/auth/sign-out")

    assert (await guest_client.get(url)).status_code == 410


async def test_demotion_ends_links(
    guest_client, staff_client, staff_user, update_row, url, small_session
):
    roster_url = await create_roster_url(staff_client, small_session)

    await update_row(staff_user, role="participant")

    assert (await guest_client.get(url)).status_code == 410
    assert (await guest_client.get(roster_url)).status_code == 410


async def test_token_is_not_bearer_token(guest_client, url):
    headers = {"Authorization": f"Bearer {url.partition('token=')[2]}"}

    assert (await guest_client.get("/me", headers=headers)).status_code == 401
