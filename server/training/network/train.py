"""Train the garment network on the CPU. Start it with `torchrun --nproc-per-node CORES -m training.network.train`."""

import argparse
from pathlib import Path

import torch
from numpy.random import Generator

from training.network.arguments import create_argument_parser, load_sources
from training.network.batches import sample_batch
from training.network.losses import compute_losses
from training.network.mining import select_hardest_samples
from training.network.model import GarmentModel
from training.network.optimization import StepLosses, Trainer, join_process_group
from training.network.stages import BatchKind, select_stage
from training.network.synthesis.drawing import choose_one
from training.network.synthesis.garments import GarmentSampler

LEARNING_RATE_RATIOS = {"encoder": 0.243, "coarse_decoder": 1.71, "fine_decoder": 2.86}


def parse_arguments() -> argparse.Namespace:
    parser = create_argument_parser(__doc__, learning_rate=2.1e-3)
    start = parser.add_mutually_exclusive_group(required=True)
    start.add_argument("--imagenet-checkpoint", type=Path, help="MobileNetV3-Large parameters to start from")
    start.add_argument("--checkpoint", type=Path, help="the output of an interrupted run")
    return parser.parse_args()


def load_model(arguments: argparse.Namespace) -> GarmentModel:
    model = GarmentModel()
    if arguments.checkpoint:
        model.load_state_dict(torch.load(arguments.checkpoint))
    else:
        model.encoder.load_imagenet_parameters(arguments.imagenet_checkpoint)
    return model


def generate_losses(rng: Generator, sampler: GarmentSampler, model: GarmentModel, trainer: Trainer) -> StepLosses:
    while True:
        stage = select_stage(trainer.progress)
        shape = choose_one(rng, stage.shapes)
        batch = sample_batch(rng, sampler, shape, stage.lookalike_rate)
        if shape.hardest_count:
            batch = select_hardest_samples(model, batch, shape.hardest_count)
        model.encoder.schedule_slow_layers(trainer.step_count)
        outputs = model(batch.images, is_mask_refined=batch.kind is not BatchKind.FIRST_PASS)
        yield compute_losses(outputs, batch, stage.category_weight)


def main() -> None:
    arguments = parse_arguments()
    with join_process_group(arguments.seed) as rng:
        model, sampler = load_model(arguments), GarmentSampler(load_sources(arguments))
        trainer = Trainer(model, arguments, LEARNING_RATE_RATIOS)
        trainer.train_model(generate_losses(rng, sampler, model, trainer))


if __name__ == "__main__":
    main()
