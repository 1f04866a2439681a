"""Materials that several garments or backgrounds share. Bind the colour with `partial` to get a `Material`."""

from random import Random

import numpy as np

from dev.sample_photos.canvas import Canvas
from dev.sample_photos.curves import Point
from dev.sample_photos.fields import create_grain, create_ridges, parse_colour

Surface = tuple[np.ndarray, np.ndarray]


def shade_colour(colour: np.ndarray, variation: np.ndarray) -> np.ndarray:
    return np.asarray(colour * np.exp(variation)[..., None])


def render_weave(colour: np.ndarray, canvas: Canvas, random: Random, thread_width: float = 0.04) -> Surface:
    warp = create_grain(canvas, random, thread_width, 14 * thread_width)
    weft = create_grain(canvas, random, 14 * thread_width, thread_width)
    crossings = create_ridges(canvas, canvas.x, 2 * thread_width) * create_ridges(canvas, canvas.y, 2 * thread_width)
    return shade_colour(colour, 0.035 * (warp + weft)), thread_width * (0.09 * crossings + 0.05 * (warp + weft))


def render_wood(hex_colour: str, canvas: Canvas, random: Random) -> Surface:
    """The grain runs along y."""
    pores = create_grain(canvas, random, 0.08, 1.6)
    streaks = 0.07 * create_grain(canvas, random, 0.3, 16) + 0.06 * create_grain(canvas, random, 1.7, 45)
    # Darker wood is also redder.
    variation = (streaks + 0.05 * pores)[..., None] * np.array([0.85, 1, 1.25], np.float32)
    return parse_colour(hex_colour) * np.exp(variation), 0.002 * pores


def render_brushed_metal(hex_colour: str, centre: Point, canvas: Canvas, random: Random) -> Surface:
    """A disc with concentric grooves, which reflect the window along one diameter."""
    x, y = canvas.x - centre[0], canvas.y - centre[1]
    reflection = np.cos(2 * np.arctan2(y, x) - 1.4)
    grooves = create_ridges(canvas, np.hypot(x, y), 0.06)
    patina = create_grain(canvas, random, 0.1, 0.1)
    return shade_colour(parse_colour(hex_colour), 0.75 * reflection + 0.1 * (grooves + patina)), 0.001 * grooves


def render_smooth(hex_colour: str, canvas: Canvas, random: Random) -> Surface:
    """Leather or paint."""
    mottling = create_grain(canvas, random, 0.22, 0.22)
    return shade_colour(parse_colour(hex_colour), 0.012 * mottling), 0.004 * mottling
