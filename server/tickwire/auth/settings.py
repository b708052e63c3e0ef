from pydantic import BaseModel, PositiveInt


class AuthSettings(BaseModel):
    sign_in_rate_limit: str = "60 per minute"
    write_rate_limit: str = "240 per minute"
    reads_per_second: PositiveInt = 30
