"""A green cable-knit jumper, laid flat with one sleeve turned in."""

from functools import partial

import numpy as np

from dev.sample_photos.curves import complete_outline, create_band, create_curve, create_symmetric_curve, mirror_curve
from dev.sample_photos.fields import parse_colour
from dev.sample_photos.folds import add_fold, add_undulation, add_wrinkles
from dev.sample_photos.knits import render_cable_knit, render_knit, render_ribbing
from dev.sample_photos.labels import Label, draw_label
from dev.sample_photos.scene import Scene

LABEL = Label(
    "ALDERWICK", "SIZE M", "100% WOOL", "MADE IN SCOTLAND", cloth_colour="#e6dfce", ink_colour="#22352b", centre_y=5.5
)
YARN_COLOUR = parse_colour("#3f624e")
STITCH_WIDTH = 0.75
STOCKING_STITCH = partial(render_knit, YARN_COLOUR, STITCH_WIDTH)
CABLES = partial(render_cable_knit, YARN_COLOUR, STITCH_WIDTH)
RIBBING = partial(render_ribbing, YARN_COLOUR, 0.45)


def draw_jumper(scene: Scene, is_front: bool) -> None:
    back_neckline = create_symmetric_curve((0, 1.6), (5.5, 1.1), (9.9, -0.1))
    front_neckline = create_symmetric_curve((0, 10.4), (5.2, 8.8), (8.6, 4.6), (9.3, 1), (8.7, -0.9))
    if is_front:
        scene.add_piece(np.vstack([back_neckline, [(12, 16), (-12, 16)]]), STOCKING_STITCH, 0.3)
        scene.add_piece(create_band(back_neckline, 3.2), RIBBING, 0.4, back_neckline)
        draw_label(scene, LABEL)
    hem = create_symmetric_curve((0, 64.2), (12, 63.9), (22.3, 63))
    with scene.build_piece(create_band(hem, 8), RIBBING, 0.7, hem) as band:
        add_undulation(band, height=0.25, width=7, length=25)

    neckline = front_neckline if is_front else back_neckline
    draw_body(scene, neckline)
    scene.add_piece(create_band(neckline, 3.2), RIBBING, 0.6, neckline)
    draw_sleeve(scene, side=-1, cuff_inset=1 if is_front else 3)
    draw_sleeve(scene, side=1, cuff_inset=11 if is_front else 0)


def draw_body(scene: Scene, neckline: np.ndarray) -> None:
    sides = complete_outline(
        create_curve((10.2, -0.2), (17, 2.6), (24.2, 6.6)),
        create_curve((24.2, 6.6), (25, 28), (24.8, 46), (24.4, 56), (22.4, 60.2)),
        create_curve((22.4, 60.2), (12, 61.2), (0, 61.5)),
    )
    with scene.build_piece(np.vstack([neckline, sides]), CABLES, 1.0) as body:
        add_undulation(body, height=0.4, width=13, length=20)
        add_fold(body, (-26, 22), (-4, 46), width=2.2, height=1.2)
        add_fold(body, (26, 20), (8, 40), width=1.8, height=1.0)
        add_fold(body, (-26, 55), (14, 50), width=1.8, height=0.9)


def draw_sleeve(scene: Scene, side: int, cuff_inset: float) -> None:
    def bend_elbow(curve: np.ndarray) -> np.ndarray:
        """Rotate the forearm about the elbow, by an angle that grows towards the cuff."""
        elbow = 28 + 32j
        offsets = curve[:, 0] + 1j * curve[:, 1] - elbow
        bent = elbow + offsets * np.exp(1j * cuff_inset / 36 * np.clip(offsets.imag / 34, 0, None))
        return mirror_curve(np.column_stack([bent.real, bent.imag]), side)

    cuff = bend_elbow(create_curve((25.6, 64.2), (29.8, 64.9), (34, 65.1)))
    with scene.build_piece(create_band(cuff, 8.5), RIBBING, 0.9, cuff) as band:
        add_undulation(band, height=0.2, width=5, length=14)
    outline = np.vstack(
        [
            create_curve((22.8, 5.2), (28.6, 10.6), (34.2, 24), (37, 42), (36.8, 56), (34.4, 62.4)),
            create_curve((34.4, 62.4), (30, 62.6), (25.8, 61.4)),
            create_curve((25.8, 61.4), (24.3, 55), (24, 42), (22.4, 27), (21.8, 15), (22.8, 5.2)),
        ]
    )
    grain_line = bend_elbow(create_curve((21, 0), (27.6, 22), (30.6, 42), (30, 68)))
    with scene.build_piece(bend_elbow(outline), CABLES, 1.4, grain_line) as sleeve:
        add_undulation(sleeve, height=0.25, width=14, length=10)
        add_wrinkles(sleeve, count=5, length=18, height=0.7, degrees=20 * side)
        for y in (33, 38, 43):
            add_fold(sleeve, (side * 17, y), (side * 37, 2 * y - 36), width=1.1, height=0.3 + cuff_inset / 12)
