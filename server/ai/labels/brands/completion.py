"""Completes an unlisted name that a fold or a tag's string cuts off, from another reading on the same item."""

from dataclasses import replace

from ai.labels.brands.mentions import Mention
from ai.labels.brands.names import SUFFIX_WORDS

MIN_COMPLETE_SCORE = 0.98
MIN_VISIBLE_LETTER_COUNT = 4
HIDDEN_LETTER_COUNTS = range(1, 4)


def complete_mentions(mentions: list[Mention]) -> list[Mention]:
    clear_mentions = [mention for mention in mentions if not mention.brand and mention.score >= MIN_COMPLETE_SCORE]
    return [mention if mention.brand else _complete_mention(mention, clear_mentions) for mention in mentions]


def _complete_mention(mention: Mention, clear_mentions: list[Mention]) -> Mention:
    text = next((other.text for other in clear_mentions if _is_cut_off(mention, other)), mention.text)
    return replace(mention, text=text)


def _is_cut_off(mention: Mention, other: Mention) -> bool:
    """Tell whether `mention` lacks the first or last letters of a word of `other`."""
    key, other_key = mention.text_key, other.text_key
    if len(key) < MIN_VISIBLE_LETTER_COUNT or len(other_key) - len(key) not in HIDDEN_LETTER_COUNTS:
        return False
    ending = other_key[len(key) :]
    is_joined_suffix = len(ending) > 1 and ending in SUFFIX_WORDS
    has_same_word_count = len(mention.text.split()) == len(other.text.split())
    return has_same_word_count and (other_key.endswith(key) or (other_key.startswith(key) and not is_joined_suffix))
