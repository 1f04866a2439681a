from typing import Any

from numpy.typing import NDArray

Array = NDArray[Any]
"""An image, a mask or a list of points. OpenCV's annotations do not preserve an array's element type."""

Size = tuple[int, int]
"""(width, height) in pixels."""


def get_size(image: Array) -> Size:
    return image.shape[1], image.shape[0]
