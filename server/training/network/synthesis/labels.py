"""Sewn-in labels, and the fingers that hold them."""

import string
from collections.abc import Sequence
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator
from PIL import Image, ImageDraw, ImageFont

from ai.network.arrays import Array, Size, get_size
from training.network.synthesis.drawing import (
    Rgb,
    apply_shading,
    blend_images,
    choose_one,
    create_canvas,
    create_mask,
    draw_stroke,
    sample_colour,
    sample_log_uniform,
    sample_noise,
    scale_colour,
    vary_colour,
)
from training.network.synthesis.shadows import cast_shadow

LABEL_COLOURS = ((235, 233, 228), (235, 233, 228), (215, 205, 190), (25, 25, 28), (35, 45, 100))
SKIN_COLOURS = ((228, 170, 145), (215, 145, 120), (190, 130, 95), (130, 85, 60))
CHARACTERS = list(string.ascii_uppercase * 2 + string.digits + "%" + " " * 8)
LABEL_WIDTH = 160


def render_text(rng: Generator, size: Size, line_count: int, colour: Rgb, font_paths: Sequence[Path]) -> Array:
    """Render centred lines of random characters on a ground of `colour`."""
    width, height = size
    ink = Image.new("L", size)
    line_height = height / (line_count + 1)
    font_path = choose_one(rng, font_paths)
    font = ImageFont.truetype(font_path, line_height * rng.uniform(0.55, 1), layout_engine=ImageFont.Layout.BASIC)
    change_case = choose_one(rng, (str.upper, str.upper, str.title))
    for line_index in range(line_count):
        character_count = max(1, int(rng.uniform(0.6, 1.35) * width / font.size))
        text = change_case("".join(rng.choice(CHARACTERS, character_count)))
        ImageDraw.Draw(ink).text((width / 2, (line_index + 1) * line_height), text, 255, font, anchor="mm")
    ink_colour = vary_colour(rng, (45, 45, 45) if np.mean(colour) > 120 else (225, 215, 180), 18)
    return blend_images(create_canvas(size, colour), create_canvas(size, ink_colour), np.asarray(ink))


def add_label(rng: Generator, photo: Array, font_paths: Sequence[Path]) -> tuple[Array, Array]:
    """Return `photo` with a brand label or a care label near its centre, and the label's mask."""
    size = get_size(photo)
    is_care_label = rng.random() < 0.4
    height_ratio = rng.uniform(0.9, 2.6) if is_care_label else rng.uniform(0.25, 0.9)
    line_count = int(height_ratio * rng.uniform(3, 7)) if is_care_label else int(rng.integers(1, 4))
    colour = vary_colour(rng, choose_one(rng, (*LABEL_COLOURS, sample_colour(rng))), 3)
    label = render_text(rng, (LABEL_WIDTH, int(LABEL_WIDTH * height_ratio)), line_count, colour, font_paths)
    scale = sample_log_uniform(rng, 0.17, 0.75) * np.sqrt(np.prod(size)) / max(get_size(label))
    label = cv2.resize(label, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)

    centre = rng.normal(0.5, 0.08, 2) * size
    transform = cv2.getRotationMatrix2D(tuple(centre), rng.normal(0, choose_one(rng, (4, 12, 50))), 1)
    transform[:, 2] += np.array(get_size(label)) / 2 - centre
    rows, columns = np.indices(size[::-1], dtype=np.float32)
    coordinates = cv2.transform(np.dstack([columns, rows]), transform)
    coordinates += np.dstack([sample_noise(rng, size, 5, 5) for _ in range(2)]) * rng.uniform(0.5, 4)
    layer = cv2.remap(
        label, coordinates[..., 0], coordinates[..., 1], cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE
    )
    mask = cv2.remap(np.full_like(label[..., 0], 255), coordinates[..., 0], coordinates[..., 1], cv2.INTER_LINEAR)
    layer = apply_shading(layer, 0.92 + sample_noise(rng, size, 6, 8) * rng.uniform(0.02, 0.12))
    return blend_images(cast_shadow(rng, photo, mask), layer, mask), mask


def add_fingers(rng: Generator, photo: Array) -> tuple[Array, Array]:
    """Return `photo` with fingers that reach in from its border, and their mask."""
    size = get_size(photo)
    skin_colour = vary_colour(rng, choose_one(rng, SKIN_COLOURS), 4)
    layer, mask = create_canvas(size, scale_colour(skin_colour, 0.6)), create_mask(size)
    angle = rng.uniform(0, 2 * np.pi)
    outward, sideways = np.array([(np.cos(angle), np.sin(angle)), (-np.sin(angle), np.cos(angle))])
    thickness = rng.uniform(0.08, 0.22) * min(size)
    first_tip = np.array(size) / 2 + outward * rng.uniform(0.15, 0.4) * min(size)
    for finger_index in range(rng.integers(1, 5)):
        tip = first_tip + thickness * (finger_index * sideways + rng.uniform(0, 0.8) * outward)
        knuckle = tip + thickness * (1.5 * outward + rng.normal(0, 0.3) * sideways)
        points = [tip, knuckle, knuckle + outward * max(size)]
        draw_stroke(mask, points, (255,), thickness)
        for thickness_ratio, gain in ((1, 0.65), (0.8, 0.87), (0.45, 1)):
            draw_stroke(layer, points, scale_colour(skin_colour, gain), thickness * thickness_ratio)
        draw_stroke(layer, [tip, tip + 0.3 * thickness * outward], vary_colour(rng, (225, 175, 165)), 0.55 * thickness)
    layer = apply_shading(cv2.GaussianBlur(layer, (0, 0), 1.5), 1 + 0.05 * sample_noise(rng, size, 14, 14))
    return blend_images(cast_shadow(rng, photo, mask), layer, mask), mask
