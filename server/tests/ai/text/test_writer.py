from collections import Counter
from dataclasses import replace

import pytest

from ai.results import ListingFacts
from ai.taxonomy import Category, Colour, Condition, Department
from ai.text import SUPPORTED_LANGUAGES, UnsupportedLanguageError, write_text

DRESS = ListingFacts(Condition.GOOD, category=Category.DRESS, colour=Colour.BLACK, brand="Zara", size="M")


def write_listing(language="en", variant=0, **changes):
    return write_text(replace(DRESS, **changes), language, variant)


@pytest.mark.parametrize(
    ("language", "category", "expected"),
    [
        ("en", Category.DRESS, "black dress"),
        ("fr", Category.DRESS, "Robe noire"),
        ("fr", Category.SHOES, "Chaussures noires"),
        ("de", Category.DRESS, "Schwarzes Kleid"),
        ("de", Category.SKIRT, "Schwarzer Rock"),
        ("es", Category.SKIRT, "Falda negra"),
        ("it", Category.JEANS, "Jeans neri"),
        ("nl", Category.SHIRT, "Zwart overhemd"),
        ("nl", Category.TROUSERS, "Zwarte broek"),
        ("pl", Category.TROUSERS, "Czarne spodnie"),
        ("pt", Category.TROUSERS, "Calças pretas"),
    ],
)
def test_the_colour_agrees_with_the_garment(language, category, expected):
    assert expected in write_listing(language, category=category).title


def test_an_unsupported_language_is_refused():
    with pytest.raises(UnsupportedLanguageError):
        write_listing("ja")


@pytest.mark.parametrize(
    ("brand", "expected"), [("TOMMY HILFIGER", "Tommy Hilfiger"), ("DKNY", "DKNY"), ("adidas", "adidas")]
)
def test_only_a_long_brand_in_capitals_changes_case_in_the_title(brand, expected):
    assert write_listing(brand=brand).title == f"{expected} black dress, size M"


def test_an_overlong_title_drops_the_colour_before_the_brand_and_size():
    brand = "Atelier " * 10 + "Sud"

    assert write_listing(brand=brand).title == f"{brand} dress, size M"


def test_a_title_with_few_facts_gains_the_condition():
    assert write_listing("fr", brand=None, size=None, colour=None).title == "Robe - en bon état général"


@pytest.mark.parametrize(("material", "is_expected"), [("100% silk", True), ("95% polyester, 5% silk", False)])
def test_the_title_names_a_fibre_only_when_the_whole_garment_is_made_of_it(material, is_expected):
    assert ("silk" in write_listing(material=material).title) == is_expected


@pytest.mark.parametrize(("category", "is_expected"), [(Category.JEANS, True), (Category.DRESS, False)])
def test_the_title_names_the_department_unless_the_garment_implies_it(category, is_expected):
    assert ("women's" in write_listing(category=category, department=Department.WOMEN).title) == is_expected


@pytest.mark.parametrize(
    ("category", "size", "expected"),
    [
        (Category.DRESS, "EU 38", "Zara taille EU 38"),
        (Category.DRESS, "Size: M", "Zara taille M"),
        (Category.DRESS, "Gr. 38", "Zara taille 38"),
        (Category.DRESS, "T38", "Zara taille 38"),
        (Category.DRESS, "Xl", "Zara taille XL"),
        (Category.DRESS, "5 - 6 years", "Zara taille 5 - 6 ans"),
        (Category.DRESS, "5-6 years", "Zara taille 5-6 ans"),
        (Category.DRESS, "12 Monate", "Zara taille 12 mois"),
        (Category.HAT, "ONE SIZE", "Zara taille unique"),
        (Category.HAT, "OS", "Zara taille unique"),
        (Category.HAT, "Size: one size", "Zara taille unique"),
        (Category.SHOES, "UK 6", "Zara pointure UK 6"),
    ],
)
def test_the_size_is_written_in_the_language(category, size, expected):
    assert write_listing("fr", category=category, size=size).title.replace("\N{NO-BREAK SPACE}", " ").endswith(expected)


@pytest.mark.parametrize("typed", ["", "  ", "-", "N/A", "No brand", "unbekannt"])
def test_a_field_that_states_no_value_reads_as_an_unknown_one(typed):
    assert write_listing(brand=typed, size=typed, material=typed) == write_listing(brand=None, size=None)


def test_template_syntax_in_a_field_stays_text():
    assert "{size} [a|b] <c>" in write_listing(brand="{size} [a|b] <c>").description


def test_the_seller_note_is_kept_as_typed():
    note = "Small mark on the hem.\nLength: 92 cm"

    assert f"\n\n{note}" in write_listing("de", seller_note=note).description


def test_a_sentence_about_the_condition_keeps_its_noun():
    descriptions = [write_listing("de", variant).description for variant in range(20)]

    assert any("Das Kleid ist" in description for description in descriptions)


def test_hashtags_combine_the_known_facts():
    assert write_listing("fr").hashtags == ["zara", "robe", "robenoire", "robezara", "noir"]


def test_the_synonym_that_real_titles_use_most_is_chosen_most():
    nouns = Counter(write_listing(variant=variant, category=Category.SWEATER).hashtags[1] for variant in range(50))

    assert nouns["jumper"] > 3 * nouns["sweater"]


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_twenty_identical_garments_get_varied_descriptions(language):
    assert len({write_listing(language, variant).description for variant in range(20)}) >= 18
