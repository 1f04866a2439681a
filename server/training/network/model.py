"""The garment network: one encoder, a mask decoder and heads on mask-weighted features."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from ai.taxonomy import Category, Colour, Pattern, View
from training.network.context import CONTEXT_CHANNELS, ContextTransformer
from training.network.decoder import COARSE_STRIDE, CoarseDecoder, FineDecoder
from training.network.encoder import FINAL_CHANNELS, STAGE_CHANNELS, Encoder

IMAGENET_MEAN = (123.7, 116.3, 103.5)
IMAGENET_DEVIATION = (58.4, 57.1, 57.4)
BLACK_LEVEL = 12
"""Added to each sRGB level before its logarithm, so that sensor noise is not amplified without limit."""
COLOUR_RATIO_SCALE = 5
PROPORTION_SCALE = 30
"""Gives the one log aspect ratio an influence like that of the hundreds of features beside it."""
COLOUR_CHANNELS = 48
HIDDEN_CHANNELS = 256
EMBEDDING_SIZE = 96


class Outputs(NamedTuple):
    """The masks and the classes are logits. The field names are the ONNX output names."""

    mask: Tensor
    hanger_mask: Tensor
    coarse_mask: Tensor
    has_garment: Tensor
    view: Tensor
    category: Tensor
    colour: Tensor
    pattern: Tensor
    embedding: Tensor
    features_stride_16: Tensor


def build_head(input_size: int, output_size: int) -> nn.Sequential:
    return nn.Sequential(
        nn.Linear(input_size, HIDDEN_CHANNELS),
        nn.LayerNorm(HIDDEN_CHANNELS),
        nn.ReLU(),
        nn.Linear(HIDDEN_CHANNELS, output_size),
    )


def convert_to_log_colours(images: Tensor) -> Tensor:
    """Return the logarithms of lightness and two colour ratios, which keep the detail of dark fabric and shadow."""
    red, green, blue = ((images.float() + BLACK_LEVEL) / 128).log().unbind(dim=3)
    channels = [2 * green, COLOUR_RATIO_SCALE * (red - green), COLOUR_RATIO_SCALE * (blue - green)]
    return torch.stack(channels, dim=3).permute(0, 3, 1, 2)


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


class GarmentModel(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.register_buffer("mean", torch.tensor(IMAGENET_MEAN)[:, None, None])
        self.register_buffer("deviation", torch.tensor(IMAGENET_DEVIATION)[:, None, None])
        self.encoder = Encoder()
        self.context = ContextTransformer()
        self.coarse_decoder = CoarseDecoder()
        self.fine_decoder = FineDecoder()
        # A learned colour histogram: the encoder's deep features are nearly invariant to colour.
        self.colour_bins = nn.Sequential(
            nn.AvgPool2d(1, stride=8),
            nn.Conv2d(6, COLOUR_CHANNELS, 1),
            nn.ReLU(),
            nn.Conv2d(COLOUR_CHANNELS, COLOUR_CHANNELS, 1),
            nn.ReLU(),
        )
        appearance_size = sum(STAGE_CHANNELS[1:]) + 2 * COLOUR_CHANNELS
        summary_size = FINAL_CHANNELS + CONTEXT_CHANNELS
        self.dropout = nn.Dropout(0.25)
        self.has_garment = nn.Linear(summary_size, 2)
        self.view = nn.Linear(summary_size, len(View))
        self.category = nn.Linear(summary_size, len(Category))
        self.category_layout = build_head(4 * STAGE_CHANNELS[-1] + 1, len(Category))
        self.pattern = nn.Linear(summary_size, len(Pattern))
        self.colour = build_head(appearance_size, len(Colour))
        self.embedding = build_head(appearance_size + summary_size, EMBEDDING_SIZE)

    def normalize_images(self, images: Tensor) -> Tensor:
        return (images.permute(0, 3, 1, 2).float() - self.mean) / self.deviation

    def forward(self, images: Tensor, is_mask_refined: bool = True) -> Outputs:
        """`images` holds sRGB bytes with the shape (batch, height, width, 3). Both sides are multiples of 32."""
        normalized = self.normalize_images(images)
        log_colours = convert_to_log_colours(images)
        *feature_maps, final_map = self.encoder(normalized)
        context = self.context(final_map)
        coarse_features, coarse_masks = self.coarse_decoder(context, feature_maps)
        masks = functional.interpolate(coarse_masks, scale_factor=COARSE_STRIDE, mode="bilinear")
        probability = masks[:, :1].detach().sigmoid()
        if is_mask_refined:
            masks = masks + self.fine_decoder(coarse_features, feature_maps, log_colours)

        weights = {4: functional.avg_pool2d(probability, 4)}
        for stride in (8, 16, 32):
            weights[stride] = functional.avg_pool2d(weights[stride // 2], 2)
        pooled = list(map(pool_features, feature_maps[1:], weights.values()))
        summary_map = torch.cat([final_map, context], dim=1)
        photo_summary = self.dropout(summary_map.mean((2, 3)))
        garment_summary = self.dropout(pool_features(summary_map, weights[32]))
        colour_bins = self.colour_bins(torch.cat([normalized, log_colours], dim=1))
        # The background's colours indicate the illuminant and the exposure.
        colours = [pool_features(colour_bins, weights[8]), pool_features(colour_bins, 1 - weights[8])]
        appearance = torch.cat([*pooled, *colours], dim=1)
        return Outputs(
            masks[:, 0],
            masks[:, 1],
            coarse_masks[:, 0],
            self.has_garment(photo_summary),
            self.view(photo_summary),
            self.category(garment_summary) + self.category_layout(describe_layout(feature_maps[-1], weights[32])),
            self.colour(appearance),
            self.pattern(garment_summary),
            functional.normalize(self.embedding(torch.cat([appearance, garment_summary], dim=1))),
            pooled[-2],
        )
