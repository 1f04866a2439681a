from decimal import Decimal

import pytest

from ai.replies.amounts import parse_offer_price
from ai.replies.language import load_reply_language


def parse_for_30_euros(text, language):
    return parse_offer_price(text, Decimal(30), "EUR", load_reply_language(language))


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "would you take 20?", "20"),
        ("en", "€22.5 ok", "22.50"),
        ("en", "I can do EUR 18.", "18"),
        ("en", "A TENNER?", "10"),
        ("en", "twenty-five for this one?", "25"),
        ("en", "5€", "5"),
        ("fr", "12€50 ça va ?", "12.50"),
        ("fr", "17,50\u00a0€", "17.50"),
        ("fr", "20e et je prends", "20"),
        ("fr", "dix-huit euros", "18"),
        ("de", "25,- passt?", "25"),
        ("es", "te doy 19'50", "19.50"),
        ("it", "22 e chiudiamo", "22"),
        ("nl", "tientje?", "10"),
    ],
)
def test_amount_is_read_as_people_type_it(language, text, expected):
    assert parse_for_30_euros(text, language) == Decimal(expected)


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "20 instead of 30?"),
        ("en", "€30 is too much, 20?"),
        ("en", "20 for the size 12?"),
        ("en", "€20 + €3 postage"),
        ("en", "20 if you hold it 24h, I can pay on the 14th at 18:30"),
        ("en", "it has 2 marks, so 20?"),
        ("pl", "dam 20, bo stan 8/10"),
    ],
)
def test_other_numbers_are_not_the_offer(language, text):
    assert parse_for_30_euros(text, language) == 20


@pytest.mark.parametrize(
    ("language", "text"), [("en", "knock €3 off?"), ("en", "10% off?"), ("fr", "3 € de moins"), ("pt", "menos 3€")]
)
def test_discount_is_taken_off_the_price(language, text):
    assert parse_for_30_euros(text, language) == 27


@pytest.mark.parametrize("text", ["did you see my offer", "18 or 20?", "£20", "20 CHF", "€0", "€40 off", "9" * 2000])
def test_doubtful_amount_is_not_guessed(text):
    assert parse_for_30_euros(text, "en") is None


@pytest.mark.parametrize(("language", "text"), [("en", "twenty two"), ("pt", "vinte e dois euros")])
def test_part_of_a_spelled_out_number_is_not_the_offer(language, text):
    assert parse_for_30_euros(text, language) is None


@pytest.mark.parametrize(
    ("text", "currency"), [("250kr?", "SEK"), ("250kr?", "DKK"), ("250Kč", "CZK"), ("$250", "CAD")]
)
def test_amount_is_read_in_the_listings_currency(text, currency):
    assert parse_offer_price(text, Decimal(300), currency, load_reply_language("en")) == 250


@pytest.mark.parametrize("text", ["1.200 €", "1 200€", "€1,200.00"])
def test_thousands_separator_is_not_a_decimal_point(text):
    assert parse_offer_price(text, Decimal(1500), "EUR", load_reply_language("de")) == 1200
