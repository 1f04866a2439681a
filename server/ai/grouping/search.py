"""Local search for the partition with the highest score."""

from collections.abc import Sequence
from typing import Protocol

import numpy as np

from ai.grouping.partitions import Edits
from ai.network.arrays import Array

# Above rounding errors, so that the search cannot alternate between two partitions of equal score.
MIN_GAIN = 1e-6
# Scoring the edits takes most of the time, so each step applies all that reach this share of the best gain.
MIN_GAIN_RATIO = 0.4


class ScoreTerm(Protocol):
    """One summand of a partition's score. An edit changes two groups, so only their statistics are computed again."""

    def compute_statistics(self, groups: Array) -> Array:
        """Return the statistics of each row of `groups`. Those of an empty group are zero."""

    def compute_score(self, totals: Array) -> Array:
        """Score one or more partitions from the sum of their groups' statistics."""


def score_partition(terms: Sequence[ScoreTerm], partition: Array) -> float:
    return sum(float(term.compute_score(term.compute_statistics(partition).sum(axis=0))) for term in terms)


def compute_gains(terms: Sequence[ScoreTerm], partition: Array, edits: Edits) -> Array:
    """Return the change that each of `edits` makes to the score of `partition`."""
    gains = np.zeros(len(edits.target_indexes))
    for term in terms:
        totals = term.compute_statistics(partition).sum(axis=0)
        new_totals = totals + edits.compute_changes(term.compute_statistics)
        gains += term.compute_score(new_totals) - term.compute_score(totals)
    return gains


def optimise_partition(terms: Sequence[ScoreTerm], partition: Array, is_neighbour: Array) -> Array:
    """Apply the best edits to `partition` until none raises the score."""
    while True:
        edits = Edits(partition, is_neighbour)
        gains = compute_gains(terms, partition, edits)
        if not (gains > MIN_GAIN).any():
            return partition
        best_indexes = np.argsort(-gains)[: np.count_nonzero(gains >= MIN_GAIN_RATIO * gains.max())]
        # Not every term is a sum over the groups, so edits that each raise the score can lower it together.
        candidates = edits.apply_edits(best_indexes[:1]), edits.apply_edits(best_indexes)
        partition = max(candidates, key=lambda candidate: score_partition(terms, candidate))
