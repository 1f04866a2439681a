"""Local search for the partition with the highest score.

A group is a row of booleans with one column for each photo, and a partition is a matrix of such rows.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Protocol

import numpy as np

from ai.network.arrays import Array

# Above rounding errors, so that the search cannot alternate between two partitions of equal score.
MIN_GAIN = 1e-6


class ScoreTerm(Protocol):
    """One summand of a partition's score. An edit changes two groups, so only their statistics are computed again."""

    def compute_statistics(self, groups: Array) -> Array:
        """Return the statistics of each row of `groups`. Those of an empty group are zero."""

    def compute_score(self, totals: Array) -> Array:
        """Score one or more partitions from the sum of their groups' statistics."""


@dataclass(frozen=True)
class Solution:
    partition: Array
    score: float
    margins: Array
    """For each group, the least score that is lost by an edit that changes it."""


class Edits:
    """Every move of one photo, or of a group's first or last photos, to another or a new group, merges included."""

    def __init__(self, partition: Array) -> None:
        self._groups = np.pad(partition, ((0, 1), (0, 0)))
        group_indexes = partition.argmax(axis=0)
        parts = _list_movable_parts(is_same_group=partition[group_indexes])
        part_sources = group_indexes[parts.argmax(axis=1)]
        self._remainders = partition[part_sources] & ~parts

        is_change = np.not_equal.outer(part_sources, np.arange(len(self._groups)))
        is_change[:, -1] = self._remainders.any(axis=1)
        self._part_indexes, self.target_indexes = np.nonzero(is_change)
        self.source_indexes = part_sources[self._part_indexes]
        self._new_targets = self._groups[self.target_indexes] | parts[self._part_indexes]

    def compute_changes(self, compute_statistics: Callable[[Array], Array]) -> Array:
        """Return each edit's change to the sum of the groups' statistics."""
        current = compute_statistics(self._groups)
        added = compute_statistics(self._remainders)[self._part_indexes] + compute_statistics(self._new_targets)
        return np.asarray(added - current[self.source_indexes] - current[self.target_indexes])

    def apply_edit(self, index: int) -> Array:
        groups = self._groups.copy()
        groups[self.source_indexes[index]] = self._remainders[self._part_indexes[index]]
        groups[self.target_indexes[index]] = self._new_targets[index]
        return np.compress(groups.any(axis=1), groups, axis=0)


def create_partition(group_ids: Array) -> Array:
    return np.asarray(np.equal.outer(np.unique(group_ids), group_ids))


def optimise_partition(terms: Sequence[ScoreTerm], partition: Array) -> Solution:
    """Apply the best edit to `partition` until none raises the score."""
    while True:
        edits = Edits(partition)
        score, edit_scores = 0.0, np.zeros(len(edits.target_indexes))
        for term in terms:
            totals = term.compute_statistics(partition).sum(axis=0)
            score += float(term.compute_score(totals))
            edit_scores += term.compute_score(totals + edits.compute_changes(term.compute_statistics))
        if not (edit_scores > score + MIN_GAIN).any():
            break
        partition = edits.apply_edit(int(edit_scores.argmax()))
    margins = np.full(len(partition) + 1, np.inf)
    np.minimum.at(margins, edits.source_indexes, score - edit_scores)
    np.minimum.at(margins, edits.target_indexes, score - edit_scores)
    return Solution(partition, score, margins[:-1])


def _list_movable_parts(is_same_group: Array) -> Array:
    """List each group's prefixes, suffixes and single photos, without duplicates."""
    prefixes, suffixes = np.tril(is_same_group), np.triu(is_same_group)
    has_predecessor, has_successor = prefixes.sum(axis=1) > 1, suffixes.sum(axis=1) > 1
    return np.vstack([prefixes, suffixes[has_predecessor], (prefixes & suffixes)[has_predecessor & has_successor]])
