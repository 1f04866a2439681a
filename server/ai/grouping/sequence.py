"""Evidence from the order of the photos.

Each garment's photos form one or more runs of consecutive photos. How often a seller interrupts a garment, and which
view comes first, are unknown habits that hold for a whole batch. The likelihood averages over them, so the order counts
for much in a tidy camera roll, for less when all the fronts come first, and for nothing in a shuffled batch.
"""

import numpy as np
from scipy.special import betaln, gammaln

from ai.network.arrays import Array

SHUFFLED_PROBABILITY = 0.05
# The parameters of a beta prior on the interruption rate, with most of its mass near 0.
INTERRUPTION_PRIOR = (0.1, 2.0)
# The share of sellers who start a garment with a whole view. The others start with a close-up, or pick backwards.
WHOLE_FIRST_PROBABILITY = 0.85
# The share of a seller's garments that follow this habit. The others start with any photo.
HABIT_STRENGTH = 0.9
# After the close-ups, a whole-first seller returns to a whole view e^-1.5 times as often as a random order does.
RETURN_PENALTY = 1.5


class SequenceLikelihood:
    """The log-probability of the photos' order, given the partition."""

    def __init__(self, whole_probabilities: Array) -> None:
        self._whole_probabilities = np.clip(whole_probabilities, 0.01, 0.99)

    def compute_statistics(self, groups: Array) -> Array:
        sizes = groups.sum(axis=1)
        continuations = groups[:, 1:] & groups[:, :-1]
        run_counts = sizes - continuations.sum(axis=1)
        return_counts = continuations @ ((1 - self._whole_probabilities[:-1]) * self._whole_probabilities[1:])
        statistics = np.column_stack(
            [
                run_counts,
                run_counts - 1,
                sizes - run_counts,
                gammaln(run_counts + 1) - gammaln(sizes + 1),
                _score_first_photos(groups, sizes, self._whole_probabilities) - RETURN_PENALTY * return_counts,
                _score_first_photos(groups, sizes, 1 - self._whole_probabilities),
            ]
        )
        return np.where(sizes[:, None] > 0, statistics, 0)

    def compute_score(self, totals: Array) -> Array:
        run_count, interruption_count, continuation_count, inner_order_score, whole_first, close_up_first = totals.T
        interruption_score = betaln(
            interruption_count + INTERRUPTION_PRIOR[0], continuation_count + INTERRUPTION_PRIOR[1]
        ) - betaln(*INTERRUPTION_PRIOR)
        habit_score = _mix_scores(WHOLE_FIRST_PROBABILITY, whole_first, close_up_first)
        # All orders of the runs are equally likely, as are all orders of the photos of a shuffled batch.
        runs_score = interruption_score + habit_score + inner_order_score - gammaln(run_count + 1)
        shuffled_score = -gammaln(run_count + continuation_count + 1)
        return _mix_scores(SHUFFLED_PROBABILITY, shuffled_score, runs_score)


def _score_first_photos(groups: Array, sizes: Array, view_probabilities: Array) -> Array:
    """Return the log-likelihood ratio of each group's first photo: a habit of starting with a view against no habit."""
    ratios = sizes * view_probabilities[groups.argmax(axis=1)] / (groups @ view_probabilities + 1e-9)
    return np.asarray(np.log(HABIT_STRENGTH * ratios + 1 - HABIT_STRENGTH))


def _mix_scores(first_probability: float, first: Array, second: Array) -> Array:
    return np.asarray(np.logaddexp(np.log(first_probability) + first, np.log(1 - first_probability) + second))
