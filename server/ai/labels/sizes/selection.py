"""Chooses one size among the candidates of an item's photos."""

import re
from collections import Counter

from ai.labels.layout import Block
from ai.labels.sizes.candidates import SizeCandidate, find_size_candidates
from ai.labels.sizes.tokens import SYSTEMS, Kind
from ai.labels.vocabulary import CARE_PATTERN, split_words
from ai.normalization import normalize_key
from ai.results import Reading
from ai.taxonomy import View

# The kind that a listing shows when a label prints several.
KIND_PREFERENCE = (
    Kind.WAIST_LENGTH,
    Kind.LETTER,
    Kind.ONE_SIZE,
    Kind.AGE,
    Kind.CODE,
    Kind.NUMBER_PAIR,
    Kind.TRANSLATED_LETTER,
    Kind.NUMBER,
    Kind.HEIGHT,
    Kind.TAILLE_UNIQUE,
)
MIN_CERTAIN_SCORE = 0.83
# A misread number is another size and a stitch reads as a letter, so only the OCR score vouches for these.
MIN_UNSUPPORTED_SCORE = 0.93
MIN_LINE_HEIGHT_PIXELS = 12
# On a small label a number is about as large as the words. Among the codes of a long one, it must stand out.
MAX_SMALL_LABEL_LINE_COUNT = 8
MIN_NUMBER_HEIGHT_RATIO = 0.45
MIN_PROMINENT_HEIGHT_RATIO = 1.2
# A block with more numbers in lines without letters is a grid, a ruler or a table of measurements.
MAX_NUMBER_COUNT = 5
# Higher text in a whole view is a print, such as a shirt's number.
MAX_WHOLE_VIEW_HEIGHT_RATIO = 0.03
# Alone, these are more often a seam, an eyelet or the dry-cleaning symbol than a size.
AMBIGUOUS_TEXTS = frozenset(["0", "1", "11", "p"])
UNMISTAKABLE_SYSTEM_WORDS = frozenset(["eu", "eur", "uk", "us", "usa"])
WASH_TEMPERATURES = frozenset(["30", "40", "50", "60"])
WORD_PATTERN = re.compile(r"[^\W\d_]{3}|\w[&.]\w|^[A-Z]{2}$")
# Sizes that are unmistakable at the end of a line with other words.
TRAILING_SIZE_PATTERN = re.compile(r"\b(X{1,3}[SL]|[2-5]XL|S/P|M/M|L[/I]G)(/\w+)*$")


def read_size(blocks: list[Block], brand_name: str = "") -> Reading[str] | None:
    candidates = [candidate for block in blocks for candidate in find_size_candidates(block) if _is_on_label(candidate)]
    candidates = [candidate for candidate in candidates if not _is_part_of_name(candidate, brand_name)]
    if any(candidate.system == "UK" and candidate.token.kind is Kind.NUMBER for candidate in candidates):
        # Beside a British number, "Medium" is the leg length.
        candidates = [candidate for candidate in candidates if candidate.token.text != "medium"]
    reliable_candidates = [candidate for candidate in candidates if _is_reliable(candidate)]
    finalists = reliable_candidates or candidates
    if not finalists:
        return None
    best_rank = min(map(_get_rank, finalists))
    finalists = [candidate for candidate in finalists if _get_rank(candidate) == best_rank]
    votes = Counter[str]()
    for candidate in finalists:
        votes[_get_vote_key(candidate)] += _count_votes(candidate)
    best = max(finalists, key=lambda candidate: (votes[_get_vote_key(candidate)], candidate.token.line.height))
    has_majority = votes[_get_vote_key(best)] > votes.total() / 2
    return best.block.create_reading(best.value, bool(reliable_candidates) and has_majority, [best.token.line])


def _is_part_of_name(candidate: SizeCandidate, brand_name: str) -> bool:
    """Tell whether the candidate's line is a word of `brand_name`, such as the number of "Forever 21"."""
    key = normalize_key(candidate.token.line.text)
    return len(key) > 1 and key in map(normalize_key, brand_name.split())


def _get_rank(candidate: SizeCandidate) -> tuple[bool, int, int]:
    """Candidates of one rank should agree. Numbers differ between systems, so each system has its own rank."""
    system_rank = 0
    if candidate.token.kind is Kind.NUMBER:
        system_rank = SYSTEMS.index(candidate.system) if candidate.system else len(SYSTEMS) + (candidate.header is None)
    return not _has_context(candidate), KIND_PREFERENCE.index(candidate.token.kind), system_rank


