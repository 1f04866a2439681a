import cv2
import numpy as np
import pytest
from PIL import ImageFont

from ai.taxonomy import Category, Colour, Pattern
from training.network.sources import Attributes, GarmentRecord, Sources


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
    record = GarmentRecord(
        photo_path, photo_path, attributes, is_hanging=False, is_for_children=False, is_validation=False
    )
    catalogue_path = directory / "catalogue.png"
    cv2.imwrite(catalogue_path, 255 - cv2.imread(photo_path))
    return Sources(
        records=[record],
        background_paths=[photo_path],
        fabric_paths=[photo_path],
        negative_paths=[photo_path],
        bag_paths=[catalogue_path],
        shoe_paths=[catalogue_path],
        font_paths=[font_path],
    )


@pytest.fixture
def garment(sources):
    return sources.records[0].load_garment()
