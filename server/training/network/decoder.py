"""The mask decoder: self-attention over the whole photo, then a U-Net path back to the input's resolution."""

from itertools import pairwise

from torch import Tensor, nn
from torch.nn import functional

from training.network.encoder import FINAL_CHANNELS, STAGE_CHANNELS, build_convolution

CONTEXT_CHANNELS = 192
HEAD_COUNT = 6
LEVEL_CHANNELS = (16, 32, 64, 128, CONTEXT_CHANNELS)
"""By stride: 2, 4, 8, 16 and 32."""


def build_layer(input_channels: int, output_channels: int, kernel_size: int) -> nn.Sequential:
    return nn.Sequential(build_convolution(input_channels, output_channels, kernel_size), nn.ReLU(inplace=True))


class Residual(nn.Sequential):
    def forward(self, features: Tensor) -> Tensor:
        return features + super().forward(features)


class SelfAttention(nn.Module):
    """Unlike nn.MultiheadAttention, this exports to ONNX with a variable number of tokens."""

    def __init__(self) -> None:
        super().__init__()
        self.input = nn.Linear(CONTEXT_CHANNELS, 3 * CONTEXT_CHANNELS)
        self.output = nn.Linear(CONTEXT_CHANNELS, CONTEXT_CHANNELS)

    def forward(self, tokens: Tensor) -> Tensor:
        projections = self.input(tokens).reshape(tokens.shape[0], -1, 3, HEAD_COUNT, CONTEXT_CHANNELS // HEAD_COUNT)
        queries, keys, values = projections.permute(2, 0, 3, 1, 4).unbind()
        return self.output(functional.scaled_dot_product_attention(queries, keys, values).transpose(1, 2).flatten(2))


def build_transformer_block() -> nn.Sequential:
    channels = CONTEXT_CHANNELS
    return nn.Sequential(
        Residual(nn.LayerNorm(channels), SelfAttention()),
        Residual(
            nn.LayerNorm(channels), nn.Linear(channels, 3 * channels), nn.ReLU(), nn.Linear(3 * channels, channels)
        ),
    )


class ContextTransformer(nn.Module):
    """Relates distant regions: a pale patch is garment when the other sleeve has it too, and wall when the wall has."""

    def __init__(self) -> None:
        super().__init__()
        channels = CONTEXT_CHANNELS
        # The depthwise convolution encodes each token's position, at any input size.
        self.embed = nn.Sequential(
            build_convolution(FINAL_CHANNELS, channels),
            Residual(nn.Conv2d(channels, channels, 5, padding=2, groups=channels)),
        )
        self.blocks = nn.Sequential(build_transformer_block(), build_transformer_block(), nn.LayerNorm(channels))

    def forward(self, final_map: Tensor) -> Tensor:
        features = self.embed(final_map)
        return self.blocks(features.flatten(2).transpose(1, 2)).transpose(1, 2).reshape_as(features)


class DecoderLevel(nn.Module):
    """Doubles the resolution, and adds the encoder's map of that resolution."""

    def __init__(self, coarser_channels: int, skip_channels: int, channels: int) -> None:
        super().__init__()
        self.enlarge = nn.Sequential(build_convolution(coarser_channels, channels), nn.Upsample(scale_factor=2))
        self.skip = build_convolution(skip_channels, channels)
        self.refine = Residual(build_layer(channels, channels, 3), build_convolution(channels, channels, 3))

    def forward(self, coarser: Tensor, skip: Tensor) -> Tensor:
        return self.refine((self.enlarge(coarser) + self.skip(skip)).relu()).relu()


class MaskDecoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.levels = nn.ModuleList(
            DecoderLevel(coarser_channels, STAGE_CHANNELS[index], channels)
            for index, (channels, coarser_channels) in enumerate(pairwise(LEVEL_CHANNELS))
        )
        self.output = nn.Sequential(nn.Conv2d(LEVEL_CHANNELS[0], 4, 1), nn.PixelShuffle(2))

    def forward(self, context: Tensor, feature_maps: list[Tensor]) -> Tensor:
        """Return the mask's logits. `context` has the stride 32, and `feature_maps` the strides 2, 4, 8 and 16."""
        features = context
        for level, feature_map in reversed(list(zip(self.levels, feature_maps, strict=True))):
            features = level(features, feature_map)
        return self.output(features)
