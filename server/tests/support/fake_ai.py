"""A ListingAI with fixed results. A test photo's colour tells it which garment and view the photo shows."""

from collections import defaultdict
from decimal import Decimal

from PIL import Image

from ai.analysis import GarmentAnalysis, PhotoAnalysis
from ai.results import (
    Appearance,
    Intent,
    LabelReadings,
    ListingText,
    PhotoGroup,
    PriceSuggestion,
    Reading,
    Region,
    Reply,
    ReplyKind,
    ReplySuggestions,
    StudioResult,
    StudioSkipReason,
)
from ai.taxonomy import Category, Colour, Condition, Pattern, View
from listings.services.image_encoding import encode_jpeg

# Wider than the error that JPEG compression adds to a flat colour.
CHANNEL_STEP = 5
LABEL_REGION = Region(left=0.25, top=0.5, width=0.5, height=0.125, text_quarter_turns=1)


def encode_test_photo(garment_index=0, view=View.WHOLE):
    colour = (garment_index * CHANNEL_STEP, list(View).index(view) * CHANNEL_STEP + 100, 100)
    return encode_jpeg(Image.new("RGB", (48, 64), colour), quality=100)


class FakeListingAI:
    def analyse_photo(self, image):
        red, green, _ = image.getpixel((0, 0))
        garment = GarmentAnalysis(
            has_garment=True,
            view_probabilities={list(View)[round((green - 100) / CHANNEL_STEP)]: 1},
            category_probabilities={},
            colour_probabilities={},
            pattern_probabilities={},
            descriptors={"garment_index": [round(red / CHANNEL_STEP)]},
            mask_png=b"",
            mask_uncertainty=0,
        )
        return PhotoAnalysis(width=image.width, height=image.height, text_lines=[], garment=garment)

    def group_photos(self, photos):
        indexes_by_garment = defaultdict(list)
        for index, photo in enumerate(photos):
            indexes_by_garment[photo.analysis.garment.descriptors["garment_index"][0]].append(index)
        return [PhotoGroup(indexes, is_uncertain=len(indexes) == 1) for indexes in indexes_by_garment.values()]

    def read_labels(self, analyses):
        views = [analysis.garment.view for analysis in analyses]
        if View.LABEL not in views:
            return LabelReadings()
        label_index = views.index(View.LABEL)
        return LabelReadings(
            brand=Reading("Levi's", True, label_index, LABEL_REGION),
            size=Reading("M", False, label_index, LABEL_REGION),
            fibres=Reading({"cotton": 100}, True, label_index, LABEL_REGION),
            has_hang_tag=True,
        )

    def classify_appearance(self, analyses):
        return Appearance(Category.JEANS, Colour.NAVY, Pattern.PLAIN)

    def render_studio(self, image, analysis):
        if analysis.garment.view != View.WHOLE:
            return StudioResult(None, StudioSkipReason.NOT_WHOLE_VIEW, None)
        return StudioResult(encode_jpeg(Image.new("RGB", image.size, "white"), quality=90), None, None)

    def format_fibres(self, fibres, language):
        return ", ".join(f"{percent}% {name} ({language})" for name, percent in fibres.items())

    def write_text(self, facts, language, variant):
        title = f"{facts.brand or 'Unbranded'} {facts.category} ({language})"
        return ListingText(title, f"{title}, {facts.seller_note}, wording {variant}", [str(facts.category)])

    def suggest_prices(self, facts, currency):
        if currency not in ("EUR", "GBP"):
            return None
        fair = Decimal(20 if facts.condition == Condition.NEW_TAGS else 10) - (currency == "GBP")
        return PriceSuggestion(fair - 3, fair, fair + 5, sample_count=1200, basis_brand=facts.brand, is_rough=False)

    def suggest_replies(self, messages, listing, seller_language):
        return ReplySuggestions([Intent.AVAILABILITY], "fr", [Reply(ReplyKind.ANSWER, "Oui.", "Yes.")])
