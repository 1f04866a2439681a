import numpy as np

from ai.studio.gaps import open_gaps
from tests.ai.studio.scenes import (
    CENTRE,
    GARMENT,
    GREEN,
    RED,
    create_pixels,
    create_probability,
    enlarge_mask,
    reduce_pixels,
)

SLIT = np.s_[330:470, 295:305]
FOUND_PART = np.s_[330:350, 295:305]


def open_region(region, colour=GREEN, found_parts=(FOUND_PART,)):
    pixels = create_pixels()
    pixels[region] = colour
    probability = (
        create_probability(GARMENT) - 0.2 * create_probability(region) - 0.5 * create_probability(*found_parts)
    )
    return enlarge_mask(open_gaps(reduce_pixels(pixels), probability))


def test_gap_is_opened_along_its_whole_length():
    assert not open_region(SLIT)[335:465, 300].any()


def test_doubtful_fold_stays_closed():
    assert open_region(SLIT, colour=RED)[CENTRE]


def test_stripe_that_the_network_keeps_stays_closed():
    assert open_region(SLIT, found_parts=())[CENTRE]


def test_round_print_stays_closed():
    assert open_region(np.s_[330:430, 260:340])[CENTRE]
