import cv2
import numpy as np

from ai.studio.matting import SCALE
from ai.studio.straps import join_strap
from tests.ai.studio.scenes import GARMENT, create_probability, enlarge_mask

STRAP_HALVES = (np.s_[60:200, 280:290], np.s_[60:200, 310:320])
PROBABILITY = cv2.resize(create_probability(GARMENT, *STRAP_HALVES), None, fx=SCALE, fy=SCALE)


def test_strap_is_joined_across_its_hook():
    assert enlarge_mask(join_strap(PROBABILITY))[65, 285:315].all()


def test_gap_below_the_hook_stays_open():
    assert not enlarge_mask(join_strap(PROBABILITY))[100, 300]
