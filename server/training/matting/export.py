"""Export a checkpoint of the matting network as the ONNX file that the workers load."""

import argparse
from pathlib import Path

import torch

from ai.studio.matting import MODEL_PATH
from training.matting.model import MattingModel


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--output", type=Path, default=MODEL_PATH)
    arguments = parser.parse_args()
    model = MattingModel().eval()
    model.load_state_dict(torch.load(arguments.checkpoint))
    torch.onnx.export(
        model,
        (torch.zeros((1, 256, 256, 3), dtype=torch.uint8), torch.zeros((1, 128, 128))),
        arguments.output,
        input_names=["images", "masks"],
        output_names=["logits"],
        dynamic_axes={"images": {1: "height", 2: "width"}, "masks": {1: "mask_height", 2: "mask_width"}},
        dynamo=False,
    )


if __name__ == "__main__":
    main()
