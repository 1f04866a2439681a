"""Reduces a thread to what the next reply has to answer."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import takewhile

from ai.replies.amounts import list_amounts, parse_offer_price
from ai.replies.classification import classify_message, detect_language, select_questions
from ai.replies.language import ReplyLanguage, load_reply_language
from ai.replies.negotiation import MAX_DISCOUNT
from ai.results import Intent, Sender, ThreadListing, ThreadMessage

# A reply that answers more no longer reads as a chat message.
MAX_INTENT_COUNT = 3
MAX_UNANSWERED_MESSAGE_COUNT = 5


@dataclass(frozen=True)
class Enquiry:
    language: str
    intents: list[Intent]
    """Never empty. The latest question is last."""
    offer_price: Decimal | None = None
    quoted_price: Decimal | None = None
    """The reduced price that the seller last proposed in the thread."""


def read_enquiry(messages: Sequence[ThreadMessage], listing: ThreadListing | None, seller_language: str) -> Enquiry:
    unanswered = list_unanswered_messages(messages)
    language = detect_language(join_texts(unanswered)) or detect_language(join_texts(messages)) or seller_language
    intents_by_message = {
        message: [Intent.OFFER] if message.offer_price else classify_message(message.text) for message in unanswered
    }
    intents = select_intents([intent for intents in intents_by_message.values() for intent in intents])

    if not listing:
        return Enquiry(language, intents)
    words = load_reply_language(language)
    offers = [message for message in unanswered if Intent.OFFER in intents_by_message[message]]
    return Enquiry(
        language, intents, find_offer_price(offers, listing, words), find_quoted_price(messages, listing, words)
    )


def list_unanswered_messages(messages: Sequence[ThreadMessage]) -> list[ThreadMessage]:
    latest_messages = reversed(messages[-MAX_UNANSWERED_MESSAGE_COUNT:])
    return list(takewhile(lambda message: message.sender == Sender.BUYER, latest_messages))[::-1]


def join_texts(messages: Sequence[ThreadMessage]) -> str:
    return "\n".join(message.text for message in messages)


def select_intents(intents: list[Intent]) -> list[Intent]:
    # Accepting an offer in the same reply would read as consent to the way of paying.
    if Intent.OFF_PLATFORM in intents:
        return [Intent.OFF_PLATFORM]
    return select_questions(intents)[-MAX_INTENT_COUNT:] or intents[-1:] or [Intent.OTHER]


def find_offer_price(offers: Sequence[ThreadMessage], listing: ThreadListing, words: ReplyLanguage) -> Decimal | None:
    for message in reversed(offers):
        if price := message.offer_price or parse_offer_price(message.text, listing.price, listing.currency, words):
            return price
    return None


def find_quoted_price(
    messages: Sequence[ThreadMessage], listing: ThreadListing, words: ReplyLanguage
) -> Decimal | None:
    for message in (message for message in reversed(messages) if message.sender == Sender.SELLER):
        if message.offer_price:
            return min(message.offer_price, listing.price)
        # A smaller amount in the seller's text is more likely the postage, or an offer that was refused.
        for amount in reversed(list_amounts(message.text, listing.price, words)):
            if amount.currency_marker and listing.price * (1 - MAX_DISCOUNT) <= amount.value < listing.price:
                return amount.value
    return None
