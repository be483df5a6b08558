import logging
from dataclasses import dataclass

from yamaa.adapters.senders import DeliveryError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SentMessage:
    channel: str
    destination: str
    subject: str | None
    text: str


class RecordingSender:
    """Logs and records each message instead of sending it."""

    def __init__(self) -> None:
        self.reset_state()

    def reset_state(self) -> None:
        self.messages: list[SentMessage] = []
        self.delivery_error: DeliveryError | None = None

    async def send_sms(self, phone: str, text: str) -> None:
        self._record_message(SentMessage("sms", phone, None, text))

    async def send_email(self, email: str, subject: str, text: str) -> None:
        self._record_message(SentMessage("email", email, subject, text))

    def _record_message(self, message: SentMessage) -> None:
        if self.delivery_error:
            raise self.delivery_error
        self.messages.append(message)
        logger.info("%s to %s: %s", message.channel, message.destination, message.text)
