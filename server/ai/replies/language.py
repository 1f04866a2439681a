"""The schema of the files in `languages/`."""

import tomllib
from functools import cache
from pathlib import Path

from ai.text.language import Section

LANGUAGE_DIRECTORY = Path(__file__).with_name("languages")


class ReplyLanguage(Section):
    number_words: dict[str, int]
    discount_phrases: list[str]
    """Phrases in which `{amount}` is taken off the price."""
    non_offer_phrases: list[str]
    """Phrases in which `{amount}` is not what the buyer offers."""
    lining_words: list[str]
    """Words that mark a composition as that of a part, and not of the garment."""
    negation_words: list[str]
    templates: dict[str, str]
    """Every language has the same keys and placeholders, so that one reply can be written in two languages."""


@cache
def load_reply_language(code: str) -> ReplyLanguage:
    return ReplyLanguage(**tomllib.loads((LANGUAGE_DIRECTORY / f"{code}.toml").read_text(encoding="utf-8")))
