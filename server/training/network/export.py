"""Export the mean of one or more checkpoints as the ONNX file that the workers load."""

import argparse
from pathlib import Path

import torch

from ai.network.inference import MODEL_PATH, SIDE_MULTIPLE
from training.network.model import GarmentModel, Outputs


def average_checkpoints(paths: list[Path]) -> dict[str, torch.Tensor]:
    """Average checkpoints of consecutive runs, which evens out the last batches' influence on the classes."""
    checkpoints = [torch.load(path) for path in paths]
    return {name: torch.stack([each[name] for each in checkpoints]).float().mean(dim=0) for name in checkpoints[0]}


def export_model(checkpoint_paths: list[Path], output_path: Path) -> None:
    model = GarmentModel().eval()
    model.load_state_dict(average_checkpoints(checkpoint_paths))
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
    parser.add_argument("checkpoints", type=Path, nargs="+")
    parser.add_argument("--output", type=Path, default=MODEL_PATH)
    arguments = parser.parse_args()
    export_model(arguments.checkpoints, arguments.output)


if __name__ == "__main__":
    main()
