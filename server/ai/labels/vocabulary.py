"""The words that labels print beside a brand's name."""

import re
import tomllib
import unicodedata
from functools import lru_cache
from pathlib import Path
from typing import Any

from rapidfuzz import fuzz, process

DATA_DIRECTORY = Path(__file__).parent / "data"
# OCR drops spaces, so words are also searched inside longer ones. Shorter words occur there by chance.
MIN_EMBEDDED_WORD_LENGTH = 4
MIN_EMBEDDED_RATIO = 0.65
# One misread letter in seven.
MIN_MISREAD_SIMILARITY = 85
MIN_MISREAD_WORD_LENGTH = 6
# The same lines are examined many times while one item is read.
CACHE_SIZE = 2048


def load_data(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def invert_table(words_by_key: dict[str, str]) -> dict[str, str]:
    return {word: key for key, words in words_by_key.items() for word in words.split()}


@lru_cache(maxsize=CACHE_SIZE)
def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    return "".join(char for char in unicodedata.normalize("NFKD", text) if not unicodedata.combining(char)).casefold()


def split_words(text: str) -> list[str]:
    return re.findall(r"[^\W\d_]+", fold_text(text).replace("'", ""))


class WordList:
    def __init__(self, words: str) -> None:
        self.words = frozenset(words.split())
        long_words = sorted(word for word in self.words if len(word) >= MIN_EMBEDDED_WORD_LENGTH)
        self._long_words = sorted(long_words, key=len, reverse=True)
        self._pattern = re.compile("|".join(self._long_words))
        self.compute_coverage = lru_cache(maxsize=CACHE_SIZE)(self._compute_coverage)

    def _compute_coverage(self, text: str) -> float:
        """Return the share of the letters of `text` that belong to listed words, joined or slightly misread."""
        words = split_words(text)
        return sum(len(word) for word in words if self._matches_word(word)) / max(1, sum(map(len, words)))

    def _matches_word(self, word: str) -> bool:
        if word in self.words:
            return True
        if len(word) < MIN_MISREAD_WORD_LENGTH:
            return False
        if sum(map(len, self._pattern.findall(word))) >= MIN_EMBEDDED_RATIO * len(word):
            return True
        return bool(process.extractOne(word, self._long_words, scorer=fuzz.ratio, score_cutoff=MIN_MISREAD_SIMILARITY))


_VOCABULARY = load_data("vocabulary.toml")
FIBRE_WORDS = load_data("fibres.toml")
FIBRE_BY_WORD = invert_table(FIBRE_WORDS["names"])
INSTRUCTIONS = WordList(" ".join([_VOCABULARY["instructions"], *FIBRE_BY_WORD, *FIBRE_WORDS["parts"].values()]))
DESCRIPTORS = WordList(_VOCABULARY["descriptors"])
PLACES = WordList(_VOCABULARY["places"])
SLOGAN_WORDS = frozenset(_VOCABULARY["slogans"].split())
LANGUAGE_CODES = frozenset(_VOCABULARY["language_codes"].split())
CARE_PATTERN = re.compile(r"\b(wash|lav[ae][rg]|wasch|bleach|tumble|dry ?clean)|\d ?%")
FIELD_NAME_PATTERN = re.compile(r"\b(size|taille|talla|taglia|eur|rn)\b")
ORIGIN_PATTERN = re.compile(r"\b(made ?in|fabriquee? ?(en|au|a)|hecho ?en|fabricado ?(en|em|na|no)|fait ?(en|au))")
# A row such as "pure new wool" states a single fibre.
PURITY_PATTERN = re.compile(rf"^(pure new|pur[aeo]?|reine|all)(?= ?({'|'.join(FIBRE_BY_WORD)})$)", re.MULTILINE)
