from dataclasses import replace

import cv2
import numpy as np

from ai.taxonomy import Colour
from training.network.synthesis.fabrics import recolour_garment
from training.network.synthesis.lookalikes import desaturate_denim, shorten_dress, widen_legs


def test_desaturated_denim_is_grey(rng, garment):
    jeans = recolour_garment(rng, garment, Colour.BLUE)

    assert np.ptp(desaturate_denim(rng, jeans).pixels[130, 100]) == 0


def test_desaturated_denim_loses_its_colour_label(rng, garment):
    assert desaturate_denim(rng, garment).attributes.colour is None


def test_widened_legs_are_wider_than_the_waist(rng, garment):
    widths = (widen_legs(rng, garment).mask > 127).sum(axis=1)

    assert widths[200] > 1.2 * widths[60]


def test_long_dress_is_shortened(rng, garment):
    assert cv2.boundingRect(shorten_dress(rng, garment).mask)[3] < cv2.boundingRect(garment.mask)[3]


def test_short_dress_is_not_shortened(rng, garment):
    short_dress = replace(garment, pixels=garment.pixels[:170], mask=garment.mask[:170])

    assert shorten_dress(rng, short_dress) is short_dress
