"""Settings that every entry point needs, read from the environment."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_KEY_LENGTH = 32
MIN_KEY_DISTINCT_CHARACTERS = 10


def validate_key_strength(key: SecretStr) -> SecretStr:
    value = key.get_secret_value()
    if len(value) < MIN_KEY_LENGTH or len(set(value)) < MIN_KEY_DISTINCT_CHARACTERS:
        raise ValueError(f"key must be a random string of at least {MIN_KEY_LENGTH} characters")
    return key


SigningKey = Annotated[SecretStr, AfterValidator(validate_key_strength)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(repr=False)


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
