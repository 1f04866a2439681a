"""A rectangular garment on a plain background, with the analysis that a perfect network would give."""

from io import BytesIO

import cv2
import numpy as np
from PIL import Image

from ai.analysis import GarmentAnalysis, PhotoAnalysis
from ai.network.masks import encode_mask
from ai.taxonomy import Category, View

WIDTH, HEIGHT = 600, 800
GARMENT = np.s_[200:600, 150:450]
CENTRE = (400, 300)
BESIDE_GARMENT = (400, 60)
RED, GREEN, WOOD = (170, 30, 40), (40, 240, 60), (210, 150, 80)


def create_pixels(garment_colour=RED, background_colour=GREEN):
    pixels = np.full((HEIGHT, WIDTH, 3), background_colour, np.uint8)
    pixels[GARMENT] = garment_colour
    return pixels


def create_probability(*regions):
    probability = np.zeros((HEIGHT, WIDTH), np.float32)
    for region in regions:
        probability[region] = 1
    return cv2.resize(probability, (384, 512), interpolation=cv2.INTER_AREA)


def reduce_pixels(pixels):
    return cv2.resize(pixels, (384, 512), interpolation=cv2.INTER_NEAREST_EXACT)


def enlarge_mask(probability):
    return cv2.resize(probability, (WIDTH, HEIGHT)) > 0.5


def create_analysis(
    view=View.WHOLE,
    view_probability=1.0,
    has_garment=True,
    mask_uncertainty=0.0,
    regions=(GARMENT,),
    category=Category.OTHER,
    hanger=None,
):
    garment = GarmentAnalysis(
        has_garment=has_garment,
        view_probabilities=dict.fromkeys(View, (1 - view_probability) / 2) | {view: view_probability},
        category_probabilities=dict.fromkeys(Category, 0) | {category: 1},
        colour_probabilities={},
        pattern_probabilities={},
        descriptors={},
        mask_png=encode_mask(create_probability(*regions)),
        hanger_mask_png=encode_mask(create_probability(hanger)) if hanger else None,
        mask_uncertainty=mask_uncertainty,
    )
    return PhotoAnalysis(width=WIDTH, height=HEIGHT, text_lines=[], garment=garment)


def decode_result(result):
    return np.asarray(Image.open(BytesIO(result.jpeg)))
