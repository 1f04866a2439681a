"""The training inputs on disk."""

import csv
from dataclasses import dataclass
from pathlib import Path

import cv2

from ai.network.arrays import Array
from ai.taxonomy import Category, Colour, Pattern

LABELS_PATH = Path(__file__).with_name("garments.csv")
VALIDATION_SENDER_MODULUS = 16
"""A contributor whose id is a multiple of this is held out, since one contributor's photos resemble each other."""


@dataclass(frozen=True)
class Attributes:
    category: Category | None = None
    colour: Colour | None = None
    pattern: Pattern | None = None


@dataclass(frozen=True)
class Garment:
    pixels: Array
    mask: Array
    attributes: Attributes
    is_hanging: bool = False
    has_background: bool = True


@dataclass(frozen=True)
class GarmentRecord:
    photo_path: Path
    mask_path: Path
    attributes: Attributes
    is_hanging: bool
    is_for_children: bool
    is_validation: bool

    def load_garment(self) -> Garment:
        mask = read_image(self.mask_path, cv2.IMREAD_GRAYSCALE)
        return Garment(read_image(self.photo_path), mask, self.attributes, self.is_hanging)


@dataclass(frozen=True)
class Sources:
    records: list[GarmentRecord]
    background_paths: list[Path]
    fabric_paths: list[Path]
    negative_paths: list[Path]
    bag_paths: list[Path]
    shoe_paths: list[Path]
    font_paths: list[Path]


def read_image(path: Path, flags: int = cv2.IMREAD_COLOR_RGB) -> Array:
    image = cv2.imread(str(path), flags)
    if image is None:
        raise ValueError(f"path={path} is not a readable image")
    return image


def read_table(path: Path) -> dict[str, dict[str, str]]:
    """Return the rows of a CSV file by their `image` column."""
    with path.open() as file:
        return {row["image"]: row for row in csv.DictReader(file)}


def parse_attributes(row: dict[str, str]) -> Attributes:
    return Attributes(
        Category(row["category"]) if row["category"] else None,
        Colour(row["colour"]) if row["colour"] else None,
        Pattern(row["pattern"]) if row["pattern"] else None,
    )


def list_records(dataset_directory: Path, mask_directory: Path) -> list[GarmentRecord]:
    """List the labelled photos of the clothing dataset that have a mask in `mask_directory`."""
    dataset_rows = read_table(dataset_directory / "images.csv")
    records = [
        GarmentRecord(
            photo_path=dataset_directory / "images" / f"{image_id}.jpg",
            mask_path=mask_directory / f"{image_id}.png",
            attributes=parse_attributes(row),
            is_hanging=row["is_hanging"] == "1",
            is_for_children=dataset_rows[image_id]["kids"] == "True",
            is_validation=int(dataset_rows[image_id]["sender_id"]) % VALIDATION_SENDER_MODULUS == 0,
        )
        for image_id, row in read_table(LABELS_PATH).items()
    ]
    return [record for record in records if record.mask_path.exists()]
