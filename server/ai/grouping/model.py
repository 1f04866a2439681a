"""The most probable partition of a batch, given its photos' appearance, text, capture times and order."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from ai.grouping.framing import estimate_whole_probabilities
from ai.grouping.group_features import compute_group_features, sum_pairs
from ai.grouping.group_sizes import SizePrior
from ai.grouping.initial_partitions import cluster_around_whole_views, split_into_runs
from ai.grouping.pair_features import compute_pair_features
from ai.grouping.parameters import GroupingParameters, Weights, apply_weights
from ai.grouping.search import ScoreTerm, Solution, optimise_partition
from ai.grouping.sequence import SequenceLikelihood
from ai.grouping.size_conflicts import score_size_conflicts
from ai.grouping.times import score_time_gaps
from ai.network.arrays import Array
from ai.results import AnalysedPhoto


@dataclass(frozen=True)
class GroupLikelihood:
    """The evidence that is a plain sum over the groups: appearance, capture times and sizes."""

    affinities: Array
    whole_probabilities: Array
    pair_scores: Array
    """Independent evidence, which is summed over a group's pairs. The affinities are averaged."""
    group_weights: Weights

    def compute_statistics(self, groups: Array) -> Array:
        features = compute_group_features(groups, self.affinities, self.whole_probabilities)
        return np.asarray(apply_weights(self.group_weights, features) + sum_pairs(groups, self.pair_scores))

    def compute_score(self, totals: Array) -> Array:
        return totals


def find_best_partition(photos: Sequence[AnalysedPhoto], parameters: GroupingParameters) -> Solution:
    analyses = [photo.analysis for photo in photos]
    whole_probabilities = estimate_whole_probabilities(analyses, parameters.framing_weights)
    pair_features = compute_pair_features(analyses, whole_probabilities, parameters.descriptor_means)
    affinities = apply_weights(parameters.pair_weights, pair_features)
    pair_scores = score_time_gaps([photo.captured_at for photo in photos]) + score_size_conflicts(analyses)
    terms: list[ScoreTerm] = [
        GroupLikelihood(affinities, whole_probabilities, pair_scores, parameters.group_weights),
        SequenceLikelihood(whole_probabilities),
        SizePrior(),
    ]
    return max(
        optimise_partition(terms, split_into_runs(affinities + pair_scores, whole_probabilities)),
        optimise_partition(terms, cluster_around_whole_views(affinities, whole_probabilities)),
        key=lambda solution: solution.score,
    )
