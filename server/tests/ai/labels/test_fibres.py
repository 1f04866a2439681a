import pytest

from ai.labels.readings import read_labels
from tests.ai.labels.photos import create_photo, get_filled_value, rotate_upside_down


@pytest.mark.parametrize(
    "rows",
    [
        pytest.param(["95% COTTON 5% ELASTANE"], id="one line"),
        pytest.param(["95%algodón", "5 % elastano"], id="Spanish"),
        pytest.param(["Baumwolle 95%", "Elasthan 5%"], id="fibre first"),
        pytest.param(["棉95%", "氨纶5%"], id="Chinese"),
        pytest.param(["95% CO 5% EA"], id="abbreviated"),
        pytest.param(["95% COTTON/COTON/", "KATOEN", "5% SPANDEX/ELASTAAN"], id="translated names"),
        pytest.param(["95% COTTON", "95% COTON", "5% ELASTANE", "5% ÉLASTHANNE"], id="translated shares"),
        pytest.param(["95;% COTTON", "5;% ELASTANE"], id="number in its own box"),
        pytest.param(["%95 PAMUK %5 ELASTAN"], id="Turkish"),
        pytest.param(["EXCLUSIVE OF TRIM", "95% COTTON 5% ELASTANE"], id="excluded trim"),
        pytest.param(["LONG SLEEVE TEE", "95% COTTON 5% ELASTANE"], id="part in the product's name"),
        pytest.param(["BODY;3", "95% COTTON 5% ELASTANE"], id="noise beside the part's name"),
        pytest.param(["95%COTTO", "5%SPANDE"], id="cut off"),
        pytest.param(["95% ORGANICCOTTON", "5% ELASIANE"], id="joined and misread"),
        pytest.param(["95% Boumwolle", "5% Elasthan"], id="misread word that contains another fibre"),
        pytest.param(["75% cotton", "20% recycled cotton", "5% elastane"], id="partly recycled"),
        pytest.param(["LINING: 100% POLYESTER", "SHELL: 95% COTTON 5% ELASTANE"], id="lining first"),
        pytest.param(["95% COTTON 5% ELASTANE", "100% POLYESTER"], id="unnamed second fabric"),
    ],
)
def test_main_fabric_is_read(rows):
    assert get_filled_value(read_labels([create_photo(*rows)]).fibres) == {"cotton": 95, "elastane": 5}


def test_american_fibre_names_become_european_ones():
    assert read_labels([create_photo("70% RAYON 30% NYLON")]).fibres.value == {"viscose": 70, "polyamide": 30}


@pytest.mark.parametrize("rows", [["DOUBLURE", "100% POLYESTER"], ["SHELL 2: 100% POLYESTER"], ["100% AUTHENTIC"]])
def test_label_without_a_main_fabric_gives_no_fibres(rows):
    assert read_labels([create_photo(*rows)]).fibres is None


@pytest.mark.parametrize(("text", "expected"), [("PURE NEW WOOL", {"wool": 100}), ("PURE COTTON FEEL", None)])
def test_pure_fibre_in_its_own_row_is_100_percent(text, expected):
    assert get_filled_value(read_labels([create_photo(text)]).fibres) == expected


def test_shares_below_100_percent_are_a_suggestion():
    fibres = read_labels([create_photo("80% WOOL")]).fibres

    assert (fibres.value, fibres.is_certain) == ({"wool": 80}, False)


def test_fabric_after_a_partly_hidden_one_is_a_suggestion():
    assert not read_labels([create_photo("20% WOOL", "100% POLYESTER")]).fibres.is_certain


def test_upside_down_label_is_read_from_its_own_top():
    photo = rotate_upside_down(create_photo("100% WOOL", "LINING", "100% VISCOSE"))

    assert get_filled_value(read_labels([photo]).fibres) == {"wool": 100}
