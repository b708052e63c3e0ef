"""One JSON object per line on stderr, without credentials or personal data.

gunicorn's master imports this module before gevent patches anything, so it imports no other
part of the server.
"""

import logging
import re
import sys
import threading
import traceback
from datetime import UTC, datetime
from typing import Any

import orjson

MAX_MESSAGE_LENGTH = 2000
MAX_CAUSE_COUNT = 5

SENSITIVE_PATTERN = re.compile(
    r"""
      (?<=://)[^\s/]+(?=@)                  # credentials in a URL
    | (?<=\?)[^\s=]+=\S*                    # a query string
    | (?<=[Bb]earer\ )\S+
    | \beyJ[\w.-]+                          # a JSON Web Token
    | (?<![\w.+-])[\w.+-]+@[\w-]+\.[\w.-]+  # an email address
    | (?<=DETAIL:\ ).*                      # the row values in a PostgreSQL error
    | (?<=Invalid\ request\ from\ ).*       # gunicorn quotes the client's address and input
    """,
    re.VERBOSE | re.DOTALL,
)
# Quoted values, also when cut off, and words with the digits of a phone, card or account number.
VALUE_PATTERN = re.compile(r"""(?<!\w)b?('[^']*'?|"[^"]*"?)|\w*\d(?:[ -]?\d){5,}\w*""")
REDACTED = "[redacted]"

LEVELS_BY_LOGGER = {
    # At INFO, Celery logs several lines for each run of each sweep.
    "celery": logging.WARNING,
    "celery.apps.worker": logging.INFO,
    # At INFO, Flask-Limiter logs the address of each client that it refuses.
    "flask-limiter": logging.WARNING,
}


def redact_text(text: str) -> str:
    redacted_text = SENSITIVE_PATTERN.sub(REDACTED, text[:MAX_MESSAGE_LENGTH])
    return redacted_text.encode(errors="replace").decode()


def format_message(record: logging.LogRecord) -> str:
    """Return the redacted message; a library's error omits its arguments, which quote input."""
    is_library_error = record.exc_info and not record.name.startswith("tickwire")
    message = str(record.msg) if is_library_error else record.getMessage()
    return redact_text(message)


def describe_exceptions(error: BaseException | None) -> list[dict[str, Any]]:
    """Describe `error` and its causes. Their text may quote any input, so values are redacted."""
    descriptions: list[dict[str, Any]] = []
    while error is not None and len(descriptions) < MAX_CAUSE_COUNT:
        frames = traceback.extract_tb(error.__traceback__)
        descriptions.append(
            {
                "type": f"{type(error).__module__}.{type(error).__qualname__}",
                "text": redact_text(VALUE_PATTERN.sub(REDACTED, str(error)[:MAX_MESSAGE_LENGTH])),
                "stack": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
            }
        )
        error = error.__cause__ or error.__context__
    return descriptions


class JsonFormatter(logging.Formatter):
    """`extra={"fields": {...}}` adds keys to an entry; the caller vouches for their values."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "pid": record.process,
            "message": format_message(record),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exceptions"] = describe_exceptions(record.exc_info[1])
        return orjson.dumps(entry, option=orjson.OPT_UTC_Z).decode()


def log_uncaught_exception(error: BaseException | None) -> None:
    logging.getLogger(__name__).critical("Uncaught exception.", exc_info=error)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    for logger_name, level in LEVELS_BY_LOGGER.items():
        logging.getLogger(logger_name).setLevel(level)
    logging.captureWarnings(True)
    sys.excepthook = lambda _type, error, _traceback: log_uncaught_exception(error)
    threading.excepthook = lambda arguments: log_uncaught_exception(arguments.exc_value)
