"""Runs the image models on one photo."""

import cv2
from PIL import Image

from ai.analysis import GarmentAnalysis, PhotoAnalysis, TextLine
from ai.grouping.chromaticity import CHROMATICITY_DESCRIPTOR, compute_chromaticity
from ai.network.inference import GarmentNetwork, round_values
from ai.network.masks import decode_mask
from ai.ocr.reader import TextReader
from ai.taxonomy import View

# The factor on the odds of a label against a detail, for 0, 1, 2, 3 and more text lines.
LABEL_ODDS_FACTORS = (0.4, 1.0, 3.0, 6.0, 12.0)


class PhotoAnalyser:
    def __init__(self) -> None:
        # The workers run one process for each core.
        cv2.setNumThreads(1)
        self._garment_network = GarmentNetwork()
        self._text_reader = TextReader()

    def analyse_photo(self, image: Image.Image) -> PhotoAnalysis:
        garment = self._garment_network.analyse_garment(image)
        # The text of a screenshot or a document says nothing about a garment.
        text_lines = self._text_reader.read_lines(image) if garment.has_garment else []
        return combine_outputs(image, garment, text_lines)


def combine_outputs(image: Image.Image, garment: GarmentAnalysis, text_lines: list[TextLine]) -> PhotoAnalysis:
    chromaticity = compute_chromaticity(image, decode_mask(garment.mask_png))
    garment = garment.model_copy(
        update={
            "view_probabilities": _update_views(garment.view_probabilities, len(text_lines)),
            "descriptors": garment.descriptors | {CHROMATICITY_DESCRIPTOR: round_values(chromaticity)},
        }
    )
    return PhotoAnalysis(width=image.width, height=image.height, text_lines=text_lines, garment=garment)


def _update_views(probabilities: dict[View, float], line_count: int) -> dict[View, float]:
    """Divide the probability of a close-up again: the network has only seen rendered labels."""
    label_weight = probabilities[View.LABEL] * LABEL_ODDS_FACTORS[min(line_count, len(LABEL_ODDS_FACTORS) - 1)]
    label_share = label_weight / (label_weight + probabilities[View.DETAIL]) if label_weight else 0
    close_up_probability = 1 - probabilities[View.WHOLE]
    return probabilities | {
        View.LABEL: close_up_probability * label_share,
        View.DETAIL: close_up_probability * (1 - label_share),
    }
