"""New patterns for plain garments."""

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, get_size
from ai.taxonomy import Colour, Pattern
from training.network.sources import Garment
from training.network.synthesis.drawing import (
    blend_images,
    choose_one,
    create_canvas,
    draw_polygon,
    sample_colour,
    sample_log_uniform,
    sample_noise,
    tile_texture,
    trace_ellipse,
    trace_rectangle,
    vary_colour,
)
from training.network.synthesis.fabrics import measure_background_colour, replace_fabric, sample_swatch

NEUTRAL_COLOURS = ((230, 228, 222), (210, 200, 185), (20, 20, 22))


def crop_fabric(garment: Garment) -> Array:
    """Return the largest square that lies inside the garment."""
    is_garment = np.pad(garment.mask > 127, 1).astype(np.uint8)
    _, distance, _, (column, row) = cv2.minMaxLoc(cv2.distanceTransform(is_garment, cv2.DIST_C, 3)[1:-1, 1:-1])
    radius = int(0.85 * distance)
    return garment.pixels[row - radius : row + radius + 1, column - radius : column + radius + 1]


def transfer_pattern(rng: Generator, garment: Garment, donor: Garment) -> Garment:
    """Cover a garment with the fabric of `donor`."""
    scale = sample_log_uniform(rng, 0.7, 1.7)
    fabric = tile_texture(rng, crop_fabric(donor), get_size(garment.pixels), scale)
    return replace_fabric(garment, fabric, donor.attributes.colour, donor.attributes.pattern)


def add_print(rng: Generator, garment: Garment, colour: Colour) -> Garment:
    """Print patches on a ground of `colour`, from an animal print to camouflage."""
    size = get_size(garment.pixels)
    fabric = create_canvas(size, sample_swatch(rng, colour))
    cell_count, threshold = int(sample_log_uniform(rng, 8, 80)), rng.uniform(0.3, 1.5)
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


def add_panels(rng: Generator, garment: Garment) -> Garment:
    """Give a garment sleeves, a yoke or bands in other colours, which a mask must not take for background."""
    size = get_size(garment.pixels)
    left, top, width, height = cv2.boundingRect(garment.mask)
    fabric = create_canvas(size, choose_one(rng, (cv2.mean(garment.pixels, garment.mask)[:3], sample_colour(rng))))
    background_colour = measure_background_colour(garment)
    for _ in range(rng.integers(1, 3)):
        colour = vary_colour(rng, choose_one(rng, (*NEUTRAL_COLOURS, background_colour, sample_colour(rng))), 12)
        band = trace_rectangle(0, rng.uniform(-0.2, 0.9), 1, rng.uniform(0.1, 0.4))
        sleeve = np.array([(0, 0), (rng.uniform(0.2, 0.45), 0), (rng.uniform(-0.2, 0.25), 1), (0, 1)])
        inset = trace_rectangle(*rng.uniform((0.2, 0, 0.05, 0.2), (0.45, 0.4, 0.3, 0.9)))
        side = trace_ellipse(rng.uniform((0.12, 0.5), (0.28, 0.9)), rng.uniform((0.04, 0.15), (0.12, 0.4)))
        panel = choose_one(rng, (band, sleeve, sleeve, inset, side))
        for outline in (panel, panel * (-1, 1) + (1, 0)):
            draw_polygon(fabric, outline * (width, height) + (left, top), colour)
    return replace_fabric(garment, fabric, None, None)
