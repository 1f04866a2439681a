import numpy as np
import pytest
from PIL import ImageDraw

from ai.ocr.boxes import Box
from ai.ocr.glyphs import find_glyphs, is_on_plain_ground
from tests.ai.ocr.drawing import draw_label


def test_single_letter_is_the_nearest_glyph_to_a_word():
    pixels = np.asarray(draw_label(["MARLOWEN", "L"]))
    word_box = Box(600, 700, 290, 55)

    glyphs = find_glyphs(pixels, Box(600, 735, 440, 190), word_box)

    assert (glyphs[0].x, glyphs[0].y) == pytest.approx((600, 772), abs=8)


def test_letter_on_a_label_is_on_plain_ground():
    assert is_on_plain_ground(np.asarray(draw_label(["S"])), Box(600, 700, 44, 52))


def test_stitch_on_the_edge_of_a_label_is_not_on_plain_ground():
    image = draw_label(["MARLOWEN"])
    ImageDraw.Draw(image).line([(828, 685), (852, 690), (828, 710), (852, 715)], "silver", width=3)

    assert not is_on_plain_ground(np.asarray(image), Box(840, 700, 40, 46))
