"""The format of listings.json."""

from decimal import Decimal
from pathlib import Path

from pydantic import BaseModel, ConfigDict, TypeAdapter
from pydantic.alias_generators import to_camel

from ai.results import Fibres, StudioSkipReason
from ai.taxonomy import Category, Colour, Condition, View


class Record(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True)


class PhotoRecord(Record):
    """The studio and mask paths are relative to the output directory."""

    file_name: str
    view: View
    studio_file: str | None = None
    mask_file: str | None = None
    studio_skip_reason: StudioSkipReason | None = None


class ListingRecord(Record):
    batch_name: str
    title: str | None
    description: str | None
    hashtags: list[str]
    language: str
    brand: str | None
    size: str | None
    fibres: Fibres | None
    colour: Colour | None
    category: Category | None
    condition: Condition
    price_quick: Decimal | None
    price_fair: Decimal | None
    price_max: Decimal | None
    currency: str
    photos: list[PhotoRecord]


def write_listings(listings: list[ListingRecord], path: Path) -> None:
    path.write_bytes(TypeAdapter(list[ListingRecord]).dump_json(listings, indent=2))
