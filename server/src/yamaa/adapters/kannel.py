"""SMS through the HTTP interface of a Kannel gateway."""

import logging

import httpx
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from yamaa.adapters.senders import SEND_TIMEOUT_SECONDS, DeliveryError
from yamaa.core.settings import EnvironmentSettings

# httpx logs each URL at INFO, and Kannel's URL holds the password and the message.
logging.getLogger("httpx").setLevel(logging.WARNING)

# Without both parameters Kannel accepts an Arabic message and delivers it corrupted.
UCS2_PARAMETERS = {"coding": "2", "charset": "UTF-8"}


class KannelSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="KANNEL_")

    url: HttpUrl
    username: str = Field(min_length=1)
    password: SecretStr = Field(min_length=1)
    sender: str


class KannelSmsSender:
    def __init__(self, settings: KannelSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client

    async def send_sms(self, phone: str, text: str) -> None:
        url = f"{str(self._settings.url).rstrip('/')}/cgi-bin/sendsms"
        # A no-break space would force UCS-2, which more than doubles the length of an SMS.
        text = text.replace("\u00a0", " ")
        parameters = {
            "username": self._settings.username,
            "password": self._settings.password.get_secret_value(),
            "from": self._settings.sender,
            "to": phone,
            "text": text,
        }
        if not text.isascii():
            parameters |= UCS2_PARAMETERS

        try:
            response = await self._http_client.get(
                url, params=parameters, timeout=SEND_TIMEOUT_SECONDS
            )
        except httpx.HTTPError as error:
            raise DeliveryError(f"Kannel request failed with {type(error).__name__}") from None
        if response.status_code != httpx.codes.ACCEPTED:
            raise DeliveryError(
                f"Kannel responded with status {response.status_code}",
                is_permanent=response.is_client_error,
            )
