import os
from pathlib import Path

import pytest

from ai.images import PhotoError
from cli.batches import get_text_name, list_batch, read_photo


def test_files_are_listed_as_a_file_manager_lists_them(tmp_path):
    for name in ("IMG_10.jpg", "img_9.HEIC", ".DS_Store", "IMG_100.jpg", "2.png"):
        (tmp_path / name).touch()
    (tmp_path / "edited").mkdir()

    assert [path.name for path in list_batch(tmp_path).paths] == ["2.png", "img_9.HEIC", "IMG_10.jpg", "IMG_100.jpg"]


def test_file_that_cannot_be_opened_is_an_unreadable_photo(tmp_path):
    with pytest.raises(PhotoError, match="cannot be read"):
        read_photo(tmp_path / "deleted.jpg")


def test_name_that_is_not_utf_8_is_escaped():
    assert get_text_name(Path(os.fsdecode("café.jpg".encode("latin-1")))) == r"caf\xe9.jpg"
