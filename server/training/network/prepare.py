"""Write the masks and the reduced pictures that training reads."""

import argparse
import csv
from pathlib import Path

from PIL import Image, ImageOps
from tqdm import tqdm

from training.network.outlines import rasterize_outline, read_outlines

PICTURES_PATH = Path(__file__).with_name("pictures.csv")
MAX_PICTURE_SIZE = (560, 560)


def write_masks(dataset_directory: Path, mask_directory: Path) -> None:
    mask_directory.mkdir(parents=True, exist_ok=True)
    for image_id, outline in tqdm(read_outlines().items(), "Masks"):
        with Image.open(dataset_directory / "images" / f"{image_id}.jpg") as photo:
            mask = rasterize_outline(outline, photo.size)
        Image.fromarray(mask).save(mask_directory / f"{image_id}.png", compress_level=1)


def reduce_picture(path: Path) -> Image.Image:
    """Return the upright picture within MAX_PICTURE_SIZE, on white where it is transparent."""
    with Image.open(path) as original:
        original.thumbnail(MAX_PICTURE_SIZE, reducing_gap=1)
        picture = ImageOps.exif_transpose(original).convert("RGBA")
    return Image.alpha_composite(Image.new("RGBA", picture.size, "white"), picture).convert("RGB")


def write_pictures(repository_directory: Path, picture_directory: Path) -> None:
    with PICTURES_PATH.open() as file:
        rows = list(csv.DictReader(file))
    for index, row in enumerate(tqdm(rows, "Pictures")):
        output_path = picture_directory / row["use"] / f"{index}.jpg"
        output_path.parent.mkdir(parents=True, exist_ok=True)
        reduce_picture(repository_directory / row["repository"] / row["path"]).save(output_path, quality=95)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--dataset-directory", type=Path, required=True, help="holds images.csv and images/")
    parser.add_argument("--repository-directory", type=Path, required=True, help="holds a clone at each OWNER/NAME")
    parser.add_argument("--mask-directory", type=Path, required=True)
    parser.add_argument("--picture-directory", type=Path, required=True)
    arguments = parser.parse_args()
    write_masks(arguments.dataset_directory, arguments.mask_directory)
    write_pictures(arguments.repository_directory, arguments.picture_directory)


if __name__ == "__main__":
    main()
