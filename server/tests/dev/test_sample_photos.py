import numpy as np
import pytest
from PIL import ExifTags, Image

from dev.sample_photos import SAMPLE_PHOTO_DIRECTORY
from dev.sample_photos.shots import plan_shots, render_shot

SHOTS = list(plan_shots())


def read_capture_time(path):
    with Image.open(path) as image:
        return image.getexif().get_ifd(ExifTags.IFD.Exif)[ExifTags.Base.DateTimeOriginal]


def test_the_committed_photos_are_the_planned_ones():
    assert sorted(path.name for path in SAMPLE_PHOTO_DIRECTORY.glob("*.jpg")) == [shot.file_name for shot in SHOTS]


def test_file_names_sort_in_capture_order():
    capture_times = [read_capture_time(path) for path in sorted(SAMPLE_PHOTO_DIRECTORY.glob("*.jpg"))]

    assert capture_times == sorted(set(capture_times))


def test_the_renderer_reproduces_a_committed_photo():
    with Image.open(SAMPLE_PHOTO_DIRECTORY / SHOTS[0].file_name) as committed:
        # Reducing both images averages the JPEG error away.
        difference = np.asarray(render_shot(SHOTS[0]).reduce(8), float) - np.asarray(committed.reduce(8), float)

    assert np.abs(difference).mean() == pytest.approx(0, abs=1.5)
