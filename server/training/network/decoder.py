"""The mask decoders: a U-Net path from the context to a coarse mask, and from there to the input's resolution."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.network.context import CONTEXT_CHANNELS, Residual
from training.network.encoder import STAGE_CHANNELS

COARSE_STRIDE = 8
LEVEL_CHANNELS = (16, 32, 64, 112)
"""By stride: 2, 4, 8 and 16."""
MASK_CHANNELS = 2
"""The garment and its hanger."""
DETAIL_CHANNELS = 16
APPEARANCE_CHANNELS = 16
KEY_GRID_SIZE = (20, 18)


class DecoderLevel(nn.Module):
    """Doubles the resolution, and adds a map of that resolution."""

    def __init__(self, coarser_channels: int, skip_channels: int, channels: int, last_kernel_size: int = 3) -> None:
        super().__init__()
        self.enlarge = nn.Sequential(nn.Conv2d(coarser_channels, channels, 1), nn.Upsample(scale_factor=2))
        self.skip = nn.Conv2d(skip_channels, channels, 1)
        # The encoder's maps have a deviation of several units, and the decoder has no normalization.
        nn.init.normal_(self.skip.weight, std=0.2 / skip_channels**0.5)
        self.refine = Residual(
            nn.Conv2d(channels, channels, 3, padding=1),
            nn.LeakyReLU(0.1, inplace=True),
            nn.Conv2d(channels, channels, last_kernel_size, padding=last_kernel_size // 2),
        )

    def forward(self, coarser: Tensor, skip: Tensor) -> Tensor:
        return functional.leaky_relu(self.refine(self.enlarge(coarser) + self.skip(skip)), 0.1, inplace=True)


class CoarseDecoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.stride_16 = DecoderLevel(CONTEXT_CHANNELS, STAGE_CHANNELS[3], LEVEL_CHANNELS[3])
        self.stride_8 = DecoderLevel(LEVEL_CHANNELS[3], STAGE_CHANNELS[2], LEVEL_CHANNELS[2])
        self.output = nn.Conv2d(LEVEL_CHANNELS[2], MASK_CHANNELS, 1)

    def forward(self, context: Tensor, feature_maps: list[Tensor]) -> tuple[Tensor, Tensor]:
        """Return features and the masks' logits, both at COARSE_STRIDE. `feature_maps` start at the stride 2."""
        features = self.stride_8(self.stride_16(context, feature_maps[3]), feature_maps[2])
        return features, self.output(features)


def convert_to_tokens(features: Tensor) -> Tensor:
    """Return the shape (batch, 1, pixel, channel) that attention with one head takes."""
    return features.flatten(2).transpose(1, 2)[:, None].contiguous()


class AppearanceAttention(nn.Module):
    """Gives each pixel the coarse features of the pixels that look like it.

    A heel is too thin for the coarse mask but resembles its boot, and a rim of shadow resembles the rest of the shadow.
    """

    def __init__(self, input_channels: int) -> None:
        super().__init__()
        self.embed = nn.Sequential(
            nn.Conv2d(input_channels, 32, 1), nn.ReLU(inplace=True), nn.Conv2d(32, APPEARANCE_CHANNELS - 1, 1)
        )
        self.colour = nn.Conv2d(3, APPEARANCE_CHANNELS - 1, 1)
        nn.init.orthogonal_(self.colour.weight, gain=3)
        self.value = nn.Conv2d(LEVEL_CHANNELS[2], APPEARANCE_CHANNELS, 1)

    def forward(self, features: Tensor, log_colours: Tensor, coarse_features: Tensor) -> Tensor:
        appearance = self.embed(features) + self.colour(log_colours)
        samples = functional.interpolate(appearance, KEY_GRID_SIZE, mode="bilinear")
        values = functional.interpolate(self.value(coarse_features), KEY_GRID_SIZE, mode="bilinear")
        # With this last channel, the dot product is minus half the squared distance, plus a constant for each query.
        queries = torch.cat([appearance, torch.ones_like(appearance[:, :1])], dim=1)
        keys = torch.cat([samples, -(samples**2).sum(dim=1, keepdim=True) / 2], dim=1)
        output = functional.scaled_dot_product_attention(*map(convert_to_tokens, (queries, keys, values)), scale=1.0)
        return output[:, 0].transpose(1, 2).reshape_as(queries)


class FineDecoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.detail_stride_2 = nn.Sequential(nn.Conv2d(3, DETAIL_CHANNELS, 4, stride=2, padding=1), nn.ReLU())
        self.detail_stride_4 = nn.Sequential(nn.Conv2d(DETAIL_CHANNELS, DETAIL_CHANNELS, 2, stride=2), nn.ReLU())
        skip_channels = STAGE_CHANNELS[1] + DETAIL_CHANNELS
        self.attention = AppearanceAttention(skip_channels)
        self.stride_4 = DecoderLevel(LEVEL_CHANNELS[2], skip_channels + APPEARANCE_CHANNELS, LEVEL_CHANNELS[1])
        self.stride_2 = DecoderLevel(LEVEL_CHANNELS[1], DETAIL_CHANNELS, LEVEL_CHANNELS[0], last_kernel_size=1)
        self.output = nn.Sequential(nn.Conv2d(LEVEL_CHANNELS[0], 4 * MASK_CHANNELS, 1), nn.PixelShuffle(2))

    def forward(self, coarse_features: Tensor, feature_maps: list[Tensor], log_colours: Tensor) -> Tensor:
        """Return a correction to the coarse masks' logits, at the resolution of `log_colours`."""
        detail = self.detail_stride_2(log_colours)
        skip = torch.cat([feature_maps[1], self.detail_stride_4(detail)], dim=1)
        similar = self.attention(skip, functional.avg_pool2d(log_colours, 4), coarse_features)
        features = self.stride_4(coarse_features, torch.cat([skip, similar], dim=1))
        return self.output(self.stride_2(features, detail))
