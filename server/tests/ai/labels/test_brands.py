import pytest

from ai.labels.readings import read_labels
from ai.taxonomy import View
from tests.ai.labels.photos import create_photo, get_filled_value


def create_neck_label(*name_rows):
    return create_photo(*[(row, 110) if isinstance(row, str) else row for row in name_rows], "M", "MADE IN PORTUGAL")


@pytest.mark.parametrize(
    ("name_rows", "expected"),
    [
        pytest.param(["LEVIS"], "Levi's", id="lexicon spelling"),
        pytest.param(["ZARA WOMAN"], "Zara", id="range"),
        pytest.param(["MNG"], "Mango", id="alias"),
        pytest.param(["RIVERISLAND"], "River Island", id="joined"),
        pytest.param(["BERSHKR"], "Bershka", id="one misread letter"),
        pytest.param(["ZABA"], "Zara", id="one misread letter in a short popular name"),
        pytest.param(["STRADIVAR"], "Stradivarius", id="hidden end"),
        pytest.param(["HOLLISTERCALIFORNIA"], "Hollister", id="joined to its city"),
        pytest.param([("MAISON", 65), "MARLOWEN"], "Maison Marlowen", id="smaller first word"),
        pytest.param(["THE", "NORTH", "FACE"], "The North Face", id="three lines"),
        pytest.param(["PETIT", "BATEAU"], "Petit Bateau", id="first line is a size word"),
        pytest.param(["JR MARLOWEN"], "JR Marlowen", id="initials"),
        pytest.param(["C&A"], "C&A", id="letters of a size system"),
        pytest.param(["TU"], "TU", id="abbreviation of one size beside another size"),
        pytest.param(["MARLOWEN"], "Marlowen", id="unlisted"),
        pytest.param(["M A R L O W EN"], "Marlowen", id="letter-spaced"),
        pytest.param(["MARLOWEN", ("PARIS", 50)], "Marlowen", id="city below"),
        pytest.param(["MARLOWEN", ("made to wander", 45)], "Marlowen", id="tagline below"),
        pytest.param(["HOLLIS", "VERDANT"], "Hollis Verdant", id="unlisted on two lines"),
        pytest.param(["DORTELLE"], "Dortelle", id="clear reading one letter from a rare brand"),
        pytest.param(["MANGO HARBOUR"], "Mango Harbour", id="listed word in a longer name"),
    ],
)
def test_brand_is_read_from_a_neck_label(name_rows, expected):
    assert get_filled_value(read_labels([create_neck_label(*name_rows)]).brand) == expected


@pytest.mark.parametrize(
    "rows",
    [
        ["DRY CLEAN", "ONLY"],
        ["KEEP AWAY FROM FIRE"],
        ["MADE IN", "BANGLADESH"],
        [("FASHION", 110), "S"],
        ["US;S", "CA;P", "MX;CH"],
        ["TU", "MADE IN ITALY"],
        ["NB"],
        ["MS", "100% KAPAS"],
        [("VERA PELLE", 110), "38"],
        ["100% COTTON", "Lavar con colores similares", "RN 12345"],
    ],
)
def test_label_without_a_name_gives_no_brand(rows):
    assert get_filled_value(read_labels([create_photo(*rows)]).brand) is None


def test_cut_off_unlisted_name_is_completed_from_another_photo():
    photos = [create_neck_label("MARLOWE"), create_photo(("MARLOWEN", 30), view=View.DETAIL)]

    assert get_filled_value(read_labels(photos).brand) == "Marlowen"


def test_unlisted_name_with_a_doubtful_letter_is_a_suggestion():
    brand = read_labels([create_photo(("MARLOWEN", 110), score=0.95)]).brand

    assert (brand.value, brand.is_certain) == ("Marlowen", False)


def test_slogan_print_is_no_brand():
    photo = create_photo(("WANDERLUST", 140), view=View.WHOLE)

    assert get_filled_value(read_labels([photo, photo]).brand) is None


def test_band_print_is_no_brand():
    photo = create_photo(("NIRVANA", 140), view=View.WHOLE)

    assert get_filled_value(read_labels([photo, photo]).brand) is None


def test_print_with_a_smaller_second_line_is_no_brand():
    photo = create_photo(("HARVARD", 130), ("UNIVERSITY", 55), view=View.WHOLE)

    assert get_filled_value(read_labels([photo, photo]).brand) is None


def test_logo_print_of_a_popular_brand_is_read():
    assert get_filled_value(read_labels([create_photo(("adidas", 140), view=View.WHOLE)]).brand) == "adidas"


def test_unlisted_name_on_a_label_outranks_a_listed_print():
    photos = [create_photo(("METALLICA", 140), view=View.WHOLE), create_neck_label("MARLOWEN")]

    assert read_labels(photos).brand.value == "Marlowen"


def test_web_address_on_a_care_label_names_the_brand():
    photo = create_photo("100% COTTON", "MACHINE WASH", "www.pullandbear.com")

    assert get_filled_value(read_labels([photo]).brand) == "Pull & Bear"


def test_crop_shows_the_label_when_a_print_has_the_same_name():
    photos = [create_photo(("adidas", 140), view=View.WHOLE), create_neck_label("adidas")]

    assert read_labels(photos).brand.photo_index == 1
