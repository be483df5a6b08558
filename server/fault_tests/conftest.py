"""Tests that run `yamaa serve` and `yamaa worker` as child processes, on their own database."""

import json
import secrets

import pytest
import trustme

from fault_tests.bank import WEBHOOK_SECRET, Bank
from fault_tests.deployment import Deployment
from fault_tests.traffic import Traffic
from tests.support.servers import reserve_closed_port, serve_app

pytest_plugins = ["tests.conftest"]


def pytest_addoption(parser):
    parser.addoption("--seed", type=int, default=1, help="seed of the purchases and fault order")
    parser.addoption("--rounds", type=int, default=1, help="how often each fault is injected")


@pytest.fixture(autouse=True)
def system_time(clock):
    """Create rows at the time that the child processes see."""
    clock.reset_state()


@pytest.fixture
def bank():
    return Bank()


@pytest.fixture
async def gateway_variables(bank, tmp_path):
    """Serve bank over HTTPS, and yield the settings that select it."""
    authority = trustme.CA()
    authority_path, certificate_path = tmp_path / "authority.pem", tmp_path / "bank.pem"
    authority.cert_pem.write_to_path(authority_path)
    authority.issue_cert("127.0.0.1").private_key_and_cert_chain_pem.write_to_path(certificate_path)
    async with serve_app(lambda _: bank.build_app(), ssl_certfile=certificate_path) as port:
        yield {
            "SSL_CERT_FILE": str(authority_path),
            "PAYMENT_GATEWAYS": json.dumps({"knet": "hosted_checkout"}),
            "HOSTED_CHECKOUT_URL": f"https://127.0.0.1:{port}",
            "HOSTED_CHECKOUT_API_KEY": secrets.token_hex(),
            "HOSTED_CHECKOUT_WEBHOOK_SECRET": WEBHOOK_SECRET,
        }


@pytest.fixture
def sender_variables():
    """Settings of SMS and e-mail servers that refuse every connection."""
    with reserve_closed_port() as port:
        yield {
            "KANNEL_URL": f"http://127.0.0.1:{port}",
            "KANNEL_USERNAME": "yamaa",
            "KANNEL_PASSWORD": secrets.token_hex(),
            "KANNEL_SENDER": "Yamaa",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(port),
            "SMTP_USERNAME": "yamaa",
            "SMTP_PASSWORD": secrets.token_hex(),
            "SMTP_SENDER": "Yamaa <hello@example.com>",
        }


@pytest.fixture
async def deployment(settings, gateway_variables, sender_variables, tmp_path):
    variables = {
        "DATABASE_URL": settings.database_url,
        "PUBLIC_URL": "https://api.example.com",
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "TICKET_KEYS": json.dumps({1: settings.ticket_keys[1].get_secret_value()}),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    deployment = Deployment(variables | gateway_variables | sender_variables, tmp_path)
    yield deployment
    await deployment.kill_processes()


@pytest.fixture
def create_buyer(deployment, create_client):
    """Create a client of a new user that calls the child processes."""

    async def create_buyer():
        return deployment.load_balancer.build_client((await create_client()).headers)

    return create_buyer


@pytest.fixture
def traffic(bank, create_buyer):
    return Traffic(bank, create_buyer)
