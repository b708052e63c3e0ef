from pydantic import BaseModel, Field, HttpUrl


class BackOfficeSettings(BaseModel):
    google_sign_in_script_url: HttpUrl = Field(
        default=HttpUrl("https://accounts.google.com/gsi/client"),
        description="The Google Identity Services script that the staff sign-in page loads.",
    )
    staff_idle_timeout_minutes: int = Field(
        default=30,
        ge=5,
        le=720,
        description="Minutes without activity after which a back office session ends.",
    )
