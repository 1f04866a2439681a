"""The features of a message. Character n-grams carry over to typos, inflections and related languages."""

import re
import unicodedata
from itertools import pairwise

from ai.normalization import normalize_key

NGRAM_LENGTHS = (3, 4, 5)
TOKEN = re.compile(r"[^\W\d_]+|\d+|[?@€£$%]")
REPEATED_LETTER = re.compile(r"(.)\1+")


def extract_features(text: str) -> set[str]:
    words = [f"<{normalize_token(token)}>" for token in TOKEN.findall(unicodedata.normalize("NFC", text))]
    ngrams = (
        word[start : start + length]
        for word in words
        for length in NGRAM_LENGTHS
        for start in range(len(word) - length + 1)
    )
    return {*words, *map("".join, pairwise(words)), *ngrams}


def is_word_pair(feature: str) -> bool:
    return "><" in feature


def normalize_token(token: str) -> str:
    # Only a number's length matters: it tells a price from a phone number.
    if token.isdecimal():
        return "0" * len(token)
    # Unicode does not decompose "ł", which Polish buyers often type as "l".
    return REPEATED_LETTER.sub(r"\1", normalize_key(token).replace("ł", "l")) or token
