import numpy as np
import pytest

from ai.studio.safeguards import fill_unlikely_holes, protect_trims
from tests.ai.studio.scenes import CENTRE, GARMENT, create_pixels, create_probability, enlarge_mask, reduce_pixels

ROUND_HOLE, SLIT = np.s_[380:420, 280:320], np.s_[340:460, 297:303]
WALL, FOLD = (220, 215, 210), (30, 10, 10)


def is_hole_open(hole, colour, coarse_probability):
    pixels = create_pixels()
    pixels[hole] = colour
    garment, opening = create_probability(GARMENT), create_probability(hole)
    coarse = garment - (1 - coarse_probability) * opening
    return not enlarge_mask(fill_unlikely_holes(reduce_pixels(pixels), garment - opening, coarse))[CENTRE]


def test_long_lit_gap_stays_open():
    assert is_hole_open(SLIT, WALL, coarse_probability=0.7)


def test_round_hole_is_filled():
    assert not is_hole_open(ROUND_HOLE, WALL, coarse_probability=0.7)


def test_wide_slit_is_filled():
    assert not is_hole_open(np.s_[250:550, 285:315], WALL, coarse_probability=0.7)


def test_dark_slit_is_filled():
    assert not is_hole_open(SLIT, FOLD, coarse_probability=0.7)


def test_slit_that_the_garment_network_does_not_suspect_is_filled():
    assert not is_hole_open(SLIT, WALL, coarse_probability=0.97)


def test_hole_that_both_networks_find_stays_open():
    assert is_hole_open(ROUND_HOLE, FOLD, coarse_probability=0)


@pytest.mark.parametrize(("column", "expected"), [(97, 0.9), (102, 1), (192, 0.9)], ids=["rim", "trim", "middle"])
def test_only_the_band_inside_the_rim_becomes_certain(column, expected):
    assert protect_trims(0.9 * create_probability(GARMENT))[256, column] == pytest.approx(expected, abs=0.01)
