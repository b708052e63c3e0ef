from typing import Any

from tickwire_dev.economic_calendar.replies import SOURCE_NAME
from tickwire_dev.environment import DevEnvironment


def build_settings(environment: DevEnvironment) -> dict[str, Any]:
    source = {
        "name": SOURCE_NAME,
        "url": f"{environment.stand_in_url}/calendar/events.json",
        "interval_seconds": 4,
        "min_interval_seconds": 1,
    }
    return {"calendar_sources": [source]}
