"""A garment in a new scene."""

from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, Size, get_size
from training.network.sources import Garment, Sources, read_image
from training.network.synthesis import camera
from training.network.synthesis.backgrounds import (
    WALL_COLOURS,
    draw_fitting,
    draw_stand,
    render_room,
    render_sheet,
    render_surface,
)
from training.network.synthesis.drawing import (
    blend_images,
    choose_one,
    create_mask,
    crop_picture,
    sample_colour,
    vary_colour,
)
from training.network.synthesis.hangers import CATEGORIES_WITHOUT_HANGER, draw_hanger, render_hanger
from training.network.synthesis.patterns import add_side_stripes
from training.network.synthesis.shadows import cast_lamp_shadows, cast_shadow, shade_sides

MIN_BACKGROUND_LEVEL = 65
"""On a darker background, a black garment has no visible outline to learn."""
FRINGE_KERNEL = cv2.getStructuringElement(cv2.MORPH_CROSS, (3, 3))


class Composite(NamedTuple):
    pixels: Array
    garment_mask: Array
    hanger_mask: Array


def sample_background_colour(rng: Generator, garment: Garment) -> Array:
    match rng.choice(["wall", "garment", "any"], p=[0.68, 0.24, 0.08]):
        case "wall":
            return np.array(choose_one(rng, WALL_COLOURS))
        case "garment":
            # The brightest of a few pixels: on a patterned garment, that is the part that resembles a wall.
            colours = rng.choice(garment.pixels[::4, ::4][garment.mask[::4, ::4] > 127], 4)
            colour: Array = colours[colours.sum(axis=1).argmax()] + rng.uniform(-15, 25)
            return colour.clip(MIN_BACKGROUND_LEVEL)
        case _:
            return np.array(sample_colour(rng))


def render_background(rng: Generator, garment: Garment, size: Size, sources: Sources) -> Array:
    colour = vary_colour(rng, sample_background_colour(rng, garment), 4)
    match rng.choice(["room", "sheet", "surface", "picture"], p=[0.54, 0.1, 0.12, 0.24]):
        case "room":
            return render_room(rng, size, colour)
        case "sheet":
            return render_sheet(rng, size, colour)
        case "surface":
            return render_surface(rng, size, choose_one(rng, sources.records).load_garment())
        case _:
            return crop_picture(rng, read_image(choose_one(rng, sources.background_paths)), size)


def warp_cutout(garment: Garment, transform: Array, size: Size) -> tuple[Array, Array]:
    # The erosion removes the fringe of the source's background, which would reveal the outline.
    mask = cv2.erode(garment.mask, FRINGE_KERNEL, borderValue=(0,))
    return camera.warp_image(garment.pixels, transform, size), cv2.warpAffine(mask, transform, size)


def add_neighbour(rng: Generator, background: Array, neighbour: Garment) -> Array:
    """Add the edge of another garment at one side of the photo, as on a rail."""
    size = get_size(background)
    transform = camera.frame_cutout(rng, neighbour.mask, size)
    transform[0, 2] += choose_one(rng, (-1, 1)) * rng.uniform(0.6, 0.8) * size[0]
    return blend_images(background, *warp_cutout(neighbour, transform, size))


def add_clutter(rng: Generator, background: Array, mask: Array, sources: Sources) -> Array:
    """Add objects that touch the garment's outline: those are the ones that a mask keeps by mistake."""
    left, top, width, height = cv2.boundingRect(mask)
    if rng.random() < 0.12:
        draw_stand(rng, background, np.array([left + width / 2, top + height]))
    if rng.random() < 0.35:
        row = int(top + rng.uniform(0.3, 1) * height)
        column = choose_one(rng, (mask[row].argmax(), mask.shape[1] - mask[row, ::-1].argmax()))
        draw_fitting(rng, background, np.array([column + rng.normal(0, 0.06) * width, row]))
    if rng.random() < 0.06:
        return add_neighbour(rng, background, choose_one(rng, sources.records).load_garment())
    return background


def cast_shadows(rng: Generator, background: Array, mask: Array, garment_pixels: Array) -> Array:
    if rng.random() < 0.45:
        return cast_lamp_shadows(rng, background, mask, garment_pixels)
    for _ in range(choose_one(rng, (0, 1, 1, 1, 1, 1, 2, 2))):
        background = cast_shadow(rng, background, mask)
    return background


def render_composite(rng: Generator, garment: Garment, transform: Array, size: Size, sources: Sources) -> Composite:
    """`transform` maps the garment's source photo onto the scene."""
    pixels, mask = warp_cutout(garment, transform, size)
    if rng.random() < 0.4:
        # A camera that exposes for a bright wall leaves the garment dark.
        pixels = cv2.convertScaleAbs(pixels, alpha=rng.uniform(0.55, 1))
    if rng.random() < 0.35:
        pixels = shade_sides(rng, pixels, mask)
    background = add_clutter(rng, render_background(rng, garment, size, sources), mask, sources)
    if rng.random() < 0.1:
        pixels = add_side_stripes(rng, pixels, mask, cv2.mean(background)[:3])
    # The outline must not always be sharper than the edge of its shadow.
    opacity = cv2.GaussianBlur(mask, (3, 3), rng.uniform(0.2, 1))
    if garment.attributes.category in CATEGORIES_WITHOUT_HANGER or rng.random() < 0.15:
        scene = blend_images(cast_shadows(rng, background, mask, pixels), pixels, opacity)
        return Composite(scene, mask, create_mask(size))
    hanger = render_hanger(rng, background, garment, transform)
    background = cast_shadows(rng, background, np.maximum(mask, hanger.mask), pixels)
    scene, hanger_mask = draw_hanger(rng, blend_images(background, pixels, opacity), hanger, opacity)
    return Composite(scene, mask, hanger_mask)
