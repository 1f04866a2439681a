import numpy as np
import pytest

from ai.ocr.decoding import CtcDecoder

ALPHABET = ["S", "s", "5", "X", ".", "ｒ"]
BLANK = ""


def decode_steps(*steps):
    """Decode steps that each map characters to their probabilities."""
    probabilities = [[step.get(character, 0) for character in (BLANK, *ALPHABET, " ")] for step in steps]
    return CtcDecoder(ALPHABET).decode_text(np.array(probabilities, np.float32))


@pytest.mark.parametrize(
    ("steps", "expected"),
    [
        pytest.param([{"X": 1}, {"X": 1}, {"S": 1}], "XS", id="character over two steps"),
        pytest.param([{"X": 1}, {BLANK: 1}, {"X": 1}], "XX", id="repeated character"),
        pytest.param([{"X": 1}, {BLANK: 0.7, " ": 0.3}, {"S": 1}], "X S", id="less likely space"),
        pytest.param([{"ｒ": 1}], "r", id="full-width letter"),
    ],
)
def test_text_is_decoded(steps, expected):
    assert decode_steps(*steps)[0] == expected


@pytest.mark.parametrize(
    ("steps", "expected"),
    [
        pytest.param([{"S": 0.6, "5": 0.4}], 0.6, id="other character"),
        pytest.param([{"S": 0.6, "s": 0.4}], 1, id="other case"),
        pytest.param([{"S": 0.6, BLANK: 0.4}, {"S": 1}], 1, id="uncertain position"),
        pytest.param([{"S": 1}, {".": 0.6, BLANK: 0.4}], 1, id="uncertain punctuation"),
        pytest.param([{BLANK: 1}], 0, id="no text"),
    ],
)
def test_score_counts_only_doubt_about_letters_and_digits(steps, expected):
    assert decode_steps(*steps)[1] == pytest.approx(expected)
