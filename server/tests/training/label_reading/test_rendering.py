import math
from random import Random

import pytest
from PIL import ImageFont

from ai.taxonomy import View
from training.label_reading.synthetic.printing import Printing, Row
from training.label_reading.synthetic.rendering import RenderedLineReader


@pytest.fixture
def font_path(tmp_path):
    path = tmp_path / "default.ttf"
    path.write_bytes(ImageFont.load_default().font_bytes)
    return path


@pytest.mark.parametrize(("angle", "expected"), [(0, ["MARLOWEN", "PORTUGAL"]), (math.pi, ["PORTUGAL", "MARLOWEN"])])
def test_rendered_label_is_legible_at_its_angle(font_path, angle, expected):
    printing = Printing([Row(["MARLOWEN"]), Row(["PORTUGAL"])], View.LABEL, line_height=70, angle_radians=angle)

    lines = RenderedLineReader([font_path]).read_lines(Random(0), printing)

    assert [line.text for line in lines] == expected
