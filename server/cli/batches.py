"""Directories of photo files as batches."""

import os
import re
from dataclasses import dataclass
from pathlib import Path

from ai.images import MAX_FILE_BYTES, DecodedPhoto, PhotoError, PhotoErrorCode, decode_photo


@dataclass(frozen=True)
class Batch:
    name: str
    paths: list[Path]


def list_batch(directory: Path) -> Batch:
    """List the files of `directory` by name, as a file manager does: without hidden files, and IMG_9 before IMG_10."""
    paths = [path for path in directory.iterdir() if path.is_file() and not path.name.startswith(".")]
    return Batch(get_text_name(directory.resolve()), sorted(sorted(paths), key=_split_name))


def read_photo(path: Path) -> DecodedPhoto:
    try:
        with path.open("rb") as file:
            # One byte over the limit is enough for the rejection, so a long video is never loaded.
            content = file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise PhotoError(PhotoErrorCode.UNREADABLE, f"The file cannot be read: {error.strerror}.") from error
    return decode_photo(content)


def get_text_name(path: Path) -> str:
    """Return the name of `path` with an escape for each byte that is not UTF-8, which JSON cannot hold."""
    return os.fsencode(path.name).decode(errors="backslashreplace")


def _split_name(path: Path) -> list[str | int]:
    return [int(part) if part.isdecimal() else part for part in re.split(r"(\d+)", path.stem.casefold())]
