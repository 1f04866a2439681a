"""The evidence that a mention is the garment's brand. Each feature is between 0 and 1."""

import re
from functools import lru_cache
from itertools import chain, pairwise, takewhile

from rapidfuzz import fuzz

from ai.labels.brands.lexicon import compute_name_likeness, get_zipf_frequency, is_brand_fragment, is_word_fragment
from ai.labels.brands.mentions import Mention
from ai.labels.brands.names import FILLER_WORDS
from ai.labels.layout import Line, join_text
from ai.labels.sizes.tokens import is_size_line
from ai.labels.vocabulary import (
    CACHE_SIZE,
    DESCRIPTORS,
    INSTRUCTIONS,
    ORIGIN_PATTERN,
    PLACES,
    SLOGAN_WORDS,
    fold_text,
    split_words,
)
from ai.normalization import normalize_key
from ai.taxonomy import View

Features = dict[str, float]

# Two readings with this similarity are of the same printed text.
MIN_VARIANT_SIMILARITY = 75
MIN_CONTAINED_KEY_LENGTH = 4
MIN_WORD_SCORE = 0.75
MIN_SIZE_SCORE = 0.85
MIN_CLEAR_SCORE = 0.93
CONNECTIVES = frozenset(["&", "+", "and", "by", "de", "for", "of", "the"])
# A line that ends or starts like this belongs to the name below or above it, however small its font.
NAME_START_PATTERN = re.compile(r"^(the|la|le|les|el|miss|mr|st|saint|maison|atelier|casa|sartoria)\.?$|(&| of| and)$")
NAME_END_PATTERN = re.compile(r"[&+]|(and|et|of|from|de|du|des|di|del|con) ")
# The lines of one name differ less in height than a name and its tagline.
MIN_SAME_FONT_HEIGHT_RATIO = 0.75


def compute_features(mention: Mention, mentions: list[Mention], domains: list[str]) -> Features:
    """Describe `mention`, given all the `mentions` and web `domains` on its item."""
    variants = [other for other in mentions if fuzz.ratio(mention.key, other.text_key) >= MIN_VARIANT_SIMILARITY]
    return (
        _describe_text(mention)
        | _describe_lexicon_match(mention)
        | _describe_layout(mention)
        | _describe_block(mention)
        | _describe_repetition(mention, variants)
        | _describe_rivals(mention, mentions)
        | {"has_web_address": _has_web_address(mention.key, domains)}
    )


def _scale_value(value: float, low: float, high: float) -> float:
    """Map `low` to 0 and `high` to 1, and clip the result to that range."""
    return min(1.0, max(0.0, (value - low) / (high - low)))


def _describe_text(mention: Mention) -> Features:
    key, words = mention.text_key, split_words(mention.text) or [""]
    other_keys = [normalize_key(word) for word in mention.other_words]
    return {
        "ocr_doubt": _scale_value(mention.score, 1.0, 0.7),
        "expected_error_count": _scale_value(mention.expected_error_count, 0, 0.6),
        "shortness": _scale_value(len(key), 6, 2),
        "length": _scale_value(len(key), 6, 14),
        "excess_length": _scale_value(len(key), 14, 24),
        "word_count": _scale_value(len(words), 2, 5),
        "digit_ratio": sum(map(str.isdigit, key)) / len(key),
        "name_likeness": compute_name_likeness(key),
        "word_frequency": _measure_word_frequency(mention.text),
        "are_words_known": all(map(get_zipf_frequency, words)),
        "has_word_fragment": any(map(is_word_fragment, words)),
        "is_brand_fragment": is_brand_fragment(key),
        "has_dangling_word": mention.text.split()[-1].casefold() in CONNECTIVES or mention.text[0] in CONNECTIVES,
        "has_suffix": mention.stem != mention.key,
        "instruction_ratio": INSTRUCTIONS.compute_coverage(mention.text),
        "descriptor_ratio": DESCRIPTORS.compute_coverage(mention.text),
        "place_ratio": max(PLACES.compute_coverage(mention.text), PLACES.compute_coverage("".join(words[-2:]))),
        "has_slogan_word": any(word in SLOGAN_WORDS for word in words),
        "has_size_line": any(map(is_size_line, mention.lines)),
        "has_code_punctuation": any(sign in join_text(mention.lines) for sign in ":#%/,$€£"),
        "has_other_name_word": any(key.isalpha() and key not in FILLER_WORDS for key in other_keys),
        "has_other_instruction": INSTRUCTIONS.compute_coverage(" ".join(mention.other_words)) > 0,
        "other_word_count": _scale_value(len(other_keys), 0, 4),
    }


