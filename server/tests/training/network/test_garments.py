import cv2

from ai.taxonomy import Colour, Pattern
from training.network.synthesis.bags import render_bag
from training.network.synthesis.fabrics import recolour_garment
from training.network.synthesis.patterns import add_panels, add_print, add_stripes, crop_fabric
from training.network.synthesis.silhouettes import lower_neckline, open_sleeve_gaps


def test_recoloured_garment_has_the_colour_of_its_label(rng, garment):
    red, green, blue = recolour_garment(rng, garment, Colour.RED).pixels[130, 100].tolist()

    assert red > 3 * max(green, blue)


def test_new_pattern_leaves_the_background_unchanged(rng, garment):
    assert not add_print(rng, garment, Colour.RED).pixels[garment.mask == 0].any()


def test_garment_with_panels_has_no_colour_label(rng, garment):
    assert add_panels(rng, garment, donor=garment).attributes.colour is None


def test_bag_and_its_straps_are_one_region(rng, garment):
    region_count, _ = cv2.connectedComponents(render_bag(rng, garment).mask)

    assert region_count - 1 == 1


def test_striped_garment_is_named_by_its_stripe(rng, garment):
    attributes = add_stripes(rng, garment, Colour.RED).attributes

    assert (attributes.colour, attributes.pattern) == (Colour.RED, Pattern.STRIPED)


def test_fabric_crop_contains_no_background(garment):
    assert crop_fabric(garment).min() == 255


def test_lowered_neckline_keeps_both_shoulders(rng, garment):
    top_row = lower_neckline(rng, garment).mask[51]

    assert top_row[[55, 100, 144]].tolist() == [255, 0, 255]


def test_sleeve_gaps_remove_little_of_the_garment(rng, garment):
    assert 0.9 < open_sleeve_gaps(rng, garment).mask.sum() / garment.mask.sum() < 1
