import logging
from decimal import Decimal
from unittest.mock import patch

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from ai.results import Availability, Sender, ThreadListing, ThreadMessage
from tests.support.clients import get_error, get_json

BUYER_TEXT = "Toujours disponible ?"
LISTING = {"availability": "available", "price": "20.00", "currency": "eur", "floorPrice": "15.00", "brand": ""}


def request_suggestions(client, *messages, listing=LISTING):
    return client.post("/threads/suggest", {"messages": messages, "listing": listing, "sellerLanguage": "en-GB"})


def test_response_has_the_replies_and_their_language(api_client):
    response = request_suggestions(api_client, {"sender": "buyer", "text": BUYER_TEXT}, listing=None)

    assert get_json(response) == {
        "language": "fr",
        "replies": [{"kind": "answer", "text": "Oui.", "translation": "Yes."}],
    }


def test_ai_receives_the_offer_and_the_floor_price(api_client, fake_ai):
    with patch.object(fake_ai, "suggest_replies", wraps=fake_ai.suggest_replies) as suggest_replies:
        request_suggestions(api_client, {"sender": "buyer", "offerPrice": "12.5"})

    suggest_replies.assert_called_once_with(
        messages=[ThreadMessage(Sender.BUYER, offer_price=Decimal("12.50"))],
        listing=ThreadListing(Availability.AVAILABLE, Decimal(20), "EUR", floor_price=Decimal(15)),
        seller_language="en",
    )


@pytest.mark.parametrize("sender", ["buyer", "invalid"])
def test_buyer_message_is_neither_stored_nor_logged(api_client, caplog, sender):
    with caplog.at_level(logging.DEBUG), CaptureQueriesContext(connection) as queries:
        request_suggestions(api_client, {"sender": sender, "text": BUYER_TEXT})

    assert BUYER_TEXT not in caplog.text + str(queries.captured_queries)


@pytest.mark.parametrize("texts", [["a"] * 11, ["a" * 2001], ["\0"]])
def test_oversized_or_malformed_thread_is_refused(api_client, texts):
    response = request_suggestions(api_client, *({"sender": "buyer", "text": text} for text in texts))

    assert get_error(response) == (400, "invalidRequest")
