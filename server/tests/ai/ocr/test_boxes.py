from ai.ocr.boxes import Box, enclose_boxes, find_distinct_indexes
from ai.ocr.clustering import group_neighbours


def test_quarter_turn_swaps_width_and_height():
    assert Box(10, 20, 100, 30, angle=5).align_with(80) == Box(10, 20, 30, 100, angle=95)


def test_enclosing_box_spans_all_boxes():
    assert enclose_boxes([Box(10, 10, 20, 20), Box(90, 40, 20, 20)], angle=0) == Box(50, 25, 100, 50)


def test_box_inside_an_earlier_one_is_not_distinct():
    assert find_distinct_indexes([Box(50, 10, 100, 20), Box(20, 10, 20, 20), Box(50, 40, 100, 20)]) == [0, 2]


def test_neighbours_of_neighbours_share_a_group():
    assert group_neighbours([1, 7, 3, 2], lambda first, second: abs(first - second) == 1) == [[1, 3, 2], [7]]
