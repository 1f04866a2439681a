import pytest

from ai.replies.compositions import find_composition


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("Blue jeans. Made from 98% cotton and 2% elastane.", {"cotton": 98, "elastane": 2}),
        ("Matière : 100 % laine\nÉtat : bon", {"wool": 100}),
        ("No stains\n- 80% wool\n- 20% nylon", {"wool": 80, "polyamide": 20}),
    ],
)
def test_complete_composition_is_found(description, expected):
    assert find_composition(description) == expected


@pytest.mark.parametrize(
    "description", ["Lining: 100% polyester. Shell: 100% wool.", "Lining:\n100% polyester\nShell:\n100% wool"]
)
def test_lining_is_skipped(description):
    assert find_composition(description) == {"wool": 100}


@pytest.mark.parametrize(
    "description",
    ["Contains 10% cashmere", "100% authentic", "Not 100% wool", "No es 100% lana", "Polyester 100% silk feel"],
)
def test_doubtful_composition_is_not_a_fact(description):
    assert find_composition(description) == {}
