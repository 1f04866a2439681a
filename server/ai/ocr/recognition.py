"""Reads the text inside a box, in whichever direction it runs."""

import re
from dataclasses import dataclass, replace
from itertools import combinations

from cv2.typing import MatLike

from ai.ocr.boxes import WEAVE_BLUR_PIXELS, Box, crop_box
from ai.ocr.columns import split_column
from ai.ocr.models import RecognitionModel

MODEL_HEIGHT_PIXELS = 48
MIN_WIDTH_PIXELS = 40
MAX_WIDTH_PIXELS = 960
MIN_VERIFIED_SCORE = 0.45
MIN_LEGIBLE_SCORE = 0.6
# A line with a lower score is also tried in another direction.
MIN_UPRIGHT_SCORE = 0.75
MIN_WORD_SCORE = 0.8
CONFIDENT_SCORE = 0.85
# Text that is read upside down stays below this score.
CERTAIN_SCORE = 0.97
# A box that is less elongated holds a few characters, and its shape says little about their direction.
MIN_LINE_ELONGATION = 1.8
# Longer lines are sentences, which are not worth a second reading.
MAX_NAME_ELONGATION = 7.0
# Shorter texts, such as "XS", also read well upside down.
MIN_WORD_LENGTH = 3
MIN_WORD_ELONGATION = 1.4
CELL_COUNTS = range(2, 9)
# What the model sees in patterns and stitches: punctuation, one character that no size uses, or a repeated one.
NOISE_PATTERN = re.compile(r"[^\w&]*|[^02-9&SMLGPDFEWTsml]|(.)\1\1+")


@dataclass(frozen=True)
class Frame:
    """A way to crop a box for the model."""

    margin_ratio: float
    width_ratio: float
    blur_pixels: float

    def crop_line(self, pixels: MatLike, box: Box) -> MatLike:
        box = box.add_margin(self.margin_ratio * min(box.width, box.height))
        width = round(self.width_ratio * MODEL_HEIGHT_PIXELS * box.width / box.height)
        size = (min(max(width, MIN_WIDTH_PIXELS), MAX_WIDTH_PIXELS), MODEL_HEIGHT_PIXELS)
        return crop_box(pixels, box, size, self.blur_pixels)


# Narrowed text is read faster, and widely spaced names more accurately.
DEFAULT_FRAME = Frame(margin_ratio=0, width_ratio=0.9, blur_pixels=WEAVE_BLUR_PIXELS)
WIDE_FRAME = Frame(margin_ratio=0.12, width_ratio=0.75, blur_pixels=0)
TIGHT_FRAME = Frame(margin_ratio=-0.1, width_ratio=1.0, blur_pixels=WEAVE_BLUR_PIXELS)


@dataclass(frozen=True)
class Recognition:
    box: Box
    text: str
    score: float

    @property
    def evidence(self) -> float:
        """Rank readings of the same pixels: a longer text is better only when its score is about as high."""
        return float(sum(map(str.isalnum, self.text)) ** 0.5 * self.score**4)

    @property
    def is_word(self) -> bool:
        return self.score >= MIN_WORD_SCORE and len(set(filter(str.isalnum, self.text))) >= MIN_WORD_LENGTH


class LineRecogniser:
    """Reads boxes of one photo. A box that is requested again is not read again."""

    def __init__(self, model: RecognitionModel, pixels: MatLike) -> None:
        self._model = model
        self._pixels = pixels
        self._cache: dict[tuple[Box, Frame], Recognition] = {}

    def find_word(self, boxes: list[Box]) -> Recognition | None:
        """Read `boxes` both ways until one holds a word, which gives the direction of their label."""
        for box in boxes:
            if box.elongation >= MIN_WORD_ELONGATION:
                recognition = self._recognise_best([box, box.align_with(box.angle + 180)], CERTAIN_SCORE)
                if recognition.is_word:
                    return recognition
        return None

    def recognise_lines(self, box: Box, label_angle: float) -> list[Recognition]:
        """Return the legible text of `box`: one line, or the cells of a table's column."""
        lines = [self._recognise_best(_list_directions(box, label_angle), MIN_UPRIGHT_SCORE)]
        column = box.align_with(label_angle)
        is_stacked = column.height > column.width * (1 if lines[0].score < CONFIDENT_SCORE else MIN_LINE_ELONGATION)
        if is_stacked and not lines[0].is_word and len(cells := split_column(self._pixels, column)) in CELL_COUNTS:
            lines = [self._recognise_box(cell) for cell in cells]
        lines = [self._verify_line(line) for line in lines if line.score >= MIN_VERIFIED_SCORE]
        return [line for line in lines if line.score >= MIN_LEGIBLE_SCORE]

    def _verify_line(self, line: Recognition) -> Recognition:
        """Read a short text or a doubtful name again in other frames."""
        is_short = len(line.text) < MIN_WORD_LENGTH
        if not is_short and (line.score >= CERTAIN_SCORE or line.box.elongation > MAX_NAME_ELONGATION):
            return line
        if not is_short:
            second = self._recognise_box(line.box, WIDE_FRAME)
            return max(line, second, key=lambda recognition: recognition.evidence)
        # The model sees a character in almost any small shape, and seldom the same one in two frames.
        readings = [line, *(self._recognise_box(line.box, frame) for frame in (WIDE_FRAME, TIGHT_FRAME))]
        agreements = [
            replace(first, score=(first.score + second.score) / 2)
            for first, second in combinations(readings, 2)
            if first.text.casefold() == second.text.casefold()
        ]
        return max(agreements, key=lambda recognition: recognition.score, default=replace(line, score=0))

    def _recognise_best(self, boxes: list[Box], sufficient_score: float) -> Recognition:
        recognitions = []
        for box in boxes:
            recognitions.append(self._recognise_box(box))
            if recognitions[-1].score >= sufficient_score:
                break
        return max(recognitions, key=lambda recognition: recognition.evidence)

    def _recognise_box(self, box: Box, frame: Frame = DEFAULT_FRAME) -> Recognition:
        if (box, frame) not in self._cache:
            text, score = self._model.recognise_text(frame.crop_line(self._pixels, box))
            self._cache[box, frame] = Recognition(box, text, 0 if NOISE_PATTERN.fullmatch(text) else score)
        return self._cache[box, frame]


def _list_directions(box: Box, label_angle: float) -> list[Box]:
    """Return `box` in each direction that its text may have, the likeliest first."""
    box = box.align_with(label_angle)
    if box.elongation < MIN_LINE_ELONGATION:
        box = replace(box, angle=label_angle)
        return list(dict.fromkeys([box, box.align_with(0)]))
    if box.width > MAX_NAME_ELONGATION * box.height:
        return [box]
    turns = (0, 180) if box.width > box.height else (90, -90)
    return [box.align_with(box.angle + turn) for turn in turns]
