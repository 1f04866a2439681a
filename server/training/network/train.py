"""Train the garment network on the CPU. Start it with `torchrun --nproc-per-node CORES -m training.network.train`."""

import argparse
from itertools import count
from pathlib import Path

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import distributed
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from training.network.batches import Batch, sample_batch
from training.network.mining import select_hardest_samples
from training.network.model import GarmentModel
from training.network.optimization import Trainer
from training.network.sources import Sources, list_records
from training.network.stages import select_stage
from training.network.synthesis.drawing import choose_one
from training.network.synthesis.garments import GarmentSampler

AVERAGE_DECAY = 0.92
"""The checkpoint is a moving average over about the last dozen rounds."""


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--dataset-directory", type=Path, required=True, help="holds images.csv and images/")
    parser.add_argument("--mask-directory", type=Path, required=True, help="IMAGE_ID.png for each photo to train on")
    parser.add_argument("--picture-directory", type=Path, required=True, help="as training.network.prepare writes it")
    parser.add_argument("--font-directory", type=Path, required=True, help="fonts for the rendered labels")
    start = parser.add_mutually_exclusive_group(required=True)
    start.add_argument("--imagenet-checkpoint", type=Path, help="MobileNetV3-Large parameters to start from")
    start.add_argument("--checkpoint", type=Path, help="the output of an interrupted run")
    parser.add_argument("--output", type=Path, required=True)
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--progress", type=float, default=0, help="the share of --minutes that --checkpoint has had")
    parser.add_argument("--learning-rate", type=float, default=6e-3)
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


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


def load_model(arguments: argparse.Namespace) -> GarmentModel:
    model = GarmentModel()
    if arguments.checkpoint:
        model.load_state_dict(torch.load(arguments.checkpoint))
    else:
        model.encoder.load_imagenet_parameters(arguments.imagenet_checkpoint)
    model.to(memory_format=torch.channels_last)
    return model


def create_batch(rng: Generator, sampler: GarmentSampler, trainer: Trainer) -> Batch:
    stage = select_stage(trainer.progress)
    shape = choose_one(rng, stage.shapes)
    batch = sample_batch(rng, sampler, shape, stage.lookalike_rate)
    return select_hardest_samples(trainer.model, batch, shape.hardest_count) if shape.hardest_count else batch


def train_model(arguments: argparse.Namespace) -> None:
    torch.manual_seed(arguments.seed)
    model = load_model(arguments)
    rng = np.random.default_rng([arguments.seed, distributed.get_rank()])
    sampler = GarmentSampler(load_sources(arguments))
    average = AveragedModel(model, multi_avg_fn=get_ema_multi_avg_fn(AVERAGE_DECAY))
    trainer = Trainer(model, arguments.learning_rate, 60 * arguments.minutes, arguments.progress)
    batches = (create_batch(rng, sampler, trainer) for _ in count())
    while trainer.progress < 1:
        losses = trainer.run_round(batches)
        if distributed.get_rank() == 0:
            average.update_parameters(model)
            torch.save(average.module.state_dict(), arguments.output)
            figures = [f"{name}={loss:.3f}" for name, loss in losses.items()]
            print(f"progress={trainer.progress:.0%} step_count={trainer.step_count}", *figures)


def main() -> None:
    arguments = parse_arguments()
    distributed.init_process_group("gloo")
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    # Gradients of saturated pixels underflow, and arithmetic on denormal numbers is many times slower.
    torch.set_flush_denormal(True)
    train_model(arguments)
    distributed.destroy_process_group()


if __name__ == "__main__":
    main()
