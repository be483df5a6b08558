import json
import secrets

import pytest
from pydantic import ValidationError

from dev.settings import SERVER_DIRECTORY
from yamaa.core.settings import Settings

STRONG_KEY = "0123456789abcdefghijklmnopqrstuv"
WEAK_KEYS = ["", "changeme", STRONG_KEY[:31], "a" * 64]


@pytest.fixture
def load_settings(monkeypatch):
    """Load .env.example, with strong keys and then variables in the environment."""

    def load_settings(**variables):
        keys = {"SECRET_KEY": STRONG_KEY, "TICKET_KEYS": json.dumps({1: STRONG_KEY})}
        for name, value in (keys | variables).items():
            monkeypatch.setenv(name, value)
        return Settings(_env_file=SERVER_DIRECTORY / ".env.example")

    return load_settings


def test_key_of_32_characters_is_accepted(load_settings):
    assert load_settings().secret_key.get_secret_value() == STRONG_KEY


@pytest.mark.parametrize("key", WEAK_KEYS)
def test_weak_secret_key_is_refused(load_settings, key):
    with pytest.raises(ValidationError, match="secret_key"):
        load_settings(SECRET_KEY=key)


@pytest.mark.parametrize("ticket_keys", [{}, *({1: STRONG_KEY, 2: key} for key in WEAK_KEYS)])
def test_missing_or_weak_ticket_key_is_refused(load_settings, ticket_keys):
    with pytest.raises(ValidationError, match="ticket_keys"):
        load_settings(TICKET_KEYS=json.dumps(ticket_keys))


def test_error_omits_refused_key(load_settings):
    short_key = secrets.token_hex(8)

    with pytest.raises(ValidationError) as failure:
        load_settings(SECRET_KEY=short_key)

    assert short_key not in str(failure.value)


def test_repr_omits_secrets(load_settings):
    settings = load_settings(DATABASE_URL=f"postgresql://yamaa:{STRONG_KEY}@database.test/yamaa")

    assert STRONG_KEY not in repr(settings)


@pytest.mark.parametrize("public_url", ["https://example.com/api", "https://example.com/api/"])
def test_public_url_keeps_its_path(load_settings, public_url):
    settings = load_settings(PUBLIC_URL=public_url)

    assert settings.build_public_url("/health") == "https://example.com/api/health"
