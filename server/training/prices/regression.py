"""Ridge regression on categorical columns."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import pandas as pd
from scipy import sparse
from scipy.sparse.linalg import cg


@dataclass(frozen=True)
class Term:
    """One coefficient for each value of `column`, multiplied by the column `factor` if one is given."""

    column: str
    penalty: float
    factor: str | None = None


Coefficients = dict[Term, dict[str, float]]


def get_factors(rows: pd.DataFrame, term: Term) -> np.ndarray:
    return rows[term.factor].to_numpy() if term.factor else np.ones(len(rows))


def encode_term(rows: pd.DataFrame, term: Term) -> tuple[sparse.csr_array, list[str]]:
    """Return the design matrix of `term` and the value of each of its columns. A missing value gives a zero row."""
    codes, values = pd.factorize(rows[term.column])
    indexes = np.flatnonzero(codes >= 0)
    entries = (get_factors(rows, term)[indexes], (indexes, codes[indexes]))
    return sparse.csr_array(entries, shape=(len(rows), len(values))), list(values)


def fit_ridge(rows: pd.DataFrame, targets: np.ndarray, terms: Sequence[Term]) -> Coefficients:
    """Solve the normal equations. scikit-learn's `Ridge` takes no penalty per feature."""
    blocks, value_lists = zip(*(encode_term(rows, term) for term in terms), strict=True)
    value_counts = [len(values) for values in value_lists]
    design = sparse.hstack(blocks, format="csr")
    gram = design.T @ design + sparse.diags_array(np.repeat([float(term.penalty) for term in terms], value_counts))
    solution, _ = cg(gram, design.T @ targets, rtol=1e-8, M=sparse.diags_array(1 / gram.diagonal()))
    term_solutions = np.split(solution, np.cumsum(value_counts)[:-1])
    return {
        term: dict(zip(values, term_solution.tolist(), strict=True))
        for term, values, term_solution in zip(terms, value_lists, term_solutions, strict=True)
    }


def predict_targets(rows: pd.DataFrame, coefficients: Coefficients) -> np.ndarray:
    targets = np.zeros(len(rows))
    for term, values in coefficients.items():
        targets += rows[term.column].map(values).to_numpy(dtype=float, na_value=0) * get_factors(rows, term)
    return targets
