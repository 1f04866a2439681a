"""Finds the garment's composition in a listing's description. A doubtful one is not returned."""

import re

from ai.replies.classification import split_sentences
from ai.replies.language import load_reply_language
from ai.results import Fibres
from ai.text import SUPPORTED_LANGUAGES
from ai.text.materials import PERCENT_FIRST_SHARE, PERCENTAGE, find_fibre

# A share on its own line belongs to the heading or the share above it.
LINE_BREAK_BEFORE_SHARE = re.compile(rf"\n[ •*-]*(?={PERCENTAGE.pattern})")
WORD = re.compile(r"\w+")


def find_composition(description: str) -> Fibres:
    """Return the first complete composition that is not a lining's."""
    for sentence in split_sentences(LINE_BREAK_BEFORE_SHARE.sub(" / ", description.lower())):
        shares = PERCENT_FIRST_SHARE.findall(sentence)
        fibres = {fibre: int(percent) for percent, phrase in shares if (fibre := find_leading_fibre(phrase))}
        if sum(fibres.values()) == 100 and not is_about_lining(sentence) and not has_doubtful_prefix(sentence):
            return fibres
    return {}


def find_leading_fibre(phrase: str) -> str | None:
    """Return the longest fibre name that starts `phrase`, which can run on, as "cotton and" does."""
    words = phrase.split()
    return next(filter(None, (find_fibre(" ".join(words[:count])) for count in (3, 2, 1))), None)


def is_about_lining(sentence: str) -> bool:
    words = set(WORD.findall(sentence))
    return any(words.intersection(load_reply_language(code).lining_words) for code in SUPPORTED_LANGUAGES)


def has_doubtful_prefix(sentence: str) -> bool:
    """Detect "not 100% wool", and "polyester 100% silk feel", where the share can belong to the fibre before it."""
    last_words = PERCENTAGE.split(sentence)[0].split()[-2:]
    is_negated = any(
        word in load_reply_language(code).negation_words for code in SUPPORTED_LANGUAGES for word in last_words
    )
    return is_negated or any(map(find_fibre, last_words[-1:]))
