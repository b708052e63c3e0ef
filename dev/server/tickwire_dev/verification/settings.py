import base64
from typing import Any

from tickwire_dev.environment import DevEnvironment

ENCRYPTION_KEY = base64.urlsafe_b64encode(b"dev-key-that-protects-nothing-00").decode()


def build_settings(environment: DevEnvironment) -> dict[str, Any]:
    return {
        "document_storage_url": str(environment.state_directory.absolute() / "documents"),
        "document_encryption_keys": ENCRYPTION_KEY,
    }
