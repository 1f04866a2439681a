"""Splits a text line into the tokens of a size label, also where OCR has dropped the spaces between them."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto

from ai.labels.layout import Line
from ai.labels.vocabulary import ORIGIN_PATTERN, fold_text, load_data


class Kind(StrEnum):
    IGNORED = auto()
    ONE_SIZE = auto()
    WAIST_LENGTH = auto()
    AGE = auto()
    HEIGHT = auto()
    CODE = auto()
    """A plus, petite, toddler, bra or tailoring size, such as 2X, PM, 4T, 34B or 40R."""
    LETTER = auto()
    KEYWORD = auto()
    TRANSLATED_LETTER = auto()
    SYSTEM = auto()
    NUMBER = auto()
    OTHER = auto()


def _invert_table(table: dict[str, str]) -> dict[str, str]:
    return {word: key for key, words in table.items() for word in words.split()}


def _join_alternatives(words: Iterable[str]) -> str:
    return "(?:" + "|".join(sorted(words, key=len, reverse=True)).replace(" ", " ?") + ")"


_WORDS = load_data("sizes.toml")
SYSTEMS = list(_WORDS["systems"])
SYSTEM_BY_WORD = _invert_table(_WORDS["systems"])
LETTER_BY_WORD = _invert_table(_WORDS["letters"])
LETTER_BY_TRANSLATION = _invert_table(_WORDS["translated_letters"])

_KEYWORD = _join_alternatives(_WORDS["keywords"].split())
_LETTER = _join_alternatives(LETTER_BY_WORD)
_LONG_SYSTEM = "(?:eur|usa|mex|uk|us|eu|cn|size|talla|taille|taglia)"
_END = r"(?![a-z])"
_PATTERN_BY_KIND = {
    # Chinese sizes (170/92A) and measurements of the body (83-85cm) accompany a size without being one.
    Kind.IGNORED: r"1\d\d ?/ ?\d{2,3}[a-c]?(?!\d| ?cm)|\d\d-\d{2,3} ?cm|\b(?:regular|reg|slim|fit|long|short|tall|petites?|adult|youth|(?:wo)?men'?s|age)\b",
    Kind.ONE_SIZE: _join_alternatives(_WORDS["one_size"]) + _END,
    Kind.WAIST_LENGTH: r"w[ :]?[2-5]\d(?:[ /x-]*l[ :]?[23]\d)?(?!\d)|[2-5]\d ?w[ /x-]*[23]\d ?l|[2-5]\d ?[x×] ?[23]\d(?!\d)",
    Kind.AGE: rf"\d\d?(?: ?[-/] ?\d\d?)?(?: ?{_join_alternatives(_WORDS['age_units'].split())}| ?y|[ma]){_END}",
    Kind.HEIGHT: r"(?:1[0-7]\d|[5-9]\d) ?cm",
    Kind.CODE: r"(?:[0-5]x|[01]xl|p(?:xs|s|m|l|xl)|(?:xs|m|l|xl)p|[2-5]t|t[0-6]|[12]?[02468][pwr]|[2-5]\d[rsl]|(?:[34][02468]|[7-9][05]|10[05])(?:dd|[b-g]))(?![a-z\d])",
    Kind.LETTER: rf"(?:(?:x+|extra)[ -](?:small|large)|{_LETTER})(?={_LONG_SYSTEM}|[^a-z'&.]|\.?$)",
    Kind.KEYWORD: rf"(?!tg$){_KEYWORD}{_END}|(?:size|talla|taille|taglia)(?=[a-z]{{1,3}}{_END})",
    Kind.TRANSLATED_LETTER: _join_alternatives(LETTER_BY_TRANSLATION) + _END,
    Kind.SYSTEM: rf"{_join_alternatives(SYSTEM_BY_WORD)}{_END}|{_LONG_SYSTEM}(?=(?:{_LETTER}|{_LONG_SYSTEM})+{_END})",
    Kind.NUMBER: r"\d{1,3}(?:[.,]5| ?[12][/⁄][23](?!\d)|[-/]\d{1,3})?(?![\d%°]|[.,-]\d| [%°])",
    Kind.OTHER: r"[^\W\d_]+|\d[\d.,-]*|[%°#$€£&]",
}
TOKEN_PATTERN = re.compile("|".join(f"(?P<{kind}>{pattern})" for kind, pattern in _PATTERN_BY_KIND.items()))


@dataclass(frozen=True)
class Token:
    kind: Kind
    text: str
    line: Line
    centre: complex


def tokenize_line(line: Line) -> list[Token]:
    """Return the tokens before any "made in", each at the position that its characters have in the line."""
    text = fold_text(line.text)
    tokens = []
    for match in TOKEN_PATTERN.finditer(ORIGIN_PATTERN.split(text)[0]):
        offset = ((match.start() + match.end()) / 2 / len(text) - 0.5) * line.width
        tokens.append(Token(Kind(str(match.lastgroup)), match[0], line, line.centre + offset * line.direction))
    return tokens
