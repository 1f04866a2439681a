"""Hangs a garment up. Where the hanger covers fabric, it belongs to the garment's mask as well as to its own."""

from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, get_size
from ai.studio.waistbands import CLIPPED_CATEGORIES
from ai.taxonomy import Category
from training.network.sources import Garment
from training.network.synthesis.camera import measure_scale
from training.network.synthesis.drawing import (
    Rgb,
    apply_shading,
    blend_images,
    choose_one,
    create_canvas,
    create_mask,
    draw_polygon,
    draw_stroke,
    sample_colour,
    sample_noise,
    scale_colour,
    trace_ellipse,
    vary_colour,
)
from training.network.synthesis.hanger_shapes import (
    BLACK,
    METAL,
    WHITE,
    Stroke,
    find_shoulders,
    trace_clip_hanger,
    trace_shoulder_hanger,
    trace_valet_stand,
)

WOOD_COLOURS = ((205, 145, 75), (220, 180, 125), (165, 85, 45), (95, 50, 30))
CATEGORIES_WITHOUT_HANGER = (Category.SHOES, Category.HAT, Category.BAG)


class Hanger(NamedTuple):
    pixels: Array
    mask: Array
    front_mask: Array
    """The part that is drawn over the garment."""
    has_clips: bool
    is_clear: bool


def sample_hanger_colour(rng: Generator, garment: Garment, is_wide: bool) -> Rgb:
    garment_colour = cv2.mean(garment.pixels, garment.mask)[:3]
    colours = (*WOOD_COLOURS, *WOOD_COLOURS[:2]) if is_wide else (BLACK, BLACK, BLACK, METAL, garment_colour)
    return vary_colour(rng, choose_one(rng, (*colours, BLACK, WHITE, sample_colour(rng))), 3)


def draw_strokes(rng: Generator, hanger: Hanger, strokes: list[Stroke], transform: Array) -> None:
    edge_gain, highlight = rng.uniform(0.6, 1), rng.uniform(0, 4) ** 3
    for stroke in strokes:
        points = cv2.transform(stroke.points[None], transform)[0]
        thickness = stroke.thickness * measure_scale(transform)
        draw_stroke(hanger.mask, points, (255,), thickness)
        if stroke.is_in_front:
            draw_stroke(hanger.front_mask, points, (255,), thickness)
        draw_stroke(hanger.pixels, points, scale_colour(stroke.colour, edge_gain), thickness + 2)
        draw_stroke(hanger.pixels, points, stroke.colour, 0.8 * thickness)
        draw_stroke(hanger.pixels, points - thickness / 6, tuple(np.add(stroke.colour, highlight)), thickness / 5)


def convert_to_clear_plastic(rng: Generator, mask: Array, scene: Array) -> Array:
    """Return `scene` as seen through `mask`: plastic refracts and glints at its ribs, and is invisible between."""
    depth = cv2.distanceTransform(mask, cv2.DIST_L2, 3)
    ribs = np.cos((depth - 1) * rng.uniform(0.8, 2.2)) * np.exp(-depth / rng.uniform(3, 12))
    glints = sample_noise(rng, get_size(mask), 60, 140)
    tinted = cv2.transform(scene, np.diag(1 - rng.uniform(0, 0.14) * np.array([0.3, 0.45, 1])))
    refracted = apply_shading(tinted, 1 + ribs * rng.uniform(-0.65, 0.2) + glints * rng.uniform(0.03, 0.2))
    glint_opacity = (ribs * glints * rng.uniform(0, 160)).clip(0, 255)
    return blend_images(refracted, create_canvas(get_size(mask), WHITE), glint_opacity)


def render_hanger(rng: Generator, background: Array, garment: Garment, transform: Array) -> Hanger:
    """`transform` maps the garment's source photo onto `background`."""
    size = get_size(background)
    shoulders = find_shoulders(garment.mask)
    has_clips = garment.attributes.category in CLIPPED_CATEGORIES and rng.random() < 0.8
    is_wide = not has_clips and rng.random() < 0.35
    is_clear = rng.random() < (0.35 if has_clips else 0.18)
    colour = sample_hanger_colour(rng, garment, is_wide)
    if has_clips:
        strokes = trace_clip_hanger(rng, shoulders, colour)
    elif not is_wide and rng.random() < 0.12:
        strokes = trace_valet_stand(rng, shoulders, colour)
    else:
        strokes = trace_shoulder_hanger(rng, shoulders, colour, is_wide)
    hanger = Hanger(background.copy(), create_mask(size), create_mask(size), has_clips, is_clear)
    draw_strokes(rng, hanger, strokes, transform)
    if not has_clips and rng.random() < 0.7:
        # Through the neckline, the hanger shows in front of the garment's back panel.
        radii = shoulders.span * rng.uniform((0.14, 0.04), (0.34, 0.33))
        draw_polygon(hanger.front_mask, cv2.transform(trace_ellipse(shoulders.neck, radii)[None], transform)[0], (255,))
        np.minimum(hanger.front_mask, hanger.mask, out=hanger.front_mask)
    grain = sample_noise(rng, size, *rng.integers(15, 200, 2).tolist()) * rng.uniform(0, 0.15)
    return hanger._replace(pixels=apply_shading(cv2.blur(hanger.pixels, (3, 3)), 1 + grain))


def draw_hanger(rng: Generator, scene: Array, hanger: Hanger, garment_opacity: Array) -> tuple[Array, Array]:
    """Return `scene` with the hanger, and the mask of the part that a studio photo can do without."""
    visible_mask = cv2.subtract(hanger.mask, cv2.subtract(garment_opacity, hanger.front_mask))
    pixels = convert_to_clear_plastic(rng, hanger.mask, scene) if hanger.is_clear else hanger.pixels
    # Removing a clip would notch the waistband, and fabric shows through clear plastic.
    is_overlap_kept = hanger.has_clips or hanger.is_clear
    removable_mask = cv2.subtract(hanger.mask, garment_opacity) if is_overlap_kept else visible_mask
    return blend_images(scene, pixels, visible_mask), removable_mask
