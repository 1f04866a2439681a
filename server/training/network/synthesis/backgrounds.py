"""Walls, doors, floors and clutter."""

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, Size, get_size
from training.network.sources import Garment
from training.network.synthesis.drawing import (
    Rgb,
    apply_shading,
    choose_one,
    create_canvas,
    draw_polygon,
    draw_stroke,
    sample_colour,
    sample_noise,
    scale_colour,
    tile_texture,
    trace_rectangle,
    vary_colour,
)

WALL_COLOURS = ((232, 230, 226), (205, 205, 205), (215, 200, 180), (165, 160, 155), (215, 170, 115), (190, 170, 168))
FURNITURE_COLOURS = ((95, 48, 28), (150, 100, 55), (25, 22, 22), (70, 60, 55), (170, 145, 85), (150, 150, 150))
MIN_MARGIN_PIXELS = 40


def sample_furniture_colour(rng: Generator) -> Rgb:
    return vary_colour(rng, choose_one(rng, FURNITURE_COLOURS)) if rng.random() < 0.8 else sample_colour(rng)


def draw_door_panels(rng: Generator, canvas: Array, colour: Rgb) -> None:
    width, height = get_size(canvas)
    panel_width, panel_height = rng.uniform((0.3, 0.3), (0.9, 1.1)) * (width, height)
    gap = rng.uniform(0.04, 0.2) * width
    thickness = rng.uniform(0.003, 0.02) * width
    groove_colour = scale_colour(colour, rng.uniform(0.35, 0.9))
    tops = np.arange(-rng.random() * panel_height, height, panel_height + gap)
    for left in np.arange(-rng.random() * panel_width, width, panel_width + gap):
        for top in tops:
            outline = trace_rectangle(left, top, panel_width, panel_height)
            draw_stroke(canvas, outline + thickness, scale_colour(colour, 1.08), thickness)
            draw_stroke(canvas, outline, groove_colour, thickness)


def draw_tiles(rng: Generator, canvas: Array, colour: Rgb) -> None:
    extent = 1.5 * max(get_size(canvas))
    rotation = cv2.getRotationMatrix2D((0, 0), rng.uniform(0, 90), 1)[:, :2]
    joint_colour = scale_colour(colour, rng.uniform(0.25, 0.9))
    thickness = rng.uniform(0.002, 0.007) * extent
    for axes in (rotation, rotation[::-1]):
        for offset in np.arange(-extent, extent, rng.uniform(0.06, 0.35) * extent):
            draw_stroke(canvas, np.array([(offset, -extent), (offset, extent)]) @ axes, joint_colour, thickness)


def draw_border_band(rng: Generator, canvas: Array) -> None:
    """Draw a door frame, a piece of furniture or the floor along one side of the photo."""
    start, end = rng.uniform(0.02, 0.2) + rng.normal(0, 0.03, 2)
    left_band = np.array([(0, 0), (start, 0), (end, 1), (0, 1)])
    band = choose_one(rng, (left_band, 1 - left_band, 1 - left_band[:, ::-1])) * get_size(canvas)
    draw_polygon(canvas, band, sample_furniture_colour(rng))
    draw_stroke(canvas, band[1:3], sample_furniture_colour(rng), rng.uniform(0, 0.03) * canvas.shape[1])


def draw_fitting(rng: Generator, canvas: Array, start: Array) -> None:
    """Draw a small object, such as a handle or a hinge."""
    size = get_size(canvas)
    length, bend = rng.uniform((0.01, -0.12), (0.25, 0.12)) * size[0]
    points = start + np.array([(0, length), (rng.normal(0, 3), 0), (bend, 0)])[: rng.integers(2, 4)]
    colour = sample_furniture_colour(rng)
    thickness = rng.uniform(0.012, 0.06) * size[0]
    draw_stroke(canvas, points, colour, thickness)
    draw_stroke(canvas, points - thickness / 5, scale_colour(colour, 1.6), thickness / 4)


def draw_stand(rng: Generator, canvas: Array, hem: Array) -> None:
    """Draw one or two poles that run down behind the middle of the garment's hem."""
    width, height = get_size(canvas)
    colour, thickness = sample_furniture_colour(rng), rng.uniform(0.008, 0.04) * width
    half_distance = choose_one(rng, (0, rng.uniform(0.05, 0.2))) * width
    top = hem[1] - choose_one(rng, (0.25, 1)) * height
    for column in hem[0] + rng.normal(0, 0.03) * width + np.array([-half_distance, half_distance]):
        pole = np.array([(column, top), (column, height)])
        draw_stroke(canvas, pole, colour, thickness)
        draw_stroke(canvas, pole - thickness / 5, scale_colour(colour, 1.5), thickness / 4)


def render_sheet(rng: Generator, size: Size, colour: Rgb) -> Array:
    """Render a creased bed sheet or a curtain."""
    relief = np.abs(sample_noise(rng, size, int(rng.integers(3, 16)), int(rng.integers(2, 8))))
    slopes = cv2.Sobel(cv2.blur(relief, (5, 5)), cv2.CV_32F, 1, 0)
    return apply_shading(create_canvas(size, colour), 0.95 + rng.uniform(0.02, 0.1) * slopes / slopes.std())


def render_room(rng: Generator, size: Size, colour: Rgb) -> Array:
    canvas = create_canvas(size, colour)
    if rng.random() < 0.7:
        choose_one(rng, (draw_door_panels, draw_door_panels, draw_tiles))(rng, canvas, colour)
    for _ in range(rng.integers(3)):
        draw_border_band(rng, canvas)
    for _ in range(rng.integers(4)):
        draw_fitting(rng, canvas, rng.uniform((0, 0), size))
    grain = sample_noise(rng, size, int(rng.integers(20, 120)), choose_one(rng, (3, 60))) * rng.uniform(0, 0.2) ** 2
    canvas = apply_shading(canvas, 1 + grain + rng.uniform(0.01, 0.09) * sample_noise(rng, size, 3, 3))
    plaster = sample_noise(rng, size, size[0] // 2, size[1] // 2) * rng.uniform(0, 0.18) ** 2
    return apply_shading(cv2.GaussianBlur(canvas, (0, 0), rng.uniform(0.4, 1.1)), 1 + plaster)


def render_surface(rng: Generator, size: Size, donor: Garment) -> Array:
    """Tile the widest garment-free margin of the `donor` photo: a real floor, carpet or bed."""
    left, top, width, height = cv2.boundingRect(donor.mask)
    pixels = donor.pixels
    margins = (pixels[:top], pixels[top + height :], pixels[:, :left], pixels[:, left + width :])
    margin = max(margins, key=lambda candidate: min(get_size(candidate)))
    if min(get_size(margin)) < MIN_MARGIN_PIXELS:
        return render_room(rng, size, sample_colour(rng))
    return tile_texture(rng, margin, size, rng.uniform(0.7, 1.6))
