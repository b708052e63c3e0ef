"""Polls the news and calendar sources: claims one, fetches it, imports it, records the outcome."""

import hashlib
import logging
from collections.abc import Callable, Mapping, Sequence
from datetime import timedelta

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import ImportFileError
from tickwire.core.sweeps import Sweep
from tickwire.gateways.source_client import FetchError, Validators, fetch_reply
from tickwire.sources.models import SourceKind, SourceStatus

logger = logging.getLogger(__name__)

# Longer than any fetch and import. The claim of a killed worker expires after it.
CLAIM_DURATION = timedelta(seconds=45)
MAX_FIRST_BACKOFF = timedelta(seconds=30)
MAX_BACKOFF = timedelta(minutes=30)
MAX_BACKOFF_EXPONENT = 16
MAX_ERROR_LENGTH = 500
MAX_LISTED_ROW_ERRORS = 5

ContentImporter = Callable[[bytes], object]


def list_source_statuses() -> Sequence[SourceStatus]:
    statement = sa.select(SourceStatus).order_by(SourceStatus.kind, SourceStatus.name)
    return db.session.scalars(statement).all()


def build_key_condition(kind: SourceKind, name: str) -> sa.ColumnElement[bool]:
    return (SourceStatus.kind == kind) & (SourceStatus.name == name)


def build_interval_condition(min_interval: timedelta) -> sa.ColumnElement[bool]:
    last_attempt_at = SourceStatus.last_attempt_at
    return last_attempt_at.is_(None) | (last_attempt_at <= get_utc_now() - min_interval)


def is_source_due(kind: SourceKind, name: str, min_interval: timedelta) -> bool:
    """Whether a poll should be enqueued. Only `claim_source` decides which worker runs it."""
    is_due = build_interval_condition(min_interval) & (
        SourceStatus.next_attempt_at <= get_utc_now()
    )
    return db.session.scalar(sa.select(is_due).where(build_key_condition(kind, name))) is not False


@atomic()
def get_remaining_interval(kind: SourceKind, name: str, min_interval: timedelta) -> timedelta:
    """Return the time until `min_interval` has passed since the source's last attempt."""
    statement = sa.select(SourceStatus.last_attempt_at).where(build_key_condition(kind, name))
    last_attempt_at = db.session.scalar(statement)
    if last_attempt_at is None:
        return timedelta(0)
    return max(last_attempt_at + min_interval - get_utc_now(), timedelta(0))


@atomic()
def claim_source(kind: SourceKind, name: str, min_interval: timedelta) -> SourceStatus | None:
    """Lease the source; return None if it is leased, in backoff or tried within `min_interval`."""
    now = get_utc_now()
    db.session.execute(
        insert(SourceStatus)
        .values(kind=kind, name=name, next_attempt_at=now)
        .on_conflict_do_nothing()
    )
    condition = build_key_condition(kind, name) & build_interval_condition(min_interval)
    for status in Sweep(SourceStatus, condition, retry_delays=[CLAIM_DURATION]).lease_rows(1):
        status.last_attempt_at = now
        return status
    return None


def compute_backoff(failure_count: int, min_interval: timedelta) -> timedelta:
    """Return a delay that doubles with each consecutive failure, up to MAX_BACKOFF."""
    factor: int = 2 ** min(failure_count - 1, MAX_BACKOFF_EXPONENT)
    return min(min(min_interval, MAX_FIRST_BACKOFF) * factor, MAX_BACKOFF)


def truncate_error(cause: str) -> str:
    return cause.replace("\x00", "")[:MAX_ERROR_LENGTH]


@atomic()
def record_success(status: SourceStatus) -> None:
    status.last_success_at = get_utc_now()
    status.schedule_attempt(status.last_success_at)


@atomic()
def record_failure(status: SourceStatus, cause: str, retry_delay: timedelta) -> None:
    status.last_error = truncate_error(cause)
    status.last_error_at = get_utc_now()
    status.next_attempt_at = status.last_error_at + retry_delay


@atomic()
def record_row_errors(kind: SourceKind, name: str, row_errors: Sequence[str]) -> None:
    """Store why rows of the source's latest reply were skipped, replacing those of the last."""
    status = db.session.get_one(SourceStatus, (kind, name))
    status.skipped_row_count = len(row_errors)
    status.row_errors = [truncate_error(error) for error in row_errors[:MAX_LISTED_ROW_ERRORS]]


def import_if_modified(
    status: SourceStatus, url: str, headers: Mapping[str, str], import_content: ContentImporter
) -> None:
    url_digest = hashlib.sha256(url.encode()).hexdigest()
    is_same_url = status.url_digest == url_digest
    validators = Validators(status.etag, status.last_modified) if is_same_url else Validators()
    if reply := fetch_reply(url, validators, headers=headers):
        with atomic():
            import_content(reply.content)
            status.url_digest = url_digest
            status.etag, status.last_modified = reply.validators


def poll_source(
    kind: SourceKind,
    name: str,
    url: str,
    *,
    min_interval: timedelta,
    import_content: ContentImporter,
    headers: Mapping[str, str] | None = None,
) -> None:
    """Fetch the source if it is due, and pass a changed reply to `import_content`.

    `import_content` raises ImportFileError for an invalid reply. The validators are stored in the
    import's transaction, so a reply that failed to import is fetched again.
    """
    status = claim_source(kind, name, min_interval)
    if status is None:
        return
    backoff = compute_backoff(status.attempt_count, min_interval)
    try:
        import_if_modified(status, url, headers or {}, import_content)
    except (FetchError, ImportFileError) as error:
        logger.warning("Polling the %s source %r failed: %s", kind, name, error)
        retry_after = error.retry_after if isinstance(error, FetchError) else timedelta(0)
        record_failure(status, str(error), max(backoff, retry_after))
    except Exception as error:
        cause = f"internal error ({type(error).__name__}); see the worker's log"
        record_failure(status, cause, backoff)
        raise
    else:
        record_success(status)
