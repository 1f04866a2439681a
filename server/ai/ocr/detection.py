"""Finds the boxes of text lines, including those to which the detector responds only weakly."""

from collections.abc import Iterator
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from ai.ocr.boxes import Box
from ai.ocr.crops import crop_box, resize_photo
from ai.ocr.models import load_model, run_model

MODEL_FILE_NAME = "PP-OCRv6_det_small.onnx"
MODEL_STRIDE_PIXELS = 32
# RapidOCR's defaults. The detector marks a shrunken core of each line, which UNCLIP_RATIO grows back.
TEXT_PROBABILITY = 0.3
UNCLIP_RATIO = 1.6
# Single letters, and labels that are a few pixels high, often peak between this value and TEXT_PROBABILITY.
WEAK_TEXT_PROBABILITY = 0.01
MIN_CORE_PIXEL_COUNT = 6
# Bounds the time spent on a page of text or a fabric printed with words.
MAX_DETECTION_COUNT = 80
MAX_USEFUL_ELONGATION = 4
# The angle of a rounder core is arbitrary.
MIN_DIRECTED_ELONGATION = 1.6


@dataclass(frozen=True)
class Detection:
    box: Box
    """Its width is the longer side. Which way the text runs is unknown."""
    probability: float

    @property
    def is_weak(self) -> bool:
        return self.probability < TEXT_PROBABILITY

    @property
    def text_likeness(self) -> float:
        return self.probability * min(self.box.elongation, MAX_USEFUL_ELONGATION)


class LineDetector:
    def __init__(self) -> None:
        self._session = load_model(MODEL_FILE_NAME)

    def detect_in_overview(self, pixels: MatLike, window: Box, scale: float) -> list[Detection]:
        """Detect text in an upright `window` that lies inside the photo, resized by about `scale`."""
        (left, top), _, (right, bottom), _ = window.corners.astype(int)
        overview = resize_photo(pixels[top:bottom, left:right], _get_input_size(window, scale))
        return _extract_detections(self._run_with_reference_text(overview), window, scale)

    def detect_in_search_window(self, pixels: MatLike, window: Box, scale: float) -> list[Detection]:
        crop = crop_box(pixels, window, _get_input_size(window, scale))
        return _extract_detections(self._run_with_reference_text(crop), window, scale)

    def detect_in_label_window(self, pixels: MatLike, window: Box, scale: float) -> list[Detection]:
        """Detect around a legible word. Reference text is not needed, and would weaken the response to a size tab."""
        crop = crop_box(pixels, window, _get_input_size(window, scale))
        return _extract_detections(run_model(self._session, crop)[0, 0], window, scale)

    def _run_with_reference_text(self, pixels: MatLike) -> NDArray[np.float32]:
        return run_model(self._session, _append_reference_text(pixels))[0, 0, : len(pixels)]


def _get_input_size(window: Box, scale: float) -> tuple[int, int]:
    width, height = (max(1, round(side * scale / MODEL_STRIDE_PIXELS)) for side in (window.width, window.height))
    return width * MODEL_STRIDE_PIXELS, height * MODEL_STRIDE_PIXELS


def _extract_detections(probabilities: NDArray[np.float32], window: Box, scale: float) -> list[Detection]:
    """Return the detections in the probability map of `window`, the most text-like first."""
    detections = []
    for points, probability in _find_cores(probabilities):
        offsets = ((points + 0.5) / probabilities.shape[::-1] - 0.5) * (window.width, window.height)
        detections.append(Detection(_fit_line_box(offsets, window, scale), probability))
    return sorted(detections, key=lambda detection: detection.text_likeness, reverse=True)[:MAX_DETECTION_COUNT]


def _append_reference_text(pixels: MatLike) -> MatLike:
    """Add a strip of small text below the image.

    Without clear text in view, the detector marks a whole garment or label as one character, which hides its lines.
    """
    strip = np.full((MODEL_STRIDE_PIXELS, pixels.shape[1], 3), 128, np.uint8)
    cv2.putText(strip, "Reference text 0123", (8, 21), cv2.FONT_HERSHEY_SIMPLEX, 0.45, (40, 40, 40), 1, cv2.LINE_AA)
    return cv2.vconcat([pixels, strip])


def _find_cores(probabilities: NDArray[np.float32]) -> Iterator[tuple[NDArray[np.intp], float]]:
    """Yield the (x, y) pixels of each line's core, and their mean probability."""
    for points in _find_components(probabilities > WEAK_TEXT_PROBABILITY):
        values = probabilities[points[:, 1], points[:, 0]]
        origin = points.min(axis=0)
        columns, rows = (points - origin).T
        is_core = np.zeros((rows.max() + 1, columns.max() + 1), dtype=bool)
        is_core[rows, columns] = values > TEXT_PROBABILITY * values.max()
        for core_offsets in _find_components(is_core):
            core = core_offsets + origin
            yield core, float(probabilities[core[:, 1], core[:, 0]].mean())


def _find_components(mask: NDArray[np.bool_]) -> Iterator[NDArray[np.intp]]:
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask.view(np.uint8))
    for label, (left, top, width, height, pixel_count) in enumerate(statistics[1:], start=1):
        if pixel_count >= MIN_CORE_PIXEL_COUNT:
            yield np.argwhere(label == labels[top : top + height, left : left + width].T) + np.array([left, top])


def _fit_line_box(core_offsets: NDArray[np.float64], window: Box, scale: float) -> Box:
    centre, (width, height), angle = cv2.minAreaRect(core_offsets.astype(np.float32))
    if max(width, height) < MIN_DIRECTED_ELONGATION * min(width, height):
        (width, height), angle = np.ptp(core_offsets, axis=0), 0
    x, y = window.convert_offsets(np.array(centre))
    core = Box(x, y, width, height, window.angle + angle).add_margin(0.5 / scale).align_with(0)
    box = core.add_margin(UNCLIP_RATIO * core.area / (2 * (core.width + core.height)))
    return box if box.width >= box.height else box.align_with(box.angle + (90 if box.angle < 0 else -90))
