"""A linear text classifier and its fitted parameters. `python -m training.replies` writes them."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Literal, NamedTuple

import numpy as np

from ai.replies.features import extract_features

PARAMETER_DIRECTORY = Path(__file__).with_name("parameters")

Target = Literal["intent", "language"]


class Prediction(NamedTuple):
    label: str
    probability: float


@dataclass(frozen=True)
class TextClassifier:
    labels: list[str]
    feature_indexes: dict[str, int]
    feature_scales: np.ndarray
    """The value of each feature before a message's vector is normalised to unit length."""
    weights: np.ndarray
    """One row for each feature, and one column for each label."""

    def predict_label(self, text: str) -> Prediction:
        """Return the likeliest label. For a text with no known feature, all labels are equally likely."""
        indexes = sorted(self.feature_indexes[name] for name in extract_features(text) if name in self.feature_indexes)
        values = self.feature_scales[indexes].astype(float)
        odds = np.exp(values @ self.weights[indexes] / (np.linalg.norm(values) or 1))
        return Prediction(self.labels[odds.argmax()], float(odds.max() / odds.sum()))


@cache
def load_classifier(target: Target) -> TextClassifier:
    with np.load(PARAMETER_DIRECTORY / f"{target}.npz") as arrays:
        feature_names = arrays["feature_names"].tobytes().decode().split()
        feature_indexes = {name: index for index, name in enumerate(feature_names)}
        return TextClassifier(arrays["labels"].tolist(), feature_indexes, arrays["feature_scales"], arrays["weights"])


def save_classifier(classifier: TextClassifier, target: Target) -> None:
    feature_names = sorted(classifier.feature_indexes, key=classifier.feature_indexes.__getitem__)
    np.savez_compressed(
        PARAMETER_DIRECTORY / f"{target}.npz",
        labels=classifier.labels,
        feature_names=np.frombuffer(" ".join(feature_names).encode(), np.uint8),
        feature_scales=classifier.feature_scales.astype(np.float16),
        weights=classifier.weights.round(2).astype(np.float16),
    )
