"""The outlines of pieces of fabric, as signed distances in pixels: positive inside."""

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, Size
from training.network.synthesis.drawing import choose_one, sample_log_uniform

CURVE_LENGTH = 512
"""Exceeds a patch's diagonal."""


def sample_wave(rng: Generator, wavelength: float) -> Array:
    """Return CURVE_LENGTH values of smooth noise with about unit variance."""
    knots = rng.standard_normal((1, round(CURVE_LENGTH / wavelength) + 2), dtype=np.float32)
    return cv2.resize(knots, (CURVE_LENGTH, 1), interpolation=cv2.INTER_CUBIC).ravel()


def sample_curve(rng: Generator) -> Array:
    """Return an edge's sideways offsets: a long bend, the kinks where folds meet it, and the bumps of a knit."""
    curve = sample_wave(rng, rng.uniform(90, 250)) * rng.uniform(0, 9)
    wavelength = sample_log_uniform(rng, 14, 80)
    curve += np.abs(sample_wave(rng, wavelength)) * wavelength * choose_one(rng, (-1, 1)) * rng.uniform(0, 0.42) ** 2
    if rng.random() < 0.15:
        curve += sample_wave(rng, rng.uniform(2.5, 6)) * rng.uniform(0.2, 0.9)
    curve -= curve[CURVE_LENGTH // 2]
    return curve


def read_curve(curve: Array, positions: Array) -> Array:
    """Interpolate `curve` at `positions`, which count from its middle."""
    columns = (positions + CURVE_LENGTH // 2).astype(np.float32)
    return cv2.remap(curve[None], columns, np.zeros_like(columns), cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)


def sample_axes(rng: Generator, size: Size, angle_deviation: float) -> tuple[Array, Array]:
    """Return each pixel's position across and along an edge that runs roughly down the middle of the patch."""
    angle = np.float32(np.radians(choose_one(rng, (0, 180)) + rng.normal(0, angle_deviation)))
    columns, rows = np.meshgrid(*(np.arange(side, dtype=np.float32) - side * rng.uniform(0.4, 0.6) for side in size))
    return columns * np.cos(angle) + rows * np.sin(angle), rows * np.cos(angle) - columns * np.sin(angle)


def add_hem(rng: Generator, distance: Array, across: Array, along: Array) -> Array:
    """End a piece with a second edge, which makes a corner such as that of a cuff."""
    offsets = read_curve(sample_curve(rng), across) + rng.normal(0, 0.4) * across + rng.uniform(-30, 60)
    hem_distance = offsets - choose_one(rng, (-1, 1)) * along
    radius = sample_log_uniform(rng, 0.5, 7)
    rounded: Array = (distance + hem_distance - np.sqrt((distance - hem_distance) ** 2 + radius**2)) / 2
    return rounded


def sample_edge_pieces(rng: Generator, size: Size) -> list[Array]:
    """Return one edge, and sometimes a second layer that shows from behind it. Pieces are listed back to front."""
    across, along = sample_axes(rng, size, choose_one(rng, (12, 180)))
    front = across - read_curve(sample_curve(rng), along)
    back = front - read_curve(sample_curve(rng), along) + rng.normal(0, 0.3) * along + rng.normal(2, 8)
    pieces = [back, front] if rng.random() < 0.25 else [front]
    return [add_hem(rng, piece, across, along) if rng.random() < 0.45 else piece for piece in pieces]


def sample_gap_widths(rng: Generator) -> Array:
    """Return the widths along a wedge or a slit. They are negative where the two sides overlap."""
    positions = np.arange(CURVE_LENGTH, dtype=np.float32) - CURVE_LENGTH // 2
    widths = sample_curve(rng) * rng.uniform(0.3, 1)
    if rng.random() < 0.6:
        widths += sample_log_uniform(rng, 0.05, 0.9) * choose_one(rng, (-1, 1)) * (positions + rng.normal(0, 30))
    else:
        widths += sample_log_uniform(rng, 3, 32) * (1 - (positions / rng.uniform(20, 120)) ** 2).clip(-1)
    return widths


def sample_gap_pieces(rng: Generator, size: Size) -> list[Array]:
    """Return a sleeve or a leg, with the wall on its outer side and the body beyond a gap on its inner side."""
    across, along = sample_axes(rng, size, choose_one(rng, (8, 8, 8, 180)))
    inner = across - read_curve(sample_curve(rng), along) - rng.uniform(-5, 25)
    body = inner - read_curve(sample_gap_widths(rng), along)
    sleeve = np.minimum(-inner, inner + rng.uniform(35, 95) - read_curve(sample_curve(rng), along))
    pieces = [add_hem(rng, piece, across, along) if rng.random() < 0.2 else piece for piece in (body, sleeve)]
    pieces = pieces[:: choose_one(rng, (-1, 1))]
    # Fabric in shade, and not the wall, often shows between the two.
    return [inner + 25, *pieces] if rng.random() < 0.3 else pieces


def sample_strap(rng: Generator, size: Size) -> Array:
    """Return a band that crosses the patch, or ends within it: a strap, a hanger's arm or a handle."""
    across, along = sample_axes(rng, size, 180)
    offsets = read_curve(sample_wave(rng, 200), along) * rng.uniform(0, 14) + rng.normal(0, 20)
    distance: Array = sample_log_uniform(rng, 1.8, 17) - np.abs(across - offsets)
    return add_hem(rng, distance, across, along) if rng.random() < 0.6 else distance


def convert_to_opacity(distance: Array) -> Array:
    opacity: Array = (distance + 0.5).clip(0, 1).astype(np.float32)
    return opacity
