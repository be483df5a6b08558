from pathlib import Path

from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings

from yamaa.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]


class DevSettings(BaseSettings):
    database_url: str = "postgresql://localhost:5432/yamaa_dev"
    host: str = "127.0.0.1"
    port: int = 8000
    public_url: str | None = None
    media_directory: Path = SERVER_DIRECTORY / "media"


def build_settings(dev_settings: DevSettings) -> Settings:
    """Return settings with fixed keys, so that tokens and tickets survive a restart."""
    return Settings(
        _env_file=None,
        database_url=dev_settings.database_url,
        public_url=HttpUrl(dev_settings.public_url or f"http://127.0.0.1:{dev_settings.port}"),
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        ticket_keys={1: SecretStr("development-only-ticket-key-0123456789")},
        media_directory=dev_settings.media_directory,
        support_phone="+96522000000",
        support_email="help@example.com",
        terms_url=HttpUrl("https://example.com/terms"),
        privacy_url=HttpUrl("https://example.com/privacy"),
    )
