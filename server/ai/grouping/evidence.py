"""What a batch's photos say about each other, regardless of their order."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from ai.grouping.framing import estimate_whole_probabilities
from ai.grouping.pair_features import compute_pair_features
from ai.grouping.parameters import GroupingParameters, apply_weights
from ai.grouping.size_conflicts import score_size_conflicts
from ai.grouping.times import score_time_gaps
from ai.network.arrays import Array
from ai.results import AnalysedPhoto


@dataclass(frozen=True)
class Evidence:
    whole_probabilities: Array
    affinities: Array
    """The log-likelihood ratio of "same garment" for each pair's appearance and text. A group averages them."""
    pair_scores: Array
    """The same for capture times and sizes. These are independent, so a group sums them."""

    def reorder_photos(self, order: list[int]) -> "Evidence":
        pairs = np.ix_(order, order)
        return Evidence(self.whole_probabilities[order], self.affinities[pairs], self.pair_scores[pairs])


def collect_evidence(photos: Sequence[AnalysedPhoto], parameters: GroupingParameters) -> Evidence:
    analyses = [photo.analysis for photo in photos]
    whole_probabilities = estimate_whole_probabilities(analyses, parameters.framing_weights)
    pair_features = compute_pair_features(analyses, whole_probabilities, parameters.descriptor_means)
    return Evidence(
        whole_probabilities,
        affinities=apply_weights(parameters.pair_weights, pair_features),
        pair_scores=score_time_gaps([photo.captured_at for photo in photos]) + score_size_conflicts(analyses),
    )
