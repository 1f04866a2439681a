from functools import cache
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray
from onnxruntime import InferenceSession
from rapidocr import RapidOCR

from ai.ocr.decoding import CtcDecoder
from ai.onnx_sessions import create_session


@cache
def get_model_directory() -> Path:
    return Path(RapidOCR().cfg.Global.model_root_dir)


def load_model(file_name: str) -> InferenceSession:
    """Load one of RapidOCR's bundled models. RapidOCR's own loader cannot set the options of `create_session`."""
    return create_session(get_model_directory() / file_name)


def run_model(session: InferenceSession, rgb_pixels: MatLike) -> NDArray[np.float32]:
    """Run a model on a batch of one image. Both models take BGR values between -1 and 1."""
    batch = cv2.dnn.blobFromImage(rgb_pixels, scalefactor=1 / 127.5, mean=(127.5, 127.5, 127.5), swapRB=True)
    return np.asarray(session.run(None, {"x": batch})[0])


class RecognitionModel:
    def __init__(self) -> None:
        self._session = load_model("PP-OCRv6_rec_small.onnx")
        self._decoder = CtcDecoder(self._session.get_modelmeta().custom_metadata_map["character"].splitlines())

    def recognise_text(self, line_pixels: MatLike) -> tuple[str, float]:
        """Return the text of an upright line and its score."""
        return self._decoder.decode_text(run_model(self._session, line_pixels)[0])
