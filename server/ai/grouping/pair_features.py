"""Evidence that two photos show the same garment, regardless of their order."""

from collections.abc import Sequence

import numpy as np
from scipy.spatial.distance import cdist

from ai.analysis import PhotoAnalysis
from ai.grouping.brand_conflicts import find_brand_conflicts
from ai.grouping.chromaticity import CHROMATICITY_DESCRIPTOR
from ai.grouping.parameters import DescriptorMeans, Features
from ai.network.arrays import Array
from ai.normalization import normalize_key
from ai.taxonomy import View

DESCRIPTOR_NAMES = ("embedding", "features_stride_16", CHROMATICITY_DESCRIPTOR)
# The fitted means count as this many photos, so that the mean of a small batch does not cancel its garments.
PRIOR_PHOTO_COUNT = 16
# Short enough to survive a misread letter or a word cut off by a fold.
NGRAM_LENGTH = 4
# About the distance between two passes over one photo. Smaller distances are no further evidence.
CATEGORY_DISTANCE_OFFSET = 0.05


def compute_pair_features(
    analyses: Sequence[PhotoAnalysis], whole_probabilities: Array, descriptor_means: DescriptorMeans
) -> Features:
    """Return a symmetric matrix for each feature."""
    both_whole = np.outer(whole_probabilities, whole_probabilities)
    features = {
        "bias": np.ones_like(both_whole),
        "both_whole": both_whole,
        "both_close_up": np.outer(1 - whole_probabilities, 1 - whole_probabilities),
        "category_distance": both_whole * _measure_category_distances(analyses),
        "text": _compare_texts(analyses),
        "brand_conflict": find_brand_conflicts(analyses),
    }
    view_weights = compute_view_weights(analyses, whole_probabilities)
    for name in DESCRIPTOR_NAMES:
        descriptors = stack_descriptors(analyses, name)
        features[name] = _compute_cosines(_centre_by_view(descriptors, view_weights, np.array(descriptor_means[name])))
    return features


def compute_view_weights(analyses: Sequence[PhotoAnalysis], whole_probabilities: Array) -> Array:
    """Return one row of weights each for the whole views, the details and the labels."""
    probabilities = [analysis.garment.view_probabilities for analysis in analyses]
    close_ups = np.array([[values[view] for values in probabilities] for view in (View.DETAIL, View.LABEL)]) + 1e-9
    return np.vstack([whole_probabilities, (1 - whole_probabilities) * close_ups / close_ups.sum(axis=0)])


def stack_descriptors(analyses: Sequence[PhotoAnalysis], name: str) -> Array:
    return np.array([analysis.garment.descriptors[name] for analysis in analyses])


def _centre_by_view(descriptors: Array, view_weights: Array, prior_means: Array) -> Array:
    """Remove what the batch's whole views share, such as the light, and what its labels share, such as a hand."""
    sums = view_weights @ descriptors + PRIOR_PHOTO_COUNT * prior_means
    counts = view_weights.sum(axis=1, keepdims=True) + PRIOR_PHOTO_COUNT
    return np.asarray(descriptors - view_weights.T @ (sums / counts))


def _measure_category_distances(analyses: Sequence[PhotoAnalysis]) -> Array:
    """The cut separates two garments of the same fabric."""
    roots = np.sqrt([list(analysis.garment.category_probabilities.values()) for analysis in analyses])
    return np.asarray(np.log(cdist(roots, roots) + CATEGORY_DISTANCE_OFFSET))


def _compare_texts(analyses: Sequence[PhotoAnalysis]) -> Array:
    """Compare the photos' character n-grams, weighted by their rarity in the batch."""
    ngram_sets = [_list_ngrams(analysis) for analysis in analyses]
    vocabulary = sorted(set().union(*ngram_sets))
    occurrences = np.array([[ngram in ngrams for ngram in vocabulary] for ngrams in ngram_sets])
    rarities = np.log1p(len(analyses) / occurrences.sum(axis=0))
    return np.asarray(np.sqrt(_compute_cosines(occurrences * rarities)))


def _list_ngrams(analysis: PhotoAnalysis) -> set[str]:
    keys = [normalize_key(line.text) for line in analysis.text_lines]
    return {key[start : start + NGRAM_LENGTH] for key in keys for start in range(len(key) - NGRAM_LENGTH + 1)}


def _compute_cosines(vectors: Array) -> Array:
    """A zero vector has the cosine 0 with every vector."""
    unit_vectors = vectors / (np.linalg.norm(vectors, axis=1, keepdims=True) + 1e-9)
    return np.asarray(unit_vectors @ unit_vectors.T)
