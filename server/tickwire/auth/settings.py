from pydantic import BaseModel, Field


class AuthSettings(BaseModel):
    google_client_id: str = Field(min_length=1)
    sign_in_rate_limit: str = "60 per minute"
    write_rate_limit: str = "240 per minute"
