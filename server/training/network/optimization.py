"""The training loop of one process. Processes train apart and average their parameters every few seconds."""

import time
from collections import defaultdict
from collections.abc import Iterator
from statistics import fmean

import torch
from torch import distributed, nn

from training.network.batches import Batch, BatchKind
from training.network.losses import compute_losses
from training.network.model import GarmentModel

LEARNING_RATE_RATIOS = {"encoder": 0.15, "decoder": 1}
DEFAULT_LEARNING_RATE_RATIO = 0.4
WARM_UP_STEP_COUNT = 20
ROUND_SECONDS = 6
"""Averaging gradients at every step would make all processes wait for the slowest batch."""
FROZEN_NORMALIZATION_PROGRESS = 0.7


def average_across_processes(tensors: list[torch.Tensor]) -> None:
    values = torch.cat([tensor.flatten() for tensor in tensors]) / distributed.get_world_size()
    distributed.all_reduce(values)
    for tensor, mean in zip(tensors, values.split([tensor.numel() for tensor in tensors]), strict=True):
        tensor.copy_(mean.view(tensor.shape))


class Trainer:
    def __init__(self, model: GarmentModel, learning_rate: float, duration_seconds: float) -> None:
        self.model = model
        self.duration_seconds = duration_seconds
        groups = [
            {
                "params": child.parameters(),
                "lr": learning_rate * LEARNING_RATE_RATIOS.get(name, DEFAULT_LEARNING_RATE_RATIO),
            }
            for name, child in model.named_children()
        ]
        self.optimizer = torch.optim.AdamW(groups, weight_decay=0.05, betas=(0.9, 0.99), fused=True)
        self.progress = 0.0
        self.scheduler = torch.optim.lr_scheduler.LambdaLR(
            self.optimizer, lambda step: min((step + 1) / WARM_UP_STEP_COUNT, 1 - self.progress)
        )
        self.start_time = time.monotonic()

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
        self._configure_normalization(batch.kind)
        losses = compute_losses(self.model(batch.images), batch)
        self.optimizer.zero_grad()
        torch.stack(list(losses.values())).sum().backward()
        nn.utils.clip_grad_norm_(self.model.parameters(), max_norm=5, foreach=True)
        self.optimizer.step()
        self.scheduler.step()
        return losses

    def _configure_normalization(self, kind: BatchKind) -> None:
        """Batch statistics differ by kind. Store those of the second pass, and at the end train all kinds on them."""
        for module in self.model.modules():
            if isinstance(module, nn.BatchNorm2d):
                module.momentum = 0.03 if kind is BatchKind.SECOND_PASS else 0
                if self.progress > FROZEN_NORMALIZATION_PROGRESS:
                    module.eval()
