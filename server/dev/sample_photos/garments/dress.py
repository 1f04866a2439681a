"""A mustard floral dress with a gathered skirt, on a wooden hanger."""

from functools import partial

import numpy as np

from dev.sample_photos import curves
from dev.sample_photos.canvas import Canvas
from dev.sample_photos.curves import complete_outline, create_band, create_curve, create_symmetric_curve
from dev.sample_photos.fields import compute_step, create_waves, parse_colour
from dev.sample_photos.floral import GROUND_COLOUR, render_floral
from dev.sample_photos.folds import add_fold, add_undulation
from dev.sample_photos.labels import Label, draw_label
from dev.sample_photos.materials import render_smooth, render_weave, render_wood
from dev.sample_photos.scene import Piece, Scene

LABEL = Label(
    "CALVERA", "EU 38", "100% VISCOSE", "MADE IN ITALY", cloth_colour="#e9e2d8", ink_colour="#4a2a1c", centre_y=6.4
)
PLAIN_FABRIC = partial(render_weave, parse_colour(GROUND_COLOUR))


def draw_dress(scene: Scene, is_front: bool) -> None:
    draw_hanger(scene)
    neckline = create_symmetric_curve((0, 3.6), (5, 2.8), (9.4, 0))
    if is_front:
        with scene.build_piece(np.vstack([neckline, [(11, 20), (-11, 20)]]), render_floral, 0.15) as inside:
            # The print is fainter on the reverse of the fabric.
            inside.colour = 0.4 * inside.colour + 0.4 * parse_colour("#d2b06e")
            add_undulation(inside, height=0.15, width=3, length=16)
        scene.add_piece(create_band(neckline, 0.9), PLAIN_FABRIC, 0.15)
        draw_label(scene, LABEL)
        neckline = create_symmetric_curve((0, 13.5), (4.6, 11.8), (8, 6.4), (9.4, -0.2))
    for side in (-1, 1):
        draw_sleeve(scene, side)
    draw_skirt(scene)
    draw_bodice(scene, neckline)
    scene.add_piece(create_band(neckline, 0.9), PLAIN_FABRIC, 0.2)
    draw_belt(scene, has_bow=is_front)


def draw_hanger(scene: Scene) -> None:
    scene.add_piece(curves.create_circle((0, -10.9), 1.6), partial(render_wood, "#8a6340"), 0.6)
    hook = create_curve((0, -3), (0.1, -7), (1.9, -9.6), (1.4, -12), (-0.9, -12.3), (-2.1, -10.4))
    scene.add_piece(create_band(hook, 0.4), partial(render_smooth, "#8d8677"), 0.2)
    arms = create_symmetric_curve((0, -2.6), (4, -1.5), (10, 1.4), (17, 4.8))
    scene.add_piece(create_band(arms, 2.6), partial(render_wood, "#b98a58"), 0.5, arms)


def add_gathers(piece: Piece, apex_y: float, angular_width: float, heights: np.ndarray) -> None:
    """Add rounded flutes with narrow valleys, which radiate from (0, `apex_y`)."""
    canvas = piece.canvas
    fan = Canvas(canvas.transform, np.arctan2(canvas.x, np.abs(canvas.y - apex_y)), canvas.y)
    phase = np.pi * fan.x / angular_width + 1.0 * create_waves(fan, piece.random, 1.6 * angular_width, 60)
    piece.folds += heights * (np.sqrt(np.sin(phase) ** 2 + 0.04) - 0.6)


def draw_sleeve(scene: Scene, side: int) -> None:
    outline = np.vstack(
        [
            create_curve((17.2, 3.4), (20.2, 6), (23.8, 13), (26.2, 21.5)),
            create_curve((26.2, 21.5), (21, 23.8), (14, 23.4)),
        ]
    )
    with scene.build_piece(curves.mirror_curve(outline, side), render_floral, 0.6) as sleeve:
        for end_x in (19.5, 24.5, 29.5):
            add_fold(sleeve, (side * 17.5, 3), (side * end_x, 38), width=0.9, height=1.2)


def draw_skirt(scene: Scene) -> None:
    outline = complete_outline(
        create_curve((13.2, 36), (16.6, 43), (21.6, 64), (28, 98)), create_curve((28, 98), (15, 101), (0, 102))
    )
    with scene.build_piece(outline, render_floral, 1.5) as skirt:
        y = skirt.canvas.y
        add_gathers(skirt, apex_y=-28, angular_width=0.072, heights=0.5 + 2.4 * compute_step(y, 30, 100))
        add_gathers(skirt, apex_y=0, angular_width=0.05, heights=0.9 * compute_step(y, 62, 36))


def draw_bodice(scene: Scene, neckline: np.ndarray) -> None:
    sides = complete_outline(
        create_curve((9.4, -0.5), (13.5, 1.3), (17.8, 3.5)),
        create_curve((17.8, 3.5), (16.6, 12), (17.2, 21), (15.8, 31), (13.2, 37.4)),
    )
    with scene.build_piece(np.vstack([neckline, sides]), render_floral, 0.8) as bodice:
        add_undulation(bodice, height=0.3, width=7, length=30)
        add_gathers(bodice, apex_y=85, angular_width=0.06, heights=compute_step(bodice.canvas.y, 17, 38))


def draw_belt(scene: Scene, has_bow: bool) -> None:
    ribbons = [(create_symmetric_curve((0, 37.6), (7, 37.4), (13.8, 36.7)), 2.6)]
    if has_bow:
        ribbons += [
            (create_curve((3, 38), (1.2, 45), (0.8, 53), (-0.4, 60)), 2),
            (create_curve((3.4, 38), (5.6, 44), (6.4, 50), (8, 56)), 2),
            (create_curve((3, 37.4), (-1.5, 37.8), (-4, 41), (-1.4, 41.2), (3, 37.8)), 1.6),
            (create_curve((3, 37.4), (7.6, 37.4), (10.4, 40.2), (7.8, 40.8), (3, 37.8)), 1.6),
            (create_curve((2.9, 36.2), (3.2, 37.7), (3.1, 39.2)), 2.2),
        ]
    for centre_line, width in ribbons:
        with scene.build_piece(create_band(centre_line, width), PLAIN_FABRIC, 0.4) as ribbon:
            add_undulation(ribbon, height=0.12, width=5, length=1.8)
