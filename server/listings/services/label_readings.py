"""The values that were read from an item's labels, each with the photo region that shows it."""

from collections.abc import Sequence
from dataclasses import asdict

from ai.results import Fibres, LabelReadings, Reading
from listings.choices import LabelField
from listings.models import Item, Photo
from listings.services.listing_ai import get_listing_ai


def save_label_readings(item: Item, readings: LabelReadings, photos: Sequence[Photo]) -> None:
    """Store the readings of `photos`, and fill the certain ones into the unedited fields of the unsaved `item`."""
    item.has_hang_tag = readings.has_hang_tag
    reading_by_field: dict[LabelField, Reading[str] | Reading[Fibres] | None] = {
        LabelField.BRAND: readings.brand,
        LabelField.SIZE: readings.size,
        LabelField.MATERIAL: readings.fibres,
    }
    current_photos = set(item.photos.all())
    for field, reading in reading_by_field.items():
        if reading and photos[reading.photo_index] in current_photos:
            _save_reading(item, field, reading, photos[reading.photo_index])


def translate_material(item: Item) -> None:
    """Rewrite the composition that was read in the item's language. The seller's own words stay."""
    reading = item.label_readings.filter(field=LabelField.MATERIAL).first()
    if reading is None or reading.fibres is None:
        return
    translation = get_listing_ai().format_fibres(reading.fibres, item.language)
    if item.material == reading.value:
        item.material = translation
    reading.value = translation
    reading.save(update_fields=["value"])


def _save_reading(item: Item, field: LabelField, reading: Reading[str] | Reading[Fibres], photo: Photo) -> None:
    if isinstance(reading.value, str):
        value, fibres = reading.value, None
    else:
        value, fibres = get_listing_ai().format_fibres(reading.value, item.language), reading.value
    item.label_readings.update_or_create(
        field=field,
        defaults={
            "value": value,
            "fibres": fibres,
            "is_certain": reading.is_certain,
            "photo": photo,
            "region": asdict(reading.region),
        },
    )
    if reading.is_certain:
        item.set_unless_edited(**{field.value: value})
