"""The training loop of one process. Processes train apart and average their parameters every few seconds."""

import argparse
import time
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from statistics import fmean

import cv2
import numpy as np
import torch
from numpy.random import Generator
from pytorch_optimizer import SOAP
from torch import Tensor, distributed, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

WARM_UP_STEP_COUNT = 20
DECAY_SHARE = 0.8
"""The learning rate falls linearly to 0 over this last share of the run."""
ROUND_SECONDS = 6
"""Averaging gradients at every step would make all processes wait for the slowest batch."""
AVERAGE_DECAY = 0.92
"""The checkpoint is a moving average over about the last dozen rounds."""

StepLosses = Iterator[dict[str, Tensor]]
"""Each item is the result of a forward pass over a new batch."""


@contextmanager
def join_process_group(seed: int) -> Iterator[Generator]:
    """Yield this process's own random generator. All processes initialize a model with the same parameters."""
    distributed.init_process_group("gloo")
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    # Gradients of saturated pixels underflow, and arithmetic on denormal numbers is many times slower.
    torch.set_flush_denormal(True)
    torch.manual_seed(seed)
    yield np.random.default_rng([seed, distributed.get_rank()])
    distributed.destroy_process_group()


def average_across_processes(tensors: list[Tensor]) -> None:
    values = torch.cat([tensor.flatten() for tensor in tensors]) / distributed.get_world_size()
    distributed.all_reduce(values)
    for tensor, mean in zip(tensors, values.split([tensor.numel() for tensor in tensors]), strict=True):
        tensor.copy_(mean.view(tensor.shape))


class Trainer:
    def __init__(self, model: nn.Module, arguments: argparse.Namespace, learning_rate_ratios: dict[str, float]) -> None:
        """`learning_rate_ratios` scales the learning rate of the model's children that it names."""
        self.model = model.to(memory_format=torch.channels_last)
        self.duration_seconds = 60 * arguments.minutes
        self.output_path = arguments.output
        groups = [
            {"params": child.parameters(), "lr": arguments.learning_rate * learning_rate_ratios.get(name, 1)}
            for name, child in model.named_children()
        ]
        self.optimizer = SOAP(
            groups, betas=(0.9, 0.99), weight_decay=0.03, precondition_frequency=16, max_precondition_dim=200
        )
        self.step_count = 0
        self.progress: float = arguments.progress
        self.scheduler = torch.optim.lr_scheduler.LambdaLR(
            self.optimizer, lambda step: min((step + 1) / WARM_UP_STEP_COUNT, 1, (1 - self.progress) / DECAY_SHARE)
        )
        self.start_time = time.monotonic() - self.progress * self.duration_seconds

    def train_model(self, step_losses: StepLosses) -> None:
        average = AveragedModel(self.model, multi_avg_fn=get_ema_multi_avg_fn(AVERAGE_DECAY))
        while self.progress < 1:
            losses = self._run_round(step_losses)
            if distributed.get_rank() == 0:
                average.update_parameters(self.model)
                torch.save(average.module.state_dict(), self.output_path)
                figures = [f"{name}={loss:.3f}" for name, loss in losses.items()]
                print(f"progress={self.progress:.0%} step_count={self.step_count}", *figures)

    def _run_round(self, step_losses: StepLosses) -> dict[str, float]:
        """Train for ROUND_SECONDS, average the model with the other processes' models, and return the mean losses."""
        history = defaultdict(list)
        end_time = time.monotonic() + ROUND_SECONDS
        while time.monotonic() < end_time:
            losses = next(step_losses)
            self._run_step(torch.stack(list(losses.values())).sum())
            for name, loss in losses.items():
                history[name].append(loss.item())
        # The progress is averaged too, so that all processes stop after the same round.
        progress = torch.tensor((time.monotonic() - self.start_time) / self.duration_seconds)
        average_across_processes([progress, *filter(torch.is_floating_point, self.model.state_dict().values())])
        self.progress = float(progress)
        return {name: fmean(values) for name, values in history.items()}

    def _run_step(self, loss: Tensor) -> None:
        self.optimizer.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(self.model.parameters(), max_norm=5, foreach=True)
        self.optimizer.step()
        self.scheduler.step()
        self.step_count += 1
