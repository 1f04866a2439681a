"""What a piece of fabric or a solid object looks like near its outline. Colours are floats from 0 to 255."""

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, get_size
from training.matting.shapes import convert_to_opacity, read_curve, sample_wave
from training.network.synthesis.backgrounds import sample_furniture_colour
from training.network.synthesis.drawing import (
    Rgb,
    choose_one,
    sample_colour,
    sample_log_uniform,
    sample_noise,
    scale_colour,
    tile_texture,
    vary_colour,
)
from training.network.synthesis.hanger_shapes import BLACK, METAL, WHITE
from training.network.synthesis.hangers import WOOD_COLOURS


def scale_pixels(pixels: Array, gains: Array) -> Array:
    return cv2.multiply(pixels, cv2.merge([gains.astype(np.float32)] * 3))


def paint_over(background: Array, foreground: Array, opacity: Array) -> Array:
    return cv2.blendLinear(foreground, background, opacity, 1 - opacity)


def fill_canvas(distance: Array, colour: Rgb) -> Array:
    return cv2.merge([np.full(distance.shape, channel, np.float32) for channel in colour])


def sample_grain(rng: Generator, distance: Array) -> Array:
    """Return the gains of threads, which the dataset's small photos do not resolve."""
    size = width, height = get_size(distance)
    thread_size = rng.uniform(1.2, 3)
    threads = sample_noise(rng, size, int(width / thread_size), int(height / thread_size / rng.uniform(1, 2)))
    return (1 + threads * rng.uniform(0, 0.36) ** 2).clip(0)


def sample_folds(rng: Generator, distance: Array) -> Array:
    """Return the gains of folds that follow the outline, and of the rim, where fabric turns away from the light."""
    size = get_size(distance)
    phase = distance + sample_noise(rng, size, 3, 3) * rng.uniform(3, 18)
    creases = np.exp(-np.abs(sample_wave(rng, rng.uniform(18, 70))) * rng.uniform(2, 12))
    gains = 1 - read_curve(creases, phase) * rng.uniform(0, 0.9) ** 2
    rim = np.exp(-distance.clip(0) / sample_log_uniform(rng, 2.5, 20))
    depths = (rng.normal(0.15, 0.22) + 0.2 * sample_noise(rng, size, 3, 3)).clip(-0.35, 0.85)
    folds: Array = gains * (1 - depths * rim)
    return folds


def sample_trim(rng: Generator, distance: Array) -> Array:
    """Return the opacity of a band along the outline, or of piping or a stripe beside it."""
    start = choose_one(rng, (-2, sample_log_uniform(rng, 1.5, 30)))
    end = start + sample_log_uniform(rng, 3, 24) if start > 0 else rng.uniform(9, 32)
    depth = distance + sample_noise(rng, get_size(distance), 3, 4) * rng.uniform(0, 2.5) ** 2
    return convert_to_opacity(np.minimum(depth - start, end - depth))


def sample_blotches(rng: Generator, distance: Array) -> Array:
    """Return the opacity of a large print, such as camouflage or leaves."""
    size = get_size(distance)
    noise = sample_noise(rng, size, *rng.integers(3, 13, 2).tolist()) + rng.uniform(0, 0.25) * sample_noise(
        rng, size, 24, 18
    )
    return convert_to_opacity((noise - rng.uniform(0, 1.3)) * 14)


def print_ink(rng: Generator, pixels: Array, opacity: Array, wall_colour: Rgb) -> Array:
    """Colour a part of the fabric, often like the wall."""
    colours = (BLACK, BLACK, WHITE, scale_colour(wall_colour, rng.uniform(0.85, 1.2)), sample_colour(rng))
    lightness = cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY) + 30
    shading = (lightness / lightness.mean()) ** rng.uniform(0, 0.35)
    return paint_over(
        pixels, scale_pixels(fill_canvas(opacity, vary_colour(rng, choose_one(rng, colours))), shading), opacity
    )


def render_fabric(rng: Generator, texture: Array, distance: Array, wall_colour: Rgb) -> tuple[Array, Array]:
    """Return the fabric's colours, and the opacity of its trims and prints."""
    pixels = tile_texture(rng, texture, get_size(distance), sample_log_uniform(rng, 0.9, 2.2)).astype(np.float32)
    ink = np.zeros(distance.shape, np.float32)
    for sample_opacity, rate in (
        (sample_blotches, 0.17),
        (sample_blotches, 0.05),
        (sample_trim, 0.22),
        (sample_trim, 0.05),
    ):
        if rng.random() < rate:
            opacity = sample_opacity(rng, distance)
            pixels, ink = print_ink(rng, pixels, opacity, wall_colour), np.maximum(ink, opacity)
    return scale_pixels(pixels, sample_folds(rng, distance) * sample_grain(rng, distance)), ink


def render_solid(rng: Generator, distance: Array, fabric_colour: Rgb) -> Array:
    """Render wood, plastic or metal, with a highlight along it."""
    colours = (BLACK, BLACK, METAL, WHITE, fabric_colour, choose_one(rng, WOOD_COLOURS), sample_furniture_colour(rng))
    pixels = fill_canvas(distance, vary_colour(rng, choose_one(rng, colours), 3))
    ridge = np.roll(distance / max(distance.max(), 1), rng.integers(-3, 4, 2), (0, 1)).clip(0, 1)
    highlight = ridge ** rng.uniform(2, 10) * rng.uniform(0, 5.5) ** 3
    highlight *= (1 + 0.6 * sample_noise(rng, get_size(distance), 14, 14)).clip(0)
    return cv2.add(scale_pixels(pixels, 1 - rng.uniform(0, 0.4) * (1 - ridge)), cv2.merge([highlight] * 3))
