import numpy as np
import pytest

from ai.studio.regions import clean_mask, find_small_regions, remove_faint_protrusions, smooth_doubtful_pixels
from tests.ai.studio.scenes import CENTRE, GARMENT, create_probability, enlarge_mask


@pytest.mark.parametrize(("height", "width"), [(1, 1), (1, 30), (5, 6)])
def test_region_is_small_from_one_pixel_above_its_area(height, width):
    is_member = np.pad(np.ones((height, width), bool), 3)

    assert not find_small_regions(is_member, max_area=height * width).any()
    assert (find_small_regions(is_member, max_area=height * width + 1) == is_member).all()


def test_rim_of_a_small_hole_is_not_a_small_region():
    is_member = np.pad(np.zeros((2, 2), bool), 20, constant_values=True)

    assert not find_small_regions(is_member, max_area=100).any()


def test_small_separate_part_is_removed():
    handle = np.s_[50:90, 500:540]

    assert not enlarge_mask(clean_mask(create_probability(GARMENT, handle)))[handle].any()


def test_second_part_of_a_pair_is_kept():
    assert enlarge_mask(clean_mask(create_probability(GARMENT, np.s_[200:600, 480:590])))[400, 530]


def test_pinhole_is_filled():
    pinhole = np.s_[398:402, 298:302]
    probability = create_probability(GARMENT) - create_probability(pinhole)

    assert enlarge_mask(clean_mask(probability))[pinhole].all()


def test_narrow_certain_gap_stays_open():
    probability = create_probability(GARMENT) - create_probability(np.s_[380:420, 297:303])

    assert not enlarge_mask(clean_mask(smooth_doubtful_pixels(probability, sigma=1.6)))[CENTRE]


def test_doubtful_hole_is_filled():
    probability = create_probability(GARMENT) - 0.7 * create_probability(np.s_[300:500, 250:350])

    assert enlarge_mask(clean_mask(probability))[CENTRE]


def test_smoothing_closes_a_doubtful_slit():
    slit = np.s_[450:600, 297:303]
    probability = create_probability(GARMENT) - 0.55 * create_probability(slit)

    assert enlarge_mask(smooth_doubtful_pixels(probability, sigma=1.6))[450:590, 300].all()


def test_smoothing_keeps_a_certain_chain():
    probability = create_probability(GARMENT, np.s_[50:200, 297:303])

    assert enlarge_mask(smooth_doubtful_pixels(probability, sigma=1.6))[55:200, 300].all()


def test_faint_pole_beside_the_garment_is_cleared():
    probability = create_probability(GARMENT) + 0.3 * create_probability(np.s_[50:200, 290:310])

    assert not remove_faint_protrusions(probability)[:120].any()


def test_faint_recess_in_the_garment_is_not_cleared():
    probability = create_probability(GARMENT) - 0.7 * create_probability(np.s_[380:420, 150:190])

    assert (remove_faint_protrusions(probability) == probability).all()
