"""An AI and a storage that a test in another process can block or break, through files."""

import os
import signal
from contextlib import contextmanager

from django.conf import settings
from django.core.files.storage import FileSystemStorage

from dev.harness.processes import wait_until
from tests.support.fake_ai import FakeListingAI

CRASHING_GARMENT_INDEX = 40


class FaultPoint:
    def __init__(self, directory, name):
        self._switch_path = directory / f"{name}.enabled"
        self._arrival_path = directory / f"{name}.reached"

    @contextmanager
    def enable(self):
        self._arrival_path.unlink(missing_ok=True)
        self._switch_path.touch()
        try:
            yield self
        finally:
            self._switch_path.unlink()

    def is_reached(self):
        return self._arrival_path.exists()

    def block_while_enabled(self):
        if self._switch_path.exists():
            self._arrival_path.touch()
            wait_until(lambda: not self._switch_path.exists())

    def raise_once(self, error):
        if self._switch_path.exists() and not self.is_reached():
            self._arrival_path.touch()
            raise error


def get_fault_point(name):
    return FaultPoint(settings.MEDIA_ROOT.parent, name)


class FaultyListingAI(FakeListingAI):
    def analyse_photo(self, image):
        analysis = super().analyse_photo(image)
        if analysis.garment.descriptors["garment_index"] == [CRASHING_GARMENT_INDEX]:
            os.kill(os.getpid(), signal.SIGKILL)
        get_fault_point("blocked_analysis").block_while_enabled()
        return analysis

    def read_labels(self, analyses):
        get_fault_point("blocked_generation").block_while_enabled()
        return super().read_labels(analyses)

    def suggest_replies(self, messages, listing, seller_language):
        get_fault_point("failed_suggestion").raise_once(RuntimeError("The reply model failed."))
        return super().suggest_replies(messages, listing, seller_language)


class FaultyStorage(FileSystemStorage):
    def save(self, name, content, max_length=None):
        get_fault_point("blocked_write").block_while_enabled()
        get_fault_point("failed_write").raise_once(OSError("No space left on device"))
        return super().save(name, content, max_length)
