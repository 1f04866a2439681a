"""The printed content of a synthetic photo, and where each text is."""

import cmath
import re
import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from random import Random

from ai.taxonomy import View

PHRASES = tomllib.loads((Path(__file__).parent / "phrases.toml").read_text(encoding="utf-8"))
PHOTO_WIDTH, PHOTO_HEIGHT = 1536, 2048
PHOTO_CENTRE = complex(PHOTO_WIDTH, PHOTO_HEIGHT) / 2
# In line heights.
CHARACTER_WIDTH = 0.45
COLUMN_WIDTH = 2.8
ROW_GAP = 0.1


@dataclass(frozen=True)
class Row:
    cells: list[str]
    relative_height: float = 1.0


@dataclass(frozen=True)
class Printing:
    """A label or a print in one photo."""

    rows: list[Row]
    view: View
    line_height: float
    angle_radians: float

    @property
    def direction(self) -> complex:
        return cmath.rect(1, self.angle_radians)

    def lay_out_cells(self) -> Iterator[tuple[str, complex, float]]:
        """Yield each text with its offset from the label's centre, before rotation, and its height."""
        top = -sum(row.relative_height + ROW_GAP for row in self.rows) * self.line_height / 2
        for row in self.rows:
            height = row.relative_height * self.line_height
            for index, text in enumerate(row.cells):
                x = (index - (len(row.cells) - 1) / 2) * COLUMN_WIDTH * self.line_height
                yield text, complex(x, top + height / 2), height
            top += height + ROW_GAP * self.line_height


def choose_phrase(random: Random, group: str, relative_height: float = 1.0) -> list[Row]:
    phrase = re.sub("#", lambda _: str(random.randrange(10)), random.choice(PHRASES[group]))
    return [Row([text], relative_height) for text in phrase.split("|")]
