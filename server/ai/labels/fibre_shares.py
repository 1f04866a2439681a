"""Finds the pairs of a percentage and a fibre on a label, and the part of the garment that each describes."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto
from itertools import pairwise

from rapidfuzz import fuzz, process

from ai.labels.layout import Block, Line
from ai.labels.vocabulary import FIBRE_WORDS, fold_text


class Part(Enum):
    UNNAMED = auto()
    MAIN = auto()
    SECONDARY = auto()


FIBRE_BY_WORD: dict[str, str] = {word: key for key, words in FIBRE_WORDS["names"].items() for word in words.split()}
PART_BY_WORD = {word: Part[key.upper()] for key, words in FIBRE_WORDS["parts"].items() for word in words.split()}
TERM_BY_WORD: dict[str, str | Part] = FIBRE_BY_WORD | PART_BY_WORD
TOKEN_PATTERN = re.compile(r"(?P<percent>[1il][0o]{2}|(?<!\d)\d[\do]?)(?:[.,]0+)? ?%|(?P<word>[^\W\d_]+)")
MISREAD_DIGITS = str.maketrans("ilo", "110")
# Shorter words are matched exactly: with one letter changed they are other words.
MIN_INEXACT_WORD_LENGTH = 5
MIN_WORD_SIMILARITY = 82


@dataclass(frozen=True)
class Share:
    fibre: str
    percent: int
    line: Line
    part: Part
    section_index: int
    """The number of part names before this share."""


def find_shares(block: Block) -> Iterator[Share]:
    if "%" not in block.folded_text:
        return
    tokens = [(value, line) for line in block.lines for value in _tokenize(line.text)]
    is_fibre_first = _is_fibre_first(block)
    part, section_index = Part.UNNAMED, 0
    for (first, line), (second, _) in pairwise(tokens):
        if isinstance(first, Part):
            part, section_index = first, section_index + 1
        fibre, percent = (first, second) if is_fibre_first else (second, first)
        if isinstance(fibre, str) and isinstance(percent, int) and percent > 0:
            yield Share(fibre, percent, line, part, section_index)


def _is_fibre_first(block: Block) -> bool:
    """Tell whether most rows read "cotton 95%" and not "95% cotton"."""
    balance = 0
    for row in block.rows:
        values = [value for line in row for value in _tokenize(line.text) if not isinstance(value, Part)]
        if values:
            balance += isinstance(values[-1], int) - isinstance(values[0], int)
    return balance > 0


def _tokenize(text: str) -> Iterator[int | str | Part]:
    """Yield the percentages, fibres and part names of `text`."""
    for match in TOKEN_PATTERN.finditer(fold_text(text)):
        if match["percent"]:
            yield int(match["percent"].translate(MISREAD_DIGITS))
        elif term := _match_term(match["word"]):
            yield term


def _match_term(word: str) -> str | Part | None:
    """Match a word that may be joined to another, cut off or misread, unless it could be either of two terms."""
    if word in TERM_BY_WORD or len(word) < MIN_INEXACT_WORD_LENGTH:
        return TERM_BY_WORD.get(word)
    long_words = [known for known in TERM_BY_WORD if len(known) >= MIN_INEXACT_WORD_LENGTH]
    matches = [known for known in long_words if known in word or known.startswith(word)] or [
        known for known, _, _ in process.extract(word, long_words, scorer=fuzz.ratio, score_cutoff=MIN_WORD_SIMILARITY)
    ]
    terms = {TERM_BY_WORD[known] for known in matches}
    return terms.pop() if len(terms) == 1 else None
