"""The workers' steps, on local files instead of database rows."""

from dataclasses import dataclass
from itertools import count
from pathlib import Path

import cv2
import numpy as np

from ai.grouping.photo_order import order_photos
from ai.interface import ListingAI
from ai.results import AnalysedPhoto, ListingFacts, Reading, StudioResult, Value
from ai.taxonomy import Condition
from cli.batches import get_text_name, read_photo
from cli.records import ListingRecord, PhotoRecord

# Photos cannot show the condition, and the command has no seller to ask.
CONDITION = Condition.GOOD
CURRENCY = "EUR"


@dataclass(frozen=True)
class ProcessedPhoto(AnalysedPhoto):
    record: PhotoRecord


class ListingPipeline:
    def __init__(
        self, listing_ai: ListingAI, output_directory: Path, language: str, *, skip_grouping: bool, skip_studio: bool
    ) -> None:
        self._listing_ai = listing_ai
        self._output_directory = output_directory
        self._language = language
        self._skip_grouping = skip_grouping
        self._skip_studio = skip_studio
        self._text_variants = count()

    def process_photo(self, batch_name: str, path: Path) -> ProcessedPhoto:
        """Run the steps that need the pixels, so that each file is decoded once. Raise PhotoError for a bad file."""
        photo = read_photo(path)
        analysis = self._listing_ai.analyse_photo(photo.image)
        record = PhotoRecord(file_name=get_text_name(path), view=analysis.garment.view)
        if not self._skip_studio:
            self._save_studio_result(self._listing_ai.render_studio(photo.image, analysis), batch_name, record)
        return ProcessedPhoto(analysis, photo.captured_at, record)

    def generate_listings(self, batch_name: str, photos: list[ProcessedPhoto]) -> list[ListingRecord]:
        return [
            self._generate_listing(batch_name, [photos[index] for index in indexes])
            for indexes in self._group_photos(photos)
        ]

    def _save_studio_result(self, result: StudioResult, batch_name: str, record: PhotoRecord) -> None:
        record.studio_skip_reason = result.skip_reason
        (self._output_directory / batch_name).mkdir(exist_ok=True)
        if result.jpeg:
            record.studio_file = f"{batch_name}/{record.file_name}.studio.jpg"
            (self._output_directory / record.studio_file).write_bytes(result.jpeg)
        if result.mask:
            record.mask_file = f"{batch_name}/{record.file_name}.mask.png"
            # OpenCV encodes a mask in half of Pillow's time.
            _, mask_png = cv2.imencode(".png", np.asarray(result.mask))
            (self._output_directory / record.mask_file).write_bytes(mask_png.tobytes())

    def _group_photos(self, photos: list[ProcessedPhoto]) -> list[list[int]]:
        if photos and self._skip_grouping:
            return [order_photos([photo.analysis for photo in photos])]
        return [group.photo_indexes for group in self._listing_ai.group_photos(photos)]

    def _generate_listing(self, batch_name: str, photos: list[ProcessedPhoto]) -> ListingRecord:
        analyses = [photo.analysis for photo in photos]
        readings = self._listing_ai.read_labels(analyses)
        appearance = self._listing_ai.classify_appearance(analyses)
        fibres = _get_certain_value(readings.fibres)
        facts = ListingFacts(
            condition=CONDITION,
            category=appearance.category,
            colour=appearance.colour,
            pattern=appearance.pattern,
            brand=_get_certain_value(readings.brand),
            size=_get_certain_value(readings.size),
            material=self._listing_ai.format_fibres(fibres, self._language) if fibres else None,
        )
        text, prices = None, None
        if facts.describes_garment:
            text = self._listing_ai.write_text(facts, self._language, next(self._text_variants))
            prices = self._listing_ai.suggest_prices(facts, CURRENCY)
        return ListingRecord(
            batch_name=batch_name,
            title=text.title if text else None,
            description=text.description if text else None,
            hashtags=text.hashtags if text else [],
            language=self._language,
            brand=facts.brand,
            size=facts.size,
            fibres=fibres,
            colour=facts.colour,
            category=facts.category,
            condition=facts.condition,
            price_quick=prices.quick if prices else None,
            price_fair=prices.fair if prices else None,
            price_max=prices.maximum if prices else None,
            currency=CURRENCY,
            photos=[photo.record for photo in photos],
        )


def _get_certain_value(reading: Reading[Value] | None) -> Value | None:
    return reading.value if reading and reading.is_certain else None
