"""One training sample for each view of a garment."""

from dataclasses import dataclass, replace

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, Size
from ai.taxonomy import View
from training.network.sources import Attributes, Garment, Sources
from training.network.synthesis import camera
from training.network.synthesis.backgrounds import render_room, render_surface
from training.network.synthesis.drawing import blend_images, cast_shadow, choose_one, create_mask, vary_colour
from training.network.synthesis.fabrics import add_weave
from training.network.synthesis.hangers import CATEGORIES_WITHOUT_HANGER, add_hanger
from training.network.synthesis.labels import add_fingers, add_label
from training.network.synthesis.negatives import render_negative

MIN_BACKGROUND_LEVEL = 50
"""On a darker background, a black garment has no visible outline to learn."""


@dataclass(frozen=True)
class Sample:
    pixels: Array
    mask: Array
    view: View | None
    """None for a picture without a garment."""
    attributes: Attributes


def warp_image(image: Array, transform: Array, size: Size) -> Array:
    scale = np.sqrt(abs(np.linalg.det(transform[:, :2])))
    if scale < 0.8:
        # warpAffine does not filter, and fine stripes would alias.
        image = cv2.GaussianBlur(image, (0, 0), 0.33 / scale)
    return cv2.warpAffine(image, transform, size, borderMode=cv2.BORDER_REPLICATE)


def render_background(rng: Generator, garment: Garment, size: Size, sources: Sources) -> Array:
    match rng.choice(["room", "surface", "same colour"], p=[0.55, 0.18, 0.27]):
        case "room":
            return render_room(rng, size)
        case "surface":
            return render_surface(rng, size, choose_one(rng, sources.records).load_garment())
        case _:
            # The brightest of a few pixels: on a patterned garment, that is the part that resembles a wall.
            colours = rng.choice(garment.pixels[::8, ::8][garment.mask[::8, ::8] > 127], 4)
            colour = colours[colours.sum(axis=1).argmax()] + rng.uniform(-15, 25)
            return render_room(rng, size, vary_colour(rng, colour.clip(MIN_BACKGROUND_LEVEL)))


def render_composite(
    rng: Generator, garment: Garment, transform: Array, size: Size, sources: Sources
) -> tuple[Array, Array]:
    """Return the garment in a new scene, and its mask."""
    # The erosion removes the fringe of the source's background, which would reveal the outline.
    source_mask = cv2.erode(garment.mask, np.ones((3, 3), np.uint8), borderValue=(0,))
    mask = cv2.warpAffine(source_mask, transform, size)
    background = render_background(rng, garment, size, sources)
    if garment.attributes.category not in CATEGORIES_WITHOUT_HANGER and rng.random() < 0.75:
        background = add_hanger(rng, background, garment, transform)
    for _ in range(choose_one(rng, (0, 1, 1, 1, 1, 1, 2))):
        background = cast_shadow(rng, background, mask)
    return blend_images(background, warp_image(garment.pixels, transform, size), mask), mask


def render_whole_view(rng: Generator, garment: Garment, size: Size, sources: Sources) -> Sample:
    attributes = garment.attributes
    if garment.has_background and rng.random() < 0.5:
        is_stretched = size[0] >= size[1]
        transform = camera.frame_photo(rng, garment.mask, size, is_stretched)
        pixels, mask = warp_image(garment.pixels, transform, size), warp_image(garment.mask, transform, size)
        if rng.random() < 0.25:
            pixels = blend_images(cast_shadow(rng, pixels, mask), pixels, mask)
        if is_stretched:
            # Length separates a dress from a blouse, so a stretched photo has no category.
            attributes = replace(attributes, category=None)
    else:
        pixels, mask = render_composite(rng, garment, camera.frame_cutout(rng, garment.mask, size), size, sources)
    if rng.random() < 0.2:
        pixels = blend_images(pixels, add_weave(rng, pixels), mask)
    pixels = camera.apply_sensor(rng, camera.apply_lighting(rng, pixels, is_close_up=False))
    return Sample(pixels, mask, View.WHOLE, attributes)


def render_close_up(rng: Generator, garment: Garment, size: Size, sources: Sources) -> Sample:
    view = choose_one(rng, (View.LABEL, View.DETAIL))
    frame_garment = camera.frame_upper_part if rng.random() < 0.35 else camera.frame_close_up
    transform = frame_garment(rng, garment.mask, size)
    if garment.has_background and rng.random() < 0.5:
        pixels, mask = warp_image(garment.pixels, transform, size), warp_image(garment.mask, transform, size)
    else:
        pixels, mask = render_composite(rng, garment, transform, size, sources)
    # An unsharp mask restores some of the edge contrast that the enlargement removed.
    sharpening = rng.uniform(0, 1.5)
    pixels = cv2.addWeighted(pixels, 1 + sharpening, cv2.blur(pixels, (5, 5)), -sharpening, 0)
    if rng.random() < 0.65:
        pixels = blend_images(pixels, add_weave(rng, pixels), mask)
    if view is View.LABEL:
        pixels, label_mask = add_label(rng, pixels, sources.font_paths)
        mask = cv2.subtract(mask, label_mask)
    if rng.random() < (0.5 if view is View.LABEL else 0.15):
        pixels, finger_mask = add_fingers(rng, pixels)
        mask = cv2.subtract(mask, finger_mask)
    pixels = camera.apply_sensor(rng, camera.apply_lighting(rng, pixels, is_close_up=True))
    return Sample(pixels, mask, view, garment.attributes)


def render_empty_view(rng: Generator, size: Size, sources: Sources) -> Sample:
    pixels = render_negative(rng, size, sources)
    if rng.random() < 0.6:
        pixels = camera.apply_sensor(rng, camera.apply_lighting(rng, pixels, is_close_up=False))
    return Sample(pixels, create_mask(size), None, Attributes())
