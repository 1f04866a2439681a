"""Fits the weights of the brand model on simulated labels and on real garments."""

import argparse
import json
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

from ai.labels.brands.features import Features
from ai.labels.brands.selection import WEIGHTS_PATH, Weights
from training.label_reading.examples import Example, load_examples
from training.label_reading.synthetic.simulated_ocr import simulate_examples

SIMULATED_GARMENT_COUNT = 5000
TRAINING_SEED = 1
# One simulated garment in this many has a brand that the lexicon lacks, as about a third of real ones do.
UNLISTED_BRAND_PERIOD = 3
REAL_SAMPLE_WEIGHT = 4.0
INVERSE_REGULARIZATION = 1.0


@dataclass(frozen=True)
class Sample:
    features: Features
    is_correct: bool
    weight: float


def create_simulated_samples(garment_count: int = SIMULATED_GARMENT_COUNT) -> list[Sample]:
    return [
        sample
        for index, example in enumerate(simulate_examples(garment_count, TRAINING_SEED))
        for sample in _create_samples(example, is_brand_listed=index % UNLISTED_BRAND_PERIOD > 0, weight=1.0)
    ]


def create_real_samples(examples: Iterable[Example]) -> list[Sample]:
    return [
        sample
        for example in examples
        for is_brand_listed in (True, False)
        for sample in _create_samples(example, is_brand_listed, REAL_SAMPLE_WEIGHT)
    ]


def _create_samples(example: Example, is_brand_listed: bool, weight: float) -> list[Sample]:
    return [
        Sample(features, example.expected.accepts_brand(mention.name), weight)
        for mention, features in example.find_brand_candidates(is_brand_listed)
    ]


def fit_weights(samples: list[Sample]) -> Weights:
    vectorizer = DictVectorizer()
    matrix = vectorizer.fit_transform(sample.features for sample in samples)
    model = LogisticRegression(C=INVERSE_REGULARIZATION, fit_intercept=False, solver="newton-cholesky")
    model.fit(matrix, [sample.is_correct for sample in samples], [sample.weight for sample in samples])
    return dict(zip(vectorizer.feature_names_, model.coef_[0].round(2).tolist(), strict=True))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_set_directory", type=Path, help="holds garments.json and photos/")
    parser.add_argument("analysis_directory", type=Path, help="caches the analysis of each photo")
    arguments = parser.parse_args()
    examples = load_examples(arguments.photo_set_directory, arguments.analysis_directory)
    weights = fit_weights(create_simulated_samples() + create_real_samples(examples))
    WEIGHTS_PATH.write_text(json.dumps(weights, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
