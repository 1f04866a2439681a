"""Functions for the conversion process to call. It imports them by name, which rules out a test module."""

import os
import signal


def get_process_id(content):
    return os.getpid()


def get_niceness(content):
    return os.nice(0)


def kill_process(content):
    os.kill(os.getpid(), signal.SIGKILL)


def loop_forever(content):
    while True:
        pass
