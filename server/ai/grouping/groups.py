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
# A second order gives two similar garments a second chance to be neighbours, so it has to fit clearly better.
MIN_TIME_ORDER_GAIN = 5.0


def group_photos(photos: Sequence[AnalysedPhoto], parameters: GroupingParameters | None = None) -> list[PhotoGroup]:
    """Partition a batch into garments, in the order of their first photos. A picture of no garment stays alone."""
    garment_indexes = [index for index, photo in enumerate(photos) if photo.analysis.garment.has_garment]
    groups = [PhotoGroup([index], is_uncertain=True) for index in range(len(photos)) if index not in garment_indexes]
    if garment_indexes:
        groups += _group_garment_photos(photos, garment_indexes, parameters or load_parameters())
    return sorted(groups, key=lambda group: min(group.photo_indexes))


def _group_garment_photos(
    photos: Sequence[AnalysedPhoto], picked_order: list[int], parameters: GroupingParameters
) -> list[PhotoGroup]:
    """A seller who picks the photos in no order has usually still taken them garment by garment."""
    score, groups = _group_in_order(photos, picked_order, parameters)
    time_order = [picked_order[rank] for rank in sort_by_time([photos[index].captured_at for index in picked_order])]
    if time_order == picked_order:
        return groups
    time_order_score, time_order_groups = _group_in_order(photos, time_order, parameters)
    return time_order_groups if time_order_score > score + MIN_TIME_ORDER_GAIN else groups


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
