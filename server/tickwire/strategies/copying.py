"""Starts and stops copying on the bridge, and releases a follow's amount when it has stopped."""

from datetime import timedelta

from flask_babel import LazyString, lazy_gettext

from tickwire.accounts.balances import release_amount
from tickwire.accounts.messages import format_money, notify_client
from tickwire.accounts.records import lock_record
from tickwire.core.database import atomic, get_utc_now
from tickwire.core.errors import GatewayRefusedError
from tickwire.core.tasks import enqueue_after_commit
from tickwire.gateways.container import get_gateways
from tickwire.gateways.trading_platform import CopyRequest
from tickwire.realtime.bus import publish_user_change
from tickwire.strategies.models import CopyState, Follow, FollowStatus, StopReason

SWEEP_TASK = "synchronize_follows"
COPY_CHECK_INTERVAL = timedelta(hours=1)
STOP_REASONS_BY_CODE = {reason.value: reason for reason in StopReason}


def set_copy_state(follow: Follow, copy_state: CopyState) -> None:
    """Set the state, and schedule its next call or release the amount. Requires `lock_user`."""
    now = get_utc_now()
    is_active = copy_state in (CopyState.STARTING, CopyState.COPYING)
    follow.copy_state = copy_state
    follow.status = FollowStatus.ACTIVE if is_active else FollowStatus.STOPPED
    if not is_active:
        follow.stopped_at = follow.stopped_at or now
    if copy_state == CopyState.STOPPED:
        follow.schedule_attempt(None)
        release_amount(follow.account, follow.id)
    elif copy_state == CopyState.COPYING:
        follow.schedule_attempt(now + COPY_CHECK_INTERVAL)
    else:
        follow.schedule_attempt(now)
        enqueue_after_commit(SWEEP_TASK)
    publish_user_change(follow.user_id, "follows", "strategies")


def describe_refusal(follow: Follow) -> LazyString:
    name = follow.strategy.manager_alias
    amount = format_money(follow.amount, follow.account.currency)
    match follow.reason:
        case StopReason.INSUFFICIENT_FUNDS:
            return lazy_gettext(
                "Your account does not have %(amount)s free to follow %(name)s. "
                "The amount is no longer reserved.",
                name=name,
                amount=amount,
            )
        case StopReason.STRATEGY_CLOSED:
            return lazy_gettext(
                "%(name)s is closed to followers. %(amount)s is no longer reserved.",
                name=name,
                amount=amount,
            )
    return lazy_gettext(
        "The investment service cannot copy %(name)s to your account. "
        "%(amount)s is no longer reserved.",
        name=name,
        amount=amount,
    )


@atomic()
def stop_refused_follow(follow: Follow, refusal: str) -> None:
    if lock_record(follow).status != FollowStatus.ACTIVE:
        return
    follow.reason = STOP_REASONS_BY_CODE.get(refusal, StopReason.PLATFORM_REFUSED)
    set_copy_state(follow, CopyState.STOPPED)
    title = lazy_gettext("Following stopped")
    link = f"/strategy/{follow.strategy_id}"
    notify_client(follow.user_id, title, describe_refusal(follow), link)


def start_copying(follow: Follow) -> None:
    """Start the copy. A repeat for a running copy detects that the service has ended it."""
    request = CopyRequest(
        account_id=follow.account_id, strategy_id=follow.strategy.external_id, amount=follow.amount
    )
    try:
        get_gateways().trading_platform.start_copy(follow.id, request)
    except GatewayRefusedError as error:
        stop_refused_follow(follow, error.reason)
        return
    with atomic():
        if lock_record(follow).status == FollowStatus.ACTIVE:
            set_copy_state(follow, CopyState.COPYING)


def stop_copying(follow: Follow) -> None:
    get_gateways().trading_platform.stop_copy(follow.id)
    with atomic():
        if lock_record(follow).copy_state == CopyState.STOPPING:
            set_copy_state(follow, CopyState.STOPPED)


def synchronize_follow(follow: Follow) -> None:
    if follow.status == FollowStatus.ACTIVE:
        start_copying(follow)
    else:
        stop_copying(follow)
