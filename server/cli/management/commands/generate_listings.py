import sys
from collections import Counter
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from tqdm import tqdm

from ai.images import PhotoError
from ai.local import LocalListingAI
from ai.text import SUPPORTED_LANGUAGES, UnsupportedLanguageError, resolve_language
from cli.batches import Batch, list_batch
from cli.pipeline import ListingPipeline
from cli.records import ListingRecord, write_listings


class Command(BaseCommand):
    help = "Turn directories of photos into listings.json and studio photos, without a database."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "batch_directories", nargs="+", type=Path, metavar="BATCH_DIRECTORY", help="one batch, in file-name order"
        )
        parser.add_argument("--output-directory", type=Path, required=True, metavar="DIRECTORY")
        parser.add_argument("--language", default="en", help=f"one of {', '.join(SUPPORTED_LANGUAGES)} (default: en)")
        parser.add_argument("--skip-grouping", action="store_true", help="treat each directory as one item")
        parser.add_argument("--skip-studio", action="store_true", help="write no studio photos or masks")

    def handle(self, *, batch_directories: list[Path], output_directory: Path, **options: Any) -> None:
        try:
            language = resolve_language(options["language"])
            batches = [list_batch(directory) for directory in batch_directories]
            _check_unique_names(batches)
            output_directory.mkdir(parents=True, exist_ok=True)
        except (UnsupportedLanguageError, OSError) as error:
            raise CommandError(error) from error

        pipeline = ListingPipeline(
            LocalListingAI(),
            output_directory,
            language,
            skip_grouping=options["skip_grouping"],
            skip_studio=options["skip_studio"],
        )
        listings = _process_batches(pipeline, batches)
        listings_path = output_directory / "listings.json"
        write_listings(listings, listings_path)
        self.stdout.write(f"Wrote {len(listings)} listings to {listings_path}")


def _check_unique_names(batches: list[Batch]) -> None:
    [(name, count)] = Counter(batch.name for batch in batches).most_common(1)
    if count > 1:
        raise CommandError(f"{count} batch directories are named {name!r}; batch names must be unique.")


def _process_batches(pipeline: ListingPipeline, batches: list[Batch]) -> list[ListingRecord]:
    listings = []
    with tqdm(total=sum(len(batch.paths) for batch in batches), unit="photo") as progress_bar:
        for batch in batches:
            photos = []
            for path in batch.paths:
                try:
                    photos.append(pipeline.process_photo(batch.name, path))
                except PhotoError as error:
                    progress_bar.write(f"Skipped {path}: {error}", file=sys.stderr)
                progress_bar.update()
            listings += pipeline.generate_listings(batch.name, photos)
    return listings
