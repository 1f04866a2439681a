"""Fits the weights of the brand model on simulated and written labels, and on real garments."""

import json
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np
from scipy.optimize import minimize
from sklearn.feature_extraction import DictVectorizer

from ai.labels.brands.features import Features
from ai.labels.brands.selection import WEIGHTS_PATH, Weights
from evaluation.seller_photos import create_argument_parser
from training.label_reading.examples import Example, load_examples
from training.label_reading.synthetic.examples import generate_examples
from training.label_reading.synthetic.simulated_ocr import simulate_lines
from training.label_reading.written.loading import TUNING_PATH, load_written_examples

SIMULATED_GARMENT_COUNT = 5000
LISTED_SEED, UNLISTED_SEED = 1, 2
# About this share of real garments have a brand that the lexicon lacks.
UNLISTED_BRAND_RATIO = 0.35
WRITTEN_REPETITION_COUNT = 4
REAL_SAMPLE_WEIGHT = 8.0
L2_PENALTY = 2.0


@dataclass(frozen=True)
class Sample:
    """The candidates of one garment."""

    features: list[Features]
    is_correct: list[bool]
    weight: float


def create_simulated_samples(garment_count: int = SIMULATED_GARMENT_COUNT) -> list[Sample]:
    unlisted_count = round(UNLISTED_BRAND_RATIO * garment_count)
    listed = generate_examples(garment_count - unlisted_count, LISTED_SEED, simulate_lines)
    unlisted = generate_examples(unlisted_count, UNLISTED_SEED, simulate_lines, has_rare_brand=True)
    return [_create_sample(example, is_brand_listed=True) for example in listed] + [
        _create_sample(example, is_brand_listed=False) for example in unlisted
    ]


def create_written_samples() -> list[Sample]:
    examples = load_written_examples(TUNING_PATH, simulate_lines, WRITTEN_REPETITION_COUNT)
    return [_create_sample(example, is_listed) for example in examples for is_listed in (True, False)]


def create_real_samples(examples: Iterable[Example]) -> list[Sample]:
    return [
        _create_sample(example, is_listed, REAL_SAMPLE_WEIGHT) for example in examples for is_listed in (True, False)
    ]


def _create_sample(example: Example, is_brand_listed: bool, weight: float = 1.0) -> Sample:
    candidates = example.find_brand_candidates(is_brand_listed)
    is_correct = [example.expected.accepts_brand(mention.name) for mention, _ in candidates]
    # The last candidate, without features, is "no brand".
    return Sample([*(features for _, features in candidates), {}], [*is_correct, not any(is_correct)], weight)


def fit_weights(samples: list[Sample]) -> Weights:
    """Maximise the total softmax probability of each sample's correct candidates."""
    vectorizer = DictVectorizer()
    matrix = vectorizer.fit_transform(features for sample in samples for features in sample.features)
    is_correct = np.concatenate([sample.is_correct for sample in samples])
    sample_indexes = np.repeat(np.arange(len(samples)), [len(sample.features) for sample in samples])
    sample_weights = np.array([sample.weight for sample in samples])

    def compute_loss_and_gradient(weights: np.ndarray) -> tuple[float, np.ndarray]:
        odds = np.exp(matrix @ weights)
        totals, correct_totals = np.bincount(sample_indexes, odds), np.bincount(sample_indexes, odds * is_correct)
        errors = odds / totals[sample_indexes] - odds * is_correct / correct_totals[sample_indexes]
        loss = sample_weights @ np.log(totals / correct_totals) + L2_PENALTY * weights @ weights / 2
        return loss, matrix.T @ (errors * sample_weights[sample_indexes]) + L2_PENALTY * weights

    result = minimize(compute_loss_and_gradient, np.zeros(matrix.shape[1]), jac=True, method="L-BFGS-B", tol=1e-6)
    return dict(zip(vectorizer.feature_names_, result.x.round(2).tolist(), strict=True))


def main() -> None:
    arguments = create_argument_parser(__doc__).parse_args()
    examples = load_examples(arguments.data_directory, arguments.cache_directory)
    weights = fit_weights(create_simulated_samples() + create_written_samples() + create_real_samples(examples))
    WEIGHTS_PATH.write_text(json.dumps(weights, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
