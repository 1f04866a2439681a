"""New patterns for plain garments."""

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, Size, get_size
from ai.taxonomy import Colour, Pattern
from training.network.sources import Garment
from training.network.synthesis.drawing import (
    Rgb,
    apply_shading,
    blend_images,
    choose_one,
    create_canvas,
    create_mask,
    draw_polygon,
    sample_colour,
    sample_log_uniform,
    sample_noise,
    tile_texture,
    trace_ellipse,
    trace_rectangle,
    vary_colour,
)
from training.network.synthesis.fabrics import measure_background_colour, measure_shading, replace_fabric, sample_swatch

NEUTRAL_COLOURS = ((230, 228, 222), (210, 200, 185), (20, 20, 22))


def crop_fabric(garment: Garment) -> Array:
    """Return the largest square that lies inside the garment."""
    is_garment = np.pad(garment.mask > 127, 1).astype(np.uint8)
    _, distance, _, (column, row) = cv2.minMaxLoc(cv2.distanceTransform(is_garment, cv2.DIST_C, 3)[1:-1, 1:-1])
    radius = int(0.85 * distance)
    return garment.pixels[row - radius : row + radius + 1, column - radius : column + radius + 1]


def tile_fabric(rng: Generator, donor: Garment, size: Size) -> Array:
    return tile_texture(rng, crop_fabric(donor), size, sample_log_uniform(rng, 0.7, 2))


def transfer_pattern(rng: Generator, garment: Garment, donor: Garment) -> Garment:
    """Cover a garment with the fabric of `donor`."""
    fabric = tile_fabric(rng, donor, get_size(garment.pixels))
    return replace_fabric(garment, fabric, donor.attributes.colour, donor.attributes.pattern)


def add_print(rng: Generator, garment: Garment, colour: Colour) -> Garment:
    """Print patches on a ground of `colour`, from an animal print to camouflage."""
    size = get_size(garment.pixels)
    fabric = create_canvas(size, sample_swatch(rng, colour))
    cell_count, threshold = int(sample_log_uniform(rng, 6, 70)), rng.uniform(0.3, 1.5)
    for _ in range(rng.integers(1, 4)):
        noise = sample_noise(rng, size, cell_count, cell_count) + 0.3 * sample_noise(rng, size, 70, 70)
        ink = create_canvas(size, choose_one(rng, (*NEUTRAL_COLOURS, sample_colour(rng), sample_colour(rng))))
        fabric = blend_images(fabric, ink, ((noise - threshold) * 1500).clip(0, 255))
    is_ground_dominant = threshold > 1
    return replace_fabric(garment, fabric, colour if is_ground_dominant else None, Pattern.PRINTED)


def add_stripes(rng: Generator, garment: Garment, colour: Colour) -> Garment:
    """Alternate `colour` with white. A seller names such a garment by the stripe, and not by the blend of the two."""
    size = get_size(garment.pixels)
    positions = np.indices(size[::-1], dtype=np.float32)[choose_one(rng, (0, 0, 1))]
    phase = (positions + 2 * sample_noise(rng, size, 7, 7)) * (2 * np.pi / sample_log_uniform(rng, 7, 70))
    is_white = ((np.sin(phase) - rng.uniform(-0.2, 0.7)) * 600 + 127).clip(0, 255)
    stripe, white = (create_canvas(size, sample_swatch(rng, name)) for name in (colour, Colour.WHITE))
    pattern = None if colour in (Colour.WHITE, Colour.CREAM) else Pattern.STRIPED
    return replace_fabric(garment, blend_images(stripe, white, is_white), colour, pattern)


def add_side_stripes(rng: Generator, pixels: Array, mask: Array, colour: Rgb) -> Array:
    """Draw stripes along the sides. In the background's colour, they must not be taken for gaps beside the sleeves."""
    _, top, width, height = cv2.boundingRect(mask)
    depth = cv2.distanceTransform((cv2.blur(mask, (15, 31)) > 127).astype(np.uint8), cv2.DIST_L2, 3)
    stripe_count = choose_one(rng, (1, 1, 2, 3))
    stripe_width = 1 + width * rng.uniform(0.008, 0.045) / stripe_count
    positions = (depth - 3 - width * rng.uniform(0, 0.16)) / stripe_width
    is_stripe = (positions > 0) & (positions < 2 * stripe_count) & (positions % 2 < 1)
    is_stripe[: int(top + rng.uniform(0.1, 0.4) * height)] = False
    is_stripe[int(top + rng.uniform(0.6, 0.9) * height) :] = False
    shading = measure_shading(pixels, mask) ** rng.uniform(0, 0.6)
    stripes = apply_shading(create_canvas(get_size(mask), vary_colour(rng, colour, 4)), shading)
    return blend_images(pixels, stripes, cv2.GaussianBlur(255 * is_stripe.astype(np.uint8), (3, 3), 0.7))


def draw_panel_mask(rng: Generator, garment_mask: Array) -> Array:
    """Return the mask of a band, or of a mirrored pair of sleeves or insets."""
    left, top, width, height = cv2.boundingRect(garment_mask)
    band = trace_rectangle(0, rng.uniform(-0.2, 0.9), 1, rng.uniform(0.1, 0.4))
    hem = trace_rectangle(0, rng.uniform(0.75, 0.95), 1, 1)
    sleeve = np.array([(0, 0), (rng.uniform(0.1, 0.45), 0), (rng.uniform(-0.2, 0.25), 1), (0, 1)])
    inset = trace_rectangle(*rng.uniform((0.2, 0, 0.05, 0.2), (0.45, 0.4, 0.3, 0.9)))
    side = trace_ellipse(rng.uniform((0.12, 0.5), (0.28, 0.9)), rng.uniform((0.04, 0.15), (0.12, 0.4)))
    panel = choose_one(rng, (band, hem, sleeve, sleeve, sleeve, inset, side))
    mask = create_mask(get_size(garment_mask))
    for outline in (panel, panel * (-1, 1) + (1, 0)):
        draw_polygon(mask, outline * (width, height) + (left, top), (255,))
    return cv2.GaussianBlur(mask, (3, 3), 0.6)


def add_panels(rng: Generator, garment: Garment, donor: Garment) -> Garment:
    """Give a garment panels of other colours or of the fabric of `donor`, which a mask must not take for background."""
    size = get_size(garment.pixels)
    fabric = create_canvas(size, choose_one(rng, (cv2.mean(garment.pixels, garment.mask)[:3], sample_colour(rng))))
    background_colour = measure_background_colour(garment)
    for _ in range(rng.integers(1, 3)):
        colour = vary_colour(rng, choose_one(rng, (*NEUTRAL_COLOURS, background_colour, sample_colour(rng))), 12)
        panel = tile_fabric(rng, donor, size) if rng.random() < 0.2 else create_canvas(size, colour)
        fabric = blend_images(fabric, panel, draw_panel_mask(rng, garment.mask))
    return replace_fabric(garment, fabric, None, None)
