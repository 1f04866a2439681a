"""Runs the AI once at the start of a process, so that no seller waits for a model to load."""

import logging
from io import BytesIO

from PIL import Image

from ai.analysis import TextLine
from ai.results import AnalysedPhoto, ListingFacts, Sender, ThreadMessage
from ai.taxonomy import Category, Condition
from listings.services.conversion_process import conversion_process
from listings.services.image_encoding import encode_jpeg
from listings.services.listing_ai import get_listing_ai
from listings.services.photo_conversion import convert_photo

logger = logging.getLogger(__name__)

LABEL_LINE = TextLine(text="Hemlist", score=1, corners=[(50, 200), (400, 200), (400, 280), (50, 280)])


def warm_up_api() -> None:
    conversion_process.call_function(convert_photo, BytesIO(encode_jpeg(_create_image(), quality=90)))
    _write_listing()
    get_listing_ai().suggest_replies([ThreadMessage(Sender.BUYER, "Is it still available?")], None, "en")


def warm_up_worker() -> None:
    listing_ai = get_listing_ai()
    image = _create_image()
    analysis = listing_ai.analyse_photo(image).model_copy(update={"text_lines": [LABEL_LINE]})
    listing_ai.group_photos([AnalysedPhoto(analysis, None)] * 2)
    listing_ai.read_labels([analysis])
    listing_ai.render_studio(image, analysis)
    _write_listing()
    logger.info("The models are loaded")


def _create_image() -> Image.Image:
    return Image.new("RGB", (480, 640), (100, 100, 100))


def _write_listing() -> None:
    facts = ListingFacts(
        condition=Condition.GOOD, category=Category.JEANS, brand="Hemlist", size="M", material="cotton"
    )
    get_listing_ai().write_text(facts, "en", 0)
    get_listing_ai().suggest_prices(facts, "EUR")
