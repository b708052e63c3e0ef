"""All settings, validated once. Each field is the environment variable of the same name."""

import logging
from typing import NoReturn

from pydantic import ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

from tickwire.accounts.settings import AccountSettings
from tickwire.auth.settings import AuthSettings
from tickwire.backoffice.settings import BackOfficeSettings
from tickwire.broker.settings import BrokerSettings
from tickwire.core.settings import CoreSettings
from tickwire.economic_calendar.settings import CalendarSettings
from tickwire.funds.settings import FundsSettings
from tickwire.gateways.container import GatewaySettings
from tickwire.news.settings import NewsSettings
from tickwire.operations.settings import OperationsSettings
from tickwire.verification.settings import DocumentSettings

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
    CoreSettings,
    DocumentSettings,
    FundsSettings,
    GatewaySettings,
    NewsSettings,
    OperationsSettings,
):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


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
