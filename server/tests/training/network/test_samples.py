import cv2
import numpy as np
import pytest
from PIL import ImageFont

from ai.network.masks import measure_iou
from ai.taxonomy import Category, Colour, Pattern, View
from training.network.sources import Attributes, GarmentRecord, Sources
from training.network.synthesis import camera
from training.network.synthesis.bags import render_bag
from training.network.synthesis.fabrics import add_panels, apply_pattern, recolour_garment
from training.network.synthesis.samples import render_close_up, render_empty_view, render_whole_view, warp_image

SIZE = (96, 128)


@pytest.fixture(params=range(6))
def rng(request):
    return np.random.default_rng(request.param)


@pytest.fixture(scope="module")
def sources(tmp_path_factory):
    directory = tmp_path_factory.mktemp("sources")
    photo_path, font_path = directory / "photo.png", directory / "font.ttf"
    cv2.imwrite(photo_path, np.pad(np.full((160, 100), 255, np.uint8), 50))
    font_path.write_bytes(ImageFont.load_default(10).font_bytes)
    attributes = Attributes(Category.DRESS, Colour.WHITE, Pattern.PLAIN)
    record = GarmentRecord(photo_path, photo_path, attributes, is_for_children=False, is_validation=False)
    return Sources([record], {pattern: [photo_path] for pattern in Pattern}, [photo_path], [font_path])


@pytest.fixture
def garment(sources):
    return sources.records[0].load_garment()


def test_whole_view_has_the_attributes_of_its_garment(rng, garment, sources):
    sample = render_whole_view(rng, garment, SIZE, sources)

    assert (sample.view, sample.attributes) == (View.WHOLE, garment.attributes)


def test_framed_photo_shows_nearly_all_of_the_garment(rng, garment):
    transform = camera.frame_photo(rng, garment.mask, SIZE, is_stretched=False)

    framed = warp_image(garment.mask, transform, SIZE)

    restored = cv2.warpAffine(framed, cv2.invertAffineTransform(transform), garment.mask.shape[::-1])
    assert measure_iou(restored > 127, garment.mask > 127) > 0.9


def test_close_up_shows_some_of_the_garment(rng, garment, sources):
    assert (render_close_up(rng, garment, SIZE, sources).mask > 127).mean() > 0.1


def test_empty_view_has_an_empty_mask(rng, sources):
    assert not render_empty_view(rng, SIZE, sources).mask.any()


def test_recoloured_garment_has_the_colour_of_its_label(rng, garment):
    red, green, blue = recolour_garment(rng, garment, Colour.RED).pixels[130, 100].tolist()

    assert red > 3 * max(green, blue)


def test_new_pattern_leaves_the_background_unchanged(rng, garment, sources):
    assert not apply_pattern(rng, garment, sources).pixels[garment.mask == 0].any()


def test_garment_with_panels_has_no_colour_label(rng, garment):
    assert add_panels(rng, garment).attributes.colour is None


def test_bag_and_its_straps_are_one_region(rng, garment):
    region_count, _ = cv2.connectedComponents(render_bag(rng, garment).mask)

    assert region_count - 1 == 1
