"""Turns synthetic garments into examples, with one photo analysis for each label or print."""

from collections.abc import Callable, Iterable
from random import Random

from ai.analysis import GarmentAnalysis, PhotoAnalysis, TextLine
from ai.taxonomy import View
from training.label_reading.examples import Example
from training.label_reading.synthetic.garments import SyntheticGarment, generate_garment
from training.label_reading.synthetic.printing import PHOTO_HEIGHT, PHOTO_WIDTH, Printing

LineReader = Callable[[Random, Printing], Iterable[TextLine]]

SYNTHETIC_SELLER = "synthetic"
# How often the garment network gives each view, by the true view.
VIEW_CONFUSION = {
    View.WHOLE: {View.WHOLE: 0.97, View.DETAIL: 0.03},
    View.LABEL: {View.LABEL: 0.75, View.DETAIL: 0.18, View.WHOLE: 0.07},
    View.DETAIL: {View.DETAIL: 0.6, View.WHOLE: 0.25, View.LABEL: 0.15},
}


def generate_examples(count: int, seed: int, read_lines: LineReader, has_rare_brand: bool = False) -> list[Example]:
    random = Random(seed)
    return [create_example(random, generate_garment(random, has_rare_brand), read_lines) for _ in range(count)]


def create_example(random: Random, garment: SyntheticGarment, read_lines: LineReader) -> Example:
    analyses = [
        _create_analysis(random, list(read_lines(random, printing)), printing.view) for printing in garment.printings
    ]
    return Example(SYNTHETIC_SELLER, analyses, garment.expected)


def _create_analysis(random: Random, lines: list[TextLine], view: View) -> PhotoAnalysis:
    """Return an analysis with view probabilities like the garment network's."""
    [view] = random.choices(list(VIEW_CONFUSION[view]), list(VIEW_CONFUSION[view].values()))
    probability = random.triangular(0.5, 1.0, 1.0)
    garment = GarmentAnalysis(
        has_garment=True,
        view_probabilities=dict.fromkeys(View, (1 - probability) / 2) | {view: probability},
        category_probabilities={},
        colour_probabilities={},
        pattern_probabilities={},
        descriptors={},
        mask_png=b"",
        mask_uncertainty=0.0,
    )
    return PhotoAnalysis(width=PHOTO_WIDTH, height=PHOTO_HEIGHT, text_lines=lines, garment=garment)
