"""Settings that every entry point needs, read from the environment."""

import re
from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import AfterValidator, EmailStr, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SettingsT = TypeVar("SettingsT", bound=BaseSettings)

MIN_KEY_LENGTH = 32
MIN_KEY_DISTINCT_CHARACTERS = 10


def validate_key_strength(key: SecretStr) -> SecretStr:
    value = key.get_secret_value()
    if len(value) < MIN_KEY_LENGTH or len(set(value)) < MIN_KEY_DISTINCT_CHARACTERS:
        raise ValueError(f"key must be a random string of at least {MIN_KEY_LENGTH} characters")
    return key


def validate_database_url(database_url: str) -> str:
    try:
        make_url(database_url)
    except (ArgumentError, ValueError):
        raise ValueError("expected postgresql://user:password@host:port/database") from None
    return database_url


SigningKey = Annotated[SecretStr, AfterValidator(validate_key_strength)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, AfterValidator(validate_database_url)] = Field(repr=False)


class Settings(DatabaseSettings):
    public_url: HttpUrl
    secret_key: SigningKey
    ticket_keys: dict[int, SigningKey] = Field(min_length=1)
    media_directory: Path
    sms_country_codes: frozenset[int] = frozenset({965})
    support_phone: str | None = Field(default=None, pattern=r"^\+[0-9]{8,15}$")
    support_email: EmailStr | None = None
    terms_url: HttpUrl | None = None
    privacy_url: HttpUrl | None = None

    def build_public_url(self, path: str) -> str:
        """Return the absolute URL of path, which starts with a slash."""
        return str(self.public_url).rstrip("/") + path


class InvalidSettingsError(Exception):
    """The message has one line for each refused variable, and omits the values."""


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read settings_class from the environment, or raise InvalidSettingsError."""
    try:
        return settings_class()
    except ValidationError as error:
        reasons_by_field = {
            str(detail["loc"][0]): detail["msg"].removeprefix("Value error, ")
            for detail in error.errors()
        }
    except SettingsError as error:
        # This error names its field only in its message.
        reasons_by_field = dict.fromkeys(re.findall(r'field "(\w+)"', str(error)), "invalid JSON")
    prefix = settings_class.model_config["env_prefix"]
    lines = [f"{prefix}{field.upper()}: {reason}" for field, reason in reasons_by_field.items()]
    raise InvalidSettingsError("\n".join(lines))
