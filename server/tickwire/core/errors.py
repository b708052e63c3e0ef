"""Errors that services raise. Routes, commands and the back office each render them."""

from http import HTTPStatus
from typing import Any


class RefusalError(Exception):
    """A rule violation. The app translates `reason` and interpolates `details` into the text."""

    def __init__(
        self,
        reason: str,
        message: str,
        *,
        status: HTTPStatus = HTTPStatus.UNPROCESSABLE_ENTITY,
        details: dict[str, Any] | None = None,
    ) -> None:
        super().__init__(message)
        self.reason = reason
        self.message = message
        self.status = status
        self.details = details or {}


class NotFoundError(RefusalError):
    """The resource does not exist, or belongs to another user."""

    def __init__(self, resource: str, identifier: object) -> None:
        super().__init__(
            "not_found", f"{resource} {identifier} does not exist.", status=HTTPStatus.NOT_FOUND
        )


class ImportFileError(Exception):
    """An imported file or feed reply is invalid. Nothing of it is stored."""

    def __init__(self, cause: str, line_number: int | None = None) -> None:
        super().__init__(cause if line_number is None else f"line {line_number}: {cause}")


class GatewayUnavailableError(Exception):
    """The outcome is unknown (timeout, 5xx, malformed reply). Retry with the same key."""


class GatewayRefusedError(Exception):
    """The service definitely did not carry out the call. A retry gives the same result."""

    def __init__(self, reason: str) -> None:
        super().__init__(reason)
        self.reason = reason
