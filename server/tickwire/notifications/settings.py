from typing import Literal

from pydantic import BaseModel, Field, HttpUrl, SecretStr


class NotificationSettings(BaseModel):
    push_relay_url: HttpUrl = Field(
        description="Base URL of the gorush relay, which must run with `core.sync: true`."
    )
    ios_bundle_id: str = Field(
        min_length=1, description="Bundle identifier of the iOS app, which is its APNs topic."
    )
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
