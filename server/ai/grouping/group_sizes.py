"""The prior of a partition: a seller takes any number of photos of a garment, but about as many of the next one.

Every group count is equally likely. Each group has one photo, and the others follow a Dirichlet-multinomial law.
"""

import numpy as np
from scipy.special import gammaln

from ai.network.arrays import Array

# Gives sizes of 3 to 8 around a mean of 5.
CONCENTRATION = 20


class SizePrior:
    def compute_statistics(self, groups: Array) -> Array:
        sizes = groups.sum(axis=1)
        extra_counts = np.maximum(sizes - 1, 0)
        log_weights = np.log1p(extra_counts) + gammaln(extra_counts + CONCENTRATION) - gammaln(CONCENTRATION)
        return np.column_stack([sizes > 0, extra_counts, log_weights])

    def compute_score(self, totals: Array) -> Array:
        group_count, extra_count, log_weight = totals.T
        log_normaliser = gammaln(extra_count + group_count * CONCENTRATION) - gammaln(group_count * CONCENTRATION)
        return np.asarray(gammaln(group_count + 1) + gammaln(extra_count + 1) + log_weight - log_normaliser)
