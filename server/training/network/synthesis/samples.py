"""One training sample for each view of a garment."""

from dataclasses import dataclass, replace

import cv2
from numpy.random import Generator

from ai.network.arrays import Array, Size
from ai.taxonomy import View
from training.network.sources import Attributes, Garment, Sources, read_image
from training.network.synthesis import camera
from training.network.synthesis.backgrounds import render_sheet
from training.network.synthesis.composites import cast_shadows, render_composite, warp_cutout
from training.network.synthesis.drawing import blend_images, choose_one, create_mask, crop_picture
from training.network.synthesis.fabrics import add_weave
from training.network.synthesis.labels import add_fingers, add_label
from training.network.synthesis.negatives import render_negative
from training.network.synthesis.shadows import add_photographer_shadow


@dataclass(frozen=True)
class Sample:
    pixels: Array
    mask: Array
    view: View | None
    """None for a picture without a garment."""
    attributes: Attributes
    hanger_mask: Array | None = None
    """None when the picture may show a real hanger, for which there is no label."""


def warp_photo(garment: Garment, transform: Array, size: Size) -> tuple[Array, Array]:
    return camera.warp_image(garment.pixels, transform, size), camera.warp_image(garment.mask, transform, size)


def render_whole_view(rng: Generator, garment: Garment, size: Size, sources: Sources) -> Sample:
    attributes, hanger_mask = garment.attributes, None
    if garment.has_background and rng.random() < (0.75 if garment.is_hanging else 0.4):
        is_stretched = size[0] >= size[1]
        transform = camera.frame_photo(rng, garment.mask, size, is_stretched)
        pixels, mask = warp_photo(garment, transform, size)
        if rng.random() < 0.4:
            _, cutout_mask = warp_cutout(garment, transform, size)
            pixels = blend_images(cast_shadows(rng, pixels, mask, pixels), pixels, cutout_mask)
        if is_stretched:
            # Length separates a dress from a blouse, so a stretched photo has no category.
            attributes = replace(attributes, category=None)
    else:
        transform = camera.frame_cutout(rng, garment.mask, size)
        pixels, mask, rendered_hanger_mask = render_composite(rng, garment, transform, size, sources)
        hanger_mask = None if garment.is_hanging else rendered_hanger_mask
    if rng.random() < 0.2:
        pixels = blend_images(pixels, add_weave(rng, pixels), mask)
    if rng.random() < 0.12:
        pixels = add_photographer_shadow(rng, pixels)
    pixels = camera.apply_sensor(rng, camera.apply_lighting(rng, pixels, is_close_up=False))
    return Sample(pixels, mask, View.WHOLE, attributes, hanger_mask)


def finish_close_up(rng: Generator, pixels: Array, mask: Array, attributes: Attributes, sources: Sources) -> Sample:
    view = choose_one(rng, (View.LABEL, View.DETAIL))
    if rng.random() < 0.65:
        pixels = blend_images(pixels, add_weave(rng, pixels), mask)
    if view is View.LABEL:
        pixels, label_mask = add_label(rng, pixels, sources.font_paths)
        mask = cv2.subtract(mask, label_mask)
    if rng.random() < (0.5 if view is View.LABEL else 0.15):
        pixels, finger_mask = add_fingers(rng, pixels)
        mask = cv2.subtract(mask, finger_mask)
    pixels = camera.apply_sensor(rng, camera.apply_lighting(rng, pixels, is_close_up=True))
    return Sample(pixels, mask, view, attributes)


def render_close_up(rng: Generator, garment: Garment, size: Size, sources: Sources) -> Sample:
    frame_garment = camera.frame_upper_part if rng.random() < 0.35 else camera.frame_close_up
    transform = frame_garment(rng, garment.mask, size)
    if garment.has_background and rng.random() < 0.5:
        pixels, mask = warp_photo(garment, transform, size)
    else:
        pixels, mask, _ = render_composite(rng, garment, transform, size, sources)
    # An unsharp mask restores some of the edge contrast that the enlargement removed.
    pixels = camera.sharpen_image(pixels, rng.uniform(0, 1.5), 5)
    return finish_close_up(rng, pixels, mask, garment.attributes, sources)


def render_fabric_view(rng: Generator, size: Size, sources: Sources) -> Sample:
    """Render a sharp close-up of a print. Without these, the network rejects a floral fabric as a photo of flowers."""
    pixels = crop_picture(rng, read_image(choose_one(rng, sources.fabric_paths)), size)
    pixels = cv2.multiply(pixels, render_sheet(rng, size, (200, 200, 200)), scale=1 / 190)
    return finish_close_up(rng, pixels, 255 - create_mask(size), Attributes(), sources)


def render_empty_view(rng: Generator, size: Size, sources: Sources) -> Sample:
    pixels = render_negative(rng, size, sources)
    if rng.random() < 0.6:
        pixels = camera.apply_sensor(rng, camera.apply_lighting(rng, pixels, is_close_up=False))
    return Sample(pixels, create_mask(size), None, Attributes())
