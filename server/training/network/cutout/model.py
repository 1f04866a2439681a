"""Classifies the garment alone: cut out, enlarged to fill the frame, and with its contrast normalized.

Its errors differ from those of the main head, which sees the whole photo, so their average is better than either.
"""

import torch
from torch import Tensor, nn
from torch.nn import functional

from ai.taxonomy import Category
from training.network.encoder import FINAL_CHANNELS, Encoder
from training.network.model import pool_features

CUTOUT_WIDTH, CUTOUT_HEIGHT = 192, 224
FRAME_MARGIN_RATIO = 1.04
MIN_LINE_COVERAGE = 0.02
"""A row or column with less of the garment lies outside its bounds."""
BLACK_LEVEL = 6
MIN_CONTRAST = 0.12
"""Limits the amplification of a plain fabric's noise."""
BACKGROUND_VALUE = 2
BAND_ROWS = (slice(0, 3), slice(2, 5), slice(4, 7))
"""The neck, the middle and the hem are pooled separately."""


def measure_span(coverages: Tensor) -> tuple[Tensor, Tensor]:
    """Return the centre and the length, in pixels, of the lines whose `coverages` show the garment."""
    positions = torch.ones_like(coverages).cumsum(dim=1)
    is_covered = coverages >= coverages.amax(dim=1, keepdim=True).clamp(max=MIN_LINE_COVERAGE)
    start = positions.where(is_covered, torch.inf).amin(dim=1, keepdim=True) - 1
    stop = positions.where(is_covered, 0).amax(dim=1, keepdim=True)
    return (start + stop) / 2, stop - start


def crop_to_mask(layers: Tensor, masks: Tensor) -> Tensor:
    """Resample `layers` to the cut-out's size, around the bounds of `masks` and with their proportions."""
    (centre_x, width), (centre_y, height) = measure_span(masks.mean(dim=1)), measure_span(masks.mean(dim=2))
    step = FRAME_MARGIN_RATIO * torch.maximum(width / CUTOUT_WIDTH, height / CUTOUT_HEIGHT)
    columns = (centre_x + step * (torch.arange(CUTOUT_WIDTH) - CUTOUT_WIDTH / 2)) / masks.shape[2]
    rows = (centre_y + step * (torch.arange(CUTOUT_HEIGHT) - CUTOUT_HEIGHT / 2)) / masks.shape[1]
    grid = torch.stack(torch.broadcast_tensors(columns[:, None], rows[:, :, None]), dim=3)
    return functional.grid_sample(layers, 2 * grid - 1, align_corners=False)


def normalize_cutout(pixels: Tensor, masks: Tensor) -> Tensor:
    """Give every garment the same mean lightness and a similar contrast, so that black fabric shows its seams."""
    log_colours = (pixels + BLACK_LEVEL).log()
    lightness = log_colours.mean(dim=1, keepdim=True)
    centred = lightness - pool_features(lightness, masks)[:, :, None, None]
    contrast = pool_features(centred * centred, masks).sqrt()[:, :, None, None]
    normalized = 2 * (log_colours - lightness) + 0.9 * centred / (contrast + MIN_CONTRAST) - 0.3
    return (masks * normalized + (1 - masks) * BACKGROUND_VALUE).clamp(-3, 3)


class CutoutClassifier(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder = Encoder()
        self.head = nn.Sequential(nn.Dropout(0.3), nn.Linear(len(BAND_ROWS) * FINAL_CHANNELS, len(Category)))

    def forward(self, images: Tensor, masks: Tensor) -> Tensor:
        """`images` holds sRGB bytes with the shape (batch, height, width, 3), and `masks` its probabilities."""
        layers = crop_to_mask(torch.cat([images.permute(0, 3, 1, 2).float(), masks[:, None]], dim=1), masks)
        cutouts = normalize_cutout(layers[:, :3], layers[:, 3:]).contiguous(memory_format=torch.channels_last)
        final_map = self.encoder(cutouts)[-1]
        return self.head(torch.cat([final_map[:, :, rows].mean((2, 3)) for rows in BAND_ROWS], dim=1))
