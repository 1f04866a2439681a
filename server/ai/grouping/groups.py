"""Turns a batch into the groups that the seller sees."""

from collections.abc import Sequence

import numpy as np

from ai.grouping.evidence import collect_evidence
from ai.grouping.model import find_groups
from ai.grouping.parameters import GroupingParameters, load_parameters
from ai.grouping.photo_order import order_photos
from ai.results import AnalysedPhoto, PhotoGroup

# Over 95 % of unrelated pictures score less than this with every photo within MAX_MATCH_DISTANCE of them.
MIN_MATCH_SCORE = 1.5
MAX_MATCH_DISTANCE = 3


def group_photos(photos: Sequence[AnalysedPhoto], parameters: GroupingParameters | None = None) -> list[PhotoGroup]:
    """Partition a batch into garments, in the order of their first photos. A picture of no garment stays alone."""
    parameters = parameters or load_parameters()
    garment_indexes = _find_garment_indexes(photos, parameters)
    groups = [PhotoGroup([index], is_uncertain=True) for index in range(len(photos)) if index not in garment_indexes]
    for group in find_groups([photos[index] for index in garment_indexes], parameters):
        indexes = [garment_indexes[index] for index in group.photo_indexes]
        ordered_indexes = [indexes[index] for index in order_photos([photos[index].analysis for index in indexes])]
        groups.append(PhotoGroup(ordered_indexes, is_uncertain=group.certainty < parameters.min_certainty))
    return sorted(groups, key=lambda group: min(group.photo_indexes))


def _find_garment_indexes(photos: Sequence[AnalysedPhoto], parameters: GroupingParameters) -> list[int]:
    """The network rejects some close-ups, such as a floral print, so also accept those that match a nearby photo."""
    has_garment = np.array([photo.analysis.garment.has_garment for photo in photos], dtype=bool)
    if not has_garment.all():
        evidence = collect_evidence(photos, parameters)
        is_match = evidence.affinities + evidence.pair_scores > MIN_MATCH_SCORE
        indexes = np.arange(len(photos))
        is_nearby = np.abs(np.subtract.outer(indexes, indexes)) <= MAX_MATCH_DISTANCE
        has_garment |= (is_match & is_nearby)[:, has_garment].any(axis=1)
    return [index for index in range(len(photos)) if has_garment[index]]
