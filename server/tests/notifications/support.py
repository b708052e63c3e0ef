import uuid

import requests
import sqlalchemy as sa

from tickwire.core.context import get_settings
from tickwire.core.database import db
from tickwire.notifications.delivery import deliver_pushes
from tickwire.notifications.models import Channel, Device, Notification
from tickwire.notifications.outbox import Message, queue_messages
from tickwire.settings import Settings


def queue_notifications(client, channel, count=1, title="Title", body="Body", **values):
    message = Message(client.user.id, title, body, "/chart/EURUSD", **values)
    queue_messages([message] * count, [channel])
    db.session.commit()


def list_outbox():
    statement = sa.select(Notification).execution_options(populate_existing=True)
    return db.session.scalars(statement).all()


def register_device(client, prefix="live", platform="android"):
    token = f"{prefix}-{uuid.uuid4()}"
    client.post("/devices", json={"token": token, "platform": platform})
    return token


def list_pushes(token):
    url = f"{get_settings(Settings).push_relay_url}/pushes"
    return requests.get(url, {"token": token}, timeout=5).json()["items"]


def send_push(client, **values):
    queue_notifications(client, Channel.PUSH, **values)
    deliver_pushes()


def list_tokens():
    return db.session.scalars(sa.select(Device.token)).all()
