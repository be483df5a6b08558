import logging
from dataclasses import dataclass
from uuid import UUID

from yamaa.adapters.push import PushNotification, PushSender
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
        self.push_tokens: list[str] = []
        self.delivery_error: DeliveryError | None = None

    async def send_sms(self, phone: str, text: str) -> None:
        self.record_message(SentMessage("sms", phone, None, text))

    async def send_email(self, email: str, subject: str, text: str) -> None:
        self.record_message(SentMessage("email", email, subject, text))

    def record_message(self, message: SentMessage) -> None:
        if self.delivery_error:
            raise self.delivery_error
        self.messages.append(message)
        logger.info("%s to %s: %s", message.channel, message.destination, message.text)


class RecordingPushSender:
    """Records each call in recorder, and passes it to next_sender so that the app shows pushes."""

    def __init__(self, recorder: RecordingSender, next_sender: PushSender) -> None:
        self._recorder = recorder
        self._next_sender = next_sender

    async def register(self, token: str) -> None:
        self._recorder.push_tokens.append(token)
        await self._next_sender.register(token)

    async def send(self, user_id: UUID, notification: PushNotification) -> None:
        message = SentMessage("push", str(user_id), notification.title, notification.body)
        self._recorder.record_message(message)
        await self._next_sender.send(user_id, notification)
