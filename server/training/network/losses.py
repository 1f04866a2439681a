"""The loss of each output."""

import torch
from torch import Tensor
from torch.nn import functional

from ai.taxonomy import View
from training.network.batches import UNKNOWN_INDEX, Batch
from training.network.decoder import COARSE_STRIDE
from training.network.model import Outputs
from training.network.stages import BatchKind

MASK_WEIGHT = 12
AUXILIARY_WEIGHT = 0.3
"""Of the coarse mask, in a batch that also trains the fine one."""
EDGE_WEIGHT = 12
HANGER_WEIGHT = 10
OVERLAP_WEIGHT = 4
"""Of a hanger's few pixels in front of fabric."""
NEIGHBOURHOOD_PIXELS = 16
CLOSE_UP_WEIGHT = 0.25
"""A close-up shows little of the category and the colour, and its mask is never delivered."""
EMBEDDING_TEMPERATURE = 0.1
NECK_WEIGHT = 0.7
"""A neck crop is mostly outline, so its loss is larger than that of a whole view."""


def compute_mask_losses(logits: Tensor, targets: Tensor, weights: Tensor) -> Tensor:
    """Return each sample's soft IoU loss plus its weighted cross-entropy."""
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, targets, weights, reduction="none")
    probabilities = logits.sigmoid()
    union = torch.maximum(probabilities, targets).mean((1, 2))
    return cross_entropy.mean((1, 2)) + (probabilities - targets).abs().mean((1, 2)) / (union + 0.02)


def compute_fine_losses(logits: Tensor, targets: Tensor) -> Tensor:
    """Weight outlines, straps and gaps, but not the pixels on the outline itself, where the label is imprecise."""
    coarse = functional.avg_pool2d(targets[:, None], NEIGHBOURHOOD_PIXELS)
    neighbourhood = functional.interpolate(coarse, scale_factor=NEIGHBOURHOOD_PIXELS, mode="bilinear")[:, 0]
    label_certainty = (2 * functional.avg_pool2d(targets, 3, 1, 1, count_include_pad=False) - 1) ** 2
    return compute_mask_losses(logits, targets, 1 + EDGE_WEIGHT * (neighbourhood - targets).abs() * label_certainty)


def compute_coarse_losses(logits: Tensor, targets: Tensor) -> Tensor:
    return compute_mask_losses(logits, functional.avg_pool2d(targets, COARSE_STRIDE), torch.ones_like(logits))


def compute_hanger_losses(logits: Tensor, batch: Batch) -> Tensor:
    targets = batch.hanger_masks.clamp(min=0)
    weights = (batch.hanger_masks >= 0) * (1 + OVERLAP_WEIGHT * targets * batch.masks)
    return functional.binary_cross_entropy_with_logits(logits, targets, weights, reduction="none").mean((1, 2))


def compute_class_losses(logits: Tensor, targets: Tensor) -> Tensor:
    return functional.cross_entropy(logits, targets, ignore_index=UNKNOWN_INDEX, reduction="none", label_smoothing=0.03)


def compute_embedding_loss(embeddings: Tensor, garment_indexes: Tensor) -> Tensor:
    """InfoNCE: among the batch's photos, each one has to select the other photo of its garment."""
    is_self = torch.eye(len(embeddings), dtype=torch.bool)
    is_pair = (garment_indexes[:, None] == garment_indexes) & (garment_indexes != UNKNOWN_INDEX) & ~is_self
    similarities = (embeddings @ embeddings.T / EMBEDDING_TEMPERATURE).masked_fill(is_self, -torch.inf)
    return -similarities.log_softmax(dim=1).where(is_pair, 0).sum() / is_pair.sum().clamp(min=1)


def compute_losses(outputs: Outputs, batch: Batch, category_weight: float) -> dict[str, Tensor]:
    mask_losses = MASK_WEIGHT * compute_coarse_losses(outputs.coarse_mask, batch.masks)
    if batch.kind is not BatchKind.FIRST_PASS:
        mask_losses = AUXILIARY_WEIGHT * mask_losses + MASK_WEIGHT * compute_fine_losses(outputs.mask, batch.masks)
        mask_losses += HANGER_WEIGHT * compute_hanger_losses(outputs.hanger_mask, batch)
    if batch.kind is BatchKind.NECK:
        return {"mask": NECK_WEIGHT * mask_losses.mean()}
    weights = torch.where(batch.view == list(View).index(View.WHOLE), 1, CLOSE_UP_WEIGHT)
    has_garment = batch.view != UNKNOWN_INDEX
    return {
        "mask": (has_garment * weights * mask_losses).mean(),
        "has_garment": compute_class_losses(outputs.has_garment, has_garment.long()).mean(),
        "view": 0.5 * compute_class_losses(outputs.view, batch.view).mean(),
        "category": category_weight * (weights * compute_class_losses(outputs.category, batch.category)).mean(),
        "colour": 0.7 * (weights * compute_class_losses(outputs.colour, batch.colour)).mean(),
        "pattern": 0.5 * (weights * compute_class_losses(outputs.pattern, batch.pattern)).mean(),
        "embedding": 0.3 * compute_embedding_loss(outputs.embedding, batch.garment_indexes),
    }
