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
from ai.ocr.windows import cluster_detections, may_be_fragment, plan_window

OVERVIEW_SIDE_PIXELS = 640
# These limits bound the time spent on patterned fabric, where many places look like text.
MAX_WINDOW_COUNT = 4
MAX_WEAK_WINDOW_COUNT = 3
MAX_CLUSTER_COUNT = 6
DIRECTION_PROBE_COUNT = 2
# Fainter responses in an enlarged window are fabric.
MIN_WINDOW_PROBABILITY = 0.05
MIN_LINE_HEIGHT_PIXELS = 9
MAX_GLYPH_COUNT = 4
# Boxes with no word among them are a pattern, or at most a lone size.
MAX_WORDLESS_BOX_COUNT = 3
MAX_TAB_ELONGATION = 4
MAX_TAB_BOX_COUNT = 2


class TextReader:
    def __init__(self) -> None:
        self._detector = LineDetector()
        self._recognition_model = RecognitionModel()

    def read_lines(self, image: Image.Image) -> list[TextLine]:
        """Read the text lines of an RGB image, from top to bottom."""
        pixels = np.asarray(image)
        recogniser = LineRecogniser(self._recognition_model, pixels)
        scan = PhotoScan(self._detector, recogniser, pixels, OVERVIEW_SIDE_PIXELS / max(image.size))
        return [
            TextLine(text=line.text, score=round(line.score, 3), corners=line.box.corners.round(1).tolist())
            for line in sorted(scan.read_photo(), key=lambda line: line.box.y)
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

    def read_photo(self) -> list[Recognition]:
        detections = self.detector.detect_in_photo(self.pixels, self.overview_scale)
        for cluster in cluster_detections(detections, self.overview_scale)[:MAX_CLUSTER_COUNT]:
            self._read_cluster(cluster)
        ranked_lines = sorted(self.lines, key=lambda line: line.evidence, reverse=True)
        return [ranked_lines[index] for index in find_distinct_indexes([line.box for line in ranked_lines])]

    def _read_cluster(self, cluster: list[Detection]) -> None:
        boxes = [detection.box for detection in cluster]
        is_unseen = not any(boxes[0].is_covered_by(window) for window in self.windows)
        if cluster[0].is_weak:
            if is_unseen and len(self.windows) < MAX_WEAK_WINDOW_COUNT:
                self._search_for_label(boxes, self.overview_scale)
            return
        word = self._find_word(boxes)
        if is_unseen and len(self.windows) < MAX_WINDOW_COUNT:
            if word:
                self._read_label(boxes, word, self.overview_scale)
            else:
                self._search_for_label(boxes, self.overview_scale)
        self._read_remaining_boxes(boxes, word)

    def _search_for_label(self, boxes: list[Box], base_scale: float) -> None:
        """Enlarge the surroundings of `boxes`, which were illegible at `base_scale`, and read what this reveals."""
        window, scale = plan_window(boxes, None, base_scale)
        line_boxes = self._detect_in_window(window, scale)
        word = self._find_word(line_boxes)
        if word:
            self._read_label(line_boxes, word, base_scale)
        self._read_remaining_boxes(line_boxes, word)

    def _read_label(self, boxes: list[Box], word: Recognition, base_scale: float) -> None:
        window, scale = plan_window(boxes, word.box, base_scale)
        line_boxes = self._detect_in_window(window, scale)
        self._read_boxes(line_boxes, window.angle)
        self.sentence_boxes += [box for box in line_boxes if box.elongation > MAX_NAME_ELONGATION]
        self._read_glyphs(window, word)
        # A small illegible box beside a name may be a size tab, with finer text in any direction.
        tab_boxes = [box for box in line_boxes if box.elongation < MAX_TAB_ELONGATION and not self._is_read(box)]
        if tab_boxes and base_scale == self.overview_scale:
            self._search_for_label(tab_boxes[:MAX_TAB_BOX_COUNT], scale)

    def _read_glyphs(self, window: Box, word: Recognition) -> None:
        word_boxes = [line.box for line in self.lines if line.is_word and line.box.is_covered_by(window)]
        smallest_box = min(word_boxes, key=lambda box: box.height, default=word.box)
        glyphs = [box for box in find_glyphs(self.pixels, window, smallest_box) if not self._is_read(box)]
        self._read_boxes(glyphs[:MAX_GLYPH_COUNT], window.angle)

    def _detect_in_window(self, window: Box, scale: float) -> list[Box]:
        self.windows.append(window)
        detections = self.detector.detect_in_window(self.pixels, window, scale)
        boxes = [detection.box for detection in detections if detection.probability >= MIN_WINDOW_PROBABILITY]
        return [box for box in boxes if not may_be_fragment(box, window)]

    def _find_word(self, boxes: list[Box]) -> Recognition | None:
        return self.recogniser.find_word(boxes[:DIRECTION_PROBE_COUNT])

    def _read_remaining_boxes(self, boxes: list[Box], word: Recognition | None) -> None:
        if word:
            self._read_boxes(boxes, word.box.angle)
        else:
            self._read_boxes(boxes[:MAX_WORDLESS_BOX_COUNT], 0)

    def _read_boxes(self, boxes: list[Box], label_angle: float) -> None:
        unread_boxes = [box for box in boxes if box.height >= MIN_LINE_HEIGHT_PIXELS and not self._is_read(box)]
        for box in unread_boxes:
            self.lines += self.recogniser.recognise_lines(box, label_angle)

    def _is_read(self, box: Box) -> bool:
        confident_boxes = [line.box for line in self.lines if line.score >= CONFIDENT_SCORE]
        return any(map(box.is_covered_by, confident_boxes + self.sentence_boxes))
