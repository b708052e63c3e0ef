import email
import email.policy
import ssl
from contextlib import contextmanager

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from tests.notifications.support import list_outbox, queue_notifications
from tests.support import find_free_port
from tickwire.core.context import get_settings
from tickwire.core.database import get_utc_now
from tickwire.gateways.container import get_gateways
from tickwire.gateways.mailer import SmtpMailer
from tickwire.notifications.delivery import deliver_mails
from tickwire.notifications.models import Channel
from tickwire.settings import Settings


class Inbox:
    def __init__(self):
        self.messages = []
        self.replies = {"RCPT": "250 OK", "DATA": "250 OK"}

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.replies["RCPT"]

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return self.replies["DATA"]


@pytest.fixture
def smtp_settings(app, monkeypatch, certificate_file):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_file))
    changes = {
        "smtp_host": "localhost",
        "smtp_port": find_free_port(),
        "smtp_security": "starttls",
        "smtp_username": "tickwire",
        "smtp_password": SecretStr("secret"),
    }
    settings = get_settings(Settings).model_copy(update=changes)
    monkeypatch.setattr(get_gateways(), "mailer", SmtpMailer(settings))
    return settings


def authenticate_login(server, session, envelope, mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"tickwire", b"secret"), handled=False)


@contextmanager
def serve_smtp(port, **options):
    controller = Controller(Inbox(), hostname="127.0.0.1", port=port, **options)
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture
def inbox(smtp_settings, certificate_file):
    """The inbox of a server that requires STARTTLS and a login, and limits a line's length."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_file)
    with serve_smtp(
        smtp_settings.smtp_port,
        tls_context=context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate_login,
    ) as inbox:
        yield inbox


def send_mail(client, **values):
    queue_notifications(client, Channel.MAIL, **values)
    deliver_mails()


def test_mail_reaches_the_users_address(client, inbox):
    send_mail(client, title="تم الإيداع")

    (message,) = inbox.messages
    assert (message["To"], message["Subject"]) == (client.user.email, "تم الإيداع")
    assert message.get_content().strip() == "Body"
    assert list_outbox() == []


def test_message_id_is_the_notifications_id(client, inbox):
    queue_notifications(client, Channel.MAIL)
    notification_id = list_outbox()[0].id

    deliver_mails()

    assert inbox.messages[0]["Message-ID"] == f"<{notification_id}@broker.example>"


def test_calendar_is_attached(client, inbox):
    calendar = "BEGIN:VCALENDAR\r\nX-WR-CALNAME:Séminaire\r\nEND:VCALENDAR\r\n"

    send_mail(client, calendar_attachment=calendar)

    (attachment,) = inbox.messages[0].iter_attachments()
    assert (attachment.get_content_type(), attachment.get_content()) == ("text/calendar", calendar)


def test_line_break_in_a_title_stays_in_the_subject(client, inbox):
    send_mail(client, title="Seminar\r\nRoom: 4")

    assert inbox.messages[0]["Subject"] == "Seminar Room: 4"


@pytest.mark.parametrize("calendar", [None, "BEGIN:VCALENDAR"])
def test_long_chinese_text_arrives_whole(client, inbox, calendar):
    title, body = "讲座已取消" * 40, "证件照片不清晰" * 150

    send_mail(client, title=title, body=body, calendar_attachment=calendar)

    (message,) = inbox.messages
    assert (message["Subject"], message.get_body().get_content()) == (title, body)


@pytest.mark.parametrize(
    ("command", "reply"),
    [
        ("RCPT", "550 No such user"),
        ("RCPT", "550 5.1.1 The email account that you tried to reach does not exist"),
        ("DATA", "552 5.3.4 Message size exceeds fixed limit"),
    ],
)
def test_rejected_recipient_or_content_is_not_retried(client, inbox, command, reply):
    inbox.replies[command] = reply

    send_mail(client)

    assert list_outbox() == []


@pytest.mark.parametrize(
    ("command", "reply"),
    [
        ("RCPT", "450 4.1.1 User unknown, try later"),
        ("RCPT", "554 5.7.1 Relay access denied"),
        ("RCPT", "550 relay not permitted"),
        ("RCPT", "550 5.1.0 Sender address rejected: User unknown in local recipient table"),
        ("DATA", "550 5.4.5 Daily sending quota exceeded"),
    ],
)
def test_temporary_or_configuration_error_keeps_the_mail(client, inbox, command, reply):
    inbox.replies[command] = reply

    send_mail(client)

    assert len(list_outbox()) == 1


def test_mail_is_delivered_once_the_password_is_corrected(
    client, smtp_settings, inbox, time_machine
):
    smtp_settings.smtp_password = SecretStr("wrong")
    send_mail(client)
    smtp_settings.smtp_password = SecretStr("secret")

    time_machine.move_to(list_outbox()[0].next_attempt_at)
    deliver_mails()

    assert len(inbox.messages) == 1


def test_expired_mail_is_dropped(client, inbox):
    send_mail(client, expires_at=get_utc_now())

    assert (inbox.messages, list_outbox()) == ([], [])


def test_unreachable_server_keeps_the_mail(client, smtp_settings):
    send_mail(client)

    assert [row.attempt_count for row in list_outbox()] == [1]


def test_untrusted_certificate_keeps_the_mail(client, inbox, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    send_mail(client)

    assert (inbox.messages, len(list_outbox())) == ([], 1)


def test_mail_is_not_sent_unencrypted_when_starttls_is_missing(client, smtp_settings):
    smtp_settings.smtp_username = None

    with serve_smtp(smtp_settings.smtp_port) as inbox:
        send_mail(client)

    assert (inbox.messages, len(list_outbox())) == ([], 1)
