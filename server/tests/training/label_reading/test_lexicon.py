import pytest

from training.label_reading.lexicon import build_lexicon


def create_row(name, listing_count):
    return {"brand": name, "listing_count": str(listing_count), "catalogue_item_count": "0", "is_shop_chain": "0"}


def test_most_listed_spelling_names_the_brand():
    assert build_lexicon([create_row("levis", 5), create_row("Levi's", 5000)])["levis"].name == "Levi's"


@pytest.mark.parametrize(
    "name", ["Vintage", "Made in Italy", "sans marque", "French Chore Jacket Mens Large Workwear Canvas Shirt"]
)
def test_value_that_names_no_brand_is_dropped(name):
    assert build_lexicon([create_row(name, 5000)]) == build_lexicon([])


def test_licensed_name_is_less_popular_than_an_equally_listed_maker():
    lexicon = build_lexicon([create_row("Nirvana", 5000), create_row("Marlowen", 5000)])

    assert lexicon["nirvana"].popularity < lexicon["marlowen"].popularity


def test_range_of_an_alias_names_the_brand():
    assert build_lexicon([create_row("Mango", 50000), create_row("MNG Jeans", 5)])["mngjeans"].name == "Mango"
