import pytest

from ai.grouping.brand_conflicts import find_brand_conflicts
from ai.taxonomy import View
from tests.support.analyses import create_analysis


@pytest.mark.parametrize(
    ("first_text", "second_text", "expected"),
    [
        ("ZARA", "MANGO", 1),
        ("ZARA", "Zara", 0),
        ("RALPH LAUREN", "POLO RALPH LAUREN", 0),
        ("ZARA", "MADE IN CHINA", 0),
    ],
)
def test_only_unrelated_brands_conflict(first_text, second_text, expected):
    analyses = [create_analysis(View.LABEL, texts=[text]) for text in (first_text, second_text)]

    assert find_brand_conflicts(analyses).tolist() == [[0, expected], [expected, 0]]
