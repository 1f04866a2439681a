"""Scores each mention with a logistic model, and chooses the brand."""

import json
import math
from functools import cache

from ai.labels.brands.features import Features, compute_features
from ai.labels.brands.lexicon import Lexicon, load_lexicon
from ai.labels.brands.mentions import Mention, find_mentions
from ai.labels.layout import Block
from ai.labels.vocabulary import DATA_DIRECTORY
from ai.results import Reading

Weights = dict[str, float]
Candidate = tuple[Mention, Features]

WEIGHTS_PATH = DATA_DIRECTORY / "brand_weights.json"
# A wrong brand costs a seller about twice as much as an empty field.
MIN_CERTAIN_PROBABILITY = 0.65
MIN_SUGGESTION_PROBABILITY = 0.15


def read_brand(blocks: list[Block]) -> Reading[str] | None:
    return choose_brand(find_candidates(blocks, load_lexicon()), load_weights())


@cache
def load_weights() -> Weights:
    return dict(json.loads(WEIGHTS_PATH.read_text(encoding="utf-8")))


def find_candidates(blocks: list[Block], lexicon: Lexicon) -> list[Candidate]:
    mentions = [mention for block in blocks for mention in find_mentions(block, lexicon)]
    return [(mention, _add_match_terms(mention, compute_features(mention, mentions, blocks))) for mention in mentions]


def choose_brand(candidates: list[Candidate], weights: Weights) -> Reading[str] | None:
    probabilities = {mention: compute_probability(features, weights) for mention, features in candidates}
    best = max(probabilities, key=lambda mention: probabilities[mention], default=None)
    if best is None or probabilities[best] < MIN_SUGGESTION_PROBABILITY:
        return None
    return best.block.create_reading(best.name, probabilities[best] >= MIN_CERTAIN_PROBABILITY, best.lines)


def compute_probability(features: Features, weights: Weights) -> float:
    return 1 / (1 + math.exp(-sum(weights.get(name, 0.0) * value for name, value in features.items())))


def _add_match_terms(mention: Mention, features: Features) -> Features:
    """Repeat each feature under the kind of lexicon match, so that its weight can differ between the kinds."""
    match = "unlisted" if mention.brand is None else "similar" if mention.edit_distance else "listed"
    return features | {match: 1.0} | {f"{match}.{name}": value for name, value in features.items()}
