"""Runs the image models on one photo."""

import cv2
import numpy as np
from PIL import Image

from ai.analysis import PhotoAnalysis
from ai.grouping.chromaticity import CHROMATICITY_DESCRIPTOR, compute_chromaticity
from ai.network.arrays import Array, Size, get_size
from ai.network.inference import GarmentNetwork, round_values
from ai.network.masks import decode_mask
from ai.ocr.boxes import Box
from ai.ocr.reader import TextReader
from ai.taxonomy import View

# The factor on the odds of a label against a detail, for 0, 1, 2, 3 and more text lines.
LABEL_ODDS_FACTORS = (0.4, 1.0, 3.0, 6.0, 12.0)
# Below a half, so that a doubtful sleeve or hang tag is searched for text too.
MIN_SEARCHED_PROBABILITY = 0.2


class PhotoAnalyser:
    def __init__(self) -> None:
        # The workers run one process for each core.
        cv2.setNumThreads(1)
        self._garment_network = GarmentNetwork()
        self._text_reader = TextReader()

    def analyse_photo(self, image: Image.Image) -> PhotoAnalysis:
        garment = self._garment_network.analyse_garment(image)
        mask = decode_mask(garment.mask_png)
        garment_box = _find_garment_box(mask, image.size) if garment.view is View.WHOLE else None
        # The text of a screenshot or a document says nothing about a garment.
        text_lines = self._text_reader.read_lines(image, garment_box) if garment.has_garment else []
        chromaticity = compute_chromaticity(image, mask)
        garment = garment.model_copy(
            update={
                "view_probabilities": _update_views(garment.view_probabilities, len(text_lines)),
                "descriptors": garment.descriptors | {CHROMATICITY_DESCRIPTOR: round_values(chromaticity)},
            }
        )
        return PhotoAnalysis(width=image.width, height=image.height, text_lines=text_lines, garment=garment)


def _find_garment_box(mask: Array, photo_size: Size) -> Box | None:
    """Return the bounds of `mask` in the photo's pixels, or None when it is empty."""
    left, top, width, height = cv2.boundingRect((mask > MIN_SEARCHED_PROBABILITY).astype(np.uint8))
    x_scale, y_scale = np.divide(photo_size, get_size(mask)).tolist()
    box = Box((left + width / 2) * x_scale, (top + height / 2) * y_scale, width * x_scale, height * y_scale)
    return box if box.area else None


def _update_views(probabilities: dict[View, float], line_count: int) -> dict[View, float]:
    """Divide the probability of a close-up again: the network has only seen rendered labels."""
    label_weight = probabilities[View.LABEL] * LABEL_ODDS_FACTORS[min(line_count, len(LABEL_ODDS_FACTORS) - 1)]
    label_share = label_weight / (label_weight + probabilities[View.DETAIL]) if label_weight else 0
    close_up_probability = 1 - probabilities[View.WHOLE]
    return probabilities | {
        View.LABEL: close_up_probability * label_share,
        View.DETAIL: close_up_probability * (1 - label_share),
    }
