"""Pictures without a garment."""

import cv2
from numpy.random import Generator

from ai.network.arrays import Array, Size
from training.network.sources import Sources, read_image
from training.network.synthesis.backgrounds import WALL_COLOURS, render_room
from training.network.synthesis.drawing import (
    choose_one,
    create_canvas,
    crop_picture,
    draw_polygon,
    draw_stroke,
    sample_colour,
)
from training.network.synthesis.labels import render_text

SCREEN_COLOURS = ((255, 255, 255), (242, 242, 246), (0, 0, 0), (28, 28, 32))


def render_screenshot(rng: Generator, size: Size, sources: Sources) -> Array:
    """Render rows of text, bars and icons, as in an app or a document."""
    width, height = size
    ground_colour = choose_one(rng, SCREEN_COLOURS)
    rows = []
    for _ in range(rng.integers(2, 7)):
        colour = sample_colour(rng) if rng.random() < 0.25 else ground_colour
        line_count = int(rng.integers(1, 5))
        row_height = (line_count + 1) * int(rng.integers(10, 26))
        row = render_text(rng, (width, row_height), line_count, colour, sources.font_paths)
        if rng.random() < 0.5:
            left, length = rng.uniform(0, width), choose_one(rng, (0, width / 3))
            button = [(left, row_height / 2), (left + length, row_height / 2)]
            draw_stroke(row, button, sample_colour(rng), rng.uniform(8, 30))
        rows.append(row)
    rows.append(create_canvas((width, int(rng.integers(1, height // 2))), ground_colour))
    return cv2.resize(cv2.vconcat(rows), size, interpolation=cv2.INTER_AREA)


def render_drawing(rng: Generator, size: Size) -> Array:
    """Render a few flat shapes, or none."""
    canvas = create_canvas(size, choose_one(rng, (choose_one(rng, SCREEN_COLOURS), sample_colour(rng))))
    for _ in range(choose_one(rng, (0, 0, 1, 2, 3))):
        draw_polygon(canvas, rng.uniform(-0.3, 1.3, (3, 2)) * size, sample_colour(rng))
        draw_stroke(canvas, [rng.uniform((0, 0), size)] * 2, sample_colour(rng), rng.uniform(10, 80))
    return canvas


def render_negative(rng: Generator, size: Size, sources: Sources) -> Array:
    match rng.choice(["picture", "screenshot", "room", "drawing"], p=[0.74, 0.11, 0.08, 0.07]):
        case "picture":
            return crop_picture(rng, read_image(choose_one(rng, sources.negative_paths)), size)
        case "screenshot":
            return render_screenshot(rng, size, sources)
        case "room":
            return render_room(rng, size, choose_one(rng, WALL_COLOURS))
        case _:
            return render_drawing(rng, size)
