import pytest

from ai.labels.readings import read_labels
from tests.ai.labels.photos import create_photo


@pytest.mark.parametrize("text", ["$49.90", "29,95 €", "EUR 29,95", "£25", "4 006381 333931", "Tag must be attached"])
def test_price_barcode_number_or_terms_of_return_indicate_a_hang_tag(text):
    assert read_labels([create_photo(text)]).has_hang_tag


@pytest.mark.parametrize("text", ["4006381333932", "EUR 38", "EUR 42.5", "STYLE $25 B"])
def test_text_of_a_sewn_label_indicates_no_hang_tag(text):
    assert not read_labels([create_photo(text)]).has_hang_tag
