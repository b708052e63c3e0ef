"""The two ways in which a call to an outside service fails."""


class GatewayUnavailableError(Exception):
    """The outcome is unknown (timeout, 5xx, malformed reply). Retry with the same key."""


class GatewayRefusedError(Exception):
    """The service definitely did not carry out the call. A retry gives the same result."""

    def __init__(self, reason: str) -> None:
        super().__init__(reason)
        self.reason = reason
