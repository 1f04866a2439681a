"""Counts the garment words of each language file in real titles, and writes the counts that weight their use.

It also prints the frequent title words that a language file lacks. Add one to the file only if it is true of every
garment in its category: "denim" is true of jeans, and "skinny" or "vintage" is not.
"""

import argparse
import json
from collections import Counter
from pathlib import Path

import pandas as pd

from ai.taxonomy import Category
from ai.text.language import LANGUAGE_DIRECTORY, SUPPORTED_LANGUAGES, load_language
from ai.text.search_words import COUNTS_PATH, SearchWordCounts
from training.prices.categories import split_words
from training.prices.listings import read_listings

CANDIDATE_COUNT = 8


def count_titles(titles: list[str], words: list[str]) -> dict[str, int]:
    """Return the number of titles that contain each of `words`, ignoring case and punctuation."""

    def pad_words(text: str) -> str:
        return f" {' '.join(split_words(text))} "

    padded_titles = pd.Series(map(pad_words, titles), dtype=str)
    return {word: int(padded_titles.str.contains(pad_words(word), regex=False).sum()) for word in words}


def find_candidates(listings: pd.DataFrame, code: str) -> list[str]:
    known_words = set(split_words((LANGUAGE_DIRECTORY / f"{code}.toml").read_text(encoding="utf-8")))
    counts = Counter(
        word
        for title, brand in zip(listings["title"], listings["brand"], strict=True)
        for word in split_words(title)
        if len(word) > 3 and word not in known_words and word not in brand.lower()
    )
    return [word for word, _ in counts.most_common(CANDIDATE_COUNT)]


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.search_words", description=__doc__)
    parser.add_argument("listings_path", type=Path, help="the CSV file that `training.prices` reads")
    listings = read_listings(parser.parse_args().listings_path)
    listings = listings[listings["language"].isin(SUPPORTED_LANGUAGES) & (listings["category"] != Category.OTHER)]

    counts: SearchWordCounts = {}
    for keys, rows in listings.groupby(["language", "category"]):
        code, category = map(str, keys)
        words = load_language(code).categories[Category(category)]
        counts.setdefault(code, {})[category] = count_titles(rows["title"].tolist(), [*words.nouns, *words.keywords])
        print(f"{code} {category}: {' '.join(find_candidates(rows, code))}")
    COUNTS_PATH.write_text(json.dumps(counts, ensure_ascii=False, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
