import numpy as np
import pytest

from ai.ocr.boxes import Box
from ai.ocr.columns import split_column
from ai.ocr.models import RecognitionModel
from ai.ocr.recognition import LineRecogniser
from tests.ai.ocr.drawing import draw_label


def test_column_is_split_between_its_letters():
    pixels = np.asarray(draw_label(["M", "M", "G"]))

    cells = split_column(pixels, Box(600, 772, 70, 220))

    assert [cell.y for cell in cells] == pytest.approx([700, 772, 844], abs=8)


def test_cells_of_a_slanted_box_follow_the_direction_of_the_label():
    recogniser = LineRecogniser(RecognitionModel(), np.asarray(draw_label(["M", "M", "M"])))

    lines = recogniser.recognise_lines(Box(600, 772, 220, 70, angle=-72), label_angle=0)

    assert [(line.text, line.box.angle) for line in lines] == [("M", 0)] * 3
