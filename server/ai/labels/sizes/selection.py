"""Chooses one size among the candidates of an item's photos."""

import re

from ai.labels.layout import Block
from ai.labels.sizes.candidates import SizeCandidate, find_size_candidates
from ai.labels.sizes.tokens import SYSTEMS, Kind
from ai.results import Reading
from ai.taxonomy import View

# The kind that a listing shows when a label prints several.
KIND_PREFERENCE = (
    Kind.WAIST_LENGTH,
    Kind.LETTER,
    Kind.ONE_SIZE,
    Kind.AGE,
    Kind.CODE,
    Kind.TRANSLATED_LETTER,
    Kind.NUMBER,
    Kind.HEIGHT,
)
MIN_CERTAIN_SCORE = 0.8
MIN_WORD_SCORE = 0.8
MIN_LINE_HEIGHT_PIXELS = 14
# A size is printed at least as large as the text around it, and batch numbers smaller.
MIN_NUMBER_HEIGHT_RATIO = 0.5
# Higher text in a whole view is a print, such as a shirt's number.
MAX_WHOLE_VIEW_HEIGHT_RATIO = 0.03
MAX_SIZE_LABEL_LINE_COUNT = 8
# The care symbols hold these temperatures and letters.
CARE_SYMBOL_TEXTS = frozenset(["30", "40", "50", "60", "p"])
CARE_PATTERN = re.compile(r"wash|lav[aeo]|wasch|iron|bleach|dry|%")
WORD_PATTERN = re.compile(r"[^\W\d_]{3}|\w&\w")


def read_size(blocks: list[Block]) -> Reading[str] | None:
    candidates = [candidate for block in blocks for candidate in find_size_candidates(block) if _is_on_label(candidate)]
    reliable_candidates = [candidate for candidate in candidates if _is_reliable(candidate)]
    finalists = reliable_candidates or candidates
    if not finalists:
        return None
    best_rank = min(map(_get_rank, finalists))
    finalists = [candidate for candidate in finalists if _get_rank(candidate) == best_rank]
    values = [candidate.value for candidate in finalists]
    best = max(finalists, key=lambda candidate: (values.count(candidate.value), candidate.token.line.height))
    has_majority = values.count(best.value) > len(values) / 2
    return best.block.create_reading(best.value, bool(reliable_candidates) and has_majority, [best.token.line])


def _get_rank(candidate: SizeCandidate) -> tuple[int, int, bool]:
    is_system_number = candidate.token.kind is Kind.NUMBER and candidate.system is not None
    system_rank = SYSTEMS.index(candidate.system) if is_system_number else len(SYSTEMS)
    return KIND_PREFERENCE.index(candidate.token.kind), system_rank, candidate.header is None


def _has_clear_header(candidate: SizeCandidate) -> bool:
    """Tell whether a keyword or a system names the value. In a sentence, "de" and "it" are ordinary words."""
    header = candidate.header
    if header is None:
        return False
    return candidate.is_alone or header.kind is Kind.KEYWORD or candidate.system in ("EU", "UK", "US")


def _is_on_label(candidate: SizeCandidate) -> bool:
    """Reject parts of sentences, prints, and the characters that OCR sees in buttons and patterns."""
    block, token = candidate.block, candidate.token
    if _has_clear_header(candidate) or token.kind is Kind.ONE_SIZE:
        return True
    view = block.photo.garment.view
    is_print = view is View.WHOLE and token.line.height > MAX_WHOLE_VIEW_HEIGHT_RATIO * block.photo_side
    if is_print or not candidate.is_alone or token.line.height < MIN_LINE_HEIGHT_PIXELS:
        return False
    has_word = any(line.score >= MIN_WORD_SCORE and WORD_PATTERN.search(line.text) for line in block.lines)
    is_distinctive = token.kind is not Kind.NUMBER and len(token.line.text) > 1
    return has_word or is_distinctive or view is View.LABEL


def _is_reliable(candidate: SizeCandidate) -> bool:
    block, token = candidate.block, candidate.token
    if token.line.score < MIN_CERTAIN_SCORE:
        return False
    if _has_clear_header(candidate):
        return True
    if token.text in CARE_SYMBOL_TEXTS and CARE_PATTERN.search(block.folded_text):
        return False
    if token.kind is not Kind.NUMBER:
        return True
    height_ratio = token.line.height / block.median_line_height
    is_prominent = height_ratio >= (MIN_NUMBER_HEIGHT_RATIO if len(block.lines) <= MAX_SIZE_LABEL_LINE_COUNT else 1.2)
    return is_prominent and block.photo.garment.view is not View.WHOLE
