"""A pixel grid over the scene. A close-up is the same drawing on a canvas with a larger scale."""

from dataclasses import dataclass

import cv2
import numpy as np

PHOTO_WIDTH = 1200
PHOTO_HEIGHT = 1600
SUBPIXEL_BITS = 4

Window = tuple[slice, slice]


@dataclass(frozen=True)
class Canvas:
    transform: np.ndarray
    """The affine matrix from centimetres to pixels."""
    x: np.ndarray
    y: np.ndarray
    """The scene coordinates of each pixel."""

    @property
    def pixels_per_cm(self) -> float:
        return float(np.hypot(*self.transform[0, :2]))

    def project_points(self, points: np.ndarray) -> np.ndarray:
        return np.asarray(points @ self.transform[:, :2].T + self.transform[:, 2])

    def crop_around(self, points: np.ndarray, margin: float) -> tuple["Canvas", Window]:
        """Return the part that covers `points`. It has at least 2 x 2 pixels, even when they are out of view."""
        pixels = self.project_points(points)
        size = np.array(self.x.shape[::-1])
        start = np.clip(pixels.min(axis=0) - margin * self.pixels_per_cm, 0, size - 2).astype(int)
        end = np.clip(pixels.max(axis=0) + margin * self.pixels_per_cm, start + 2, size).astype(int)
        window = (slice(start[1], end[1]), slice(start[0], end[0]))
        transform = np.column_stack([self.transform[:, :2], self.transform[:, 2] - start])
        return Canvas(transform, self.x[window], self.y[window]), window

    def fill_outline(self, outline: np.ndarray) -> np.ndarray:
        mask = np.zeros(self.x.shape, np.uint8)
        cv2.fillPoly(mask, [self._project_subpixels(outline)], [255], cv2.LINE_AA, SUBPIXEL_BITS)
        return mask.astype(np.float32) / 255

    def stroke_curves(self, curves: list[np.ndarray], width: float) -> np.ndarray:
        mask = np.zeros(self.x.shape, np.uint8)
        thickness = width * self.pixels_per_cm
        polylines = [self._project_subpixels(curve) for curve in curves]
        cv2.polylines(mask, polylines, False, [255], max(1, round(thickness)), cv2.LINE_AA, SUBPIXEL_BITS)
        return mask.astype(np.float32) / 255 * min(1.0, thickness)

    def blur_field(self, field: np.ndarray, sigma: float) -> np.ndarray:
        """Approximate a Gaussian blur with three box filters, whose cost does not grow with `sigma`."""
        size = 2 * round(sigma * self.pixels_per_cm) + 1
        for _ in range(3):
            field = cv2.blur(field, (size, size), borderType=cv2.BORDER_REPLICATE)
        return field

    def shift_field(self, field: np.ndarray, right: np.ndarray | float, down: np.ndarray | float) -> np.ndarray:
        indexes = np.indices(self.x.shape, dtype=np.float32)
        rows, columns = indexes[0] - down * self.pixels_per_cm, indexes[1] - right * self.pixels_per_cm
        return cv2.remap(field, columns, rows, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REFLECT)

    def _project_subpixels(self, points: np.ndarray) -> np.ndarray:
        return np.asarray(self.project_points(points) * 2**SUBPIXEL_BITS, np.int32)


def create_canvas(centre: tuple[float, float], width: float, roll_degrees: float) -> Canvas:
    transform = cv2.getRotationMatrix2D(centre, roll_degrees, PHOTO_WIDTH / width).astype(float)
    transform[:, 2] += np.array([PHOTO_WIDTH, PHOTO_HEIGHT]) / 2 - centre
    rows, columns = np.indices((PHOTO_HEIGHT, PHOTO_WIDTH), dtype=np.float32)
    x, y = cv2.split(cv2.transform(np.dstack([columns, rows]), cv2.invertAffineTransform(transform)))
    return Canvas(transform, x, y)
