"""Reads the training messages, and derives variants with typos and surrounding text."""

import random
import tomllib
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cache
from pathlib import Path

from pydantic import BaseModel

from ai.replies.classification import NON_QUESTION_INTENTS, split_sentences
from ai.results import Intent
from ai.text import SUPPORTED_LANGUAGES

MESSAGE_DIRECTORY = Path(__file__).with_name("messages")
VARIANT_COUNT = 4
TYPO_PROBABILITY = 0.1
CLOSING_PROBABILITY = 0.06


class MessageFile(BaseModel):
    fillers: list[str]
    """Text that can surround any message without changing its intent."""
    closings: list[str]
    """Thanks that can follow a question without changing its intent."""
    keywords: dict[Intent, list[str]]
    """Words and phrases that signal an intent on their own."""
    messages: dict[Intent, list[str]]


@dataclass(frozen=True)
class Example:
    text: str
    intent: Intent
    language: str


@cache
def read_message_file(language: str) -> MessageFile:
    return MessageFile(**tomllib.loads((MESSAGE_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8")))


def read_examples() -> list[Example]:
    return [
        Example(text, intent, language)
        for language in SUPPORTED_LANGUAGES
        for intent, texts in read_message_file(language).messages.items()
        for text in texts
    ]


def read_keyword_examples() -> list[Example]:
    return [
        Example(keyword, intent, language)
        for language in SUPPORTED_LANGUAGES
        for intent, keywords in read_message_file(language).keywords.items()
        for keyword in keywords
    ]


def augment_examples(message_examples: Sequence[Example]) -> list[Example]:
    generator = random.Random(0)
    examples = [*message_examples, *extract_questions(message_examples), *read_keyword_examples()]
    return [*examples, *(create_variant(example, generator) for example in examples for _ in range(VARIANT_COUNT))]


def extract_questions(examples: Sequence[Example]) -> list[Example]:
    """Return the questions of the longer messages, which the server also classifies on their own."""
    return [
        replace(example, text=sentence)
        for example in examples
        for sentence in split_sentences(example.text)
        if sentence.endswith("?") and sentence != example.text
    ]


def create_variant(example: Example, generator: random.Random) -> Example:
    message_file = read_message_file(example.language)
    words = [
        *generator.sample(message_file.fillers, generator.randint(0, 2)),
        *(add_typo(word, generator) for word in example.text.split()),
        *generator.sample(message_file.fillers, generator.randint(0, 1)),
    ]
    if example.intent not in NON_QUESTION_INTENTS and generator.random() < CLOSING_PROBABILITY:
        words.append(generator.choice(message_file.closings))
    # Buyers often omit the question mark, so its absence must say little.
    ending = "" if example.intent == Intent.THANKS else generator.choice(["", "?"])
    return replace(example, text=" ".join(words).replace("?", "") + ending)


def add_typo(word: str, generator: random.Random) -> str:
    """With TYPO_PROBABILITY, drop one letter or swap two."""
    if len(word) < 4 or not word.isalpha() or generator.random() > TYPO_PROBABILITY:
        return word
    index = generator.randrange(1, len(word) - 1)
    return word[:index] + word[index + 1] + generator.choice(["", word[index]]) + word[index + 2 :]
