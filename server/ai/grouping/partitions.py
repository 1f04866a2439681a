"""A group is a row of booleans with one column for each photo, and a partition is a matrix of such rows."""

from collections.abc import Callable

import numpy as np

from ai.network.arrays import Array


def create_partition(group_ids: Array) -> Array:
    return np.asarray(np.equal.outer(np.unique(group_ids), group_ids))


class Edits:
    """Every move of one photo, or of a group's first or last photos, to another or a new group, merges included.

    `source_indexes` and `target_indexes` hold each edit's groups. The new group has the index `len(partition)`.
    """

    def __init__(self, partition: Array, is_neighbour: Array | None = None) -> None:
        """With the photo-by-photo matrix `is_neighbour`, photos join only a group with one of their neighbours."""
        self._groups = np.pad(partition, ((0, 1), (0, 0)))
        group_indexes = partition.argmax(axis=0)
        parts = _list_movable_parts(is_same_group=partition[group_indexes])
        part_sources = group_indexes[parts.argmax(axis=1)]
        self._remainders = partition[part_sources] & ~parts

        is_edit = np.not_equal.outer(part_sources, np.arange(len(self._groups)))
        if is_neighbour is not None:
            is_edit &= parts @ (is_neighbour @ self._groups.T)
        is_edit[:, -1] = self._remainders.any(axis=1)
        self._part_indexes, self.target_indexes = np.nonzero(is_edit)
        self.source_indexes = part_sources[self._part_indexes]
        self._new_targets = self._groups[self.target_indexes] | parts[self._part_indexes]

    def compute_changes(self, compute_statistics: Callable[[Array], Array]) -> Array:
        """Return each edit's change to the sum of the groups' statistics."""
        statistics = compute_statistics(np.vstack([self._groups, self._remainders, self._new_targets]))
        current, remainders, new_targets = np.split(statistics, np.cumsum([len(self._groups), len(self._remainders)]))
        added = remainders[self._part_indexes] + new_targets
        return np.asarray(added - current[self.source_indexes] - current[self.target_indexes])

    def apply_edits(self, indexes: Array) -> Array:
        """Return the partition after the edits at `indexes`. An edit of a group that has changed is skipped."""
        groups = self._groups.copy()
        is_changed = np.zeros(len(groups), dtype=bool)
        for index in indexes:
            group_indexes = [self.source_indexes[index], self.target_indexes[index]]
            if not is_changed[group_indexes].any():
                groups[group_indexes] = self._remainders[self._part_indexes[index]], self._new_targets[index]
                is_changed[group_indexes] = True
        return np.compress(groups.any(axis=1), groups, axis=0)


def _list_movable_parts(is_same_group: Array) -> Array:
    """List each group's prefixes, suffixes and single photos, without duplicates."""
    prefixes, suffixes = np.tril(is_same_group), np.triu(is_same_group)
    has_predecessor, has_successor = prefixes.sum(axis=1) > 1, suffixes.sum(axis=1) > 1
    return np.vstack([prefixes, suffixes[has_predecessor], (prefixes & suffixes)[has_predecessor & has_successor]])
