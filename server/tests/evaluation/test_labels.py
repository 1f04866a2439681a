from ai.results import Reading, Region
from evaluation.labels import normalize_size, score_field


def create_reading(value, is_certain=True):
    return Reading(value, is_certain, 0, Region(0, 0, 1, 1))


def test_value_filled_where_none_is_legible_lowers_precision():
    scores = score_field([create_reading("EU 38"), create_reading("M")], [["38"], []], normalize_size)

    assert (scores["precision"], scores["recall"]) == (0.5, 1.0)


def test_suggestion_does_not_count_as_filled():
    scores = score_field([create_reading("M", is_certain=False)], [["M"]], normalize_size)

    assert (scores["recall"], scores["recall_with_suggestions"]) == (0.0, 1.0)
