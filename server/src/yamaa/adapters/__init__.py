"""Interfaces to the outside world. An entry point chooses their implementations."""

from collections.abc import Mapping
from dataclasses import dataclass

from yamaa.adapters.clock import Clock
from yamaa.adapters.payment_gateway import PaymentGateway
from yamaa.adapters.senders import EmailSender, SmsSender
from yamaa.models.payments import PaymentMethod


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    sms_sender: SmsSender
    email_sender: EmailSender
    # Checkout offers only the methods that have a gateway.
    payment_gateways: Mapping[PaymentMethod, PaymentGateway]
