from PIL import Image

from training.network.outlines import rasterize_outline, read_outlines
from training.network.prepare import reduce_picture
from training.network.sources import LABELS_PATH, read_table

SQUARE = [[6, 6], [17, 0], [0, 17], [-17, 0]]
INNER_SQUARE = [[11, 11], [7, 0], [0, 7], [-7, 0]]


def test_outline_is_filled():
    assert rasterize_outline([SQUARE], (10, 10))[5].nonzero()[0].tolist() == [2, 3, 4, 5, 6, 7]


def test_inner_polygon_is_a_hole():
    assert rasterize_outline([SQUARE, INNER_SQUARE], (10, 10))[5].nonzero()[0].tolist() == [2, 3, 6, 7]


def test_every_outline_belongs_to_a_labelled_photo():
    assert read_outlines().keys() <= read_table(LABELS_PATH).keys()


def test_transparent_picture_is_set_on_white(tmp_path):
    Image.new("RGBA", (20, 20), (0, 0, 0, 0)).save(tmp_path / "bag.png")

    assert reduce_picture(tmp_path / "bag.png").getpixel((0, 0)) == (255, 255, 255)
