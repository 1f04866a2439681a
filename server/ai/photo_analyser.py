"""Runs the image models on one photo."""

import cv2
import numpy as np
from PIL import Image

from ai.analysis import PhotoAnalysis
from ai.grouping.chromaticity import CHROMATICITY_DESCRIPTOR, compute_chromaticity
from ai.network.inference import GarmentNetwork, round_values
from ai.network.masks import decode_mask
from ai.ocr.reader import TextReader
from ai.taxonomy import View

# The factor on the odds of a label view for 0, 1, 2, 3 and more text lines. The network has only seen rendered labels.
# The largest factor is too small to turn a clear whole view with a slogan into a label.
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
        chromaticity = compute_chromaticity(image, decode_mask(garment.mask_png))
        garment = garment.model_copy(
            update={
                "view_probabilities": _update_views(garment.view_probabilities, len(text_lines)),
                "descriptors": garment.descriptors | {CHROMATICITY_DESCRIPTOR: round_values(chromaticity)},
            }
        )
        return PhotoAnalysis(width=image.width, height=image.height, text_lines=text_lines, garment=garment)


def _update_views(probabilities: dict[View, float], line_count: int) -> dict[View, float]:
    label_factor = LABEL_ODDS_FACTORS[min(line_count, len(LABEL_ODDS_FACTORS) - 1)]
    odds = np.array([probabilities[view] * (label_factor if view is View.LABEL else 1) for view in View])
    return dict(zip(View, round_values(odds / odds.sum()), strict=True))
