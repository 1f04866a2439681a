"""Fits the intent and language classifiers, and writes their parameters."""

import argparse
import json
from typing import get_args

from sklearn.model_selection import KFold

from ai.replies.model import Target, save_classifier
from training.replies.examples import Example, read_examples
from training.replies.fit import fit_classifier

FOLD_COUNT = 5


def compute_fold_accuracy(examples: list[Example], target: Target) -> float:
    correct_count = 0
    for training_indexes, test_indexes in KFold(FOLD_COUNT, shuffle=True, random_state=0).split(examples):
        classifier = fit_classifier([examples[index] for index in training_indexes], target)
        for example in (examples[index] for index in test_indexes):
            correct_count += classifier.predict_label(example.text).label == getattr(example, target)
    return round(correct_count / len(examples), 4)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.replies", description=__doc__)
    parser.add_argument("--cross-validate", action="store_true", help="print accuracies instead of writing parameters")
    arguments = parser.parse_args()
    examples = read_examples()
    for target in get_args(Target):
        if arguments.cross_validate:
            accuracy = compute_fold_accuracy(examples, target)
            print(json.dumps({"target": target, "accuracy": accuracy, "message_count": len(examples)}))
        else:
            save_classifier(fit_classifier(examples, target), target)


if __name__ == "__main__":
    main()
