"""Finds the pairs of a percentage and a fibre on a label, and the part of the garment that each describes."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto
from itertools import chain, pairwise

from rapidfuzz import fuzz, process

from ai.labels.layout import Block, Line
from ai.labels.vocabulary import FIBRE_BY_WORD, FIBRE_WORDS, PURITY_PATTERN, fold_text, invert_table


class Part(Enum):
    UNNAMED = auto()
    MAIN = auto()
    SECONDARY = auto()


PART_BY_WORD = {word: Part[key.upper()] for word, key in invert_table(FIBRE_WORDS["parts"]).items()}
TERM_BY_WORD: dict[str, str | Part] = FIBRE_BY_WORD | PART_BY_WORD
FIBRE_BY_ABBREVIATION = invert_table(FIBRE_WORDS["abbreviations"])
FABRIC_WORDS = FIBRE_WORDS["fabric"].split()
TOKEN_PATTERN = re.compile(
    r"""
    (?P<hundred>[1il]?[0o]{2}\ ?%|100[x×z])      # OCR confuses the digits and the sign with letters.
    | (?<!\d)(?P<percent>[1-9][\do]?)(?:[.,]0+)?\ ?%
    | (?P<word>[^\W\d_]+)(?P<ordinal>\ ?[2-4](?![\d%]|\ %)|\ (?:two|b)\b)?
    """,
    re.VERBOSE,
)
# These hold the name of a part or a fibre that the next share does not describe.
MISLEADING_PHRASE_PATTERN = re.compile(r"exclu(sive ?of|ding) ?[a-z]+|(long|short) ?sleeves?|tencel(tm)?(?= ?modal)")
TURKISH_PERCENT_PATTERN = re.compile(r"(?<!\d)(?<!\d )%(\d+)")
# A percentage and its fibre are at most this many words apart, as in "50% recycled organic cotton".
MAX_WORD_DISTANCE = 4
# Shorter words are matched exactly: with one letter changed they are other words.
MIN_INEXACT_WORD_LENGTH = 5
MIN_WORD_SIMILARITY = 82
# A word this similar to a known one is not searched for shorter ones: "Boumwolle" is cotton, although "Wolle" is wool.
MIN_WHOLE_WORD_SIMILARITY = 88
# After a percentage, these also count when the next word is joined to them, as in "100% SILKSOIE".
SHORT_WORD_LENGTH = 4
SHORT_FIBRE_WORDS = tuple(word for word in FIBRE_BY_WORD if len(word) == SHORT_WORD_LENGTH)
LONG_WORDS = [word for word in TERM_BY_WORD if len(word) >= MIN_INEXACT_WORD_LENGTH]


@dataclass(frozen=True)
class Share:
    fibre: str
    percent: int
    row: list[Line]
    part: Part
    section_index: int
    """The number of part names before this share."""


@dataclass(frozen=True)
class Token:
    value: int | str | Part | None
    """A percentage, a fibre, a part's name, or None for any other word."""
    row: list[Line]


def find_shares(block: Block) -> Iterator[Share]:
    """Yield the shares in reading order. A leading fibre whose percentage is hidden has a share of 0."""
    if "%" not in _normalize_wording(block.folded_text):
        return
    rows = [list(_tokenize_row(row)) for row in block.rows]
    tokens = [(index, token) for index, token in enumerate(chain(*rows)) if token.value]
    is_fibre_first = _is_fibre_first(rows)
    part, section_index = Part.UNNAMED, 0
    for (index, token), (next_index, next_token) in pairwise(tokens):
        fibre, percent = (token.value, next_token.value) if is_fibre_first else (next_token.value, token.value)
        if isinstance(token.value, Part):
            part, section_index = token.value, section_index + 1
        elif isinstance(fibre, str) and isinstance(percent, int) and next_index - index <= MAX_WORD_DISTANCE:
            yield Share(fibre, percent, token.row, part, section_index)
        elif isinstance(token.value, str) and index == tokens[0][0]:
            yield Share(token.value, 0, token.row, part, section_index)


def _normalize_wording(folded_text: str) -> str:
    text = MISLEADING_PHRASE_PATTERN.sub("", PURITY_PATTERN.sub("100%", folded_text))
    return TURKISH_PERCENT_PATTERN.sub(r"\1%", text)


def _is_fibre_first(rows: list[list[Token]]) -> bool:
    """Tell whether most rows read "cotton 95%" and not "95% cotton"."""
    value_rows = [[token.value for token in row if isinstance(token.value, int | str)] for row in rows]
    # The label as a whole breaks the tie between rows that wrap.
    value_rows.append(list(chain(*value_rows)))
    return sum(isinstance(values[-1], int) - isinstance(values[0], int) for values in value_rows if values) > 0


def _tokenize_row(row: list[Line]) -> Iterator[Token]:
    # A number and its percent sign may be in two boxes. Other boxes stay apart, so that noise is no part's ordinal.
    text = "|".join(line.text for line in row).replace("|%", "%")
    value: int | str | Part | None = None
    for match in TOKEN_PATTERN.finditer(_normalize_wording(fold_text(text))):
        if not match["word"]:
            value = 100 if match["hundred"] else int(match["percent"].replace("o", "0"))
        elif isinstance(value, int) and match["word"] in FIBRE_BY_ABBREVIATION:
            value = FIBRE_BY_ABBREVIATION[match["word"]]
        elif isinstance(value, int) and match["word"].startswith(SHORT_FIBRE_WORDS):
            value = FIBRE_BY_WORD[match["word"][:SHORT_WORD_LENGTH]]
        else:
            value = _match_term(match["word"])
            if match["ordinal"] and (value is Part.MAIN or match["word"] in FABRIC_WORDS):
                value = Part.SECONDARY
        yield Token(value, row)


def _match_term(word: str) -> str | Part | None:
    """Match a word that may be joined to another, cut off or misread, unless it could be either of two terms."""
    if word in TERM_BY_WORD or len(word) < MIN_INEXACT_WORD_LENGTH:
        return TERM_BY_WORD.get(word)
    if match := process.extractOne(word, LONG_WORDS, scorer=fuzz.ratio, score_cutoff=MIN_WHOLE_WORD_SIMILARITY):
        return TERM_BY_WORD[match[0]]
    matches = [known for known in LONG_WORDS if known in word or known.startswith(word)] or [
        known for known, _, _ in process.extract(word, LONG_WORDS, scorer=fuzz.ratio, score_cutoff=MIN_WORD_SIMILARITY)
    ]
    terms = {TERM_BY_WORD[known] for known in matches}
    return terms.pop() if len(terms) == 1 else None
