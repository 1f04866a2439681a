"""The training batches."""

from dataclasses import replace
from enum import StrEnum
from typing import NamedTuple

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from training.network.stages import BatchKind, BatchShape
from training.network.synthesis.garments import GarmentSampler
from training.network.synthesis.lookalikes import create_lookalike
from training.network.synthesis.samples import (
    Sample,
    render_close_up,
    render_empty_view,
    render_fabric_view,
    render_whole_view,
)

UNKNOWN_INDEX = -100
NECK_CROP_HEIGHT = 128


class Batch(NamedTuple):
    kind: BatchKind
    images: Tensor
    masks: Tensor
    hanger_masks: Tensor
    """Negative throughout for a sample whose hanger is unknown."""
    garment_indexes: Tensor
    view: Tensor
    category: Tensor
    colour: Tensor
    pattern: Tensor


def encode_classes(values: list[StrEnum | None]) -> Tensor:
    return torch.tensor([UNKNOWN_INDEX if value is None else list(type(value)).index(value) for value in values])


def crop_neck(rng: Generator, sample: Sample) -> Sample:
    _, garment_top, _, _ = cv2.boundingRect(sample.mask)
    top = np.clip(garment_top - rng.integers(35, 65), 0, len(sample.mask) - NECK_CROP_HEIGHT)
    rows = slice(top, top + NECK_CROP_HEIGHT)
    hanger_mask = None if sample.hanger_mask is None else sample.hanger_mask[rows]
    return replace(sample, pixels=sample.pixels[rows], mask=sample.mask[rows], hanger_mask=hanger_mask)


def encode_hanger_mask(sample: Sample) -> Tensor:
    if sample.hanger_mask is None:
        return -torch.ones(sample.mask.shape)
    return torch.from_numpy(sample.hanger_mask) / 255


def collate_samples(kind: BatchKind, samples: list[Sample], garment_indexes: list[int]) -> Batch:
    return Batch(
        kind=kind,
        images=torch.from_numpy(np.stack([sample.pixels for sample in samples])),
        masks=torch.from_numpy(np.stack([sample.mask for sample in samples])) / 255,
        hanger_masks=torch.stack([encode_hanger_mask(sample) for sample in samples]),
        garment_indexes=torch.tensor(garment_indexes),
        view=encode_classes([sample.view for sample in samples]),
        category=encode_classes([sample.attributes.category for sample in samples]),
        colour=encode_classes([sample.attributes.colour for sample in samples]),
        pattern=encode_classes([sample.attributes.pattern for sample in samples]),
    )


def sample_batch(rng: Generator, sampler: GarmentSampler, shape: BatchShape, lookalike_rate: float) -> Batch:
    sources = sampler.sources
    garments = [
        create_lookalike(rng, garment) if rng.random() < lookalike_rate else garment
        for garment in sampler.sample_garments(rng, shape.garment_count)
    ]
    if shape.kind is BatchKind.NECK:
        # A garment that lies flat in its own photo is moved to a new scene, where it gets a hanger.
        garments = [garment if garment.is_hanging else replace(garment, has_background=False) for garment in garments]
    samples = [render_whole_view(rng, garment, shape.size, sources) for garment in garments]
    for garment in garments[: shape.paired_count]:
        render_view = render_whole_view if rng.random() < 0.1 else render_close_up
        samples.append(render_view(rng, garment, shape.size, sources))
    for _ in range(shape.extra_count):
        render_extra = render_fabric_view if rng.random() < 0.4 else render_empty_view
        samples.append(render_extra(rng, shape.size, sources))
    if shape.kind is BatchKind.NECK:
        samples = [crop_neck(rng, sample) for sample in samples]
    garment_indexes = [*range(shape.garment_count), *range(shape.paired_count)]
    return collate_samples(shape.kind, samples, garment_indexes + [UNKNOWN_INDEX] * shape.extra_count)
