"""Reads a photo's text: a detection on a small overview, then an enlarged one around each label."""

import numpy as np
from cv2.typing import MatLike
from PIL import Image

from ai.analysis import TextLine
from ai.ocr.boxes import Box
from ai.ocr.detection import Detection, LineDetector
from ai.ocr.recognition import CERTAIN_SCORE, LineRecogniser, Recognition
from ai.ocr.windows import cluster_detections, plan_window, score_text_likeness

OVERVIEW_SIDE_PIXELS = 640
MAX_WINDOW_COUNT = 3
MIN_LINE_SCORE = 0.6
MIN_WEAK_LINE_SCORE = 0.85
# Boxes that share more of the smaller one's area are readings of the same text.
MAX_OVERLAP_RATIO = 0.6


class TextReader:
    def __init__(self) -> None:
        self._detector = LineDetector()
        self._recogniser = LineRecogniser()

    def read_lines(self, image: Image.Image) -> list[TextLine]:
        """Read the text lines of an RGB image, from top to bottom."""
        pixels = np.asarray(image)
        overview_scale = OVERVIEW_SIDE_PIXELS / max(image.size)
        photo_box = Box(image.width / 2, image.height / 2, image.width, image.height)
        detections = self._detector.detect_lines(pixels, photo_box, overview_scale)
        windows: list[Box] = []
        lines: list[Recognition] = []
        for cluster in cluster_detections(detections, overview_scale):
            cluster.sort(key=score_text_likeness, reverse=True)
            window = next((window for window in windows if _is_covered(cluster[0].box, window)), None)
            if cluster[0].is_weak and (window or len(windows) == MAX_WINDOW_COUNT):
                continue
            angle = self._recogniser.find_reading_angle(pixels, [detection.box for detection in cluster])
            if window is None and len(windows) < MAX_WINDOW_COUNT:
                window, scale = plan_window(cluster, angle, overview_scale)
                windows.append(window)
                lines += self._recognise_new_lines(
                    pixels, self._detector.detect_lines(pixels, window, scale), angle, lines
                )
            lines += self._recognise_new_lines(pixels, cluster, angle, lines)
        return [
            TextLine(text=line.text, score=round(line.score, 3), corners=line.box.corners.round(1).tolist())
            for line in sorted(_remove_duplicates(lines), key=lambda line: line.box.y)
        ]

    def _recognise_new_lines(
        self, pixels: MatLike, detections: list[Detection], angle: float, known_lines: list[Recognition]
    ) -> list[Recognition]:
        lines = []
        for detection in detections:
            if any(line.score >= CERTAIN_SCORE and _is_covered(detection.box, line.box) for line in known_lines):
                continue
            line = self._recogniser.recognise_line(pixels, detection.box, angle)
            if line.score >= (MIN_WEAK_LINE_SCORE if detection.is_weak else MIN_LINE_SCORE) and line.evidence > 0:
                lines.append(line)
        return lines


def _is_covered(box: Box, cover: Box) -> bool:
    return box.compute_overlap_area(cover) > MAX_OVERLAP_RATIO * box.area


def _remove_duplicates(lines: list[Recognition]) -> list[Recognition]:
    unique_lines: list[Recognition] = []
    for line in sorted(lines, key=lambda line: line.evidence, reverse=True):
        if not any(_is_covered(line.box, other.box) or _is_covered(other.box, line.box) for other in unique_lines):
            unique_lines.append(line)
    return unique_lines
