"""Finds what a buyer asks, and in which language. The thresholds come from cross-validation."""

import re
from collections.abc import Sequence

from ai.replies.model import load_classifier
from ai.results import Intent

# Below this probability, a neutral reply is right more often than the prediction.
MIN_INTENT_PROBABILITY = 0.25
# A statement beside a question is usually background, so it needs a precision of about 95 %.
MIN_STATEMENT_PROBABILITY = 0.8
MIN_LANGUAGE_PROBABILITY = 0.4
# Bounds the time for a message that consists of hundreds of fragments.
MAX_SENTENCE_COUNT = 12
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+|\n+")
NON_QUESTION_INTENTS = (Intent.THANKS, Intent.OTHER)
STATEMENT_INTENTS = (Intent.OFFER, Intent.OFF_PLATFORM)


def split_sentences(text: str) -> list[str]:
    return SENTENCE_BOUNDARY.split(text.strip())


def classify_message(text: str) -> list[Intent]:
    """Return the intent of each clear question in `text`, or else the one intent of the whole text."""
    sentence_intents = [classify_sentence(sentence) for sentence in split_sentences(text)[-MAX_SENTENCE_COUNT:]]
    return select_questions(sentence_intents) or [predict_intent(text, MIN_INTENT_PROBABILITY)]


def classify_sentence(sentence: str) -> Intent:
    if "?" in sentence:
        return predict_intent(sentence, MIN_INTENT_PROBABILITY)
    intent = predict_intent(sentence, MIN_STATEMENT_PROBABILITY)
    return intent if intent in STATEMENT_INTENTS else Intent.OTHER


def select_questions(intents: Sequence[Intent]) -> list[Intent]:
    """Return the distinct intents that need an answer, in order."""
    return [intent for intent in dict.fromkeys(intents) if intent not in NON_QUESTION_INTENTS]


def predict_intent(text: str, min_probability: float) -> Intent:
    label, probability = load_classifier("intent").predict_label(text)
    return Intent(label) if probability >= min_probability else Intent.OTHER


def detect_language(text: str) -> str | None:
    """Return None for a text that could be in several languages, such as "ok" or "15?"."""
    label, probability = load_classifier("language").predict_label(text)
    return label if probability >= MIN_LANGUAGE_PROBABILITY else None
