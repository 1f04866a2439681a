"""Renders a synthetic label as a photo: on fabric, folded, rotated, unevenly lit and blurred."""

import math
from collections.abc import Iterator
from pathlib import Path
from random import Random

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from ai.ocr.reader import TextReader
from ai.taxonomy import View
from training.label_reading.examples import Example
from training.label_reading.synthetic.garments import generate_garment
from training.label_reading.synthetic.printing import PHOTO_CENTRE, PHOTO_HEIGHT, PHOTO_WIDTH, Printing
from training.label_reading.synthetic.simulated_ocr import SYNTHETIC_SELLER, create_analysis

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


def render_examples(count: int, seed: int, font_paths: list[Path]) -> Iterator[Example]:
    """Yield synthetic garments whose photos the real OCR has read."""
    random, reader = Random(seed), TextReader()
    for index in range(count):
        garment = generate_garment(random, has_rare_brand=False)
        analyses = [
            create_analysis(random, reader.read_lines(render_printing(random, printing, font_paths)), printing.view)
            for printing in garment.printings
        ]
        yield Example(f"rendered-{index}", SYNTHETIC_SELLER, analyses, garment.expected)


def render_printing(random: Random, printing: Printing, font_paths: list[Path]) -> Image.Image:
    fabric_colour = (random.randrange(256), random.randrange(256), random.randrange(256))
    ground_colour, ink_colour = random.choice(GROUND_AND_INK_COLOURS)
    ink = _draw_text(printing, random.choice(font_paths))
    image = Image.new("RGB", PHOTO_SIZE, ground_colour if printing.view is View.WHOLE else fabric_colour)
    left, top, right, bottom = ink.getbbox() or (0, 0, 0, 0)
    margin = printing.line_height
    ImageDraw.Draw(image).rectangle((left - margin, top - margin, right + margin, bottom + margin), ground_colour)
    image.paste(ink_colour, mask=ink)
    image = image.rotate(-math.degrees(printing.angle_radians), Image.Resampling.BILINEAR, fillcolor=fabric_colour)
    return _degrade_image(random, image, printing.line_height)


def _draw_text(printing: Printing, font_path: Path) -> Image.Image:
    ink = Image.new("L", PHOTO_SIZE)
    for text, offset, height in printing.lay_out_cells():
        centre, font = PHOTO_CENTRE + offset, ImageFont.truetype(font_path, FONT_SIZE_LINE_HEIGHTS * height)
        ImageDraw.Draw(ink).text((centre.real, centre.imag), text, fill=255, font=font, anchor="mm")
    return ink


def _degrade_image(random: Random, image: Image.Image, line_height: float) -> Image.Image:
    rows, columns = np.indices((PHOTO_HEIGHT, PHOTO_WIDTH), dtype=np.float32)
    fold_phases = columns[:1] / (random.uniform(1.5, 4) * line_height) + random.uniform(0, math.tau)
    folded_rows = rows + random.uniform(0, 0.4) * line_height * np.sin(fold_phases)
    pixels = cv2.remap(np.asarray(image), columns, folded_rows, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REFLECT)
    weave = random.uniform(0, 0.15) * np.sin(columns[:1] * random.uniform(1, 2)) * np.sin(rows[:, :1] * 1.3)
    light = random.uniform(0.5, 0.9) + random.uniform(0, 0.2) * np.cos(fold_phases) + weave
    lit_pixels = cv2.convertScaleAbs((pixels + np.float32(20)) * light[..., np.newaxis])
    return Image.fromarray(cv2.GaussianBlur(lit_pixels, (0, 0), random.triangular(0.5, 2.8, 0.8)))
