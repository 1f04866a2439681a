import numpy as np
import pytest

from training.matting.mask_errors import halve_image, imitate_mask
from training.matting.samples import PATCH_SIZE, crop_real_photo, render_samples
from training.matting.scenes import Layer, Role, render_scene

WALL = np.full((96, 96, 3), 200, np.uint8)
FABRIC, BAR = np.s_[:, 48:], np.s_[40:56, 20:70]


def create_layer(region, role):
    opacity = np.zeros(WALL.shape[:2], np.float32)
    opacity[region] = 1
    return Layer(np.full(WALL.shape, 60, np.float32), opacity, np.zeros_like(opacity), role)


def test_shadow_is_not_labelled_as_garment(rng):
    fabric = create_layer(FABRIC, Role.GARMENT)

    assert (render_scene(rng, [fabric], WALL).opacity == fabric.opacity).all()


@pytest.mark.parametrize(("role", "expected"), [(Role.GARMENT, [1, 1]), (Role.CLIP, [0, 1]), (Role.BACKGROUND, [0, 0])])
def test_role_decides_the_label_of_a_bar_over_wall_and_over_fabric(rng, role, expected):
    scene = render_scene(rng, [create_layer(FABRIC, Role.GARMENT), create_layer(BAR, role)], WALL)

    assert scene.opacity[48, [30, 60]].tolist() == expected


def test_imitated_mask_agrees_with_most_of_the_label(rng):
    scene = render_scene(rng, [create_layer(FABRIC, Role.GARMENT)], WALL)

    assert ((imitate_mask(rng, scene) > 0.5) == (halve_image(scene.opacity) > 0.5)).mean() > 0.6


def test_outline_of_a_real_photo_is_not_labelled(rng, garment):
    sample = crop_real_photo(rng, garment)

    is_outline = np.diff(sample.opacity > 0.5, axis=1)
    assert not sample.is_labelled[:, 1:][is_outline].any()


def test_samples_have_finite_masks_at_half_the_size_of_the_patch(rng, garment, sources):
    masks = np.stack([sample.coarse_mask for sample in render_samples(rng, garment, sources)])

    assert np.isfinite(masks).all()
    assert masks.shape[1:] == (PATCH_SIZE[1] // 2, PATCH_SIZE[0] // 2)
