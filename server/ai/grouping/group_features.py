"""Evidence that a set of photos is exactly one garment, regardless of their order."""

import numpy as np

from ai.grouping.parameters import Features
from ai.network.arrays import Array

# Bounds the penalty of a group of close-ups: some garments really have no whole view.
MIN_WHOLE_VIEW_EVIDENCE = 0.001


def compute_group_features(groups: Array, affinities: Array, whole_probabilities: Array) -> Features:
    """Return each feature's value for each row of `groups`, from the log-likelihood ratios of the pairs of photos.

    The pairs of a group are far from independent. Each photo but the first therefore adds one mean affinity: a whole
    view that of the pairs of whole views, and a close-up that of the other pairs.
    """
    members = groups.astype(float)
    sizes = members.sum(axis=1)
    is_present = np.sign(sizes)
    both_whole = np.outer(whole_probabilities, whole_probabilities)
    whole_counts = np.maximum(members @ whole_probabilities, 1)
    close_up_means = sum_pairs(members, affinities * (1 - both_whole)) / np.maximum(
        sum_pairs(members, 1 - both_whole), 1
    )
    return {
        "bias": is_present,
        "whole_view_affinity": sum_pairs(members, affinities * both_whole) * 2 / whole_counts,
        "close_up_affinity": close_up_means * (sizes - whole_counts),
        "has_whole_view": is_present * np.log(np.clip(members @ whole_probabilities**2, MIN_WHOLE_VIEW_EVIDENCE, 1)),
    }


def sum_pairs(members: Array, values: Array) -> Array:
    """For each row of `members`, sum the symmetric matrix `values` over the pairs of distinct members."""
    return np.asarray(np.einsum("gp,gp->g", members @ np.triu(values, 1), members))
