"""The known brands, and the frequency of ordinary words."""

import csv
import math
from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache, lru_cache
from itertools import chain, groupby

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein
from wordfreq import get_frequency_dict

from ai.labels.vocabulary import CACHE_SIZE, DATA_DIRECTORY

LEXICON_PATH = DATA_DIRECTORY / "brands.csv"
WORD_LANGUAGES = ("en", "fr", "es", "de", "it", "pt")
# A key of this length or more may have one misread letter, and one more for each further step.
MIN_MISREAD_KEY_LENGTH = 4
LETTERS_PER_MISREADING = 5
MIN_CUT_OFF_KEY_LENGTH = 5
MIN_VISIBLE_RATIO = 0.7
MIN_COMPLETION_POPULARITY = 0.4
MIN_TRIGRAM_COUNT = 4
MIN_FRAGMENT_POPULARITY = 0.5


@dataclass(frozen=True)
class Brand:
    name: str
    popularity: float
    """From 0 for a name that a few sellers typed to 1 for the most listed brand."""


class Lexicon:
    def __init__(self, brand_by_key: Mapping[str, Brand]) -> None:
        self.brand_by_key = brand_by_key
        self._keys_by_length = {length: list(keys) for length, keys in groupby(sorted(brand_by_key, key=len), key=len)}
        self._well_known_keys = [
            key for key, brand in brand_by_key.items() if brand.popularity >= MIN_COMPLETION_POPULARITY
        ]

    def find_brand(self, key: str) -> Brand | None:
        return self.brand_by_key.get(key)

    def find_similar_brands(self, key: str) -> list[tuple[Brand, int]]:
        """Return the brands of which `key` may be a misreading, each with its edit distance."""
        if len(key) < MIN_MISREAD_KEY_LENGTH:
            return []
        max_distance = 1 + (len(key) - MIN_MISREAD_KEY_LENGTH) // LETTERS_PER_MISREADING
        lengths = range(len(key) - max_distance, len(key) + max_distance + 1)
        keys = list(chain.from_iterable(self._keys_by_length.get(length, []) for length in lengths))
        matches = process.extract(key, keys, scorer=Levenshtein.distance, score_cutoff=max_distance)
        distance_by_key = {match: int(distance) for match, distance, _ in matches if distance > 0}
        # A hidden start or end counts as one edit, whatever its length.
        distance_by_key |= dict.fromkeys(self._find_completions(key), 1)
        return [(self.brand_by_key[match], distance) for match, distance in distance_by_key.items()]

    def _find_completions(self, key: str) -> list[str]:
        """Return the keys of the well-known brands of which a fold may have left `key`."""
        if len(key) < MIN_CUT_OFF_KEY_LENGTH:
            return []
        return [
            other
            for other in self._well_known_keys
            if key in other
            and (other.startswith(key) or other.endswith(key))
            and MIN_VISIBLE_RATIO <= len(key) / len(other) < 1
        ]


@cache
def load_lexicon() -> Lexicon:
    with LEXICON_PATH.open(encoding="utf-8", newline="") as file:
        return Lexicon({row["key"]: Brand(row["name"], float(row["popularity"])) for row in csv.DictReader(file)})


@lru_cache(maxsize=CACHE_SIZE)
def get_zipf_frequency(word: str) -> float:
    """Return log10 of the word's occurrences in a billion words of its commonest language, or 0 below 3."""
    frequency = max(get_frequency_dict(language, "small").get(word, 0.0) for language in WORD_LANGUAGES)
    return math.log10(frequency) + 9 if frequency else 0.0


@lru_cache(maxsize=CACHE_SIZE)
def is_word_fragment(text: str) -> bool:
    """Tell whether `text` is no word, but the start or end of one: what a fold leaves of a name."""
    return not get_zipf_frequency(text) and _starts_or_ends_word(text, _join_common_words())


def is_brand_fragment(key: str) -> bool:
    """Tell whether `key` is no popular brand, but the start or end of one."""
    return f" {key} " not in _join_popular_keys() and _starts_or_ends_word(key, _join_popular_keys())


def _starts_or_ends_word(text: str, joined_words: str) -> bool:
    return f" {text}" in joined_words or f"{text} " in joined_words


@cache
def _join_popular_keys() -> str:
    brand_by_key = load_lexicon().brand_by_key
    return "".join(f" {key} " for key, brand in brand_by_key.items() if brand.popularity >= MIN_FRAGMENT_POPULARITY)


@cache
def _join_common_words() -> str:
    return " ".join(get_frequency_dict("en", "small"))


def compute_name_likeness(key: str) -> float:
    """Return the share of the letter triples of `key` that occur in known brands. OCR noise has few."""
    trigrams = _split_trigrams(key)
    return len(trigrams & _load_trigrams()) / len(key)


@cache
def _load_trigrams() -> frozenset[str]:
    counts = Counter(trigram for key in load_lexicon().brand_by_key for trigram in _split_trigrams(key))
    return frozenset(trigram for trigram, count in counts.items() if count >= MIN_TRIGRAM_COUNT)


def _split_trigrams(key: str) -> set[str]:
    padded_key = f" {key} "
    return {padded_key[index : index + 3] for index in range(len(key))}
