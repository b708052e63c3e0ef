"""Synchronizes the alert monitor off the tick thread, so that quotes flow while alerts commit."""

from concurrent.futures import Future, ThreadPoolExecutor

from flask import current_app
from flask.ctx import AppContext

from tickwire.alerts.monitor import PriceAlertMonitor


class AlertThread:
    def __init__(self, monitor: PriceAlertMonitor) -> None:
        self._monitor = monitor
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="alerts")
        self._future: Future[None] | None = None

    def start_synchronization(self) -> None:
        """Do nothing while the previous run is in progress; raise its error if it failed."""
        if self._future is None or self._future.done():
            self._wait_for_run()
            self._future = self._executor.submit(self._run_in_context, current_app.app_context())

    def synchronize_now(self) -> None:
        self._wait_for_run()
        self._monitor.synchronize_alerts()

    def commit_all_firings(self) -> None:
        self._executor.shutdown()
        self._monitor.commit_all_firings()

    def close(self) -> None:
        self._executor.shutdown()
        self._monitor.close()

    def _wait_for_run(self) -> None:
        future, self._future = self._future, None
        if future is not None:
            future.result()

    def _run_in_context(self, context: AppContext) -> None:
        with context:
            self._monitor.synchronize_alerts()
