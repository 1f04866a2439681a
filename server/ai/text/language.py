"""The schema of the files in `languages/`, and their look-up by language tag."""

import re
import tomllib
from functools import cache
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from ai.taxonomy import Category, Colour, Condition, Department, Pattern

LANGUAGE_DIRECTORY = Path(__file__).with_name("languages")
SUPPORTED_LANGUAGES = tuple(sorted(path.stem for path in LANGUAGE_DIRECTORY.glob("*.toml")))


class UnsupportedLanguageError(ValueError):
    pass


class Section(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class CategoryWords(Section):
    nouns: dict[str, str]
    """The grammatical form of each synonym, as one of `Language.forms`."""
    keywords: list[str] = []
    """Further search words, which must be true of every garment in the category."""


class FactWords(Section):
    name: str
    """The fact on its own, in a title, a hashtag or a labelled line."""
    phrases: list[str]
    """The fact as a modifier of the garment's noun."""


class SizeWords(Section):
    label: str
    shoe_label: str
    label_aliases: list[str]
    """Abbreviations and other spellings that sellers type."""
    one_size: str
    one_size_aliases: list[str]


class Templates(Section):
    titles: list[str]
    openings: list[str]
    size_sentences: list[str]
    composition_sentences: list[str]
    condition_sentences: list[str]
    size_line: str
    material_line: str
    condition_line: str
    closings: list[str]
    hashtags: list[str]


class Language(Section):
    code: str
    locale: str
    forms: list[str]
    unknown_values: list[str]
    """What sellers type into a field that has no value, such as "no brand"."""
    templates: Templates
    size: SizeWords
    categories: dict[Category, CategoryWords]
    colours: dict[Colour, str]
    patterns: dict[Pattern, FactWords]
    conditions: dict[Condition, FactWords]
    departments: dict[Department, FactWords]
    fibres: dict[str, list[str]]
    """The name to write for each fibre, followed by other names that sellers type."""
    fibre_phrases: dict[str, str]
    """A modifier of the garment's noun, for the fibres that buyers search for."""


def resolve_language(tag: str) -> str:
    """Return the supported language code that a BCP 47 tag selects: "fr-BE" and "FR" both give "fr"."""
    code = re.split(r"[-_]", tag.strip().lower())[0]
    if code not in SUPPORTED_LANGUAGES:
        raise UnsupportedLanguageError(
            f"Unsupported language {tag!r}: expected one of {', '.join(SUPPORTED_LANGUAGES)}"
        )
    return code


@cache
def load_language(code: str) -> Language:
    content = (LANGUAGE_DIRECTORY / f"{code}.toml").read_text(encoding="utf-8")
    return Language(code=code, **tomllib.loads(content))


def load_all_languages() -> list[Language]:
    return [load_language(code) for code in SUPPORTED_LANGUAGES]
