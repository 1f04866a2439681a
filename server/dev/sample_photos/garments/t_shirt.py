"""A red and white striped T-shirt, laid flat."""

from functools import partial
from random import Random

import numpy as np

from dev.sample_photos import curves
from dev.sample_photos.canvas import Canvas
from dev.sample_photos.curves import create_curve, mirror_curve, offset_curve
from dev.sample_photos.fields import compute_step, mix_colours, parse_colour
from dev.sample_photos.folds import add_fold, add_undulation, add_wrinkles
from dev.sample_photos.knits import render_knit, render_ribbing
from dev.sample_photos.labels import Label, draw_label
from dev.sample_photos.materials import Surface
from dev.sample_photos.scene import Piece, Scene
from dev.sample_photos.sewing import add_seam, add_stitches

LABEL = Label(
    "PORTELLE", "SIZE S", "100% COTTON", "MADE IN PORTUGAL", cloth_colour="#27324d", ink_colour="#e8e3d8", centre_y=5.2
)
WHITE = parse_colour("#e8e3d9")
RED = parse_colour("#ad3237")
THREAD_COLOUR = "#dcd5c8"
STRIPE_PERIOD = 2.7


def render_stripes(canvas: Canvas, random: Random) -> Surface:
    # The rows curve like the hem.
    rows = canvas.y + 0.0025 * canvas.x**2
    stripes = compute_step(np.abs(rows % STRIPE_PERIOD - STRIPE_PERIOD / 2), 0.66, 0.56)
    return render_knit(mix_colours(WHITE, RED, stripes), 0.11, canvas, random)


def draw_t_shirt(scene: Scene, is_front: bool) -> None:
    neckline = curves.create_symmetric_curve((0, 2), (5, 1.5), (9.8, 0))
    if is_front:
        scene.add_piece(np.vstack([neckline, [(12, 16), (-12, 16)]]), render_stripes, 0.15)
        draw_collar(scene, neckline)
        draw_label(scene, LABEL)
        neckline = curves.create_symmetric_curve((0, 10), (5.2, 8.5), (8.4, 4.4), (9.3, 1), (9, -0.6))
    for side in (-1, 1):
        draw_sleeve(scene, side)
    draw_body(scene, neckline)
    draw_collar(scene, neckline)


def draw_collar(scene: Scene, neckline: np.ndarray) -> None:
    with scene.build_piece(
        curves.create_band(neckline, 1.8), partial(render_ribbing, RED, 0.12), 0.22, neckline
    ) as band:
        add_undulation(band, height=0.06, width=4, length=4)


def draw_sleeve(scene: Scene, side: int) -> None:
    opening = create_curve((33.4, 17.4), (29.6, 23.4), (25, 28.6))
    outline = np.vstack([create_curve((19.6, 4.1), (26, 9.2), (33.4, 17.4)), opening, [(21, 24.5), (17, 18)]])
    grain_line = mirror_curve(create_curve((8, 5), (42, 31)), side)
    with scene.build_piece(mirror_curve(outline, side), render_stripes, 0.4, grain_line) as sleeve:
        add_hem(sleeve, mirror_curve(opening, side), side)
        add_fold(sleeve, (side * 21, 27), (side * 27, 8), width=0.9, height=0.7)
        add_wrinkles(sleeve, count=7, length=14, height=0.25, degrees=90 - 35 * side)


def draw_body(scene: Scene, neckline: np.ndarray) -> None:
    armhole = create_curve((20.2, 4.4), (19.6, 13), (20.6, 20), (23, 24.6))
    hem = curves.create_symmetric_curve((0, 66), (12, 65.7), (23.4, 64.6))
    right_side = np.vstack(
        [create_curve((9.8, -0.4), (15, 1.8), (20.2, 4.4)), armhole, create_curve((23, 24.6), (22.2, 42), (23.4, 64.6))]
    )
    outline = np.vstack([neckline, right_side, hem[::-1], mirror_curve(right_side)[::-1]])
    with scene.build_piece(outline, render_stripes, 0.4) as body:
        add_hem(body, hem, -1)
        add_undulation(body, height=0.22, width=11, length=24)
        for side in (-1, 1):
            add_seam(body, mirror_curve(armhole, side), depth=0.06)
            add_fold(body, (side * 23, 20), (side * 9, 50 + 6 * side), width=1.2, height=0.8)
        add_wrinkles(body, count=6, length=36, height=0.6, degrees=75)
        add_wrinkles(body, count=22, length=18, height=0.17, degrees=60, spread=40)
        add_wrinkles(body, count=90, length=8, height=0.04, degrees=0, spread=70)


def add_hem(piece: Piece, edge: np.ndarray, inward_sign: int) -> None:
    add_seam(piece, offset_curve(edge, 2 * inward_sign), depth=0.035)
    add_stitches(piece, [offset_curve(edge, distance * inward_sign) for distance in (1.7, 2.3)], THREAD_COLOUR)
