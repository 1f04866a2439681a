import numpy as np

from ai.studio.waistbands import straighten_waistband
from tests.ai.studio.scenes import GARMENT, create_probability, enlarge_mask

EVERYWHERE = np.ones((512, 384), bool)
STUB = np.s_[195:200, 200:225]


def straighten_mask(probability, is_near_hanger=EVERYWHERE):
    return enlarge_mask(straighten_waistband(probability, is_near_hanger))


def test_stub_of_a_clip_is_removed():
    assert not straighten_mask(create_probability(GARMENT, STUB))[STUB].any()


def test_notch_at_a_clip_is_filled():
    notch = np.s_[200:205, 280:305]

    assert straighten_mask(create_probability(GARMENT) - create_probability(notch))[201:205, 280:305].all()


def test_belt_loop_away_from_the_hanger_stays():
    assert straighten_mask(create_probability(GARMENT, STUB), is_near_hanger=~EVERYWHERE)[197, 212]


def test_strap_beside_the_hanger_stays():
    assert straighten_mask(create_probability(GARMENT, np.s_[100:200, 200:225]))[110:200, 212].all()


def test_gap_between_the_legs_stays_open():
    probability = create_probability(GARMENT) - create_probability(np.s_[350:600, 290:310])

    assert not straighten_mask(probability)[352:600, 300].any()
