"""Convert an exported network back into a checkpoint, so that training can continue from the committed file."""

import argparse
from pathlib import Path

import onnx
import torch
from torch import Tensor, nn

from ai.network.inference import MODEL_PATH
from training.network.encoder import NormalizedConvolution
from training.network.model import GarmentModel


def list_node_constants(graph: onnx.GraphProto, scope: str, operator: str) -> list[list[Tensor]]:
    """Return the constant inputs of each `operator` node under `scope` that has any, in execution order."""
    tensors = read_initializers(graph)
    nodes = [node for node in graph.node if node.name.startswith(f"/{scope}/") and node.op_type == operator]
    constants = [[tensors[name] for name in node.input if name in tensors] for node in nodes]
    return list(filter(None, constants))


def read_initializers(graph: onnx.GraphProto) -> dict[str, Tensor]:
    return {tensor.name: torch.tensor(onnx.numpy_helper.to_array(tensor)) for tensor in graph.initializer}


@torch.no_grad()
def restore_model(network_path: Path, imagenet_checkpoint_path: Path) -> GarmentModel:
    graph = onnx.load(network_path).graph
    model = GarmentModel()
    model.encoder.load_imagenet_parameters(imagenet_checkpoint_path)
    model.load_state_dict(read_initializers(graph), strict=False)
    # The exporter renames the parameters that it folds or transposes, so these are matched by their order.
    convolutions = [module for module in model.encoder.modules() if isinstance(module, NormalizedConvolution)]
    for convolution, (kernel, bias) in zip(convolutions, list_node_constants(graph, "encoder", "Conv"), strict=True):
        convolution.load_folded_parameters(kernel, bias)
    linear_layers = [module for module in model.context.modules() if isinstance(module, nn.Linear)]
    for layer, (weight,) in zip(linear_layers, list_node_constants(graph, "context", "MatMul"), strict=True):
        layer.weight.copy_(weight.T)
    return model


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--network", type=Path, default=MODEL_PATH)
    parser.add_argument("--imagenet-checkpoint", type=Path, required=True, help="has the normalization statistics")
    parser.add_argument("--output", type=Path, required=True)
    arguments = parser.parse_args()
    torch.save(restore_model(arguments.network, arguments.imagenet_checkpoint).state_dict(), arguments.output)


if __name__ == "__main__":
    main()
