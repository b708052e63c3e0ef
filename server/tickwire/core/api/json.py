"""Flask's JSON provider, on orjson."""

from typing import Any

import orjson
from flask.json.provider import JSONProvider


def encode_json(value: Any) -> bytes:
    """Encode datetimes as ISO 8601 with `Z`, and Decimal as a string."""
    return orjson.dumps(value, default=str, option=orjson.OPT_UTC_Z | orjson.OPT_NON_STR_KEYS)


class OrjsonProvider(JSONProvider):
    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return encode_json(obj).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return orjson.loads(s)
