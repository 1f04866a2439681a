from functools import cache
from pathlib import Path

import numpy as np
import pytest
from PIL import Image, ImageDraw

from ai.analysis import GarmentAnalysis
from ai.network.inference import GarmentNetwork, compute_input_size
from ai.network.masks import decode_mask
from ai.taxonomy import Category, View

SAMPLE_DIRECTORY = Path(__file__).parents[4] / "dev" / "sample-photos"
GARMENT_NAMES = ["jumper", "jeans", "t-shirt", "dress"]

get_network = cache(GarmentNetwork)


@cache
def analyse_sample(name):
    (path,) = SAMPLE_DIRECTORY.glob(f"*-{name}.jpg")
    return get_network().analyse_garment(Image.open(path))


def measure_similarity(*names):
    return np.dot(*(analyse_sample(name).descriptors["embedding"] for name in names))


@pytest.mark.parametrize(
    ("photo_size", "expected"),
    [((1536, 2048), (192, 256)), ((2048, 1536), (256, 192)), ((640, 640), (224, 224)), ((2048, 1), (384, 128))],
)
def test_input_size_follows_the_proportions_of_the_photo(photo_size, expected):
    assert compute_input_size(photo_size, 192 * 256) == expected


@pytest.mark.parametrize("name", GARMENT_NAMES)
@pytest.mark.parametrize(("shot", "expected"), [("front", View.WHOLE), ("label", View.LABEL)])
def test_view_is_recognised(name, shot, expected):
    assert analyse_sample(f"{name}-{shot}").view is expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [("jumper", Category.SWEATER), ("jeans", Category.JEANS), ("t-shirt", Category.T_SHIRT), ("dress", Category.DRESS)],
)
def test_category_is_recognised(name, expected):
    probabilities = analyse_sample(f"{name}-front").category_probabilities

    assert max(probabilities, key=probabilities.get) is expected


@pytest.mark.parametrize("name", GARMENT_NAMES)
def test_embedding_of_a_label_photo_is_nearest_to_its_own_garment(name):
    nearest = max(GARMENT_NAMES, key=lambda other: measure_similarity(f"{name}-label", f"{other}-front"))

    assert nearest == name


def test_mask_covers_the_garment_and_not_the_background():
    probability = decode_mask(analyse_sample("jumper-front").mask_png)

    height, width = probability.shape
    assert (probability[height // 2, width // 2], probability[2, 2]) == pytest.approx((1, 0), abs=0.05)


@pytest.mark.parametrize(("name", "expected"), [("dress", True), ("t-shirt", False)])
def test_hanger_is_found_only_on_a_hanging_garment(name, expected):
    assert (decode_mask(analyse_sample(f"{name}-front").hanger_mask_png).max() > 0.5) == expected


@pytest.mark.parametrize("colour", ["white", "black", "grey", "red"])
def test_blank_photo_has_no_garment(colour):
    assert not get_network().analyse_garment(Image.new("RGB", (900, 1200), colour)).has_garment


def test_screenshot_has_no_garment():
    screenshot = Image.new("RGB", (750, 1600), "white")
    draw = ImageDraw.Draw(screenshot)
    draw.rectangle((0, 0, 750, 160), fill="steelblue")
    draw.multiline_text((40, 220), "Your parcel arrives on Monday\n" * 12, "black", font_size=44, spacing=40)

    assert not get_network().analyse_garment(screenshot).has_garment


@pytest.mark.parametrize("size", [(1, 1), (2048, 2), (3, 2048)])
def test_photo_of_extreme_size_is_analysed(size):
    assert not get_network().analyse_garment(Image.new("RGB", size, "white")).has_garment


def test_analysis_that_was_stored_without_a_hanger_mask_opens():
    stored = analyse_sample("jumper-front").model_dump_json(exclude={"hanger_mask_png"})

    assert GarmentAnalysis.model_validate_json(stored).hanger_mask_png is None


def test_analysis_survives_storage_as_json():
    analysis = analyse_sample("jumper-front")

    assert GarmentAnalysis.model_validate_json(analysis.model_dump_json()) == analysis
