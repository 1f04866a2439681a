"""Train the matting network on the CPU. Start it with `torchrun --nproc-per-node CORES -m training.matting.train`."""

from collections.abc import Iterator
from itertools import islice
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from training.matting.model import MattingModel
from training.matting.samples import Sample, generate_samples
from training.network.arguments import create_argument_parser, load_sources
from training.network.optimization import StepLosses, Trainer, join_process_group
from training.network.synthesis.garments import GarmentSampler

BATCH_SIZE = 6
LOSS_SCALE = 30
BACKGROUND_WEIGHT = 1.2
"""A rim of wall shows on the backdrop, while a missing rim of fabric does not."""
ROUGHNESS_WEIGHT = 4


def compute_losses(logits: Tensor, opacity: Tensor, is_labelled: Tensor) -> dict[str, Tensor]:
    weights = LOSS_SCALE * is_labelled * (opacity + BACKGROUND_WEIGHT * (1 - opacity))
    errors = weights * (logits.sigmoid() - opacity)
    return {
        "cross_entropy": functional.binary_cross_entropy_with_logits(logits, opacity, weights),
        "error": errors.abs().mean(),
        # A ragged outline looks worse than a smooth one with the same area of error.
        "roughness": ROUGHNESS_WEIGHT * (errors.diff(dim=1).abs().mean() + errors.diff(dim=2).abs().mean()),
    }


def generate_losses(model: MattingModel, samples: Iterator[Sample]) -> StepLosses:
    while batch := list(islice(samples, BATCH_SIZE)):
        images, masks, opacity, is_labelled = (torch.from_numpy(np.stack(field)) for field in zip(*batch, strict=True))
        yield compute_losses(model(images, masks), opacity, is_labelled)


def main() -> None:
    parser = create_argument_parser(__doc__, learning_rate=3e-3)
    parser.add_argument("--checkpoint", type=Path, help="the output of an interrupted run")
    arguments = parser.parse_args()
    with join_process_group(arguments.seed) as rng:
        model = MattingModel()
        if arguments.checkpoint:
            model.load_state_dict(torch.load(arguments.checkpoint))
        samples = generate_samples(rng, GarmentSampler(load_sources(arguments)))
        Trainer(model, arguments, learning_rate_ratios={}).train_model(generate_losses(model, samples))


if __name__ == "__main__":
    main()
