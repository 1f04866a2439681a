from ai.grouping.groups import group_photos
from evaluation.arrangements import LabelledPhoto
from tests.support.analyses import create_batch
from training.grouping.fit import fit_parameters


def test_fitted_parameters_group_unseen_garments():
    shots = "".join(letter * 2 + letter.lower() * 2 for letter in "KLMNOPQR")
    training_batch = [
        LabelledPhoto(photo.analysis, None, "seller", letter.lower(), photo.analysis.garment.view)
        for photo, letter in zip(create_batch(shots), shots, strict=True)
    ]

    groups = group_photos(create_batch("ABC ABC abc"), fit_parameters([training_batch]))

    assert [group.photo_indexes for group in groups] == [[0, 3, 6], [1, 4, 7], [2, 5, 8]]
