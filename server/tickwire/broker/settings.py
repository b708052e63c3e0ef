from pydantic import BaseModel, Field, HttpUrl


class BrokerSettings(BaseModel):
    terms_url: HttpUrl
    privacy_url: HttpUrl
    risk_disclosure_url: HttpUrl
    support_email: str | None = Field(
        default=None, pattern=r"^[^@\s?]+@[^@\s?]+$", description="The address of client support."
    )
    support_phone: str | None = Field(
        default=None,
        pattern=r"^\+?[0-9][0-9 ()-]{3,28}$",
        description="The number of client support, as it is shown: `+44 20 7946 0000`.",
    )
    support_url: HttpUrl | None = Field(default=None, description="The help or chat page.")
