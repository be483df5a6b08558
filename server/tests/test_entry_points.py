import asyncio
import json
import runpy
import secrets
import shutil

import pytest
from pydantic import ValidationError

from dev.settings import SERVER_DIRECTORY
from tests.support.clients import build_client
from yamaa import cli, jobs
from yamaa.adapters.hosted_checkout import HostedCheckoutGateway
from yamaa.adapters.knet import KnetGateway
from yamaa.production import create_production_adapters


@pytest.fixture
async def production_client(database_url, tmp_path, monkeypatch):
    """A client of yamaa.main, configured by a completed copy of .env.example."""
    shutil.copy(SERVER_DIRECTORY / ".env.example", tmp_path / ".env")
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path / "media"))
    monkeypatch.setenv("SECRET_KEY", secrets.token_urlsafe(32))
    monkeypatch.setenv("TICKET_KEYS", json.dumps({1: secrets.token_urlsafe(32)}))
    app = runpy.run_module("yamaa.main")["app"]
    async with app.router.lifespan_context(app):
        yield build_client(app)


async def test_production_entry_serves_api(production_client):
    assert (await production_client.get("/activities")).status_code == 200


@pytest.mark.parametrize("path", ["/dev/sign-in", "/dev/reset", "/dev/gateway/YM1"])
async def test_production_entry_has_no_dev_route(production_client, path):
    assert (await production_client.post(path)).status_code == 404


def test_committed_openapi_document_is_current(tmp_path, monkeypatch):
    output_path = tmp_path / "openapi.json"
    monkeypatch.setattr("sys.argv", ["yamaa", "export-openapi", str(output_path)])

    cli.main()

    assert json.loads(output_path.read_bytes()) == json.loads(
        (SERVER_DIRECTORY / "openapi.json").read_bytes()
    )


async def test_scheduler_runs_job_with_context(context, monkeypatch):
    received_contexts = asyncio.Queue()
    monkeypatch.setattr(jobs, "INTERVAL_SECONDS_BY_JOB", {received_contexts.put: 0.05})

    with jobs.run_scheduler(context):
        assert await asyncio.wait_for(received_contexts.get(), timeout=10) is context


@pytest.mark.usefixtures("production_client")
async def test_settings_select_gateway_of_each_method(monkeypatch):
    monkeypatch.setenv("PAYMENT_GATEWAYS", '{"knet": "knet", "card": "hosted_checkout"}')
    for name in ("TRANPORTAL_ID", "TRANPORTAL_PASSWORD", "RESOURCE_KEY"):
        monkeypatch.setenv(f"KNET_{name}", secrets.token_hex(8))
    for name in ("API_KEY", "WEBHOOK_SECRET"):
        monkeypatch.setenv(f"HOSTED_CHECKOUT_{name}", secrets.token_hex(16))

    gateways = create_production_adapters().payment_gateways

    assert isinstance(gateways["knet"], KnetGateway)
    assert isinstance(gateways["card"], HostedCheckoutGateway)


@pytest.mark.usefixtures("production_client")
async def test_selected_gateway_without_secrets_is_refused_by_name(monkeypatch):
    monkeypatch.setenv("PAYMENT_GATEWAYS", '{"knet": "knet"}')

    with pytest.raises(ValidationError, match="resource_key"):
        create_production_adapters()
