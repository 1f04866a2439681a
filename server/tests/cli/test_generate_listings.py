import json
import shutil
import subprocess
import sys
from decimal import Decimal
from pathlib import Path

import pytest
from django.core.management import CommandError, call_command
from PIL import Image

from cli.management.commands.generate_listings import Command
from tests.support.sample_photos import list_sample_photos

MANAGE_PATH = Path(__file__).parents[2] / "manage.py"


def create_batch_directory(directory, paths):
    directory.mkdir(parents=True)
    for path in paths:
        shutil.copy(path, directory)
    return directory


def read_listings(output_directory):
    return json.loads((output_directory / "listings.json").read_bytes())


@pytest.fixture
def generate_listings(tmp_path):
    def run_command(*arguments):
        call_command(Command(), *arguments, output_directory=tmp_path / "output")
        return read_listings(tmp_path / "output")

    return run_command


@pytest.fixture(scope="module")
def output_directory(tmp_path_factory):
    """The output for the sample photos, from a process without environment variables."""
    directory = tmp_path_factory.mktemp("command")
    batch_directory = create_batch_directory(directory / "spring", list_sample_photos())
    command = [
        sys.executable,
        MANAGE_PATH,
        "generate_listings",
        batch_directory,
        "--output-directory",
        directory / "output",
    ]
    subprocess.run(command, env={}, check=True)
    return directory / "output"


@pytest.fixture(scope="module")
def sample_listings(output_directory):
    return read_listings(output_directory)


def test_each_garment_gets_one_listing_with_its_front_back_and_label(sample_listings):
    expected = [[path.name for path in list_sample_photos(name)] for name in ("jumper", "jeans", "t-shirt", "dress")]

    assert [[photo["fileName"] for photo in listing["photos"]] for listing in sample_listings] == expected


def test_listing_states_what_the_photos_show(sample_listings):
    expected = {
        "batchName": "spring",
        "language": "en",
        "brand": "Alderwick",
        "size": "M",
        "fibres": {"wool": 100},
        "category": "sweater",
        "condition": "good",
        "currency": "EUR",
    }

    assert {key: sample_listings[0][key] for key in expected} == expected


def test_description_includes_the_composition(sample_listings):
    assert "98% cotton, 2% elastane" in sample_listings[1]["description"]


def test_prices_are_ascending_strings_with_two_decimals(sample_listings):
    prices = [sample_listings[0][key] for key in ("priceQuick", "priceFair", "priceMax")]

    assert prices == [f"{price:.2f}" for price in sorted(map(Decimal, prices))]


def test_whole_view_gets_a_studio_photo_and_a_greyscale_mask_of_its_size(sample_listings, output_directory):
    cover = sample_listings[0]["photos"][0]

    studio, mask = (Image.open(output_directory / cover[key]) for key in ("studioFile", "maskFile"))
    assert (studio.size, mask.size, mask.mode) == ((1200, 1600), (1200, 1600), "L")


def test_label_gets_no_studio_photo(sample_listings):
    assert sample_listings[0]["photos"][-1] == {
        "fileName": "03-jumper-label.jpg",
        "view": "label",
        "studioFile": None,
        "maskFile": None,
        "studioSkipReason": "notWholeView",
    }


def test_skip_grouping_makes_a_directory_one_item_with_its_cover_first(tmp_path, generate_listings):
    paths = list_sample_photos("jumper-label") + list_sample_photos("jeans-front") + list_sample_photos("dress-front")

    [listing] = generate_listings(
        create_batch_directory(tmp_path / "bundle", paths), "--skip-grouping", "--skip-studio"
    )

    assert [photo["view"] for photo in listing["photos"]] == ["whole", "whole", "label"]


def test_skip_studio_writes_no_image(tmp_path, generate_listings):
    generate_listings(create_batch_directory(tmp_path / "batch", list_sample_photos("jeans-front")), "--skip-studio")

    assert [path.name for path in (tmp_path / "output").iterdir()] == ["listings.json"]


def test_text_is_written_in_the_requested_language(tmp_path, generate_listings):
    directory = create_batch_directory(tmp_path / "batch", list_sample_photos("jumper-label"))

    [listing] = generate_listings(directory, "--language", "FR")

    assert "laine" in listing["description"]


def test_heic_file_named_jpg_is_read(tmp_path, generate_listings):
    directory = create_batch_directory(tmp_path / "batch", [])
    Image.open(*list_sample_photos("jumper-label")).save(
        directory / "IMG_1.jpg", "HEIF", enc_params={"preset": "ultrafast"}
    )

    [listing] = generate_listings(directory)

    assert listing["fibres"] == {"wool": 100}


def test_blank_photo_gets_no_text_and_no_prices(tmp_path, generate_listings):
    expected = dict.fromkeys(["title", "description", "priceQuick", "priceFair", "priceMax"]) | {"hashtags": []}
    directory = create_batch_directory(tmp_path / "batch", [])
    Image.new("RGB", (600, 800), "white").save(directory / "blank.jpg")

    [listing] = generate_listings(directory)

    assert {key: listing[key] for key in expected} == expected


def test_unreadable_file_is_named_and_left_out(tmp_path, generate_listings, capsys):
    directory = create_batch_directory(tmp_path / "batch", list_sample_photos("jumper-label"))
    (directory / "notes.jpg").write_text("not a photo")

    [listing] = generate_listings(directory)

    assert (len(listing["photos"]), "notes.jpg" in capsys.readouterr().err) == (1, True)


@pytest.mark.parametrize("options", [[], ["--skip-grouping"]])
def test_empty_directory_gives_no_listing(tmp_path, generate_listings, options):
    assert generate_listings(create_batch_directory(tmp_path / "batch", []), *options) == []


def test_missing_directory_is_an_error(tmp_path, generate_listings):
    with pytest.raises(CommandError, match="missing"):
        generate_listings(tmp_path / "missing")


def test_unsupported_language_is_an_error(tmp_path, generate_listings):
    with pytest.raises(CommandError, match="Unsupported language 'xx'"):
        generate_listings(tmp_path, "--language", "xx")


def test_batches_with_the_same_name_are_an_error(tmp_path, generate_listings):
    directories = [create_batch_directory(tmp_path / month / "photos", []) for month in ("may", "june")]

    with pytest.raises(CommandError, match="named 'photos'"):
        generate_listings(*directories)
