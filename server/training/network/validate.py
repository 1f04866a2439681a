"""Measure an exported network on the photos of the contributors that training holds out."""

import argparse
from collections import defaultdict
from pathlib import Path
from statistics import fmean

import cv2
from PIL import Image

from ai.network.arrays import get_size
from ai.network.inference import MODEL_PATH, GarmentNetwork
from ai.network.masks import decode_mask, measure_iou
from training.network.sources import Garment, list_records


def score_garment(network: GarmentNetwork, garment: Garment) -> dict[str, float]:
    analysis = network.analyse_garment(Image.fromarray(garment.pixels))
    probability = cv2.resize(decode_mask(analysis.mask_png), get_size(garment.mask))
    scores = {"mask_iou": measure_iou(probability > 0.5, garment.mask > 127)}
    for name, expected in vars(garment.attributes).items():
        if expected is not None:
            probabilities = getattr(analysis, f"{name}_probabilities")
            scores[f"{name}_accuracy"] = max(probabilities, key=probabilities.get) == expected
    return scores


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--dataset-directory", type=Path, required=True)
    parser.add_argument("--mask-directory", type=Path, required=True)
    parser.add_argument("--model", type=Path, default=MODEL_PATH)
    arguments = parser.parse_args()
    network = GarmentNetwork(arguments.model)
    scores = defaultdict(list)
    for record in list_records(arguments.dataset_directory, arguments.mask_directory):
        if record.is_validation:
            for name, score in score_garment(network, record.load_garment()).items():
                scores[name].append(score)
    for name, values in scores.items():
        print(f"{name}={fmean(values):.3f} photo_count={len(values)}")


if __name__ == "__main__":
    main()
