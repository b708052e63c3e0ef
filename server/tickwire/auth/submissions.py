"""Makes a POST create at most one record for each Idempotency-Key."""

import hashlib
import uuid
from collections.abc import Callable
from http import HTTPStatus

from tickwire.auth.models import Submission, SubmittedResource
from tickwire.auth.service import lock_user
from tickwire.core.api.json import encode_json
from tickwire.core.database import atomic, db
from tickwire.core.errors import RefusalError


@atomic()
def create_once(
    user_id: uuid.UUID,
    resource: SubmittedResource,
    idempotency_key: str,
    request: object,
    create_record: Callable[[], uuid.UUID],
) -> uuid.UUID:
    """Return the id of this key's record. A new key calls `create_record` under `lock_user`."""
    lock_user(user_id)
    request_hash = hashlib.sha256(encode_json(request)).hexdigest()
    submission = db.session.get(Submission, (user_id, resource, idempotency_key))
    if submission is None:
        submission = Submission(
            user_id=user_id,
            resource=resource,
            idempotency_key=idempotency_key,
            request_hash=request_hash,
            record_id=create_record(),
        )
        db.session.add(submission)
    if submission.record_id is None or submission.request_hash != request_hash:
        raise RefusalError(
            "idempotency_key_reused",
            "Idempotency-Key was voided, or was already used with a different body.",
            status=HTTPStatus.CONFLICT,
        )
    return submission.record_id


@atomic()
def resolve_submission(
    user_id: uuid.UUID, resource: SubmittedResource, idempotency_key: str
) -> Submission:
    """Return the key's outcome. An unused key is voided, so a late request creates nothing."""
    lock_user(user_id)
    return db.session.merge(
        Submission(user_id=user_id, resource=resource, idempotency_key=idempotency_key)
    )
