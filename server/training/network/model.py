"""The garment network: one encoder, a mask decoder and heads on mask-weighted features."""

from itertools import pairwise
from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from ai.taxonomy import Category, Colour, Pattern, View
from training.network.encoder import FINAL_CHANNELS, STAGE_CHANNELS, Encoder, build_convolution

IMAGENET_MEAN = (123.7, 116.3, 103.5)
IMAGENET_DEVIATION = (58.4, 57.1, 57.4)
DECODER_CHANNELS = (16, 16, 32, 64, 96)
"""By stride: 2, 4, 8, 16 and 32."""
SKIP_SCALE = 0.3
"""The encoder's maps have a larger variance than the decoder's, and would dominate the sum."""
PROPORTION_SCALE = 30
"""Gives the one log aspect ratio an influence like that of the hundreds of features beside it."""
COLOUR_CHANNELS = 48
HIDDEN_CHANNELS = 256
EMBEDDING_SIZE = 96


class Outputs(NamedTuple):
    """The mask (at half the input's size) and the classes are logits. The field names are the ONNX output names."""

    mask: Tensor
    has_garment: Tensor
    view: Tensor
    category: Tensor
    colour: Tensor
    pattern: Tensor
    embedding: Tensor
    features_stride_16: Tensor


def build_layer(input_channels: int, output_channels: int, kernel_size: int) -> nn.Sequential:
    return nn.Sequential(build_convolution(input_channels, output_channels, kernel_size), nn.ReLU(inplace=True))


def build_head(input_size: int, output_size: int) -> nn.Sequential:
    return nn.Sequential(
        nn.Linear(input_size, HIDDEN_CHANNELS),
        nn.LayerNorm(HIDDEN_CHANNELS),
        nn.ReLU(),
        nn.Linear(HIDDEN_CHANNELS, output_size),
    )


def pool_features(features: Tensor, weights: Tensor) -> Tensor:
    return (features * weights).mean((2, 3)) / (weights.mean((2, 3)) + 1e-3)


def describe_layout(features: Tensor, weights: Tensor) -> Tensor:
    """Return the garment's proportions, and where on it each feature lies: plain pooling discards both."""
    ones = torch.ones_like(weights)
    moments, deviations = [], []
    for positions in (ones.cumsum(dim=2), ones.cumsum(dim=3)):
        offsets = positions - pool_features(positions, weights)[:, :, None, None]
        deviation = (pool_features(offsets**2, weights) + 0.1).sqrt()
        offsets = offsets / deviation[:, :, None, None]
        moments += [pool_features(features * basis, weights) for basis in (offsets, offsets**2 - 1)]
        deviations.append(deviation)
    return torch.cat([*moments, PROPORTION_SCALE * (deviations[0] / deviations[1]).log()], dim=1)


class MaskDecoder(nn.Module):
    """A U-Net decoder whose deepest level also receives the whole photo's mean features."""

    def __init__(self) -> None:
        super().__init__()
        deepest_channels = DECODER_CHANNELS[-1]
        self.context = nn.Conv2d(FINAL_CHANNELS, deepest_channels, 1)
        self.skips = nn.ModuleList(
            nn.Conv2d(stage_channels, channels, 1)
            for stage_channels, channels in zip(STAGE_CHANNELS, DECODER_CHANNELS, strict=True)
        )
        self.levels = nn.ModuleList(
            nn.Sequential(
                nn.ReLU(),
                build_layer(channels, channels, 3),
                nn.Conv2d(channels, finer_channels, 3, padding=1),
                nn.Upsample(scale_factor=2, mode="bilinear"),
            )
            for finer_channels, channels in pairwise(DECODER_CHANNELS)
        )
        self.output = nn.Sequential(nn.ReLU(), nn.Conv2d(DECODER_CHANNELS[0], 1, 3, padding=1))

    def forward(self, feature_maps: list[Tensor], photo_features: Tensor) -> Tensor:
        features = self.context(photo_features[:, :, None, None])
        levels = [self.output, *self.levels]
        for level, skip, feature_map in reversed(list(zip(levels, self.skips, feature_maps, strict=True))):
            features = level(torch.add(features, skip(feature_map), alpha=SKIP_SCALE))
        return features


class GarmentModel(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.register_buffer("mean", torch.tensor(IMAGENET_MEAN)[:, None, None])
        self.register_buffer("deviation", torch.tensor(IMAGENET_DEVIATION)[:, None, None])
        self.encoder = Encoder()
        self.decoder = MaskDecoder()
        # A learned colour histogram: the encoder's deep features are nearly invariant to colour.
        self.colour_bins = nn.Sequential(
            nn.AvgPool2d(2, stride=8),
            build_layer(3, COLOUR_CHANNELS, 1),
            build_layer(COLOUR_CHANNELS, COLOUR_CHANNELS, 1),
        )
        appearance_size = sum(STAGE_CHANNELS[1:]) + 2 * COLOUR_CHANNELS
        self.dropout = nn.Dropout(0.25)
        self.has_garment = nn.Linear(FINAL_CHANNELS, 2)
        self.view = nn.Linear(FINAL_CHANNELS, len(View))
        self.category = nn.Linear(FINAL_CHANNELS, len(Category))
        self.category_layout = build_head(4 * STAGE_CHANNELS[-1] + 1, len(Category))
        self.pattern = nn.Linear(FINAL_CHANNELS, len(Pattern))
        self.colour = build_head(appearance_size, len(Colour))
        self.embedding = build_head(appearance_size + FINAL_CHANNELS, EMBEDDING_SIZE)

    def forward(self, images: Tensor) -> Outputs:
        """`images` holds sRGB bytes with the shape (batch, height, width, 3). Both sides are multiples of 32."""
        normalized = (images.permute(0, 3, 1, 2).float() - self.mean) / self.deviation
        *feature_maps, final_map = self.encoder(normalized)
        photo_features = final_map.mean((2, 3))
        mask = self.decoder(feature_maps, photo_features)

        probability = mask.detach().sigmoid()
        weights = {stride: functional.avg_pool2d(probability, stride // 2) for stride in (4, 8, 16, 32)}
        pooled = list(map(pool_features, feature_maps[1:], weights.values()))
        garment_features = self.dropout(pool_features(final_map, weights[32]))
        colour_bins = self.colour_bins(normalized)
        # The background's colours indicate the illuminant and the exposure.
        colours = [pool_features(colour_bins, weights[8]), pool_features(colour_bins, 1 - weights[8])]
        appearance = torch.cat([*pooled, *colours], dim=1)
        return Outputs(
            mask[:, 0],
            self.has_garment(photo_features),
            self.view(self.dropout(photo_features)),
            self.category(garment_features) + self.category_layout(describe_layout(feature_maps[-1], weights[32])),
            self.colour(appearance),
            self.pattern(garment_features),
            functional.normalize(self.embedding(torch.cat([appearance, garment_features], dim=1))),
            pooled[-2],
        )
