from pydantic import BaseModel, Field, SecretStr


class OperationsSettings(BaseModel):
    metrics_token: SecretStr | None = Field(
        default=None,
        min_length=32,
        description="Bearer token with which Prometheus reads /metrics. Without it, that is 404.",
    )
