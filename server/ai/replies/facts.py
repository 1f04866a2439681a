"""Reads facts from a marketplace listing, and writes them in the language of a reply."""

import re

from ai.normalization import normalize_key
from ai.replies.compositions import find_composition
from ai.results import ThreadListing
from ai.text import format_fibres
from ai.text.language import load_all_languages, load_language

# A number between two quotation marks is a model name, and not inches.
MEASUREMENT = re.compile(r'\d ?(?:cm|inch|inches)\b|\din\b|(?<![\d"“„])\d+["″”]', re.IGNORECASE)
# A full stop before a number can end an abbreviation, as in "Width approx. 50 cm".
STATEMENT_BOUNDARY = re.compile(r"(?<=[.!?]) (?!\d)|\n+")
# A longer quotation no longer reads as a chat message.
MAX_MEASUREMENTS_LENGTH = 200


def format_facts(listing: ThreadListing, language: str) -> dict[str, str]:
    """Return the placeholder values. A fact that the listing does not state is empty."""
    return {
        "brand": listing.brand or "",
        "size": listing.size or "",
        "condition": translate_condition(listing.condition or "", language),
        "material": format_fibres(find_composition(listing.description), language),
        "measurements": find_measurements(listing.description),
    }


def translate_condition(text: str, language: str) -> str:
    for source_language in load_all_languages():
        for condition, words in source_language.conditions.items():
            if normalize_key(words.name) == normalize_key(text):
                return load_language(language).conditions[condition].name
    return text


def find_measurements(description: str) -> str:
    """Quote the seller's own sentences: a number is meaningless without the words that say what was measured."""
    sentences = filter(MEASUREMENT.search, STATEMENT_BOUNDARY.split(description))
    quotation = "; ".join(sentence.strip(" \r.!-•*") for sentence in sentences)
    return quotation if len(quotation) <= MAX_MEASUREMENTS_LENGTH else ""
