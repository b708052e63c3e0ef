from typing import Any

from tickwire_dev.environment import DevEnvironment


def build_settings(environment: DevEnvironment) -> dict[str, Any]:
    return {"google_sign_in_script_url": f"{environment.public_stand_in_url}/google/chooser.js"}
