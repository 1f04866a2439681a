"""The colour histogram of a garment."""

import cv2
import numpy as np

from ai.network.arrays import Array, get_size


def compute_lab_histogram(pixels: Array, probability: Array) -> Array:
    samples = cv2.resize(pixels, get_size(probability), interpolation=cv2.INTER_NEAREST)[::2, ::2]
    lab = cv2.cvtColor(samples.astype(np.float32) / 255, cv2.COLOR_RGB2Lab).reshape(-1, 3)
    weights = probability[::2, ::2].ravel() + 1e-6
    centres = ((5, 25, 45, 65, 88), (-35, -10, 0, 10, 40), (-35, -10, 0, 10, 40))
    bins = [np.column_stack([np.interp(lab[:, i], centres[i], row) for row in np.eye(5)]) for i in range(3)]
    histogram: Array = np.einsum("p,pl,pa,pb->lab", weights / weights.sum(), *bins)
    return histogram.ravel()
