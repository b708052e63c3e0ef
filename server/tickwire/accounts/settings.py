from typing import Annotated

from pydantic import BaseModel, Field, field_validator

from tickwire.core.languages import Language


class AccountSettings(BaseModel):
    leverages: list[Annotated[int, Field(ge=1, le=10_000)]] = Field(
        default=[1, 2, 5, 10, 20, 30],
        min_length=1,
        description="JSON list of the leverages that a client may choose; 30 means 1:30.",
    )
    risk_warnings: dict[Language, Annotated[str, Field(min_length=1)]] = Field(
        description="JSON object of the broker's risk warning by language code. "
        '"en" is required and is shown in place of a missing language.'
    )
    record_retention_years: int = Field(
        default=5,
        ge=1,
        le=30,
        description="Years for which the identity and transaction records of a client who held a "
        "live account are kept after they delete their data.",
    )

    @field_validator("risk_warnings")
    @classmethod
    def require_english(cls, risk_warnings: dict[Language, str]) -> dict[Language, str]:
        if Language.ENGLISH not in risk_warnings:
            raise ValueError('the key "en" is required')
        return risk_warnings
