"""Two logistic regressions: one on pairs of photos, and one on edits of the correct partitions."""

from functools import partial

import numpy as np
import pandas as pd
from sklearn.linear_model import LogisticRegression

from ai.grouping.group_features import compute_group_features
from ai.grouping.pair_features import compute_pair_features, get_whole_probabilities
from ai.grouping.parameters import GroupingParameters, Weights, apply_weights
from ai.grouping.search import create_partition, list_edits
from ai.network.arrays import Array
from evaluation.arrangements import Batch

STORED_DECIMALS = 3


def fit_parameters(batches: list[Batch]) -> GroupingParameters:
    pairs = pd.concat(map(_list_pairs, batches))
    pair_weights = _fit_weights(pairs.drop(columns="is_same_garment"), pairs["is_same_garment"].to_numpy())
    # Every edit of a correct partition must lower the score, and its reversal must raise it.
    changes = pd.concat(_list_edit_changes(batch, pair_weights) for batch in batches)
    group_weights = _fit_weights(pd.concat([changes, -changes]), np.repeat([False, True], len(changes)))
    return GroupingParameters(pair_weights=pair_weights, group_weights=group_weights)


def _list_pairs(batch: Batch) -> pd.DataFrame:
    garment_ids = np.array([photo.garment_id for photo in batch])
    matrices = compute_pair_features([photo.analysis for photo in batch])
    matrices["is_same_garment"] = np.equal.outer(garment_ids, garment_ids)
    return pd.DataFrame({name: matrix[np.triu_indices(len(batch), 1)] for name, matrix in matrices.items()})


def _list_edit_changes(batch: Batch, pair_weights: Weights) -> pd.DataFrame:
    analyses = [photo.analysis for photo in batch]
    compute_features = partial(
        compute_group_features,
        affinities=apply_weights(pair_weights, compute_pair_features(analyses)),
        whole_probabilities=get_whole_probabilities(analyses),
    )
    partition = create_partition(np.array([photo.garment_id for photo in batch]))
    changes = list_edits(partition).compute_changes(lambda groups: pd.DataFrame(compute_features(groups)).to_numpy())
    return pd.DataFrame(changes, columns=list(compute_features(partition)))


def _fit_weights(features: pd.DataFrame, targets: Array) -> Weights:
    regression = LogisticRegression(fit_intercept=False, solver="newton-cholesky").fit(features, targets)
    return dict(zip(features.columns, regression.coef_[0].round(STORED_DECIMALS).tolist(), strict=True))
