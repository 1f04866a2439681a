from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import uuid4

from django.core.management import BaseCommand, CommandParser
from django.db import connection
from django.utils import timezone

from accounts.models import User
from dev.sample_photos import SAMPLE_PHOTO_DIRECTORY
from listings.choices import AnalysisStatus, BatchStatus, ItemStatus, LabelField
from listings.models import Batch, Item, LabelReading, Photo
from listings.services.image_encoding import build_image_files
from listings.services.image_storage import keep_images, stage_images
from shop.limits import MAX_PRICE_RULES_PER_ACCOUNT
from shop.models import PriceChange, PriceRule

ITEMS_PER_BATCH = 10
PHOTOS_PER_ITEM = 3
SHOP_ID = "shop-1"
PRICE = Decimal(12)
DESCRIPTION = "navy wool jumper in very good condition with ribbed cuffs " * 6
LABEL_REGION = {"left": 0.25, "top": 0.25, "width": 0.5, "height": 0.5}


class Command(BaseCommand):
    help = "Create accounts with generated items and a price history, for benchmarks. All photos share one file."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("item_count", type=int, help=f"For each account; a multiple of {ITEMS_PER_BATCH}.")
        parser.add_argument("emails", nargs="+")

    def handle(self, *args: Any, **options: Any) -> None:
        files = build_image_files(min(SAMPLE_PHOTO_DIRECTORY.glob("*.jpg")).read_bytes())
        with stage_images({uuid4(): files}) as key_by_photo_id:
            [storage_key] = key_by_photo_id.values()
            keep_images([storage_key])
        for email in options["emails"]:
            user = User.objects.create(email=email)
            create_photos(create_items(user, options["item_count"]), storage_key)
            create_price_history(user, options["item_count"])
        with connection.cursor() as cursor:
            cursor.execute("VACUUM ANALYZE")


def create_items(user: User, item_count: int) -> list[Item]:
    batches = Batch.objects.bulk_create(
        Batch(user=user, grouping_status=BatchStatus.GROUPED) for _ in range(item_count // ITEMS_PER_BATCH)
    )
    return Item.objects.bulk_create(
        Item(
            user=user,
            batch=batch,
            order=order,
            status=ItemStatus.READY if order % 2 else ItemStatus.PUSHED,
            language="en",
            title="Navy wool jumper",
            description=DESCRIPTION,
            search_text=f"{uuid4().hex} {DESCRIPTION}",
            currency="EUR",
            price_chosen=PRICE,
        )
        for batch in batches
        for order in range(ITEMS_PER_BATCH)
    )


def create_photos(items: list[Item], storage_key: str) -> None:
    photos = Photo.objects.bulk_create(
        Photo(
            user_id=item.user_id,
            batch_id=item.batch_id,
            item_id=item.id,
            order=item.order * PHOTOS_PER_ITEM + index,
            index_in_item=index,
            width=1536,
            height=2048,
            storage_key=storage_key,
            studio_key=storage_key,
            analysis_status=AnalysisStatus.DONE,
        )
        for item in items
        for index in range(PHOTOS_PER_ITEM)
    )
    LabelReading.objects.bulk_create(
        LabelReading(item=item, photo=photo, field=LabelField.SIZE, value="M", is_certain=True, region=LABEL_REGION)
        for item, photo in zip(items, photos[::PHOTOS_PER_ITEM], strict=True)
    )


def create_price_history(user: User, listing_count: int) -> None:
    listings = [{"user": user, "shop_id": SHOP_ID, "listing_id": str(index)} for index in range(listing_count)]
    PriceChange.objects.bulk_create(
        PriceChange(
            **listing,
            old_price=PRICE,
            new_price=PRICE - 1,
            source="bulk",
            result="ok",
            at=timezone.now() - timedelta(hours=index),
        )
        for index, listing in enumerate(listings)
    )
    PriceRule.objects.bulk_create(
        PriceRule(**listing, drop_percent=10, floor_price=PRICE / 2, last_like_count=0)
        for listing in listings[:MAX_PRICE_RULES_PER_ACCOUNT]
    )
