"""A woven fabric with a repeating print of small flowers."""

import math
from functools import cache
from random import Random

import cv2
import numpy as np
from PIL import ImageColor

from dev.sample_photos.canvas import Canvas
from dev.sample_photos.fields import decode_gamma, sample_tile
from dev.sample_photos.materials import Surface, render_weave

GROUND_COLOUR = "#cc9a3e"
PETAL_COLOURS = ["#f4eddd", "#f4eddd", "#f4eddd", "#ecc9b4", "#a8482e"]
LEAF_COLOURS = ["#55603a", "#74763a"]
TILE_SIZE = 1200
TILE_PIXELS_PER_CM = 36
SPRIGS_PER_ROW = 8


def render_floral(canvas: Canvas, random: Random) -> Surface:
    columns, rows = (axis * TILE_PIXELS_PER_CM + random.uniform(0, TILE_SIZE) for axis in (canvas.x, canvas.y))
    return render_weave(sample_tile(draw_tile(), columns, rows), canvas, random)


@cache
def draw_tile() -> np.ndarray:
    """Lengths in this function and those below are in the tile's pixels."""
    random = Random(1)
    tile = np.full((TILE_SIZE, TILE_SIZE, 3), ImageColor.getrgb(GROUND_COLOUR), np.uint8)
    spacing = TILE_SIZE / SPRIGS_PER_ROW
    for row, column in np.ndindex(SPRIGS_PER_ROW, SPRIGS_PER_ROW):
        centre = spacing * complex(column + row % 2 / 2 + random.uniform(-0.2, 0.2), row + random.uniform(-0.2, 0.2))
        for _ in range(3):
            draw_petal(tile, centre, random.uniform(0, 360), 46, (20, 8), random.choice(LEAF_COLOURS))
        draw_flower(tile, centre, random.uniform(28, 42), random)
        draw_flower(tile, centre + spacing * complex(0.5, random.uniform(-0.4, 0.4)), random.uniform(12, 19), random)
    return cv2.GaussianBlur(decode_gamma(tile), (0, 0), 0.9)


def draw_flower(tile: np.ndarray, centre: complex, radius: float, random: Random) -> None:
    colour, petal_count, start = random.choice(PETAL_COLOURS), random.choice([5, 6, 9]), random.uniform(0, 360)
    for index in range(petal_count):
        degrees = start + 360 * index / petal_count + random.uniform(-6, 6)
        axes = (radius * random.uniform(0.38, 0.48), radius * 1.45 / petal_count)
        draw_petal(tile, centre, degrees, radius * 0.56, axes, colour)
    draw_petal(tile, centre, 0, 0, (radius / 5, radius / 5), "#5c3a1e")


def draw_petal(
    tile: np.ndarray, origin: complex, degrees: float, distance: float, axes: tuple[float, float], hex_colour: str
) -> None:
    """Draw an ellipse at `distance` from `origin`, repeated across the tile's edges."""
    x = origin.real + distance * math.cos(math.radians(degrees))
    y = origin.imag + distance * math.sin(math.radians(degrees))
    for row, column in np.ndindex(3, 3):
        box = ((x + (column - 1) * TILE_SIZE, y + (row - 1) * TILE_SIZE), (2 * axes[0], 2 * axes[1]), degrees)
        cv2.ellipse(tile, box, ImageColor.getrgb(hex_colour), cv2.FILLED, cv2.LINE_AA)
