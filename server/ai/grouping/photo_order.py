"""The order of one item's photos."""

from collections.abc import Sequence

from ai.analysis import GarmentAnalysis, PhotoAnalysis
from ai.taxonomy import View

VIEW_ORDER = (View.WHOLE, View.DETAIL, View.LABEL)
# The network cannot tell a front from a back. Sellers shoot the front first, so a later photo must be clearly better.
COVER_SCORE_TOLERANCE = 0.25


def order_photos(analyses: Sequence[PhotoAnalysis]) -> list[int]:
    """Return the indexes with the cover first, then the other whole views, the details and the labels."""
    garments = [analysis.garment for analysis in analyses]
    indexes = sorted(range(len(garments)), key=lambda index: _rank_view(garments[index]))
    scores = [_score_cover(garment) for garment in garments]
    cover_index = next(index for index in indexes if scores[index] >= max(scores) - COVER_SCORE_TOLERANCE)
    return sorted(indexes, key=lambda index: index != cover_index)


def _rank_view(garment: GarmentAnalysis) -> int:
    return VIEW_ORDER.index(garment.view) if garment.has_garment else len(VIEW_ORDER)


def _score_cover(garment: GarmentAnalysis) -> float:
    """A good cover shows the whole garment, with an outline that stands out from the background."""
    if not garment.has_garment or garment.view is not View.WHOLE:
        return 0
    return garment.view_probabilities[View.WHOLE] * (1 - garment.mask_uncertainty)
