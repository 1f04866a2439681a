"""Ridge regression with one coefficient for each value of some categorical columns."""

from collections.abc import Iterable

import numpy as np
import pandas as pd
from scipy import sparse
from sklearn.linear_model import Ridge

Coefficients = dict[str, "pd.Series[float]"]
"""For each column, its coefficients indexed by value."""


def fit_ridge(rows: pd.DataFrame, targets: "pd.Series[float]", penalties: dict[str, float]) -> Coefficients:
    """Fit the columns named in `penalties`. A missing value has no coefficient."""
    blocks, value_indexes = [], []
    for column, penalty in penalties.items():
        codes, values = pd.factorize(rows[column], sort=True)
        indexes = np.flatnonzero(codes >= 0)
        # `Ridge` has one penalty for all features. Scaling a feature by 1 / sqrt(penalty) gives it its own.
        entries = np.full(len(indexes), penalty**-0.5)
        blocks.append(sparse.csr_matrix((entries, (indexes, codes[indexes])), shape=(len(rows), len(values))))
        value_indexes.append(values)
    ridge = Ridge(alpha=1, fit_intercept=False, solver="lsqr", tol=1e-6).fit(sparse.hstack(blocks), targets)
    solutions = np.split(ridge.coef_, np.cumsum([len(values) for values in value_indexes])[:-1])
    return {
        column: pd.Series(solution * penalty**-0.5, index=values)
        for (column, penalty), values, solution in zip(penalties.items(), value_indexes, solutions, strict=True)
    }


def predict_targets(rows: pd.DataFrame, coefficients: Coefficients) -> "pd.Series[float]":
    return pd.DataFrame({column: rows[column].map(values) for column, values in coefficients.items()}).sum(axis=1)


def select_columns(coefficients: Coefficients, columns: Iterable[str]) -> Coefficients:
    return {column: coefficients[column] for column in columns}


def add_coefficients(first: Coefficients, second: Coefficients) -> Coefficients:
    sums = {column: first[column].add(second[column], fill_value=0) for column in first if column in second}
    return first | second | sums
