from typing import Protocol

# Shorter than the app's 15 s request timeout, so that the user sees the real cause.
SEND_TIMEOUT_SECONDS = 10


class DeliveryError(Exception):
    """A message was not accepted. The error text holds neither its destination nor its body."""

    def __init__(self, message: str, *, is_permanent: bool = False) -> None:
        super().__init__(message)
        self.is_permanent = is_permanent


class SmsSender(Protocol):
    async def send_sms(self, phone: str, text: str) -> None:
        """Send text to the E.164 number phone, or raise DeliveryError."""


class EmailSender(Protocol):
    async def send_email(self, email: str, subject: str, text: str) -> None:
        """Send a plain-text message to email, or raise DeliveryError."""
