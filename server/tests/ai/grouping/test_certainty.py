import numpy as np
import pytest

from ai.grouping.certainty import compute_certainties
from ai.grouping.partitions import create_partition


class PairScores:
    """Adds 10 for each pair of equal letters in a group, and -10 for each other pair. "?" adds nothing."""

    def __init__(self, letters):
        is_known = np.array([letter != "?" for letter in letters])
        self.scores = np.where(np.equal.outer(list(letters), list(letters)), 10, -10) * np.outer(is_known, is_known)

    def compute_statistics(self, groups):
        return np.vecdot(groups @ np.triu(self.scores, 1), groups)

    def compute_score(self, totals):
        return totals


def list_certainties(*groups):
    partition = create_partition(np.repeat(range(len(groups)), list(map(len, groups))))
    return compute_certainties([PairScores("".join(groups))], partition).tolist()


def test_each_equally_good_edit_lowers_the_certainty():
    # Each "?" can join the other group or a new one. Three of those four edits change each group.
    assert list_certainties("a?a", "b?b") == pytest.approx([-np.log(3)] * 2, abs=0.01)


def test_group_of_an_unusual_size_is_less_certain():
    among_small_groups, among_large_groups = list_certainties("aa", "bb")[0], list_certainties("aa", "bbbbbb")[0]

    assert among_large_groups < among_small_groups - 1
