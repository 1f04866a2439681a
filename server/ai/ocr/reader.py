"""Reads a photo's text: a detection on a small overview, then an enlarged one around each label."""

from dataclasses import dataclass, field

import numpy as np
from cv2.typing import MatLike
from PIL import Image

from ai.analysis import TextLine
from ai.ocr.boxes import Box, find_distinct_indexes
from ai.ocr.detection import Detection, LineDetector
from ai.ocr.glyphs import find_glyphs
from ai.ocr.models import RecognitionModel
from ai.ocr.recognition import CONFIDENT_SCORE, MAX_NAME_ELONGATION, LineRecogniser, Recognition
from ai.ocr.search_areas import SearchArea, plan_garment_area, plan_photo_area
from ai.ocr.windows import can_be_enlarged, cluster_lines, may_be_fragment, plan_label_window, plan_search_window

OVERVIEW_SIDE_PIXELS = 640
# These limits bound the time spent on patterned fabric, where many places look like text.
MAX_WINDOW_COUNT = 4
MAX_WEAK_WINDOW_COUNT = 3
MAX_CLUSTER_COUNT = 6
DIRECTION_PROBE_COUNT = 2
# Fainter responses in an enlarged window are fabric.
MIN_WINDOW_PROBABILITY = 0.05
MIN_LINE_HEIGHT_PIXELS = 9
MAX_PART_WIDTH_RATIO = 0.85
MAX_GLYPH_COUNT = 4
# Boxes with no word among them are a pattern, or at most a lone size.
MAX_WORDLESS_BOX_COUNT = 3
MAX_TAB_ELONGATION = 4
MAX_TAB_BOX_COUNT = 2
# A label with more lines is a care label, which has no size tab.
MAX_NECK_LABEL_LINE_COUNT = 14


class TextReader:
    def __init__(self) -> None:
        self._detector = LineDetector()
        self._recognition_model = RecognitionModel()

    def read_lines(self, image: Image.Image, garment_box: Box | None = None) -> list[TextLine]:
        """Read the text lines of an RGB image, from top to bottom. `garment_box` bounds the garment of a whole view."""
        pixels, scale = np.asarray(image), OVERVIEW_SIDE_PIXELS / max(image.size)
        area = plan_garment_area(image.size, garment_box, scale) if garment_box else plan_photo_area(image.size)
        scan = PhotoScan(self._detector, LineRecogniser(self._recognition_model, pixels), pixels, scale)
        return [
            TextLine(text=line.text, score=round(line.score, 3), corners=line.box.corners.round(1).tolist())
            for line in sorted(scan.read_area(area), key=lambda line: line.box.y)
        ]


