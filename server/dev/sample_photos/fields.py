"""Noise and colour helpers. A field has one value, or one linear RGB colour, for each pixel of a canvas."""

from random import Random

import cv2
import numpy as np
from PIL import ImageColor

from dev.sample_photos.canvas import Canvas

GAMMA = 2.2
WAVE_COUNT = 10
GRAIN_TILE_SIZE = 512


def create_waves(canvas: Canvas, random: Random, width: float, length: float) -> np.ndarray:
    """Return smooth noise of unit variance, whose features measure about `width` by `length`."""
    total = np.zeros_like(canvas.x)
    for _ in range(WAVE_COUNT):
        phase = canvas.x * (random.gauss(0, 2) / width) + canvas.y * (random.gauss(0, 2) / length)
        total += np.sin(phase + random.uniform(0, 2 * np.pi))
    return np.asarray(total * (2 / WAVE_COUNT) ** 0.5)


def create_grain(canvas: Canvas, random: Random, width: float, length: float) -> np.ndarray:
    """Return noise with cells of `width` by `length`. It fades when they are smaller than a pixel."""
    generator = np.random.default_rng(random.getrandbits(32))
    tile = generator.standard_normal((GRAIN_TILE_SIZE, GRAIN_TILE_SIZE), dtype=np.float32)
    visibility = min(1, min(width, length) * canvas.pixels_per_cm)
    return np.asarray(sample_tile(tile, canvas.x / width, canvas.y / length) * visibility)


def create_ridges(canvas: Canvas, position: np.ndarray, period: float) -> np.ndarray:
    """Return a sine wave over `position`, which fades before it would cause moiré."""
    visibility = min(1.0, max(0.0, period * canvas.pixels_per_cm / 2 - 1.1))
    return np.asarray(np.sin(position * (2 * np.pi / period)) * visibility)


def sample_tile(tile: np.ndarray, columns: np.ndarray, rows: np.ndarray) -> np.ndarray:
    height, width = tile.shape[:2]
    return cv2.remap(tile, columns % width, rows % height, cv2.INTER_LINEAR, borderMode=cv2.BORDER_WRAP)


def compute_bell(distance: np.ndarray, width: float) -> np.ndarray:
    return np.asarray(np.exp(-np.minimum((distance / width) ** 2, 30)))


def compute_step(field: np.ndarray, start: float, end: float) -> np.ndarray:
    """Rise smoothly from 0 at `start` to 1 at `end`."""
    fraction = np.clip((field - start) / (end - start), 0, 1)
    return np.asarray(fraction * fraction * (3 - 2 * fraction))


def parse_colour(hex_colour: str) -> np.ndarray:
    return decode_gamma(np.array(ImageColor.getrgb(hex_colour)))


def decode_gamma(pixels: np.ndarray) -> np.ndarray:
    return (pixels.astype(np.float32) / 255) ** GAMMA


def mix_colours(base: np.ndarray, other: np.ndarray, weight: np.ndarray) -> np.ndarray:
    return np.asarray(base + (other - base) * weight[..., None])
