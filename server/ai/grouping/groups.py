from collections.abc import Sequence

import numpy as np

from ai.grouping.model import BatchModel
from ai.grouping.parameters import GroupingParameters, load_parameters
from ai.grouping.photo_order import order_photos
from ai.grouping.search import Solution, create_partition, optimise_partition
from ai.grouping.times import sort_by_time
from ai.results import AnalysedPhoto, PhotoGroup

MIN_CERTAIN_MARGIN = 2.0


def group_photos(photos: Sequence[AnalysedPhoto], parameters: GroupingParameters | None = None) -> list[PhotoGroup]:
    """Partition a batch into garments, in the order of their first photos."""
    if not photos:
        return []
    orders = {tuple(range(len(photos))), tuple(sort_by_time([photo.captured_at for photo in photos]))}
    solutions = {
        order: _solve([photos[index] for index in order], parameters or load_parameters()) for order in sorted(orders)
    }
    order, solution = max(solutions.items(), key=lambda entry: entry[1].score)
    groups = []
    for members, margin in zip(solution.partition, solution.margins, strict=True):
        indexes = np.compress(members, order).tolist()
        photo_order = order_photos([photos[index].analysis for index in indexes])
        groups.append(PhotoGroup([indexes[index] for index in photo_order], bool(margin < MIN_CERTAIN_MARGIN)))
    return sorted(groups, key=lambda group: min(group.photo_indexes))


def _solve(photos: Sequence[AnalysedPhoto], parameters: GroupingParameters) -> Solution:
    return optimise_partition(BatchModel(photos, parameters), create_partition(np.arange(len(photos))))
