"""The AI that runs on this machine's CPU."""

from collections.abc import Sequence
from functools import cached_property
from typing import TYPE_CHECKING

from PIL import Image

from ai.analysis import PhotoAnalysis
from ai.appearance import classify_appearance
from ai.interface import ListingAI
from ai.prices import suggest_prices
from ai.replies import suggest_replies
from ai.results import AnalysedPhoto, LabelReadings, PhotoGroup, StudioResult
from ai.text import format_fibres, write_text

if TYPE_CHECKING:
    from ai.photo_analyser import PhotoAnalyser


class LocalListingAI(ListingAI):
    """API processes only write text and prices, so the photo methods import their libraries on first use."""

    classify_appearance = staticmethod(classify_appearance)
    format_fibres = staticmethod(format_fibres)
    write_text = staticmethod(write_text)
    suggest_prices = staticmethod(suggest_prices)
    suggest_replies = staticmethod(suggest_replies)

    def analyse_photo(self, image: Image.Image) -> PhotoAnalysis:
        return self._photo_analyser.analyse_photo(image)

    def group_photos(self, photos: Sequence[AnalysedPhoto]) -> list[PhotoGroup]:
        from ai.grouping.groups import group_photos

        return group_photos(photos)

    def read_labels(self, analyses: Sequence[PhotoAnalysis]) -> LabelReadings:
        from ai.labels.readings import read_labels

        return read_labels(analyses)

    def render_studio(self, image: Image.Image, analysis: PhotoAnalysis) -> StudioResult:
        from ai.studio.rendering import render_studio

        return render_studio(image, analysis)

    @cached_property
    def _photo_analyser(self) -> "PhotoAnalyser":
        from ai.photo_analyser import PhotoAnalyser

        return PhotoAnalyser()
