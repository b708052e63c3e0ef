from typing import Annotated

from cryptography.fernet import Fernet
from pydantic import BaseModel, Field, SecretStr, field_validator
from pydantic_settings import NoDecode


class DocumentSettings(BaseModel):
    document_encryption_keys: Annotated[list[SecretStr], NoDecode] = Field(
        min_length=1,
        description="Comma-separated Fernet keys. The first encrypts new documents; all decrypt.",
    )

    @field_validator("document_encryption_keys", mode="before")
    @classmethod
    def parse_keys(cls, value: str) -> list[str]:
        keys = [key.strip() for key in value.split(",")]
        for key in keys:
            Fernet(key)  # Raises ValueError unless the key is 32 bytes in URL-safe base64.
        return keys
