"""Garments whose label values are known, for fitting and evaluation."""

import json
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from rapidfuzz import fuzz

from ai.analysis import PhotoAnalysis
from ai.labels.brands.lexicon import Brand, Lexicon, load_lexicon
from ai.labels.brands.selection import Candidate, find_candidates
from ai.labels.layout import find_blocks
from ai.normalization import normalize_key
from ai.results import Fibres
from evaluation.seller_photos import load_garments

MIN_SPELLING_SIMILARITY = 90


@dataclass(frozen=True)
class ExpectedValues:
    """Every accepted value. A field is empty when no photo shows it."""

    brands: list[str]
    sizes: list[str]
    fibres: Fibres

    def accepts_brand(self, name: str) -> bool:
        return normalize_key(name) in map(normalize_key, self.brands)


@dataclass(frozen=True)
class Example:
    seller: str
    analyses: list[PhotoAnalysis]
    expected: ExpectedValues

    def find_brand_candidates(self, is_brand_listed: bool) -> list[Candidate]:
        """Find the candidates with the whole lexicon, or as if the lexicon lacked this garment's brand."""
        lexicon = load_lexicon() if is_brand_listed else ReducedLexicon(self.expected.brands)
        return find_candidates(find_blocks(self.analyses), lexicon)


class ReducedLexicon(Lexicon):
    """A view of the lexicon without one garment's brand, its ranges and its other spellings."""

    def __init__(self, removed_names: list[str]) -> None:
        self._removed_keys = list(map(normalize_key, removed_names))

    def find_brand(self, key: str) -> Brand | None:
        brand = load_lexicon().find_brand(key)
        return None if brand and self._is_removed(brand) else brand

    def find_similar_brands(self, key: str) -> list[tuple[Brand, int]]:
        return [
            (brand, edits) for brand, edits in load_lexicon().find_similar_brands(key) if not self._is_removed(brand)
        ]

    def _is_removed(self, brand: Brand) -> bool:
        key = normalize_key(brand.name)
        return any(other in key or fuzz.ratio(other, key) >= MIN_SPELLING_SIMILARITY for other in self._removed_keys)


def load_examples(data_directory: Path, cache_directory: Path) -> Iterator[Example]:
    records = json.loads((data_directory / "garments.json").read_text(encoding="utf-8"))
    for record, garment in zip(records, load_garments(data_directory, cache_directory), strict=True):
        expected = ExpectedValues(record["brand"] or [], record["size"] or [], record["fibres"] or {})
        yield Example(record["seller"], [photo.analysis for photo in garment.photos], expected)
