"""Runs the image models on one photo."""

import cv2
from PIL import Image

from ai.analysis import PhotoAnalysis
from ai.network.inference import GarmentNetwork
from ai.ocr.reader import TextReader


class PhotoAnalyser:
    def __init__(self) -> None:
        # The workers run one process for each core.
        cv2.setNumThreads(1)
        self._garment_network = GarmentNetwork()
        self._text_reader = TextReader()

    def analyse_photo(self, image: Image.Image) -> PhotoAnalysis:
        garment = self._garment_network.analyse_garment(image)
        # The text of a screenshot or a document says nothing about a garment.
        text_lines = self._text_reader.read_lines(image) if garment.has_garment else []
        return PhotoAnalysis(width=image.width, height=image.height, text_lines=text_lines, garment=garment)
