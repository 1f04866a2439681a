"""Finds the sizes in a block, each with the system or keyword that its row or column names."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from ai.labels.layout import Block
from ai.labels.sizes.tokens import (
    LETTER_BY_TRANSLATION,
    LETTER_BY_WORD,
    SYSTEM_BY_WORD,
    SYSTEMS,
    Kind,
    Token,
    tokenize_line,
)
from ai.normalization import normalize_key

HEADER_KINDS = (Kind.SYSTEM, Kind.KEYWORD)
NON_VALUE_KINDS = (*HEADER_KINDS, Kind.IGNORED, Kind.OTHER)
# How far a table's value is from its header, in line heights: along the row or column, and across it.
MAX_ROW_DISTANCE = 6.0
MAX_ROW_DEVIATION = 0.5
MAX_COLUMN_DISTANCE = 2.2
MAX_COLUMN_DEVIATION = 0.9
# Continental numbers run from babies' shoes to children's heights in centimetres.
CONTINENTAL_NUMBERS = range(16, 177)
IMPERIAL_NUMBERS = range(55)
NUMBERS_BY_SYSTEM = dict.fromkeys(("EU", "FR", "DE", "ES", "PT", "IT"), CONTINENTAL_NUMBERS) | {"other": range(0)}
NUMBERS_WITHOUT_SYSTEM = frozenset([*range(61), *range(62, 177, 6)])
RANGE_STEPS = (1, 2, 6)
WAIST_INCHES, LENGTH_INCHES = range(23, 47), range(28, 37)


@dataclass(frozen=True)
class SizeCandidate:
    block: Block
    token: Token
    header: Token | None
    is_alone: bool
    """The token's line holds nothing but size tokens."""
    is_beside_table: bool

    @property
    def system(self) -> str | None:
        return SYSTEM_BY_WORD.get(self.header.text) if self.header else None

    @property
    def value(self) -> str:
        """The size as a listing shows it."""
        text = self.token.text
        match self.token.kind:
            case Kind.ONE_SIZE | Kind.TAILLE_UNIQUE:
                return "One size"
            case Kind.LETTER:
                return LETTER_BY_WORD.get(normalize_key(text), re.sub(" ?[-/] ?", "/", text.upper()))
            case Kind.TRANSLATED_LETTER:
                return f"{text.upper()} / {LETTER_BY_TRANSLATION[text]}"
            case Kind.WAIST_LENGTH:
                return " / ".join(map("".join, zip("WL", re.findall(r"\d+", text), strict=False)))
            case Kind.NUMBER_PAIR:
                return " / ".join(re.findall(r"\d+", text))
            case Kind.AGE | Kind.HEIGHT:
                number, unit = re.split(r"(?<=\d)(?=[a-z])", re.sub("1[/⁄]2-", "½-", text).replace(" ", ""))
                return f"{number} {unit}" if len(unit) > 1 else number + unit.upper()
            case Kind.NUMBER:
                return f"{self.system or ''} {text.replace(',', '.')}".strip()
            case _:
                return f"{self.system} {text.upper()}" if self.system and text[:2].isdigit() else text.upper()


def find_size_candidates(block: Block) -> Iterator[SizeCandidate]:
    tokens_by_line = [tokenize_line(line) for line in block.lines]
    table_headers = [
        token for tokens in tokens_by_line if all(token.kind in HEADER_KINDS for token in tokens) for token in tokens
    ]
    for tokens in tokens_by_line:
        is_alone = all(token.kind is not Kind.OTHER for token in tokens)
        for index, token in enumerate(tokens):
            if token.kind in NON_VALUE_KINDS or _contradicts_translation(token, tokens):
                continue
            header = _find_inline_header(tokens, index)
            if is_alone and header is None:
                header = _find_table_header(token, table_headers)
            candidate = SizeCandidate(block, token, header, is_alone, is_beside_table=len(table_headers) > 1)
            if token.kind is not Kind.NUMBER or _is_plausible_number(candidate):
                yield candidate


def _contradicts_translation(token: Token, tokens: list[Token]) -> bool:
    """Tell whether OCR has added or lost an X, as in "XL/G" or "L/TG". A "P" may also mean petite."""
    translations = {
        LETTER_BY_TRANSLATION[other.text]
        for other in tokens
        if other.kind is Kind.TRANSLATED_LETTER and other.text != "p"
    }
    return bool(translations) and token.text in LETTER_BY_WORD and LETTER_BY_WORD[token.text] not in translations


def _find_inline_header(tokens: list[Token], index: int) -> Token | None:
    """Return the header before the value ("EU 38"), or after it in a line that reads "38 EU 10 UK"."""
    is_value_first = tokens[0].kind is Kind.NUMBER and tokens[-1].kind is Kind.SYSTEM
    headers = []
    for token in tokens[index + 1 :] if is_value_first else reversed(tokens[:index]):
        if token.kind not in HEADER_KINDS:
            break
        headers.append(token)
    return min(headers, key=_get_header_rank, default=None)


def _get_header_rank(header: Token) -> int:
    return SYSTEMS.index(SYSTEM_BY_WORD[header.text]) if header.text in SYSTEM_BY_WORD else len(SYSTEMS)


def _find_table_header(token: Token, headers: list[Token]) -> Token | None:
    """Return the nearest header to the left of `token` in its row, or above it in its column."""
    aligned_headers = []
    for header in headers:
        offset = (token.centre - header.centre) / header.line.direction / max(header.line.height, token.line.height)
        is_in_row = 0 < offset.real < MAX_ROW_DISTANCE and abs(offset.imag) < MAX_ROW_DEVIATION
        is_in_column = 0 < offset.imag < MAX_COLUMN_DISTANCE and abs(offset.real) < MAX_COLUMN_DEVIATION
        if is_in_row or is_in_column:
            aligned_headers.append(header)
    return min(aligned_headers, key=lambda header: abs(token.centre - header.centre), default=None)


def _is_plausible_number(candidate: SizeCandidate) -> bool:
    text = candidate.token.text
    if candidate.header is None and re.match(r"0\d", text):
        return False
    first, *others = map(int, re.findall(r"\d+", text))
    if re.fullmatch(r"\d+[-/]\d+", text):
        is_waist_and_length = first in WAIST_INCHES and others[0] in LENGTH_INCHES
        if others[0] - first not in RANGE_STEPS and not is_waist_and_length:
            return False
    if candidate.system is None:
        return first in NUMBERS_WITHOUT_SYSTEM
    return first in NUMBERS_BY_SYSTEM.get(candidate.system, IMPERIAL_NUMBERS)
