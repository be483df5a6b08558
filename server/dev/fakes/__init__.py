from dev.fakes.clock import AdjustableClock
from dev.fakes.gateway import FakeGateway
from dev.fakes.senders import RecordingPushSender, RecordingSender
from yamaa.adapters import Adapters
from yamaa.adapters.websocket_push import WebSocketPushSender
from yamaa.core.settings import Settings
from yamaa.models.payments import PaymentMethod


class Fakes:
    """One fake for each adapter."""

    def __init__(self, settings: Settings) -> None:
        self.clock = AdjustableClock()
        self.sender = RecordingSender()
        self.gateway = FakeGateway(page_base_url=settings.build_public_url("/dev/gateway"))

    def build_adapters(self) -> Adapters:
        return Adapters(
            clock=self.clock,
            sms_sender=self.sender,
            email_sender=self.sender,
            create_push_sender=lambda engine: RecordingPushSender(
                self.sender, WebSocketPushSender(engine)
            ),
            payment_gateways=dict.fromkeys(PaymentMethod, self.gateway),
        )

    def reset_state(self) -> None:
        self.clock.reset_state()
        self.sender.reset_state()
        self.gateway.reset_state()
