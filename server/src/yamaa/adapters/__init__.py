"""Interfaces to the outside world. An entry point chooses their implementations."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from yamaa.adapters.clock import Clock
from yamaa.adapters.payment_gateway import PaymentGateway
from yamaa.adapters.push import PushSender
from yamaa.adapters.senders import EmailSender, SmsSender
from yamaa.models.payments import PaymentMethod


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    sms_sender: SmsSender
    email_sender: EmailSender
    # A factory, because the connection pool opens after the adapters are chosen.
    create_push_sender: Callable[[AsyncEngine], PushSender]
    # Checkout offers only the methods that have a gateway.
    payment_gateways: Mapping[PaymentMethod, PaymentGateway]
