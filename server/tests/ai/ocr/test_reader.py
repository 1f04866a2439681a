import numpy as np
import pytest
from PIL import Image, ImageDraw

from ai.ocr.boxes import Box
from ai.ocr.columns import split_column
from ai.ocr.glyphs import find_glyphs
from ai.ocr.reader import TextReader


@pytest.fixture(scope="module")
def text_reader():
    return TextReader()


def draw_label(rows, font_size=48):
    """Return a 1200x1600 photo of a white label whose first row is centred on (600, 700)."""
    image = Image.new("RGB", (1200, 1600), "slategray")
    draw = ImageDraw.Draw(image)
    row_pitch = 1.5 * font_size
    draw.rectangle((600 - 5 * font_size, 700 - row_pitch, 600 + 5 * font_size, 700 + len(rows) * row_pitch), "white")
    for index, text in enumerate(rows):
        draw.text((600, 700 + index * row_pitch), text, "black", font_size=font_size, anchor="mm")
    return image


@pytest.mark.parametrize("angle", [0, 25, 90, 180, 270])
def test_label_is_read_at_any_angle(text_reader, angle):
    image = draw_label(["MARLOWEN", "L", "PORTUGAL"]).rotate(angle, Image.Resampling.BICUBIC, fillcolor="slategray")

    assert {line.text for line in text_reader.read_lines(image)} == {"MARLOWEN", "L", "PORTUGAL"}


def test_label_too_small_for_the_overview_is_read(text_reader):
    lines = text_reader.read_lines(draw_label(["MARLOWEN", "XL"], font_size=14))

    assert [line.text for line in lines] == ["MARLOWEN", "XL"]


def test_corners_of_upside_down_text_start_at_its_bottom_right(text_reader):
    [line] = text_reader.read_lines(draw_label(["MARLOWEN"]).rotate(180))

    assert line.corners[0] == pytest.approx((745, 925), abs=25)


@pytest.mark.parametrize("size", [(1200, 1600), (1, 1), (2048, 3)])
def test_blank_image_has_no_lines(text_reader, size):
    assert text_reader.read_lines(Image.new("RGB", size, "white")) == []


def test_single_letter_is_the_nearest_glyph_to_a_word():
    pixels = np.asarray(draw_label(["MARLOWEN", "L"]))
    word_box = Box(600, 700, 290, 55)

    glyphs = find_glyphs(pixels, Box(600, 735, 440, 190), word_box)

    assert (glyphs[0].x, glyphs[0].y) == pytest.approx((600, 772), abs=8)


def test_column_is_split_between_its_letters():
    pixels = np.asarray(draw_label(["M", "M", "G"]))

    cells = split_column(pixels, Box(600, 772, 70, 220))

    assert [cell.y for cell in cells] == pytest.approx([700, 772, 844], abs=8)
