from itertools import product

import pytest

from ai.text import SUPPORTED_LANGUAGES, format_fibres
from ai.text.language import load_language
from ai.text.materials import translate_material


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "98% cotton, 2% elastane"),
        ("fr-BE", "98 % coton, 2 % élasthanne"),
        ("de", "98 % Baumwolle, 2 % Elasthan"),
        ("pl", "98% bawełna, 2% elastan"),
    ],
)
def test_a_composition_is_written_in_the_language_with_the_largest_share_first(language, expected):
    assert format_fibres({"elastane": 2, "cotton": 98}, language).split() == expected.split()


def test_a_fibre_without_a_translation_keeps_its_name():
    assert format_fibres({"vicuna": 100}, "it") == "100% vicuna"


@pytest.mark.parametrize("source", SUPPORTED_LANGUAGES)
def test_every_written_fibre_translates_into_every_language(source):
    for target, fibre in product(SUPPORTED_LANGUAGES, load_language(source).fibres):
        material = translate_material(format_fibres({fibre: 100}, source), load_language(target))

        assert material.text == format_fibres({fibre: 100}, target)


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("100% ALGODON", "100% cotton"),
        ("5%elasthanne 95 % coton", "95% cotton, 5% elastane"),
        ("Baumwolle 80 %, Wolle 20 %", "80% cotton, 20% wool"),
        ("Laine 70% Soie 30%", "70% wool, 30% silk"),
        ("60% coton et 40% polyester", "60% cotton, 40% polyester"),
        ("97,5% katoen", "97,5% cotton"),
        ("shell: 100% laine, lining: 100% soie", "shell: 100% wool, lining: 100% silk"),
        ("soft simili cuir", "soft faux leather"),
        ("tweed de la maison", "tweed de la maison"),
    ],
)
def test_known_fibre_names_in_typed_text_are_translated(typed, expected):
    assert translate_material(typed, load_language("en")).text == expected


def test_a_composition_in_a_sentence_has_a_conjunction():
    material = translate_material("60% wool, 30% silk, 10% linen", load_language("nl"))

    assert material.composition == "60% wol, 30% zijde en 10% linnen"


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("100% wool", "wool"),
        ("silk 100%", "silk"),
        ("Leder", "leather"),
        ("faux leather", "faux_leather"),
        ("30% wool", None),
        ("90% wool, 10% silk", None),
        ("wool blend", None),
    ],
)
def test_only_a_single_material_is_the_sole_fibre(typed, expected):
    assert translate_material(typed, load_language("en")).sole_fibre == expected
