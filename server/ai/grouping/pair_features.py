"""Evidence that two photos show the same garment, regardless of their order."""

from collections.abc import Sequence

import numpy as np

from ai.analysis import PhotoAnalysis
from ai.network.arrays import Array


def get_whole_probabilities(analyses: Sequence[PhotoAnalysis]) -> Array:
    return np.array([analysis.garment.view_probabilities["whole"] for analysis in analyses])


def compute_pair_features(analyses: Sequence[PhotoAnalysis]) -> dict[str, Array]:
    """Return a symmetric matrix for each feature."""
    whole = get_whole_probabilities(analyses)
    views = np.column_stack([whole, 1 - whole])
    both_whole = np.outer(whole, whole)
    features = {
        "bias": np.ones_like(both_whole),
        "both_whole": both_whole,
        "both_close_up": np.outer(1 - whole, 1 - whole),
    }
    for name in ("embedding", "features_stride_16", "features_stride_32", "lab_histogram"):
        vectors = np.array([analysis.garment.descriptors[name] for analysis in analyses])
        if name == "lab_histogram":
            vectors = np.sqrt(vectors)
        vectors = vectors - views @ (views.T @ vectors / (views.sum(axis=0)[:, None] + 1))
        vectors /= np.linalg.norm(vectors, axis=1, keepdims=True) + 1e-9
        features[name] = vectors @ vectors.T
    return features
