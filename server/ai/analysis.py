"""The model outputs for one photo. The server stores them as JSON, so that no model runs twice on a photo."""

from typing import Literal

from pydantic import BaseModel, ConfigDict

from ai.taxonomy import Category, Colour, Pattern, View


class StoredModel(BaseModel):
    model_config = ConfigDict(frozen=True, ser_json_bytes="base64", val_json_bytes="base64")


class TextLine(StoredModel):
    text: str
    score: float
    corners: list[tuple[float, float]]
    """Four (x, y) points in photo pixels, clockwise from the top left of the text in its reading direction."""


class GarmentAnalysis(StoredModel):
    """The garment network's outputs."""

    has_garment: bool
    view_probabilities: dict[View, float]
    category_probabilities: dict[Category, float]
    colour_probabilities: dict[Colour, float]
    pattern_probabilities: dict[Pattern, float]
    descriptors: dict[str, list[float]]
    """Named appearance vectors that grouping compares, such as the embedding and the colour histogram."""
    mask_png: bytes
    """The garment probability as a greyscale PNG at the network's resolution, covering the whole photo."""
    hanger_mask_png: bytes | None = None
    """The same for the hanger, in a whole view."""
    mask_uncertainty: float
    """The share of the garment's area on which two passes disagree or are unsure. 1 when only one pass ran."""

    @property
    def view(self) -> View:
        return max(self.view_probabilities, key=lambda view: self.view_probabilities[view])


class PhotoAnalysis(StoredModel):
    format_version: Literal[1] = 1
    width: int
    height: int
    text_lines: list[TextLine]
    garment: GarmentAnalysis
