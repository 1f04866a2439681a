"""The child process in which an API process converts photos.

Its priority is low and it has its own GIL, so uploads do not delay other requests, and a crash fails only one upload.
"""

import multiprocessing
import os
import signal
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from threading import Lock, Thread
from typing import BinaryIO, TypeVar

Result = TypeVar("Result")

# Between the API's 0 and the workers' 15.
NICENESS = 10
# Several times what the largest photo needs.
MAX_CPU_SECONDS = 20


class ConversionProcess:
    def __init__(self, max_cpu_seconds: float = MAX_CPU_SECONDS) -> None:
        self._max_cpu_seconds = max_cpu_seconds
        self._executor: ProcessPoolExecutor | None = None
        # Calls wait here, because a crash fails every call in the executor's own queue.
        self._lock = Lock()

    def call_function(self, function: Callable[[bytes], Result], file: BinaryIO) -> Result:
        """Call `function` with the file's content. Raise BrokenProcessPool if it crashes or times out twice."""
        with self._lock:
            content = file.read()  # Until now, a large file has waited on disk.
            try:
                return self._attempt_call(function, content)
            except BrokenProcessPool:
                # The process may have been killed for a reason other than `content`.
                return self._attempt_call(function, content)

    def shut_down(self) -> None:
        """End the process. The next call starts a new one."""
        if self._executor:
            self._executor.shutdown()
            self._executor = None

    def _attempt_call(self, function: Callable[[bytes], Result], content: bytes) -> Result:
        # A forked process would inherit the API's sockets and the locks that its threads hold.
        self._executor = self._executor or ProcessPoolExecutor(
            max_workers=1, mp_context=multiprocessing.get_context("spawn"), initializer=_initialize_process
        )
        try:
            return self._executor.submit(_call_with_cpu_limit, function, content, self._max_cpu_seconds).result()
        except BrokenProcessPool:
            self.shut_down()
            raise


conversion_process = ConversionProcess()


def _initialize_process() -> None:
    os.nice(NICENESS)
    signal.signal(signal.SIGINT, signal.SIG_IGN)  # On Ctrl-C the API finishes its requests and calls shut_down().
    Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    """An executor's process would outlive a parent that is killed."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)


def _call_with_cpu_limit(function: Callable[[bytes], Result], content: bytes, max_cpu_seconds: float) -> Result:
    signal.setitimer(signal.ITIMER_PROF, max_cpu_seconds)  # Its signal terminates the process.
    return function(content)
