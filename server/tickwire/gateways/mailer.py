"""Sends mail over SMTP with Flask-Mail."""

import smtplib
import ssl
import uuid
from contextlib import ExitStack
from dataclasses import dataclass
from email.utils import parseaddr
from typing import Literal, Protocol

import flask_mail
from flask import current_app
from pydantic import BaseModel, Field, SecretStr

from tickwire.core.errors import GatewayRefusedError, GatewayUnavailableError

TIMEOUT_SECONDS = 10
FIRST_PERMANENT_REPLY_CODE = 500


class MailSettings(BaseModel):
    smtp_host: str = Field(min_length=1, description="Host name of the SMTP server.")
    smtp_port: int = Field(default=587, gt=0, lt=65536, description="Port of the SMTP server.")
    smtp_security: Literal["starttls", "tls", "none"] = Field(
        default="starttls", description="`starttls`, `tls` (implicit) or `none`."
    )
    smtp_username: str | None = Field(
        default=None, description="SMTP login. Without it, mail is sent unauthenticated."
    )
    smtp_password: SecretStr = Field(
        default=SecretStr(""), description="Password of the SMTP login."
    )
    mail_sender: str = Field(
        pattern=r"^[^\r\n]+@[^\r\n]+$",
        description="The From header, such as `Broker <no-reply@broker.example>`.",
    )


@dataclass(frozen=True)
class Mail:
    notification_id: uuid.UUID
    recipient: str
    subject: str
    body: str
    calendar_attachment: str | None = None


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Raise GatewayRefusedError if the recipient is refused for good."""
        ...


class SmtpConnection(flask_mail.Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def __init__(self, settings: MailSettings) -> None:
        super().__init__(flask_mail.Mail(current_app))
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings, context = self._settings, ssl.create_default_context()
        address = (settings.smtp_host, settings.smtp_port)
        with ExitStack() as cleanup:
            host = (
                smtplib.SMTP_SSL(*address, timeout=TIMEOUT_SECONDS, context=context)
                if settings.smtp_security == "tls"
                else smtplib.SMTP(*address, timeout=TIMEOUT_SECONDS)
            )
            cleanup.callback(host.close)
            if settings.smtp_security == "starttls":
                host.starttls(context=context)
            if settings.smtp_username:
                host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            cleanup.pop_all()
        return host


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    def send_mail(self, mail: Mail) -> None:
        try:
            with SmtpConnection(self._settings) as connection:
                connection.send(self._build_message(mail))
        except smtplib.SMTPRecipientsRefused as error:
            if all(code >= FIRST_PERMANENT_REPLY_CODE for code, _ in error.recipients.values()):
                raise GatewayRefusedError("recipient_refused") from error
            raise GatewayUnavailableError("The SMTP server deferred the recipient.") from error
        except OSError as error:
            message = f"The SMTP server failed with {type(error).__name__}."
            raise GatewayUnavailableError(message) from error

    def _build_message(self, mail: Mail) -> flask_mail.Message:
        sender = self._settings.mail_sender
        subject = " ".join(mail.subject.split())
        message = flask_mail.Message(subject, [mail.recipient], mail.body, sender=sender)
        # A retry repeats the Message-ID, by which mail clients drop a duplicate.
        message.msgId = f"<{mail.notification_id}@{parseaddr(sender)[1].rpartition('@')[2]}>"
        if mail.calendar_attachment:
            content_type = "text/calendar; charset=utf-8"
            message.attach("event.ics", content_type, mail.calendar_attachment.encode())
        return message
