from datetime import timedelta

import numpy as np
import pytest

from ai.grouping.times import score_time_gaps, sort_by_time
from tests.support.analyses import START_TIME


def create_times(seconds):
    return [None if value is None else START_TIME + timedelta(seconds=value) for value in seconds]


@pytest.mark.parametrize(
    ("seconds", "expected_signs"),
    [
        pytest.param([0, 5, 95, 100], [1, -1, 1], id="quick seller"),
        pytest.param([0, 50, 100, 400, 450], [0, 0, -1, 0], id="slow seller"),
        pytest.param([7, 7, 7], [0, 0], id="bulk download"),
        pytest.param([0, None, 5], [0, 0], id="missing time"),
    ],
)
def test_short_gaps_join_photos_and_unusually_long_ones_separate_them(seconds, expected_signs):
    assert np.sign(np.diag(score_time_gaps(create_times(seconds)), 1)).tolist() == expected_signs


def test_photo_without_a_time_stays_behind_its_predecessor():
    assert sort_by_time(create_times([None, 90, None, 10])) == [0, 3, 1, 2]
