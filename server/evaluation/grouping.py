"""Measure grouping, cross-validated by seller, and the accuracy of colour, category and view."""

import time
from collections.abc import Mapping
from dataclasses import asdict
from statistics import fmean

import pandas as pd

from ai.appearance import classify_appearance
from ai.grouping.groups import group_photos
from ai.grouping.parameters import GroupingParameters
from evaluation.arrangements import ARRANGEMENTS, Batch, pack_batches, remove_times, shuffle_photos
from evaluation.partitions import compare_groups
from evaluation.seller_photos import Garment, create_argument_parser, load_garments
from training.grouping.fit import fit_parameters

# The search's result depends on the order, so the figure of one shuffle varies by about two points.
SHUFFLE_COUNT = 8


def fit_without_each_seller(batches: list[Batch]) -> dict[str, GroupingParameters]:
    sellers = {batch[0].seller for batch in batches}
    return {seller: fit_parameters([batch for batch in batches if batch[0].seller != seller]) for seller in sellers}


def measure_batches(batches: list[Batch], parameters_by_seller: Mapping[str, GroupingParameters]) -> pd.DataFrame:
    """Return one row for each batch, with its GroupingCounts and its CPU time."""
    rows = []
    for batch in batches:
        start = time.process_time()
        groups = group_photos(batch, parameters_by_seller[batch[0].seller])
        cpu_seconds = time.process_time() - start
        counts = compare_groups(groups, [photo.garment_id for photo in batch])
        rows.append(asdict(counts) | {"cpu_seconds": cpu_seconds})
    return pd.DataFrame(rows)


def summarise_batches(rows: pd.DataFrame) -> dict[str, float]:
    totals = rows.sum()
    return {
        "photos to move": totals["moved_photos"] / totals["photos"],
        "exact garments": totals["exact_groups"] / totals["garments"],
        "wrong groups marked": totals["marked_wrong_groups"] / max(totals["wrong_groups"], 1),
        "exact groups marked": totals["marked_exact_groups"] / max(totals["exact_groups"], 1),
        "worst CPU seconds": rows["cpu_seconds"].max(),
    }


def measure_appearance(garment: Garment) -> dict[str, float]:
    analyses = [photo.analysis for photo in garment.photos]
    appearance = classify_appearance(analyses)
    return {
        "colour": appearance.colour in garment.labels.colour,
        "category": appearance.category in garment.labels.category,
    }


def main() -> None:
    arguments = create_argument_parser(__doc__).parse_args()
    garments = load_garments(arguments.data_directory, arguments.cache_directory)
    batches = pack_batches(garments)
    parameters_by_seller = fit_without_each_seller(batches)
    cases = {name: list(map(arrange_photos, batches)) for name, arrange_photos in ARRANGEMENTS.items()}
    cases[f"{SHUFFLE_COUNT} shuffles, no times"] = [
        remove_times(shuffle_photos(batch, seed)) for seed in range(SHUFFLE_COUNT) for batch in batches
    ]
    cases["three garments, no times"] = list(map(remove_times, pack_batches(garments, max_garment_count=3)))
    cases["one garment, no times"] = list(map(remove_times, pack_batches(garments, max_garment_count=1)))
    rows_by_case = {name: measure_batches(case_batches, parameters_by_seller) for name, case_batches in cases.items()}
    results = {name: summarise_batches(rows) for name, rows in rows_by_case.items()}
    print(pd.DataFrame(results).T.round(3).to_string(), end="\n\n")

    accuracies = pd.DataFrame(list(map(measure_appearance, garments))).mean()
    accuracies["view"] = fmean(photo.analysis.garment.view is photo.view for batch in batches for photo in batch)
    print(accuracies.round(3).to_string())


if __name__ == "__main__":
    main()
