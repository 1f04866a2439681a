"""Bags and shoes from catalogue pictures on white: the clothing dataset has no bags and few heels."""

from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, get_size
from ai.studio.regions import find_small_regions
from ai.taxonomy import Category
from training.network.sources import Attributes, Garment, Sources, read_image
from training.network.synthesis import camera
from training.network.synthesis.bags import LEATHER_COLOURS, SIZE, draw_strap, trace_strap
from training.network.synthesis.drawing import blend_images, choose_one
from training.network.synthesis.fabrics import SWATCHES, recolour_garment

MIN_WHITE_LEVEL = 236
MAX_HIGHLIGHT_AREA_PIXELS = 30


def cut_out_item(path: Path) -> tuple[Array, Array]:
    """Return the pixels and the mask within the item's bounding box."""
    pixels = read_image(path)
    is_white = pixels.min(axis=2) >= MIN_WHITE_LEVEL
    is_item = ~is_white | find_small_regions(is_white, MAX_HIGHLIGHT_AREA_PIXELS)
    # The outermost pixels are mixed with white.
    mask = cv2.GaussianBlur(cv2.erode(255 * is_item.astype(np.uint8), np.ones((3, 3), np.uint8)), (3, 3), 0.6)
    left, top, width, height = cv2.boundingRect(mask)
    box = np.s_[top : top + height, left : left + width]
    return pixels[box], mask[box]


def place_item(pixels: Array, mask: Array, centre: Array, extent: float, angle: float) -> tuple[Array, Array]:
    """Return the item in a frame of SIZE. `extent` is the length of its longer side there."""
    source_centre = np.array(get_size(mask)) / 2
    transform = cv2.getRotationMatrix2D(tuple(source_centre), angle, extent / max(mask.shape))
    transform[:, 2] += centre - source_centre
    return camera.warp_image(pixels, transform, SIZE), cv2.warpAffine(mask, transform, SIZE)


def build_garment(rng: Generator, pixels: Array, mask: Array, category: Category) -> Garment:
    garment = Garment(pixels, mask, Attributes(category), has_background=False)
    colour = choose_one(rng, (*LEATHER_COLOURS, choose_one(rng, list(SWATCHES))))
    return recolour_garment(rng, garment, colour) if rng.random() < 0.5 else garment


def sample_catalogue_bag(rng: Generator, sources: Sources) -> Garment:
    """Return a bag, half of the time with an added shoulder strap."""
    extent = rng.uniform(200, 370)
    centre = np.array([SIZE[0] / 2, SIZE[1] - 20 - extent / 2])
    pixels, mask = place_item(*cut_out_item(choose_one(rng, sources.bag_paths)), centre, extent, angle=0)
    if rng.random() < 0.5:
        half_width = cv2.boundingRect(mask)[2] / 2
        bag_pixels, bag_mask = pixels.copy(), mask.copy()
        strap = trace_strap(rng, centre + np.array([0, extent / 4]), np.array([half_width, 0]))
        draw_strap(rng, pixels, mask, strap, tuple(cv2.mean(pixels, mask)[:3]), half_width)
        pixels = blend_images(pixels, bag_pixels, bag_mask)
    return build_garment(rng, pixels, mask, Category.BAG)


def sample_catalogue_shoes(rng: Generator, sources: Sources) -> Garment:
    """Return two copies of a shoe, which may overlap."""
    item = cut_out_item(choose_one(rng, sources.shoe_paths))
    offset, angle = rng.uniform((-40, 15), (40, 115)), rng.normal(0, choose_one(rng, (5, 60)))
    (back_pixels, back_mask), (front_pixels, front_mask) = (
        place_item(*item, np.array(SIZE) / 2 + side * offset, extent=270, angle=rng.normal(angle, 12))
        for side in (-1, 1)
    )
    pixels = blend_images(back_pixels, front_pixels, front_mask)
    return build_garment(rng, pixels, np.maximum(back_mask, front_mask), Category.SHOES)
