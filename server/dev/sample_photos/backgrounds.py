"""The surfaces that the garments lie on or hang against."""

from functools import partial
from random import Random

import numpy as np

from dev.sample_photos.canvas import Canvas
from dev.sample_photos.fields import compute_bell, create_grain, create_waves, parse_colour
from dev.sample_photos.folds import add_undulation, add_wrinkles
from dev.sample_photos.materials import Surface, render_smooth, render_weave, render_wood, shade_colour
from dev.sample_photos.scene import Scene

OUTLINE = np.array([(-70, -50), (70, -50), (70, 135), (-70, 135)], float)
BOARD_WIDTH = 14.5
BOARD_LENGTH = 125


def render_floorboards(hex_colour: str, canvas: Canvas, random: Random) -> Surface:
    columns, across = np.divmod(canvas.x + 4, BOARD_WIDTH)
    rows, along = np.divmod(canvas.y + 47 * columns, BOARD_LENGTH)
    # Each board shows another part of one large slab.
    slab = Canvas(canvas.transform, canvas.x + 37 * columns + 91 * rows, canvas.y + 211 * columns)
    ring_position = slab.x + 1.5 * create_waves(slab, random, 9, 48) + 0.05 * create_waves(slab, random, 1, 3)
    colour, texture = render_wood(hex_colour, Canvas(canvas.transform, (slab.x + ring_position) / 2, slab.y), random)
    rings = (ring_position / 0.8 % 1) ** 3 * (1 + 0.7 * create_grain(slab, random, 0.1, 1.2))
    gaps = np.maximum(
        compute_bell(np.minimum(across, BOARD_WIDTH - across), 0.1),
        compute_bell(np.minimum(along, BOARD_LENGTH - along), 0.08),
    )
    board_tone = 0.11 * np.sin(12.9 * columns**2 + 2.1 * columns + 4.3 * rows)
    return shade_colour(colour, board_tone - 0.2 * rings - 0.9 * gaps), texture - 0.07 * gaps


def draw_floor(hex_colour: str, scene: Scene) -> None:
    scene.add_piece(OUTLINE, partial(render_floorboards, hex_colour), thickness=0.1)


def draw_bed(scene: Scene) -> None:
    with scene.build_piece(OUTLINE, partial(render_weave, parse_colour("#e4ddd1"), thread_width=0.1), 0.1) as sheet:
        add_undulation(sheet, height=0.4, width=22, length=26)
        add_wrinkles(sheet, count=26, length=62, height=0.75, degrees=-35)
        add_wrinkles(sheet, count=130, length=24, height=0.16, degrees=-25, spread=35)
        add_wrinkles(sheet, count=700, length=9, height=0.04, degrees=0, spread=70)


def draw_wall(scene: Scene) -> None:
    with scene.build_piece(OUTLINE, partial(render_smooth, "#dcdcd3"), 0.1) as wall:
        wall.texture += 0.012 * wall.canvas.blur_field(create_grain(wall.canvas, wall.random, 1.6, 2.2), 0.3)
