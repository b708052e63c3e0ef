"""What the stand-ins of the two HTTP contracts share: token, refusals and injected faults."""

import threading
import time
from enum import StrEnum
from typing import Any, TypeVar

from flask import Blueprint, Response, abort, g, make_response, request
from pydantic import Field, ValidationError

from tickwire.core.errors import GatewayRefusedError
from tickwire.gateways.json_client import Payload

TOKEN = "dev-token-that-protects-nothing"

Body = TypeVar("Body", bound=Payload)


class FaultKind(StrEnum):
    TIMEOUT_BEFORE = "timeout_before"
    TIMEOUT_AFTER = "timeout_after"
    GARBAGE = "garbage"


class Fault(Payload):
    """Fails the next `count` calls whose path contains `path`. A count of 0 clears the fault."""

    kind: FaultKind = FaultKind.TIMEOUT_BEFORE
    count: int = Field(default=1, ge=0)
    path: str = ""
    delay_seconds: float = Field(default=0, ge=0, le=60)


def read_body(body_type: type[Body]) -> Body:
    try:
        return body_type.model_validate_json(request.get_data())
    except ValidationError as error:
        abort(400, str(error))


def render_payload(payload: Payload) -> dict[str, Any]:
    return payload.model_dump(mode="json")


class FaultInjector:
    def __init__(self) -> None:
        self._fault = Fault(count=0)
        self._lock = threading.Lock()

    def set_fault(self) -> dict[str, Any]:
        self._fault = read_body(Fault)
        return render_payload(self._fault)

    def start_call(self) -> str | None:
        """Return a reply in place of the view's when the call must have no effect."""
        with self._lock:
            if not self._fault.count or self._fault.path not in request.path:
                return None
            self._fault.count -= 1
            g.fault = self._fault
        return "" if g.fault.kind == FaultKind.TIMEOUT_BEFORE else None

    def finish_call(self, response: Response) -> Response:
        if "fault" not in g:
            return response
        time.sleep(g.fault.delay_seconds)
        if g.fault.kind == FaultKind.GARBAGE:
            return make_response("<html>Down for maintenance</html>")
        return make_response("Gateway Timeout", 504)


def check_token() -> None:
    if request.authorization is None or request.authorization.token != TOKEN:
        abort(401)


def create_contract_blueprint(parent: Blueprint) -> Blueprint:
    """Return the blueprint for the contract's routes, under `/v1` of `parent`."""
    faults = FaultInjector()
    contract = Blueprint("contract", __name__, url_prefix="/v1")
    contract.before_request(check_token)
    contract.before_request(faults.start_call)
    contract.after_request(faults.finish_call)
    parent.register_error_handler(GatewayRefusedError, lambda e: ({"reason": e.reason}, 422))
    parent.add_url_rule("/dev/fault", view_func=faults.set_fault, methods=["PUT"])
    parent.register_blueprint(contract)
    return contract
