"""Evidence that a set of photos is exactly one garment, regardless of their order."""

import numpy as np

from ai.grouping.parameters import Features
from ai.network.arrays import Array

# Bounds the penalty of a group of close-ups: some garments really have no whole view.
MIN_WHOLE_VIEW_EVIDENCE = 0.001


def compute_group_features(groups: Array, affinities: Array, whole_probabilities: Array) -> Features:
    """Return each feature's value for each row of `groups`, from the log-likelihood ratios of the pairs of photos.

    The pairs of a group are far from independent. Each photo therefore adds a mean affinity and not a sum: a whole view
    with the other whole views, and a close-up both with the whole views and with the other close-ups.
    """
    members = groups.astype(float)
    is_present = groups.any(axis=1)
    whole_views = members * whole_probabilities
    close_ups = members - whole_views
    whole_view_means = _average_affinities(whole_views, affinities)
    return {
        "bias": is_present.astype(float),
        "whole_view_affinity": np.vecdot(whole_views, whole_view_means),
        "mixed_view_affinity": np.vecdot(close_ups, whole_view_means),
        "close_up_affinity": np.vecdot(close_ups, _average_affinities(close_ups, affinities)),
        "has_whole_view": is_present * np.log(np.clip(members @ whole_probabilities**2, MIN_WHOLE_VIEW_EVIDENCE, 1)),
    }


def _average_affinities(member_weights: Array, affinities: Array) -> Array:
    """For each row of `member_weights`, return each photo's mean affinity to the members. Its own counts as 0."""
    sums = member_weights @ (affinities - np.diag(np.diag(affinities)))
    return np.asarray(sums / np.maximum(member_weights.sum(axis=1, keepdims=True), 1))
