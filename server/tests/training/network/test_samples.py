from dataclasses import replace

import cv2

from ai.network.masks import measure_iou
from ai.taxonomy import View
from training.network.synthesis import camera
from training.network.synthesis.composites import render_composite
from training.network.synthesis.samples import render_close_up, render_empty_view, render_fabric_view, render_whole_view

SIZE = (96, 128)


def test_whole_view_has_the_attributes_of_its_garment(rng, garment, sources):
    sample = render_whole_view(rng, garment, SIZE, sources)

    assert (sample.view, sample.attributes) == (View.WHOLE, garment.attributes)


def test_photo_with_a_real_hanger_has_no_hanger_mask(rng, garment, sources):
    assert render_whole_view(rng, replace(garment, is_hanging=True), SIZE, sources).hanger_mask is None


def test_framed_photo_shows_nearly_all_of_the_garment(rng, garment):
    transform = camera.frame_photo(rng, garment.mask, SIZE, is_stretched=False)

    framed = camera.warp_image(garment.mask, transform, SIZE)

    restored = cv2.warpAffine(framed, cv2.invertAffineTransform(transform), garment.mask.shape[::-1])
    assert measure_iou(restored > 127, garment.mask > 127) > 0.9


def test_close_up_shows_some_of_the_garment(rng, garment, sources):
    assert (render_close_up(rng, garment, SIZE, sources).mask > 127).mean() > 0.1


def test_fabric_view_counts_as_a_close_up_of_a_garment(rng, sources):
    assert render_fabric_view(rng, SIZE, sources).view in (View.DETAIL, View.LABEL)


def test_empty_view_has_an_empty_mask(rng, sources):
    assert not render_empty_view(rng, SIZE, sources).mask.any()


def test_hanger_is_never_labelled_as_garment(rng, garment, sources):
    transform = camera.frame_cutout(rng, garment.mask, SIZE)

    mask = render_composite(rng, garment, transform, SIZE, sources).garment_mask

    assert (mask <= cv2.warpAffine(garment.mask, transform, SIZE)).all()
