import cv2

from training.network.synthesis.catalogue import cut_out_item, sample_catalogue_bag, sample_catalogue_shoes


def test_cutout_contains_no_white_background(sources):
    pixels, mask = cut_out_item(sources.shoe_paths[0])

    assert pixels[mask > 0].max() == 0


def test_added_strap_is_attached_to_the_bag(rng, sources):
    region_count, _ = cv2.connectedComponents(sample_catalogue_bag(rng, sources).mask)

    assert region_count - 1 == 1


def test_shoes_always_get_a_new_background(rng, sources):
    assert not sample_catalogue_shoes(rng, sources).has_background
