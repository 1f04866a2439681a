from statistics import fmean

import pytest

from ai.grouping.groups import group_photos
from evaluation.arrangements import ARRANGEMENTS, LabelledPhoto
from tests.support.analyses import create_batch
from training.grouping.certainty import MARKED_EXACT_GROUP_SHARE
from training.grouping.fit import fit_parameters


@pytest.fixture(scope="module")
def training_batch():
    shots = "".join(letter * 2 + letter.lower() * 2 for letter in "KLMNOPQR")
    return [
        LabelledPhoto(photo.analysis, None, "seller", letter.lower(), photo.analysis.garment.view)
        for photo, letter in zip(create_batch(shots), shots, strict=True)
    ]


@pytest.fixture(scope="module")
def fitted_parameters(training_batch):
    return fit_parameters([training_batch])


def test_fitted_parameters_group_unseen_garments(fitted_parameters):
    groups = group_photos(create_batch("ABC ABC abc"), fitted_parameters)

    assert [group.photo_indexes for group in groups] == [[0, 3, 6], [1, 4, 7], [2, 5, 8]]


def test_fitted_threshold_marks_the_stated_share_of_exact_groups(training_batch, fitted_parameters):
    batches = [arrange_photos(training_batch) for arrange_photos in ARRANGEMENTS.values()]

    marked_share = fmean(group.is_uncertain for batch in batches for group in group_photos(batch, fitted_parameters))

    assert marked_share == pytest.approx(MARKED_EXACT_GROUP_SHARE, abs=0.03)
