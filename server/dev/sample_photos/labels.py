"""Draws a woven label with Pillow's built-in font."""

from dataclasses import dataclass
from functools import partial

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from dev.sample_photos.curves import create_curve
from dev.sample_photos.fields import mix_colours, parse_colour
from dev.sample_photos.folds import add_undulation
from dev.sample_photos.materials import render_weave
from dev.sample_photos.scene import Scene
from dev.sample_photos.sewing import add_stitches

WIDTH = 5.6
HEIGHT = 3.7
ARTWORK_PIXELS_PER_CM = 200


@dataclass(frozen=True)
class Label:
    brand: str
    size: str
    composition: str
    origin: str
    cloth_colour: str
    ink_colour: str
    centre_y: float


def draw_label(scene: Scene, label: Label) -> None:
    right, top, bottom = WIDTH / 2, label.centre_y - HEIGHT / 2, label.centre_y + HEIGHT / 2
    outline = np.array([(-right, top), (right, top), (right, bottom), (-right, bottom)])
    cloth_colour = parse_colour(label.cloth_colour)
    with scene.build_piece(outline, partial(render_weave, cloth_colour, thread_width=0.025), 0.06) as piece:
        canvas = piece.canvas
        artwork = cv2.GaussianBlur(draw_artwork(label), (0, 0), 0.4 * ARTWORK_PIXELS_PER_CM / canvas.pixels_per_cm)
        columns, rows = (canvas.x + right) * ARTWORK_PIXELS_PER_CM, (canvas.y - top) * ARTWORK_PIXELS_PER_CM
        ink = cv2.remap(artwork, columns, rows, cv2.INTER_LINEAR)
        ink_colour = piece.colour * parse_colour(label.ink_colour) / cloth_colour
        piece.colour = mix_colours(piece.colour, ink_colour, ink)
        piece.texture += ink * (0.004 + piece.texture)
        seams = [create_curve((x, top + 0.15), (x, bottom - 0.1)) for x in (0.22 - right, right - 0.22)]
        add_stitches(piece, seams, label.cloth_colour)
        add_undulation(piece, height=0.05, width=2.2, length=5)


def draw_artwork(label: Label) -> np.ndarray:
    """Return the opacity of the ink. Positions and font sizes are in the artwork's pixels."""
    image = Image.new("L", (round(WIDTH * ARTWORK_PIXELS_PER_CM), round(HEIGHT * ARTWORK_PIXELS_PER_CM)))
    draw = ImageDraw.Draw(image)
    centre_x = image.width / 2
    for text, y, font_size, stroke_width in [
        (label.brand, 165, 140, 3),
        (label.size, 385, 104, 2),
        (label.composition, 540, 60, 1),
        (label.origin, 635, 48, 0.5),
    ]:
        draw.text((centre_x, y), text, 255, ImageFont.load_default(font_size), anchor="mm", stroke_width=stroke_width)
    draw.line([(centre_x - 400, 268), (centre_x + 400, 268)], 255, width=5)
    return np.asarray(image, np.float32) / 255
