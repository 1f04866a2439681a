"""Reads the text inside a box, in whichever direction it runs."""

import re
from dataclasses import dataclass, replace
from itertools import combinations

from cv2.typing import MatLike

from ai.ocr.boxes import Box
from ai.ocr.columns import split_column
from ai.ocr.frames import DEFAULT_FRAME, PADDED_FRAME, STRETCHED_FRAME, TIGHT_FRAME, Frame
from ai.ocr.glyphs import is_on_plain_ground
from ai.ocr.models import RecognitionModel

MIN_VERIFIED_SCORE = 0.55
MIN_LEGIBLE_SCORE = 0.6
# A line with a lower score is also tried in another direction.
MIN_UPRIGHT_SCORE = 0.75
MIN_WORD_SCORE = 0.8
CONFIDENT_SCORE = 0.85
# Text that is read upside down seldom reaches this score.
CERTAIN_SCORE = 0.97
# A box that is less elongated holds a few characters, and its shape says little about their direction.
MIN_LINE_ELONGATION = 1.8
# Longer lines are sentences, which are worth a second reading only when they hold a percentage.
MAX_NAME_ELONGATION = 7.0
MAX_NAME_LENGTH = 16
# Shorter texts, such as "XS", also read well upside down.
MIN_WORD_LENGTH = 3
MIN_WORD_ELONGATION = 1.4
# The width of a character, in box heights.
MAX_CONDENSED_PITCH = 0.42
CELL_COUNTS = range(2, 9)
# What the model sees in patterns and stitches: punctuation, one character that no size uses, or a repeated one.
NOISE_PATTERN = re.compile(r"[^\w&]*|[^02-9&SMLGPDFEWTsml]|(.)\1\1+")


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
    def is_condensed(self) -> bool:
        return self.box.width < MAX_CONDENSED_PITCH * self.box.height * len(self.text)

    @property
    def is_word(self) -> bool:
        return self.score >= MIN_WORD_SCORE and len(set(filter(str.isalnum, self.text))) >= MIN_WORD_LENGTH

    @property
    def has_clear_direction(self) -> bool:
        return self.is_word or (self.score >= CERTAIN_SCORE and len(set(self.text)) > 1)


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
        line = self._recognise_best(_list_directions(box, label_angle), MIN_UPRIGHT_SCORE)
        column = replace(box.align_with(label_angle), angle=label_angle)
        is_stacked = column.height > column.width * (1 if line.score < CONFIDENT_SCORE else MIN_LINE_ELONGATION)
        cells = split_column(self._pixels, column) if is_stacked and not line.has_clear_direction else []
        return self.recognise_upright(cells if len(cells) in CELL_COUNTS else [line.box])

    def recognise_lone_text(self, box: Box) -> list[Recognition]:
        """Return the legible text of a box with no word nearby to give its direction."""
        upright_box = replace(box.align_with(0), angle=0)
        if box.elongation >= MIN_LINE_ELONGATION:
            return self.recognise_lines(box, 0)
        if not is_on_plain_ground(self._pixels, upright_box):
            return []
        # The model reads a sideways "XS" as "S".
        if upright_box.height > upright_box.width and self._recognise_box(upright_box).text:
            sideways = self._recognise_best([upright_box.align_with(angle) for angle in (90, -90)], CERTAIN_SCORE)
            if sideways.has_clear_direction:
                return self.recognise_upright([sideways.box])
        return self.recognise_lines(box, 0)

    def recognise_upright(self, boxes: list[Box]) -> list[Recognition]:
        """Return the legible texts of `boxes`, each read along its own direction."""
        lines = [self._recognise_box(box) for box in boxes]
        lines = [self._verify_line(line) for line in lines if line.score >= MIN_VERIFIED_SCORE]
        return [line for line in lines if line.score >= MIN_LEGIBLE_SCORE]

    def _verify_line(self, line: Recognition) -> Recognition:
        """Read a short or doubtful text again in another frame."""
        if len(line.text) < MIN_WORD_LENGTH:
            return self._verify_characters(line)
        is_sentence = line.box.elongation > MAX_NAME_ELONGATION or len(line.text) > MAX_NAME_LENGTH
        if line.score >= CERTAIN_SCORE or (is_sentence and "%" not in line.text):
            return line
        second = self._recognise_box(line.box, STRETCHED_FRAME if line.is_condensed else PADDED_FRAME)
        return max(line, second, key=lambda recognition: recognition.evidence)

    def _verify_characters(self, line: Recognition) -> Recognition:
        """The model sees a character in almost any small shape, and seldom the same one in two frames."""
        if len(line.text) == 1 and not is_on_plain_ground(self._pixels, line.box):
            return replace(line, score=0)
        readings = [line, self._recognise_box(line.box, TIGHT_FRAME)]
        if _find_agreement(readings).score < CERTAIN_SCORE:
            readings.append(self._recognise_box(line.box, PADDED_FRAME))
        return _find_agreement(readings)

    def _recognise_best(self, boxes: list[Box], sufficient_score: float) -> Recognition:
        recognitions = []
        for box in boxes:
            recognitions.append(self._recognise_box(box))
            # Text in another direction still gives some characters.
            if recognitions[-1].score >= sufficient_score or not recognitions[-1].text:
                break
        return max(recognitions, key=lambda recognition: recognition.evidence)

    def _recognise_box(self, box: Box, frame: Frame = DEFAULT_FRAME) -> Recognition:
        if (box, frame) not in self._cache:
            text, score = self._model.recognise_text(frame.crop_line(self._pixels, box))
            self._cache[box, frame] = Recognition(box, text, 0 if NOISE_PATTERN.fullmatch(text) else score)
        return self._cache[box, frame]


def _find_agreement(readings: list[Recognition]) -> Recognition:
    """Return the clearest text that two of `readings` share, with their mean score, or else a score of 0."""
    agreements = [
        replace(first, score=(first.score + second.score) / 2)
        for first, second in combinations(readings, 2)
        if first.text.casefold() == second.text.casefold()
    ]
    return max(agreements, key=lambda recognition: recognition.score, default=replace(readings[0], score=0))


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
