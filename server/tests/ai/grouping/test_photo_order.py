from ai.grouping.photo_order import order_photos
from ai.taxonomy import View
from tests.support.analyses import create_analysis, create_probabilities


def test_whole_views_come_first_and_labels_last():
    analyses = [create_analysis(view) for view in (View.LABEL, View.DETAIL, View.WHOLE, View.WHOLE)]

    assert order_photos(analyses) == [2, 3, 1, 0]


def test_cropped_garment_is_not_the_cover():
    upper_half = create_analysis(is_cropped=True, view_probabilities=create_probabilities(View.WHOLE, 0.7))

    assert order_photos([upper_half, create_analysis()]) == [1, 0]


def test_first_whole_view_stays_the_cover_when_a_later_one_is_slightly_better():
    front = create_analysis(view_probabilities=create_probabilities(View.WHOLE, 0.97))

    assert order_photos([front, create_analysis()]) == [0, 1]


def test_detail_is_the_cover_of_an_item_without_a_whole_view():
    analyses = [create_analysis(has_garment=False), create_analysis(View.LABEL), create_analysis(View.DETAIL)]

    assert order_photos(analyses) == [2, 1, 0]
