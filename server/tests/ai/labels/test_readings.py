import subprocess
import sys

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ai.labels.readings import read_labels
from ai.results import LabelReadings
from tests.ai.labels.photos import create_photo, rotate_clockwise

LABEL_FRAGMENTS = st.sampled_from([*"WLMSx0123489%/-.,½² &", "EUR", "size", "cotton", "cm", "ans", "made in", "www."])
LINE_TEXTS = st.text(min_size=1, max_size=20) | st.lists(LABEL_FRAGMENTS, min_size=1, max_size=8).map("".join)


def test_photo_without_text_gives_no_readings():
    assert read_labels([create_photo()]) == LabelReadings()


def test_each_reading_names_its_photo():
    readings = read_labels([create_photo(), create_photo(("ZARA", 110), "M"), create_photo("100% COTTON")])

    assert (readings.brand.photo_index, readings.size.photo_index, readings.fibres.photo_index) == (1, 1, 2)


def test_region_is_a_crop_around_the_text():
    region = read_labels([create_photo("SIZE M")]).size.region

    assert 0.3 < region.left < 0.45 < 0.55 < region.left + region.width < 0.7
    assert 0.3 < region.top < 0.4 < 0.425 < region.top + region.height < 0.5


@pytest.mark.parametrize(("degrees", "expected"), [(0, 0), (30, 0), (-30, 0), (80, 1), (170, 2), (190, 2), (270, 3)])
def test_region_gives_the_nearest_quarter_turn_of_its_text(degrees, expected):
    photo = rotate_clockwise(create_photo("SIZE M"), degrees)

    assert read_labels([photo]).size.region.text_quarter_turns == expected


@settings(derandomize=True, deadline=None, max_examples=150)
@given(st.lists(LINE_TEXTS, max_size=5))
def test_any_text_gives_regions_inside_the_photo(rows):
    readings = read_labels([create_photo(*rows)])

    regions = [reading.region for reading in (readings.brand, readings.size, readings.fibres) if reading]
    assert all(0 <= region.left < region.left + region.width <= 1 for region in regions)


def test_label_reading_imports_no_image_library(pytestconfig):
    script = "import sys, ai.labels.readings; print({'cv2', 'onnxruntime'} & set(sys.modules))"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=pytestconfig.rootpath, text=True)

    assert output.strip() == "set()"
