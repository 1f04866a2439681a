"""Recognises a shop's tag by what sewn labels do not print: a price or a barcode's number."""

import re

from ai.labels.layout import Block

PRICE_PATTERN = re.compile(
    r"[$€£] ?\d+[.,]\d\d\b|\d[.,]\d\d ?(€|eur\b|usd\b|gbp\b|pln\b|zł)|\b(msrp|rrp|pvp|price|prix|precio|prezzo|preis)\b"
)
BARCODE_PATTERN = re.compile(r"\d{12,13}")


def has_hang_tag(blocks: list[Block]) -> bool:
    return any(
        PRICE_PATTERN.search(row) or _is_barcode_number(row.replace(" ", ""))
        for block in blocks
        for row in block.folded_text.splitlines()
    )


def _is_barcode_number(text: str) -> bool:
    """Tell whether `text` is a UPC or EAN number with a valid check digit."""
    if not BARCODE_PATTERN.fullmatch(text):
        return False
    return sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(reversed(text))) % 10 == 0
