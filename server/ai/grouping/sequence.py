"""Evidence from the order of the photos.

Each garment's photos form one or more runs of consecutive photos. How often a seller interrupts a garment, and which
view comes first, are unknown habits that hold for a whole batch. The likelihood averages over them, so the order counts
for much in a tidy camera roll, for less when all the fronts come first, and for nothing in a shuffled batch.
"""

import numpy as np
from scipy.special import betaln, gammaln

from ai.network.arrays import Array

SHUFFLED_PROBABILITY = 0.05
# A beta prior on the interruption rate, with most of its mass near 0.
INTERRUPTION_PRIOR = (0.1, 2.0)
WHOLE_FIRST_PROBABILITY = 0.85
"""The share of sellers who start a garment with a whole view. The others start with a close-up, or pick backwards."""
HABIT_STRENGTH = 0.9
"""The share of a seller's garments that follow that habit. The others start with any photo."""


def compute_sequence_statistics(groups: Array, whole_probabilities: Array) -> Array:
    """Return a row for each group. `score_sequence` takes the sum of a partition's rows."""
    sizes = groups.sum(axis=1)
    run_counts = sizes - (groups[:, 1:] & groups[:, :-1]).sum(axis=1)
    whole_shares = np.clip(groups @ whole_probabilities / np.maximum(sizes, 1), 0.01, 0.99)
    first_whole = np.clip(whole_probabilities[groups.argmax(axis=1)], 0.01, 0.99)
    statistics = np.column_stack(
        [
            run_counts,
            run_counts - 1,
            sizes - run_counts,
            gammaln(run_counts + 1) - gammaln(sizes + 1),
            _score_habit(first_whole / whole_shares),
            _score_habit((1 - first_whole) / (1 - whole_shares)),
        ]
    )
    return np.where(sizes[:, None] > 0, statistics, 0)


def score_sequence(totals: Array) -> Array:
    """Return the log-probability of the photos' order, given the partition."""
    run_count, interruption_count, continuation_count, log_order_share, whole_first, close_up_first = totals.T
    runs_score = (
        betaln(interruption_count + INTERRUPTION_PRIOR[0], continuation_count + INTERRUPTION_PRIOR[1])
        - betaln(*INTERRUPTION_PRIOR)
        + log_order_share
        - gammaln(run_count + 1)
    )
    habit_score = _mix_scores(WHOLE_FIRST_PROBABILITY, whole_first, close_up_first)
    shuffled_score = -gammaln(run_count + continuation_count + 1)
    return _mix_scores(SHUFFLED_PROBABILITY, shuffled_score, runs_score + habit_score)


def _score_habit(likelihood_ratios: Array) -> Array:
    return np.log(HABIT_STRENGTH * likelihood_ratios + 1 - HABIT_STRENGTH)


def _mix_scores(first_probability: float, first: Array, second: Array) -> Array:
    return np.asarray(np.logaddexp(np.log(first_probability) + first, np.log(1 - first_probability) + second))
