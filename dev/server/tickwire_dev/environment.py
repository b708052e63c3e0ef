"""Where one dev or test stack runs. dev/stack.js sets the variables."""

from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class DevEnvironment(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="DEV_", populate_by_name=True)

    database_url: str = Field(validation_alias="DATABASE_URL")
    redis_url: str = Field(validation_alias="REDIS_URL")
    state_directory: Path
    api_port: int
    stand_in_port: int
    public_host: str = "127.0.0.1"
    """The address at which a phone reaches this machine."""

    @property
    def stand_in_url(self) -> str:
        return f"http://127.0.0.1:{self.stand_in_port}"

    @property
    def public_stand_in_url(self) -> str:
        return f"http://{self.public_host}:{self.stand_in_port}"

    @property
    def public_api_url(self) -> str:
        return f"http://{self.public_host}:{self.api_port}"
