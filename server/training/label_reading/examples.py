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
    name: str
    seller: str
    analyses: list[PhotoAnalysis]
    expected: ExpectedValues

    def find_brand_candidates(self, is_brand_listed: bool) -> list[Candidate]:
        """Find the candidates with the whole lexicon, or as if the lexicon lacked this garment's brand."""
        lexicon = load_lexicon() if is_brand_listed else ReducedLexicon(self.expected)
        return find_candidates(find_blocks(self.analyses), lexicon)


class ReducedLexicon(Lexicon):
    """The lexicon without one garment's brand, its ranges and its other spellings."""

    def __init__(self, expected: ExpectedValues) -> None:
        super().__init__(load_lexicon().brand_by_key)
        self._removed_keys = list(map(normalize_key, expected.brands))

    def _is_removed(self, name: str) -> bool:
        key = normalize_key(name)
        return any(
            removed in key or fuzz.ratio(removed, key) >= MIN_SPELLING_SIMILARITY for removed in self._removed_keys
        )

    def find_exact(self, key: str) -> Brand | None:
        brand = super().find_exact(key)
        return None if brand and self._is_removed(brand.name) else brand

    def find_similar(self, key: str) -> list[tuple[Brand, int]]:
        return [(brand, distance) for brand, distance in super().find_similar(key) if not self._is_removed(brand.name)]


def load_examples(photo_set_directory: Path, analysis_directory: Path) -> Iterator[Example]:
    """Yield the garments of `garments.json`, with the stored analysis of each photo."""
    for garment in json.loads((photo_set_directory / "garments.json").read_text(encoding="utf-8")):
        paths = [analysis_directory / f"{photo['file']}.json" for photo in garment["photos"]]
        analyses = [PhotoAnalysis.model_validate_json(path.read_bytes()) for path in paths]
        expected = ExpectedValues(garment["brand"] or [], garment["size"] or [], garment["fibres"] or {})
        yield Example(garment["id"], garment["seller"], analyses, expected)
