"""The ways to crop a line for the recognition model. A second frame gives a second opinion."""

from dataclasses import dataclass

from cv2.typing import MatLike

from ai.ocr.boxes import Box
from ai.ocr.crops import WEAVE_BLUR_PIXELS, crop_box

MODEL_HEIGHT_PIXELS = 48
MIN_WIDTH_PIXELS = 40
MAX_WIDTH_PIXELS = 960


@dataclass(frozen=True)
class Frame:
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
PADDED_FRAME = Frame(margin_ratio=0.12, width_ratio=0.75, blur_pixels=0)
TIGHT_FRAME = Frame(margin_ratio=-0.1, width_ratio=1.0, blur_pixels=WEAVE_BLUR_PIXELS)
# The model drops characters of condensed text.
STRETCHED_FRAME = Frame(margin_ratio=0, width_ratio=1.25, blur_pixels=WEAVE_BLUR_PIXELS)
