"""The most probable partition of a batch, given its photos' appearance, text, capture times and order."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from ai.grouping.certainty import compute_certainties
from ai.grouping.evidence import Evidence, collect_evidence
from ai.grouping.group_features import compute_group_features
from ai.grouping.group_sizes import SizePrior
from ai.grouping.initial_partitions import cluster_around_whole_views, split_into_runs
from ai.grouping.parameters import GroupingParameters, Weights, apply_weights
from ai.grouping.search import ScoreTerm, optimise_partition, score_partition
from ai.grouping.sequence import SequenceLikelihood
from ai.grouping.times import sort_by_time
from ai.network.arrays import Array
from ai.results import AnalysedPhoto

# A second order gives two similar garments a second chance to be neighbours, so it has to fit clearly better.
MIN_TIME_ORDER_GAIN = 5.0
# Trying the groups of more photos takes longer, and finds no better partition.
SEARCH_NEIGHBOUR_COUNT = 4
# Many unlikely edits add up, so a certainty needs more. The limit bounds the memory for a directory of 300 photos.
CERTAINTY_NEIGHBOUR_COUNT = 30


@dataclass(frozen=True)
class ScoredGroup:
    photo_indexes: list[int]
    """In the order in which the photos were most likely taken."""
    certainty: float


@dataclass(frozen=True)
class GroupLikelihood:
    """The evidence that is a plain sum over the groups: appearance, capture times and sizes."""

    evidence: Evidence
    group_weights: Weights

    def compute_statistics(self, groups: Array) -> Array:
        features = compute_group_features(groups, self.evidence.affinities, self.evidence.whole_probabilities)
        pair_score_sums = np.vecdot(groups @ np.triu(self.evidence.pair_scores), groups)
        return np.asarray(apply_weights(self.group_weights, features) + pair_score_sums)

    def compute_score(self, totals: Array) -> Array:
        return totals


def find_groups(photos: Sequence[AnalysedPhoto], parameters: GroupingParameters) -> list[ScoredGroup]:
    """Try the given order and that of the capture times: a seller can pick a tidy camera roll in any order."""
    if not photos:
        return []
    evidence = collect_evidence(photos, parameters)
    picked_order, time_order = list(range(len(photos))), sort_by_time([photo.captured_at for photo in photos])
    score, groups = _group_in_order(evidence, picked_order, parameters.group_weights)
    if time_order == picked_order:
        return groups
    time_order_score, time_order_groups = _group_in_order(evidence, time_order, parameters.group_weights)
    return time_order_groups if time_order_score > score + MIN_TIME_ORDER_GAIN else groups


def _group_in_order(evidence: Evidence, order: list[int], group_weights: Weights) -> tuple[float, list[ScoredGroup]]:
    """Return the best partition's score and groups, assuming that the photos were taken in `order`."""
    evidence = evidence.reorder_photos(order)
    terms: list[ScoreTerm] = [
        GroupLikelihood(evidence, group_weights),
        SequenceLikelihood(evidence.whole_probabilities),
        SizePrior(),
    ]
    is_neighbour = _find_neighbours(evidence, SEARCH_NEIGHBOUR_COUNT)
    partitions = [
        optimise_partition(terms, create_initial_partition(evidence), is_neighbour)
        for create_initial_partition in (split_into_runs, cluster_around_whole_views)
    ]
    partition = max(partitions, key=lambda candidate: score_partition(terms, candidate))
    certainties = compute_certainties(terms, partition, _find_neighbours(evidence, CERTAINTY_NEIGHBOUR_COUNT))
    groups = [
        ScoredGroup(np.compress(members, order).tolist(), certainty)
        for members, certainty in zip(partition, certainties.tolist(), strict=True)
    ]
    return score_partition(terms, partition), groups


def _find_neighbours(evidence: Evidence, similar_photo_count: int) -> Array:
    """Mark in each photo's row the photos that are most similar to it, and those before and after it."""
    ranks = (-evidence.affinities - evidence.pair_scores).argsort(axis=1).argsort(axis=1)
    indexes = np.arange(len(ranks))
    return np.asarray((ranks <= similar_photo_count) | (np.abs(np.subtract.outer(indexes, indexes)) == 1))
