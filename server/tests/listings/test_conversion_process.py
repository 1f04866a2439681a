import os
import signal
import subprocess
import sys
from concurrent.futures.process import BrokenProcessPool
from io import BytesIO

import pytest

from listings.services.conversion_process import ConversionProcess
from tests.support.conversions import get_niceness, get_process_id, kill_process, loop_forever

KILLED_PARENT_SCRIPT = """
import io, os, signal
from listings.services.conversion_process import conversion_process
conversion_process.call_function(len, io.BytesIO())
os.kill(os.getpid(), signal.SIGKILL)
"""


@pytest.fixture
def conversion_process():
    conversion_process = ConversionProcess(max_cpu_seconds=0.5)
    yield conversion_process
    conversion_process.shut_down()


def test_call_runs_at_a_lower_priority(conversion_process):
    assert conversion_process.call_function(get_niceness, BytesIO()) == min(os.nice(0) + 10, 19)


def test_call_after_a_crash_succeeds(conversion_process):
    with pytest.raises(BrokenProcessPool):
        conversion_process.call_function(kill_process, BytesIO())

    assert conversion_process.call_function(len, BytesIO(b"abc")) == 3


def test_call_succeeds_after_the_idle_process_was_killed(conversion_process):
    os.kill(conversion_process.call_function(get_process_id, BytesIO()), signal.SIGKILL)

    assert conversion_process.call_function(len, BytesIO(b"abc")) == 3


def test_call_ends_at_the_cpu_time_limit(conversion_process):
    with pytest.raises(BrokenProcessPool):
        conversion_process.call_function(loop_forever, BytesIO())


def test_process_exits_when_its_parent_is_killed(settings):
    command = [sys.executable, "-c", KILLED_PARENT_SCRIPT]

    # The child inherits the output pipes, so run() returns only after it has exited too.
    result = subprocess.run(command, cwd=settings.BASE_DIRECTORY, capture_output=True, timeout=60, check=False)

    assert result.returncode == -signal.SIGKILL
