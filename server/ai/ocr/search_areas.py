"""Where to search a photo for text, and where in that area a label is expected."""

from dataclasses import dataclass

from ai.network.arrays import Size
from ai.ocr.boxes import Box
from ai.ocr.detection import Detection

# Lengths are in pixels of the overview. The neck box holds the label of a collar or a waistband.
GARMENT_MARGIN_PIXELS = 8
NECK_SIDE_PIXELS = 50
NECK_DEPTH_PIXELS = 32
# How far a label's position varies, as shares of the photo's or the garment's width and height.
LABEL_SPREADS_IN_PHOTO = (0.15, 0.25)
LABEL_SPREADS_ON_GARMENT = (0.15, 0.12)
# From the top, as shares of the same heights.
LABEL_DEPTH_IN_PHOTO = 0.28
LABEL_DEPTH_ON_GARMENT = 0.08
# Far from the expected position, a faint response is nearly always a seam or a fold. A clearer one may be a hang tag.
MAX_FAINT_PROBABILITY = 0.03
MIN_FAINT_SCORE = 0.008


@dataclass(frozen=True)
class SearchArea:
    box: Box
    """Upright and inside the photo."""
    label_range: Box
    """Centred on the likeliest position of a label. At its width or height from there, a label is half as likely."""
    neck_box: Box | None = None

    def rank_label_boxes(self, detections: list[Detection]) -> list[Box]:
        """Return the neck box and the boxes of the weak detections, with the likeliest to be a label first."""
        weak_detections = [detection for detection in detections if detection.is_weak and self._may_be_label(detection)]
        boxes = [detection.box for detection in sorted(weak_detections, key=self._score_detection, reverse=True)]
        # In a whole view, a neck label is often too small for any response on the overview.
        return [self.neck_box, *boxes] if self.neck_box else boxes

    def _may_be_label(self, detection: Detection) -> bool:
        return detection.probability > MAX_FAINT_PROBABILITY or self._score_detection(detection) > MIN_FAINT_SCORE

    def _score_detection(self, detection: Detection) -> float:
        x_offset = (detection.box.x - self.label_range.x) / self.label_range.width
        y_offset = (detection.box.y - self.label_range.y) / self.label_range.height
        return detection.text_likeness / (1 + x_offset**2 + y_offset**2)


def plan_photo_area(photo_size: Size) -> SearchArea:
    width, height = photo_size
    box = Box(width / 2, height / 2, width, height)
    return SearchArea(box, _locate_label(box, LABEL_DEPTH_IN_PHOTO, LABEL_SPREADS_IN_PHOTO))


def plan_garment_area(photo_size: Size, garment_box: Box, overview_scale: float) -> SearchArea:
    """Return the area of a whole view. It leaves out the background, which costs time and has no label."""
    corners = garment_box.add_margin(GARMENT_MARGIN_PIXELS / overview_scale).corners.clip(0, photo_size).astype(int)
    (left, top), _, (right, bottom), _ = corners.tolist()
    neck_y = garment_box.y - garment_box.height / 2 + NECK_DEPTH_PIXELS / overview_scale
    neck_side = NECK_SIDE_PIXELS / overview_scale
    return SearchArea(
        box=Box((left + right) / 2, (top + bottom) / 2, right - left, bottom - top),
        label_range=_locate_label(garment_box, LABEL_DEPTH_ON_GARMENT, LABEL_SPREADS_ON_GARMENT),
        neck_box=Box(garment_box.x, neck_y, neck_side, neck_side),
    )


def _locate_label(box: Box, depth: float, spreads: tuple[float, float]) -> Box:
    return Box(box.x, box.y + (depth - 0.5) * box.height, spreads[0] * box.width, spreads[1] * box.height)
