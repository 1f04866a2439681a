import numpy as np
import pytest
from PIL import Image

from ai.results import StudioSkipReason
from ai.studio import rendering
from ai.studio.rendering import render_studio
from ai.taxonomy import Category, View
from tests.ai.studio.scenes import (
    BESIDE_GARMENT,
    CENTRE,
    GARMENT,
    HEIGHT,
    RED,
    WIDTH,
    WOOD,
    create_analysis,
    create_pixels,
    decode_result,
)

PHOTO = Image.fromarray(create_pixels())


def render_pixels(**colours):
    return decode_result(render_studio(Image.fromarray(create_pixels(**colours)), create_analysis())).astype(int)


def test_background_becomes_neutral():
    assert np.ptp(render_pixels()[BESIDE_GARMENT]) <= 2


def test_well_exposed_garment_keeps_its_colour():
    assert render_pixels()[CENTRE] == pytest.approx(RED, abs=2)


def test_photo_and_mask_keep_the_size_of_the_original():
    result = render_studio(PHOTO, create_analysis())

    assert decode_result(result).shape[1::-1] == result.mask.size == (WIDTH, HEIGHT)


def test_dark_photo_gets_brighter():
    assert render_pixels(garment_colour=(70, 70, 70), background_colour=(110, 105, 100))[CENTRE].min() >= 76


@pytest.mark.parametrize("level", [0, 120, 170, 190, 210, 230, 255])
def test_backdrop_contrasts_with_a_neutral_garment(level):
    pixels = render_pixels(garment_colour=(level, level, level))

    assert abs(pixels[CENTRE] - pixels[BESIDE_GARMENT]).min() >= 25


def test_piece_of_hanger_in_the_collar_is_removed():
    hanger = np.s_[120:203, 290:310]
    pixels = create_pixels()
    pixels[hanger] = WOOD

    result = render_studio(Image.fromarray(pixels), create_analysis(hanger=hanger))

    assert np.asarray(result.mask)[201, 300] == 0


@pytest.mark.parametrize(("category", "expected"), [(Category.BAG, 255), (Category.TOP, 0)])
def test_only_the_strap_of_a_bag_is_joined_across_its_hook(category, expected):
    strap_halves = (np.s_[60:200, 280:290], np.s_[60:200, 310:320])

    result = render_studio(PHOTO, create_analysis(regions=(GARMENT, *strap_halves), category=category))

    assert np.asarray(result.mask)[66, 300] == expected


@pytest.mark.parametrize("view", [View.LABEL, View.DETAIL])
def test_close_up_is_skipped(view):
    result = render_studio(PHOTO, create_analysis(view=view))

    assert (result.jpeg, result.skip_reason, result.mask) == (None, StudioSkipReason.NOT_WHOLE_VIEW, None)


def test_doubtful_close_up_is_skipped_with_its_mask():
    result = render_studio(PHOTO, create_analysis(view=View.DETAIL, view_probability=0.6))

    assert (result.skip_reason, result.mask.size) == (StudioSkipReason.NOT_WHOLE_VIEW, PHOTO.size)


def test_garment_that_continues_beyond_the_frame_is_skipped():
    result = render_studio(PHOTO, create_analysis(regions=[np.s_[200:, 100:500]]))

    assert result.skip_reason is StudioSkipReason.NOT_WHOLE_VIEW


def test_photo_without_a_garment_is_skipped():
    assert render_studio(PHOTO, create_analysis(has_garment=False)).skip_reason is StudioSkipReason.NO_GARMENT


def test_shape_guard_refuses_an_uncertain_mask():
    result = render_studio(PHOTO, create_analysis(mask_uncertainty=0.2))

    assert (result.jpeg, result.skip_reason) == (None, StudioSkipReason.SHAPE_GUARD)


def test_shape_guard_refuses_an_empty_mask():
    assert render_studio(PHOTO, create_analysis(regions=())).skip_reason is StudioSkipReason.SHAPE_GUARD


def test_shape_guard_refuses_a_mask_that_severs_a_heel():
    heel = np.s_[615:700, 420:440]

    assert render_studio(PHOTO, create_analysis(regions=(GARMENT, heel))).skip_reason is StudioSkipReason.SHAPE_GUARD


def test_shape_guard_ignores_a_speck_far_from_the_garment():
    door_hook = np.s_[0:50, 280:320]

    assert render_studio(PHOTO, create_analysis(regions=(GARMENT, door_hook))).skip_reason is None


def test_refused_whole_view_still_has_a_mask():
    assert np.asarray(render_studio(PHOTO, create_analysis(mask_uncertainty=0.2)).mask)[CENTRE] == 255


def test_colour_guard_refuses_a_changed_colour(monkeypatch):
    monkeypatch.setattr(rendering, "choose_gain", lambda *_: 2.0)

    result = render_studio(PHOTO, create_analysis())

    assert (result.jpeg, result.skip_reason) == (None, StudioSkipReason.COLOUR_GUARD)


def test_hanger_that_is_kept_on_trousers_is_not_straightened():
    hanger = np.s_[120:300, 290:310]
    pixels = create_pixels()
    pixels[hanger] = WOOD

    result = render_studio(Image.fromarray(pixels), create_analysis(hanger=hanger, category=Category.TROUSERS))

    assert np.asarray(result.mask)[123:300, 300].min() == 255
