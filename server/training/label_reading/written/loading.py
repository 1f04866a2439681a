"""Loads the written garments. A line of a file is one garment: `brands;sizes;fibres;photos`.

Accepted values are separated by ",". Photos are separated by " // ", rows by "|" and a table's cells by "~".
A photo is a label view unless it starts with "whole>" or "detail>". "@7" after a text gives its row's height.
"""

import re
from pathlib import Path
from random import Random

from ai.taxonomy import View
from training.label_reading.examples import Example, ExpectedValues
from training.label_reading.synthetic.examples import LineReader, create_example
from training.label_reading.synthetic.garments import SyntheticGarment
from training.label_reading.synthetic.printing import Printing, Row

# Rules and weights may be tuned on the first file, and never on the second.
TUNING_PATH = Path(__file__).parent / "tuning.txt"
BLIND_PATH = Path(__file__).parent / "blind.txt"
HEIGHT_PATTERN = re.compile(r"@(\d+)")
DEFAULT_ROW_HEIGHT = 3
LINE_HEIGHT_PIXELS_BY_VIEW = {View.LABEL: 42, View.DETAIL: 36, View.WHOLE: 27}


def load_written_examples(path: Path, read_lines: LineReader, repetition_count: int = 1) -> list[Example]:
    """Return each garment `repetition_count` times, with its photos read anew by `read_lines`."""
    random = Random(0)
    garments = [_parse_garment(record) for record in path.read_text(encoding="utf-8").splitlines()]
    return [create_example(random, garment, read_lines) for garment in garments * repetition_count]


def _parse_garment(record: str) -> SyntheticGarment:
    brands, sizes, fibres, photos = record.split(";", maxsplit=3)
    percent_by_fibre = {fibre: int(percent) for fibre, percent in re.findall(r"(\w+)=(\d+)", fibres)}
    expected = ExpectedValues(_split_values(brands), _split_values(sizes), percent_by_fibre)
    return SyntheticGarment([_parse_photo(photo) for photo in photos.split(" // ")], expected)


def _split_values(text: str) -> list[str]:
    return text.split(",") if text else []


def _parse_photo(text: str) -> Printing:
    view_name, _, rows = text.rpartition(">")
    view = View(view_name or View.LABEL)
    return Printing([_parse_row(row) for row in rows.split("|")], view, LINE_HEIGHT_PIXELS_BY_VIEW[view], 0.0)


def _parse_row(text: str) -> Row:
    height = max(map(int, HEIGHT_PATTERN.findall(text)), default=DEFAULT_ROW_HEIGHT)
    return Row(HEIGHT_PATTERN.sub("", text).split("~"), height / DEFAULT_ROW_HEIGHT)
