"""Train the garment network on the CPU. Start it with `torchrun --nproc-per-node CORES -m training.network.train`."""

import argparse
import math
import time
from collections import defaultdict
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import distributed
from torch.nn.parallel import DistributedDataParallel
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn
from torch.utils.data import DataLoader

from training.network.batches import BatchShape, BatchStream
from training.network.losses import compute_losses
from training.network.model import GarmentModel
from training.network.sources import Sources, list_fabrics, list_records
from training.network.synthesis.garments import GarmentSampler

SMALL_PORTRAIT = BatchShape((192, 256), garment_count=12, paired_count=6, negative_count=3)
SMALL_SQUARE = BatchShape((224, 224), garment_count=12, paired_count=6, negative_count=3)
LARGE_PORTRAIT = BatchShape((288, 384), garment_count=8, paired_count=1, negative_count=1)
LARGE_SQUARE = BatchShape((320, 320), garment_count=8, paired_count=1, negative_count=1)
SCHEDULES = {
    "small": (SMALL_PORTRAIT,) * 5 + (SMALL_SQUARE,),
    "mixed": (SMALL_PORTRAIT, LARGE_PORTRAIT, LARGE_PORTRAIT) * 3 + (SMALL_SQUARE, LARGE_SQUARE),
}
"""The batch shapes that the steps cycle through."""
ENCODER_LEARNING_RATE_RATIO = 0.25
WARM_UP_PROGRESS = 0.03
CHECKPOINT_INTERVAL_STEPS = 50


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--dataset-directory", type=Path, required=True, help="holds images.csv and images/")
    parser.add_argument("--mask-directory", type=Path, required=True, help="IMAGE_ID.png for each photo to train on")
    parser.add_argument("--fabric-directory", type=Path, required=True, help="a directory of close-ups per pattern")
    parser.add_argument("--negative-directory", type=Path, required=True, help="pictures without a garment")
    parser.add_argument("--font-directory", type=Path, required=True, help="fonts for the rendered labels")
    start = parser.add_mutually_exclusive_group(required=True)
    start.add_argument("--imagenet-checkpoint", type=Path, help="MobileNetV3-Large parameters to start from")
    start.add_argument("--checkpoint", type=Path, help="the output of an earlier run to continue from")
    parser.add_argument("--output", type=Path, required=True)
    parser.add_argument("--schedule", choices=SCHEDULES, required=True)
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--learning-rate", type=float, default=2e-3)
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def load_sources(arguments: argparse.Namespace) -> Sources:
    records = list_records(arguments.dataset_directory, arguments.mask_directory)
    return Sources(
        records=[record for record in records if not record.is_validation],
        fabric_paths=list_fabrics(arguments.fabric_directory),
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
    model.to(memory_format=torch.channels_last)
    return model


def build_optimizer(model: GarmentModel) -> torch.optim.Optimizer:
    new_parameters = [parameter for name, parameter in model.named_parameters() if not name.startswith("encoder")]
    groups = [
        {"params": model.encoder.parameters(), "ratio": ENCODER_LEARNING_RATE_RATIO},
        {"params": new_parameters, "ratio": 1},
    ]
    return torch.optim.AdamW(groups, weight_decay=0.05, betas=(0.9, 0.99), fused=True)


def measure_progress(start_time: float, minutes: float) -> float:
    """Return the elapsed share of the run by the first process's clock, so that all processes stop together."""
    progress = torch.tensor((time.monotonic() - start_time) / (60 * minutes))
    distributed.broadcast(progress, src=0)
    return float(progress)


def train_model(model: GarmentModel, sampler: GarmentSampler, arguments: argparse.Namespace) -> None:
    average = AveragedModel(model, multi_avg_fn=get_ema_multi_avg_fn(0.99), use_buffers=True)
    parallel_model = DistributedDataParallel(model, forward_sync_buffers=False, gradient_as_bucket_view=True)
    optimizer = build_optimizer(model)
    batches = iter(DataLoader(BatchStream(sampler, SCHEDULES[arguments.schedule]), batch_size=None, num_workers=1))
    recent_losses = defaultdict(list)
    start_time, step, progress = time.monotonic(), 0, 0.0
    while progress < 1:
        decay = min(1, progress / WARM_UP_PROGRESS) * math.cos(progress * math.pi / 2)
        for group in optimizer.param_groups:
            group["lr"] = arguments.learning_rate * group["ratio"] * decay
        batch = next(batches)
        losses = compute_losses(parallel_model(batch.images), batch)
        optimizer.zero_grad()
        torch.stack(list(losses.values())).sum().backward()
        optimizer.step()
        step, progress = step + 1, measure_progress(start_time, arguments.minutes)
        if distributed.get_rank() > 0:
            continue
        average.update_parameters(model)
        for name, loss in losses.items():
            recent_losses[name].append(loss.item())
        if step % CHECKPOINT_INTERVAL_STEPS == 0 or progress >= 1:
            summary = " ".join(f"{name}={np.mean(values):.3f}" for name, values in recent_losses.items())
            print(f"step={step} progress={progress:.0%} {summary}", flush=True)
            recent_losses.clear()
            torch.save(average.module.state_dict(), arguments.output)


def main() -> None:
    arguments = parse_arguments()
    distributed.init_process_group("gloo")
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    # Gradients of saturated pixels underflow, and arithmetic on denormal numbers is many times slower.
    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.seed)
    rng = np.random.default_rng([arguments.seed, distributed.get_rank()])
    train_model(load_model(arguments), GarmentSampler(load_sources(arguments), rng), arguments)
    distributed.destroy_process_group()


if __name__ == "__main__":
    main()
