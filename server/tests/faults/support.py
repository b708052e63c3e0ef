import uuid

import pytest
import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.sources.models import SourceStatus

# With pytest-xdist, one worker runs all fault tests and so starts one deployment.
SHARED_DEPLOYMENT = pytest.mark.xdist_group("faults")


def get_id(response):
    assert response.status_code == 201, response.json
    return uuid.UUID(response.json["id"])


def expire_source_claims():
    """Skip the delay after which the claim of an interrupted news or calendar poll expires."""
    db.session.execute(sa.update(SourceStatus).values(next_attempt_at=SourceStatus.last_attempt_at))
    db.session.commit()


def kill_process(deployment, holds, process):
    """Kill `process` with SIGKILL, then release everything that it was waiting for."""
    process.kill()
    deployment.stand_ins.clear_faults()
    holds.release_holds()
    expire_source_claims()
