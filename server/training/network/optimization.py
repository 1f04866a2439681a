"""The training loop of one process. Processes train apart and average their parameters every few seconds."""

import time
from collections import defaultdict
from collections.abc import Iterator
from statistics import fmean

import torch
from pytorch_optimizer import SOAP
from torch import distributed, nn

from training.network.batches import Batch
from training.network.losses import compute_losses
from training.network.model import GarmentModel
from training.network.stages import BatchKind, select_stage

LEARNING_RATE_RATIOS = {"encoder": 0.085, "coarse_decoder": 0.6, "fine_decoder": 1}
DEFAULT_LEARNING_RATE_RATIO = 0.35
WARM_UP_STEP_COUNT = 20
DECAY_SHARE = 0.8
"""The learning rate falls linearly to 0 over this last share of the run."""
ROUND_SECONDS = 6
"""Averaging gradients at every step would make all processes wait for the slowest batch."""
SLOW_LAYER_INTERVAL = 4
"""The slow layers are trained once in this many steps."""


def average_across_processes(tensors: list[torch.Tensor]) -> None:
    values = torch.cat([tensor.flatten() for tensor in tensors]) / distributed.get_world_size()
    distributed.all_reduce(values)
    for tensor, mean in zip(tensors, values.split([tensor.numel() for tensor in tensors]), strict=True):
        tensor.copy_(mean.view(tensor.shape))


class Trainer:
    def __init__(self, model: GarmentModel, learning_rate: float, duration_seconds: float, progress: float) -> None:
        self.model = model
        self.duration_seconds = duration_seconds
        groups = [
            {
                "params": child.parameters(),
                "lr": learning_rate * LEARNING_RATE_RATIOS.get(name, DEFAULT_LEARNING_RATE_RATIO),
            }
            for name, child in model.named_children()
        ]
        self.optimizer = SOAP(
            groups, betas=(0.9, 0.99), weight_decay=0.03, precondition_frequency=16, max_precondition_dim=200
        )
        self.slow_layers = model.encoder.list_slow_layers()
        self.step_count = 0
        self.progress = progress
        self.scheduler = torch.optim.lr_scheduler.LambdaLR(
            self.optimizer, lambda step: min((step + 1) / WARM_UP_STEP_COUNT, 1, (1 - self.progress) / DECAY_SHARE)
        )
        self.start_time = time.monotonic() - progress * duration_seconds

    def run_round(self, batches: Iterator[Batch]) -> dict[str, float]:
        """Train for ROUND_SECONDS, average the model with the other processes' models, and return the mean losses."""
        losses = defaultdict(list)
        end_time = time.monotonic() + ROUND_SECONDS
        while time.monotonic() < end_time:
            for name, loss in self._run_step(next(batches)).items():
                losses[name].append(loss.item())
        # The progress is averaged too, so that all processes stop after the same round.
        progress = torch.tensor((time.monotonic() - self.start_time) / self.duration_seconds)
        average_across_processes([progress, *filter(torch.is_floating_point, self.model.state_dict().values())])
        self.progress = float(progress)
        return {name: fmean(values) for name, values in losses.items()}

    def _run_step(self, batch: Batch) -> dict[str, torch.Tensor]:
        for layer in self.slow_layers:
            layer.requires_grad_(self.step_count % SLOW_LAYER_INTERVAL == 0)
        outputs = self.model(batch.images, is_mask_refined=batch.kind is not BatchKind.FIRST_PASS)
        losses = compute_losses(outputs, batch, select_stage(self.progress).category_weight)
        self.optimizer.zero_grad()
        torch.stack(list(losses.values())).sum().backward()
        nn.utils.clip_grad_norm_(self.model.parameters(), max_norm=5, foreach=True)
        self.optimizer.step()
        self.scheduler.step()
        self.step_count += 1
        return losses
