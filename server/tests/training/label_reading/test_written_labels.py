import pytest

from ai.taxonomy import View
from training.label_reading.examples import ExpectedValues
from training.label_reading.synthetic.simulated_ocr import transcribe_lines
from training.label_reading.written.loading import load_written_examples


@pytest.fixture
def written_example(tmp_path):
    path = tmp_path / "garments.txt"
    path.write_text(";EU 38,UK 10;wool=80,silk=20;whole>HELLO@9 // EU~UK|38@5~10\n", encoding="utf-8")
    return load_written_examples(path, transcribe_lines)[0]


def test_expected_values_are_loaded(written_example):
    assert written_example.expected == ExpectedValues([], ["EU 38", "UK 10"], {"wool": 80, "silk": 20})


def test_each_cell_becomes_a_text_line(written_example):
    assert [line.text for line in written_example.analyses[1].text_lines] == ["EU", "UK", "38", "10"]


def test_photo_without_a_view_prefix_is_a_label_view(written_example):
    assert [analysis.garment.view for analysis in written_example.analyses] == [View.WHOLE, View.LABEL]
