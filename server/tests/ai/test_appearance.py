import pytest

from ai.appearance import classify_appearance
from ai.results import Appearance
from ai.taxonomy import Category, Colour, Pattern, View
from tests.support.analyses import create_analysis, create_probabilities


@pytest.mark.parametrize("photo_count", [0, 2])
def test_item_without_a_garment_has_empty_fields(photo_count):
    assert classify_appearance([create_analysis(has_garment=False)] * photo_count) == Appearance()


def test_one_whole_view_outweighs_the_colour_of_several_close_ups():
    whole_view = create_analysis(colour_probabilities=create_probabilities(Colour.BLACK))
    label = create_analysis(View.LABEL, colour_probabilities=create_probabilities(Colour.GREY))

    assert classify_appearance([label, label, label, whole_view]).colour is Colour.BLACK


def test_plausible_hue_is_preferred_to_a_slightly_likelier_grey():
    analysis = create_analysis(colour_probabilities={Colour.GREY: 0.6, Colour.LIGHT_BLUE: 0.4})

    assert classify_appearance([analysis]).colour is Colour.LIGHT_BLUE


def test_confident_whole_view_decides_the_category():
    front = create_analysis(category_probabilities=create_probabilities(Category.SHIRT, 0.9))
    back = create_analysis(category_probabilities=create_probabilities(Category.SWEATER, 0.4))

    assert classify_appearance([back, front]).category is Category.SHIRT


def test_category_that_one_whole_view_rules_out_loses_to_one_that_both_allow():
    front = create_analysis(category_probabilities={Category.JACKET: 0.7, Category.HOODIE: 0.3, Category.SWEATER: 0})
    back = create_analysis(category_probabilities={Category.JACKET: 0, Category.HOODIE: 0.3, Category.SWEATER: 0.7})

    assert classify_appearance([front, back]).category is Category.HOODIE


@pytest.mark.parametrize("view", list(View))
def test_picture_without_a_clear_outline_or_text_gives_empty_fields(view):
    assert classify_appearance([create_analysis(view, mask_uncertainty=0.5)]) == Appearance()


def test_legible_label_alone_gives_a_colour_but_no_category():
    appearance = classify_appearance([create_analysis(View.LABEL, texts=["100% wool"])])

    assert (appearance.colour, appearance.category) == (Colour.BLACK, None)


@pytest.mark.parametrize(("probability", "expected"), [(0.9, Pattern.STRIPED), (0.5, None)])
def test_pattern_is_stated_only_when_it_is_probable(probability, expected):
    analysis = create_analysis(pattern_probabilities=create_probabilities(Pattern.STRIPED, probability))

    assert classify_appearance([analysis]).pattern is expected
