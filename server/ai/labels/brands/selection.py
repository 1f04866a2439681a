"""Scores each mention with a conditional logit model, and chooses the brand."""

import heapq
import json
import math
from collections import defaultdict
from functools import cache

from ai.labels.brands.completion import complete_mentions
from ai.labels.brands.features import Features, compute_features
from ai.labels.brands.lexicon import Lexicon, load_lexicon
from ai.labels.brands.mentions import Mention, find_mentions
from ai.labels.brands.names import WEB_ADDRESS_PATTERN
from ai.labels.layout import Block
from ai.labels.vocabulary import DATA_DIRECTORY
from ai.normalization import normalize_key
from ai.results import Reading
from ai.taxonomy import View

Weights = dict[str, float]
Candidate = tuple[Mention, Features]

WEIGHTS_PATH = DATA_DIRECTORY / "brand_weights.json"
# A wrong brand costs a seller more than an empty field.
MIN_CERTAIN_PROBABILITY = 0.6
# No lexicon entry confirms the spelling or the extent of an unlisted name.
MIN_CERTAIN_UNLISTED_PROBABILITY = 0.7
MIN_SUGGESTION_PROBABILITY = 0.15
# Mentions are compared in pairs, so pages of text need a limit. A garment has a few dozen.
MAX_MENTION_COUNT = 400


def read_brand(blocks: list[Block]) -> Reading[str] | None:
    return choose_brand(find_candidates(blocks, load_lexicon()), load_weights())


@cache
def load_weights() -> Weights:
    return dict(json.loads(WEIGHTS_PATH.read_text(encoding="utf-8")))


def find_candidates(blocks: list[Block], lexicon: Lexicon) -> list[Candidate]:
    mentions = [mention for block in blocks for mention in find_mentions(block, lexicon)]
    mentions = complete_mentions(heapq.nlargest(MAX_MENTION_COUNT, mentions, key=lambda mention: mention.height))
    domains = [normalize_key(name) for block in blocks for name in WEB_ADDRESS_PATTERN.findall(block.folded_text)]
    return [(mention, _add_match_terms(mention, compute_features(mention, mentions, domains))) for mention in mentions]


def choose_brand(candidates: list[Candidate], weights: Weights) -> Reading[str] | None:
    """Choose the name whose mentions are likeliest together. "No brand" competes with a score of 0."""
    odds = {
        mention: math.exp(sum(weights.get(name, 0.0) * value for name, value in features.items()))
        for mention, features in candidates
    }
    if not odds:
        return None
    odds_by_stem: dict[str, float] = defaultdict(float)
    for mention, mention_odds in odds.items():
        odds_by_stem[mention.stem] += mention_odds
    best = max(odds, key=lambda mention: (odds_by_stem[mention.stem], odds[mention]))
    probability = sum(odds[mention] for mention in odds if _supports_name(mention, best)) / (1 + sum(odds.values()))
    if probability < MIN_SUGGESTION_PROBABILITY:
        return None
    clearest = max((mention for mention in odds if mention.key == best.key), key=_score_legibility)
    is_certain = probability >= (MIN_CERTAIN_PROBABILITY if best.brand else MIN_CERTAIN_UNLISTED_PROBABILITY)
    return clearest.block.create_reading(best.name, is_certain, clearest.lines)


def _score_legibility(mention: Mention) -> float:
    """Prefer the crop of a label that shows the whole name and nothing else on its line."""
    is_whole_line = not mention.other_words and not mention.edit_distance
    return is_whole_line + mention.score + mention.block.get_view_probability(View.LABEL) / 2


def _supports_name(mention: Mention, best: Mention) -> bool:
    """Tell whether `mention` is the name of `best`, a listed range or parent of it, or a cut-off reading of it."""
    is_related = bool(mention.brand and best.brand) and (mention.key in best.key or best.key in mention.key)
    is_cut_off = mention.block is not best.block and mention.text_key in best.key
    return mention.stem == best.stem or is_related or is_cut_off


def _add_match_terms(mention: Mention, features: Features) -> Features:
    """Repeat each feature under the kind of lexicon match, so that its weight can differ between the kinds."""
    match = "unlisted" if mention.brand is None else "similar" if mention.edit_distance else "listed"
    features = {name: value for name, value in features.items() if value}
    return features | {match: 1.0} | {f"{match}.{name}": value for name, value in features.items()}
