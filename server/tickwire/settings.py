"""All settings, validated once. Each field is the environment variable of the same name."""

import logging
from typing import NoReturn

from pydantic import Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

from tickwire.accounts.settings import AccountSettings
from tickwire.auth.settings import AuthSettings
from tickwire.backoffice.settings import BackOfficeSettings
from tickwire.broker.settings import BrokerSettings
from tickwire.documents.settings import DocumentSettings
from tickwire.economic_calendar.settings import CalendarSettings
from tickwire.feed.settings import FeedSettings
from tickwire.funds.settings import FundsSettings
from tickwire.news.settings import NewsSettings
from tickwire.notifications.settings import NotificationSettings
from tickwire.operations.settings import OperationsSettings

logger = logging.getLogger(__name__)

# gunicorn stops if a worker exits with this code; after any other it starts another worker.
BOOT_ERROR_EXIT_CODE = 3


class Settings(
    BaseSettings,
    AccountSettings,
    AuthSettings,
    BackOfficeSettings,
    BrokerSettings,
    CalendarSettings,
    DocumentSettings,
    FeedSettings,
    FundsSettings,
    NewsSettings,
    NotificationSettings,
    OperationsSettings,
):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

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
        default=0,
        ge=0,
        description="The number of proxies in front of the api that append to X-Forwarded-For.",
    )


def exit_with_problems(problems: list[str]) -> NoReturn:
    for problem in problems:
        logger.critical("Invalid setting: %s", problem)
    raise SystemExit(BOOT_ERROR_EXIT_CODE)


def load_settings() -> Settings:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except SettingsError as error:
        exit_with_problems([f"{error}: the variable must be JSON"])
    except ValidationError as error:
        problems = [
            f"{'.'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        exit_with_problems(problems)
