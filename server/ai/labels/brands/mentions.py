"""Finds the pieces of a block's text that may be a brand's name."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from functools import cached_property

from ai.labels.brands.lexicon import Brand, Lexicon, get_zipf_frequency
from ai.labels.brands.names import SUFFIX_WORDS, find_name_end, format_name, get_stem, split_name_words
from ai.labels.layout import Block, Line, join_text
from ai.labels.sizes.tokens import SYSTEM_BY_WORD, is_size_line
from ai.labels.vocabulary import INSTRUCTIONS, LANGUAGE_CODES, ORIGIN_PATTERN, PURITY_PATTERN, fold_text, split_words
from ai.normalization import normalize_key

MAX_NAME_LINE_COUNT = 3
MAX_NAME_WORD_COUNT = 5
UNLISTED_LETTER_COUNTS = range(3, 27)
MAX_UNLISTED_INSTRUCTION_COVERAGE = 0.7
# Many small brands differ in one letter, so a clear reading is corrected only to a common brand.
MIN_EXPECTED_ERRORS_PER_EDIT = 0.1
MIN_COMMON_POPULARITY = 0.4
MIN_OBVIOUS_POPULARITY = 0.8
MIN_JOINED_WORD_LENGTH = 4
MIN_JOINED_BRAND_POPULARITY = 0.45
TRAILING_SIZE_PATTERN = re.compile(r" x+[sl]$")
NON_NAME_PATTERNS = (ORIGIN_PATTERN, PURITY_PATTERN, TRAILING_SIZE_PATTERN)


@dataclass(frozen=True, eq=False)
class Mention:
    block: Block
    lines: list[Line]
    text: str
    other_words: list[str]
    """The words of `lines` before and after `text`."""
    brand: Brand | None = None
    edit_distance: int = 0

    @cached_property
    def name(self) -> str:
        return self.brand.name if self.brand else format_name(self.text)

    @cached_property
    def key(self) -> str:
        return normalize_key(self.name)

    @cached_property
    def stem(self) -> str:
        return get_stem(self.name)

    @cached_property
    def text_key(self) -> str:
        return normalize_key(self.text)

    @property
    def popularity(self) -> float:
        return self.brand.popularity if self.brand else 0.0

    @property
    def height(self) -> float:
        return max(line.height for line in self.lines)

    @property
    def score(self) -> float:
        return min(line.score for line in self.lines)

    @property
    def expected_error_count(self) -> float:
        return (1 - self.score) * len(self.text_key)


def find_mentions(block: Block, lexicon: Lexicon) -> Iterator[Mention]:
    """Yield every listed name, and each other name-like text both as it was read and as its similar brands."""
    for lines in _find_line_runs(block):
        words_by_line = [split_name_words(line.text) for line in lines]
        if not all(words_by_line):
            continue
        words = [word for line_words in words_by_line for word in line_words]
        name_end = find_name_end(words)
        # A span has a word of the first line and a word of the last.
        for start in range(len(words_by_line[0])):
            first_end = max(start, len(words) - len(words_by_line[-1])) + 1
            for end in range(first_end, min(len(words), start + MAX_NAME_WORD_COUNT) + 1):
                text, other_words = " ".join(words[start:end]), words[:start] + words[end:]
                if _is_label_code(text, block):
                    continue
                if brand := _find_listed_brand(text, lexicon):
                    yield Mention(block, lines, text, other_words, brand)
                elif start == 0 and name_end > 0 and end in (name_end, name_end + 1) and _may_be_name(text):
                    yield from _find_interpretations(Mention(block, lines, text, other_words), lexicon)


def _is_label_code(text: str, block: Block) -> bool:
    """Tell whether `text` is a code, although its key is a brand's: "CA" for Canada, "TU" for one size."""
    if text.replace(".", "") == "TU":
        return sum(map(is_size_line, block.lines)) < 2
    code = fold_text(text).rstrip(".-")
    return code in SYSTEM_BY_WORD or code in LANGUAGE_CODES


