"""The command-line arguments that the training of each network takes."""

import argparse
from pathlib import Path

from training.network.sources import Sources, list_records


def create_argument_parser(description: str | None, learning_rate: float) -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("--dataset-directory", type=Path, required=True, help="holds images.csv and images/")
    parser.add_argument("--mask-directory", type=Path, required=True, help="IMAGE_ID.png for each photo to train on")
    parser.add_argument("--picture-directory", type=Path, required=True, help="as training.network.prepare writes it")
    parser.add_argument("--font-directory", type=Path, required=True, help="fonts for the rendered labels")
    parser.add_argument("--output", type=Path, required=True)
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--progress", type=float, default=0, help="the share of --minutes that --checkpoint has had")
    parser.add_argument("--learning-rate", type=float, default=learning_rate)
    parser.add_argument("--seed", type=int, default=0)
    return parser


def load_sources(arguments: argparse.Namespace) -> Sources:
    records = list_records(arguments.dataset_directory, arguments.mask_directory)
    return Sources(
        records=[record for record in records if not record.is_validation],
        background_paths=sorted(arguments.picture_directory.glob("background/*")),
        fabric_paths=sorted(arguments.picture_directory.glob("fabric/*")),
        negative_paths=sorted(arguments.picture_directory.glob("negative/*")),
        bag_paths=sorted(arguments.picture_directory.glob("bag/*")),
        shoe_paths=sorted(arguments.picture_directory.glob("shoe/*")),
        font_paths=sorted(arguments.font_directory.iterdir()),
    )
