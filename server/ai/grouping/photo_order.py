"""The order of one item's photos."""

from collections.abc import Sequence

from ai.analysis import GarmentAnalysis, PhotoAnalysis
from ai.grouping.framing import estimate_whole_probabilities
from ai.grouping.parameters import load_parameters
from ai.taxonomy import View

VIEW_ORDER = (View.WHOLE, View.DETAIL, View.LABEL)
# The network cannot tell a front from a back. Sellers shoot the front first, so a later photo must be clearly better.
COVER_PROBABILITY_TOLERANCE = 0.4


def order_photos(analyses: Sequence[PhotoAnalysis]) -> list[int]:
    """Return the indexes with the cover first, then the other whole views, the details and the labels."""
    ranks = [_rank_view(analysis.garment) for analysis in analyses]
    candidates = [index for index, rank in enumerate(ranks) if rank == min(ranks)]
    probabilities = estimate_whole_probabilities(
        [analyses[index] for index in candidates], load_parameters().framing_weights
    )
    cover_index = candidates[(probabilities >= probabilities.max() - COVER_PROBABILITY_TOLERANCE).argmax()]
    return sorted(range(len(analyses)), key=lambda index: (index != cover_index, ranks[index]))


def _rank_view(garment: GarmentAnalysis) -> int:
    return VIEW_ORDER.index(garment.view) if garment.has_garment else len(VIEW_ORDER)
