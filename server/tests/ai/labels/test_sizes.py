import pytest

from ai.labels.readings import read_labels
from ai.taxonomy import View
from tests.ai.labels.photos import create_photo, get_filled_value


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        (["M"], "M"),
        (["ZARA", "XS"], "XS"),
        (["X-LARGE"], "XL"),
        (["2XL"], "XXL"),
        (["S/M"], "S/M"),
        (["L/G/G", "175/96A"], "L"),
        (["SIP"], "S"),
        (["XL/TG"], "XL"),
        (["L/TG"], "TG / XL"),
        (["EG (34)"], "EG / XL"),
        (["SIZEXL"], "XL"),
        (["TALLA10"], "10"),
        (["TG. 44"], "44"),
        (["TG. M"], "M"),
        (["T-44"], "44"),
        (["MARLOWEN", "T.3"], "3"),
        (["EU S", "US XS"], "S"),
        (["UK 16 EUR 44", "Medium"], "EU 44"),
        (["IT 3B EU 75B"], "EU 75B"),
        (["4 ans", "4 yrs"], "4 ans"),
        (["Up to 3 mths"], "3 mths"),
        (["134/140"], "134/140"),
        (["3/6 M"], "3/6M"),
        (["L - XL"], "L/XL"),
        (["TU", "MADE IN ITALY"], "One size"),
        (["Tu", "14"], "14"),
        (["T38"], "38"),
        (["COLOUR NAVY SIZE 12"], "12"),
        (["MADE IN CHINA M"], "M"),
        (["M MADE IN SRI LANKA"], "M"),
        (["HOLLISTER XS"], "XS"),
        (["EURM USAM MEX28"], "M"),
        (["EUR USA MEX", "MM28"], "M"),
        (["EUR USA MEX", "38 06 28"], "EU 38"),
        (["UK 10 EUR 38 US 6"], "EU 38"),
        (["UK10EU38"], "EU 38"),
        (["10 UK 38 EU"], "EU 38"),
        (["US;UK;EUR;CM", "9;8;42.5;27"], "EU 42.5"),
        (["US;UK;FR;JP", "9;8½;42 2/3;270"], "FR 42 2/3"),
        (["UK;12", "EUR;40", "US;8"], "EU 40"),
        (["UK 6 US M 7 EU 39"], "EU 39"),
        (["JP XL", "US L"], "L"),
        (["W32 L34"], "W32 / L34"),
        (["501 W 32 L 34"], "W32 / L34"),
        (["W 32;L 34"], "W32"),
        (["34x30"], "W34 / L30"),
        (["LOFT", "8/29R"], "8 / 29"),
        (["SIZE 10/140"], "10 / 140"),
        (["YLG/JG/G"], "L"),
        (["7 3/8"], "7 3/8"),
        (["1½-2Y"], "1½-2Y"),
        (["2X"], "2X"),
        (["PM"], "PM"),
        (["8P"], "8P"),
        (["34B"], "34B"),
        (["5-6 YEARS", "116 cm"], "5-6 years"),
        (["18M"], "18M"),
        (["CLARKS", "8.5M"], "8.5"),
        (["TAILLE UNIQUE"], "One size"),
    ],
)
def test_size_is_read_from_its_layout(rows, expected):
    assert get_filled_value(read_labels([create_photo(*rows)]).size) == expected


@pytest.mark.parametrize(
    "rows",
    [
        ["MACHINE WASH", "30"],
        ["DRY CLEAN", "P"],
        ["RN 54023", "CA 17897"],
        ["38% COTTON"],
        ["EUR 29,95"],
        ["H&M"],
        ["LEVI'S"],
        ["CHICO'S"],
        ["FOREVER", "21"],
        ["PETIT", "BATEAU"],
        ["MADE IN U.S.A."],
        ["LAVER A L'ENVERS"],
        ["MENOS DE 40 GRADOS"],
        ["08/2022"],
        ["SS26"],
        ["S20"],
        ["G402"],
        ["50m"],
    ],
)
def test_other_label_text_is_no_size(rows):
    assert get_filled_value(read_labels([create_photo(*rows)]).size) is None


def test_number_printed_on_the_garment_is_no_size():
    photo = create_photo(("TIGERS", 120), ("42", 300), view=View.WHOLE)

    assert read_labels([photo]).size is None


def test_number_in_a_grid_of_numbers_is_not_filled_in():
    photo = create_photo("10;11;12;13", "14;15;16", ("17", 70), "MARLOWEN")

    assert get_filled_value(read_labels([photo]).size) is None


def test_size_is_a_suggestion_when_two_labels_disagree():
    size = read_labels([create_photo("SIZE M"), create_photo("SIZE L")]).size

    assert not size.is_certain


def test_unclear_single_letter_beside_a_name_is_a_suggestion():
    size = read_labels([create_photo("MARLOWEN", "L", score=0.85)]).size

    assert (size.value, size.is_certain) == ("L", False)


def test_unclear_number_in_a_table_is_a_suggestion():
    size = read_labels([create_photo("EUR;USA", "38;6", score=0.88)]).size

    assert (size.value, size.is_certain) == ("EU 38", False)


def test_lone_letter_outside_a_label_view_is_a_suggestion():
    size = read_labels([create_photo("S", view=View.DETAIL)]).size

    assert (size.value, size.is_certain) == ("S", False)