def _measure_word_frequency(text: str) -> float:
    """Return 0 when `text` has a rare word, as names do, and up to 1 when all its words are common."""
    return _scale_value(min(map(get_zipf_frequency, split_words(text)), default=0), 3, 6)


def _describe_lexicon_match(mention: Mention) -> Features:
    return {
        "popularity": mention.popularity,
        "edit_ratio": _scale_value(mention.edit_distance / len(mention.text_key), 0, 0.25),
        "is_cut_off": mention.edit_distance > 0 and mention.text_key in mention.key,
    }


def _describe_layout(mention: Mention) -> Features:
    block = mention.block
    other_names = [line for line in block.lines if line not in mention.lines and _is_name_line(line)]
    lines_above = chain(*takewhile(lambda row: mention.lines[0] not in row, block.rows))
    smallest_line = min(mention.lines, key=lambda line: line.height)
    height_ratio = smallest_line.height / mention.height
    return {
        "height_among_names": mention.height / max(line.height for line in [*other_names, *mention.lines]),
        "height_over_median": _scale_value(mention.height / block.median_line_height, 0.8, 1.8),
        "is_first_row": not any(_has_words(line) for line in lines_above),
        "is_multiline": len(mention.lines) > 1,
        "font_difference": _scale_value(height_ratio, 0.9, 0.6),
        "has_same_font_neighbour": any(_is_same_font(line, other) for line in mention.lines for other in other_names),
        "omitted_name_line": max((_measure_name_part(mention, line) for line in other_names), default=0.0),
        "included_tagline": _measure_tagline(smallest_line) * _scale_value(height_ratio, 0.9, 0.75),
        "is_name_continued": _is_name_continued(mention),
        "continues_instruction": _measure_adjacent_instructions(mention),
        "other_name_count": _scale_value(len(other_names), 0, 5),
    }


def _measure_name_part(mention: Mention, other: Line) -> float:
    """Tell how much `other` looks like the rest of the name, as a surname in smaller letters does."""
    if not any(_is_adjacent(line, other) for line in mention.lines):
        return 0.0
    return _scale_value(other.height / mention.height, 0.35, 0.6) * (1 - _measure_tagline(other))


def _measure_tagline(line: Line) -> float:
    has_tagline_word = any(word in SLOGAN_WORDS or word in FILLER_WORDS for word in split_words(line.text))
    return 1.0 if has_tagline_word else _measure_word_frequency(line.text)


def _is_name_continued(mention: Mention) -> bool:
    """Tell whether the line above or below `mention` is a part of its name, as in "Maison / Clarisse"."""
    return any(
        (lower is mention.lines[0] or upper is mention.lines[-1])
        and (NAME_START_PATTERN.search(fold_text(upper.text)) or NAME_END_PATTERN.match(fold_text(lower.text)))
        for upper, lower in pairwise(mention.block.lines)
    )


@lru_cache(maxsize=CACHE_SIZE)
def _is_name_line(line: Line) -> bool:
    coverage = sum(word_list.compute_coverage(line.text) for word_list in (INSTRUCTIONS, DESCRIPTORS, PLACES))
    is_place = normalize_key(line.text) in PLACES.words or ORIGIN_PATTERN.search(line.text.casefold())
    return _has_words(line) and coverage < 0.5 and not is_place


def _has_words(line: Line) -> bool:
    return sum(map(str.isalpha, line.text)) > 2 and line.score >= MIN_WORD_SCORE and not is_size_line(line)


def _measure_adjacent_instructions(mention: Mention) -> float:
    """A line in the font of a care sentence beside it is part of that sentence, as in "dry clean / only"."""
    other_lines = [line for line in mention.block.lines if line not in mention.lines]
    neighbours = [other for other in other_lines if any(_is_same_font(line, other) for line in mention.lines)]
    coverage = max((INSTRUCTIONS.compute_coverage(line.text) for line in neighbours if _has_words(line)), default=0.0)
    return coverage * INSTRUCTIONS.compute_coverage(mention.text)


