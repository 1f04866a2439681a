"""Imitates the garment network's mask of a patch.

On sellers' photos that mask is blurred and slightly displaced. It is uncertain, and often wrong, on shadows, in narrow
gaps, and on folds and prints that resemble them.
"""

import cv2
import numpy as np
from numpy.random import Generator
from scipy.special import expit

from ai.network.arrays import Array, get_size
from training.matting.scenes import Scene, measure_signed_distance
from training.network.synthesis.drawing import choose_one, create_coordinates, sample_log_uniform, sample_noise

CERTAIN_LOGIT = 8


def halve_image(image: Array) -> Array:
    return cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)


def create_disc(radius: float) -> Array:
    return cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * round(radius) + 1,) * 2)


def sample_field(rng: Generator, image: Array, max_cell_count: int) -> Array:
    return sample_noise(rng, get_size(image), *rng.integers(2, max_cell_count, 2).tolist())


def select_band(rng: Generator, distance: Array, max_width: float, min_width: float = 2.5) -> Array:
    """Return a band on the positive side of `distance`. Its width varies along the outline, and is 0 in parts."""
    widths = sample_log_uniform(rng, min_width, max_width) * (
        sample_field(rng, distance, 7) + rng.uniform(-0.3, 1.3)
    ).clip(0, 1.3)
    is_band: Array = (distance > 0) & (distance < widths)
    return is_band


def find_misleading_colours(rng: Generator, pixels: Array, is_garment: Array) -> Array:
    """Return the part of the garment that is darkest, or most like the background."""
    background_colour = np.array(cv2.mean(pixels, (~is_garment).astype(np.uint8))[:3], np.float32)
    differences = np.abs(cv2.blur(pixels, (3, 3)) - background_colour * choose_one(rng, (0, 1))).sum(axis=2)
    is_misleading: Array = is_garment & (differences <= np.quantile(differences[is_garment], rng.uniform(0.04, 0.4)))
    return is_misleading


def sample_uncertain_regions(rng: Generator, scene: Scene, is_garment: Array) -> list[tuple[Array, float]]:
    """Return each region with its mean logit."""
    distance = measure_signed_distance(is_garment)
    regions = []
    if rng.random() < 0.6 and is_garment.any():
        is_misleading = find_misleading_colours(rng, halve_image(scene.pixels), is_garment)
        regions.append((is_misleading & select_band(rng, distance, 60), rng.normal(2.2, 1.8)))
    if rng.random() < 0.75:
        regions.append(
            ((halve_image(scene.decoy) > 0.5) & select_band(rng, distance, 200, min_width=8), rng.normal(2, 1.8))
        )
    if rng.random() < 0.2:
        regions.append((select_band(rng, distance, 14), rng.normal(1.8, 1.8)))
    if rng.random() < 0.75:
        is_distractor = halve_image(scene.distractor) > rng.uniform(0.4, 0.9)
        regions.append((is_distractor & select_band(rng, -distance, 18, min_width=3.5), rng.normal(0.2, 1.5)))
    closed = cv2.morphologyEx(is_garment.astype(np.uint8), cv2.MORPH_CLOSE, create_disc(sample_log_uniform(rng, 1, 9)))
    return [*regions, (closed > is_garment, rng.normal(-0.5, 2.2))]


def displace_image(rng: Generator, image: Array) -> Array:
    amplitude = sample_log_uniform(rng, 0.2, 1.3)
    rows, columns = (positions + amplitude * sample_field(rng, image, 14) for positions in create_coordinates(image))
    return cv2.remap(image, columns, rows, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)


def imitate_mask(rng: Generator, scene: Scene) -> Array:
    """Return probabilities at half the size of the scene."""
    opacity = halve_image(scene.opacity)
    logits = CERTAIN_LOGIT * (2 * opacity - 1)
    for is_uncertain, mean_logit in sample_uncertain_regions(rng, scene, opacity > 0.5):
        # Without the dilation, the region's border would reveal the true outline.
        is_uncertain = cv2.dilate(is_uncertain.astype(np.uint8), create_disc(rng.uniform(0, 2.4))) > 0
        logits = np.where(is_uncertain, mean_logit + rng.uniform(0.3, 1.5) * sample_field(rng, opacity, 9), logits)
    logits = displace_image(rng, cv2.GaussianBlur(logits, (0, 0), sample_log_uniform(rng, 1.1, 3.4)))
    probability: Array = expit(logits + rng.normal(0.1, 0.6)).astype(np.float32)
    return probability
