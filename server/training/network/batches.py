"""Batches that hold two photos of some garments, so that the embedding has positive pairs."""

from collections.abc import Iterator, Sequence
from enum import StrEnum
from itertools import cycle
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor
from torch.utils.data import IterableDataset

from ai.network.arrays import Size
from training.network.synthesis.garments import GarmentSampler
from training.network.synthesis.samples import Sample, render_close_up, render_empty_view, render_whole_view

UNKNOWN_INDEX = -100


class BatchShape(NamedTuple):
    size: Size
    garment_count: int
    paired_count: int
    """The number of garments that get a second photo."""
    negative_count: int


class Batch(NamedTuple):
    images: Tensor
    masks: Tensor
    garment_indexes: Tensor
    view: Tensor
    category: Tensor
    colour: Tensor
    pattern: Tensor


def encode_classes(values: list[StrEnum | None]) -> Tensor:
    return torch.tensor([UNKNOWN_INDEX if value is None else list(type(value)).index(value) for value in values])


def collate_samples(samples: list[Sample], garment_indexes: list[int]) -> Batch:
    return Batch(
        images=torch.from_numpy(np.stack([sample.pixels for sample in samples])),
        masks=torch.from_numpy(np.stack([sample.mask for sample in samples])) / 255,
        garment_indexes=torch.tensor(garment_indexes),
        view=encode_classes([sample.view for sample in samples]),
        category=encode_classes([sample.attributes.category for sample in samples]),
        colour=encode_classes([sample.attributes.colour for sample in samples]),
        pattern=encode_classes([sample.attributes.pattern for sample in samples]),
    )


def sample_batch(sampler: GarmentSampler, shape: BatchShape) -> Batch:
    rng, sources = sampler.rng, sampler.sources
    garments = sampler.sample_garments(shape.garment_count)
    samples = [render_whole_view(rng, garment, shape.size, sources) for garment in garments]
    for garment in garments[: shape.paired_count]:
        render_view = render_whole_view if rng.random() < 0.1 else render_close_up
        samples.append(render_view(rng, garment, shape.size, sources))
    samples += [render_empty_view(rng, shape.size, sources) for _ in range(shape.negative_count)]
    garment_indexes = [*range(shape.garment_count), *range(shape.paired_count)]
    return collate_samples(samples, garment_indexes + [UNKNOWN_INDEX] * shape.negative_count)


class BatchStream(IterableDataset):
    """An endless stream of batches that cycles through `shapes`."""

    def __init__(self, sampler: GarmentSampler, shapes: Sequence[BatchShape]) -> None:
        self.sampler = sampler
        self.shapes = shapes

    def __iter__(self) -> Iterator[Batch]:
        return (sample_batch(self.sampler, shape) for shape in cycle(self.shapes))
