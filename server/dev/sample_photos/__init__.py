"""Renders the sample photos. Lengths are in centimetres, with x to the right and y downwards."""

from pathlib import Path

SAMPLE_PHOTO_DIRECTORY = Path(__file__).parents[3] / "dev" / "sample-photos"
