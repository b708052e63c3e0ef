from datetime import timedelta

from tests.backoffice.support import get_text
from tickwire.sources.models import SourceKind
from tickwire.sources.service import claim_source, record_failure, record_success


def test_page_shows_the_last_success_and_the_last_error(console):
    status = claim_source(SourceKind.NEWS, "Wire", timedelta(0))
    record_success(status)
    record_failure(status, "HTTP 503")

    text = get_text(console.get("/feeds/"))

    assert "Wire News Failing" in text
    assert f"{status.last_success_at:%H:%M} UTC HTTP 503" in text
