from typing import Any

from tickwire_dev.environment import DevEnvironment


def build_settings(environment: DevEnvironment) -> dict[str, Any]:
    return {}
