"""The settings of the processes that the fault tests start."""

from dev.settings import *  # noqa: F403

LISTING_AI = "tests.faults.fakes.FaultyListingAI"
STORAGES = {"default": {"BACKEND": "tests.faults.fakes.FaultyStorage"}}
