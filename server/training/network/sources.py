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
FABRIC_DIRECTORY_NAMES = {
    Pattern.PLAIN: "solid",
    Pattern.STRIPED: "striped",
    Pattern.CHECKED: "checkered",
    Pattern.FLORAL: "floral",
    Pattern.DOTTED: "dotted",
    Pattern.PRINTED: "zig zag",
}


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
    has_background: bool = True


@dataclass(frozen=True)
class GarmentRecord:
    photo_path: Path
    mask_path: Path
    attributes: Attributes
    is_for_children: bool
    is_validation: bool

    def load_garment(self) -> Garment:
        return Garment(read_image(self.photo_path), read_image(self.mask_path, cv2.IMREAD_GRAYSCALE), self.attributes)


@dataclass(frozen=True)
class Sources:
    records: list[GarmentRecord]
    fabric_paths: dict[Pattern, list[Path]]
    negative_paths: list[Path]
    font_paths: list[Path]


def read_image(path: Path, flags: int = cv2.IMREAD_COLOR_RGB) -> Array:
    image = cv2.imread(str(path), flags)
    if image is None:
        raise ValueError(f"path={path} is not a readable image")
    return image


def list_records(dataset_directory: Path, mask_directory: Path) -> list[GarmentRecord]:
    """List the clothing dataset's photos that have a mask in `mask_directory`."""
    with LABELS_PATH.open() as file:
        attributes = {
            row["image"]: Attributes(
                Category(row["category"]) if row["category"] else None,
                Colour(row["colour"]) if row["colour"] else None,
                Pattern(row["pattern"]) if row["pattern"] else None,
            )
            for row in csv.DictReader(file)
        }
    with (dataset_directory / "images.csv").open() as file:
        rows = {row["image"]: row for row in csv.DictReader(file)}
    return [
        GarmentRecord(
            photo_path=dataset_directory / "images" / f"{mask_path.stem}.jpg",
            mask_path=mask_path,
            attributes=attributes.get(mask_path.stem, Attributes()),
            is_for_children=rows[mask_path.stem]["kids"] == "True",
            is_validation=int(rows[mask_path.stem]["sender_id"]) % VALIDATION_SENDER_MODULUS == 0,
        )
        for mask_path in sorted(mask_directory.glob("*.png"))
    ]


def list_fabrics(fabric_directory: Path) -> dict[Pattern, list[Path]]:
    return {
        pattern: sorted((fabric_directory / name).glob("*.png")) for pattern, name in FABRIC_DIRECTORY_NAMES.items()
    }
