"""Turns a batch into the groups that the seller sees."""

from collections.abc import Sequence

from ai.grouping.model import find_groups
from ai.grouping.parameters import GroupingParameters, load_parameters
from ai.grouping.photo_order import order_photos
from ai.results import AnalysedPhoto, PhotoGroup


def group_photos(photos: Sequence[AnalysedPhoto], parameters: GroupingParameters | None = None) -> list[PhotoGroup]:
    """Partition a batch into garments, in the order of their first photos. A picture of no garment stays alone."""
    parameters = parameters or load_parameters()
    garment_indexes = [index for index, photo in enumerate(photos) if photo.analysis.garment.has_garment]
    groups = [PhotoGroup([index], is_uncertain=True) for index in range(len(photos)) if index not in garment_indexes]
    for group in find_groups([photos[index] for index in garment_indexes], parameters):
        indexes = [garment_indexes[index] for index in group.photo_indexes]
        ordered_indexes = [indexes[index] for index in order_photos([photos[index].analysis for index in indexes])]
        groups.append(PhotoGroup(ordered_indexes, is_uncertain=group.certainty < parameters.min_certainty))
    return sorted(groups, key=lambda group: min(group.photo_indexes))
