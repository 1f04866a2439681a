"""Renders the sample photos."""

import argparse
from fnmatch import fnmatch
from pathlib import Path

from tqdm import tqdm

from dev.sample_photos import SAMPLE_PHOTO_DIRECTORY
from dev.sample_photos.shots import encode_photo, plan_shots, render_shot


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.sample_photos", description=__doc__)
    parser.add_argument("pattern", nargs="?", default="*", help="file names to render, such as '*jeans*'")
    parser.add_argument("--output-directory", type=Path, default=SAMPLE_PHOTO_DIRECTORY)
    arguments = parser.parse_args()

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    for shot in tqdm([shot for shot in plan_shots() if fnmatch(shot.file_name, arguments.pattern)], unit="photo"):
        (arguments.output_directory / shot.file_name).write_bytes(encode_photo(render_shot(shot), shot.captured_at))


if __name__ == "__main__":
    main()
