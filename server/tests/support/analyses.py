"""Synthetic analyses, for tests of the code that combines them."""

from datetime import UTC, datetime, timedelta

import numpy as np

from ai.analysis import GarmentAnalysis, PhotoAnalysis, TextLine
from ai.grouping.parameters import load_parameters
from ai.grouping.photo_order import VIEW_ORDER
from ai.network.masks import encode_mask
from ai.results import AnalysedPhoto
from ai.taxonomy import Category, Colour, Pattern, View

START_TIME = datetime(2026, 5, 4, 10, tzinfo=UTC)
# The noise that gives two photos of a garment the cosine similarity of real ones: 0.9 for whole views, else about 0.6.
NOISE_BY_VIEW = {View.WHOLE: 0.33, View.DETAIL: 1.0, View.LABEL: 1.2}


def create_probabilities(label, probability=0.98):
    return {
        other: probability if other is label else (1 - probability) / (len(type(label)) - 1) for other in type(label)
    }


def create_descriptors(fabric_id, view, noise_seed):
    fabric_generator, noise_generator = (
        np.random.default_rng(fabric_id),
        np.random.default_rng([noise_seed, fabric_id, 1]),
    )
    descriptors = {}
    for name, view_means in load_parameters().descriptor_means.items():
        mean = view_means[VIEW_ORDER.index(view)]
        offset = fabric_generator.normal(size=len(mean)) + noise_generator.normal(0, NOISE_BY_VIEW[view], len(mean))
        descriptors[name] = (mean + offset).tolist()
    return descriptors


def create_analysis(view=View.WHOLE, *, fabric_id=0, noise_seed=0, texts=(), is_cropped=False, **garment_fields):
    """Analyses with the same `fabric_id` look alike."""
    mask = np.pad(np.ones((4, 4)), 0 if is_cropped or view is not View.WHOLE else 2)
    defaults = {
        "has_garment": True,
        "view_probabilities": create_probabilities(view),
        "category_probabilities": create_probabilities(list(Category)[fabric_id % len(Category)]),
        "colour_probabilities": create_probabilities(Colour.BLACK),
        "pattern_probabilities": create_probabilities(Pattern.PLAIN),
        "descriptors": create_descriptors(fabric_id, view, noise_seed),
        "mask_png": encode_mask(mask),
        "mask_uncertainty": 0,
    }
    text_lines = [TextLine(text=text, score=1, corners=[(0, 0), (90, 0), (90, 20), (0, 20)]) for text in texts]
    return PhotoAnalysis(
        width=900, height=1200, text_lines=text_lines, garment=GarmentAnalysis(**defaults | garment_fields)
    )


def create_batch(shots, seconds=None):
    """Create a photo for each letter of `shots`: "A" is a whole view of garment A, and "a" is its label."""
    letters = shots.replace(" ", "")
    times = [START_TIME + timedelta(seconds=value) for value in seconds] if seconds else [None] * len(letters)
    analyses = [
        create_analysis(View.WHOLE if letter.isupper() else View.LABEL, fabric_id=ord(letter.lower()), noise_seed=index)
        for index, letter in enumerate(letters)
    ]
    return [AnalysedPhoto(analysis, time) for analysis, time in zip(analyses, times, strict=True)]
