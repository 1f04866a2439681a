"""Variations that make a garment resemble another category, such as black jeans or trousers as wide as a skirt."""

from dataclasses import replace

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array
from ai.taxonomy import Category
from training.network.sources import Garment
from training.network.synthesis.drawing import blend_images, create_coordinates
from training.network.synthesis.silhouettes import drape_garment, lengthen_garment

MIN_LENGTH_RATIO = 1.45
"""Height over width. A shorter dress or pair of trousers would turn into a top or shorts."""


def remap_garment(garment: Garment, source_columns: Array, source_rows: Array) -> Garment:
    coordinates = source_columns.astype(np.float32), source_rows.astype(np.float32)
    pixels, mask = (cv2.remap(image, *coordinates, cv2.INTER_LINEAR) for image in (garment.pixels, garment.mask))
    return replace(garment, pixels=pixels, mask=mask, has_background=False)


def desaturate_denim(rng: Generator, garment: Garment) -> Garment:
    """Turn jeans black or grey, keeping their seams and fading."""
    gain = rng.uniform(22, 95) / (np.mean(cv2.mean(garment.pixels, garment.mask)[:3]) + 10)
    pixels = blend_images(garment.pixels, cv2.transform(garment.pixels, np.full((3, 3), gain / 3)), garment.mask)
    return replace(garment, pixels=pixels, attributes=replace(garment.attributes, colour=None))


def widen_legs(rng: Generator, garment: Garment) -> Garment:
    garment = drape_garment(rng, garment)
    left, top, width, height = cv2.boundingRect(garment.mask)
    if height < MIN_LENGTH_RATIO * width:
        return garment
    rows, columns = create_coordinates(garment.mask)
    scales = np.interp(rows[:, :1], (top + 0.2 * height, top + height), (1, rng.uniform(1.3, 1.9)))
    axis_column = left + width / 2
    return remap_garment(garment, axis_column + (columns - axis_column) / scales, rows)


def vary_jeans(rng: Generator, garment: Garment) -> Garment:
    """Also widen most jeans, as trousers are widened: otherwise the width alone would tell the two apart."""
    if rng.random() < 0.75:
        garment = desaturate_denim(rng, garment)
    return widen_legs(rng, garment) if rng.random() < 0.8 else garment


def shorten_dress(rng: Generator, garment: Garment) -> Garment:
    _, top, width, height = cv2.boundingRect(garment.mask)
    if height < MIN_LENGTH_RATIO * width:
        return garment
    rows, columns = create_coordinates(garment.mask)
    return remap_garment(garment, columns, rows + (rows - top - 0.55 * height).clip(0) * rng.uniform(0.2, 0.7))


def narrow_top(rng: Generator, garment: Garment) -> Garment:
    rows, columns = create_coordinates(garment.mask)
    return remap_garment(garment, columns * rng.uniform(1.05, 1.35), rows)


VARIATIONS = {
    Category.JEANS: vary_jeans,
    Category.TROUSERS: widen_legs,
    Category.DRESS: shorten_dress,
    Category.SKIRT: lengthen_garment,
    Category.LONG_SLEEVE_TOP: narrow_top,
}


def create_lookalike(rng: Generator, garment: Garment) -> Garment:
    category = garment.attributes.category
    return VARIATIONS[category](rng, garment) if category in VARIATIONS else garment
