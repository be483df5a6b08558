import asyncio

import pytest

from tests.support.requests import post_package_booking
from yamaa import cli
from yamaa.models.bookings import Booking
from yamaa.models.catalog import ActivitySession
from yamaa.models.packages import PackageOwnership
from yamaa.models.payments import Payment


@pytest.fixture(autouse=True)
async def credit_booking(client, create_session, buy_package):
    await post_package_booking(client, await create_session(), await buy_package())


@pytest.fixture
def run_command(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setattr("sys.argv", ["yamaa", "check-consistency"])

    def get_exit_code():
        try:
            cli.main()
        except SystemExit as error:
            return error.code
        return 0

    return lambda: asyncio.to_thread(get_exit_code)


async def test_consistent_database_exits_with_zero(run_command):
    assert await run_command() == 0


@pytest.mark.parametrize(
    ("model", "values", "expected_message"),
    [
        (ActivitySession, {"booked": 2}, "booked is 2 and held_count is 0"),
        (ActivitySession, {"held_count": 1}, "booked is 1 and held_count is 1"),
        (ActivitySession, {"status": "cancelled"}, "is confirmed in a cancelled session"),
        (PackageOwnership, {"credits_left": 5}, "credits_left is 5, but its ledger gives 4"),
        (PackageOwnership, {"purchase_status": "cancelled"}, "bought nothing and has no refund"),
        (PackageOwnership, {"purchase_status": "cancelled"}, "its package is cancelled"),
        (Booking, {"status": "cancelled"}, "its ledger entries total -1"),
        (Booking, {"amount_fils": 5000}, "costs 5000 fils, but 0 fils are paid"),
        (Payment, {"status": "failed"}, "costs 20000 fils, but 0 fils are paid"),
        (Payment, {"status": "refunded"}, "is refunded, but its refund is missing"),
    ],
)
async def test_command_exits_with_violation(
    run_command, get_row, update_row, model, values, expected_message
):
    await update_row(await get_row(model), **values)

    assert expected_message in await run_command()
