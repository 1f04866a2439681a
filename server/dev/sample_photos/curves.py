"""Curves are arrays of (x, y) points at nearly equal distances."""

import numpy as np
from scipy.interpolate import CubicSpline
from scipy.spatial import KDTree

from dev.sample_photos.canvas import Canvas

POINT_SPACING = 0.05

Point = tuple[float, float]


def create_curve(*points: Point) -> np.ndarray:
    """Return a smooth curve through `points`."""
    distances = np.concatenate([[0], np.cumsum(np.hypot(*np.diff(points, axis=0).T))])
    spline = CubicSpline(distances, points, bc_type="natural")
    return np.asarray(spline(np.linspace(0, distances[-1], round(distances[-1] / POINT_SPACING) + 2)))


def create_polyline(*points: Point) -> np.ndarray:
    return np.vstack(list(map(create_curve, points, points[1:])))


def create_circle(centre: Point, radius: float) -> np.ndarray:
    angles = np.linspace(0, 2 * np.pi, 80)
    return np.asarray(centre + radius * np.column_stack([np.cos(angles), np.sin(angles)]))


def create_symmetric_curve(*points: Point) -> np.ndarray:
    """Return a curve from left to right. `points` give its right half, starting at x = 0."""
    return create_curve(*[(-x, y) for x, y in reversed(points[1:])], *points)


def mirror_curve(curve: np.ndarray, side: int = -1) -> np.ndarray:
    """Put a curve of the right half on the right (`side` 1) or on the left (`side` -1)."""
    return np.asarray(curve * (side, 1))


def complete_outline(*right_curves: np.ndarray) -> np.ndarray:
    """Join the curves of the right half, and continue through their mirror image."""
    right_half = np.vstack(right_curves)
    return np.vstack([right_half, mirror_curve(right_half)[::-1]])


def compute_tangents(curve: np.ndarray) -> np.ndarray:
    tangents = np.gradient(curve, axis=0)
    return np.asarray(tangents / np.linalg.norm(tangents, axis=1, keepdims=True))


def offset_curve(curve: np.ndarray, distance: float) -> np.ndarray:
    """Return a parallel curve. A positive `distance` is below a curve that runs from left to right."""
    return np.asarray(curve + distance * compute_tangents(curve)[:, ::-1] * (-1, 1))


def create_band(curve: np.ndarray, width: float) -> np.ndarray:
    """Return the outline of a strip that is centred on `curve`."""
    return np.vstack([offset_curve(curve, -width / 2), offset_curve(curve, width / 2)[::-1]])


def follow_curve(canvas: Canvas, curve: np.ndarray) -> Canvas:
    """Return `canvas` with x measured across `curve` and y along it, so that a fabric's grain follows the curve."""
    points, tangents = curve[::4], compute_tangents(curve)[::4]
    distances = np.concatenate([[0], np.cumsum(np.hypot(*np.diff(points, axis=0).T))])
    positions = np.dstack([canvas.x, canvas.y])
    _, nearest = KDTree(points).query(positions)
    delta_x, delta_y = np.moveaxis(positions - points[nearest], 2, 0)
    tangent_x, tangent_y = np.moveaxis(tangents[nearest], 2, 0)
    across = delta_x * tangent_y - delta_y * tangent_x
    along = distances[nearest] + delta_x * tangent_x + delta_y * tangent_y
    return Canvas(canvas.transform, across.astype(np.float32), along.astype(np.float32))
