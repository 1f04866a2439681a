"""Turns a batch into the groups that the seller sees."""

from collections.abc import Sequence

import numpy as np

from ai.grouping.model import find_best_partition
from ai.grouping.parameters import GroupingParameters, load_parameters
from ai.grouping.photo_order import order_photos
from ai.grouping.times import sort_by_time
from ai.results import AnalysedPhoto, PhotoGroup

# A group is uncertain when another partition is at least e^-3, or 5 %, as probable.
MIN_CERTAIN_MARGIN = 3.0


def group_photos(photos: Sequence[AnalysedPhoto], parameters: GroupingParameters | None = None) -> list[PhotoGroup]:
    """Partition a batch into garments, in the order of their first photos. A picture of no garment stays alone."""
    garment_indexes = [index for index, photo in enumerate(photos) if photo.analysis.garment.has_garment]
    groups = [PhotoGroup([index], is_uncertain=True) for index in range(len(photos)) if index not in garment_indexes]
    if garment_indexes:
        # The seller may have picked the photos garment by garment, or in no order at all.
        time_order = sort_by_time([photos[index].captured_at for index in garment_indexes])
        orders = np.unique([garment_indexes, np.take(garment_indexes, time_order)], axis=0)
        results = [_group_in_order(photos, order, parameters or load_parameters()) for order in orders.tolist()]
        groups += max(results, key=lambda result: result[0])[1]
    return sorted(groups, key=lambda group: min(group.photo_indexes))


def _group_in_order(
    photos: Sequence[AnalysedPhoto], order: list[int], parameters: GroupingParameters
) -> tuple[float, list[PhotoGroup]]:
    """Return the score and the groups of the photos at the indexes `order`."""
    solution = find_best_partition([photos[index] for index in order], parameters)
    groups = []
    for members, margin in zip(solution.partition, solution.margins.tolist(), strict=True):
        indexes = np.compress(members, order)
        photo_order = order_photos([photos[index].analysis for index in indexes])
        groups.append(PhotoGroup(indexes[photo_order].tolist(), is_uncertain=margin < MIN_CERTAIN_MARGIN))
    return solution.score, groups
