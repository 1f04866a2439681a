"""Writes the size field in the listing's language. Size codes such as "M" or "EU 38" need no translation."""

import re
from functools import cache

from babel.units import format_unit

from ai.normalization import normalize_key
from ai.taxonomy import Category
from ai.text.language import Language, load_all_languages

AGE_SIZE = re.compile(r"(?P<range_start>[0-9]{1,2} ?[-\N{EN DASH}/] ?)?(?P<age>[0-9]{1,2}) ?(?P<unit>\w+)")
LETTER_SIZE = re.compile(r"[2-9]x[sl]|x*[sl]|m", re.IGNORECASE)
# One number for each plural form. Polish has three: "1 rok", "2 lata" and "5 lat".
PLURAL_FORM_EXAMPLES = (1, 2, 5)


def get_size_values(size: str, category: Category, language: Language) -> dict[str, str]:
    """Return the values of the placeholders `size` ("taille M"), `size_label` ("taille") and `size_value` ("M")."""
    label = language.size.shoe_label if category == Category.SHOES else language.size.label
    value = compile_label_prefix().sub("", size)
    if normalize_key(size) in list_one_size_keys() or normalize_key(value) in list_one_size_keys():
        return {"size": language.size.one_size, "size_label": label, "size_value": language.size.one_size}
    value = value.upper() if LETTER_SIZE.fullmatch(value) else translate_age(value, language)
    return {"size": f"{label} {value}" if value else "", "size_label": label, "size_value": value}


@cache
def list_one_size_keys() -> set[str]:
    size_words = [language.size for language in load_all_languages()]
    return {normalize_key(name) for words in size_words for name in (words.one_size, *words.one_size_aliases)}


@cache
def compile_label_prefix() -> re.Pattern[str]:
    """Match the word for "size", in any language, that a seller typed before the value."""
    size_words = [language.size for language in load_all_languages()]
    labels = [label for words in size_words for label in (words.label, words.shoe_label, *words.label_aliases)]
    return re.compile(rf"^(?:{'|'.join(map(re.escape, labels))})(?:[ .:]+|(?=\d))", re.IGNORECASE)


def translate_age(size: str, language: Language) -> str:
    match = AGE_SIZE.fullmatch(size)
    if not match or not (unit := index_age_units().get(normalize_key(match["unit"]))):
        return size
    return (match["range_start"] or "") + format_unit(int(match["age"]), unit, locale=language.locale)


@cache
def index_age_units() -> dict[str, str]:
    """Map the words for years and months, in every language, to Babel's unit."""
    return {
        normalize_key(format_unit(age, unit, locale=language.locale)).removeprefix(str(age)): unit
        for language in load_all_languages()
        for unit in ("duration-year", "duration-month")
        for age in PLURAL_FORM_EXAMPLES
    }
