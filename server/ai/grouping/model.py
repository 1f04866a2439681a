"""The score of a partition: the sum of the log-likelihoods from appearance, capture times and order."""

from collections.abc import Sequence

import numpy as np

from ai.grouping.group_features import compute_group_features, sum_pairs
from ai.grouping.pair_features import compute_pair_features, get_whole_probabilities
from ai.grouping.parameters import GroupingParameters, apply_weights
from ai.grouping.sequence import compute_sequence_statistics, score_sequence
from ai.grouping.times import score_time_gaps
from ai.network.arrays import Array
from ai.results import AnalysedPhoto


class BatchModel:
    def __init__(self, photos: Sequence[AnalysedPhoto], parameters: GroupingParameters) -> None:
        analyses = [photo.analysis for photo in photos]
        self.affinities = apply_weights(parameters.pair_weights, compute_pair_features(analyses))
        self.time_scores = score_time_gaps([photo.captured_at for photo in photos])
        self._whole_probabilities = get_whole_probabilities(analyses)
        self._group_weights = parameters.group_weights

    def compute_statistics(self, groups: Array) -> Array:
        features = compute_group_features(groups, self.affinities, self._whole_probabilities)
        scores = apply_weights(self._group_weights, features) + sum_pairs(groups, self.time_scores)
        return np.column_stack([scores, compute_sequence_statistics(groups, self._whole_probabilities)])

    def compute_score(self, totals: Array) -> Array:
        return np.asarray(totals[..., 0] + score_sequence(totals[..., 1:]))
