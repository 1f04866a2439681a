from functools import cache

from django.conf import settings
from django.utils.module_loading import import_string

from ai.interface import ListingAI


@cache
def get_listing_ai() -> ListingAI:
    """Create the AI on first use in each process: a model session created before a fork loses its threads."""
    listing_ai: ListingAI = import_string(settings.LISTING_AI)()
    return listing_ai
