"""How often sellers use each garment word in titles. `python -m training.search_words` writes the counts."""

import json
from functools import cache
from pathlib import Path

from ai.taxonomy import Category
from ai.text.language import Language

COUNTS_PATH = Path(__file__).with_name("search_word_counts.json")

SearchWordCounts = dict[str, dict[str, dict[str, int]]]
"""Title counts by language code, category and word."""


@cache
def load_counts() -> SearchWordCounts:
    counts: SearchWordCounts = json.loads(COUNTS_PATH.read_bytes())
    return counts


def get_search_word_weights(category: Category, language: Language) -> dict[str, int]:
    """Return a positive weight for each noun and keyword, highest first. Without counts, all weights are equal."""
    counts = load_counts().get(language.code, {}).get(category, {})
    words = language.categories[category]
    weights = {word: counts.get(word, 0) + 1 for word in [*words.nouns, *words.keywords]}
    return dict(sorted(weights.items(), key=lambda entry: -entry[1]))
