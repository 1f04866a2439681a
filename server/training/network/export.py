"""Export the checkpoints of the garment model and its cut-out classifier as the ONNX file that the workers load."""

import argparse
from pathlib import Path

import onnx
import torch
from torch import Tensor, nn

from ai.network.inference import MODEL_PATH, SIDE_MULTIPLE
from training.network.cutout.model import CutoutClassifier
from training.network.model import GarmentModel, Outputs

HALF_PRECISION_SUFFIX = ".half"
MIN_HALF_PRECISION_SIZE = 4096
"""Smaller tensors, such as biases and constants, take little space and keep their precision."""


class ExportedModel(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.garment = GarmentModel()
        self.cutout = CutoutClassifier()

    def forward(self, images: Tensor, cutout_count: Tensor) -> tuple[Tensor, ...]:
        """Only the first `cutout_count` images get a `cutout_category`, whose encoder is a third of a small pass."""
        outputs = self.garment(images)
        return *outputs, self.cutout(images[:cutout_count], outputs.mask[:cutout_count].sigmoid())


def store_weights_as_half(graph: onnx.GraphProto) -> None:
    """Halve the file's size. ONNX Runtime converts the weights back once, and computes in single precision."""
    for tensor in graph.initializer:
        name, values = tensor.name, onnx.numpy_helper.to_array(tensor)
        if values.size >= MIN_HALF_PRECISION_SIZE:
            tensor.CopyFrom(onnx.numpy_helper.from_array(values.astype("float16"), name + HALF_PRECISION_SUFFIX))
            graph.node.insert(0, onnx.helper.make_node("Cast", [tensor.name], [name], to=onnx.TensorProto.FLOAT))


def export_model(model: ExportedModel, output_path: Path) -> None:
    example = torch.zeros((1, 8 * SIDE_MULTIPLE, 6 * SIDE_MULTIPLE, 3), dtype=torch.uint8)
    # The TorchScript exporter, unlike the default one, stores no stack traces with local paths in the file.
    torch.onnx.export(
        model.eval(),
        (example, torch.tensor(1)),
        output_path,
        input_names=["images", "cutout_count"],
        output_names=[*Outputs._fields, "cutout_category"],
        dynamic_axes={
            "images": {1: "height", 2: "width"},
            "mask": {1: "mask_height", 2: "mask_width"},
            "cutout_category": {0: "cutout_count"},
        },
        dynamo=False,
    )
    network = onnx.load(output_path)
    store_weights_as_half(network.graph)
    onnx.save(network, output_path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("cutout_checkpoint", type=Path)
    parser.add_argument("--output", type=Path, default=MODEL_PATH)
    arguments = parser.parse_args()
    model = ExportedModel()
    model.garment.load_state_dict(torch.load(arguments.checkpoint))
    model.cutout.load_state_dict(torch.load(arguments.cutout_checkpoint))
    export_model(model, arguments.output)


if __name__ == "__main__":
    main()
