"""Splits a text line into the tokens of a size label, also where OCR has dropped the spaces between them."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import lru_cache
from itertools import pairwise, permutations

from ai.labels.layout import Line
from ai.labels.vocabulary import CACHE_SIZE, ORIGIN_PATTERN, fold_text, invert_table, load_data


class Kind(StrEnum):
    IGNORED = auto()
    ONE_SIZE = auto()
    TAILLE_UNIQUE = auto()
    """TU means one size, unless the label has another size: then it is the British brand."""
    WAIST_LENGTH = auto()
    AGE = auto()
    HEIGHT = auto()
    CODE = auto()
    """A plus, petite, toddler, bra or tailoring size, such as 2X, PM, 4T, 34B or 40R."""
    NUMBER_PAIR = auto()
    """One size in two systems, such as 8/29 on American jeans."""
    LETTER = auto()
    KEYWORD = auto()
    TRANSLATED_LETTER = auto()
    SYSTEM = auto()
    NUMBER = auto()
    OTHER = auto()


def _join_alternatives(words: Iterable[str]) -> str:
    return "(?:" + "|".join(sorted(words, key=len, reverse=True)).replace(" ", " ?") + ")"


_WORDS = load_data("sizes.toml")
SYSTEMS: list[str] = list(_WORDS["systems"])
SYSTEM_BY_WORD = invert_table(_WORDS["systems"])
LETTER_BY_WORD = invert_table(_WORDS["letters"])
LETTER_BY_TRANSLATION = invert_table(_WORDS["translated_letters"])

_KEYWORD = _join_alternatives(_WORDS["keywords"].split())
_LETTER = _join_alternatives(LETTER_BY_WORD)
_AGE_UNIT = _join_alternatives(_WORDS["age_units"].split())
# Headers that are unmistakable when joined to a letter size, as in "EURM" or "SIZEXL".
_JOINED_SYSTEM = "(?:eur|usa|mex|uk|us|eu|mx)"
_JOINED_KEYWORD = "(?:size|talla|taille|taglia)"
_END = r"(?![a-z])"
# American jeans print a size and its waist, which is 24 to 26 inches plus half the size. Other pairs may be dates.
_JEANS_SIZES = [(size, waist + size // 2) for size in range(19) for waist in (24, 25, 26)]
# Children's clothes print an age and its height, which is 80 cm plus 6 cm a year.
_CHILD_SIZES = [(age, 80 + 6 * age) for age in range(2, 17)]
_HEIGHT_RANGES = [f"{height}/{height + 6}" for _, height in _CHILD_SIZES]
_NUMBER_PAIRS = [f"{first} / {second}" for pair in _JEANS_SIZES + _CHILD_SIZES for first, second in permutations(pair)]
_LETTER_RANGES = [f"{first} [/-] {second}" for first, second in pairwise(("xs", "s", "m", "l", "xl", "xxl"))]
# The first pattern that matches decides a token's kind.
_PATTERNS_BY_KIND = {
    Kind.IGNORED: [
        rf"(?!{_join_alternatives(_HEIGHT_RANGES)})1\d\d ?/ ?\d{{2,3}}[a-c]?(?!\d| ?cm)",  # A Chinese size: 170/92A.
        r"\d\d-\d{2,3} ?cm",  # A measurement of the body.
        r"\bup ?to",  # Before a baby's age.
        r"^s(?:1[3-9]|2[0-5])$",  # A season: S20.
        r"^l ?3[0246]$",  # A leg length on its own.
        r"(?:(?<=[.,]5)|(?<=\b[5-9])|(?<=\b1[01])|(?<=1/2)) ?[mbd]$",  # A shoe's width: 8.5 M.
        r"(?<=us )[mlw](?= ?\d)",  # A shoe's department: US M 7.
        rf"\b{_join_alternatives(_WORDS['qualifiers'].split())}\b",
    ],
    Kind.ONE_SIZE: [_join_alternatives(_WORDS["one_size"]) + _END],
    Kind.TAILLE_UNIQUE: [r"^t\.? ?u\.?$"],
    Kind.WAIST_LENGTH: [
        r"w[ :]?[2-5]\d(?:[ /x-]*l[ :]?[23]\d)?(?!\d)",  # W32 L34
        r"[2-5]\d ?w[ /x-]*[23]\d ?l",  # 32W 34L
        r"[2-5]\d ?[x×] ?[23]\d(?!\d)",  # 32x34
    ],
    Kind.NUMBER_PAIR: [rf"(?<![\d/]){_join_alternatives(_NUMBER_PAIRS)}[rslp]?(?![a-z\d/])"],
    Kind.AGE: [
        rf"11[/⁄]2-2 ?(?:{_AGE_UNIT}|y){_END}",  # 1½-2Y
        rf"(?:\d\d? ?[-/] ?)?(?:1?\d|24|36)(?: ?{_AGE_UNIT}| ?y|[ma]){_END}",  # 5-6 years, 12M, 8A
        rf"(?:\d\d?-\d\d?|[0369]/\d\d?|12|18|24) m{_END}",
    ],
    Kind.HEIGHT: [r"(?:1[0-7]\d|[5-9]\d) ?cm"],
    Kind.CODE: [
        rf"(?:{code})(?![a-z\d])"
        for code in (
            "[0-5]x|[01]xl|[12][02468]w",  # Plus sizes.
            "p(?:xs|s|m|l|xl)|(?:xs|m|l|xl)p|1?[02468]p",  # Petite sizes.
            "[2-4]?xlt",  # Tall sizes.
            "[67] ?[1357][/⁄][48]",  # Hat sizes.
            "[2-5]t|t[1-6]",  # American toddlers' and French numbered sizes.
            r"[2-5]\d[rsl]|1?[02468]r",  # A size with its length.
            "(?:[34][02468]|[7-9][05]|10[05])(?:dd|[b-g])",  # Bra sizes.
        )
    ],
    Kind.LETTER: [
        rf"{_join_alternatives(_LETTER_RANGES)}{_END}",
        r"(?:x+|extra)[ -](?:small|large)",
        r"xs(?=xs ?\d)|m(?=m ?\d)|l(?=l ?\d)|xl(?=xl ?\d)",  # A table's joined cells: MM28.
        rf"(?<![\d'’]){_LETTER}(?={_JOINED_SYSTEM}|[^a-z'&.]|\.?$)",
    ],
    Kind.KEYWORD: [
        rf"(?!tg$){_KEYWORD}{_END}",
        rf"{_JOINED_KEYWORD}(?=[a-z]{{1,3}}{_END})",
        r"^t(?=[-.: ]*[345]\d$|[-.:] ?[0-6]$)",
    ],
    # A single letter beside a digit is a misread digit or a part of a code: 3G, P40.
    Kind.TRANSLATED_LETTER: [rf"(?<!\d)(?![gp]\d){_join_alternatives(LETTER_BY_TRANSLATION)}(?![a-z'’])"],
    Kind.SYSTEM: [
        _join_alternatives(SYSTEM_BY_WORD) + _END,
        rf"{_JOINED_SYSTEM}(?=(?:{_LETTER}|{_JOINED_SYSTEM}){{1,5}}{_END})",
    ],
    # 38, 8.5, 42 2/3 or 14-16, and no part of a percentage, a temperature, a price or a code.
    Kind.NUMBER: [r"\d{1,3}(?:[.,]5| ?[12][/⁄][23](?!\d)|[-/]\d{1,3})?(?![\d%°]|[.,/-]\d| [%°])"],
    Kind.OTHER: [r"[^\W\d_]+|\d[\d.,/-]*|[%°#$€£&]"],
}
TOKEN_PATTERN = re.compile(
    "|".join(f"(?P<{kind}>{'|'.join(patterns)})" for kind, patterns in _PATTERNS_BY_KIND.items())
)
ORIGIN_SENTENCE_PATTERN = re.compile(ORIGIN_PATTERN.pattern + r".*?(?=(?<=[a-z]{4}) (x*[sl]|m)$|$)")
# OCR reads the slash of a bilingual size as a letter: "LIG" for "L/G".
MISREAD_SLASH_PATTERN = re.compile(
    r"(?<=\bs)[il1](?=p\b)|(?<=\bm)[il1](?=m\b)|(?<=\bl)[il1](?=g\b)|(?<=\bx[sl])[il1](?=[te])"
)


@dataclass(frozen=True)
class Token:
    kind: Kind
    text: str
    line: Line
    centre: complex


def tokenize_line(line: Line) -> list[Token]:
    """Return the tokens outside any "made in" sentence, each at the position of its characters in the line."""
    text = MISREAD_SLASH_PATTERN.sub("/", fold_text(line.text))
    tokens = []
    for match in TOKEN_PATTERN.finditer(ORIGIN_SENTENCE_PATTERN.sub(lambda sentence: " " * len(sentence[0]), text)):
        offset = ((match.start() + match.end()) / 2 / len(text) - 0.5) * line.width
        tokens.append(Token(Kind(str(match.lastgroup)), match[0], line, line.centre + offset * line.direction))
    return tokens


@lru_cache(maxsize=CACHE_SIZE)
def is_size_line(line: Line) -> bool:
    tokens = tokenize_line(line)
    is_lone_qualifier = line.text.isalpha() and [token.kind for token in tokens] == [Kind.IGNORED]
    return bool(tokens) and not is_lone_qualifier and all(token.kind is not Kind.OTHER for token in tokens)
