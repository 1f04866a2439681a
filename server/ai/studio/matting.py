"""Runs the matting network, which moves the outline of the garment network's mask to the photo's own edges."""

from functools import cache
from pathlib import Path

import cv2
import numpy as np
from onnxruntime import InferenceSession
from scipy.special import expit, logit

from ai.network.arrays import Array, get_size
from ai.onnx_sessions import create_session

MODEL_PATH = Path(__file__).with_name("matting.onnx")
SCALE = 2
"""The matting network reads the photo at this multiple of the mask's size."""
SIDE_MULTIPLE = 8
"""The mask's width and height have to be multiples of this."""
COARSE_WEIGHT = 0.3
"""The garment network knows what a garment looks like, so it decides where the matting network is unsure."""
PROBABILITY_RANGE = (0.002, 0.998)


@cache
def load_session() -> InferenceSession:
    return create_session(MODEL_PATH)


def refine_outline(pixels: Array, probability: Array) -> Array:
    """Return the garment's probability at the size of `pixels`. It stays the same wherever `probability` is certain."""
    [logits] = load_session().run(None, {"images": pixels[None], "masks": probability[None].astype(np.float32)})
    coarse_logits = cv2.resize(logit(probability.clip(*PROBABILITY_RANGE)), get_size(pixels))
    refined: Array = expit(logits[0] + COARSE_WEIGHT * coarse_logits)
    return refined
