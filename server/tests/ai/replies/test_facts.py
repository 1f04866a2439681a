import pytest

from ai.replies.facts import find_measurements, translate_condition


def test_measurements_are_quoted_in_the_sellers_words():
    description = 'Soft jumper, worn 2 times.\n- Pit to pit 52.5 cm\n- Length 26"\nSmoke-free home.'

    assert find_measurements(description) == 'Pit to pit 52.5 cm; Length 26"'


@pytest.mark.parametrize("statement", ["Breite ca. 50 cm", "Length 26in", "Waist 30”"])
def test_measurement_is_found_as_people_type_it(statement):
    assert find_measurements(f"Worn once. {statement}.") == statement


def test_quoted_model_number_is_not_a_measurement():
    assert find_measurements('Classic "501" jeans.') == ""


@pytest.mark.parametrize(("text", "expected"), [("Very good", "sehr gut"), ("Needs repair", "Needs repair")])
def test_condition_is_translated_only_when_it_is_known(text, expected):
    assert translate_condition(text, "de") == expected
