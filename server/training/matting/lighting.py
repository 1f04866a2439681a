"""The shadows that fabric casts on the wall and on the layers behind it."""

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, get_size
from training.matting.surfaces import paint_over, scale_pixels
from training.network.synthesis.drawing import choose_one, create_coordinates, sample_log_uniform, sample_noise
from training.network.synthesis.shadows import BULB_SHARES, REFLECTED_LIGHT_DIRECTION


def blur_opacity(opacity: Array, radius: float) -> Array:
    size = (2 * round(radius / 1.5) + 1,) * 2
    # Rounding errors leave tiny negative values.
    return cv2.blur(cv2.blur(opacity, size), size).clip(0)


def sample_light_offset(rng: Generator, opacity: Array) -> Array:
    """Return a shadow's offset, which mostly points from the fabric towards the visible wall."""
    outward = -np.array([cv2.Sobel(opacity, cv2.CV_32F, *orders).sum() for orders in ((1, 0), (0, 1))])
    direction = 1.3 * outward / (np.linalg.norm(outward) + 1) + rng.normal(0, 0.7, 2)
    offset: Array = direction / np.linalg.norm(direction) * np.exp(rng.normal(2.35, 0.6))
    return offset


def project_shadow(rng: Generator, opacity: Array, offset: Array, penumbra: float) -> Array:
    """Shift `opacity` by about `offset`: folds hang at different distances from the surface behind them."""
    rows, columns = create_coordinates(opacity)
    depths = 1 + rng.uniform(0, 0.45) * sample_noise(rng, get_size(opacity), 3, int(rng.integers(2, 6)))
    columns, rows = columns - float(offset[0]) * depths, rows - float(offset[1]) * depths
    return blur_opacity(cv2.remap(opacity, columns, rows, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE), penumbra)


def sample_shadow_gains(rng: Generator, gain: float, fabric_colour: Array) -> Array:
    """A shadow has the colour of the light that the room and the fabric reflect into it."""
    fabric_tint = np.log((fabric_colour + 25) / (fabric_colour.mean() + 25)) * rng.uniform(0, 0.55) ** 2
    gains: Array = gain ** (
        1 + rng.normal(0.06, 0.09) * REFLECTED_LIGHT_DIRECTION + rng.normal(0, 0.025, 3) - fabric_tint
    )
    return gains


def shade_wall(rng: Generator, wall: Array, opacity: Array, fabric_colour: Array, offset: Array) -> tuple[Array, Array]:
    """Return the shaded `wall`, and the opacity of its deepest cast shadow."""
    # The less of the room a point sees, the darker it is, so a narrow gap is darker than the rim of an open edge.
    occlusion = blur_opacity(opacity, sample_log_uniform(rng, 6, 40)) ** rng.uniform(1, 3)
    gains = sample_shadow_gains(rng, min(1, rng.uniform(0.08, 1.4)), fabric_colour)
    wall = paint_over(wall, cv2.transform(wall, np.diag(gains)), occlusion)
    if rng.random() < 0.12:
        return wall, opacity
    gain = sample_log_uniform(rng, 0.17, 0.85)
    if rng.random() < 0.4:
        gain = np.clip(fabric_colour.sum() / (sum(cv2.mean(wall)) + 1) * rng.uniform(0.5, 1.2), 0.17, 0.75)
    penumbra = choose_one(rng, (rng.uniform(0, 1.5), rng.uniform(0, 3), sample_log_uniform(rng, 1, 25)))
    shadows = []
    for share in choose_one(rng, BULB_SHARES):
        shadows.append(project_shadow(rng, opacity, offset, penumbra))
        shaded = cv2.transform(wall, np.diag(sample_shadow_gains(rng, gain**share, fabric_colour)))
        wall = paint_over(wall, shaded, shadows[-1])
        offset = offset * rng.uniform(1.1, 1.9) + rng.normal(0, 3, 2)
    return wall, shadows[0]


def shade_wall_by_flash(rng: Generator, wall: Array, opacity: Array, offset: Array) -> tuple[Array, Array]:
    """As `shade_wall`, for a small lamp near the camera. Its narrow shadow has a sharper edge than the fabric has."""
    offset = offset / np.linalg.norm(offset) * sample_log_uniform(rng, 2, 16)
    if rng.random() < 0.4:
        second_shadow = project_shadow(rng, opacity, offset * rng.uniform(1.3, 4), rng.uniform(0, 3))
        wall = scale_pixels(wall, 1 - rng.uniform(0.05, 0.35) * second_shadow)
    # A phone's tone mapping makes a deep shadow more saturated than the wall.
    gains = sample_shadow_gains(rng, sample_log_uniform(rng, 0.12, 0.62), np.array(cv2.mean(wall)[:3]))
    shaded = scale_pixels(cv2.transform(wall, np.diag(gains)), 1 - rng.uniform(0, 1) ** 2 * blur_opacity(opacity, 6))
    shadow = project_shadow(rng, opacity, offset, penumbra=0)
    return paint_over(wall, shaded, shadow), shadow


def shade_fabric(rng: Generator, pixels: Array, front_opacity: Array, offset: Array) -> Array:
    """Darken a layer beside the one in front of it."""
    contact = blur_opacity(front_opacity, sample_log_uniform(rng, 2, 16)) * rng.uniform(0.2, 1.7)
    shadow = project_shadow(rng, front_opacity, offset * rng.uniform(0.1, 0.7), sample_log_uniform(rng, 1, 12))
    return scale_pixels(pixels, (1 - contact).clip(0.1) * (1 - rng.uniform(0, 0.75) * shadow))
