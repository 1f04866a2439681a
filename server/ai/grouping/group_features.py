"""Evidence that a set of photos is exactly one garment, regardless of their order."""

import numpy as np
from scipy.special import gammaln

from ai.network.arrays import Array


def compute_group_features(groups: Array, affinities: Array, whole_probabilities: Array) -> dict[str, Array]:
    """Return each feature's value for each row of `groups`. `affinities` holds the log-odds of each pair of photos."""
    members = groups.astype(float)
    sizes = members.sum(axis=1)
    whole_counts = members @ whole_probabilities
    return {
        "count": (sizes > 0) * 1.0,
        "affinity": sum_pairs(members, affinities) * 2 / np.maximum(sizes, 1),
        "size": gammaln(sizes + 1),
        "lacks_whole_view": (sizes > 0) * np.maximum(1 - whole_counts, 0),
    }


def sum_pairs(members: Array, values: Array) -> Array:
    """For each row of `members`, sum the matrix `values` over the pairs of distinct members."""
    return np.asarray(np.einsum("gp,gp->g", members @ np.triu(values, 1), members))