def _is_same_font(line: Line, other: Line) -> bool:
    shorter, taller = sorted((line.height, other.height))
    return shorter > MIN_SAME_FONT_HEIGHT_RATIO * taller and _is_adjacent(line, other)


def _is_adjacent(line: Line, other: Line) -> bool:
    return abs(line.get_offset(other.centre).imag) < line.height + other.height


def _describe_block(mention: Mention) -> Features:
    block = mention.block
    label_probability = block.get_view_probability(View.LABEL)
    photo_ratio = mention.height / block.photo_side
    return {
        "label_view": label_probability,
        "whole_view": block.get_view_probability(View.WHOLE),
        "largeness": (1 - label_probability) * _scale_value(photo_ratio, 0.015, 0.05),
        "hugeness": _scale_value(photo_ratio, 0.08, 0.16),
        "smallness": _scale_value(photo_ratio, 0.025, 0.005),
        "block_has_size": _has_size_nearby(mention),
        "block_has_label_text": block.has_label_text,
        "block_line_count": _scale_value(len(block.lines), 4, 16),
    }


def _has_size_nearby(mention: Mention) -> bool:
    other_lines = [line for line in mention.block.lines if line not in mention.lines]
    return any(is_size_line(line) and line.score >= MIN_SIZE_SCORE for line in other_lines)


def _describe_repetition(mention: Mention, variants: list[Mention]) -> Features:
    key = mention.key
    other_readings = [other for other in variants if other.block is not mention.block]
    clear_keys = [other.text_key for other in variants if len(other.lines) == 1 and other.score >= MIN_CLEAR_SCORE]
    is_text_repeated = any(other.text_key == mention.text_key for other in other_readings)
    print_likelihood = max(map(_get_print_likelihood, [mention, *variants]))
    return {
        "photo_count": _scale_value(len({other.block.photo_index for other in variants}), 1, 3),
        "is_print": print_likelihood,
        "is_logo_print": print_likelihood * _scale_value(mention.popularity, 0.3, 0.55),
        "is_read_twice": any(other.text_key == key and other.lines[0] not in mention.lines for other in variants),
        "is_misread_twice": mention.edit_distance > 0 and is_text_repeated,
        "has_clearer_variant": any(other.text_key != key and other.score > mention.score for other in other_readings),
        "has_longer_variant": any(_is_proper_part(key, clear_key) for clear_key in clear_keys),
        "is_disputed": not is_text_repeated and any(_contradicts_text(other, mention) for other in other_readings),
    }


def _contradicts_text(other: Mention, mention: Mention) -> bool:
    return other.text_key not in mention.text_key and mention.text_key not in other.text_key


def _describe_rivals(mention: Mention, mentions: list[Mention]) -> Features:
    rivals = [
        other
        for other in mentions
        if other.brand and other.key != mention.key and len(other.key) >= MIN_CONTAINED_KEY_LENGTH
    ]
    corrections = [other for other in rivals if other.edit_distance and set(other.lines) & set(mention.lines)]
    letters_per_edit = max((len(other.key) / other.edit_distance for other in corrections), default=0)
    return {
        "is_inside_listed_name": any(_is_proper_part(mention.text_key, other.text_key) for other in rivals),
        "similar_name_length": _scale_value(letters_per_edit, 3, 10),
    }


def _is_proper_part(key: str, other_key: str) -> bool:
    return key != other_key and key in other_key


def _has_web_address(key: str, domains: list[str]) -> bool:
    return key in domains or (len(key) >= MIN_CONTAINED_KEY_LENGTH and any(key in domain for domain in domains))


def _get_print_likelihood(mention: Mention) -> float:
    """In a whole view, a label's text is tiny."""
    if mention.block.has_label_text or _has_size_nearby(mention):
        return 0.0
    size = _scale_value(mention.height / mention.block.photo_side, 0.012, 0.03)
    return size * mention.block.get_view_probability(View.WHOLE)
