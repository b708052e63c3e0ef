"""Limits the share of an api process that one client's reads can take.

The counts are the process's own, like the CPU that they protect, so a read needs no Redis call.
"""

import math
import time
from collections import defaultdict

from flask import Blueprint, Response, g, request
from werkzeug.exceptions import TooManyRequests

from tickwire.auth.rate_limits import READ_METHODS, get_rate_limit_key
from tickwire.auth.settings import AuthSettings
from tickwire.core.context import get_settings

WINDOW_SECONDS = 10
# A large page costs as much CPU as several small ones.
BYTES_PER_READ = 32 * 1024

blueprint = Blueprint("read_limits", __name__)


class ReadWindow:
    def __init__(self) -> None:
        self.restart()

    def restart(self) -> None:
        self.ends_at = time.monotonic() + WINDOW_SECONDS
        self.costs_by_client: defaultdict[str, float] = defaultdict(float)


window = ReadWindow()


@blueprint.before_app_request
def check_read_limit() -> None:
    if request.method not in READ_METHODS or not request.path.startswith("/api/"):
        return
    if time.monotonic() >= window.ends_at:
        window.restart()
    g.read_limit_key = get_rate_limit_key()
    limit = get_settings(AuthSettings).reads_per_second * WINDOW_SECONDS
    if window.costs_by_client[g.read_limit_key] >= limit:
        raise TooManyRequests(
            f"{limit} reads per {WINDOW_SECONDS} seconds",
            retry_after=math.ceil(window.ends_at - time.monotonic()),
        )


@blueprint.after_app_request
def record_read_cost(response: Response) -> Response:
    if "read_limit_key" in g:
        cost = 1 + (response.content_length or 0) // BYTES_PER_READ
        window.costs_by_client[g.read_limit_key] += cost
    return response
