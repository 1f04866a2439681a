"""Runs the garment network on a photo."""

import math
from enum import StrEnum
from pathlib import Path
from typing import TypeVar

import cv2
import numpy as np
from PIL import Image
from scipy.special import expit, softmax

from ai.analysis import GarmentAnalysis
from ai.network.arrays import Array, Size
from ai.network.masks import encode_mask, measure_uncertainty
from ai.onnx_sessions import create_session
from ai.taxonomy import Category, Colour, Pattern, View

Key = TypeVar("Key", bound=StrEnum)

MODEL_PATH = Path(__file__).with_name("garment.onnx")
SIDE_MULTIPLE = 32
"""The encoder's largest stride."""
FIRST_PASS_PIXEL_COUNT = 192 * 256
SECOND_PASS_PIXEL_COUNT = 384 * 512
MAX_ASPECT_RATIO = 3
MIN_GARMENT_PROBABILITY = 0.05
"""Far below a half: rejecting a real garment loses its label, while accepting another picture costs one deletion."""
WHOLE_VIEW_LOGIT_OFFSET = -2.3
"""Real close-ups are sharper than the enlarged crops of training, and score too high as whole views."""
MASK_NAMES = ("mask", "hanger_mask")
CLASS_NAMES = ("category", "colour", "pattern")
DESCRIPTOR_NAMES = ("embedding", "features_stride_16")
STORED_DECIMALS = 4


def compute_input_size(photo_size: Size, pixel_count: int) -> Size:
    """Return the valid input size of about `pixel_count` pixels that is nearest to the photo's proportions."""
    aspect_ratio = min(max(photo_size[0] / photo_size[1], 1 / MAX_ASPECT_RATIO), MAX_ASPECT_RATIO)
    height = math.sqrt(pixel_count / aspect_ratio)
    return SIDE_MULTIPLE * round(height * aspect_ratio / SIDE_MULTIPLE), SIDE_MULTIPLE * round(height / SIDE_MULTIPLE)


def round_values(values: Array) -> list[float]:
    return [round(value, STORED_DECIMALS) for value in values.tolist()]


def compute_probabilities(keys: type[Key], logits: Array) -> dict[Key, float]:
    return dict(zip(keys, round_values(softmax(logits)), strict=True))


class GarmentNetwork:
    def __init__(self, model_path: Path = MODEL_PATH) -> None:
        self._session = create_session(model_path)

    def analyse_garment(self, image: Image.Image) -> GarmentAnalysis:
        """Analyse an upright sRGB image."""
        large_size = compute_input_size(image.size, SECOND_PASS_PIXEL_COUNT)
        large_image = image.resize(large_size, Image.Resampling.HAMMING, reducing_gap=1.2)
        small_size = compute_input_size(image.size, FIRST_PASS_PIXEL_COUNT)
        small_image = large_image.resize(small_size, Image.Resampling.HAMMING)

        outputs = self.run_model(small_image)
        outputs["view"][list(View).index(View.WHOLE)] += WHOLE_VIEW_LOGIT_OFFSET
        has_garment = softmax(outputs["has_garment"])[1] >= MIN_GARMENT_PROBABILITY
        mask_uncertainty, hanger_mask_png = 1.0, None
        if has_garment and list(View)[outputs["view"].argmax()] is View.WHOLE:
            outputs, mask_uncertainty = self._refine_whole_view(large_image, outputs)
            hanger_mask_png = encode_mask(expit(outputs["hanger_mask"]))
        return GarmentAnalysis(
            has_garment=bool(has_garment),
            view_probabilities=compute_probabilities(View, outputs["view"]),
            category_probabilities=compute_probabilities(Category, outputs["category"]),
            colour_probabilities=compute_probabilities(Colour, outputs["colour"]),
            pattern_probabilities=compute_probabilities(Pattern, outputs["pattern"]),
            descriptors={name: round_values(outputs[name]) for name in DESCRIPTOR_NAMES},
            mask_png=encode_mask(expit(outputs["mask"])),
            hanger_mask_png=hanger_mask_png,
            mask_uncertainty=round(mask_uncertainty, STORED_DECIMALS),
        )

    def run_model(self, image: Image.Image, *, classify_cutout: bool = False) -> dict[str, Array]:
        """Return the outputs of one pass by name. Both sides of `image` are multiples of SIDE_MULTIPLE."""
        inputs = {"images": np.asarray(image)[None], "cutout_count": np.array(classify_cutout, np.int64)}
        batches = zip(self._session.get_outputs(), self._session.run(None, inputs), strict=True)
        return {output.name: batch[0] for output, batch in batches if len(batch)}

    def _refine_whole_view(self, large_image: Image.Image, first: dict[str, Array]) -> tuple[dict[str, Array], float]:
        """Average the `first` pass with a larger, mirrored one. Return the outputs and the mask's uncertainty."""
        second = self.run_model(large_image.transpose(Image.Transpose.FLIP_LEFT_RIGHT), classify_cutout=True)
        first = first | {
            name: cv2.resize(first[name], large_image.size, interpolation=cv2.INTER_CUBIC) for name in MASK_NAMES
        }
        second |= {name: np.fliplr(second[name]) for name in MASK_NAMES}
        classes = {name: (first[name] + second[name]) / 2 for name in CLASS_NAMES}
        classes["category"] = (classes["category"] + second["cutout_category"]) / 2
        # The larger pass locates the outline better, so it has twice the weight.
        masks = {name: (first[name] + 2 * second[name]) / 3 for name in MASK_NAMES}
        return first | classes | masks, measure_uncertainty([expit(first["mask"]), expit(second["mask"])])
