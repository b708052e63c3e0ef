"""A calendar source whose actuals arrive on time."""

import uuid
from collections import deque
from dataclasses import replace
from datetime import timedelta
from typing import Any

from flask import Blueprint, Response, request
from pydantic import AwareDatetime, BaseModel, Field, ValidationError

from tickwire.core.database import get_utc_now
from tickwire_dev.economic_calendar.replies import render_release, render_reply
from tickwire_dev.economic_calendar.schedule import Release
from tickwire_dev.environment import DevEnvironment

REPLY_HISTORY = timedelta(days=7)
MAX_EXTRA_RELEASES = 100


class ReleaseRequest(BaseModel):
    origin: AwareDatetime | None = None
    seconds_ahead: float = Field(alias="secondsAhead", ge=-86_400, le=86_400 * 30)
    title: str = "Test Payrolls (simulated)"
    country: str = "US"
    currency: str = "USD"
    impact: int = 3
    actual: str | None = "256K"
    forecast: str = "170K"
    previous: str = "212K"


def create_blueprint(environment: DevEnvironment) -> Blueprint:
    blueprint = Blueprint("economic_calendar", __name__, url_prefix="/calendar")
    extra_releases: deque[Release] = deque(maxlen=MAX_EXTRA_RELEASES)

    @blueprint.get("/events.json")
    def get_events() -> Any:
        content = render_reply(get_utc_now(), REPLY_HISTORY, list(extra_releases))
        response = Response(content, mimetype="application/json")
        response.add_etag()
        return response.make_conditional(request)

    @blueprint.post("/releases")
    def schedule_release() -> tuple[dict[str, Any], int]:
        """Add a release `secondsAhead` from `origin` or from now."""
        try:
            values = ReleaseRequest.model_validate_json(request.data).model_dump()
        except ValidationError as error:
            return {"message": str(error)}, 422
        now = get_utc_now()
        origin = values.pop("origin") or now.replace(microsecond=0)
        release_time = origin + timedelta(seconds=values.pop("seconds_ahead"))
        release = Release(id=f"extra {uuid.uuid4()}", time=release_time, **values)
        extra_releases.append(release)
        return render_release(release, now) | {"time": release_time.isoformat()}, 201

    @blueprint.patch("/releases/<release_id>")
    def publish_actual(release_id: str) -> tuple[dict[str, Any], int]:
        for index, release in enumerate(list(extra_releases)):
            if release.id == release_id:
                extra_releases[index] = replace(release, actual=request.json["actual"])
                return {}, 200
        return {"message": f"No added release has the id {release_id!r}."}, 404

    return blueprint
