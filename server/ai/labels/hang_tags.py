"""Recognises a shop's tag by what sewn labels do not print: a price, terms of return or a barcode's number."""

import re

from ai.labels.layout import Block

TAG_TEXT_PATTERN = re.compile(
    r"""
    [$€£]\ ?\d+[.,]\d\d\b | \d[.,]\d\d\ ?(€|zł|(eur|usd|gbp|pln|chf|kr)\b) | \b(eur|usd|gbp|pln|chf)\ ?\d+[.,]\d\d\b
    | ^[$€£]\ ?\d{2,3}$ | ^\d{2,3}(,-)?\ ?(€|zł|kr)$     # OCR sees these signs in codes, so the price must stand alone.
    | \b(msrp|rrp|pvp|uvp|price|prix|precio|prezzo|preis|prijs|cena|suggested\ retail|compare\ at)\b
    | \btags?\ (is\ |are\ |must\ be\ |still\ )?(attached|removed)\b
    """,
    re.VERBOSE,
)
BARCODE_PATTERN = re.compile(r"\d{12,13}")


def has_hang_tag(blocks: list[Block]) -> bool:
    return any(
        TAG_TEXT_PATTERN.search(row) or _is_barcode_number(row.replace(" ", ""))
        for block in blocks
        for row in block.folded_text.splitlines()
    )


def _is_barcode_number(text: str) -> bool:
    """Tell whether `text` is a UPC or EAN number with a valid check digit."""
    if not BARCODE_PATTERN.fullmatch(text):
        return False
    return sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(reversed(text))) % 10 == 0
