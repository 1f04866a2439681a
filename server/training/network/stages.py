"""What the batches contain, in each stage of a run."""

from enum import Enum, auto
from typing import NamedTuple

from ai.network.arrays import Size


class BatchKind(Enum):
    FIRST_PASS = auto()
    """For the classes and the embedding. The fine decoder is skipped."""
    SECOND_PASS = auto()
    NECK = auto()
    """The top of each whole view. Most mask errors are at the hanger, and this part costs a third of the time."""


class BatchShape(NamedTuple):
    kind: BatchKind
    size: Size
    garment_count: int
    paired_count: int = 0
    """The number of garments that get a second photo, as positive pairs for the embedding."""
    extra_count: int = 0
    """The number of pictures that belong to none of the garments: no garment at all, or only a fabric."""
    hardest_count: int | None = None
    """When set, only this many samples are trained on: those with the worst masks."""


class Stage(NamedTuple):
    start_progress: float
    shapes: tuple[BatchShape, ...]
    """Each step draws one."""
    category_weight: float
    lookalike_rate: float


FIRST_PASS_SHAPES = (
    *[BatchShape(BatchKind.FIRST_PASS, (192, 256), garment_count=9, paired_count=6, extra_count=3)] * 3,
    BatchShape(BatchKind.FIRST_PASS, (224, 224), garment_count=9, paired_count=6, extra_count=3),
)
CATEGORY_SHAPES = (BatchShape(BatchKind.FIRST_PASS, (192, 256), garment_count=18),) * 2
SMALL_SHAPES = (
    *[BatchShape(BatchKind.SECOND_PASS, (192, 256), garment_count=9, paired_count=3, extra_count=1)] * 2,
    *[BatchShape(BatchKind.SECOND_PASS, (224, 288), garment_count=11)] * 4,
    BatchShape(BatchKind.NECK, (288, 384), garment_count=14),
)
MEDIUM_SHAPES = (
    BatchShape(BatchKind.SECOND_PASS, (192, 256), garment_count=8, paired_count=4, extra_count=1),
    *[BatchShape(BatchKind.SECOND_PASS, (288, 384), garment_count=7)] * 6,
    *[BatchShape(BatchKind.SECOND_PASS, (320, 320), garment_count=7)] * 2,
    *[BatchShape(BatchKind.NECK, (288, 384), garment_count=14)] * 2,
)
LARGE_SHAPES = (
    BatchShape(BatchKind.SECOND_PASS, (192, 256), garment_count=8, paired_count=4, extra_count=1),
    *[BatchShape(BatchKind.SECOND_PASS, (384, 512), garment_count=5)] * 2,
    BatchShape(BatchKind.SECOND_PASS, (192, 256), garment_count=24, hardest_count=10),
    *[BatchShape(BatchKind.SECOND_PASS, (288, 384), garment_count=18, hardest_count=6)] * 3,
    *[BatchShape(BatchKind.SECOND_PASS, (384, 512), garment_count=15, hardest_count=5)] * 3,
    BatchShape(BatchKind.SECOND_PASS, (448, 448), garment_count=12, hardest_count=4),
    *[BatchShape(BatchKind.NECK, (384, 512), garment_count=12)] * 3,
)
# Small pictures give more samples a minute. The last stage has the sizes of the passes of ai.network.inference.
STAGES = (
    Stage(0, FIRST_PASS_SHAPES + SMALL_SHAPES, category_weight=1, lookalike_rate=0),
    Stage(0.46, FIRST_PASS_SHAPES + CATEGORY_SHAPES + MEDIUM_SHAPES, category_weight=1.7, lookalike_rate=0.35),
    Stage(0.62, FIRST_PASS_SHAPES + CATEGORY_SHAPES + LARGE_SHAPES, category_weight=1.7, lookalike_rate=0.35),
)


def select_stage(progress: float) -> Stage:
    return next(stage for stage in reversed(STAGES) if progress >= stage.start_progress)
