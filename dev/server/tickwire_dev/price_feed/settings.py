from typing import Any

from tickwire_dev.environment import DevEnvironment

FIX_SETTINGS: dict[str, Any] = {
    "fix_host": "127.0.0.1",
    # Nothing connects to this port: a replay replaces it with that of its own acceptor.
    "fix_port": 9878,
    "fix_sender_comp_id": "TICKWIRE",
    "fix_target_comp_id": "STAND_IN",
    "fix_password": "dev-fix-password",
    "fix_tls": False,
}


def build_settings(environment: DevEnvironment) -> dict[str, Any]:
    return FIX_SETTINGS
