import os
import signal
import subprocess
import sys

from dev.settings import BASE_DIRECTORY

WORKER_ARGUMENTS = "-m celery --broker memory:// worker --pool solo --loglevel INFO --include dev.worker_signals"


def test_sighup_stops_a_worker_with_piped_output():
    command = [sys.executable, *WORKER_ARGUMENTS.split()]
    environment = {**os.environ, "DJANGO_SETTINGS_MODULE": ""}
    with subprocess.Popen(
        command, cwd=BASE_DIRECTORY, env=environment, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True
    ) as worker:
        try:
            assert any(line.endswith("ready.\n") for line in worker.stdout)

            worker.send_signal(signal.SIGHUP)

            assert worker.wait(timeout=30) == -signal.SIGHUP
        finally:
            worker.kill()
