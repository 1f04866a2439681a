"""Self-attention over the whole photo, at the encoder's largest stride."""

from torch import Tensor, nn
from torch.nn import functional

from training.network.encoder import FINAL_CHANNELS

CONTEXT_CHANNELS = 192
HEAD_COUNT = 6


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
            nn.Conv2d(FINAL_CHANNELS, channels, 1),
            Residual(nn.Conv2d(channels, channels, 5, padding=2, groups=channels)),
        )
        self.blocks = nn.Sequential(build_transformer_block(), build_transformer_block(), nn.LayerNorm(channels))

    def forward(self, final_map: Tensor) -> Tensor:
        features = self.embed(final_map)
        return self.blocks(features.flatten(2).transpose(1, 2)).transpose(1, 2).reshape_as(features)
