"""Washed denim, and its seams."""

from random import Random

import numpy as np

from dev.sample_photos.canvas import Canvas
from dev.sample_photos.curves import offset_curve
from dev.sample_photos.fields import compute_bell, create_grain, create_ridges, create_waves, mix_colours, parse_colour
from dev.sample_photos.materials import Surface, shade_colour
from dev.sample_photos.scene import Piece
from dev.sample_photos.sewing import add_seam, add_stitches

INDIGO = "#34506f"
FADED_INDIGO = "#89a5c0"
THREAD_COLOUR = "#c79a56"


def render_denim(canvas: Canvas, random: Random) -> Surface:
    distance = np.abs(canvas.x)
    thighs = compute_bell(distance - 11.5 - 0.04 * canvas.y, 6.5) * compute_bell(canvas.y - 44, 30)
    whisker_canvas = Canvas(canvas.transform, canvas.x, (canvas.y - 27) / (1 + distance / 22))
    whiskers = create_waves(whisker_canvas, random, 25, 0.8) * compute_bell(canvas.y - 23, 7)
    fading = 0.1 + 0.45 * thighs + 0.1 * whiskers * compute_bell(distance - 11, 7)
    fading += 0.025 * create_waves(canvas, random, 3, 7)

    twill = create_ridges(canvas, canvas.x + 0.6 * canvas.y, 0.13)
    threads = twill * (1 + 0.6 * create_ridges(canvas, canvas.x, 0.045))
    slubs = 0.12 * create_grain(canvas, random, 0.07, 1.8) + 0.2 * create_grain(canvas, random, 0.05, 0.12)
    colour = mix_colours(parse_colour(INDIGO), parse_colour(FADED_INDIGO), fading)
    return shade_colour(colour, slubs - 0.4 * threads), 0.008 * threads + 0.02 * slubs


def add_felled_seam(piece: Piece, curve: np.ndarray, *stitch_offsets: float) -> None:
    """Add a worn seam, with a row of topstitching at each of `stitch_offsets` from it."""
    add_seam(piece, curve, depth=0.13, worn_colour=FADED_INDIGO)
    add_stitches(piece, [offset_curve(curve, offset) for offset in stitch_offsets], THREAD_COLOUR)
