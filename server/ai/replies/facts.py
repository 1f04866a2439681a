"""Reads facts from a marketplace listing, and writes them in the language of a reply."""

import re
from functools import cache

from ai.normalization import normalize_key
from ai.replies.classification import split_sentences
from ai.replies.language import load_reply_language
from ai.results import Fibres, ThreadListing
from ai.text import SUPPORTED_LANGUAGES, format_fibres
from ai.text.language import load_language
from ai.text.materials import SHARE, find_fibre

MEASUREMENT = re.compile(r"\d ?(?:cm|inch|inches)\b|\d[\"″]", re.IGNORECASE)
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
    for code in SUPPORTED_LANGUAGES:
        for condition, words in load_language(code).conditions.items():
            if normalize_key(words.name) == normalize_key(text):
                return load_language(language).conditions[condition].name
    return text


def find_measurements(description: str) -> str:
    """Quote the seller's own sentences: a number is meaningless without the words that say what was measured."""
    sentences = filter(MEASUREMENT.search, split_sentences(description))
    quotation = "; ".join(sentence.strip(" .!-•*") for sentence in sentences)
    return quotation if len(quotation) <= MAX_MEASUREMENTS_LENGTH else ""


def find_composition(description: str) -> Fibres:
    """Return the first complete composition that is not a lining's."""
    for sentence in split_sentences(description):
        if get_lining_words().isdisjoint(re.findall(r"\w+", sentence.lower())):
            shares = SHARE.findall(sentence)
            fibres = {fibre: int(percent) for percent, phrase in shares if (fibre := find_leading_fibre(phrase))}
            if sum(fibres.values()) == 100:
                return fibres
    return {}


def find_leading_fibre(phrase: str) -> str | None:
    """Return the longest fibre name that starts `phrase`, which can run on, as "cotton and" does."""
    words = phrase.split()
    return next(filter(None, (find_fibre(" ".join(words[:count])) for count in (3, 2, 1))), None)


@cache
def get_lining_words() -> frozenset[str]:
    return frozenset(word for code in SUPPORTED_LANGUAGES for word in load_reply_language(code).lining_words)
