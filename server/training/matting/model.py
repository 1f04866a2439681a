"""The matting network: a small U-Net that compares each pixel with the garment and the background around it."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.network.context import Residual
from training.network.decoder import DecoderLevel
from training.network.model import convert_to_log_colours

LEVEL_CHANNELS = (16, 32, 48, 64)
"""By stride: 2, 4, 8 and 16."""
REFERENCE_STRIDE = 16
NEAR_WINDOW_CELLS = 3
FAR_WINDOW_CELLS = 13
"""Reaches across a sleeve, from a gap to the wall outside it."""
MAX_MASK_LOGIT = 6.2
"""That of the last step of a stored mask, which has 8 bits."""
MAX_PRIOR_LOGIT = 14
MAX_CORRECTION_LOGIT = 10
"""Below MAX_PRIOR_LOGIT: where the garment network is certain, a print of the wall's colour cannot become a hole."""


def pool_window(features: Tensor, cell_count: int) -> Tensor:
    columns = functional.avg_pool2d(features, (cell_count, 1), stride=1, padding=(cell_count // 2, 0))
    return functional.avg_pool2d(columns, (1, cell_count), stride=1, padding=(0, cell_count // 2))


def compute_local_mean(features: Tensor, weights: Tensor, stride: int) -> Tensor:
    """Return the weighted mean of `features` around each pixel. Where the near window is empty, the far one counts."""
    scale = REFERENCE_STRIDE // stride
    moments = torch.cat([functional.avg_pool2d(features * weights, scale), functional.avg_pool2d(weights, scale)], 1)
    moments = pool_window(moments, NEAR_WINDOW_CELLS) + 0.5 * pool_window(moments, FAR_WINDOW_CELLS)
    return functional.interpolate(moments[:, :-1] / (moments[:, -1:] + 1e-3), scale_factor=scale, mode="bilinear")


def subtract_references(features: Tensor, masks: Tensor, stride: int) -> Tensor:
    """Return the difference of `features` from the nearby garment's, and from the nearby background's."""
    return torch.cat([features - compute_local_mean(features, side**4, stride) for side in (masks, 1 - masks)], dim=1)


def build_encoder_level(input_channels: int, channels: int, block_count: int) -> nn.Sequential:
    level = nn.Sequential(nn.Conv2d(input_channels, channels, 3, stride=2, padding=1), nn.LeakyReLU(0.1))
    level.extend(
        Residual(nn.Conv2d(channels, channels, 3, padding=1), nn.LeakyReLU(0.1), nn.Conv2d(channels, channels, 1))
        for _ in range(block_count)
    )
    return level


class MattingModel(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        channels = LEVEL_CHANNELS
        self.detail = nn.Conv2d(3, channels[0], 4, stride=2, padding=1)
        self.colours = nn.Conv2d(7, channels[0], 1)
        self.stride_2 = nn.Sequential(nn.LeakyReLU(0.1), nn.Conv2d(channels[0], channels[0], 3, padding=1), nn.ReLU())
        self.stride_4 = build_encoder_level(channels[0], channels[1], block_count=1)
        self.appearance = nn.Conv2d(channels[1], channels[0], 1)
        self.contrast = nn.Conv2d(2 * channels[0], channels[1], 1)
        self.stride_8 = build_encoder_level(channels[1], channels[2], block_count=2)
        self.stride_16 = build_encoder_level(channels[2], channels[3], block_count=3)
        self.decoder_8 = DecoderLevel(channels[3], channels[2], channels[2])
        self.decoder_4 = DecoderLevel(channels[2], channels[1], channels[1])
        self.decoder_2 = DecoderLevel(channels[1], channels[0], channels[0], last_kernel_size=1)
        self.output = nn.Sequential(nn.Conv2d(channels[0], 4, 1), nn.PixelShuffle(2))

    def forward(self, images: Tensor, masks: Tensor) -> Tensor:
        """Return the garment's logits at the size of `images`, whose sides are multiples of 16.

        `images` holds sRGB bytes with the shape (batch, height, width, 3), and `masks` probabilities at half that size.
        """
        masks = masks[:, None]
        certainties = masks.logit(eps=1e-3).clamp(-MAX_MASK_LOGIT, MAX_MASK_LOGIT) / MAX_MASK_LOGIT
        log_colours = convert_to_log_colours(images)
        differences = subtract_references(functional.avg_pool2d(log_colours, 2), masks, stride=2)
        colours = torch.cat([differences, 2 * certainties], dim=1).contiguous(memory_format=torch.channels_last)
        features_2 = self.stride_2(self.detail(log_colours) + self.colours(colours))
        features_4 = self.stride_4(features_2)
        contrasts = subtract_references(self.appearance(features_4), functional.avg_pool2d(masks, 2), stride=4)
        features_4 = features_4 + self.contrast(contrasts.abs())
        features_8 = self.stride_8(features_4)
        decoded = self.decoder_4(self.decoder_8(self.stride_16(features_8), features_8), features_4)
        prior = functional.interpolate(MAX_PRIOR_LOGIT * certainties**3, scale_factor=2, mode="bilinear")
        return (prior + MAX_CORRECTION_LOGIT * self.output(self.decoder_2(decoded, features_2)).tanh())[:, 0]
