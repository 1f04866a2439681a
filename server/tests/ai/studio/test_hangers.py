import numpy as np
import pytest

from ai.studio.hangers import correct_hanging_point
from ai.taxonomy import Category
from tests.ai.studio.scenes import GARMENT, create_category_probabilities, create_probability, enlarge_mask

THIN_UPPER_PART = np.s_[120:200, 296:304]
STRAP_HALVES = (np.s_[60:200, 280:290], np.s_[60:200, 310:320])


def correct_mask(category, *regions):
    probability = create_probability(GARMENT, *regions)
    return enlarge_mask(correct_hanging_point(probability, create_category_probabilities(category)))


def test_wire_above_a_jacket_is_removed():
    assert not correct_mask(Category.JACKET, THIN_UPPER_PART)[:190].any()


def test_jacket_keeps_its_shoulders():
    assert correct_mask(Category.JACKET, THIN_UPPER_PART)[202, 155:445].all()


@pytest.mark.parametrize("category", [Category.TOP, Category.DRESS, Category.BAG])
def test_strap_is_kept(category):
    assert correct_mask(category, THIN_UPPER_PART)[125:200, 300].all()


def test_cord_below_a_jacket_is_kept():
    assert correct_mask(Category.JACKET, np.s_[600:700, 296:304])[600:695, 300].all()


def test_strip_of_sleeve_at_the_top_edge_is_kept():
    assert correct_mask(Category.SWEATER, np.s_[0:6, 150:450])[2, 300]


def test_bag_strap_is_joined_across_its_hook():
    assert correct_mask(Category.BAG, *STRAP_HALVES)[65, 285:315].all()


def test_gap_below_the_hook_stays_open():
    assert not correct_mask(Category.BAG, *STRAP_HALVES)[100, 300]
