"""The evidence that a mention is the garment's brand. Each feature is between 0 and 1."""

from functools import lru_cache

from rapidfuzz import fuzz

from ai.labels.brands.lexicon import compute_name_likeness, get_zipf_frequency, is_word_fragment
from ai.labels.brands.mentions import FILLER_WORDS, WEB_ADDRESS_PATTERN, Mention
from ai.labels.layout import Block, Line, join_text
from ai.labels.sizes.tokens import is_size_line
from ai.labels.vocabulary import (
    CACHE_SIZE,
    DESCRIPTORS,
    INSTRUCTIONS,
    ORIGIN_PATTERN,
    PLACES,
    SLOGAN_WORDS,
    split_words,
)
from ai.normalization import normalize_key
from ai.taxonomy import View

Features = dict[str, float]

# Two readings with this similarity are of the same printed text.
MIN_VARIANT_SIMILARITY = 75
MIN_CONTAINED_KEY_LENGTH = 4
MIN_SIZE_SCORE = 0.85
CONNECTIVES = frozenset(["&", "+", "and", "by", "de", "for", "of", "the"])
# The lines of one name differ less in height than a name and its tagline.
MIN_SAME_FONT_HEIGHT_RATIO = 0.75


def compute_features(mention: Mention, mentions: list[Mention], blocks: list[Block]) -> Features:
    """Describe `mention`, given all the `mentions` and `blocks` of its item."""
    return (
        _describe_text(mention)
        | _describe_lexicon_match(mention)
        | _describe_layout(mention)
        | _describe_block(mention)
        | _describe_agreement(mention, mentions, blocks)
    )


def _rescale(value: float, low: float, high: float) -> float:
    return min(1.0, max(0.0, (value - low) / (high - low)))


def _describe_text(mention: Mention) -> Features:
    key, words = mention.text_key, split_words(mention.text) or [""]
    other_keys = [normalize_key(word) for word in mention.other_words]
    return {
        "ocr_doubt": _rescale(mention.score, 1.0, 0.7),
        "shortness": _rescale(len(key), 6, 2),
        "length": _rescale(len(key), 6, 14),
        "excess_length": _rescale(len(key), 14, 24),
        "word_count": _rescale(len(words), 2, 5),
        "digit_ratio": sum(map(str.isdigit, key)) / len(key),
        "name_likeness": compute_name_likeness(key),
        "word_frequency": _rescale(min(map(get_zipf_frequency, words)), 3, 6),
        "are_words_known": all(map(get_zipf_frequency, words)),
        "has_word_fragment": any(map(is_word_fragment, words)),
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
        "other_word_count": _rescale(len(other_keys), 0, 4),
    }


def _describe_lexicon_match(mention: Mention) -> Features:
    return {
        "popularity": mention.brand.popularity if mention.brand else 0.0,
        "edit_ratio": _rescale(mention.edit_distance / len(mention.text_key), 0, 0.25),
        "is_cut_off": mention.edit_distance > 0 and mention.text_key in mention.key,
    }


def _describe_layout(mention: Mention) -> Features:
    block = mention.block
    other_names = [line for line in block.lines if line not in mention.lines and _is_name_line(line)]
    height_ratio = min(line.height for line in mention.lines) / mention.height
    return {
        "height_among_names": mention.height / max(line.height for line in [*other_names, *mention.lines]),
        "height_over_median": _rescale(mention.height / block.median_line_height, 0.8, 1.8),
        "is_first_row": mention.lines[0] in block.rows[0],
        "is_multiline": len(mention.lines) > 1,
        "font_difference": _rescale(height_ratio, 0.9, 0.6),
        "has_same_font_neighbour": any(_is_same_font(line, other) for line in mention.lines for other in other_names),
        "other_name_count": _rescale(len(other_names), 0, 5),
    }


@lru_cache(maxsize=CACHE_SIZE)
def _is_name_line(line: Line) -> bool:
    coverage = sum(word_list.compute_coverage(line.text) for word_list in (INSTRUCTIONS, DESCRIPTORS, PLACES))
    is_place = normalize_key(line.text) in PLACES.words or ORIGIN_PATTERN.search(line.text.casefold())
    return sum(map(str.isalpha, line.text)) > 2 and coverage < 0.5 and not is_place and not is_size_line(line)


def _is_same_font(line: Line, other: Line) -> bool:
    shorter, taller = sorted((line.height, other.height))
    return shorter > MIN_SAME_FONT_HEIGHT_RATIO * taller and abs(line.get_offset(other.centre).imag) < shorter + taller


def _describe_block(mention: Mention) -> Features:
    block = mention.block
    label_probability = block.get_view_probability(View.LABEL)
    photo_ratio = mention.height / block.photo_side
    return {
        "label_view": label_probability,
        "whole_view": block.get_view_probability(View.WHOLE),
        "largeness": (1 - label_probability) * _rescale(photo_ratio, 0.015, 0.05),
        "smallness": _rescale(photo_ratio, 0.025, 0.005),
        "block_has_size": _has_size_nearby(mention),
        "block_has_label_text": block.has_label_text,
        "block_line_count": _rescale(len(block.lines), 4, 16),
    }


def _has_size_nearby(mention: Mention) -> bool:
    other_lines = [line for line in mention.block.lines if line not in mention.lines]
    return any(is_size_line(line) and line.score >= MIN_SIZE_SCORE for line in other_lines)


def _describe_agreement(mention: Mention, mentions: list[Mention], blocks: list[Block]) -> Features:
    key = mention.key
    variants = [other for other in mentions if fuzz.ratio(key, other.text_key) >= MIN_VARIANT_SIMILARITY]
    rivals = [other for other in mentions if other.key != key]
    listed_rivals = [other for other in rivals if other.brand and len(other.key) >= MIN_CONTAINED_KEY_LENGTH]
    overlapping_rivals = [other for other in listed_rivals if set(other.lines) & set(mention.lines)]
    print_likelihood = max(map(_get_print_likelihood, [mention, *variants]))
    domains = [normalize_key(name) for block in blocks for name in WEB_ADDRESS_PATTERN.findall(block.folded_text)]
    return {
        "photo_count": _rescale(len({other.block.photo_index for other in variants}), 1, 3),
        "is_print": print_likelihood,
        "is_logo_print": print_likelihood * (_rescale(mention.brand.popularity, 0.3, 0.55) if mention.brand else 0.0),
        "is_read_twice": any(other.text_key == key and other.lines[0] not in mention.lines for other in variants),
        "is_misread_twice": mention.edit_distance > 0
        and any(other.text_key == mention.text_key and other.block is not mention.block for other in variants),
        "has_clearer_variant": any(
            other.text_key != key and other.block is not mention.block and other.score > mention.score
            for other in variants
        ),
        "has_longer_variant": any(key in other.text_key != key and len(other.lines) == 1 for other in variants),
        "has_web_address": any(domain == key or (len(key) > 3 and key in domain) for domain in domains),
        "is_inside_listed_name": any(mention.text_key in other.text_key != mention.text_key for other in listed_rivals),
        "similar_name_length": max(
            (
                _rescale(len(other.key) / other.edit_distance, 3, 10)
                for other in overlapping_rivals
                if other.edit_distance
            ),
            default=0.0,
        ),
    }


def _get_print_likelihood(mention: Mention) -> float:
    """In a whole view, a label's text is tiny."""
    if mention.block.has_label_text or _has_size_nearby(mention):
        return 0.0
    size = _rescale(mention.height / mention.block.photo_side, 0.012, 0.03)
    return size * mention.block.get_view_probability(View.WHOLE)
