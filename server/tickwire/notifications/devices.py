"""The push tokens of signed-in devices."""

import uuid
from collections import defaultdict
from collections.abc import Collection

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tickwire.auth.models import UserSession
from tickwire.auth.service import lock_user
from tickwire.core.bulk import match_ids
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.gateways.push_service import DevicePlatform
from tickwire.notifications.models import Device


@atomic()
def register_device(session: UserSession, token: str, platform: DevicePlatform) -> None:
    """Make `token` the only token of `session`, taking it from any other session or user."""
    lock_user(session.user_id)
    db.session.execute(sa.delete(Device).where(Device.session_id == session.id))
    values = {"session_id": session.id, "platform": platform}
    db.session.execute(
        insert(Device)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[Device.token], set_=values)
    )


@atomic()
def unregister_device(session: UserSession) -> None:
    db.session.execute(sa.delete(Device).where(Device.session_id == session.id))


def list_devices_by_user(
    user_ids: Collection[uuid.UUID],
) -> defaultdict[uuid.UUID, list[tuple[str, DevicePlatform]]]:
    """Return the token and the platform of each signed-in device."""
    statement = (
        sa.select(UserSession.user_id, Device.token, Device.platform)
        .join(Device)
        .where(match_ids(UserSession.user_id, user_ids), UserSession.expires_at > get_utc_now())
    )
    devices_by_user = defaultdict(list)
    for user_id, token, platform in db.session.execute(statement):
        devices_by_user[user_id].append((token, platform))
    return devices_by_user


def delete_tokens(tokens: Collection[str]) -> None:
    if tokens:
        db.session.execute(sa.delete(Device).where(Device.token.in_(tokens)))
