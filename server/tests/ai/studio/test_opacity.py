import cv2
import numpy as np
import pytest
from PIL import Image
from scipy.special import expit

from ai.studio.opacity import compute_opacity, refine_mask
from tests.ai.studio.scenes import GARMENT, HEIGHT, RED, WIDTH, create_analysis, create_pixels, create_probability

WALL, SHADOW = (220, 215, 210), (110, 102, 98)


def create_wall_pixels():
    return create_pixels(background_colour=WALL)


def compute_refined_opacity(pixels, probability):
    """Blur `probability` as the garment network does, and refine it."""
    blurred = expit(cv2.GaussianBlur(16 * probability - 8, (0, 0), 2))
    refined = refine_mask(Image.fromarray(pixels), blurred, create_analysis().garment)
    return compute_opacity(refined, (WIDTH, HEIGHT))


@pytest.mark.parametrize("error", [-2, 0, 2])
def test_outline_moves_to_the_edge_in_the_photo(error):
    probability = create_probability(np.s_[200:600, 150 - error : 450 + error])

    opacity = compute_refined_opacity(create_wall_pixels(), probability)

    assert np.flatnonzero(opacity[400] > 127)[[0, -1]] == pytest.approx((150, 449), abs=1)


def test_corner_stays_sharp():
    assert compute_refined_opacity(create_wall_pixels(), create_probability(GARMENT))[202, 152] == 255


def test_shadow_that_the_mask_doubtfully_keeps_is_removed():
    shadow = np.s_[200:600, 142:150]
    pixels = create_wall_pixels()
    pixels[shadow] = SHADOW

    opacity = compute_refined_opacity(pixels, create_probability(GARMENT) + 0.55 * create_probability(shadow))

    assert opacity[400, 142:149].max() == 0


def test_narrow_gap_that_the_mask_doubtfully_closes_is_opened():
    gap = np.s_[350:600, 206:214]
    pixels = create_wall_pixels()
    pixels[gap] = WALL

    opacity = compute_refined_opacity(pixels, create_probability(GARMENT) - 0.5 * create_probability(gap))

    assert opacity[370:570, 208:212].max() == 0


@pytest.mark.parametrize("motif", [np.s_[300:400, 250:350], np.s_[200:600, 206:214]], ids=["print", "stripe"])
def test_certain_motif_in_the_colour_of_the_wall_stays_opaque(motif):
    pixels = create_wall_pixels()
    pixels[motif] = WALL

    assert compute_refined_opacity(pixels, create_probability(GARMENT))[206:594, 156:444].min() == 255


def test_thin_attached_part_is_kept():
    heel = np.s_[600:700, 420:434]
    pixels = create_wall_pixels()
    pixels[heel] = RED

    assert compute_refined_opacity(pixels, create_probability(GARMENT, heel))[600:690, 427].min() == 255


def test_garment_that_touches_the_frame_stays_opaque_up_to_it():
    sleeve = np.s_[250:330, :150]
    pixels = create_wall_pixels()
    pixels[sleeve] = RED

    assert compute_refined_opacity(pixels, create_probability(GARMENT, sleeve))[255:325, :150].min() == 255
