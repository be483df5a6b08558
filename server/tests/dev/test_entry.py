import httpx
import pytest

from dev.__main__ import main
from dev.app import create_dev_app
from dev.settings import DevSettings, build_settings
from tests.support.requests import (
    build_idempotency_header,
    post_code_request,
    post_payment,
    read_json,
)
from tests.support.servers import reserve_closed_port, serve_app


@pytest.fixture(scope="module")
async def dev_url(settings):
    def build_app(port):
        dev_settings = DevSettings(
            database_url=settings.database_url,
            media_directory=settings.media_directory,
            public_url=f"http://127.0.0.1:{port}",
        )
        return create_dev_app(build_settings(dev_settings), with_demo_data=False)

    async with serve_app(build_app) as port:
        yield f"http://127.0.0.1:{port}"


async def sign_in(client, user):
    token = read_json(await client.post("/dev/sign-in", json={"phone": user["phone"]}))["token"]
    client.headers["Authorization"] = f"Bearer {token}"


@pytest.fixture
async def dev_client(dev_url):
    """A client of the dev app, signed in through its /dev routes."""
    async with httpx.AsyncClient(base_url=dev_url, trust_env=False) as client:
        await client.post("/dev/reset", json={"demoData": False})
        user = read_json(await client.post("/dev/users", json={"dob": "2000-05-01"}))
        await sign_in(client, user)
        yield client


@pytest.fixture
async def hold_id(dev_client):
    overrides = {"activity": {"audience": "women"}, "session": {"priceFils": 2750}}
    session = read_json(await dev_client.post("/dev/sessions", json=overrides))
    body = {"sessionId": session["id"], "qty": 1, "expectedTotalFils": 2750}
    response = await dev_client.post("/bookings", json=body, headers=build_idempotency_header())
    return read_json(response)["id"]


def test_unreachable_database_exits_with_one_line_without_password(monkeypatch):
    monkeypatch.setattr("sys.argv", ["dev"])

    with reserve_closed_port() as port:
        monkeypatch.setenv("DATABASE_URL", f"postgresql://yamaa:secret@127.0.0.1:{port}/yamaa")
        with pytest.raises(SystemExit) as exit_info:
            main()

    [line] = exit_info.value.code.splitlines()
    assert line.startswith(f"Cannot use PostgreSQL at postgresql://yamaa:***@127.0.0.1:{port}/")


async def test_gateway_page_shows_amount(dev_client, hold_id):
    payment = read_json(await post_payment(dev_client, hold_id))

    assert "2.750" in (await dev_client.get(payment["pageUrl"])).text


@pytest.mark.parametrize(
    ("form", "expected_status"),
    [
        ({"outcome": "captured"}, "captured"),
        ({"outcome": "captured", "webhook": "repeated"}, "captured"),
        ({"outcome": "captured", "webhook": "lost"}, "initiated"),
        ({"outcome": "declined"}, "failed"),
    ],
)
async def test_gateway_page_posts_chosen_webhook(dev_client, hold_id, form, expected_status):
    payment = read_json(await post_payment(dev_client, hold_id))

    await dev_client.post(payment["pageUrl"], data=form)

    response = await dev_client.get(f"/payments/{payment['id']}")
    assert read_json(response)["status"] == expected_status


async def test_advancing_clock_runs_jobs(dev_client, hold_id):
    await dev_client.post("/dev/clock", json={"advanceMinutes": 10})

    assert read_json(await dev_client.get(f"/bookings/{hold_id}"))["status"] == "cancelled"


async def test_panel_state_shows_sent_message(dev_client):
    await post_code_request(dev_client)

    [message] = read_json(await dev_client.get("/dev/state"))["messages"]
    assert message["text"].startswith("Your Yamaa code is")


async def test_fixtures_give_user_active_membership(dev_client):
    user = read_json(await dev_client.get("/me"))
    overrides = {"discountPct": 20, "categories": ["art"]}
    package = read_json(await dev_client.post("/dev/packages", json=overrides))

    body = {"userId": user["id"], "packageId": package["id"]}
    read_json(await dev_client.post("/dev/package-ownerships", json=body))

    [ownership] = read_json(await dev_client.get("/package-ownerships"))["items"]
    assert (ownership["type"], ownership["status"]) == ("membership", "active")


async def test_fixtures_give_coach_roster_with_attendee(dev_client):
    user = read_json(await dev_client.post("/dev/users", json={"role": "coach"}))
    coach = read_json(await dev_client.post("/dev/coaches", json={"userId": user["id"]}))
    overrides = {"startsInMinutes": -10, "activity": {"coachId": coach["id"]}, "session": {}}
    session = read_json(await dev_client.post("/dev/sessions", json=overrides))
    body = {"userId": user["id"], "sessionId": session["id"], "isCheckedIn": True}
    read_json(await dev_client.post("/dev/bookings", json=body))
    await sign_in(dev_client, user)

    roster = read_json(await dev_client.get(f"/coach/sessions/{session['id']}/roster"))

    assert [entry["status"] for entry in roster["entries"]] == ["checked_in"]
