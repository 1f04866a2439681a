"""The arguments and results of the AI interface."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Generic, TypeVar

from PIL import Image

from ai.analysis import PhotoAnalysis
from ai.taxonomy import Category, Colour, Condition, Department, Pattern

Value = TypeVar("Value")

Fibres = dict[str, int]
"""Percent by the EU's English fibre name, such as {"cotton": 98, "elastane": 2}."""


@dataclass(frozen=True)
class AnalysedPhoto:
    analysis: PhotoAnalysis
    captured_at: datetime | None


@dataclass(frozen=True)
class PhotoGroup:
    photo_indexes: list[int]
    """Indexes into the batch, with the cover first and the labels last."""
    is_uncertain: bool


@dataclass(frozen=True)
class Region:
    """A rectangle in fractions of the photo's width and height."""

    left: float
    top: float
    width: float
    height: float
    text_quarter_turns: int = 0
    """How far the text in the rectangle is rotated clockwise, from 0 to 3."""


@dataclass(frozen=True)
class Reading(Generic[Value]):
    """A value read from a label. An uncertain reading is a suggestion, and is never filled in."""

    value: Value
    is_certain: bool
    photo_index: int
    region: Region


@dataclass(frozen=True)
class LabelReadings:
    brand: Reading[str] | None = None
    size: Reading[str] | None = None
    fibres: Reading[Fibres] | None = None
    has_hang_tag: bool = False


@dataclass(frozen=True)
class Appearance:
    category: Category | None = None
    colour: Colour | None = None
    pattern: Pattern | None = None


class StudioSkipReason(StrEnum):
    NO_GARMENT = "noGarment"
    NOT_WHOLE_VIEW = "notWholeView"
    SHAPE_GUARD = "shapeGuard"
    COLOUR_GUARD = "colourGuard"


@dataclass(frozen=True)
class StudioResult:
    """Exactly one of `jpeg` and `skip_reason` is set."""

    jpeg: bytes | None
    skip_reason: StudioSkipReason | None
    mask: Image.Image | None
    """The garment's opacity at the photo's size. Every whole view has one, even when a guard skips it."""


@dataclass(frozen=True)
class ListingFacts:
    """Everything that listing text may state."""

    condition: Condition
    department: Department | None = None
    category: Category | None = None
    colour: Colour | None = None
    pattern: Pattern | None = None
    brand: str | None = None
    size: str | None = None
    material: str | None = None
    """A composition ("98% cotton, 2% elastane") or the seller's own words. Known fibre names are translated."""
    seller_note: str | None = None

    @property
    def describes_garment(self) -> bool:
        """False when nothing is known about the garment, so that any text or price would be invented."""
        return any((self.category, self.colour, self.brand, self.size, self.material))


@dataclass(frozen=True)
class ListingText:
    title: str
    description: str
    hashtags: list[str]
    """Without the leading "#"."""


@dataclass(frozen=True)
class PriceSuggestion:
    quick: Decimal
    fair: Decimal
    maximum: Decimal
    sample_count: int
    """The number of listings in the price data with `basis_brand` (any brand when None) and the item's category."""
    basis_brand: str | None
    is_rough: bool


class Sender(StrEnum):
    BUYER = "buyer"
    SELLER = "seller"


@dataclass(frozen=True)
class ThreadMessage:
    sender: Sender
    text: str = ""
    offer_price: Decimal | None = None
    """Set for an offer made with the marketplace's own offer form."""


class Availability(StrEnum):
    AVAILABLE = "available"
    RESERVED = "reserved"
    UNAVAILABLE = "unavailable"


@dataclass(frozen=True)
class ThreadListing:
    """Everything that a reply may state. The text values are the marketplace's own."""

    availability: Availability
    price: Decimal
    currency: str
    floor_price: Decimal | None = None
    description: str = ""
    brand: str | None = None
    size: str | None = None
    condition: str | None = None


class Intent(StrEnum):
    """What a buyer asks about."""

    AVAILABILITY = "availability"
    OFFER = "offer"
    LOWEST_PRICE = "lowestPrice"
    SIZE = "size"
    CONDITION = "condition"
    MATERIAL = "material"
    SHIPPING = "shipping"
    BUNDLE = "bundle"
    RESERVATION = "reservation"
    PHOTOS = "photos"
    AUTHENTICITY = "authenticity"
    THANKS = "thanks"
    OFF_PLATFORM = "offPlatform"
    OTHER = "other"


class ReplyKind(StrEnum):
    ANSWER = "answer"
    ACCEPT = "accept"
    ACCEPT_BELOW_FLOOR = "acceptBelowFloor"
    COUNTER_OFFER = "counterOffer"
    DECLINE = "decline"


@dataclass(frozen=True)
class Reply:
    kind: ReplyKind
    text: str
    translation: str | None
    """The same reply in the seller's language, when the buyer writes in another."""


@dataclass(frozen=True)
class ReplySuggestions:
    intents: list[Intent]
    language: str
    replies: list[Reply]