def _get_vote_key(candidate: SizeCandidate) -> str:
    """Return one key for an age in all its translations, such as "4 ans" and "4Y"."""
    if candidate.token.kind is Kind.AGE:
        return re.sub(r"[^\dm]", "", candidate.token.text)
    return candidate.value


def _count_votes(candidate: SizeCandidate) -> int:
    """Noise and the remains of a covered size are short and have no header. "EU S" outvotes "US XS"."""
    return 2 * (len(candidate.token.text) + _has_clear_header(candidate)) + 3 * (candidate.system == SYSTEMS[0])


def _has_clear_header(candidate: SizeCandidate) -> bool:
    """Tell whether a keyword or a system names the value. In a sentence, "de" and "it" are ordinary words."""
    header = candidate.header
    if header is None:
        return False
    if header.kind is Kind.KEYWORD:
        return True
    if candidate.token.kind in (Kind.NUMBER, Kind.CODE):
        return candidate.is_alone or header.text in UNMISTAKABLE_SYSTEM_WORDS
    return candidate.is_alone and len(header.text) > 1


def _has_context(candidate: SizeCandidate) -> bool:
    """Tell whether the candidate is more than a character or a number with no word near it."""
    token = candidate.token
    if _has_clear_header(candidate) or (len(token.line.text) > 1 and not token.text.isdigit()):
        return True
    return any(line.score >= MIN_CERTAIN_SCORE and WORD_PATTERN.search(line.text) for line in candidate.block.lines)


def _is_on_label(candidate: SizeCandidate) -> bool:
    """Reject parts of sentences, prints, and the characters that OCR sees in buttons and patterns."""
    block, token, line = candidate.block, candidate.token, candidate.token.line
    if _has_clear_header(candidate) or token.kind is Kind.ONE_SIZE:
        return candidate.system != "other"
    view = block.photo.garment.view
    if _is_print(candidate) or line.height < MIN_LINE_HEIGHT_PIXELS or normalize_key(line.text) in AMBIGUOUS_TEXTS:
        return False
    if token.kind is Kind.NUMBER and line.score < MIN_CERTAIN_SCORE:
        return False
    if candidate.is_alone:
        is_clear_letter = token.kind is Kind.LETTER and line.score >= MIN_UNSUPPORTED_SCORE
        return _has_context(candidate) or is_clear_letter or view is View.LABEL
    if token.kind is Kind.WAIST_LENGTH:
        return "l" in token.text
    return token.kind is Kind.LETTER and bool(TRAILING_SIZE_PATTERN.search(line.text))


def _is_print(candidate: SizeCandidate) -> bool:
    block, token = candidate.block, candidate.token
    is_number_or_initial = token.kind is not Kind.LETTER or len(token.line.text) == 1
    is_large = token.line.height > MAX_WHOLE_VIEW_HEIGHT_RATIO * block.photo_side
    return is_number_or_initial and is_large and block.photo.garment.view is View.WHOLE and not block.has_label_text


def _is_reliable(candidate: SizeCandidate) -> bool:
    block, token = candidate.block, candidate.token
    is_bare_number = token.kind in (Kind.NUMBER, Kind.NUMBER_PAIR) and not _has_clear_header(candidate)
    is_bare_letter = len(token.line.text) == 1 and not _has_clear_header(candidate)
    is_supported = _has_context(candidate) and not (is_bare_number or is_bare_letter or token.line.text.isdigit())
    if token.line.score < (MIN_CERTAIN_SCORE if is_supported else MIN_UNSUPPORTED_SCORE):
        return False
    if not is_bare_number:
        return _has_context(candidate) or block.photo.garment.view is View.LABEL
    if candidate.is_beside_table or (token.text in WASH_TEMPERATURES and CARE_PATTERN.search(block.folded_text)):
        return False
    if _count_numbers(block) > MAX_NUMBER_COUNT:
        return False
    if len(token.text) == 1 and (block.photo.garment.view is View.WHOLE or not _has_context(candidate)):
        return False
    is_small_label = len(block.lines) <= MAX_SMALL_LABEL_LINE_COUNT
    min_height_ratio = MIN_NUMBER_HEIGHT_RATIO if is_small_label else MIN_PROMINENT_HEIGHT_RATIO
    return token.line.height >= min_height_ratio * block.median_line_height


def _count_numbers(block: Block) -> int:
    return sum(len(re.findall(r"\d[\d.,/-]*", line.text)) for line in block.lines if not split_words(line.text))
