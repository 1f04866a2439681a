import pytest

from ai.replies.facts import find_composition, find_measurements, translate_condition


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("Blue jeans. Made from 98% cotton and 2% elastane.", {"cotton": 98, "elastane": 2}),
        ("Matière : 100 % laine\nÉtat : bon", {"wool": 100}),
        ("Lining: 100% polyester. Shell: 100% wool.", {"wool": 100}),
        ("Lining 100% silk", {}),
        ("Contains 10% cashmere", {}),
        ("100% authentic", {}),
    ],
)
def test_only_a_complete_main_composition_is_a_fact(description, expected):
    assert find_composition(description) == expected


def test_measurements_are_quoted_in_the_sellers_words():
    description = 'Soft jumper, worn 2 times.\n- Pit to pit 52.5 cm\n- Length 26"\nSmoke-free home.'

    assert find_measurements(description) == 'Pit to pit 52.5 cm; Length 26"'


@pytest.mark.parametrize(("text", "expected"), [("Very good", "sehr gut"), ("Needs repair", "Needs repair")])
def test_condition_is_translated_only_when_it_is_known(text, expected):
    assert translate_condition(text, "de") == expected
