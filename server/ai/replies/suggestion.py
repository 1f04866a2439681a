from collections.abc import Sequence
from decimal import Decimal

from babel import Locale
from babel.numbers import format_currency

from ai.replies.answers import Answer, list_answers
from ai.replies.enquiry import read_enquiry
from ai.replies.facts import format_facts
from ai.replies.language import load_reply_language
from ai.results import Intent, Reply, ReplySuggestions, Sender, ThreadListing, ThreadMessage
from ai.text.language import load_language, resolve_language
from ai.text.templates import list_placeholders

MAX_REPLY_COUNT = 3


class ReplyWriter:
    """Writes answers about one listing in one language."""

    def __init__(self, listing: ThreadListing | None, language: str) -> None:
        self.templates = load_reply_language(language).templates
        self.locale = Locale.parse(load_language(language).locale)
        self.currency = listing.currency if listing else ""
        self.facts = format_facts(listing, language) if listing else {}

    def has_facts(self, answer: Answer) -> bool:
        placeholders = list_placeholders(self.templates[answer.template_key])
        return all(self.facts.get(name) for name in placeholders if name != "price")

    def write_reply(self, answers: Sequence[Answer]) -> str:
        return " ".join(
            self.templates[answer.template_key].format(price=self.format_price(answer.price), **self.facts)
            for answer in answers
        )

    def format_price(self, price: Decimal | None) -> str:
        """Write a price as people do in a chat, without the decimals of a whole amount."""
        if price is None:
            return ""
        pattern = self.locale.currency_formats["standard"].pattern
        pattern = pattern if price % 1 else pattern.replace(".00", "")
        return format_currency(price, self.currency, pattern, self.locale, currency_digits=False)


def suggest_replies(
    messages: Sequence[ThreadMessage], listing: ThreadListing | None, seller_language: str
) -> ReplySuggestions:
    """Every reply answers all open questions. The replies differ in their answer to the main one."""
    seller_language = resolve_language(seller_language)
    enquiry = read_enquiry(messages, listing, seller_language)
    writer = ReplyWriter(listing, enquiry.language)
    translator = ReplyWriter(listing, seller_language) if enquiry.language != seller_language else None

    # A question about the price is the main one wherever it was asked, and otherwise the latest is.
    intents = sorted(enquiry.intents, key=lambda intent: intent in (Intent.OFFER, Intent.LOWEST_PRICE))
    *other_options, main_options = (
        list(filter(writer.has_facts, list_answers(intent, enquiry, listing))) for intent in intents
    )
    shared_answers = [options[0] for options in other_options if options != main_options]
    if all(message.sender == Sender.BUYER for message in messages):
        shared_answers.insert(0, Answer("greeting"))

    replies = []
    for main_answer in main_options[:MAX_REPLY_COUNT]:
        answers = [*dict.fromkeys(shared_answers), main_answer]
        translation = translator.write_reply(answers) if translator else None
        replies.append(Reply(main_answer.kind, writer.write_reply(answers), translation))
    return ReplySuggestions(enquiry.intents, enquiry.language, replies)
