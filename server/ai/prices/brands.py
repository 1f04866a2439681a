import re

from ai.normalization import normalize_key

SPELLED_AMPERSAND = re.compile(r"\s(and|et)\s", re.IGNORECASE)


def get_brand_key(brand: str) -> str:
    """Return the look-up key of `brand`. "Marks & Spencer" and "marks and spencer" have the same key."""
    return normalize_key(SPELLED_AMPERSAND.sub(" ", brand))
