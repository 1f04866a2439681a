"""Reads the text inside a box, in whichever direction it runs."""

from dataclasses import dataclass
from itertools import product

from cv2.typing import MatLike
from rapidocr.ch_ppocr_rec.utils import CTCLabelDecode

from ai.ocr.boxes import Box, crop_box
from ai.ocr.models import load_model, run_model

MODEL_FILE_NAME = "PP-OCRv6_rec_small.onnx"
MODEL_HEIGHT_PIXELS = 48
MIN_WIDTH_PIXELS = 32
MAX_WIDTH_PIXELS = 960
# Text that is read in the wrong direction rarely reaches this score.
CONFIDENT_SCORE = 0.85
CERTAIN_SCORE = 0.97
DIRECTION_PROBE_COUNT = 2
# Shorter texts and numbers, such as "XS" and "98", also read well upside down.
MIN_WORD_LENGTH = 3
# A box that is less elongated may hold one or two characters in any direction.
MIN_LINE_ELONGATION = 1.8


@dataclass(frozen=True)
class Recognition:
    box: Box
    text: str
    score: float

    @property
    def evidence(self) -> float:
        """Rank readings of the same pixels: a longer text is better only when its score is about as high."""
        return float(sum(map(str.isalnum, self.text)) ** 0.5 * self.score**4)


class LineRecogniser:
    def __init__(self) -> None:
        self._session = load_model(MODEL_FILE_NAME)
        self._decode = CTCLabelDecode(self._session.get_modelmeta().custom_metadata_map["character"].splitlines())

    def recognise_line(self, pixels: MatLike, box: Box, expected_angle: float) -> Recognition:
        """Read `box` in the direction nearest to `expected_angle`, and a doubtful line in the opposite one too."""
        box = box.align_with(expected_angle)
        if box.elongation < MIN_LINE_ELONGATION:
            return self._recognise_box(pixels, box)
        turns = (0, 180) if box.width > box.height else (90, -90, 0)
        recognitions = []
        for turn in turns:
            recognitions.append(self._recognise_box(pixels, box.align_with(box.angle + turn)))
            if recognitions[-1].score >= CONFIDENT_SCORE:
                break
        return max(recognitions, key=lambda recognition: recognition.evidence)

    def find_reading_angle(self, pixels: MatLike, boxes: list[Box]) -> float:
        """Return the direction in which one of a label's `boxes` reads best, or 0 when none is a line."""
        lines = [box for box in boxes if box.elongation >= MIN_LINE_ELONGATION][:DIRECTION_PROBE_COUNT]
        if not lines:
            return 0.0
        recognitions = []
        for box, turn in product(lines, (0, 180)):
            recognition = self._recognise_box(pixels, box.align_with(box.angle + turn))
            if recognition.score >= CERTAIN_SCORE and sum(map(str.isalpha, recognition.text)) >= MIN_WORD_LENGTH:
                return recognition.box.angle
            recognitions.append(recognition)
        best = max(recognitions, key=lambda recognition: recognition.evidence)
        is_word = best.score >= CONFIDENT_SCORE and sum(map(str.isalpha, best.text)) >= MIN_WORD_LENGTH
        return best.box.angle if is_word else lines[0].angle

    def _recognise_box(self, pixels: MatLike, box: Box) -> Recognition:
        width = min(max(round(MODEL_HEIGHT_PIXELS * box.width / box.height), MIN_WIDTH_PIXELS), MAX_WIDTH_PIXELS)
        [(text, score)], _ = self._decode(run_model(self._session, crop_box(pixels, box, (width, MODEL_HEIGHT_PIXELS))))
        return Recognition(box, text.strip(), score)
