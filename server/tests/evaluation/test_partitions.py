import pytest

from ai.results import PhotoGroup
from evaluation.partitions import compare_groups


@pytest.mark.parametrize(
    ("groups", "expected"),
    [
        pytest.param([[3, 4], [0, 1, 2], [5]], (0, 3), id="correct"),
        pytest.param([[0, 1, 2, 3, 4], [5]], (2, 1), id="merged"),
        pytest.param([[0, 1], [2], [3, 4], [5]], (1, 2), id="split"),
        pytest.param([[0, 1], [2, 3, 4], [5]], (1, 1), id="one photo misplaced"),
    ],
)
def test_moved_photos_and_exact_groups_are_counted(groups, expected):
    counts = compare_groups([PhotoGroup(indexes, is_uncertain=False) for indexes in groups], list("aaabbc"))

    assert (counts.moved_photos, counts.exact_groups) == expected
