from typing import Any

from tickwire_dev.environment import DevEnvironment


def build_settings(environment: DevEnvironment) -> dict[str, Any]:
    return {
        "push_relay_url": f"{environment.stand_in_url}/push-relay",
        "ios_bundle_id": "example.tickwire.dev",
        "smtp_host": "127.0.0.1",
        "mail_sender": "Tickwire <no-reply@broker.example>",
    }
