"""Compares proposed groups with the correct ones."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from scipy.optimize import linear_sum_assignment

from ai.grouping.partitions import create_partition
from ai.results import PhotoGroup


@dataclass(frozen=True)
class GroupingCounts:
    photos: int
    moved_photos: int
    """The fewest photos that the seller has to move to correct the groups."""
    garments: int
    exact_groups: int
    marked_exact_groups: int
    """Groups that are marked as uncertain, although they hold exactly one garment's photos."""
    wrong_groups: int
    marked_wrong_groups: int


def compare_groups(groups: Sequence[PhotoGroup], garment_ids: Sequence[str]) -> GroupingCounts:
    """`garment_ids` holds the garment of each photo."""
    garments = create_partition(np.array(garment_ids))
    overlaps = np.array([garments[:, group.photo_indexes].sum(axis=1) for group in groups])
    is_exact = ((overlaps == overlaps.sum(axis=0)) & (overlaps == overlaps.sum(axis=1, keepdims=True))).any(axis=1)
    is_marked = np.array([group.is_uncertain for group in groups])
    return GroupingCounts(
        photos=len(garment_ids),
        moved_photos=len(garment_ids) - overlaps[linear_sum_assignment(overlaps, maximize=True)].sum(),
        garments=len(garments),
        exact_groups=is_exact.sum(),
        marked_exact_groups=is_marked[is_exact].sum(),
        wrong_groups=(~is_exact).sum(),
        marked_wrong_groups=is_marked[~is_exact].sum(),
    )
