"""Five-pocket blue jeans, laid flat."""

from functools import partial

import numpy as np

from dev.sample_photos import curves
from dev.sample_photos.curves import create_band, create_circle, create_curve, create_polyline, mirror_curve
from dev.sample_photos.denim import THREAD_COLOUR, add_felled_seam, render_denim
from dev.sample_photos.folds import add_fold, add_undulation, add_wrinkles
from dev.sample_photos.labels import Label, draw_label
from dev.sample_photos.materials import render_brushed_metal, render_smooth
from dev.sample_photos.scene import Piece, Scene
from dev.sample_photos.sewing import add_stitches

LABEL = Label(
    "BRANNOCH",
    "W30 L32",
    "98% COTTON 2% ELASTANE",
    "MADE IN TUNISIA",
    cloth_colour="#d6bf98",
    ink_colour="#2a2018",
    centre_y=2.3,
)
BACK_WAIST = curves.create_symmetric_curve((0, 2), (10, 2.1), (19.2, 2.6))
FRONT_WAIST = curves.create_symmetric_curve((0, 7.2), (10, 5.9), (19.6, 3))


def draw_jeans(scene: Scene, is_front: bool) -> None:
    if is_front:
        scene.add_piece(np.vstack([BACK_WAIST, [(19, 12), (-19, 12)]]), render_denim, 0.2)
        draw_waistband(scene, BACK_WAIST, loop_positions=[])
        draw_label(scene, LABEL)
        draw_legs(scene, is_front)
        draw_waistband(scene, FRONT_WAIST, loop_positions=[-16.8, -8.6, 8.6, 16.8])
        for centre, radius in [((0.3, 7.2), 0.95), ((0.3, 7.2), 0.55), ((-20.4, 13.6), 0.4), ((20.4, 13.6), 0.4)]:
            scene.add_piece(create_circle(centre, radius), partial(render_brushed_metal, "#9a7752", centre), 0.12)
    else:
        draw_legs(scene, is_front)
        draw_waistband(scene, BACK_WAIST, loop_positions=[-15, 0, 15])
        for side in (-1, 1):
            draw_back_pocket(scene, side)
        patch = create_polyline((6, 0.5), (13, 0.7), (13, 5.2), (6, 5), (6, 0.5))
        with scene.build_piece(patch, partial(render_smooth, "#9c6a40"), 0.15) as leather:
            add_stitches(leather, [curves.offset_curve(patch, 0.35)], "#4d3018")


def draw_waistband(scene: Scene, waist: np.ndarray, loop_positions: list[float]) -> None:
    with scene.build_piece(create_band(waist, 4), render_denim, 0.25) as band:
        for side in (-1, 1):
            add_felled_seam(band, curves.offset_curve(waist, 2 * side), -0.35 * side)
        add_undulation(band, height=0.1, width=4, length=12)
    for x in loop_positions:
        y = float(np.interp(x, *waist.T))
        centre_line = create_curve((x, y - 2.1), (x * 1.03, y + 3.3))
        with scene.build_piece(create_band(centre_line, 1.2), render_denim, 0.25) as loop:
            loop.colour *= 1.35
            add_stitches(loop, [curves.offset_curve(centre_line, offset) for offset in (-0.3, 0.3)], THREAD_COLOUR)


def draw_legs(scene: Scene, is_front: bool) -> None:
    outer_seam = create_curve((19.4, 4), (22.4, 14), (24.2, 27), (24.2, 46), (23.6, 68), (24.4, 102))
    inner_seam = create_curve((7.6, 103), (5.2, 68), (2.2, 43), (0, 31))
    outline = np.vstack([FRONT_WAIST if is_front else BACK_WAIST, curves.complete_outline(outer_seam, inner_seam)])
    with scene.build_piece(outline, render_denim, 0.8) as legs:
        add_felled_seam(legs, create_curve((0, 3), (0, 31)), -0.25, -0.85 * (not is_front))
        for side in (-1, 1):
            add_felled_seam(legs, mirror_curve(curves.offset_curve(outer_seam, 0.9), side))
            add_felled_seam(legs, mirror_curve(curves.offset_curve(inner_seam, 0.8), side), 0.3 * side)
            add_felled_seam(legs, create_curve((side * 7.4, 101.4), (side * 24.4, 100.4)), 0)
            add_fold(legs, (0, 31), (side * 21, 24 + side), width=0.9, height=0.6)
            add_fold(legs, (0, 30), (side * 17, 45 + 4 * side), width=1.2, height=0.9)
            for y in (63, 69, 88, 94):
                slant = scene.random.uniform(-6, 6)
                add_fold(legs, (side * 1, y - slant), (side * 29, y + slant), width=1.1, height=0.55)
        add_undulation(legs, height=0.22, width=11, length=24)
        add_wrinkles(legs, count=6, length=36, height=0.5, degrees=85, spread=10)
        add_wrinkles(legs, count=60, length=11, height=0.12, degrees=0, spread=35)
        if is_front:
            add_front_details(legs)
        else:
            add_felled_seam(legs, create_polyline((-20.6, 7.6), (0, 11.5), (20.6, 7.6)), 0.25, 0.85)


def add_front_details(legs: Piece) -> None:
    fly = create_curve((3.6, 8), (3.6, 14), (3.5, 20), (2.4, 23), (0.2, 24.4))
    add_stitches(legs, [fly, curves.offset_curve(fly, 0.6)], THREAD_COLOUR)
    add_felled_seam(legs, create_polyline((-19, 12.6), (-18.4, 7.9), (-13, 9), (-13.1, 11.6)), 0.3)
    for side in (-1, 1):
        opening = mirror_curve(create_curve((10, 7), (11.6, 11.2), (16, 13.2), (22.2, 13.2)), side)
        add_felled_seam(legs, opening, 0.3 * side, 0.9 * side)
        pocket = legs.canvas.fill_outline(np.vstack([opening, [(side * 22, 0)]]))
        legs.texture -= 0.9 * legs.canvas.blur_field(pocket, 0.08) * (1 - legs.canvas.blur_field(pocket, 1.2))


def draw_back_pocket(scene: Scene, side: int) -> None:
    corners = [(4.6, 14.6), (18.4, 12.6), (18.6, 24.6), (12.8, 28.4), (6.4, 26.2), (4.6, 14.6)]
    outline = mirror_curve(create_polyline(*corners), side)
    centre = outline.mean(axis=0)
    with scene.build_piece(outline, render_denim, 0.22) as pocket:
        add_felled_seam(pocket, outline)
        add_stitches(pocket, [centre + (outline - centre) * scale for scale in (0.95, 0.85)], THREAD_COLOUR)
        add_wrinkles(pocket, count=5, length=11, height=0.15, degrees=20 * side)
