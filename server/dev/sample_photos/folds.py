"""Adds folds and wrinkles to a piece of cloth."""

import math

import numpy as np

from dev.sample_photos.curves import Point
from dev.sample_photos.fields import compute_step, create_waves
from dev.sample_photos.scene import Piece


def add_fold(piece: Piece, start: Point, end: Point, width: float, height: float) -> None:
    """Add a slightly bent ridge that tapers to both ends, and is steeper on one side."""
    random = piece.random
    length = math.dist(start, end)
    canvas, window = piece.canvas.crop_around(np.array([start, end]), margin=7 * width + length / 6)
    cosine, sine = (end[0] - start[0]) / length, (end[1] - start[1]) / length
    along = (((canvas.x - start[0]) * cosine + (canvas.y - start[1]) * sine) / length).clip(0, 1)
    across = (canvas.y - start[1]) * cosine - (canvas.x - start[0]) * sine
    taper = 4 * along * (1 - along)
    across += length * (random.uniform(-0.08, 0.08) * taper + 0.012 * np.sin(9 * along + random.uniform(0, 6)))
    distance = across / (width * (0.6 + 0.8 * along))
    distance *= 1 + random.uniform(-0.5, 0.5) * np.tanh(2 * distance)
    profile = (1 + distance**2) ** -1.5 * compute_step(np.abs(across), 7 * width, 2 * width)
    piece.folds[window] += height * taper**2 * profile


def add_wrinkles(piece: Piece, count: int, length: float, height: float, degrees: float, spread: float = 20) -> None:
    """Scatter folds of about `length` and `height`, whose directions lie around `degrees` (90 is vertical)."""
    random = piece.random
    (left, top), (right, bottom) = piece.outline.min(axis=0).tolist(), piece.outline.max(axis=0).tolist()
    for _ in range(count):
        x, y = random.uniform(left, right), random.uniform(top, bottom)
        angle = math.radians(random.gauss(degrees, spread) + random.choice([0, 180]))
        size = random.uniform(0.5, 1.4)
        reach_x, reach_y = math.cos(angle) * length * size / 2, math.sin(angle) * length * size / 2
        width = (0.25 + height * size) * random.uniform(1.2, 2.4)
        add_fold(piece, (x - reach_x, y - reach_y), (x + reach_x, y + reach_y), width, height * size)


def add_undulation(piece: Piece, height: float, width: float, length: float) -> None:
    piece.folds += height * create_waves(piece.canvas, piece.random, width, length)
