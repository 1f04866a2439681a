"""Writes compositions, and translates the fibre names in the material field."""

import re
from dataclasses import dataclass
from decimal import Decimal
from functools import cache

from babel.lists import format_list
from babel.numbers import format_percent

from ai.normalization import normalize_key
from ai.results import Fibres
from ai.text.language import Language, load_all_languages, load_language, resolve_language

PHRASE = re.compile(r"[^\W\d_]+(?:[ '-][^\W\d_]+)*")
PERCENTAGE = re.compile(r"(?<!\d)(?<!\d[.,])(?P<percent>[0-9]{1,3})\s?%")
PERCENT_FIRST_SHARE = re.compile(rf"{PERCENTAGE.pattern} ?(?P<name>{PHRASE.pattern})")
NAME_FIRST_SHARE = re.compile(rf"(?P<name>{PHRASE.pattern}):? ?{PERCENTAGE.pattern}")
WORD_SEPARATOR = re.compile(r"([ '-])")
# The longest fibre names have three words, and so two separators.
MAX_NAME_TOKEN_COUNT = 5


@dataclass(frozen=True)
class Material:
    text: str
    composition: str
    """`text` as a list with a conjunction. Empty unless it consists of percentages of known fibres."""
    sole_fibre: str | None
    """The key of the fibre that the whole garment is made of, if there is one."""


def format_fibres(fibres: Fibres, language: str) -> str:
    """Write a composition, largest share first: "98% cotton, 2% elastane"."""
    return ", ".join(format_shares(fibres, load_language(resolve_language(language))))


def format_shares(fibres: Fibres, language: Language) -> list[str]:
    return [
        f"{format_percentage(percent, language)} {language.fibres.get(fibre, [fibre])[0]}"
        for fibre, percent in sorted(fibres.items(), key=lambda share: -share[1])
    ]


def format_percentage(percent: int, language: Language) -> str:
    return format_percent(Decimal(percent) / 100, locale=language.locale)


def translate_material(text: str, language: Language) -> Material:
    """Translate `text`, which has single spaces and is in any supported language. Unknown words stay as they are."""
    if fibres := parse_composition(text):
        shares = format_shares(fibres, language)
        sole_fibre = next(iter(fibres)) if list(fibres.values()) == [100] else None
        return Material(", ".join(shares), format_list(shares, locale=language.locale), sole_fibre)
    translated = PHRASE.sub(lambda match: translate_phrase(match[0], language), text)
    translated = PERCENTAGE.sub(lambda match: format_percentage(int(match["percent"]), language), translated)
    return Material(translated, "", find_fibre(text) if PHRASE.fullmatch(text) else None)


def parse_composition(text: str) -> Fibres | None:
    """Return the shares in `text`, or None when it holds anything else or names a fibre twice."""
    text = " ".join("," if word.lower() in list_conjunctions() else word for word in text.split())
    pattern = NAME_FIRST_SHARE if text.endswith("%") else PERCENT_FIRST_SHARE
    shares = list(pattern.finditer(text))
    fibres = {fibre: int(share["percent"]) for share in shares if (fibre := find_fibre(share["name"]))}
    has_other_text = bool(pattern.sub("", text).strip(" ,;/+&-"))
    return None if has_other_text or len(fibres) < len(shares) else fibres


@cache
def list_conjunctions() -> set[str]:
    return {format_list(["", ""], locale=language.locale).strip() for language in load_all_languages()}


def translate_phrase(phrase: str, language: Language) -> str:
    """Replace each fibre name, preferring the longest: "faux leather" must not become a kind of leather."""
    tokens = WORD_SEPARATOR.split(phrase)
    start = 0
    while start < len(tokens):
        for end in range(min(start + MAX_NAME_TOKEN_COUNT, len(tokens)), start, -2):
            if fibre := find_fibre("".join(tokens[start:end])):
                tokens[start:end] = [language.fibres[fibre][0]]
                break
        start += 2
    return "".join(tokens)


def find_fibre(name: str) -> str | None:
    return index_fibre_names().get(get_name_key(name))


def get_name_key(name: str) -> str:
    # A two-letter name keeps its accent: Portuguese "lã" is wool, and "la" is an article.
    return name.lower() if len(name) <= 2 else normalize_key(name)


@cache
def index_fibre_names() -> dict[str, str]:
    return {
        get_name_key(name): fibre
        for language in load_all_languages()
        for fibre, names in language.fibres.items()
        for name in names
    }
