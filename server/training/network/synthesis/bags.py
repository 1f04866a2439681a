"""Rendered bags: the clothing dataset has none."""

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array
from ai.taxonomy import Category, Colour, Pattern
from training.network.sources import Attributes, Garment
from training.network.synthesis.drawing import (
    Rgb,
    apply_shading,
    choose_one,
    create_canvas,
    create_mask,
    draw_polygon,
    draw_stroke,
    sample_log_uniform,
    sample_noise,
    scale_colour,
    trace_ellipse,
    trace_rectangle,
)
from training.network.synthesis.fabrics import SWATCHES, add_weave, sample_swatch

SIZE = (400, 534)
LEATHER_COLOURS = (Colour.BLACK, Colour.BLACK, Colour.BROWN, Colour.BROWN, Colour.BEIGE, Colour.CREAM)
METAL_COLOURS = ((205, 170, 90), (190, 190, 195), (90, 80, 65))


def trace_body(rng: Generator, half_size: Array) -> Array:
    """Return a tapered superellipse around the origin."""
    angles = np.linspace(0, 2 * np.pi, 80)
    circle = np.column_stack([np.cos(angles), np.sin(angles)])
    outline: Array = np.sign(circle) * np.abs(circle) ** sample_log_uniform(rng, 0.1, 0.6)
    outline[:, 0] *= 1 + rng.uniform(-0.12, 0.18) * outline[:, 1]
    outline[:, 1] += rng.normal(0, 0.06) * outline[:, 0] ** 2 + rng.normal(0, 0.04) * outline[:, 0]
    outline *= half_size
    return outline


def draw_fittings(rng: Generator, pixels: Array, centre: Array, half_size: Array, colour: Rgb) -> None:
    seam_colour = scale_colour(colour, rng.uniform(0.4, 0.8))
    metal_colour = choose_one(rng, METAL_COLOURS)
    if rng.random() < 0.3:
        slope = rng.uniform(0.4, 1.4)
        for offset in np.arange(-2, 2, rng.uniform(0.2, 0.45)):
            quilting = np.array([(-1.2, offset), (0, offset + slope), (1.2, offset)])
            draw_stroke(pixels, centre + quilting * half_size, seam_colour, 2)
    if rng.random() < 0.6:
        flap_centre = centre - (0, half_size[1] * rng.uniform(0.3, 1.1))
        draw_stroke(pixels, flap_centre + trace_body(rng, half_size), seam_colour, rng.uniform(2, 5))
    if rng.random() < 0.5:
        zip_y = rng.uniform(-0.9, -0.2)
        draw_stroke(pixels, centre + np.array([(-0.7, zip_y), (0.7, zip_y)]) * half_size, metal_colour, 3)
    clasp_width, clasp_height = rng.uniform(0.05, 0.25, 2) * half_size[0]
    clasp = trace_rectangle(-clasp_width / 2, rng.uniform(-0.6, 0.4) * half_size[1], clasp_width, clasp_height)
    draw_stroke(pixels, centre + clasp, metal_colour, rng.uniform(2, 7))


def trace_strap(rng: Generator, centre: Array, half_size: Array) -> Array:
    """Return an arch above the bag. A long one leaves the photo."""
    positions = np.linspace(-1, 1, 41)
    anchor_row = centre[1] - half_size[1] * rng.uniform(0.5, 0.8)
    rises = 1 - np.abs(positions) ** sample_log_uniform(rng, 1, 3)
    columns = centre[0] + positions * rng.uniform(0.35, 0.85) * half_size[0] + rng.normal(0, 10) * rises
    return np.column_stack([columns, anchor_row - rises * anchor_row * rng.triangular(0.2, 0.9, 1.3)])


def draw_strap(rng: Generator, pixels: Array, mask: Array, points: Array, colour: Rgb, bag_scale: float) -> None:
    """Draw a band of the bag's `colour`, or a chain."""
    thickness = 3 + rng.uniform(0.03, 0.11) * bag_scale
    is_chain = rng.random() < 0.35
    colour = choose_one(rng, METAL_COLOURS) if is_chain else colour
    draw_stroke(mask, points, (255,), thickness)
    draw_stroke(pixels, points, scale_colour(colour, 0.3 if is_chain else 0.6), thickness + 2)
    if not is_chain:
        draw_stroke(pixels, points, colour, thickness * 0.6)
        return
    lengths = np.linalg.norm(np.diff(points, axis=0, prepend=points[:1]), axis=1).cumsum()
    for length in np.arange(0, lengths[-1], thickness):
        link_centre = np.array([np.interp(length, lengths, coordinates) for coordinates in points.T])
        link = trace_ellipse(link_centre, thickness * np.array([0.35, 0.55]))
        draw_stroke(pixels, link, scale_colour(colour, rng.uniform(0.6, 1.35)), thickness / 5)


def render_bag(rng: Generator, donor: Garment) -> Garment:
    """Render a bag with handles or a strap. Its creases come from the middle of the `donor` garment."""
    colour_name = choose_one(rng, (*LEATHER_COLOURS, *(choose_one(rng, list(SWATCHES)) for _ in range(3))))
    colour = sample_swatch(rng, colour_name)
    half_width = rng.uniform(45, 160)
    half_size = np.array([half_width, half_width * rng.uniform(0.55, 1.05)])
    centre = np.array([SIZE[0] / 2, SIZE[1] - 25 - 1.3 * half_size[1]])
    pixels, mask = create_canvas(SIZE, colour), create_mask(SIZE)
    body = trace_body(rng, half_size)
    draw_polygon(mask, centre + body, (255,))
    draw_stroke(pixels, centre + body * rng.uniform(0.85, 0.98), scale_colour(colour, 0.7), 2)
    draw_fittings(rng, pixels, centre, half_size, colour)

    for _ in range(rng.integers(1, 3)):
        draw_strap(rng, pixels, mask, trace_strap(rng, centre, half_size), colour, half_width)
    if rng.random() < 0.25:
        start = centre + half_size * rng.uniform(-1, 1, 2) * (0.95, 0.4)
        tassel = np.array([start, start + half_size * (rng.normal(0, 0.1), rng.uniform(0.5, 1.6))])
        draw_strap(rng, pixels, mask, tassel, colour, 0.6 * half_width)

    left, top, width, height = cv2.boundingRect(donor.mask)
    middle = donor.pixels[top + height // 4 : top + 3 * height // 4, left + width // 3 : left + 2 * width // 3]
    creases = cv2.resize(cv2.cvtColor(middle, cv2.COLOR_RGB2GRAY), SIZE).astype(np.float32) + 60
    volume = 0.7 + 0.3 * cv2.stackBlur(mask, (41, 41)) / 255 + 0.07 * sample_noise(rng, SIZE, 6, 8)
    pixels = apply_shading(add_weave(rng, cv2.blur(pixels, (2, 2))), volume * np.sqrt(creases / creases.mean()))
    return Garment(pixels, mask, Attributes(Category.BAG, colour_name, Pattern.PLAIN), has_background=False)
