"""The retention period of a former live client's records, and the purge that ends it."""

import uuid
from datetime import datetime

import sqlalchemy as sa
from dateutil.relativedelta import relativedelta

from tickwire.accounts.models import WAS_LIVE, TradingAccount
from tickwire.accounts.settings import AccountSettings
from tickwire.auth.models import User
from tickwire.auth.service import lock_users
from tickwire.core.context import get_settings
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.deletion.blockers import get_blockers
from tickwire.deletion.erasure import erase_records


def requires_retention(user_id: uuid.UUID) -> bool:
    has_live_account = sa.exists().where(TradingAccount.user_id == user_id, WAS_LIVE)
    return bool(db.session.scalar(sa.select(has_live_account)))


def get_retention_period() -> relativedelta:
    return relativedelta(years=get_settings(AccountSettings).record_retention_years)


def get_retention_end(deleted_at: datetime) -> datetime:
    return deleted_at + get_retention_period()


def purge_expired_records() -> None:
    """Erase the records whose retention has ended, except those with an open payment incident."""
    statement = sa.select(User.id).where(User.deleted_at <= get_utc_now() - get_retention_period())
    for user_id in db.session.scalars(statement).all():
        with atomic():
            if lock_users([user_id]) and not get_blockers(user_id):
                erase_records(user_id)
