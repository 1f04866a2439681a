"""Export a checkpoint as the ONNX file that the workers load."""

import argparse
from pathlib import Path

import torch

from ai.network.inference import MODEL_PATH, SIDE_MULTIPLE
from training.network.model import GarmentModel, Outputs


def export_model(checkpoint_path: Path, output_path: Path) -> None:
    model = GarmentModel().eval()
    model.load_state_dict(torch.load(checkpoint_path, map_location="cpu"))
    example = torch.zeros((1, 8 * SIDE_MULTIPLE, 6 * SIDE_MULTIPLE, 3), dtype=torch.uint8)
    # The TorchScript exporter, unlike the default one, stores no stack traces with local paths in the file.
    torch.onnx.export(
        model,
        (example,),
        output_path,
        input_names=["images"],
        output_names=list(Outputs._fields),
        dynamic_axes={"images": {1: "height", 2: "width"}, "mask": {1: "mask_height", 2: "mask_width"}},
        dynamo=False,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--output", type=Path, default=MODEL_PATH)
    arguments = parser.parse_args()
    export_model(arguments.checkpoint, arguments.output)


if __name__ == "__main__":
    main()
