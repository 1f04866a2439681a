"""Convert an exported matting network back into a checkpoint, so that training can continue from the committed file."""

import argparse
from pathlib import Path

import onnx
import torch

from ai.studio.matting import MODEL_PATH
from training.network.restore import read_initializers


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path, help="to write")
    parser.add_argument("--network", type=Path, default=MODEL_PATH)
    arguments = parser.parse_args()
    torch.save(read_initializers(onnx.load(arguments.network).graph), arguments.checkpoint)


if __name__ == "__main__":
    main()
