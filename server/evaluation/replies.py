"""Scores reply suggestions on the model-labelled messages in `buyer_messages/`, with one JSON line a set."""

import argparse
import json
import time
import tomllib
from dataclasses import dataclass
from decimal import Decimal
from pathlib import Path
from statistics import mean, median

from ai.replies import suggest_replies
from ai.results import Availability, Intent, ReplySuggestions, Sender, ThreadListing, ThreadMessage

MESSAGE_DIRECTORIES = [Path(__file__).with_name("buyer_messages") / name for name in ("detailed", "casual")]
LISTING = ThreadListing(
    availability=Availability.AVAILABLE,
    price=Decimal(25),
    currency="EUR",
    description="Ribbed jumper. 80% wool, 20% polyamide. Pit to pit 52 cm.",
    brand="COS",
    size="M",
    condition="Very good",
)


@dataclass(frozen=True)
class LabelledMessage:
    text: str
    intents: list[Intent]
    language: str


@dataclass(frozen=True)
class Outcome:
    expected: LabelledMessage
    actual: ReplySuggestions
    cpu_milliseconds: float


def read_messages(directory: Path) -> list[LabelledMessage]:
    """Read one TOML file for each language. A key names the intents of its messages, joined with "+"."""
    return [
        LabelledMessage(text, [Intent(name) for name in key.split("+")], path.stem)
        for path in sorted(directory.glob("*.toml"))
        for key, texts in tomllib.loads(path.read_text(encoding="utf-8")).items()
        for text in texts
    ]


def run_suggestion(message: LabelledMessage) -> Outcome:
    start_time = time.process_time()
    suggestions = suggest_replies([ThreadMessage(Sender.BUYER, message.text)], LISTING, seller_language="en")
    return Outcome(message, suggestions, (time.process_time() - start_time) * 1000)


def score_outcomes(outcomes: list[Outcome]) -> dict[str, float]:
    """A message is correct only with exactly its intents. The first call can load files, and is timed apart."""
    errors = [outcome for outcome in outcomes if outcome.actual.intents != outcome.expected.intents]
    first_time, *later_times = (outcome.cpu_milliseconds for outcome in outcomes)
    scores = {
        "message_count": len(outcomes),
        "intent_accuracy": 1 - len(errors) / len(outcomes),
        "wrong_answer_rate": sum(error.actual.intents != [Intent.OTHER] for error in errors) / len(outcomes),
        "language_accuracy": mean(outcome.actual.language == outcome.expected.language for outcome in outcomes),
        "first_call_cpu_milliseconds": first_time,
        "median_cpu_milliseconds": median(later_times),
        "max_cpu_milliseconds": max(later_times),
    }
    return {name: round(value, 4) for name, value in scores.items()}


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m evaluation.replies", description=__doc__)
    parser.add_argument("directories", type=Path, nargs="*", default=MESSAGE_DIRECTORIES, help="sets of messages")
    for directory in parser.parse_args().directories:
        messages = read_messages(directory)
        if len(messages) < 2:
            parser.error(f"{directory}: expected at least 2 messages, found {len(messages)}")
        print(json.dumps({"set": directory.name, **score_outcomes([run_suggestion(message) for message in messages])}))


if __name__ == "__main__":
    main()