@dataclass
class PhotoScan:
    """The state of reading one photo."""

    detector: LineDetector
    recogniser: LineRecogniser
    pixels: MatLike
    overview_scale: float
    windows: list[Box] = field(default_factory=list)
    lines: list[Recognition] = field(default_factory=list)
    sentence_boxes: list[Box] = field(default_factory=list)
    """Long lines, which are read only once, legible or not."""

    def read_area(self, area: SearchArea) -> list[Recognition]:
        detections = self.detector.detect_in_overview(self.pixels, area.box, self.overview_scale)
        for boxes in cluster_lines(detections, self.overview_scale)[:MAX_CLUSTER_COUNT]:
            self._read_cluster(boxes)
        for box in area.rank_label_boxes(detections):
            if len(self.windows) < MAX_WEAK_WINDOW_COUNT and not self._is_in_window(box):
                self._search_for_label([box], self.overview_scale)
        ranked_lines = sorted(self.lines, key=lambda line: line.evidence, reverse=True)
        return [ranked_lines[index] for index in find_distinct_indexes([line.box for line in ranked_lines])]

    def _read_cluster(self, boxes: list[Box]) -> None:
        word = self._find_word(boxes)
        if len(self.windows) < MAX_WINDOW_COUNT and not self._is_in_window(boxes[0]):
            if word:
                self._read_label(boxes, word, self.overview_scale)
            else:
                self._search_for_label(boxes, self.overview_scale)
        self._read_remaining_boxes(boxes, word)

    def _search_for_label(self, boxes: list[Box], base_scale: float) -> None:
        """Enlarge the surroundings of `boxes`, which were illegible at `base_scale`, and read what this reveals."""
        window, scale = plan_search_window(boxes, base_scale)
        if self._has_read_care_label() or not can_be_enlarged(window, base_scale):
            return
        self.windows.append(window)
        line_boxes = _select_line_boxes(self.detector.detect_in_search_window(self.pixels, window, scale), window)
        word = self._find_word(line_boxes)
        if word:
            self._read_label(line_boxes, word, base_scale)
            # A line that this window cut off would be read more clearly than the whole line, and replace it.
            line_boxes = [box for box in line_boxes if not self._is_part_of_line(box)]
        self._read_remaining_boxes(line_boxes, word)

    def _read_label(self, boxes: list[Box], word: Recognition, base_scale: float) -> None:
        window, scale = plan_label_window(boxes, word.box.angle, base_scale)
        self.windows.append(window)
        line_boxes = _select_line_boxes(self.detector.detect_in_label_window(self.pixels, window, scale), window)
        self._read_boxes(line_boxes, window.angle)
        self.sentence_boxes += [box for box in line_boxes if box.elongation > MAX_NAME_ELONGATION]
        self._read_glyphs(window, word)
        # A small illegible box beside a name may be a size tab, with finer text in any direction.
        tab_boxes = [box for box in line_boxes if box.elongation < MAX_TAB_ELONGATION and self._is_worth_reading(box)]
        is_tab = base_scale != self.overview_scale
        if tab_boxes and not is_tab and len(line_boxes) <= MAX_NECK_LABEL_LINE_COUNT:
            self._search_for_label(tab_boxes[:MAX_TAB_BOX_COUNT], scale)

    def _read_glyphs(self, window: Box, word: Recognition) -> None:
        word_boxes = [line.box for line in self.lines if line.is_word and line.box.is_covered_by(window)]
        smallest_box = min(word_boxes, key=lambda box: box.height, default=word.box)
        glyphs = [box for box in find_glyphs(self.pixels, window, smallest_box) if self._is_worth_reading(box)]
        self.lines += self.recogniser.recognise_upright(glyphs[:MAX_GLYPH_COUNT])

    def _find_word(self, boxes: list[Box]) -> Recognition | None:
        return self.recogniser.find_word(boxes[:DIRECTION_PROBE_COUNT])

    def _read_remaining_boxes(self, boxes: list[Box], word: Recognition | None) -> None:
        if word and self._has_read_care_label():
            self._read_boxes([box for box in boxes if not self._is_in_window(box)], word.box.angle)
        elif word:
            self._read_boxes(boxes, word.box.angle)
        else:
            for box in filter(self._is_worth_reading, boxes[:MAX_WORDLESS_BOX_COUNT]):
                self.lines += self.recogniser.recognise_lone_text(box)

    def _read_boxes(self, boxes: list[Box], label_angle: float) -> None:
        unread_boxes = [box for box in boxes if self._is_worth_reading(box)]
        for box in unread_boxes:
            self.lines += self.recogniser.recognise_lines(box, label_angle)

    def _has_read_care_label(self) -> bool:
        """What is still illegible on a care label is a symbol, a fold or another script. A retry only costs time."""
        return sum(line.is_word for line in self.lines) > MAX_NECK_LABEL_LINE_COUNT

    def _is_in_window(self, box: Box) -> bool:
        return any(map(box.is_covered_by, self.windows))

    def _is_part_of_line(self, box: Box) -> bool:
        word_boxes = [line.box for line in self.lines if line.is_word]
        return any(box.is_covered_by(other) and box.width < MAX_PART_WIDTH_RATIO * other.width for other in word_boxes)

    def _is_worth_reading(self, box: Box) -> bool:
        finished_boxes = [line.box for line in self.lines if line.score >= CONFIDENT_SCORE] + self.sentence_boxes
        return box.height >= MIN_LINE_HEIGHT_PIXELS and not any(map(box.is_covered_by, finished_boxes))


def _select_line_boxes(detections: list[Detection], window: Box) -> list[Box]:
    boxes = [detection.box for detection in detections if detection.probability >= MIN_WINDOW_PROBABILITY]
    return [box for box in boxes if box.height >= MIN_LINE_HEIGHT_PIXELS and not may_be_fragment(box, window)]
