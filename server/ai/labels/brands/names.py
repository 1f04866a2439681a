"""The words of a brand's name: where it ends, and how a listing spells it."""

import re

from ai.labels.sizes.tokens import LETTER_BY_WORD
from ai.labels.vocabulary import DESCRIPTORS, INSTRUCTIONS, PLACES
from ai.normalization import normalize_key

MAX_ACRONYM_LENGTH = 3
MIN_SPACED_LETTER_COUNT = 3
WEB_ADDRESS_PATTERN = re.compile(r"(?:www\.?)?([a-z][a-z\d-]+)\.(?:com|net|co\.uk|fr|de|es|it|pt|nl|pl|eu)\b", re.I)
WORD_PATTERN = re.compile(r"[A-Za-zÀ-ž\d&+][A-Za-zÀ-ž\d&+'’.!-]*")
SUFFIX_WORDS = DESCRIPTORS.words | PLACES.words | {*LETTER_BY_WORD, "size", "made", "in", "tm", "ltd", "inc"}
FILLER_WORDS = SUFFIX_WORDS | INSTRUCTIONS.words
# A word of only consonants, such as "BB", keeps its capitals.
PRONOUNCEABLE_WORD_PATTERN = re.compile(r"\b(?![B-DF-HJ-NP-TV-XZ]+(?![\w'’]))[\w'’]+")


def split_name_words(text: str) -> list[str]:
    """Return the words of `text`, with a web address reduced to its name and "Z A R A" joined."""
    words = WORD_PATTERN.findall(WEB_ADDRESS_PATTERN.sub(r"\1 ", text))
    lone_letter_count = sum(len(word) == 1 and word.isalpha() for word in words)
    is_letter_spaced = lone_letter_count >= max(MIN_SPACED_LETTER_COUNT, len(words) / 2)
    return ["".join(words)] if is_letter_spaced else words


def format_name(text: str) -> str:
    """Capitalise the words of a name that a label prints in one case."""
    name = text.rstrip(".-")
    has_one_case = name.islower() or (name.isupper() and len(name) > MAX_ACRONYM_LENGTH)
    return PRONOUNCEABLE_WORD_PATTERN.sub(lambda word: word[0].capitalize(), name) if has_one_case else name


def get_stem(name: str) -> str:
    """Return the key of `name` without a trailing range or city, which "Zara" and "Zara Basic" share."""
    words = name.split()
    return normalize_key("".join(words[: find_name_end(words)]) or name)


def find_name_end(words: list[str]) -> int:
    """Return the number of words before a trailing city, range, size or year: 1 for "Maje Paris 1998"."""
    keys = [normalize_key(word) for word in words]
    end = len(keys)
    while end > 0:
        if end > 1 and keys[end - 2] + keys[end - 1] in PLACES.words:
            end -= 2
        elif end > 2 and words[end - 2] in ("&", "+"):
            break
        elif keys[end - 1] in SUFFIX_WORDS or not any(map(str.isalpha, keys[end - 1])):
            end -= 1
        else:
            break
    return end
