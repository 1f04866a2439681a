"""Hard example mining. The network soon segments most rendered scenes well, and learns little from those."""

import torch
from torch.nn import functional

from ai.network.inference import FIRST_PASS_PIXEL_COUNT, compute_input_size
from training.network.batches import Batch
from training.network.model import GarmentModel

ERROR_CELL_PIXELS = 4
ERROR_EXPONENT = 3
"""A cell that is wrong throughout then outweighs the many through which a slightly displaced outline runs."""


@torch.no_grad()
def select_hardest_samples(model: GarmentModel, batch: Batch, sample_count: int) -> Batch:
    """Return the `sample_count` samples whose masks a small pass predicts worst."""
    width, height = compute_input_size((batch.masks.shape[2], batch.masks.shape[1]), FIRST_PASS_PIXEL_COUNT)
    images = functional.interpolate(batch.images.permute(0, 3, 1, 2), (height, width), mode="bilinear", antialias=True)
    targets = functional.interpolate(batch.masks[:, None], (height, width), mode="bilinear")[:, 0]
    errors = (model(images.permute(0, 2, 3, 1)).mask.sigmoid() - targets).abs()
    scores = (functional.avg_pool2d(errors, ERROR_CELL_PIXELS) ** ERROR_EXPONENT).mean((1, 2))
    indexes = scores.topk(sample_count).indices
    return Batch(batch.kind, *(tensor[indexes] for tensor in batch[1:]))
