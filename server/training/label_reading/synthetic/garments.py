"""Chooses what a garment's labels and prints say, and which photos show them."""

import math
from dataclasses import dataclass
from functools import cache
from itertools import accumulate
from random import Random

from ai.labels.brands.lexicon import Brand, load_lexicon
from ai.labels.brands.names import find_name_end
from ai.normalization import normalize_key
from ai.taxonomy import View
from training.label_reading.examples import ExpectedValues
from training.label_reading.synthetic.compositions import generate_composition
from training.label_reading.synthetic.printing import PHOTO_HEIGHT, Printing, Row, choose_phrase
from training.label_reading.synthetic.sizes import generate_size

# The most popular brand is drawn this many times as often as the least popular.
POPULARITY_WEIGHT_RANGE = 400
MIN_LOGO_POPULARITY = 0.25
PRINT_LINE_HEIGHTS = {View.WHOLE: (18, 90), View.DETAIL: (30, 200)}
HANG_TAG_GROUPS = ("model_names", "codes", "colours")
EVENT_PROBABILITIES = {
    "slogan": 0.17,
    "background_text": 0.08,
    "brand_label": 0.8,
    "tagline": 0.45,
    "size": 0.8,
    "separate_size_label": 0.3,
    "any_row_order": 0.12,
    "origin": 0.55,
    "composition": 0.4,
    "care_label": 0.15,
    "brand_on_care_label": 0.25,
    "web_address": 0.15,
    "hang_tag": 0.15,
    "brand_in_whole_view": 0.3,
}


@dataclass(frozen=True)
class SyntheticGarment:
    printings: list[Printing]
    expected: ExpectedValues


def generate_garment(random: Random, has_rare_brand: bool) -> SyntheticGarment:
    brand = _choose_brand(random, has_rare_brand)
    name_rows, tagline_rows, brands = _print_name(random, brand.name)
    has_logo = random.random() < (brand.popularity - MIN_LOGO_POPULARITY) / 2
    printings = _photograph_print(random, name_rows) if has_logo else []
    if not has_logo and _draw_event(random, "slogan"):
        slogan_rows = [Row(row.cells, random.uniform(1, 3)) for row in choose_phrase(random, "slogans")]
        printings += _photograph_print(random, slogan_rows)
    if _draw_event(random, "background_text"):
        printings.append(Printing(choose_phrase(random, "backgrounds"), View.WHOLE, random.uniform(12, 40), 0))
    if not _draw_event(random, "brand_label"):
        name_rows, tagline_rows, brands = [], [], brands if has_logo else []
    size_rows, sizes = generate_size(random) if _draw_event(random, "size") else ([], [])
    fibre_rows, fibres = generate_composition(random) if _draw_event(random, "composition") else ([], {})
    origin_rows = choose_phrase(random, "origins", random.uniform(0.7, 1.0)) if _draw_event(random, "origin") else []
    labels = [name_rows + tagline_rows + size_rows + origin_rows]
    if _draw_event(random, "any_row_order"):
        labels = [[row for part in random.sample([name_rows, tagline_rows, size_rows, origin_rows], 4) for row in part]]
    elif _draw_event(random, "separate_size_label"):
        labels = [name_rows + tagline_rows, size_rows + origin_rows]
    if fibres or _draw_event(random, "care_label"):
        heading_rows = [Row(row.cells, 1.3) for row in name_rows] if _draw_event(random, "brand_on_care_label") else []
        labels.append(heading_rows + fibre_rows + _generate_care(random, brands))
    if name_rows and _draw_event(random, "hang_tag"):
        parts = [name_rows, *(choose_phrase(random, group, random.uniform(1, 1.5)) for group in HANG_TAG_GROUPS)]
        labels.append([row for part in random.sample(parts, len(parts) - 1) for row in part])
    printings += [_photograph_label(random, rows) for rows in labels if rows]
    if name_rows and _draw_event(random, "brand_in_whole_view"):
        printings.append(Printing(name_rows, View.WHOLE, random.uniform(6, 14), random.gauss(0, 0.1)))
    return SyntheticGarment(printings, ExpectedValues(brands, sizes, fibres))


def _draw_event(random: Random, event: str) -> bool:
    return random.random() < EVENT_PROBABILITIES[event]


def _photograph_print(random: Random, rows: list[Row]) -> list[Printing]:
    views = random.sample([View.WHOLE, View.DETAIL], random.choice((1, 1, 2, 2, 3, 4)), counts=[4, 2])
    return [Printing(rows, view, random.uniform(*PRINT_LINE_HEIGHTS[view]), random.gauss(0, 0.1)) for view in views]


@cache
def _load_brand_distribution() -> tuple[list[Brand], list[float]]:
    brands = [brand for key, brand in load_lexicon().brand_by_key.items() if key.isascii()]
    return brands, list(accumulate(POPULARITY_WEIGHT_RANGE**brand.popularity for brand in brands))


def _choose_brand(random: Random, is_rare: bool) -> Brand:
    brands, cumulative_weights = _load_brand_distribution()
    return random.choices(brands, cum_weights=None if is_rare else cumulative_weights)[0]


def _print_name(random: Random, name: str) -> tuple[list[Row], list[Row], list[str]]:
    """Return the rows of `name`, the rows of its tagline, and the accepted values."""
    words = random.choice((str.upper, str.upper, str.lower, str))(name).split()
    height = random.uniform(1.2, 3.0)
    name_rows = [Row([" ".join(words)], height)]
    if len(words) > 1 and random.random() < 0.3:
        index = random.randrange(1, len(words))
        second_height = height * random.choice((1, 1, random.uniform(0.5, 1.4)))
        name_rows = [Row([" ".join(words[:index])], height), Row([" ".join(words[index:])], second_height)]
    accepted_names = [name, " ".join(words[: find_name_end(words)]) or name]
    if not _draw_event(random, "tagline"):
        return name_rows, [], accepted_names
    tagline_rows = choose_phrase(random, "taglines", height * random.uniform(0.35, 0.75))
    full_name = f"{name} {tagline_rows[0].cells[0]}"
    is_known_range = load_lexicon().find_brand(normalize_key(full_name)) is not None
    return name_rows, tagline_rows, accepted_names + [full_name] * is_known_range


def _generate_care(random: Random, brands: list[str]) -> list[Row]:
    groups = ["care"] * random.randint(1, 5) + ["origins"] * random.randint(0, 1) + ["codes"] * random.randint(0, 3)
    rows = [row for group in groups for row in choose_phrase(random, group)]
    if brands and _draw_event(random, "web_address"):
        rows.append(Row([f"www.{normalize_key(brands[0])}.com"]))
    return rows


def _photograph_label(random: Random, rows: list[Row]) -> Printing:
    view = View.LABEL if random.random() < 0.9 else View.DETAIL
    max_line_height = 0.7 * PHOTO_HEIGHT / max(1, sum(row.relative_height for row in rows))
    # A label in a side seam is often photographed sideways or upside down.
    quarter_turns = random.choice((0, 0, 0, 0, 0, 0, 1, 2, 3, random.uniform(0, 4)))
    angle = random.gauss(quarter_turns * math.pi / 2, 0.15)
    return Printing(rows, view, min(random.triangular(16, 75, 28), max_line_height), angle)
