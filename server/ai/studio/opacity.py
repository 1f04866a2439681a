"""Turns the garment network's small mask into the opacity of the garment in the studio photo."""

import cv2
import numpy as np
from PIL import Image

from ai.analysis import GarmentAnalysis
from ai.network.arrays import Array, Size, get_size
from ai.network.masks import decode_mask
from ai.studio.hangers import find_hanger_surroundings, harden_near_hanger, resolve_hanger
from ai.studio.matting import SCALE, refine_outline
from ai.studio.regions import clean_mask, remove_faint_protrusions, smooth_doubtful_pixels
from ai.studio.safeguards import fill_unlikely_holes, protect_trims
from ai.studio.straps import join_strap
from ai.studio.waistbands import CLIPPED_CATEGORIES, straighten_waistband
from ai.studio.windows import crop_window, find_window
from ai.taxonomy import Category

MIN_CATEGORY_PROBABILITY = 0.6
SMOOTHING_SIGMA_PIXELS = 3
OUTLINE_SIGMA_PIXELS = 1.3
OPACITY_CURVE = np.interp(np.arange(256), (135, 190), (0, 255)).astype(np.uint8)
"""Centred above 127, which moves the outline inside the pixels that mix in the old background's colour."""


def refine_window(pixels: Array, probability: Array) -> Array:
    """Run the matting network on the part that holds the garment, and clean its result."""
    window = find_window(probability)
    window_pixels, coarse = crop_window(pixels, SCALE * window), protect_trims(crop_window(probability, window))
    fine = smooth_doubtful_pixels(refine_outline(window_pixels, coarse), SMOOTHING_SIGMA_PIXELS)
    fine = fill_unlikely_holes(window_pixels, fine, cv2.resize(coarse, get_size(fine)))
    refined = np.zeros(pixels.shape[:2], np.float32)
    crop_window(refined, SCALE * window)[:] = clean_mask(fine)
    return refined


def is_of_category(garment: GarmentAnalysis, *categories: Category) -> bool:
    return sum(garment.category_probabilities[category] for category in categories) >= MIN_CATEGORY_PROBABILITY


def refine_mask(image: Image.Image, probability: Array, garment: GarmentAnalysis) -> Array:
    """Return the probability of what the studio photo keeps, at SCALE times the size of `probability`."""
    width, height = get_size(probability)
    pixels = np.asarray(image.resize((SCALE * width, SCALE * height), Image.Resampling.BICUBIC, reducing_gap=1))
    probability = remove_faint_protrusions(probability)
    if is_of_category(garment, Category.BAG):
        return join_strap(refine_window(pixels, probability))
    if garment.hanger_mask_png is None:
        return refine_window(pixels, probability)

    hanger_probability = decode_mask(garment.hanger_mask_png)
    is_near_hanger = find_hanger_surroundings(hanger_probability)
    small_pixels = cv2.resize(pixels, (width, height), interpolation=cv2.INTER_AREA)
    resolved = resolve_hanger(small_pixels, probability, hanger_probability)
    refined = refine_window(pixels, harden_near_hanger(resolved, is_near_hanger))
    is_hanger_kept = (resolved > probability).any()
    if is_of_category(garment, *CLIPPED_CATEGORIES) and not is_hanger_kept:
        return straighten_waistband(refined, is_near_hanger.repeat(SCALE, axis=0).repeat(SCALE, axis=1))
    return refined


def compute_opacity(probability: Array, size: Size) -> Array:
    """Return an opacity from 0 to 255, with a narrow anti-aliased outline."""
    coverage = cv2.GaussianBlur(cv2.convertScaleAbs(probability, alpha=255), (0, 0), OUTLINE_SIGMA_PIXELS)
    return cv2.LUT(cv2.resize(coverage, size), OPACITY_CURVE)
