import numpy as np
import pytest

from ai.studio.hangers import find_hanger_surroundings, harden_near_hanger, resolve_hanger
from tests.ai.studio.scenes import (
    GARMENT,
    GREEN,
    RED,
    WOOD,
    create_pixels,
    create_probability,
    enlarge_mask,
    reduce_pixels,
)

SHALLOW_HANGER = np.s_[120:203, 290:310]
DEEP_HANGER = np.s_[120:260, 260:340]
HOOK = np.s_[40:120, 297:303]


def resolve_mask(*hanger_parts, colour=WOOD, hanger_probability=None):
    pixels = create_pixels()
    for part in hanger_parts:
        pixels[part] = colour
    probability = create_probability(GARMENT)
    if hanger_probability is None:
        hanger_probability = create_probability(*hanger_parts)
    return enlarge_mask(resolve_hanger(reduce_pixels(pixels), probability, hanger_probability))


def test_hanger_that_hides_little_fabric_is_removed():
    assert not resolve_mask(SHALLOW_HANGER)[120:202, 292:308].any()


def test_fabric_beside_a_removed_hanger_is_kept():
    assert resolve_mask(SHALLOW_HANGER)[202:598, 152:286].all()


def test_part_that_the_network_doubts_is_removed_by_its_colour():
    hanger_probability = 0.3 * create_probability(SHALLOW_HANGER) + 0.6 * create_probability(np.s_[120:195, 290:310])

    assert not resolve_mask(SHALLOW_HANGER, hanger_probability=hanger_probability)[201, 300]


def test_hanger_that_hides_much_fabric_is_kept_whole():
    assert resolve_mask(DEEP_HANGER)[130:260, 262:338].all()


def test_kept_hanger_loses_its_hook():
    assert not resolve_mask(DEEP_HANGER, HOOK)[:110].any()


@pytest.mark.parametrize("part", [np.s_[240:248, 285:315], np.s_[170:212, 170:195]], ids=["bar", "clip"])
def test_small_part_in_front_of_fabric_leaves_no_hole(part):
    assert (resolve_mask(part) == enlarge_mask(create_probability(GARMENT))).all()


@pytest.mark.parametrize("colour", [GREEN, RED])
def test_hanger_without_a_colour_of_its_own_changes_nothing(colour):
    assert (resolve_mask(SHALLOW_HANGER, colour=colour) == enlarge_mask(create_probability(GARMENT))).all()


@pytest.mark.parametrize("parts", [(), (np.s_[:, :],)], ids=["empty", "full"])
def test_uniform_hanger_mask_changes_nothing(parts):
    assert (resolve_mask(*parts) == enlarge_mask(create_probability(GARMENT))).all()


@pytest.mark.parametrize(("row", "expected"), [(133, 1), (300, 0.7)], ids=["near", "far"])
def test_mask_becomes_certain_only_near_the_hanger(row, expected):
    is_near_hanger = find_hanger_surroundings(create_probability(SHALLOW_HANGER))

    hardened = harden_near_hanger(0.7 * create_probability(GARMENT), is_near_hanger)

    assert hardened[row, 192] == pytest.approx(expected, abs=0.01)
