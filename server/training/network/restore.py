"""Convert an exported network back into checkpoints, so that training can continue from the committed file."""

import argparse
from pathlib import Path

import onnx
import torch
from torch import Tensor, nn

from ai.network.inference import MODEL_PATH
from training.network.encoder import Encoder, NormalizedConvolution
from training.network.export import HALF_PRECISION_SUFFIX, ExportedModel


def list_node_constants(graph: onnx.GraphProto, scope: str, operator: str) -> list[list[Tensor]]:
    """Return the constant inputs of each `operator` node under `scope` that has any, in execution order."""
    tensors = read_initializers(graph)
    nodes = [node for node in graph.node if node.name.startswith(f"/{scope}/") and node.op_type == operator]
    constants = [[tensors[name] for name in node.input if name in tensors] for node in nodes]
    return list(filter(None, constants))


def read_initializers(graph: onnx.GraphProto) -> dict[str, Tensor]:
    return {
        tensor.name.removesuffix(HALF_PRECISION_SUFFIX): torch.tensor(onnx.numpy_helper.to_array(tensor)).float()
        for tensor in graph.initializer
    }


def restore_encoder(encoder: Encoder, constants: list[list[Tensor]], imagenet_checkpoint_path: Path) -> None:
    encoder.load_imagenet_parameters(imagenet_checkpoint_path)
    convolutions = [module for module in encoder.modules() if isinstance(module, NormalizedConvolution)]
    for convolution, (kernel, bias) in zip(convolutions, constants, strict=True):
        convolution.load_folded_parameters(kernel, bias)


@torch.no_grad()
def restore_model(network_path: Path, imagenet_checkpoint_path: Path) -> ExportedModel:
    graph = onnx.load(network_path).graph
    model = ExportedModel()
    # The exporter renames the parameters that it folds or transposes, so these are matched by their order.
    for name, encoder in (("garment", model.garment.encoder), ("cutout", model.cutout.encoder)):
        restore_encoder(encoder, list_node_constants(graph, f"{name}/encoder", "Conv"), imagenet_checkpoint_path)
    linear_layers = [module for module in model.garment.context.modules() if isinstance(module, nn.Linear)]
    for layer, (weight,) in zip(linear_layers, list_node_constants(graph, "garment/context", "MatMul"), strict=True):
        layer.weight.copy_(weight.T)
    model.load_state_dict(read_initializers(graph), strict=False)
    return model


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path, help="to write")
    parser.add_argument("cutout_checkpoint", type=Path, help="to write")
    parser.add_argument("--network", type=Path, default=MODEL_PATH)
    parser.add_argument("--imagenet-checkpoint", type=Path, required=True, help="has the normalization statistics")
    arguments = parser.parse_args()
    model = restore_model(arguments.network, arguments.imagenet_checkpoint)
    torch.save(model.garment.state_dict(), arguments.checkpoint)
    torch.save(model.cutout.state_dict(), arguments.cutout_checkpoint)


if __name__ == "__main__":
    main()
