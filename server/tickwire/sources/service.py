"""Polling of the feeds that the broker configures: claim, fetch, import, record the outcome."""

import hashlib
import logging
from collections.abc import Callable, Sequence
from datetime import timedelta

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tickwire.core.database import db, get_utc_now
from tickwire.core.errors import ImportFileError
from tickwire.gateways.source_client import FetchError, Validators, fetch_reply
from tickwire.sources.models import SourceKind, SourceStatus

logger = logging.getLogger(__name__)

# Longer than any fetch and import. The claim of a killed worker expires after it.
CLAIM_DURATION = timedelta(seconds=45)
MAX_ERROR_LENGTH = 500

ContentImporter = Callable[[bytes], object]


def list_source_statuses() -> Sequence[SourceStatus]:
    statement = sa.select(SourceStatus).order_by(SourceStatus.kind, SourceStatus.name)
    return db.session.scalars(statement).all()


def build_due_condition(min_interval: timedelta) -> sa.ColumnElement[bool]:
    now = get_utc_now()
    return sa.and_(
        SourceStatus.last_attempt_at <= now - min_interval,
        sa.or_(SourceStatus.claimed_until.is_(None), SourceStatus.claimed_until <= now),
    )


def is_source_due(kind: SourceKind, name: str, min_interval: timedelta) -> bool:
    """Whether a poll is worth enqueuing. Only `claim_source` decides who runs it."""
    statement = sa.select(build_due_condition(min_interval)).where(
        SourceStatus.kind == kind, SourceStatus.name == name
    )
    return db.session.scalar(statement) is not False


def claim_source(kind: SourceKind, name: str, min_interval: timedelta) -> SourceStatus | None:
    """Commit a claim; return None if the source is claimed or was tried within `min_interval`."""
    now = get_utc_now()
    claim = {"last_attempt_at": now, "claimed_until": now + CLAIM_DURATION}
    statement = (
        insert(SourceStatus)
        .values(kind=kind, name=name, **claim)
        .on_conflict_do_update(
            index_elements=[SourceStatus.kind, SourceStatus.name],
            set_=claim,
            where=build_due_condition(min_interval),
        )
        .returning(SourceStatus)
    )
    status = db.session.scalars(statement, execution_options={"populate_existing": True}).first()
    db.session.commit()
    return status


def import_if_modified(status: SourceStatus, url: str, import_content: ContentImporter) -> None:
    url_digest = hashlib.sha256(url.encode()).hexdigest()
    is_same_url = status.url_digest == url_digest
    validators = Validators(status.etag, status.last_modified) if is_same_url else Validators()
    if reply := fetch_reply(url, validators):
        import_content(reply.content)
        status.url_digest = url_digest
        status.etag, status.last_modified = reply.validators


def record_success(status: SourceStatus) -> None:
    status.last_success_at = get_utc_now()
    status.claimed_until = None
    db.session.commit()


def record_failure(status: SourceStatus, cause: str) -> None:
    db.session.rollback()
    status.last_error = cause.replace("\x00", "")[:MAX_ERROR_LENGTH]
    status.last_error_at = get_utc_now()
    status.claimed_until = None
    db.session.commit()


def poll_source(
    kind: SourceKind,
    name: str,
    url: str,
    *,
    min_interval: timedelta,
    import_content: ContentImporter,
) -> None:
    """Fetch the source if it is due, and pass a changed reply to `import_content`.

    `import_content` raises ImportFileError for an invalid reply, and may commit. Validators are
    stored only after it returns, so a reply that failed to import is fetched again.
    """
    status = claim_source(kind, name, min_interval)
    if status is None:
        return
    try:
        import_if_modified(status, url, import_content)
    except (FetchError, ImportFileError) as error:
        logger.warning("Polling the %s source %r failed: %s", kind, name, error)
        record_failure(status, str(error))
    except Exception as error:
        record_failure(status, f"internal error ({type(error).__name__}); see the worker's log")
        raise
    else:
        record_success(status)
