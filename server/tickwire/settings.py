"""All settings, validated once. Each field is the environment variable of the same name."""

from pydantic import Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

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
):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    trusted_proxy_count: int = Field(default=0, ge=0)


def load_settings() -> Settings:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"  {'.'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid settings:", *problems])) from None
