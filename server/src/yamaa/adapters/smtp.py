"""E-mail through an SMTP server, always over verified TLS."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
from pydantic import Field, NameEmail, SecretStr
from pydantic_settings import SettingsConfigDict

from yamaa.adapters.senders import SEND_TIMEOUT_SECONDS, DeliveryError
from yamaa.core.settings import EnvironmentSettings
from yamaa.core.text import normalize_line

IMPLICIT_TLS_PORT = 465
MIN_PERMANENT_REPLY_CODE = 500


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    username: str = Field(min_length=1)
    password: SecretStr = Field(min_length=1)
    sender: NameEmail


def is_permanent_failure(error: Exception) -> bool:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return all(is_permanent_failure(refusal) for refusal in error.recipients)
    if isinstance(error, aiosmtplib.SMTPResponseException):
        return error.code >= MIN_PERMANENT_REPLY_CODE
    return False


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_email(self, email: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = str(self._settings.sender)
        message["To"] = email
        message["Subject"] = normalize_line(subject)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.sender.email.partition("@")[2])
        message.set_content(text, cte="quoted-printable")

        uses_implicit_tls = self._settings.port == IMPLICIT_TLS_PORT
        try:
            await aiosmtplib.send(
                message,
                hostname=self._settings.host,
                port=self._settings.port,
                username=self._settings.username,
                password=self._settings.password.get_secret_value(),
                use_tls=uses_implicit_tls,
                start_tls=not uses_implicit_tls,
                timeout=SEND_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise DeliveryError(
                f"SMTP delivery failed with {type(error).__name__}",
                is_permanent=is_permanent_failure(error),
            ) from None
