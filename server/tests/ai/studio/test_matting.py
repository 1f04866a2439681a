import numpy as np
from PIL import Image

from ai.studio.matting import compute_opacity
from tests.ai.studio.scenes import GARMENT, GREEN, RED, create_pixels, create_probability


def test_oversized_mask_keeps_no_background_along_its_sides():
    pixels = create_pixels()

    opacity = compute_opacity(Image.fromarray(pixels), create_probability(np.s_[198:602, 148:452]))

    assert opacity[400, (pixels[400] == GREEN).all(axis=1)].max() < 32


def test_shadow_inside_an_oversized_mask_is_removed():
    pixels = create_pixels(garment_colour=(15, 15, 25), background_colour=(220, 215, 210))
    pixels[200:600, 144:150] = (85, 65, 55)

    opacity = compute_opacity(Image.fromarray(pixels), create_probability(np.s_[200:600, 148:450]))

    assert opacity[400, 144:149].max() == 0


def test_trim_in_the_background_colour_is_kept():
    pixels = create_pixels()
    pixels[200:600, 150:155] = GREEN

    assert compute_opacity(Image.fromarray(pixels), create_probability(GARMENT))[400, 154] == 255


def test_garment_stays_opaque_up_to_its_outline():
    opacity = compute_opacity(Image.fromarray(create_pixels()), create_probability(GARMENT))

    assert opacity[203:597, 153:447].min() == 255


def test_thin_attached_part_is_kept():
    heel = np.s_[600:700, 420:434]
    pixels = create_pixels()
    pixels[heel] = RED

    assert compute_opacity(Image.fromarray(pixels), create_probability(GARMENT, heel))[600:690, 427].min() == 255


def test_print_in_the_background_colour_stays_opaque():
    motif = np.s_[300:400, 250:350]
    pixels = create_pixels()
    pixels[motif] = GREEN

    assert compute_opacity(Image.fromarray(pixels), create_probability(GARMENT))[motif].min() == 255
