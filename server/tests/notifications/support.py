import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.notifications.models import Notification
from tickwire.notifications.outbox import Message, queue_messages


def queue_notifications(client, channel, count=1, title="Title", **values):
    message = Message(client.user.id, title, "Body", "/chart/EURUSD", **values)
    queue_messages([message] * count, [channel])
    db.session.commit()


def list_outbox():
    return db.session.scalars(sa.select(Notification)).all()
