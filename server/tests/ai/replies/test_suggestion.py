from dataclasses import replace
from decimal import Decimal

import pytest
from hypothesis import given, settings, strategies

from ai.replies import suggest_replies
from ai.results import Availability, Intent, ReplyKind, Sender, ThreadListing, ThreadMessage

LISTING = ThreadListing(
    Availability.AVAILABLE, Decimal(34), "EUR", description="Jumper. 80% wool, 20% cotton.", size="M", condition="Good"
)


def create_offer(price):
    return ThreadMessage(Sender.BUYER, offer_price=Decimal(price))


def create_seller_message(text):
    return ThreadMessage(Sender.SELLER, text)


def suggest_for(*messages, **listing_changes):
    thread = [ThreadMessage(Sender.BUYER, message) if isinstance(message, str) else message for message in messages]
    return suggest_replies(thread, replace(LISTING, **listing_changes), "en")


def get_texts_by_kind(suggestions):
    return {reply.kind: reply.text for reply in suggestions.replies}


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("Hi! Is this still available?", "Hi! Yes, it's still available."),
        ("Bonjour, c'est toujours dispo ?", "Bonjour\u00a0! Oui, l'article est toujours disponible."),
        ("IST DER PULLI NOCH DA", "Hallo! Ja, der Artikel ist noch zu haben."),
        ("hola, sigue disponible? 😊", "¡Hola! Sí, sigue disponible."),
        ("ciao e ancora disponibile", "Ciao! Sì, è ancora disponibile."),
        ("Is de trui nog beschikbaar?", "Hoi! Ja, het is nog beschikbaar."),
        ("czy sweter jest jeszcze dostepny", "Dzień dobry! Tak, ogłoszenie jest aktualne."),
        ("Olá, ainda está à venda?", "Olá! Sim, ainda está disponível."),
    ],
)
def test_reply_is_in_the_buyers_language(question, expected):
    assert suggest_for(question).replies[0].text == expected


def test_foreign_reply_states_the_listings_facts_in_both_languages():
    reply = suggest_for("Aus welchem Material ist der Pullover?").replies[0]

    assert reply.text == "Hallo! Das Material ist 80\u00a0% Wolle, 20\u00a0% Baumwolle."
    assert reply.translation == "Hi! It's 80% wool, 20% cotton."


def test_offer_without_text_is_answered_in_the_language_of_the_thread():
    suggestions = suggest_for("Bonjour, il taille comment ?", create_seller_message("Normalement."), create_offer(30))

    assert suggestions.language == "fr"


@pytest.mark.parametrize("question", ["How long is it in cm?", "What is it made of?", "When can you ship?"])
def test_missing_fact_is_not_invented(question):
    replies = suggest_for(question, description="", size=None).replies

    assert replies
    assert not any(character.isdigit() for reply in replies for character in reply.text)


def test_measurements_come_from_the_description():
    assert "Length 64 cm" in suggest_for("How long is it?", description="Soft. Length 64 cm.").replies[0].text


@pytest.mark.parametrize("offer", ["would you take 28?", create_offer(28)])
def test_offer_can_be_accepted_countered_or_declined(offer):
    assert get_texts_by_kind(suggest_for(offer)) == {
        ReplyKind.ACCEPT: "Hi! €28 plus shipping works for me. It's a deal!",
        ReplyKind.COUNTER_OFFER: "Hi! Thanks for your offer! Could we meet at €31?",
        ReplyKind.DECLINE: "Hi! Thanks for your offer, but I'll pass this time.",
    }


@pytest.mark.parametrize("message", [create_offer(28), "what's your lowest?"])
def test_proposed_price_respects_the_floor(message):
    assert "€32.50" in suggest_for(message, floor_price=Decimal("32.50")).replies[0].text


def test_acceptance_below_the_floor_comes_last_and_is_marked():
    assert suggest_for(create_offer(28), floor_price=Decimal(30)).replies[-1].kind == ReplyKind.ACCEPT_BELOW_FLOOR


def test_very_low_offer_is_countered_first():
    assert suggest_for(create_offer(10)).replies[0].kind == ReplyKind.COUNTER_OFFER


def test_second_counter_offer_is_below_the_first():
    suggestions = suggest_for(create_offer(22), create_seller_message("Could we meet at €28?"), create_offer(26))

    assert "€27" in get_texts_by_kind(suggestions)[ReplyKind.COUNTER_OFFER]


def test_lowest_price_is_not_above_the_sellers_counter_offer():
    suggestions = suggest_for(create_offer(22), create_seller_message("Could we meet at €28?"), "what's your lowest?")

    assert suggestions.replies[0].text == "Sorry, I'd like to stay at €28."


def test_size_number_is_not_an_offer():
    assert suggest_for("hi would it fit a 16 do you think?").intents == [Intent.SIZE]


def test_latest_of_two_offers_counts():
    assert "€30" in get_texts_by_kind(suggest_for("would you take 25?", create_offer(30)))[ReplyKind.ACCEPT]


def test_two_questions_get_one_reply():
    reply = suggest_for("What's your lowest price?", "And what is it made of?").replies[0]

    assert reply.text == "Hi! It's 80% wool, 20% cotton. I could do €31."


def test_answered_question_is_not_answered_again():
    suggestions = suggest_for("Is it available?", create_seller_message("Yes!"), "thanks so much")

    assert suggestions.replies[0].text == "You're welcome!"


def test_off_platform_request_is_only_refused():
    assert suggest_for("would you take 30?", "I can pay by PayPal").intents == [Intent.OFF_PLATFORM]


@pytest.mark.parametrize(
    ("availability", "expected"),
    [
        (Availability.RESERVED, "Hi! It's reserved at the moment."),
        (Availability.UNAVAILABLE, "Hi! Sorry, it's no longer available."),
    ],
)
def test_listing_that_cannot_be_bought_is_not_offered(availability, expected):
    assert suggest_for("Still available?", create_offer(30), availability=availability).replies[0].text == expected


def test_deleted_listing_is_unavailable():
    assert suggest_replies([create_offer(30)], None, "en").replies[0].text == "Hi! Sorry, it's no longer available."


@pytest.mark.parametrize("text", ["", "🙈", "こんにちは", "qzx vvk"])
def test_unclear_message_gets_neutral_replies_in_the_sellers_language(text):
    suggestions = suggest_for(text)

    assert (suggestions.intents, suggestions.language) == ([Intent.OTHER], "en")


def test_listing_text_is_not_parsed_as_a_template():
    assert "{price} <M>" in suggest_for("What size is it?", size="{price} <M>").replies[0].text


@settings(derandomize=True, deadline=None)
@given(strategies.text(max_size=60) | strategies.text("0123456789 .,€%-", max_size=60).map("take {} off".format))
def test_any_text_gets_one_to_three_replies(text):
    assert 1 <= len(suggest_for(text).replies) <= 3
