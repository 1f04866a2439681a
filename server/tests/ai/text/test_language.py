import pytest

from ai.labels.fibre_shares import FIBRE_BY_WORD
from ai.taxonomy import Category, Colour, Condition, Department, Pattern
from ai.text import SUPPORTED_LANGUAGES, UnsupportedLanguageError, resolve_language
from ai.text.language import load_language
from ai.text.materials import find_fibre
from ai.text.templates import INFLECTION


@pytest.fixture(params=SUPPORTED_LANGUAGES)
def language_file(request):
    return load_language(request.param)


def list_strings(value):
    if isinstance(value, str):
        return [value]
    children = value.values() if isinstance(value, dict) else value
    return [string for child in children for string in list_strings(child)]


def test_eight_languages_are_supported():
    assert {"en", "fr", "de", "es", "it", "nl", "pl", "pt"} <= set(SUPPORTED_LANGUAGES)


@pytest.mark.parametrize(
    ("tag", "expected"), [("fr", "fr"), ("fr-BE", "fr"), ("PT-br", "pt"), ("de_AT", "de"), (" EN ", "en")]
)
def test_a_tag_selects_its_language(tag, expected):
    assert resolve_language(tag) == expected


@pytest.mark.parametrize("tag", ["sv", "french", "", "../en"])
def test_an_unsupported_tag_gets_an_error_that_lists_the_languages(tag):
    with pytest.raises(UnsupportedLanguageError, match="expected one of de, en"):
        resolve_language(tag)


@pytest.mark.parametrize(
    ("section", "expected_keys"),
    [
        ("categories", set(Category)),
        ("colours", set(Colour)),
        ("conditions", set(Condition)),
        ("departments", set(Department)),
        ("patterns", set(Pattern) - {Pattern.PLAIN}),
        ("fibres", set(load_language("en").fibres)),
    ],
)
def test_a_language_file_has_words_for_every_key(language_file, section, expected_keys):
    assert set(getattr(language_file, section)) == expected_keys


def test_every_noun_has_a_declared_form(language_file):
    assert {form for words in language_file.categories.values() for form in words.nouns.values()} <= set(
        language_file.forms
    )


def test_every_inflection_has_one_alternative_for_each_form(language_file):
    inflections = INFLECTION.findall(" ".join(list_strings(language_file.model_dump())))

    assert [inflection for inflection in inflections if len(inflection.split("|")) != len(language_file.forms)] == []


def test_no_fibre_name_means_another_fibre_in_another_language(language_file):
    assert [name for fibre, names in language_file.fibres.items() for name in names if find_fibre(name) != fibre] == []


def test_every_fibre_that_a_label_can_yield_has_a_name():
    assert set(FIBRE_BY_WORD.values()) <= set(load_language("en").fibres)
