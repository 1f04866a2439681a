"""Local search for the partition with the highest score.

A group is a row of booleans with one column for each photo, and a partition is a matrix of such rows.
"""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Protocol

import numpy as np

from ai.network.arrays import Array

# Above rounding errors, so that the search cannot alternate between two equal partitions.
MIN_GAIN = 1e-6


class PartitionModel(Protocol):
    def compute_statistics(self, groups: Array) -> Array:
        """Return one row of statistics for each group. An empty group has zeros."""

    def compute_score(self, totals: Array) -> Array:
        """Score one or more partitions from the sum of their groups' statistics."""


@dataclass(frozen=True)
class Edits:
    """Edit `i` moves photos between two groups, which become `new_sources[i]` and `new_targets[i]`."""

    groups: Array
    """The partition before any edit, and a last, empty group that is the target of splits."""
    source_indexes: Array
    target_indexes: Array
    new_sources: Array
    new_targets: Array

    def apply(self, index: int) -> Array:
        groups = self.groups.copy()
        groups[self.source_indexes[index]] = self.new_sources[index]
        groups[self.target_indexes[index]] = self.new_targets[index]
        return np.compress(groups.any(axis=1), groups, axis=0)

    def compute_changes(self, compute_statistics: Callable[[Array], Array]) -> Array:
        """Return each edit's change to the sum of the groups' statistics."""
        current = compute_statistics(self.groups)
        removed = current[self.source_indexes] + current[self.target_indexes]
        changes: Array = compute_statistics(self.new_sources) + compute_statistics(self.new_targets) - removed
        return changes


def create_partition(group_ids: Array) -> Array:
    return np.equal.outer(np.unique(group_ids), group_ids)


def list_edits(partition: Array) -> Edits:
    """List every move of a photo, or of a group's first or last photos, to another group. This includes merges."""
    groups = np.pad(partition, ((0, 1), (0, 0)))
    group_indexes = groups.argmax(axis=0)
    is_same_group = groups[group_indexes]
    parts = np.unique(
        np.vstack([np.eye(len(group_indexes), dtype=bool), np.tril(is_same_group), np.triu(is_same_group)]), axis=0
    )
    part_sources = group_indexes[parts.argmax(axis=1)]
    is_change = np.not_equal.outer(part_sources, np.arange(len(groups)))
    is_change[:, -1] = (parts != groups[part_sources]).any(axis=1)
    part_indexes, targets = np.nonzero(is_change)
    moved, sources = parts[part_indexes], part_sources[part_indexes]
    return Edits(groups, sources, targets, groups[sources] & ~moved, groups[targets] | moved)


@dataclass(frozen=True)
class Solution:
    partition: Array
    score: float
    margins: Array
    """For each group, the least score that is lost by an edit that changes it."""


def optimise_partition(model: PartitionModel, partition: Array) -> Solution:
    """Apply the best edit to `partition` until none raises the score."""
    while True:
        totals = model.compute_statistics(partition).sum(axis=0)
        score = float(model.compute_score(totals))
        edits = list_edits(partition)
        gains = model.compute_score(totals + edits.compute_changes(model.compute_statistics)) - score
        if not (gains > MIN_GAIN).any():
            break
        partition = edits.apply(int(gains.argmax()))
    margins = np.full(len(edits.groups), np.inf)
    np.minimum.at(margins, edits.source_indexes, -gains)
    np.minimum.at(margins, edits.target_indexes, -gains)
    return Solution(partition, score, margins[:-1])
