"""Knitted materials. Their columns of stitches run along y."""

from random import Random

import numpy as np

from dev.sample_photos.canvas import Canvas
from dev.sample_photos.fields import compute_step, create_grain, create_ridges
from dev.sample_photos.materials import Surface, shade_colour

CABLE_SPACING = 9.0
CABLE_PERIOD = 13.0
CABLE_STRAND_RADIUS = 1.15


def render_knit(colour: np.ndarray, stitch_width: float, canvas: Canvas, random: Random) -> Surface:
    """Stocking stitch: columns of V shapes, with uneven tension and loose fibres."""
    columns = canvas.x / stitch_width + 0.05 * create_grain(canvas, random, stitch_width, stitch_width)
    rows = canvas.y / (0.8 * stitch_width) + 0.1 * create_grain(canvas, random, 2 * stitch_width, stitch_width)
    leg_position = np.abs(columns % 1 - 0.5) * 2
    yarn = np.abs(np.sin(np.pi * leg_position) * np.sin(np.pi * (rows + 1.1 * leg_position))) ** 0.6 - 0.55
    yarn *= min(1.0, max(0.0, stitch_width * canvas.pixels_per_cm / 6 - 0.5))
    fibres = create_grain(Canvas(canvas.transform, canvas.x + 0.1 * yarn * stitch_width, canvas.y), random, 0.012, 0.14)
    heather = create_grain(canvas, random, stitch_width * 0.7, stitch_width / 2)
    variation = 0.42 * yarn + (0.015 + 0.13 * stitch_width) * (heather + 2.4 * fibres)
    return shade_colour(colour, variation), stitch_width * (0.13 * yarn + 0.005 * fibres)


def render_ribbing(colour: np.ndarray, stitch_width: float, canvas: Canvas, random: Random) -> Surface:
    """Ribs that run along x, and so across a band whose grain line is its length."""
    ribs = create_ridges(canvas, canvas.y, 2 * stitch_width)
    knit_colour, texture = render_knit(colour, stitch_width, Canvas(canvas.transform, canvas.y, canvas.x), random)
    return shade_colour(knit_colour, 0.25 * stitch_width * ribs), texture + 0.2 * stitch_width * ribs


def render_cable_knit(colour: np.ndarray, stitch_width: float, canvas: Canvas, random: Random) -> Surface:
    """Ropes of two twisted strands in sunken channels, between panels of stocking stitch."""
    offset = (canvas.x + CABLE_SPACING / 2) % CABLE_SPACING - CABLE_SPACING / 2
    relief = 0.28 * compute_step(np.abs(offset), 2.7, 3.3)
    columns = canvas.x
    for strand_phase in (0, np.pi):
        phase = canvas.y * (2 * np.pi / CABLE_PERIOD) + strand_phase
        strand_offset = offset - CABLE_STRAND_RADIUS * np.sin(phase)
        section = np.maximum(0, 1 - (strand_offset / (1.12 * CABLE_STRAND_RADIUS)) ** 2) ** 0.55
        strand = section * (0.45 + 0.24 * np.cos(phase))
        columns = np.where(strand > relief, strand_offset + canvas.x - offset, columns)
        relief = np.maximum(relief, strand)
    knit_colour, texture = render_knit(colour, stitch_width, Canvas(canvas.transform, columns, canvas.y), random)
    relief = canvas.blur_field(relief, 0.07) - 0.28
    return shade_colour(knit_colour, 0.7 * relief), texture + relief
