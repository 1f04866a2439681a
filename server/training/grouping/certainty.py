"""Fits the certainty below which a group is marked for the seller to check."""

from collections.abc import Iterator

import numpy as np

from ai.grouping.model import find_groups
from ai.grouping.parameters import GroupingParameters
from evaluation.arrangements import ARRANGEMENTS, Batch

# A seller stops heeding marks that are on many correct groups. Most of this share falls on the untidy arrangements.
MARKED_EXACT_GROUP_SHARE = 0.18


def fit_min_certainty(batches: list[Batch], parameters: GroupingParameters) -> float:
    """Return the threshold that marks MARKED_EXACT_GROUP_SHARE of the exact groups, over all arrangements."""
    certainties = [
        certainty
        for arrange_photos in ARRANGEMENTS.values()
        for batch in batches
        for certainty in _list_exact_group_certainties(arrange_photos(batch), parameters)
    ]
    return float(np.quantile(certainties, MARKED_EXACT_GROUP_SHARE))


def _list_exact_group_certainties(batch: Batch, parameters: GroupingParameters) -> Iterator[float]:
    for group in find_groups(batch, parameters):
        garment_id = batch[group.photo_indexes[0]].garment_id
        if set(group.photo_indexes) == {index for index, photo in enumerate(batch) if photo.garment_id == garment_id}:
            yield group.certainty
