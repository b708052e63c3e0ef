import email
import email.policy

import pytest
from aiosmtpd.controller import Controller

from tests.notifications.support import list_outbox, queue_notifications
from tests.support import find_free_port
from tickwire.core.context import get_settings
from tickwire.gateways.container import get_gateways
from tickwire.gateways.mailer import SmtpMailer
from tickwire.notifications.delivery import deliver_notifications
from tickwire.notifications.models import Channel
from tickwire.settings import Settings


class Inbox:
    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def smtp_settings(app, monkeypatch):
    changes = {"smtp_port": find_free_port(), "smtp_security": "none"}
    settings = get_settings(Settings).model_copy(update=changes)
    monkeypatch.setattr(get_gateways(), "mailer", SmtpMailer(settings))
    return settings


@pytest.fixture
def inbox(smtp_settings):
    controller = Controller(Inbox(), hostname="127.0.0.1", port=smtp_settings.smtp_port)
    controller.start()
    yield controller.handler
    controller.stop()


def send_mail(client, **values):
    queue_notifications(client, Channel.MAIL, **values)
    deliver_notifications(Channel.MAIL)


def test_mail_reaches_the_users_address(client, inbox):
    send_mail(client, title="تم الإيداع")

    (message,) = inbox.messages
    assert (message["To"], message["Subject"]) == (client.user.email, "تم الإيداع")
    assert message.get_content().strip() == "Body"
    assert list_outbox() == []


def test_message_id_is_the_notifications_id(client, inbox):
    queue_notifications(client, Channel.MAIL)
    notification_id = list_outbox()[0].id

    deliver_notifications(Channel.MAIL)

    assert inbox.messages[0]["Message-ID"] == f"<{notification_id}@broker.example>"


def test_calendar_is_attached(client, inbox):
    calendar = "BEGIN:VCALENDAR\r\nX-WR-CALNAME:Séminaire\r\nEND:VCALENDAR\r\n"

    send_mail(client, calendar_attachment=calendar)

    (attachment,) = inbox.messages[0].iter_attachments()
    assert (attachment.get_content_type(), attachment.get_content()) == ("text/calendar", calendar)


def test_line_break_in_a_title_stays_in_the_subject(client, inbox):
    send_mail(client, title="Seminar\r\nRoom: 4")

    assert inbox.messages[0]["Subject"] == "Seminar Room: 4"


@pytest.mark.parametrize(("reply", "expected_count"), [("550 No such user", 0), ("451 Later", 1)])
def test_only_a_temporary_refusal_is_retried(client, inbox, reply, expected_count):
    inbox.recipient_reply = reply

    send_mail(client)

    assert len(list_outbox()) == expected_count


def test_unreachable_server_keeps_the_mail(client, smtp_settings):
    send_mail(client)

    assert [item.attempt_count for item in list_outbox()] == [1]


def test_mail_is_not_sent_in_clear_when_starttls_is_missing(client, smtp_settings, inbox):
    smtp_settings.smtp_security = "starttls"

    send_mail(client)

    assert (inbox.messages, len(list_outbox())) == ([], 1)
