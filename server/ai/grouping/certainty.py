"""How likely each group of the best partition is to hold exactly one garment's photos."""

from collections.abc import Sequence

import numpy as np

from ai.grouping.partitions import Edits
from ai.grouping.search import ScoreTerm, compute_gains
from ai.network.arrays import Array

# A wrong split or merge leaves an unusually small or large group. Values from 3 to 6 rank the groups equally well.
LOG_SIZE_RATIO_PENALTY = 4.0


def compute_certainties(terms: Sequence[ScoreTerm], partition: Array, is_neighbour: Array | None = None) -> Array:
    """Return each group's log-odds against the edits that change it, less a penalty for an unusual size."""
    edits = Edits(partition, is_neighbour)
    gains = compute_gains(terms, partition, edits)
    edit_log_odds = np.full(len(partition) + 1, -np.inf)
    np.logaddexp.at(edit_log_odds, edits.source_indexes, gains)
    np.logaddexp.at(edit_log_odds, edits.target_indexes, gains)
    sizes = partition.sum(axis=1)
    return np.asarray(-edit_log_odds[:-1] - LOG_SIZE_RATIO_PENALTY * np.abs(np.log(sizes / sizes.mean())))
