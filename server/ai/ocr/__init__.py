"""Text detection and recognition on the models in RapidOCR's wheel."""
