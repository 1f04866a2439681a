import numpy as np
import pytest

from training.network.synthesis.drawing import create_canvas, create_mask
from training.network.synthesis.hangers import Hanger, draw_hanger

SIZE = (40, 40)
ABOVE_FABRIC, ON_FABRIC = (10, 20), (30, 20)


def draw_removable_mask(is_in_front=True, has_clips=False, is_clear=False):
    garment_opacity, mask = create_mask(SIZE), create_mask(SIZE)
    garment_opacity[20:] = 255
    mask[:, 15:25] = 255
    hanger = Hanger(create_canvas(SIZE, (0, 0, 0)), mask, mask * is_in_front, has_clips, is_clear)
    scene = create_canvas(SIZE, (200, 200, 200))
    _, removable_mask = draw_hanger(np.random.default_rng(0), scene, hanger, garment_opacity)
    return removable_mask


def test_arm_in_front_of_fabric_is_removable():
    assert draw_removable_mask()[ON_FABRIC] == 255


@pytest.mark.parametrize("properties", [{"is_in_front": False}, {"has_clips": True}, {"is_clear": True}])
def test_hanger_is_removable_only_above_the_fabric(properties):
    removable_mask = draw_removable_mask(**properties)

    assert (removable_mask[ABOVE_FABRIC], removable_mask[ON_FABRIC]) == (255, 0)
