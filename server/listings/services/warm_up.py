"""Runs the AI once at the start of a process, so that no seller waits for a model to load."""

import logging
from io import BytesIO

from PIL import Image, ImageOps

from ai.analysis import PhotoAnalysis, TextLine
from ai.results import AnalysedPhoto, ListingFacts, Sender, ThreadMessage
from ai.taxonomy import Category, Condition, View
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
    analysis = _add_garment_and_label(listing_ai.analyse_photo(image))
    listing_ai.group_photos([AnalysedPhoto(analysis, None)] * 2)
    listing_ai.read_labels([analysis])
    listing_ai.render_studio(image, analysis)
    _write_listing()
    logger.info("The models are loaded")


def _create_image() -> Image.Image:
    return Image.new("RGB", (480, 640), (100, 100, 100))


def _add_garment_and_label(analysis: PhotoAnalysis) -> PhotoAnalysis:
    """Label reading and the studio skip a blank photo before they load their data and the matting network."""
    mask_file = BytesIO()
    ImageOps.expand(Image.new("L", (32, 32), 255), border=16).save(mask_file, "PNG")
    garment = analysis.garment.model_copy(
        update={
            "has_garment": True,
            "view_probabilities": {view: float(view is View.WHOLE) for view in View},
            "mask_png": mask_file.getvalue(),
            "hanger_mask_png": None,
            "mask_uncertainty": 0,
        }
    )
    return analysis.model_copy(update={"garment": garment, "text_lines": [LABEL_LINE]})


def _write_listing() -> None:
    facts = ListingFacts(
        condition=Condition.GOOD, category=Category.JEANS, brand="Hemlist", size="M", material="cotton"
    )
    get_listing_ai().write_text(facts, "en", 0)
    get_listing_ai().suggest_prices(facts, "EUR")
