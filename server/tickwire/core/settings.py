from pydantic import BaseModel, Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr


class CoreSettings(BaseModel):
    database_url: PostgresDsn = Field(description="PostgreSQL, as `postgresql://…`.")
    redis_url: RedisDsn = Field(description="Redis, as `redis://…` or `rediss://…`.")
    secret_key: SecretStr = Field(
        min_length=32,
        description="At least 32 random characters. Changing it signs everyone out.",
    )
    public_url: HttpUrl = Field(
        description="The address at which phones, staff and the payment provider reach the api."
    )
    trusted_proxy_count: int = Field(
        ge=0,
        description="The number of proxies in front of the api that append to X-Forwarded-For.",
    )
