"""Directories of photo files as batches."""

import re
from dataclasses import dataclass
from pathlib import Path

from ai.images import MAX_FILE_BYTES, DecodedPhoto, decode_photo


@dataclass(frozen=True)
class Batch:
    name: str
    paths: list[Path]


def list_batch(directory: Path) -> Batch:
    """List the files of `directory` by name, as a file manager does: without hidden files, and IMG_9 before IMG_10."""
    paths = [path for path in directory.iterdir() if path.is_file() and not path.name.startswith(".")]
    return Batch(directory.resolve().name, sorted(sorted(paths), key=_split_name))


def read_photo(path: Path) -> DecodedPhoto:
    with path.open("rb") as file:
        # One byte over the limit is enough for the rejection, so a long video is never loaded.
        return decode_photo(file.read(MAX_FILE_BYTES + 1))


def _split_name(path: Path) -> list[str | int]:
    return [int(part) if part.isdecimal() else part for part in re.split(r"(\d+)", path.stem.casefold())]
