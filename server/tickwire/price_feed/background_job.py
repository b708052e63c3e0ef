"""Runs database work off the tick thread, so that a stalled statement delays no quote."""

from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from typing import Generic, TypeVar

from flask import current_app
from flask.ctx import AppContext

Result = TypeVar("Result")


def run_in_context(context: AppContext, function: Callable[[], Result]) -> Result:
    with context:
        return function()


class BackgroundJob(Generic[Result]):
    """Runs one function at a time on its own thread, with its own database session."""

    def __init__(self, name: str) -> None:
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix=name)
        self._future: Future[Result] | None = None

    @property
    def is_idle(self) -> bool:
        """Whether no run is in progress and the last result has been popped."""
        return self._future is None

    def start_run(self, function: Callable[[], Result]) -> None:
        """Run `function` in the background, unless the job is not idle."""
        if self.is_idle:
            self._future = self._executor.submit(
                run_in_context, current_app.app_context(), function
            )

    def pop_result(self, *, wait: bool = False) -> Result | None:
        """Return the result of a finished run or raise its error. Return None if there is none."""
        if self._future is None or not (wait or self._future.done()):
            return None
        future, self._future = self._future, None
        return future.result()

    def close(self) -> None:
        """Wait for the run in progress and end the thread."""
        self._executor.shutdown()
