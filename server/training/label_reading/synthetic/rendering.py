"""Renders a synthetic label as a photo: on fabric, folded, tilted, rotated, unevenly lit and blurred."""

import math
from pathlib import Path
from random import Random

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image, ImageDraw, ImageFont, ImageOps

from ai.analysis import TextLine
from ai.ocr.reader import TextReader
from ai.taxonomy import View
from training.label_reading.synthetic.printing import PHOTO_CENTRE, PHOTO_HEIGHT, PHOTO_WIDTH, Printing

PHOTO_SIZE = (PHOTO_WIDTH, PHOTO_HEIGHT)
FONT_SIZE_LINE_HEIGHTS = 0.8
GROUND_AND_INK_COLOURS = (
    ("white", "black"),
    ("ivory", "dimgray"),
    ("black", "white"),
    ("black", "gray"),
    ("midnightblue", "goldenrod"),
    ("wheat", "darkred"),
)
# Perspective moves each corner by at most this share of the label's shorter side.
MAX_CORNER_SHIFT_RATIO = 0.12
# The label's centre is at most this far from the photo's.
MAX_OFFSET_PIXELS = 150
NOISE_TILE_PIXELS = 128


class RenderedLineReader:
    """Reads a rendered photo of each printing with the real OCR."""

    def __init__(self, font_paths: list[Path]) -> None:
        self._font_paths = font_paths
        self._text_reader = TextReader()

    def read_lines(self, random: Random, printing: Printing) -> list[TextLine]:
        return self._text_reader.read_lines(render_printing(random, printing, random.choice(self._font_paths)))


def render_printing(random: Random, printing: Printing, font_path: Path) -> Image.Image:
    label = _draw_label(printing, font_path, *random.choice(GROUND_AND_INK_COLOURS))
    label = _fold_label(random, label, printing.line_height)
    # In a whole view the text is printed on the garment itself.
    fabric_colour = label[0, 0].tolist() if printing.view is View.WHOLE else random.choices(range(256), k=3)
    pixels = _add_noise(random, np.array(Image.new("RGB", PHOTO_SIZE, tuple(fabric_colour))), max_deviation=40)
    _paste_label(random, label, pixels, printing.direction)
    pixels = cv2.GaussianBlur(pixels, (0, 0), random.triangular(0.5, 2.8, 0.8))
    return Image.fromarray(_add_noise(random, pixels, max_deviation=5))


def _draw_label(printing: Printing, font_path: Path, ground_colour: str, ink_colour: str) -> MatLike:
    ink = Image.new("L", PHOTO_SIZE)
    for text, offset, height in printing.lay_out_cells():
        centre, font = PHOTO_CENTRE + offset, ImageFont.truetype(font_path, FONT_SIZE_LINE_HEIGHTS * height)
        max_width = PHOTO_WIDTH - 2 * (MAX_OFFSET_PIXELS + height)
        font = font.font_variant(size=font.size * min(1.0, max_width / font.getlength(text)))
        ImageDraw.Draw(ink).text((centre.real, centre.imag), text, fill=255, font=font, anchor="mm")
    ink = ImageOps.expand(ink.crop(ink.getbbox()), round(printing.line_height))
    return np.asarray(ImageOps.colorize(ink, ground_colour, ink_colour))


def _fold_label(random: Random, label: MatLike, line_height: float) -> MatLike:
    """Bend the label in waves, which shift, foreshorten and shade its text, and add its weave."""
    rows, columns = np.indices(label.shape[:2], dtype=np.float32)
    fold_phases = columns[:1] / (random.uniform(1.5, 4) * line_height) + random.uniform(0, math.tau)
    shifts = random.uniform(0, 0.4) * line_height * np.sin(fold_phases)
    label = cv2.remap(label, columns + shifts, rows + shifts, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
    weave = random.uniform(0, 0.15) * np.sin(columns[:1] * random.uniform(1, 2)) * np.sin(rows[:, :1] * 1.3)
    light = random.uniform(0.5, 0.9) + random.uniform(0, 0.2) * np.cos(fold_phases) + weave
    lit_label: MatLike = (label + np.float32(20)) * light[..., np.newaxis]
    return cv2.convertScaleAbs(lit_label)


def _paste_label(random: Random, label: MatLike, pixels: MatLike, direction: complex) -> None:
    """Draw `label` into `pixels` in perspective, with its text along `direction`."""
    height, width = label.shape[:2]
    corners = [0j, complex(width, 0), complex(width, height), complex(0, height)]
    max_shift = MAX_CORNER_SHIFT_RATIO * min(width, height)
    centre = PHOTO_CENTRE + _choose_offset(random, MAX_OFFSET_PIXELS)
    targets = [centre + (corner - corners[2] / 2 + _choose_offset(random, max_shift)) * direction for corner in corners]
    transform = cv2.getPerspectiveTransform(_convert_points(corners), _convert_points(targets))
    cv2.warpPerspective(label, transform, PHOTO_SIZE, pixels, borderMode=cv2.BORDER_TRANSPARENT)


def _choose_offset(random: Random, limit: float) -> complex:
    return complex(random.uniform(-limit, limit), random.uniform(-limit, limit))


def _convert_points(points: list[complex]) -> MatLike:
    return np.array([(point.real, point.imag) for point in points], np.float32)


def _add_noise(random: Random, pixels: MatLike, max_deviation: float) -> MatLike:
    generator = np.random.default_rng(random.getrandbits(32))
    deviations = generator.normal(0, random.uniform(0, max_deviation), (NOISE_TILE_PIXELS, NOISE_TILE_PIXELS, 1))
    tile = deviations.astype(np.int8).repeat(3, axis=2)
    noise = cv2.repeat(tile, PHOTO_HEIGHT // NOISE_TILE_PIXELS, PHOTO_WIDTH // NOISE_TILE_PIXELS)
    return cv2.add(pixels, noise, dtype=cv2.CV_8U)
