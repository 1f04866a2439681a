"""Stops the development worker when its terminal closes. The worker loads this module with `--include`."""

import signal

from celery.signals import worker_ready


@worker_ready.connect
def restore_default_sighup_action(**_kwargs: object) -> None:
    """Celery takes a worker with piped output for a daemon, and would restart it on SIGHUP."""
    signal.signal(signal.SIGHUP, signal.SIG_DFL)
