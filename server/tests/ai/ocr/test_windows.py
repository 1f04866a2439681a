from ai.ocr.boxes import Box
from ai.ocr.detection import Detection
from ai.ocr.windows import cluster_lines, rank_weak_boxes


def test_weak_detection_at_the_neck_outranks_a_stronger_one_at_the_hem():
    neck_box, hem_box = Box(600, 400, 40, 20), Box(900, 1400, 40, 20)

    assert rank_weak_boxes([Detection(hem_box, 0.08), Detection(neck_box, 0.02)], 1200, 1600) == [neck_box, hem_box]


def test_distant_line_forms_its_own_cluster():
    boxes = [Box(600, y, 200, 40) for y in (400, 450, 1200)]

    assert cluster_lines([Detection(box, 0.9) for box in boxes], overview_scale=0.4) == [boxes[:2], boxes[2:]]
