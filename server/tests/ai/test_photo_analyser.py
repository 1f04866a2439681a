from unittest.mock import patch

import numpy as np
import pytest
from PIL import Image

from ai.network.inference import GarmentNetwork
from ai.network.masks import encode_mask
from ai.ocr.boxes import Box
from ai.ocr.reader import TextReader
from ai.photo_analyser import PhotoAnalyser
from tests.support.sample_photos import list_sample_photos


@pytest.fixture(scope="module")
def photo_analyser():
    return PhotoAnalyser()


def find_searched_box(photo_analyser, photo_name, mask):
    """Return the `garment_box` that the OCR gets when the network's mask of a sample photo is `mask`."""
    image = Image.open(*list_sample_photos(photo_name)).resize((600, 800))
    garment = GarmentNetwork().analyse_garment(image).model_copy(update={"mask_png": encode_mask(mask)})
    with (
        patch.object(GarmentNetwork, "analyse_garment", return_value=garment),
        patch.object(TextReader, "read_lines", return_value=[]) as read_lines,
    ):
        photo_analyser.analyse_photo(image)
    _, garment_box = read_lines.call_args.args
    return garment_box


def create_mask(probability):
    mask = np.zeros((80, 60))
    mask[20:60, 10:40] = probability
    return mask


@pytest.mark.parametrize("probability", [1, 0.3])
def test_whole_view_is_searched_where_the_garment_may_be(photo_analyser, probability):
    assert find_searched_box(photo_analyser, "jumper-front", create_mask(probability)) == Box(250, 400, 300, 400)


def test_whole_view_with_an_empty_mask_is_searched_everywhere(photo_analyser):
    assert find_searched_box(photo_analyser, "jumper-front", create_mask(0)) is None


def test_close_up_is_searched_everywhere(photo_analyser):
    assert find_searched_box(photo_analyser, "jumper-label", create_mask(1)) is None
