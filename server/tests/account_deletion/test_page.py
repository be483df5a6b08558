import re
from datetime import timedelta

import pytest

from tests.support.requests import PHONE, build_incorrect_code
from yamaa.account_deletion.page_router import TEXTS


@pytest.fixture
def submit_step(guest_client, user):
    async def submit_step(step, **fields):
        return await guest_client.post(
            "/delete-account", data={"step": step, "destination": user.phone} | fields
        )

    return submit_step


@pytest.fixture
async def code(submit_step, sender):
    await submit_step("contact")
    return re.search(r"\d{6}", sender.messages[-1].text).group()


@pytest.fixture
async def token(submit_step, code):
    page = await submit_step("code", code=code)
    return re.search(r'name="token" value="([^"]+)"', page.text).group(1)


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(900, 401), (901, 200)])
async def test_confirmation_deletes_account_for_15_minutes(
    client, submit_step, token, clock, delay_seconds, expected_status
):
    clock.advance_time(timedelta(seconds=delay_seconds))

    await submit_step("confirmation", token=token)

    assert (await client.get("/me")).status_code == expected_status


async def test_incorrect_code_gives_no_token(submit_step, code):
    page = await submit_step("code", code=build_incorrect_code(code), language="ar")

    assert TEXTS["ar"]["errors"]["code_incorrect"] in page.text
    assert 'name="token"' not in page.text


async def test_changed_refund_shows_new_preview(submit_step, token, create_booking):
    await create_booking()

    page = await submit_step("confirmation", token=token)

    assert page.status_code == 409
    assert "KWD 5.000" in page.text


async def test_code_step_does_not_reveal_account(submit_step, user):
    known, unknown = await submit_step("contact"), await submit_step("contact", destination=PHONE)

    assert known.text.replace(user.phone, PHONE) == unknown.text


async def test_typed_markup_stays_text(submit_step):
    page = await submit_step("contact", destination='"><script>')

    assert 'value="&#34;&gt;&lt;script&gt;"' in page.text


async def test_title_markup_stays_text(
    submit_step, code, team_booking, tournament_activity, update_row
):
    await update_row(tournament_activity, title_en="<script>")

    assert "<bdi>&lt;script&gt;</bdi>" in (await submit_step("code", code=code)).text
