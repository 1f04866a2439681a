"""Shapes that sellers' photos often have and the dataset's, mostly of garments laid flat, seldom do."""

from dataclasses import replace

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import get_size
from ai.taxonomy import Category, Colour, Pattern
from training.network.sources import Attributes, Garment
from training.network.synthesis.drawing import blend_images, choose_one, create_canvas, draw_polygon, trace_ellipse
from training.network.synthesis.fabrics import replace_fabric
from training.network.synthesis.hanger_shapes import find_shoulders

GREY = (150, 150, 150)


def drape_garment(rng: Generator, garment: Garment) -> Garment:
    """Narrow the gaps between legs and beside sleeves, as gravity does on a hanger."""
    _, top, width, height = cv2.boundingRect(garment.mask)
    # Sleeves that are spread wide would merge into the body.
    if width > 1.05 * height:
        return garment
    columns, rows = np.meshgrid(*(np.arange(side, dtype=np.float32) for side in get_size(garment.mask)))
    gap_scales = np.interp(rows[:, :1], (top + 0.15 * height, top + 0.35 * height), (1, rng.uniform(0.01, 0.25)))
    scales = np.maximum(cv2.blur(garment.mask, (3, 15)) / 255, gap_scales)
    axis_column = int(np.average(columns, weights=garment.mask))
    positions = scales.cumsum(axis=1)
    positions += axis_column - positions[:, [axis_column]]
    source_columns = np.array([np.interp(columns[0], row, columns[0]) for row in positions], np.float32)
    pixels, mask = (
        cv2.remap(image, source_columns, rows, cv2.INTER_LINEAR) for image in (garment.pixels, garment.mask)
    )
    mask[(columns < positions[:, :1]) | (columns > positions[:, -1:])] = 0
    return replace(garment, pixels=pixels, mask=cv2.blur(mask, (3, 3)), has_background=False)


def lower_neckline(rng: Generator, garment: Garment) -> Garment:
    """Cut a neckline through both panels, from a boat neck to one that leaves only straps."""
    shoulders = find_shoulders(garment.mask)
    radii = shoulders.span * np.array([rng.uniform(0.2, 0.42), rng.triangular(0.06, 0.1, 0.55)])
    mask = garment.mask.copy()
    draw_polygon(mask, trace_ellipse(shoulders.neck, radii), (0,))
    return replace(garment, mask=mask, has_background=False)


def open_sleeve_gaps(rng: Generator, garment: Garment) -> Garment:
    """Cut the narrow, often enclosed gaps through which the wall shows between a hanging sleeve and the body."""
    _, top, _, height = cv2.boundingRect(garment.mask)
    is_garment = garment.mask > 127
    mask = garment.mask.copy()
    for side in choose_one(rng, ((-1,), (1,), (-1, 1))):
        start = rng.uniform(0.3, 0.55)
        rows = (top + height * np.linspace(start, start + rng.uniform(0.04, 0.4), 12)).astype(int)
        margins = is_garment[rows, ::side].argmax(axis=1)
        distances = np.polyval(np.polyfit(rows, margins, 1), rows) + height * rng.uniform(0.07, 0.13)
        columns = distances if side == 1 else mask.shape[1] - distances
        half_widths = np.sin(np.linspace(0, np.pi, 12)) * rng.uniform(0.6, 1, (2, 12)) * rng.uniform(0.5, 7)
        left, right = (np.column_stack([columns + offsets, rows]) for offsets in (-half_widths[0], half_widths[1]))
        draw_polygon(mask, np.vstack([left, right[::-1]]), (0,))
    return replace(garment, mask=mask, has_background=False)


def lengthen_garment(rng: Generator, garment: Garment) -> Garment:
    """Give a skirt or a dress the proportions of a longer one, by narrowing its photo."""
    width, height = get_size(garment.mask)
    size = round(width * rng.uniform(0.5, 0.85)), height
    return replace(garment, pixels=cv2.resize(garment.pixels, size), mask=cv2.resize(garment.mask, size))


def compose_dress(rng: Generator, bodice: Garment, skirt: Garment) -> Garment:
    """Join a plain top and a plain skirt into a grey dress with sleeves."""
    bodice, skirt = (
        replace_fabric(part, create_canvas(get_size(part.mask), GREY), None, None) for part in (bodice, skirt)
    )
    _, top, _, height = cv2.boundingRect(bodice.mask)
    shoulders_left, _, shoulders_width, _ = cv2.boundingRect(bodice.mask[: top + height // 5])
    _, skirt_top, _, skirt_height = cv2.boundingRect(skirt.mask)
    waist_left, _, waist_width, _ = cv2.boundingRect(skirt.mask[: skirt_top + skirt_height // 5])

    dress_waist_width = min(0.85 * shoulders_width, 0.7 * height)
    scales = np.array([dress_waist_width / waist_width, rng.uniform(0.75, 1.4) * height / skirt_height])
    waist = np.array([shoulders_left + shoulders_width / 2, top + rng.uniform(0.5, 0.75) * height])
    transform = np.column_stack([np.diag(scales), waist - scales * (waist_left + waist_width / 2, skirt_top)])
    size = bodice.mask.shape[1], int(waist[1] + 1.05 * scales[1] * skirt_height)
    upper_pixels, upper_mask = (cv2.warpAffine(image, np.eye(2, 3), size) for image in (bodice.pixels, bodice.mask))
    lower_pixels, lower_mask = (cv2.warpAffine(image, transform, size) for image in (skirt.pixels, skirt.mask))
    lower_mask = cv2.erode(lower_mask, np.ones((5, 5), np.uint8))
    pixels = blend_images(upper_pixels, lower_pixels, lower_mask)
    attributes = Attributes(Category.DRESS, Colour.GREY, Pattern.PLAIN)
    return Garment(pixels, np.maximum(upper_mask, lower_mask), attributes, has_background=False)
