"""The outlines of hangers that fit a garment, in the pixels of the garment's source photo."""

from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator
from scipy.ndimage import gaussian_filter1d

from ai.network.arrays import Array
from training.network.synthesis.drawing import Rgb, choose_one, sample_colour, sample_log_uniform

BLACK, WHITE, METAL = (16, 15, 17), (228, 225, 220), (130, 125, 118)


class Stroke(NamedTuple):
    points: Array
    colour: Rgb
    thickness: float
    is_in_front: bool = False


class Shoulders(NamedTuple):
    """The two points that a garment hangs from."""

    left: Array
    right: Array
    top_rows: Array
    """The garment's first row in each column of the photo."""

    @property
    def span(self) -> float:
        return float(self.right[0] - self.left[0])

    @property
    def neck(self) -> Array:
        return np.array([(self.left[0] + self.right[0]) / 2, self.top_rows.min()])


def find_shoulders(mask: Array) -> Shoulders:
    is_garment = mask > 127
    _, top, _, height = cv2.boundingRect(is_garment.astype(np.uint8))
    columns = np.flatnonzero(is_garment[top : top + height // 7 + 1].any(axis=0))
    ends = columns[[len(columns) // 8, -1 - len(columns) // 8]]
    top_rows = np.where(is_garment.any(axis=0), is_garment.argmax(axis=0), len(mask))
    left, right = np.column_stack([ends, top_rows[ends]])
    return Shoulders(left, right, top_rows)


def trace_hook(rng: Generator, base: Array, span: float, colour: Rgb) -> list[Stroke]:
    radius = span * rng.uniform(0.04, 0.1)
    angles = np.linspace(-0.5 * np.pi, 1.1 * np.pi, 12)
    centre = base - (0, radius + span * rng.uniform(0.04, 0.18))
    arc = centre + radius * np.column_stack([rng.uniform(-1, 1) * np.cos(angles), -np.sin(angles)])
    strokes = [Stroke(np.vstack([base, arc]), choose_one(rng, (colour, METAL)), span * rng.uniform(0.008, 0.03))]
    if rng.random() < 0.5:
        door_hook = centre - np.array([(0, radius), (0, radius + span * rng.uniform(0, 0.6))])
        strokes.append(Stroke(door_hook, choose_one(rng, (BLACK, METAL, WHITE)), span * rng.uniform(0.02, 0.12)))
    if rng.random() < 0.1:
        size_marker = base - span * np.array([(0, 0.02), (0, 0.06)])
        strokes.append(Stroke(size_marker, sample_colour(rng), 0.07 * span))
    return strokes


def trace_clip_hanger(rng: Generator, shoulders: Shoulders, colour: Rgb) -> list[Stroke]:
    span = shoulders.span
    grips = np.array([shoulders.left, shoulders.right]) + span * rng.uniform(0, 0.2) * np.array([(1, 0), (-1, 0)])
    hinges = grips - (0, span * rng.uniform(0, 0.14))
    bar = hinges + rng.uniform(0.03, 0.4) * (hinges - hinges[::-1])
    strokes = trace_hook(rng, bar.mean(axis=0), 1.4 * span, colour)
    strokes.append(Stroke(bar, colour, span * sample_log_uniform(rng, 0.012, 0.11)))
    if rng.random() < 0.25:
        arms = np.array([bar[0], bar.mean(axis=0) - (0, span * rng.uniform(0.1, 0.3)), bar[1]])
        strokes.append(Stroke(arms, colour, span * rng.uniform(0.02, 0.1)))
    clip_colour = choose_one(rng, (colour, colour, METAL, BLACK))
    above, below, thickness = span * rng.uniform((0, 0, 0.04), (0.08, 0.09, 0.12))
    for hinge, grip in zip(hinges, grips, strict=True):
        clip = np.array([hinge, grip]) + np.array([(0, -above), (0, below)])
        strokes.append(Stroke(clip, clip_colour, thickness, is_in_front=True))
    return strokes


def trace_arms(rng: Generator, shoulders: Shoulders, apex: Array, thickness: float) -> Array:
    positions = np.linspace(-1, 1, 15)
    end_rows = np.where(positions < 0, shoulders.left[1], shoulders.right[1]) + thickness * rng.uniform(0.3, 1.5)
    rows = apex[1] + (end_rows - apex[1]) * np.abs(positions) ** rng.uniform(0.6, 1.8)
    columns = apex[0] + positions * shoulders.span / 2
    if rng.random() < 0.65:
        # The fabric rests on the arms, which emerge only at the neck.
        fabric_rows = shoulders.top_rows.take(columns.astype(int), mode="clip") + thickness
        is_covered = np.abs(positions) > rng.uniform(0.2, 0.7)
        rows = np.where(is_covered, np.maximum(rows, np.minimum(fabric_rows, end_rows + thickness)), rows)
        rows = gaussian_filter1d(rows, 0.7)
    if rng.random() < 0.4:
        # The ends show beside a sleeveless garment.
        columns += positions * shoulders.span * rng.uniform(0.05, 0.4)
    return np.column_stack([columns, rows])


def trace_arch(rng: Generator, arms: Array, span: float) -> Array:
    """Replace the middle of `arms` with the arch of a flocked hanger."""
    index = choose_one(rng, (3, 4, 4, 5))
    left, right = arms[index], arms[-1 - index]
    angles = np.linspace(0, np.pi, 17)[:, None]
    rise = np.array([0, span * rng.uniform(0.08, 0.22)]) * np.sin(angles) ** rng.uniform(1.3, 2.2)
    return np.vstack([arms[:index], left + (right - left) * (1 - np.cos(angles)) / 2 - rise, arms[-index:]])


def trace_lower_bar(ends: Array, radius: float) -> Array:
    """Join the `ends` of the arms with a bar that curves round below each of them."""
    angles = np.linspace(0.3, np.pi, 7)
    bend = radius * np.column_stack([np.sin(angles), 1 - np.cos(angles)])
    return np.vstack([ends[0], ends[0] + bend * (-1, 1), ends[1] + bend[::-1], ends[1]])


def trace_shoulder_hanger(rng: Generator, shoulders: Shoulders, colour: Rgb, is_wide: bool) -> list[Stroke]:
    span = shoulders.span
    thickness = span * (rng.uniform(0.06, 0.14) if is_wide else rng.uniform(0.012, 0.075))
    is_arched = not is_wide and rng.random() < 0.5
    rise = rng.uniform(-0.06, 0.04) if is_arched else rng.triangular(-0.16, 0.06, 0.26)
    apex = shoulders.neck - span * np.array([rng.normal(0, 0.02), rise])
    arms = trace_arms(rng, shoulders, apex, thickness)
    frame = trace_arch(rng, arms, span) if is_arched else arms
    strokes = trace_hook(rng, frame[len(frame) // 2] - (0, thickness / 2), span, colour)
    strokes.append(Stroke(frame, colour, thickness))
    if is_wide and rng.random() < 0.75:
        # A wooden hanger widens into a block below the hook.
        block = np.array([arms[5], apex - (0, rng.uniform(0.3, 1) * thickness), arms[9], arms[7]])
        strokes.append(Stroke(block, colour, rng.uniform(1.1, 1.6) * thickness))
    if not is_wide and rng.random() < 0.2:
        strokes.append(Stroke(arms[[5, 9]], colour, thickness))
    if rng.random() < 0.7:
        bar = trace_lower_bar(arms[[0, -1]], span * rng.uniform(0.02, 0.1))
        strokes.append(Stroke(bar, colour, min(thickness, 0.055 * span)))
    return strokes


def trace_valet_stand(rng: Generator, shoulders: Shoulders, colour: Rgb) -> list[Stroke]:
    """Trace the tall loop, without a hook, that rises from the collar of a garment on a stand."""
    radius, height = shoulders.span * rng.uniform((0.09, 0.02), (0.22, 0.3))
    angles = np.linspace(0, np.pi, 13)
    bend = radius * np.column_stack([np.cos(angles), -np.sin(angles)]) - (0, height)
    base = np.array([rng.uniform(1, 1.4) * radius, 0.25 * shoulders.span])
    loop = shoulders.neck + np.vstack([base, bend, base * (-1, 1)])
    return [Stroke(loop, colour, shoulders.span * rng.uniform(0.025, 0.07))]
