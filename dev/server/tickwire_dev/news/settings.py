from typing import Any

from tickwire_dev.environment import DevEnvironment
from tickwire_dev.news.stories import SOURCES_BY_KIND


def build_settings(environment: DevEnvironment) -> dict[str, Any]:
    return {
        "news_feeds": [
            {
                "source": news_source.source,
                "url": f"{environment.stand_in_url}/news/{kind}",
                "kind": kind,
                "category": "forex",
                "interval_seconds": 3,
            }
            for kind, news_source in SOURCES_BY_KIND.items()
        ]
    }
