"""Evidence from the order of the photos.

Each garment's photos form one or more runs of consecutive photos. When a seller interrupts a garment, in which order
the garments are resumed and which view comes first are unknown habits that hold for a whole batch. The likelihood
averages over them, so the order counts for much when it follows a habit, and for nothing in a shuffled batch.
"""

from typing import NamedTuple

import numpy as np
from scipy.special import betaln, gammaln

from ai.network.arrays import Array

SHUFFLED_PROBABILITY = 0.05
# The parameters of a beta prior on the rate of exceptions to a habit, with most of its mass near 0.
EXCEPTION_PRIOR = (0.1, 2.0)
# The share of sellers who resume the garments in their first order, in one or more further passes.
PASSES_PROBABILITY = 0.3
# The share of those who take one photo of each garment in the first pass.
FRONTS_FIRST_PROBABILITY = 0.5
FURTHER_PASS_PROBABILITY = 0.5
# The share of sellers who start a garment with a whole view. The others start with a close-up, or pick backwards.
WHOLE_FIRST_PROBABILITY = 0.85
# The share of a seller's garments that follow this habit. The others start with any photo.
HABIT_STRENGTH = 0.9
# After the close-ups, a whole-first seller returns to a whole view e^-1.5 times as often as a random order does.
RETURN_PENALTY = 1.5


class RunStatistics(NamedTuple):
    group_count: Array
    interruption_count: Array
    continuation_count: Array
    first_interruption_count: Array
    """Interruptions directly after a garment's first photo."""
    first_continuation_count: Array
    log_run_permutations: Array
    log_photo_permutations: Array
    whole_first_score: Array
    close_up_first_score: Array


class SequenceLikelihood:
    """The log-probability of the photos' order, given the partition."""

    def __init__(self, whole_probabilities: Array) -> None:
        self._whole_probabilities = np.clip(whole_probabilities, 0.01, 0.99)

    def compute_statistics(self, groups: Array) -> Array:
        """Return the columns of RunStatistics, then one for each photo with the index of its group's first photo."""
        sizes, first_indexes = groups.sum(axis=1), groups.argmax(axis=1)
        continuations = groups[:, 1:] & groups[:, :-1]
        run_counts = sizes - continuations.sum(axis=1)
        is_first_continued = np.pad(continuations, ((0, 0), (0, 1)))[np.arange(len(groups)), first_indexes]
        return_counts = continuations @ ((1 - self._whole_probabilities[:-1]) * self._whole_probabilities[1:])
        statistics = RunStatistics(
            group_count=np.ones(len(groups)),
            interruption_count=run_counts - 1,
            continuation_count=sizes - run_counts,
            first_interruption_count=(sizes > 1) & ~is_first_continued,
            first_continuation_count=is_first_continued,
            log_run_permutations=gammaln(run_counts + 1),
            log_photo_permutations=gammaln(sizes + 1),
            whole_first_score=_score_first_photos(groups, self._whole_probabilities) - RETURN_PENALTY * return_counts,
            close_up_first_score=_score_first_photos(groups, 1 - self._whole_probabilities),
        )
        return np.hstack([np.where(sizes > 0, statistics, 0).T, groups * first_indexes[:, None]])

    def compute_score(self, totals: Array) -> Array:
        columns, first_indexes = np.split(totals, [len(RunStatistics._fields)], axis=-1)
        runs = RunStatistics(*columns.T)
        runs_score = _mix_scores(PASSES_PROBABILITY, _score_passes(runs, first_indexes), _score_unordered_runs(runs))
        view_score = _mix_scores(WHOLE_FIRST_PROBABILITY, runs.whole_first_score, runs.close_up_first_score)
        shuffled_score = -gammaln(len(self._whole_probabilities) + 1)
        return _mix_scores(SHUFFLED_PROBABILITY, shuffled_score, runs_score + view_score - runs.log_photo_permutations)


def _score_unordered_runs(runs: RunStatistics) -> Array:
    """Score the runs for a seller who resumes any garment at any time, so that all their orders are equally likely."""
    order_score = runs.log_run_permutations - gammaln(runs.group_count + runs.interruption_count + 1)
    return np.asarray(order_score + _score_exceptions(runs.interruption_count, runs.continuation_count))


def _score_passes(runs: RunStatistics, first_indexes: Array) -> Array:
    """Score the runs for a seller who works in passes. Each return to an earlier garment starts a further pass."""
    further_pass_count = (np.diff(first_indexes) < 0).sum(axis=-1)
    # The garments come in any order, a pass starts after any garment, and a garment is resumed in any further pass.
    order_score = (
        -gammaln(runs.group_count + 1)
        + further_pass_count * np.log(FURTHER_PASS_PROBABILITY / runs.group_count)
        - runs.interruption_count * np.log(np.maximum(further_pass_count, 1))
    )
    first_photo_score = _score_exceptions(runs.first_continuation_count, runs.first_interruption_count)
    later_photo_score = _score_exceptions(
        runs.interruption_count - runs.first_interruption_count, runs.continuation_count - runs.first_continuation_count
    )
    any_photo_score = _score_exceptions(runs.interruption_count, runs.continuation_count)
    interruption_score = _mix_scores(FRONTS_FIRST_PROBABILITY, first_photo_score + later_photo_score, any_photo_score)
    return np.asarray(order_score + interruption_score)


def _score_exceptions(exception_count: Array, regular_count: Array) -> Array:
    """Return the log-probability of one sequence of outcomes, averaged over the unknown rate of exceptions."""
    alpha, beta = EXCEPTION_PRIOR
    return np.asarray(betaln(exception_count + alpha, regular_count + beta) - betaln(alpha, beta))


def _score_first_photos(groups: Array, view_probabilities: Array) -> Array:
    """Return the log-likelihood ratio of each group's first photo: a habit of starting with a view against no habit."""
    ratios = groups.sum(axis=1) * view_probabilities[groups.argmax(axis=1)] / (groups @ view_probabilities + 1e-9)
    return np.asarray(np.log(HABIT_STRENGTH * ratios + 1 - HABIT_STRENGTH))


def _mix_scores(first_probability: float, first: Array, second: Array) -> Array:
    return np.asarray(np.logaddexp(np.log(first_probability) + first, np.log(1 - first_probability) + second))
