import asyncio

import pytest

from tests.support.requests import PHONE
from yamaa import cli
from yamaa.models.audit import AuditEntry
from yamaa.models.users import Role, User


@pytest.fixture
def grant_role(app, database_url, monkeypatch):
    async def run_command(*arguments):
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setattr("sys.argv", ["yamaa", "grant-role", *arguments])
        await asyncio.to_thread(cli.main)

    return run_command


@pytest.mark.parametrize("contact", ["5512 3456", "٠٠٩٦٥٥٥١٢٣٤٥٦", "Noura@Example.com"])
async def test_command_creates_first_staff_user(grant_role, create_user, get_row, contact):
    await create_user(phone=PHONE, email="noura@example.com")

    await grant_role(*contact.split(), "staff")

    assert (await get_row(User)).role is Role.STAFF


async def test_command_is_audited_without_actor(grant_role, user, get_row):
    await grant_role(user.phone, "staff")

    assert (await get_row(AuditEntry)).actor_id is None


async def test_unknown_contact_is_told_to_sign_up(grant_role):
    with pytest.raises(SystemExit, match="Sign up with it in the app"):
        await grant_role(PHONE, "staff")
