"""Evidence from capture times."""

from collections.abc import Sequence
from datetime import datetime

import numpy as np

from ai.network.arrays import Array

# About the least time in which a seller puts one garment away and lays out the next.
GARMENT_CHANGE_SECONDS = 25
# For a slow seller, only a gap well above the batch's median gap indicates another garment.
LONG_GAP_MEDIAN_RATIO = 2.5
LOG_GAP_WEIGHT = 2.5
# Sellers pause within a garment too, and copied files can have the time of the copy.
MAX_TIME_SCORE = 3.0


def sort_by_time(times: Sequence[datetime | None]) -> list[int]:
    """Return the indexes in the order of capture. A photo without a time stays behind its predecessor."""
    timestamps = [-np.inf]
    for time in times:
        timestamps.append(timestamps[-1] if time is None else time.timestamp())
    return sorted(range(len(times)), key=lambda index: timestamps[index + 1])


def score_time_gaps(times: Sequence[datetime | None]) -> Array:
    """Return the log-likelihood ratio of "same garment" for each pair taken in succession, and 0 for other pairs."""
    scores = np.zeros((len(times), len(times)))
    timestamps = _list_timestamps(times)
    if len(timestamps) < 2:
        return scores
    seconds, indexes = map(np.array, zip(*timestamps, strict=True))
    gaps = np.diff(seconds)
    long_gap = max(GARMENT_CHANGE_SECONDS, LONG_GAP_MEDIAN_RATIO * float(np.median(gaps)))
    log_ratios = np.log(np.clip(gaps, GARMENT_CHANGE_SECONDS, long_gap) / np.maximum(gaps, 1))
    # Equal times come from a bulk download, not from a camera.
    gap_scores = np.where(gaps > 0, np.clip(LOG_GAP_WEIGHT * log_ratios, -MAX_TIME_SCORE, MAX_TIME_SCORE), 0)
    scores[indexes[:-1], indexes[1:]] = scores[indexes[1:], indexes[:-1]] = gap_scores
    return scores


def _list_timestamps(times: Sequence[datetime | None]) -> list[tuple[float, int]]:
    return sorted((time.timestamp(), index) for index, time in enumerate(times) if time is not None)
