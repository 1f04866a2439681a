"""The one interface through which the server uses the AI."""

from collections.abc import Sequence
from typing import Protocol

from PIL import Image

from ai.analysis import PhotoAnalysis
from ai.results import (
    AnalysedPhoto,
    Appearance,
    Fibres,
    LabelReadings,
    ListingFacts,
    ListingText,
    PhotoGroup,
    PriceSuggestion,
    ReplySuggestions,
    StudioResult,
    ThreadListing,
    ThreadMessage,
)


class ListingAI(Protocol):
    def analyse_photo(self, image: Image.Image) -> PhotoAnalysis:
        """Run every model on an upright sRGB image. No other method runs an image model."""

    def group_photos(self, photos: Sequence[AnalysedPhoto]) -> list[PhotoGroup]:
        """Partition a batch, given in the seller's order, into garments."""

    def read_labels(self, analyses: Sequence[PhotoAnalysis]) -> LabelReadings:
        """Read brand, size and fibres from the photos of one item."""

    def classify_appearance(self, analyses: Sequence[PhotoAnalysis]) -> Appearance:
        """Determine category, colour and pattern from the photos of one item."""

    def render_studio(self, image: Image.Image, analysis: PhotoAnalysis) -> StudioResult:
        """Replace the background and adjust the exposure, unless a guard refuses the result."""

    def format_fibres(self, fibres: Fibres, language: str) -> str:
        """Write a composition as the text of the material field."""

    def write_text(self, facts: ListingFacts, language: str, variant: int) -> ListingText:
        """Write listing text. Equal arguments give equal text, and `variant + 1` gives another wording."""

    def suggest_prices(self, facts: ListingFacts, currency: str) -> PriceSuggestion | None:
        """Suggest three prices, or return None when there is no price data in `currency`."""

    def suggest_replies(
        self, messages: Sequence[ThreadMessage], listing: ThreadListing | None, seller_language: str
    ) -> ReplySuggestions:
        """Suggest up to three replies to a thread, given oldest first. `listing` is None once it is deleted."""
