from typing import Any

from tickwire_dev.environment import DevEnvironment
from tickwire_dev.news.stories import FEEDS_BY_KIND


def build_settings(environment: DevEnvironment) -> dict[str, Any]:
    return {
        "news_feeds": [
            {
                "source": feed.source,
                "url": f"{environment.stand_in_url}/news/{kind}",
                "kind": kind,
                "category": "forex",
                "interval_seconds": 3,
            }
            for kind, feed in FEEDS_BY_KIND.items()
        ]
    }
