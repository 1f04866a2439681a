"""New colours and patterns for plain garments, and the weave that an enlarged crop lacks."""

from dataclasses import replace

import cv2
import numpy as np
from numpy.random import Generator
from PIL import ImageColor

from ai.network.arrays import Array, get_size
from ai.taxonomy import Colour, Pattern
from training.network.sources import Garment
from training.network.synthesis.drawing import (
    Rgb,
    apply_shading,
    blend_images,
    create_canvas,
    sample_noise,
    vary_colour,
)

SWATCHES = {
    Colour.BLACK: ("#0c0c0e", "#232224"),
    Colour.GREY: ("#55565a", "#aeaeae"),
    Colour.WHITE: ("#eeeeee", "#d8dadd"),
    Colour.CREAM: ("#ece4cf", "#ddd5c2"),
    Colour.BEIGE: ("#cdb99a", "#ad9678", "#bdb09f"),
    Colour.BROWN: ("#4a2f20", "#8d5a32", "#6a503f"),
    Colour.KHAKI: ("#4d4f30", "#77744a", "#585d48"),
    Colour.GREEN: ("#23884a", "#62a040", "#5c8760"),
    Colour.DARK_GREEN: ("#143a29", "#1b4d43", "#29442a"),
    Colour.MINT: ("#a8dcc3", "#b9d5be"),
    Colour.TURQUOISE: ("#27b3b8", "#17858f"),
    Colour.LIGHT_BLUE: ("#9dc1e3", "#b3c6dc", "#85a9cb"),
    Colour.BLUE: ("#2346b0", "#2f70b8", "#42608f"),
    Colour.NAVY: ("#161d38", "#243052"),
    Colour.PURPLE: ("#51287a", "#7e3585", "#4a2548"),
    Colour.LILAC: ("#bba3d6", "#b398bd"),
    Colour.PINK: ("#edb2c1", "#e04a8b", "#d49b9c"),
    Colour.RED: ("#cc1f27", "#a5171f"),
    Colour.BURGUNDY: ("#501420", "#761d33"),
    Colour.ORANGE: ("#ee7a22", "#c85320"),
    Colour.YELLOW: ("#f1d626", "#ece27c", "#d9cd2a"),
    Colour.MUSTARD: ("#cb9a22", "#b08827"),
}


def sample_swatch(rng: Generator, colour: Colour) -> Rgb:
    swatches = np.array([ImageColor.getrgb(swatch) for swatch in SWATCHES[colour]])
    return vary_colour(rng, rng.dirichlet([0.6] * len(swatches)) @ swatches, 1.5)


def measure_shading(pixels: Array, mask: Array) -> Array:
    """Return each pixel's lightness relative to the mean inside `mask`."""
    lightness = cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY).astype(np.float32)
    # The offset keeps the noise of a dark garment from being amplified.
    shading: Array = (lightness + 30) / (cv2.mean(lightness, mask)[0] + 30)
    return shading.clip(0, 1.35)


def replace_fabric(garment: Garment, fabric: Array, colour: Colour | None, pattern: Pattern | None) -> Garment:
    """Cover a plain garment with `fabric`, keeping the shading of its folds and seams."""
    shading = measure_shading(garment.pixels, garment.mask)
    pixels = blend_images(garment.pixels, apply_shading(fabric, shading), garment.mask)
    return replace(garment, pixels=pixels, attributes=replace(garment.attributes, colour=colour, pattern=pattern))


def recolour_garment(rng: Generator, garment: Garment, colour: Colour) -> Garment:
    fabric = create_canvas(get_size(garment.pixels), sample_swatch(rng, colour))
    return replace_fabric(garment, fabric, colour, Pattern.PLAIN)


def measure_background_colour(garment: Garment) -> Rgb:
    return tuple(cv2.mean(garment.pixels, 255 - garment.mask)[:3])


def match_background(rng: Generator, garment: Garment) -> Garment:
    """Give a garment about the colour of its own background, so that only real shadows and seams outline it."""
    colour = vary_colour(rng, measure_background_colour(garment))
    return replace_fabric(garment, create_canvas(get_size(garment.pixels), colour), None, Pattern.PLAIN)


def add_weave(rng: Generator, pixels: Array) -> Array:
    """Add threads, ribs and folds, so that the network cannot recognise a close-up by its blur."""
    size = width, height = get_size(pixels)
    thread_size = rng.uniform(1, 3)
    threads = sample_noise(rng, size, int(width / thread_size), int(height / thread_size / rng.uniform(1, 2)))
    rows, columns = np.indices((height, width), dtype=np.float32)
    rib_phase = (columns + rng.normal(0, 0.5) * rows + 3 * sample_noise(rng, size, 4, 4)) * rng.uniform(0.7, 2.2)
    folds = np.abs(sample_noise(rng, size, int(rng.integers(3, 9)), 3)).clip(0, 0.7) - 0.5
    weights = rng.random(3).astype(np.float32) ** 2
    return apply_shading(
        pixels, 1 + 0.16 * weights[0] * threads + 0.1 * weights[1] * np.sin(rib_phase) + 0.5 * weights[2] * folds
    )
