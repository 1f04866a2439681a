"""Three logistic regressions: on photos, on pairs of photos, and on edits of the correct partitions."""

import numpy as np
import pandas as pd
from scipy.optimize import minimize
from scipy.special import logit
from sklearn.linear_model import LogisticRegression

from ai.analysis import PhotoAnalysis
from ai.grouping.framing import compute_framing_features, estimate_whole_probabilities
from ai.grouping.group_features import compute_group_features
from ai.grouping.group_sizes import SizePrior
from ai.grouping.pair_features import DESCRIPTOR_NAMES, compute_pair_features, compute_view_weights, stack_descriptors
from ai.grouping.parameters import DescriptorMeans, GroupingParameters, Weights, apply_weights
from ai.grouping.partitions import Edits, create_partition
from ai.grouping.search import compute_gains
from ai.network.arrays import Array
from ai.taxonomy import View
from evaluation.arrangements import Batch
from training.grouping.certainty import fit_min_certainty

INVERSE_REGULARISATION = 3
STORED_DECIMALS = 3


class TrainingBatch:
    def __init__(self, batch: Batch, framing_weights: Weights, descriptor_means: DescriptorMeans) -> None:
        analyses = [photo.analysis for photo in batch]
        self._partition = create_partition(np.array([photo.garment_id for photo in batch]))
        self._whole_probabilities = estimate_whole_probabilities(analyses, framing_weights)
        self._pair_features = compute_pair_features(analyses, self._whole_probabilities, descriptor_means)

    def list_pairs(self) -> pd.DataFrame:
        matrices = self._pair_features | {"is_same_garment": self._partition.T @ self._partition}
        return pd.DataFrame({name: matrix[np.triu_indices_from(matrix, 1)] for name, matrix in matrices.items()})

    def list_edit_changes(self, pair_weights: Weights) -> pd.DataFrame:
        """Return each edit's change to the group features of the correct partition."""
        affinities = apply_weights(pair_weights, self._pair_features)

        def tabulate_features(groups: Array) -> pd.DataFrame:
            return pd.DataFrame(compute_group_features(groups, affinities, self._whole_probabilities))

        changes = Edits(self._partition).compute_changes(lambda groups: tabulate_features(groups).to_numpy())
        return pd.DataFrame(changes, columns=tabulate_features(self._partition).columns)

    def list_prior_changes(self) -> Array:
        return compute_gains([SizePrior()], self._partition, Edits(self._partition))


def fit_parameters(batches: list[Batch]) -> GroupingParameters:
    analyses = [photo.analysis for batch in batches for photo in batch]
    is_whole = np.array([photo.view is View.WHOLE for batch in batches for photo in batch])
    framing_weights = _fit_weights(pd.DataFrame(compute_framing_features(analyses)), is_whole)
    descriptor_means = _compute_descriptor_means(analyses, framing_weights)
    training_batches = [TrainingBatch(batch, framing_weights, descriptor_means) for batch in batches]
    pair_weights = _fit_pair_weights(training_batches)
    parameters = GroupingParameters(
        framing_weights=framing_weights,
        pair_weights=pair_weights,
        group_weights=_fit_group_weights(training_batches, pair_weights),
        min_certainty=0,
        descriptor_means=descriptor_means,
    )
    parameters.min_certainty = round(fit_min_certainty(batches, parameters), STORED_DECIMALS)
    return parameters


def _compute_descriptor_means(analyses: list[PhotoAnalysis], framing_weights: Weights) -> DescriptorMeans:
    view_weights = compute_view_weights(analyses, estimate_whole_probabilities(analyses, framing_weights))
    view_weights /= view_weights.sum(axis=1, keepdims=True)
    return {
        name: (view_weights @ stack_descriptors(analyses, name)).round(STORED_DECIMALS).tolist()
        for name in DESCRIPTOR_NAMES
    }


def _fit_pair_weights(batches: list[TrainingBatch]) -> Weights:
    pairs = pd.concat(batch.list_pairs() for batch in batches)
    is_same_garment = pairs.pop("is_same_garment").to_numpy()
    weights = _fit_weights(pairs, is_same_garment)
    # Without the prior odds, which depend on the batch's size, the model gives a log-likelihood ratio.
    return weights | {"bias": round(weights["bias"] - logit(is_same_garment.mean()), STORED_DECIMALS)}


def _fit_group_weights(batches: list[TrainingBatch], pair_weights: Weights) -> Weights:
    """Fit the weights so that every edit of a correct partition lowers its score, the size prior included."""
    changes = pd.concat(batch.list_edit_changes(pair_weights) for batch in batches)
    prior_changes = np.concatenate([batch.list_prior_changes() for batch in batches])

    def compute_loss(coefficients: Array) -> float:
        gains = changes.to_numpy() @ coefficients + prior_changes
        return float(np.logaddexp(0, gains).sum() + coefficients @ coefficients / (2 * INVERSE_REGULARISATION))

    return _name_coefficients(changes, minimize(compute_loss, np.zeros(len(changes.columns))).x)


def _fit_weights(features: pd.DataFrame, targets: Array) -> Weights:
    regression = LogisticRegression(C=INVERSE_REGULARISATION, fit_intercept=False, solver="newton-cholesky")
    return _name_coefficients(features, regression.fit(features, targets).coef_[0])


def _name_coefficients(features: pd.DataFrame, coefficients: Array) -> Weights:
    return dict(zip(features.columns, coefficients.round(STORED_DECIMALS).tolist(), strict=True))
