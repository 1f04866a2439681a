import numpy as np
import pytest

from ai.network.masks import decode_mask, encode_mask, measure_uncertainty


def create_probability(right_edge):
    probability = np.zeros((100, 100), np.float32)
    probability[10:90, 20:right_edge] = 1
    return probability


def test_mask_survives_encoding():
    probability = np.linspace(0, 1, 48).reshape(6, 8)

    assert decode_mask(encode_mask(probability)) == pytest.approx(probability, abs=1 / 255)


def test_outline_that_differs_by_one_pixel_is_certain():
    assert measure_uncertainty([create_probability(60), create_probability(61)]) == 0


def test_part_that_one_pass_misses_is_uncertain():
    assert measure_uncertainty([create_probability(60), create_probability(50)]) == pytest.approx(0.25)


def test_faint_part_is_uncertain():
    probability = np.maximum(create_probability(50), 0.1 * create_probability(60))

    assert measure_uncertainty([probability] * 2) == pytest.approx(0.25)


def test_part_at_the_side_of_the_frame_counts_three_times():
    assert measure_uncertainty([create_probability(100), create_probability(92)]) == pytest.approx(0.3)


def test_empty_mask_is_fully_uncertain():
    assert measure_uncertainty([np.zeros((100, 100))] * 2) == 1
