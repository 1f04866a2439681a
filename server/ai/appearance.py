"""An item's category, colour and pattern, from the network's outputs for all of its photos."""

import math
from collections.abc import Mapping, Sequence
from statistics import fmean
from typing import TypeVar

from ai.analysis import GarmentAnalysis, PhotoAnalysis
from ai.results import Appearance
from ai.taxonomy import Category, Colour, View

Label = TypeVar("Label")

# Only a photo that surely shows the whole garment shows its cut: the upper half of a dress looks like a blouse.
WHOLE_PROBABILITY_EXPONENT = 4
MIN_CATEGORY_WEIGHT = 0.1
# Stored probabilities are rounded to this step, and 0 has no logarithm.
PROBABILITY_STEP = 1e-4
# A close-up shows the fabric, but the camera's automatic exposure turns black fabric grey in it.
FABRIC_VIEW_WEIGHTS = {View.WHOLE: 1.0, View.DETAIL: 0.2, View.LABEL: 0.1}
# Dim light and automatic white balance remove chroma, so these two are predicted too often.
COLOUR_ODDS_FACTORS = {Colour.BLACK: 0.4, Colour.GREY: 0.4}
# The pattern appears in the title, and leaving it out costs the seller nothing.
MIN_PATTERN_PROBABILITY = 0.7
# Above that of a white garment on a white sheet.
MAX_OUTLINE_UNCERTAINTY = 0.25


def classify_appearance(analyses: Sequence[PhotoAnalysis]) -> Appearance:
    if not any(map(_confirms_garment, analyses)):
        return Appearance()
    garments = [analysis.garment for analysis in analyses if analysis.garment.has_garment]
    fabric_weights = [_weigh_fabric_evidence(garment) for garment in garments]
    colour, _ = _select_label([_score_colours(garment) for garment in garments], fabric_weights)
    pattern, probability = _select_label([garment.pattern_probabilities for garment in garments], fabric_weights)
    return Appearance(
        category=_select_category(garments) if any(garment.view is View.WHOLE for garment in garments) else None,
        colour=colour,
        pattern=pattern if probability >= MIN_PATTERN_PROBABILITY else None,
    )


def _confirms_garment(analysis: PhotoAnalysis) -> bool:
    """The network takes many pictures for a close-up of fabric, so require a clear outline or a legible label."""
    garment = analysis.garment
    has_clear_outline = garment.view is View.WHOLE and garment.mask_uncertainty <= MAX_OUTLINE_UNCERTAINTY
    has_legible_label = garment.view is View.LABEL and bool(analysis.text_lines)
    return garment.has_garment and (has_clear_outline or has_legible_label)


def _weigh_cut_evidence(garment: GarmentAnalysis) -> float:
    return garment.view_probabilities[View.WHOLE] ** WHOLE_PROBABILITY_EXPONENT + MIN_CATEGORY_WEIGHT


def _select_category(garments: Sequence[GarmentAnalysis]) -> Category:
    """Average logarithms, so that the category has to be plausible in every photo and not just certain in one."""
    weights = [_weigh_cut_evidence(garment) for garment in garments]

    def score_category(category: Category) -> float:
        probabilities = [garment.category_probabilities[category] for garment in garments]
        return fmean([math.log(probability + PROBABILITY_STEP) for probability in probabilities], weights)

    return max(garments[0].category_probabilities, key=score_category)


def _weigh_fabric_evidence(garment: GarmentAnalysis) -> float:
    return sum(FABRIC_VIEW_WEIGHTS[view] * probability for view, probability in garment.view_probabilities.items())


def _score_colours(garment: GarmentAnalysis) -> dict[Colour, float]:
    probabilities = garment.colour_probabilities
    return {colour: COLOUR_ODDS_FACTORS.get(colour, 1) * probability for colour, probability in probabilities.items()}


def _select_label(distributions: Sequence[Mapping[Label, float]], weights: Sequence[float]) -> tuple[Label, float]:
    """Return the label with the highest weighted mean probability, and that probability."""
    means = {label: fmean([each[label] for each in distributions], weights) for label in distributions[0]}
    return max(means.items(), key=lambda entry: entry[1])
