"""Train the garment network on the CPU. Start it with `torchrun --nproc-per-node CORES -m training.network.train`."""

import argparse
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import distributed
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from training.network.batches import generate_batches
from training.network.model import GarmentModel
from training.network.optimization import Trainer
from training.network.sources import Sources, list_records
from training.network.synthesis.garments import GarmentSampler

AVERAGE_DECAY = 0.92
"""The checkpoint is a moving average over about the last dozen rounds."""


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--dataset-directory", type=Path, required=True, help="holds images.csv and images/")
    parser.add_argument("--mask-directory", type=Path, required=True, help="IMAGE_ID.png for each photo to train on")
    parser.add_argument("--background-directory", type=Path, required=True, help="pictures of rooms and surfaces")
    parser.add_argument("--fabric-directory", type=Path, required=True, help="close-ups of fabrics and flowers")
    parser.add_argument("--negative-directory", type=Path, required=True, help="pictures without a garment")
    parser.add_argument("--font-directory", type=Path, required=True, help="fonts for the rendered labels")
    start = parser.add_mutually_exclusive_group(required=True)
    start.add_argument("--imagenet-checkpoint", type=Path, help="MobileNetV3-Large parameters to start from")
    start.add_argument("--checkpoint", type=Path, help="the output of an earlier run to continue from")
    parser.add_argument("--output", type=Path, required=True)
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--learning-rate", type=float, default=1.8e-3)
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def load_sources(arguments: argparse.Namespace) -> Sources:
    records = list_records(arguments.dataset_directory, arguments.mask_directory)
    return Sources(
        records=[record for record in records if not record.is_validation],
        background_paths=sorted(arguments.background_directory.iterdir()),
        fabric_paths=sorted(arguments.fabric_directory.iterdir()),
        negative_paths=sorted(arguments.negative_directory.iterdir()),
        font_paths=sorted(arguments.font_directory.iterdir()),
    )


def load_model(arguments: argparse.Namespace) -> GarmentModel:
    model = GarmentModel()
    if arguments.checkpoint:
        model.load_state_dict(torch.load(arguments.checkpoint))
    else:
        model.encoder.load_imagenet_parameters(arguments.imagenet_checkpoint)
    model.encoder.freeze_slow_layers()
    # Normalizing by a small batch's own statistics would remove its colours and disturb the ImageNet features.
    model.encoder.eval()
    model.colour_bins.eval()
    model.to(memory_format=torch.channels_last)
    return model


def train_model(arguments: argparse.Namespace) -> None:
    torch.manual_seed(arguments.seed)
    model = load_model(arguments)
    rng = np.random.default_rng([arguments.seed, distributed.get_rank()])
    batches = generate_batches(rng, GarmentSampler(load_sources(arguments)))
    average = AveragedModel(model, multi_avg_fn=get_ema_multi_avg_fn(AVERAGE_DECAY), use_buffers=True)
    trainer = Trainer(model, arguments.learning_rate, 60 * arguments.minutes)
    while trainer.progress < 1:
        losses = trainer.run_round(batches)
        if distributed.get_rank() == 0:
            average.update_parameters(model)
            torch.save(average.module.state_dict(), arguments.output)
            print(f"progress={trainer.progress:.0%}", *(f"{name}={loss:.3f}" for name, loss in losses.items()))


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
