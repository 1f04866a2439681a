import pytest

from ai.ocr.boxes import Box
from ai.ocr.detection import Detection
from ai.ocr.windows import can_be_enlarged, cluster_lines


def test_distant_line_forms_its_own_cluster():
    boxes = [Box(600, y, 200, 40) for y in (400, 450, 1200)]

    assert cluster_lines([Detection(box, 0.9) for box in boxes], overview_scale=0.4) == [boxes[:2], boxes[2:]]


@pytest.mark.parametrize(("side", "expected"), [(200, True), (1000, False)])
def test_only_a_small_window_can_be_enlarged(side, expected):
    assert can_be_enlarged(Box(600, 800, side, side), base_scale=0.4) is expected
