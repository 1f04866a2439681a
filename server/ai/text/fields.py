"""Cleans the brand, size and material as sellers type them."""

import unicodedata
from functools import cache

from ai.normalization import normalize_key
from ai.text.language import load_all_languages


def clean_field(text: str | None) -> str:
    """Return `text` on one line with single spaces, or "" when it states no value, as "-" and "no brand" do."""
    text = " ".join(unicodedata.normalize("NFC", text or "").split())
    has_value = any(map(str.isalnum, text)) and normalize_key(text) not in list_unknown_value_keys()
    return text if has_value else ""


@cache
def list_unknown_value_keys() -> set[str]:
    return {normalize_key(value) for language in load_all_languages() for value in language.unknown_values}
