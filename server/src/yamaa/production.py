import httpx

from yamaa.adapters import Adapters
from yamaa.adapters.clock import SystemClock
from yamaa.adapters.kannel import KannelSettings, KannelSmsSender
from yamaa.adapters.smtp import SmtpEmailSender, SmtpSettings


def create_production_adapters() -> Adapters:
    """Return the real adapters, configured from the environment."""
    return Adapters(
        clock=SystemClock(),
        sms_sender=KannelSmsSender(KannelSettings(), httpx.AsyncClient()),
        email_sender=SmtpEmailSender(SmtpSettings()),
        payment_gateways={},
    )
