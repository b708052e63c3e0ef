from pydantic import BaseModel, Field, HttpUrl


class BackOfficeSettings(BaseModel):
    google_sign_in_script_url: HttpUrl = Field(
        default=HttpUrl("https://accounts.google.com/gsi/client"),
        description="The Google Identity Services script that the staff sign-in page loads.",
    )
    staff_google_domain: str | None = Field(
        default=None,
        pattern=r"^[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$",
        description="The Google Workspace domain to which staff sign-in is restricted.",
    )
    staff_idle_timeout_minutes: int = Field(
        default=30,
        ge=5,
        le=720,
        description="Minutes without activity after which a back office session ends.",
    )
