"""Reads the price that a message proposes. A wrong amount costs the seller money, so a doubtful one is not returned."""

import re
from dataclasses import dataclass
from decimal import Decimal

from ai.replies.language import ReplyLanguage

MARKERS_BY_CURRENCY = {
    "CAD": ["$", "cad", "dollars", "bucks"],
    "CHF": ["chf", "franken", "francs"],
    "CZK": ["kč", "kc", "czk"],
    "DKK": ["kr", "dkk"],
    "EUR": ["€", "e", "eur", "euro", "euros", "balles", "pavos", "paus"],
    "GBP": ["£", "gbp", "pound", "pounds", "quid"],
    "HUF": ["huf", "forint"],
    "PLN": ["zł", "zl", "pln", "złote", "zlote", "złotych", "zlotych"],
    "RON": ["ron"],
    "SEK": ["kr", "sek"],
    "USD": ["$", "usd", "dollars", "bucks"],
}
CURRENCY_MARKERS = sorted({marker for markers in MARKERS_BY_CURRENCY.values() for marker in markers})
# After a space, "e" is the Italian and Portuguese word for "and".
SPACED_MARKERS = "|".join(re.escape(marker) for marker in CURRENCY_MARKERS if marker != "e")
AMOUNT = re.compile(
    rf"""
    (?:(?P<prefix>[€£$]|\beur|\bgbp|\bpln)\ ?|(?<!\w)(?<!\d[.,:/]))
    (?P<units>\d{{1,3}}(?:[.,\ ]\d{{3}})+|\d+)
    (?:(?P<separator>[.,'€])(?P<fraction>\d\d?)|[.,]-)?      # "12,50", "12€50" and "12,-"
    (?P<suffix>e|\ ?(?:{SPACED_MARKERS}|%))?
    (?!\w|[.,:/]\d)                                          # Not "24h", "14th", "18:30" or "9/10".
    """,
    re.VERBOSE,
)
WORD = re.compile(r"[^\W\d_]+(?:-[^\W\d_]+)*")
# A number without a currency that is smaller than this share of the price is more likely a quantity or a date.
MIN_UNMARKED_SHARE = Decimal("0.25")


@dataclass(frozen=True)
class Amount:
    value: Decimal
    currency_marker: str | None


def parse_offer_price(text: str, price: Decimal, currency: str, language: ReplyLanguage) -> Decimal | None:
    """Return the one amount that `text` proposes for a listing at `price`, or None when there is none or several."""
    amounts = list_amounts(text, price, language)
    if any(amount.currency_marker not in (None, *MARKERS_BY_CURRENCY.get(currency, [])) for amount in amounts):
        return None

    marked_values = {amount.value for amount in amounts if amount.currency_marker and amount.value >= 1}
    plausible_values = {amount.value for amount in amounts if price * MIN_UNMARKED_SHARE <= amount.value <= price}
    # "15 instead of 20" repeats the listed price.
    values = marked_values - {price} or plausible_values - {price} or plausible_values
    return values.pop() if len(values) == 1 else None


def list_amounts(text: str, price: Decimal, language: ReplyLanguage) -> list[Amount]:
    text = " ".join(text.lower().split())
    # Several number words can be the parts of one number, as in "twenty two".
    if sum(word in language.number_words for word in WORD.findall(text)) == 1:
        text = WORD.sub(lambda match: str(language.number_words.get(match[0], match[0])), text)
    return [amount for match in AMOUNT.finditer(text) if (amount := read_amount(match, price, language))]


def read_amount(match: re.Match[str], price: Decimal, language: ReplyLanguage) -> Amount | None:
    if is_in_phrase(match, language.non_offer_phrases):
        return None
    units = re.sub(r"\D", "", match["units"])
    value = Decimal(f"{units}.{match['fraction'] or 0}")
    marker = (match["prefix"] or match["suffix"] or match["separator"] or "").strip()
    is_discount = is_in_phrase(match, language.discount_phrases)
    if marker == "%":
        return Amount(round(price * (1 - value / 100), 2), None) if is_discount and value < 100 else None
    return Amount(price - value if is_discount else value, marker if marker in CURRENCY_MARKERS else None)


def is_in_phrase(match: re.Match[str], phrases: list[str]) -> bool:
    text = f"{match.string[: match.start()]}{{amount}}{match.string[match.end() :]}"
    return any(re.search(rf"(?<!\w){re.escape(phrase)}(?!\w)", text) for phrase in phrases if phrase in text)