def _find_listed_brand(text: str, lexicon: Lexicon) -> Brand | None:
    brand = lexicon.find_brand(normalize_key(text)) or _find_brand_with_joined_suffix(text, lexicon)
    # Almost any two letters are the initials of some small brand.
    is_coincidence = brand and len(text) <= 2 and brand.popularity < MIN_COMMON_POPULARITY
    return None if is_coincidence else brand


def _find_interpretations(mention: Mention, lexicon: Lexicon) -> Iterator[Mention]:
    """Yield an unlisted `mention` as it was read and as each brand of which it may be a misreading."""
    similar_brands = lexicon.find_similar_brands(mention.text_key)
    if not _is_obvious_misreading(mention.text, similar_brands):
        yield mention
    for brand, distance in similar_brands:
        is_cut_off = mention.text_key in normalize_key(brand.name)
        may_be_misread = mention.expected_error_count >= MIN_EXPECTED_ERRORS_PER_EDIT * distance**2
        if is_cut_off or may_be_misread or brand.popularity >= MIN_COMMON_POPULARITY:
            yield replace(mention, brand=brand, edit_distance=distance)


def _is_obvious_misreading(text: str, similar_brands: list[tuple[Brand, int]]) -> bool:
    """Tell whether `text` is no word and one edit from one of the most listed brands: "ZABA", but not "SARA"."""
    is_similar = any(distance == 1 and brand.popularity >= MIN_OBVIOUS_POPULARITY for brand, distance in similar_brands)
    return is_similar and not all(map(get_zipf_frequency, split_words(text)))


def _find_brand_with_joined_suffix(text: str, lexicon: Lexicon) -> Brand | None:
    """Return the popular brand that OCR has joined to its range or city, as in "HOLLISTERCALIFORNIA"."""
    word = fold_text(text)
    for index in range(MIN_JOINED_WORD_LENGTH, len(word) - MIN_JOINED_WORD_LENGTH + 1):
        if word[index - 1] != " " and word[index:] in SUFFIX_WORDS:
            brand = lexicon.find_brand(normalize_key(word[:index]))
            if brand and brand.popularity >= MIN_JOINED_BRAND_POPULARITY:
                return brand
    return None


def _find_line_runs(block: Block) -> Iterator[list[Line]]:
    """Yield each line alone and with the lines that follow it. A size tab beside a name does not interrupt it."""
    lines = [line for line in block.lines if line.text == "&" or len(line.text) > 1]
    for start, first_line in enumerate(lines):
        yield [first_line]
        if is_size_line(first_line):
            continue
        run = [first_line]
        for line in lines[start + 1 : start + MAX_NAME_LINE_COUNT + 1]:
            if _continues_name(run[-1], line) and len(join_text([*run, line]).split()) <= MAX_NAME_WORD_COUNT:
                run = [*run, line]
                yield run


def _continues_name(line: Line, next_line: Line) -> bool:
    offset = line.get_offset(next_line.centre)
    is_beside = abs(offset.imag) < line.height / 2 and offset.real > 0
    is_below = abs(offset.real) < max(line.width, next_line.width) / 2 and offset.imag < line.height + next_line.height
    is_word = next_line.text.isdigit() or not is_size_line(next_line)
    return line.is_parallel_to(next_line) and is_word and (is_beside or is_below)


def _may_be_name(text: str) -> bool:
    if sum(map(str.isalpha, text)) not in UNLISTED_LETTER_COUNTS or normalize_key(text) in INSTRUCTIONS.words:
        return False
    is_label_text = any(pattern.search(fold_text(text)) for pattern in NON_NAME_PATTERNS)
    return not is_label_text and INSTRUCTIONS.compute_coverage(text) <= MAX_UNLISTED_INSTRUCTION_COVERAGE
