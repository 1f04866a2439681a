"""A scene is a stack of flat pieces, such as a floor, a sleeve or a button, each with a height field."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from random import Random

import cv2
import numpy as np

from dev.sample_photos.canvas import Canvas, Window
from dev.sample_photos.curves import follow_curve
from dev.sample_photos.fields import compute_step, create_grain, mix_colours

# A fold moves the cloth sideways by these fractions of its height, which bends stripes, seams and edges.
FOLD_SHIFT_RIGHT = 0.35
FOLD_SHIFT_DOWN = 0.55

Material = Callable[[Canvas, Random], tuple[np.ndarray, np.ndarray]]
"""Returns a colour field, and the height field of the material's texture."""


@dataclass
class Piece:
    canvas: Canvas
    random: Random
    outline: np.ndarray
    colour: np.ndarray
    texture: np.ndarray
    folds: np.ndarray


class Scene:
    def __init__(self, canvas: Canvas, random: Random) -> None:
        self.canvas = canvas
        self.random = random
        self.colour = np.zeros((*canvas.x.shape, 3), np.float32)
        self.slopes = np.zeros((*canvas.x.shape, 2), np.float32)
        self.height = np.zeros_like(canvas.x)
        self.foreground_opacity = np.zeros_like(canvas.x)

    def start_foreground(self) -> None:
        """Treat the pieces so far as the background, on which later ones cast a shadow."""
        self.foreground_opacity[:] = 0

    @contextmanager
    def build_piece(
        self, outline: np.ndarray, material: Material, thickness: float, grain_line: np.ndarray | None = None
    ) -> Iterator[Piece]:
        """Yield a piece to decorate, then lay it on top of the scene."""
        canvas, window = self.canvas.crop_around(outline, margin=4)
        colour, texture = material(canvas if grain_line is None else follow_curve(canvas, grain_line), self.random)
        piece = Piece(canvas, self.random, outline, colour, texture, folds=np.zeros_like(texture))
        yield piece
        self._lay_piece(piece, window, thickness)

    def add_piece(
        self, outline: np.ndarray, material: Material, thickness: float, grain_line: np.ndarray | None = None
    ) -> None:
        with self.build_piece(outline, material, thickness, grain_line):
            pass

    def _lay_piece(self, piece: Piece, window: Window, thickness: float) -> None:
        canvas = piece.canvas
        # Thick cloth has round corners and a fuzzy edge.
        softness = 0.3 * thickness
        silhouette = canvas.blur_field(canvas.fill_outline(piece.outline), softness)
        silhouette += 0.025 * create_grain(canvas, self.random, 0.12, 0.12)
        ramp = min(0.3, 0.04 + 0.4 / (softness * canvas.pixels_per_cm))
        opacity, colour, texture = (
            canvas.shift_field(field, piece.folds * FOLD_SHIFT_RIGHT, piece.folds * FOLD_SHIFT_DOWN)
            for field in (compute_step(silhouette, 0.5 - ramp, 0.5 + ramp), piece.colour, piece.texture)
        )
        edge_pixels = cv2.distanceTransform((opacity > 0.5).astype(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_PRECISE)
        rounding = 1 - np.exp(-np.minimum(edge_pixels / (canvas.pixels_per_cm * thickness), 30))
        relief = (thickness + piece.folds) * cv2.GaussianBlur(rounding, (0, 0), 1.2) + texture
        slopes = np.dstack(np.gradient(relief)[::-1]) * canvas.pixels_per_cm

        self.colour[window] = mix_colours(self.colour[window], colour, opacity)
        self.slopes[window] = mix_colours(self.slopes[window], slopes, opacity)
        self.foreground_opacity[window] = np.maximum(self.foreground_opacity[window], opacity)
        support = canvas.blur_field(self.height[window], 1.5)
        self.height[window] += (support + relief + thickness / 3 - self.height[window]) * opacity
