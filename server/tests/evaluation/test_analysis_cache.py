from unittest.mock import patch

import pytest

from ai.network.inference import GarmentNetwork
from ai.ocr.reader import TextReader
from evaluation.analysis_cache import AnalysisCache
from tests.support.sample_photos import list_sample_photos

[PHOTO_PATH] = list_sample_photos("jumper-label")


@pytest.fixture(autouse=True)
def cached_photo(tmp_path):
    return AnalysisCache(tmp_path).load_photo(PHOTO_PATH)


def count_model_runs(cache_directory):
    with (
        patch.object(GarmentNetwork, "analyse_garment", wraps=GarmentNetwork().analyse_garment) as analyse_garment,
        patch.object(TextReader, "read_lines", return_value=[]) as read_lines,
    ):
        AnalysisCache(cache_directory).load_photo(PHOTO_PATH)
    return {"network": analyse_garment.call_count, "ocr": read_lines.call_count}


def test_cached_photo_runs_no_model(tmp_path):
    assert count_model_runs(tmp_path) == {"network": 0, "ocr": 0}


def test_photo_is_analysed_again_by_a_new_network(tmp_path, monkeypatch):
    (tmp_path / "new.onnx").write_bytes(b"other parameters")
    monkeypatch.setattr("evaluation.analysis_cache.MODEL_PATH", tmp_path / "new.onnx")

    assert count_model_runs(tmp_path) == {"network": 1, "ocr": 1}
