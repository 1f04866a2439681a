"""Random values and compositing primitives. Images are RGB bytes, and masks are bytes from 0 to 255."""

from collections.abc import Sequence
from typing import TypeVar

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import ArrayLike

from ai.network.arrays import Array, Size, get_size

Option = TypeVar("Option")
Rgb = tuple[float, ...]

SUBPIXEL_BITS = 4


def choose_one(rng: Generator, options: Sequence[Option]) -> Option:
    return options[int(rng.integers(len(options)))]


def sample_log_uniform(rng: Generator, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def vary_colour(rng: Generator, colour: ArrayLike, deviation: float = 6) -> Rgb:
    varied = np.asarray(colour) * rng.uniform(0.9, 1.08) + rng.normal(0, deviation, 3)
    return tuple(varied.clip(0, 255).tolist())


def sample_colour(rng: Generator) -> Rgb:
    saturation = rng.random()
    return tuple((saturation * rng.uniform(0, 255, 3) + (1 - saturation) * rng.uniform(0, 255)).tolist())


def scale_colour(colour: Rgb, gain: float) -> Rgb:
    return tuple(min(255, channel * gain) for channel in colour)


def sample_noise(rng: Generator, size: Size, column_count: int, row_count: int) -> Array:
    """Return smooth noise of about unit variance, interpolated from a grid of random values."""
    grid = rng.standard_normal((row_count, column_count), dtype=np.float32)
    return cv2.resize(grid, size, interpolation=cv2.INTER_CUBIC)


def create_canvas(size: Size, colour: Rgb) -> Array:
    return cv2.merge([np.full(size[::-1], channel, np.uint8) for channel in colour])


def create_mask(size: Size) -> Array:
    return np.zeros(size[::-1], np.uint8)


def create_coordinates(image: Array) -> tuple[Array, Array]:
    """Return the row and the column of each pixel."""
    coordinates: Array = np.indices(image.shape[:2], dtype=np.float32)
    return coordinates[0], coordinates[1]


def apply_shading(image: Array, gains: Array) -> Array:
    return cv2.multiply(image, cv2.merge([gains.astype(np.float32)] * 3), dtype=cv2.CV_8U)


def blend_images(background: Array, foreground: Array, mask: Array) -> Array:
    opacity = mask.astype(np.float32) / 255
    return cv2.blendLinear(foreground, background, opacity, 1 - opacity)


def convert_to_fixed_point(points: ArrayLike) -> Array:
    return np.array(np.multiply(points, 2**SUBPIXEL_BITS), dtype=np.int32)


def draw_stroke(image: Array, points: ArrayLike, colour: Rgb, thickness: float) -> None:
    curve = convert_to_fixed_point(points)
    cv2.polylines(image, [curve], False, colour, max(1, round(thickness)), cv2.LINE_AA, SUBPIXEL_BITS)


def draw_polygon(image: Array, points: ArrayLike, colour: Rgb) -> None:
    cv2.fillPoly(image, [convert_to_fixed_point(points)], colour, cv2.LINE_AA, SUBPIXEL_BITS)


def trace_rectangle(left: float, top: float, width: float, height: float) -> Array:
    right, bottom = left + width, top + height
    return np.array([(left, top), (right, top), (right, bottom), (left, bottom), (left, top)])


def trace_ellipse(centre: Array, radii: Array) -> Array:
    angles = np.linspace(0, 2 * np.pi, 40)
    outline: Array = centre + radii * np.column_stack([np.cos(angles), np.sin(angles)])
    return outline


def crop_picture(rng: Generator, picture: Array, size: Size) -> Array:
    width, height = get_size(picture)
    left, right = rng.integers(width // 4, size=2)
    top, bottom = rng.integers(height // 4, size=2)
    return cv2.resize(picture[top : height - bottom, left : width - right], size)


def tile_texture(rng: Generator, texture: Array, size: Size, scale: float) -> Array:
    angle = choose_one(rng, (0, 90)) + rng.normal(0, 8)
    transform = cv2.getRotationMatrix2D((0, 0), angle, scale)
    transform[:, 2] = rng.uniform((0, 0), size)
    return cv2.warpAffine(texture, transform, size, borderMode=cv2.BORDER_REFLECT)
