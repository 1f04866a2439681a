import pytest

from ai.ocr.boxes import Box
from ai.ocr.detection import Detection
from ai.ocr.search_areas import plan_garment_area, plan_photo_area

PHOTO_SIZE = (1200, 1600)
OVERVIEW_SCALE = 0.4
LOW_GARMENT_BOX = Box(600, 1200, 600, 700)


def test_weak_detection_at_the_neck_outranks_a_stronger_one_at_the_hem():
    neck_box, hem_box = Box(600, 400, 40, 20), Box(900, 1400, 40, 20)
    detections = [Detection(hem_box, 0.08), Detection(neck_box, 0.02)]

    assert plan_photo_area(PHOTO_SIZE).rank_label_boxes(detections) == [neck_box, hem_box]


@pytest.mark.parametrize(("probability", "expected_count"), [(0.02, 0), (0.04, 1)])
def test_only_a_faint_detection_far_from_the_neck_is_left_out(probability, expected_count):
    detection = Detection(Box(1100, 1400, 40, 20), probability)

    assert len(plan_photo_area(PHOTO_SIZE).rank_label_boxes([detection])) == expected_count


def test_label_is_expected_at_the_top_of_the_garment_and_not_of_the_photo():
    area = plan_garment_area(PHOTO_SIZE, LOW_GARMENT_BOX, OVERVIEW_SCALE)
    wall_box, collar_box = Box(600, 450, 40, 20), Box(600, 900, 40, 20)

    ranked_boxes = area.rank_label_boxes([Detection(wall_box, 0.2), Detection(collar_box, 0.2)])

    assert ranked_boxes == [area.neck_box, collar_box, wall_box]


def test_area_is_the_garment_with_a_margin():
    assert plan_garment_area(PHOTO_SIZE, LOW_GARMENT_BOX, OVERVIEW_SCALE).box == LOW_GARMENT_BOX.add_margin(20)


def test_area_of_a_garment_that_fills_the_frame_stays_inside_the_photo():
    photo_box = Box(600, 800, *PHOTO_SIZE)

    assert plan_garment_area(PHOTO_SIZE, photo_box, OVERVIEW_SCALE).box == photo_box
