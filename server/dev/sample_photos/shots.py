"""The sample photos in shooting order: the front, the back and the label of each garment."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import partial
from io import BytesIO
from itertools import product
from random import Random

from PIL import ExifTags, Image

from dev.sample_photos.backgrounds import draw_bed, draw_floor, draw_wall
from dev.sample_photos.canvas import create_canvas
from dev.sample_photos.garments import dress, jeans, jumper, t_shirt
from dev.sample_photos.labels import Label
from dev.sample_photos.lighting import photograph_scene
from dev.sample_photos.scene import Scene

FIRST_CAPTURE_TIME = datetime(2026, 10, 17, 10, 24, tzinfo=UTC)
LABEL_FRAME_WIDTH = 8.8
MAX_FILE_BYTES = 245_000


@dataclass(frozen=True)
class Garment:
    name: str
    draw_garment: Callable[[Scene, bool], None]
    draw_background: Callable[[Scene], None]
    label: Label
    centre_y: float
    frame_width: float
    shadow_length: float


@dataclass(frozen=True)
class Shot:
    file_name: str
    garment: Garment
    side: str
    captured_at: datetime


GARMENTS = [
    Garment(
        "jumper",
        jumper.draw_jumper,
        partial(draw_floor, "#cdb494"),
        jumper.LABEL,
        centre_y=34,
        frame_width=84,
        shadow_length=2.2,
    ),
    Garment("jeans", jeans.draw_jeans, draw_bed, jeans.LABEL, centre_y=51.5, frame_width=88, shadow_length=1.5),
    Garment(
        "t-shirt",
        t_shirt.draw_t_shirt,
        partial(draw_floor, "#6b5545"),
        t_shirt.LABEL,
        centre_y=33,
        frame_width=76,
        shadow_length=1,
    ),
    Garment("dress", dress.draw_dress, draw_wall, dress.LABEL, centre_y=45, frame_width=96, shadow_length=5),
]


def plan_shots() -> Iterator[Shot]:
    random = Random(1)
    captured_at = FIRST_CAPTURE_TIME
    for number, (garment, side) in enumerate(product(GARMENTS, ["front", "back", "label"]), start=1):
        yield Shot(f"{number:02}-{garment.name}-{side}.jpg", garment, side, captured_at)
        # Laying out the next garment takes longer than turning one over.
        captured_at += timedelta(seconds=random.randint(70, 130) if side == "label" else random.randint(9, 22))


def render_shot(shot: Shot) -> Image.Image:
    garment, random = shot.garment, Random(shot.file_name)
    is_close_up = shot.side == "label"
    if is_close_up:
        canvas = create_canvas((0.1, garment.label.centre_y), LABEL_FRAME_WIDTH, random.uniform(-6, 6))
    else:
        canvas = create_canvas((random.uniform(-1, 1), garment.centre_y), garment.frame_width, random.uniform(-2, 2))
    scene = Scene(canvas, random)
    garment.draw_background(scene)
    scene.start_foreground()
    garment.draw_garment(scene, shot.side != "back")
    return photograph_scene(scene, garment.shadow_length, corner_blur_pixels=4 if is_close_up else 0.9)


def encode_photo(image: Image.Image, captured_at: datetime) -> bytes:
    """Return a JPEG with its capture time, at the highest quality that fits `MAX_FILE_BYTES`."""
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.Exif)[ExifTags.Base.DateTimeOriginal] = f"{captured_at:%Y:%m:%d %H:%M:%S}"
    for quality in range(92, 40, -2):
        output = BytesIO()
        image.save(output, "JPEG", quality=quality, optimize=True, progressive=True, exif=exif)
        if output.tell() <= MAX_FILE_BYTES:
            return output.getvalue()
    raise ValueError(f"The photo exceeds {MAX_FILE_BYTES} bytes at every JPEG quality above 40")
