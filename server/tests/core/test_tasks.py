import threading
from concurrent.futures import ThreadPoolExecutor

from tests.support import wait_until
from tickwire.core.tasks import MAX_CONCURRENT_RUNS, limit_concurrent_runs


def test_stalled_task_takes_no_more_threads_until_a_run_ends():
    runs, resume_event = [], threading.Event()

    @limit_concurrent_runs
    def run_task():
        runs.append(threading.current_thread())
        resume_event.wait(20)

    with ThreadPoolExecutor(MAX_CONCURRENT_RUNS) as executor:
        for _ in range(MAX_CONCURRENT_RUNS):
            executor.submit(run_task)
        wait_until(lambda: len(runs) == MAX_CONCURRENT_RUNS)
        run_task()
        resume_event.set()
    run_task()

    assert runs[MAX_CONCURRENT_RUNS:] == [threading.current_thread()]
