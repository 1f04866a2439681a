import cmath
import math

from ai.analysis import GarmentAnalysis, PhotoAnalysis, TextLine
from ai.taxonomy import View


def create_photo(*rows, view=View.LABEL, score=0.995):
    """Return a 1500x2000 photo with centred rows from y=800. A row is a text or (text, height); ";" separates cells."""
    lines, top = [], 800
    for row in rows:
        text, height = (row, 50) if isinstance(row, str) else row
        cells = text.split(";")
        for index, cell in enumerate(cells):
            centre, half_width = 750 + 150 * (index - (len(cells) - 1) / 2), len(cell) * height / 4
            left, right, bottom = centre - half_width, centre + half_width, top + height
            corners = [(left, top), (right, top), (right, bottom), (left, bottom)]
            lines.append(TextLine(text=cell, score=score, corners=corners))
        top += height + 5
    garment = GarmentAnalysis.model_construct(view_probabilities=dict.fromkeys(View, 0.05) | {view: 0.9})
    return PhotoAnalysis(width=1500, height=2000, text_lines=lines, garment=garment)


def rotate_clockwise(photo, degrees):
    centre, rotation = complex(photo.width, photo.height) / 2, cmath.rect(1, math.radians(degrees))
    lines = []
    for line in photo.text_lines:
        corners = [centre + (complex(x, y) - centre) * rotation for x, y in line.corners]
        lines.append(line.model_copy(update={"corners": [(corner.real, corner.imag) for corner in corners]}))
    return photo.model_copy(update={"text_lines": lines})


def rotate_upside_down(photo):
    return photo.model_copy(update={"text_lines": rotate_clockwise(photo, 180).text_lines[::-1]})


def get_filled_value(reading):
    return reading.value if reading and reading.is_certain else None
