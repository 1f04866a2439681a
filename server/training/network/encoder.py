"""MobileNetV3-Large (Howard et al., 2019), returning its feature map at every stride."""

from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional


class BlockShape(NamedTuple):
    kernel_size: int
    hidden_channels: int
    output_channels: int
    has_excitation: bool


STEM_CHANNELS = 16
FINAL_CHANNELS = 960
STAGES = (
    (BlockShape(3, 16, 16, False),),
    (BlockShape(3, 64, 24, False), BlockShape(3, 72, 24, False)),
    (BlockShape(5, 72, 40, True), BlockShape(5, 120, 40, True), BlockShape(5, 120, 40, True)),
    (
        BlockShape(3, 240, 80, False),
        BlockShape(3, 200, 80, False),
        BlockShape(3, 184, 80, False),
        BlockShape(3, 184, 80, False),
        BlockShape(3, 480, 112, True),
        BlockShape(3, 672, 112, True),
    ),
    (BlockShape(5, 672, 160, True), BlockShape(5, 960, 160, True), BlockShape(5, 960, 160, True)),
)
STAGE_CHANNELS = tuple(stage[-1].output_channels for stage in STAGES)
FIRST_HARDSWISH_STAGE_INDEX = 3
SLOW_LAYER_INTERVAL = 4


class NormalizedConvolution(nn.Module):
    """A convolution and a batch normalization that keeps its ImageNet statistics.

    A small batch's own statistics would remove its colours. Fixed ones can be folded into the kernel, which is faster.
    """

    def __init__(
        self, input_channels: int, output_channels: int, kernel_size: int = 1, stride: int = 1, groups: int = 1
    ) -> None:
        super().__init__()
        self.convolution = nn.Conv2d(
            input_channels, output_channels, kernel_size, stride, kernel_size // 2, groups=groups, bias=False
        )
        self.normalization = nn.BatchNorm2d(output_channels)

    def forward(self, features: Tensor) -> Tensor:
        convolution, normalization = self.convolution, self.normalization
        scale = self.compute_scale()
        kernel = convolution.weight * scale[:, None, None, None]
        bias = normalization.bias - normalization.running_mean * scale
        return functional.conv2d(
            features, kernel, bias, convolution.stride, convolution.padding, groups=convolution.groups
        )

    def compute_scale(self) -> Tensor:
        return self.normalization.weight / (self.normalization.running_var + self.normalization.eps).sqrt()

    def load_folded_parameters(self, kernel: Tensor, bias: Tensor) -> None:
        """Set the parameters from which `forward` computes `kernel` and `bias`."""
        scale = self.compute_scale()
        self.convolution.weight.copy_(kernel / scale[:, None, None, None])
        self.normalization.bias.copy_(bias + self.normalization.running_mean * scale)


class SqueezeExcitation(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        hidden_channels = (channels // 4 + 7) // 8 * 8
        self.gate = nn.Sequential(
            nn.Linear(channels, hidden_channels), nn.ReLU(), nn.Linear(hidden_channels, channels), nn.Hardsigmoid()
        )

    def forward(self, features: Tensor) -> Tensor:
        return features * self.gate(features.mean((2, 3)))[:, :, None, None]


class InvertedResidual(nn.Module):
    def __init__(self, input_channels: int, shape: BlockShape, stride: int, activation: nn.Module) -> None:
        super().__init__()
        hidden_channels = shape.hidden_channels
        self.layers = nn.Sequential()
        if hidden_channels != input_channels:
            self.layers.extend([NormalizedConvolution(input_channels, hidden_channels), activation])
        self.layers.append(
            NormalizedConvolution(hidden_channels, hidden_channels, shape.kernel_size, stride, groups=hidden_channels)
        )
        if shape.has_excitation:
            self.layers.append(SqueezeExcitation(hidden_channels))
        self.layers.extend([activation, NormalizedConvolution(hidden_channels, shape.output_channels)])
        self.has_shortcut = stride == 1 and input_channels == shape.output_channels

    def forward(self, features: Tensor) -> Tensor:
        output = self.layers(features)
        return features + output if self.has_shortcut else output


class Encoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.stem = nn.Sequential(NormalizedConvolution(3, STEM_CHANNELS, 3, stride=2), nn.Hardswish())
        self.stages = nn.ModuleList()
        channels = STEM_CHANNELS
        for stage_index, shapes in enumerate(STAGES):
            activation = nn.Hardswish() if stage_index >= FIRST_HARDSWISH_STAGE_INDEX else nn.ReLU(inplace=True)
            stage = nn.Sequential()
            for block_index, shape in enumerate(shapes):
                stride = 2 if stage_index > 0 and block_index == 0 else 1
                stage.append(InvertedResidual(channels, shape, stride, activation))
                channels = shape.output_channels
            self.stages.append(stage)
        self.stages.append(nn.Sequential(NormalizedConvolution(channels, FINAL_CHANNELS), nn.Hardswish()))

    def forward(self, images: Tensor) -> list[Tensor]:
        """Return the maps at strides 2, 4, 8, 16 and 32, then the final map of FINAL_CHANNELS at stride 32."""
        features = self.stem(images)
        feature_maps = []
        for stage in self.stages:
            features = stage(features)
            feature_maps.append(features)
        return feature_maps

    def schedule_slow_layers(self, step_count: int) -> None:
        """Freeze strides 2 and 4 and the depthwise convolutions in most steps: their gradients are slow on a CPU."""
        layers = [module for module in self.modules() if isinstance(module, NormalizedConvolution)]
        for layer in (self.stem, *self.stages[:2], *(layer for layer in layers if layer.convolution.groups > 1)):
            layer.requires_grad_(step_count % SLOW_LAYER_INTERVAL == 0)

    def load_imagenet_parameters(self, path: Path) -> None:
        """Load a checkpoint that has the same layers in the same order under other names."""
        checkpoint = torch.load(path, map_location="cpu")
        tensors = [tensor for name, tensor in checkpoint.items() if not name.startswith("classifier")]
        self.load_state_dict(dict(zip(self.state_dict(), tensors, strict=True)))
