import asyncio
import json
import secrets
import shutil

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.support.clients import build_client
from yamaa import cli, jobs
from yamaa.adapters.hosted_checkout import HostedCheckoutGateway
from yamaa.adapters.knet import KnetGateway
from yamaa.core.settings import InvalidSettingsError
from yamaa.main import create_production_app
from yamaa.production import create_production_adapters


@pytest.fixture
def production_environment(database_url, tmp_path, monkeypatch):
    """A copy of .env.example, completed by environment variables."""
    shutil.copy(SERVER_DIRECTORY / ".env.example", tmp_path / ".env")
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path / "media"))
    monkeypatch.setenv("SECRET_KEY", secrets.token_urlsafe(32))
    monkeypatch.setenv("TICKET_KEYS", json.dumps({1: secrets.token_urlsafe(32)}))
    for name in ("KANNEL_USERNAME", "KANNEL_PASSWORD", "SMTP_USERNAME", "SMTP_PASSWORD"):
        monkeypatch.setenv(name, secrets.token_hex(8))


@pytest.fixture
async def production_client(production_environment):
    app = create_production_app()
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

    async with jobs.run_scheduler(context):
        assert await asyncio.wait_for(received_contexts.get(), timeout=10) is context


async def test_scheduler_shutdown_waits_for_running_job(context, monkeypatch, caplog):
    started, finished = asyncio.Event(), asyncio.Event()

    async def run_slow_job(context):
        started.set()
        await asyncio.sleep(0.2)
        finished.set()

    monkeypatch.setattr(jobs, "INTERVAL_SECONDS_BY_JOB", {run_slow_job: 0.05})

    async with jobs.run_scheduler(context):
        await started.wait()

    assert finished.is_set()
    assert "CancelledError" not in caplog.text


@pytest.mark.usefixtures("production_environment")
@pytest.mark.parametrize(
    ("command", "name", "value"),
    [
        ("serve", "SECRET_KEY", "changeme"),
        ("serve", "TICKET_KEYS", "key-without-json"),
        ("serve", "PUBLIC_URL", "http://api.example.com"),
        ("serve", "API_TRUSTED_PROXIES", '["0.0.0.0/0"]'),
        ("worker", "TICKET_KEYS", '{"1": "changeme"}'),
        ("worker", "PUBLIC_URL", "http://api.example.com"),
        ("migrate", "DATABASE_URL", "yamaa:hunter2@localhost"),
    ],
)
def test_invalid_setting_is_refused_by_name_without_its_value(monkeypatch, command, name, value):
    monkeypatch.setenv(name, value)
    monkeypatch.setattr("sys.argv", ["yamaa", command])

    with pytest.raises(SystemExit, match=rf"^Invalid settings:\n{name}: .+$") as failure:
        cli.main()

    assert value not in str(failure.value)


@pytest.mark.usefixtures("production_environment")
@pytest.mark.parametrize("name", ["SECRET_KEY", "TICKET_KEYS", "KANNEL_PASSWORD", "SMTP_PASSWORD"])
def test_secret_left_blank_in_example_file_is_refused(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(InvalidSettingsError, match=name):
        create_production_app()


@pytest.mark.usefixtures("production_environment")
async def test_settings_select_gateway_of_each_method(monkeypatch):
    monkeypatch.setenv("PAYMENT_GATEWAYS", '{"knet": "knet", "card": "hosted_checkout"}')
    for name in ("TRANPORTAL_ID", "TRANPORTAL_PASSWORD", "RESOURCE_KEY"):
        monkeypatch.setenv(f"KNET_{name}", secrets.token_hex(8))
    for name in ("API_KEY", "WEBHOOK_SECRET"):
        monkeypatch.setenv(f"HOSTED_CHECKOUT_{name}", secrets.token_hex(16))

    gateways = create_production_adapters().payment_gateways

    assert isinstance(gateways["knet"], KnetGateway)
    assert isinstance(gateways["card"], HostedCheckoutGateway)


@pytest.mark.usefixtures("production_environment")
async def test_selected_gateway_without_secrets_is_refused_by_name(monkeypatch):
    monkeypatch.setenv("PAYMENT_GATEWAYS", '{"knet": "knet"}')

    with pytest.raises(InvalidSettingsError, match="KNET_RESOURCE_KEY"):
        create_production_adapters()
