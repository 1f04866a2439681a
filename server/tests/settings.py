"""The production settings with the fake AI, in-memory transports and a database of this test run's own."""

import os

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

# isort: split
from config.settings import RATE_LIMITS, ROOT_URLCONF  # noqa: F401

DATABASES["default"]["TEST"] = {"NAME": f"test_hemlist_{os.getpid()}"}
DATABASES["default"]["OPTIONS"]["pool"]["max_size"] = 24  # Concurrency tests run 20 threads.
LISTING_AI = "tests.support.fake_ai.FakeListingAI"
CELERY_BROKER_URL = "memory://"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
RATE_LIMIT_STORAGE_URL = "memory://"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
