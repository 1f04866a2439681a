"""Keeps photo analyses as files. A photo is analysed again after a change of the garment network."""

import hashlib
from pathlib import Path

from pydantic import AwareDatetime, BaseModel

from ai.analysis import PhotoAnalysis
from ai.images import decode_photo
from ai.network.inference import MODEL_PATH
from ai.photo_analyser import PhotoAnalyser
from ai.results import AnalysedPhoto


class CacheEntry(BaseModel):
    analysis: PhotoAnalysis
    captured_at: AwareDatetime | None
    network_hash: str | None = None


class AnalysisCache:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self._directory = directory
        self._network_hash = hashlib.sha256(MODEL_PATH.read_bytes()).hexdigest()
        self._photo_analyser = PhotoAnalyser()

    def load_photo(self, photo_path: Path) -> AnalysedPhoto:
        entry_path = self._directory / f"{photo_path.name}.json"
        entry = CacheEntry.model_validate_json(entry_path.read_bytes()) if entry_path.exists() else None
        if entry is None or entry.network_hash != self._network_hash:
            photo = decode_photo(photo_path.read_bytes())
            analysis = self._photo_analyser.analyse_photo(photo.image)
            entry = CacheEntry(analysis=analysis, captured_at=photo.captured_at, network_hash=self._network_hash)
            entry_path.write_text(entry.model_dump_json(), encoding="utf-8")
        return AnalysedPhoto(entry.analysis, entry.captured_at)
