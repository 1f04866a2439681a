"""Adds seams and topstitching to a piece of cloth."""

import numpy as np

from dev.sample_photos.curves import compute_tangents
from dev.sample_photos.fields import mix_colours, parse_colour
from dev.sample_photos.scene import Piece

POINTS_PER_STITCH = 8
THREAD_WIDTH = 0.06


def add_seam(piece: Piece, curve: np.ndarray, depth: float = 0.1, worn_colour: str | None = None) -> None:
    """Press a groove with puckers beside it. On denim, the puckers fade to `worn_colour`."""
    canvas, random = piece.canvas, piece.random
    groove = canvas.blur_field(canvas.stroke_curves([curve], 0.14), 0.08)
    normals = compute_tangents(curve)[:, ::-1] * (-1, 1)
    pucker_lines = [
        curve[index] + np.outer([-random.uniform(0.2, 1), random.uniform(0.2, 1)], normals[index])
        for index in random.sample(range(len(curve)), len(curve) // 16)
    ]
    puckers = canvas.blur_field(canvas.stroke_curves(pucker_lines, 0.25), 0.17)
    piece.texture += depth * (0.7 * puckers - groove)
    if worn_colour:
        piece.colour = mix_colours(piece.colour, parse_colour(worn_colour), 0.3 * puckers)
    piece.colour *= (1 - 3 * depth * groove)[..., None]


def add_stitches(piece: Piece, curves: list[np.ndarray], thread_colour: str) -> None:
    stitches = [
        curve[start : start + POINTS_PER_STITCH - 1]
        for curve in curves
        for start in range(0, len(curve) - 1, POINTS_PER_STITCH)
    ]
    canvas = piece.canvas
    thread = canvas.stroke_curves(stitches, THREAD_WIDTH)
    piece.texture += 0.04 * canvas.blur_field(thread, 0.015) - 0.12 * canvas.blur_field(thread, 0.1)
    piece.colour = mix_colours(piece.colour, parse_colour(thread_colour), thread)
