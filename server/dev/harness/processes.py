import os
import signal
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

from dev.settings import BASE_DIRECTORY

# Over twice the 70 s in which the scheduler recovers the job of a dead worker.
WAIT_TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.1
LOG_TAIL_LENGTH = 2000


@dataclass
class ServerProcess:
    """A running command with its child processes. It is ready once it has logged `ready_text` `ready_count` times."""

    role: str
    command: Sequence[str]
    environment: Mapping[str, str]
    log_path: Path
    ready_text: str
    ready_count: int

    def __post_init__(self) -> None:
        self.start()

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self._log_offset = log.tell()
            self._process = subprocess.Popen(
                self.command, cwd=BASE_DIRECTORY, env=self.environment, stdout=log, stderr=log, process_group=0
            )

    def is_ready(self) -> bool:
        if self._process.poll() is not None:
            raise RuntimeError(f"The {self.role} process exited. {self.format_log_tail()}")
        return self.log_path.read_bytes().count(self.ready_text.encode(), self._log_offset) >= self.ready_count

    def send_signal(self, signal_number: signal.Signals) -> None:
        os.killpg(self._process.pid, signal_number)

    def kill(self) -> None:
        with suppress(ProcessLookupError):
            self.send_signal(signal.SIGKILL)
        self._process.wait()

    def format_log_tail(self) -> str:
        return f"End of {self.log_path.name}:\n{self.log_path.read_text()[-LOG_TAIL_LENGTH:]}"


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition is still false after {WAIT_TIMEOUT_SECONDS} s.")
        time.sleep(POLL_INTERVAL_SECONDS)
