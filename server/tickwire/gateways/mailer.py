"""Sends mail over SMTP with Flask-Mail."""

import re
import smtplib
import ssl
import uuid
from contextlib import ExitStack, suppress
from dataclasses import dataclass
from email.charset import BASE64, Charset
from email.utils import parseaddr
from typing import Any, Literal, Protocol

import flask_mail
from flask import current_app
from pydantic import BaseModel, Field, SecretStr

from tickwire.core.errors import GatewayRefusedError, GatewayUnavailableError

TIMEOUT_SECONDS = 10
FIRST_PERMANENT_REPLY_CODE = 500
# A 5xx reply also results from a wrong setting ("554 Relay access denied"), which a retry
# outlasts. Only these replies, with RFC 3463's status codes, concern the one mail.
BAD_RECIPIENT_PATTERN = re.compile(
    rb"\b5\.(1\.(1|2|3|6|10)|2\.1)\b|no such user|unknown user|user unknown|unrouteable address",
    re.IGNORECASE,
)
BAD_CONTENT_PATTERN = re.compile(rb"\b5\.(3\.4|6\.\d+)\b|too (long|large|big)", re.IGNORECASE)
STATUS_CODE_PATTERN = re.compile(rb"\b[45]\.\d+\.\d+\b")

# Flask-Mail's default is unwrapped 8-bit text, which exceeds SMTP's 998 bytes a line.
BASE64_UTF8: Any = Charset("utf-8")
BASE64_UTF8.body_encoding = BASE64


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
        """Send `mail`. Raise GatewayRefusedError if its recipient or content is rejected."""
        ...


class SmtpConnection(flask_mail.Connection):
    """Adds a timeout and certificate verification to Flask-Mail's connection."""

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

    def __exit__(self, *exception_info: object) -> None:
        """Close the connection. A failed QUIT does not change the mail's outcome."""
        if self.host is not None:
            with suppress(OSError):
                self.host.quit()
            self.host.close()


def convert_reply_to_error(
    code: int, text: bytes | str, refusal_pattern: re.Pattern[bytes]
) -> GatewayRefusedError | GatewayUnavailableError:
    """Name only the reply's codes in the error, because its text can hold the address."""
    text = text.encode() if isinstance(text, str) else text
    status_codes = [status.decode() for status in STATUS_CODE_PATTERN.findall(text)[:1]]
    reply = " ".join(["SMTP", str(code), *status_codes])
    is_refusal = refusal_pattern.search(text) and b"sender" not in text.lower()
    if code >= FIRST_PERMANENT_REPLY_CODE and is_refusal:
        return GatewayRefusedError(reply)
    return GatewayUnavailableError(f"The mail was rejected with {reply}.")


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    def send_mail(self, mail: Mail) -> None:
        try:
            with SmtpConnection(self._settings) as connection:
                connection.send(self._build_message(mail))
        except smtplib.SMTPRecipientsRefused as error:
            (reply,) = error.recipients.values()
            raise convert_reply_to_error(*reply, BAD_RECIPIENT_PATTERN) from error
        except smtplib.SMTPDataError as error:
            code, text = error.smtp_code, error.smtp_error
            raise convert_reply_to_error(code, text, BAD_CONTENT_PATTERN) from error
        except OSError as error:
            message = f"The SMTP server failed with {type(error).__name__}."
            raise GatewayUnavailableError(message) from error

    def _build_message(self, mail: Mail) -> flask_mail.Message:
        sender = self._settings.mail_sender
        subject = " ".join(mail.subject.split())
        message = flask_mail.Message(
            subject, [mail.recipient], mail.body, sender=sender, charset=BASE64_UTF8
        )
        # A retry repeats the Message-ID, by which mail clients drop a duplicate.
        message.msgId = f"<{mail.notification_id}@{parseaddr(sender)[1].rpartition('@')[2]}>"
        if mail.calendar_attachment:
            content_type = "text/calendar; charset=utf-8"
            message.attach("event.ics", content_type, mail.calendar_attachment.encode())
        return message
