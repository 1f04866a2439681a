"""Hangers behind a garment. They are background, so the network learns to leave them out whole."""

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, get_size
from ai.taxonomy import Category
from training.network.sources import Garment
from training.network.synthesis.drawing import (
    Rgb,
    apply_shading,
    blend_images,
    cast_shadow,
    choose_one,
    create_mask,
    draw_stroke,
    sample_colour,
    sample_noise,
    scale_colour,
    vary_colour,
)

Stroke = tuple[Array, Rgb, float]
"""Points, colour and thickness, in the pixels of the garment's source photo."""

BLACK, WOOD, DARK_WOOD, WHITE, METAL = (16, 15, 17), (205, 145, 75), (165, 85, 45), (228, 225, 220), (130, 125, 118)
CATEGORIES_WITHOUT_HANGER = (Category.SHOES, Category.HAT, Category.BAG)
CLIPPED_CATEGORIES = (Category.TROUSERS, Category.JEANS, Category.SHORTS, Category.SKIRT)


def trace_hook(rng: Generator, base: Array, span: float, colour: Rgb) -> list[Stroke]:
    radius = span * rng.uniform(0.04, 0.08)
    angles = np.linspace(-0.5 * np.pi, 1.1 * np.pi, 12)
    centre = base - (0, radius + span * rng.uniform(0.04, 0.14))
    arc = centre + radius * np.column_stack([choose_one(rng, (-1, 1)) * np.cos(angles), -np.sin(angles)])
    strokes = [(np.vstack([base, arc]), choose_one(rng, (colour, METAL)), span * rng.uniform(0.008, 0.03))]
    if rng.random() < 0.5:
        door_hook = centre - np.array([(0, radius), (0, span * rng.uniform(0.1, 0.6))])
        strokes.append((door_hook, choose_one(rng, (BLACK, METAL, WHITE)), span * rng.uniform(0.02, 0.08)))
    return strokes


def trace_hanger(rng: Generator, garment: Garment) -> list[Stroke]:
    is_garment = garment.mask > 127
    _, top, _, height = cv2.boundingRect(is_garment.astype(np.uint8))
    shoulder_columns = np.flatnonzero(is_garment[top : top + height // 7 + 1].any(axis=0))
    left, right = np.quantile(shoulder_columns, (0.12, 0.88), method="nearest")
    left_top, right_top = is_garment[:, [left, right]].argmax(axis=0)
    span = float(right - left)
    colour = vary_colour(
        rng, choose_one(rng, (BLACK, BLACK, BLACK, WOOD, WOOD, DARK_WOOD, WHITE, sample_colour(rng))), 3
    )

    if garment.attributes.category in CLIPPED_CATEGORIES:
        bar_y = top - span * rng.uniform(0.0, 0.12)
        overhang = span * rng.uniform(0.05, 0.35)
        bar = np.array([(left - overhang, bar_y), (right + overhang, bar_y)])
        clips = np.array([[(left, bar_y - 4), (left, left_top + 8)], [(right, bar_y - 4), (right, right_top + 8)]])
        clip_thickness = span * rng.uniform(0.04, 0.1)
        strokes = [(bar, colour, span * rng.uniform(0.01, 0.07)), *((clip, colour, clip_thickness) for clip in clips)]
        return strokes + trace_hook(rng, bar.mean(axis=0), 1.4 * span, colour)

    thickness = span * rng.uniform(0.025, 0.12)
    apex = np.array([(left + right) / 2, top - span * rng.uniform(-0.02, 0.14)])
    positions = np.linspace(-1, 1, 15)
    drops = np.where(positions < 0, left_top, right_top) + thickness * rng.uniform(0, 1.5) - apex[1]
    arms = apex + np.column_stack([positions * span / 2, drops * np.abs(positions) ** rng.uniform(0.7, 1.6)])
    strokes = [(arms, colour, thickness)]
    if rng.random() < 0.4:
        # A wooden hanger widens into a block below the hook.
        strokes.append((np.array([arms[5], apex - (0, 0.7 * thickness), arms[9]]), colour, 1.5 * thickness))
    if rng.random() < 0.4:
        strokes.append((arms[[0, -1]], colour, thickness / 2))
    return strokes + trace_hook(rng, apex, span, colour)


def add_hanger(rng: Generator, background: Array, garment: Garment, transform: Array) -> Array:
    """Draw a hanger on `background`. `transform` maps the garment's source photo onto `background`."""
    scale = np.sqrt(abs(np.linalg.det(transform[:, :2])))
    layer, mask = background.copy(), create_mask(get_size(background))
    for source_points, colour, thickness in trace_hanger(rng, garment):
        points = source_points @ transform[:, :2].T + transform[:, 2]
        draw_stroke(mask, points, (255,), thickness * scale)
        draw_stroke(layer, points, colour, thickness * scale + 2)
        draw_stroke(layer, points, scale_colour(colour, rng.uniform(0.9, 1.25)), thickness * scale / 3)
    if rng.random() < 0.2:
        # Clear plastic shows only its edges.
        mask = cv2.morphologyEx(mask, cv2.MORPH_GRADIENT, np.ones((2, 2), np.uint8))
    if rng.random() < 0.6:
        background = cast_shadow(rng, background, mask)
    grain = sample_noise(rng, get_size(layer), 30, 70) * rng.uniform(0, 0.15)
    return blend_images(background, apply_shading(cv2.blur(layer, (2, 2)), 1 + grain), mask)
