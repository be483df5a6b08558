import asyncio
import email
import email.policy
import ssl
from contextlib import asynccontextmanager

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult

from tests.support.servers import reserve_closed_port
from yamaa.adapters import smtp
from yamaa.adapters.senders import DeliveryError

HOST = "127.0.0.1"
PASSWORD = "smtp-password"
RECIPIENT = "noura@example.com"


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield authority


def build_tls_context(authority, hostname=HOST):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(hostname).configure_cert(tls_context)
    return tls_context


def check_password(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials.password == PASSWORD.encode(), handled=False)


@asynccontextmanager
async def serve_smtp(inbox, starttls_context=None, implicit_tls_context=None):
    """Yield the port of a server that also accepts plaintext, so only the sender enforces TLS."""

    def create_protocol():
        return SMTP(
            inbox,
            hostname="smtp.test",
            tls_context=starttls_context,
            authenticator=check_password,
            auth_require_tls=False,
        )

    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        create_protocol, HOST, 0, ssl=implicit_tls_context
    ) as server:
        yield server.sockets[0].getsockname()[1]


async def send_email(port, subject="Your code", text="123456", password=PASSWORD):
    settings = smtp.SmtpSettings(
        _env_file=None,
        host=HOST,
        port=port,
        username="yamaa",
        password=password,
        sender="Yamaa <hello@example.com>",
    )
    await smtp.SmtpEmailSender(settings).send_email(RECIPIENT, subject, text)


@pytest.fixture
async def smtp_port(inbox, trusted_authority):
    async with serve_smtp(inbox, build_tls_context(trusted_authority)) as port:
        yield port


async def test_arabic_message_is_delivered_over_starttls(smtp_port, inbox):
    await send_email(smtp_port, subject="رمزك في يمعة", text="رمزك: 123456")

    [message] = inbox.messages
    assert (message["From"], message["To"]) == ("Yamaa <hello@example.com>", RECIPIENT)
    assert message["Subject"] == "رمزك في يمعة"
    assert message.get_content().strip() == "رمزك: 123456"


async def test_message_is_delivered_over_implicit_tls(inbox, trusted_authority, monkeypatch):
    async with serve_smtp(inbox, implicit_tls_context=build_tls_context(trusted_authority)) as port:
        monkeypatch.setattr(smtp, "IMPLICIT_TLS_PORT", port)

        await send_email(port)

    assert len(inbox.messages) == 1


async def test_line_break_in_subject_stays_text(smtp_port, inbox):
    await send_email(smtp_port, subject="Hello\r\nBcc: other@example.com")

    assert inbox.messages[0]["Subject"] == "Hello Bcc: other@example.com"


@pytest.mark.usefixtures("trusted_authority")
async def test_untrusted_certificate_is_refused(inbox):
    async with serve_smtp(inbox, build_tls_context(trustme.CA())) as port:
        with pytest.raises(DeliveryError):
            await send_email(port)


async def test_certificate_of_another_host_is_refused(inbox, trusted_authority):
    async with serve_smtp(inbox, build_tls_context(trusted_authority, "other.test")) as port:
        with pytest.raises(DeliveryError):
            await send_email(port)


async def test_server_without_starttls_is_refused(inbox):
    async with serve_smtp(inbox) as port:
        with pytest.raises(DeliveryError):
            await send_email(port)


async def test_incorrect_password_raises_delivery_error(smtp_port):
    with pytest.raises(DeliveryError, match="SMTPAuthenticationError"):
        await send_email(smtp_port, password="incorrect")


async def test_unreachable_server_raises_delivery_error():
    with reserve_closed_port() as port, pytest.raises(DeliveryError, match="SMTPConnect"):
        await send_email(port)
