from unittest.mock import Mock

import pytest

from config.celery import app


@pytest.fixture
def send_task(monkeypatch):
    monkeypatch.setattr(app, "send_task", Mock())
    return app.send_task
