from datetime import timedelta

from tests.backoffice.support import get_text
from tickwire.sources.models import SourceKind
from tickwire.sources.service import claim_source, record_failure, record_row_errors, record_success


def test_page_shows_the_last_success_and_the_last_error(console):
    status = claim_source(SourceKind.NEWS, "Wire", timedelta(0))
    record_success(status)
    record_failure(status, "HTTP 503", timedelta(0))

    text = get_text(console.get("/feeds/"))

    assert "Wire News Failing" in text
    assert f"{status.last_success_at:%H:%M} UTC HTTP 503" in text


def test_page_shows_the_skipped_rows_as_text(console):
    record_success(claim_source(SourceKind.CALENDAR, "Week", timedelta(0)))
    record_row_errors(SourceKind.CALENDAR, "Week", ["line 3: country <Atlantis>"])

    assert "line 3: country &lt;Atlantis&gt;" in console.get("/feeds/").text
