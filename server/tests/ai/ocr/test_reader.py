from unittest.mock import patch

import pytest
from PIL import Image

from ai.ocr.boxes import Box
from ai.ocr.detection import LineDetector
from ai.ocr.reader import TextReader
from tests.ai.ocr.drawing import draw_label


@pytest.fixture(scope="module")
def text_reader():
    return TextReader()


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


@pytest.mark.parametrize("angle", [90, 270])
def test_sideways_size_without_a_word_is_read_whole(text_reader, angle):
    image = draw_label(["XL"]).rotate(angle, fillcolor="slategray")

    assert [line.text for line in text_reader.read_lines(image)] == ["XL"]


def test_text_on_the_garment_keeps_its_position_in_the_photo(text_reader):
    [line] = text_reader.read_lines(draw_label(["MARLOWEN"]), garment_box=Box(650, 900, 800, 900))

    assert line.corners[0] == pytest.approx((455, 675), abs=25)


def test_text_beside_the_garment_is_not_read(text_reader):
    assert text_reader.read_lines(draw_label(["MARLOWEN"]), garment_box=Box(600, 1250, 800, 600)) == []


def test_neck_label_is_read_without_a_response_on_the_overview(text_reader):
    image = draw_label(["MARLOWEN"], font_size=14)

    with patch.object(LineDetector, "detect_in_overview", return_value=[]):
        lines = text_reader.read_lines(image, garment_box=Box(600, 1070, 800, 900))

    assert [line.text for line in lines] == ["MARLOWEN"]


def test_every_line_of_a_long_care_label_is_read(text_reader):
    rows = [*(f"WASH AT {degrees} DEGREES" for degrees in range(20, 37)), "100% COTTON", "XL"]

    assert [line.text for line in text_reader.read_lines(draw_label(rows, font_size=28))] == rows


@pytest.mark.parametrize(("line_count", "is_searched"), [(14, True), (15, False)])
def test_search_for_further_labels_ends_after_a_care_label(text_reader, line_count, is_searched):
    image = draw_label([f"WASH AT {20 + index} DEGREES" for index in range(line_count)], font_size=28)

    with patch.object(LineDetector, "detect_in_search_window", return_value=[]) as detect_in_search_window:
        text_reader.read_lines(image, garment_box=Box(600, 800, 800, 1400))

    assert detect_in_search_window.called is is_searched
