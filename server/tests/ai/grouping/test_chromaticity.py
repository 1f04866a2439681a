import numpy as np
from PIL import Image

from ai.grouping.chromaticity import compute_chromaticity

FULL_MASK = np.ones((8, 8), np.float32)


def describe_colour(colour):
    return compute_chromaticity(Image.new("RGB", (80, 80), colour), FULL_MASK)


def test_dark_green_is_nearer_to_its_brightened_close_up_than_to_navy():
    dark_green, close_up, navy = map(describe_colour, [(20, 50, 30), (55, 115, 75), (20, 28, 55)])

    assert np.linalg.norm(dark_green - close_up) < np.linalg.norm(dark_green - navy)


def test_background_is_left_out():
    image = Image.new("RGB", (80, 80), "red")
    image.paste("blue", (40, 0, 80, 80))
    left_half = FULL_MASK * (np.arange(8) < 4)

    assert np.allclose(compute_chromaticity(image, left_half), describe_colour("red"), atol=0.01)
