"""The shadows that make a pasted garment look as if it were in the scene."""

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, get_size
from training.network.synthesis.drawing import (
    apply_shading,
    blend_images,
    choose_one,
    create_coordinates,
    sample_log_uniform,
    sample_noise,
)

REFLECTED_LIGHT_DIRECTION = np.array([-1.2, 0.3, 0.7])
BULB_SHARES = ((1,), (1,), (0.8, 0.2), (0.6, 0.4), (0.65, 0.2, 0.15))
"""Each bulb's share of the darkening."""
RIM_KERNEL = np.ones((21, 21), np.uint8)


def blur_mask(mask: Array, radius_ratio: float) -> Array:
    kernel_size = 2 * round(radius_ratio * max(mask.shape)) + 1
    return cv2.stackBlur(mask, (kernel_size, kernel_size))


def ripple_mask(rng: Generator, mask: Array, amplitude_ratio: float) -> Array:
    """Shift parts of `mask` sideways: folds hang at different distances from the wall that their shadow falls on."""
    rows, columns = create_coordinates(mask)
    columns += sample_noise(rng, get_size(mask), 4, int(rng.integers(4, 12))) * amplitude_ratio * max(mask.shape)
    return cv2.remap(mask, columns, rows, cv2.INTER_LINEAR)


def sample_offset(rng: Generator, distance: float) -> Array:
    return np.array([choose_one(rng, (-1, 1)) * distance, rng.normal(0.012, 0.02)])


def draw_shadow(rng: Generator, background: Array, mask: Array, offset: Array, blur: float, gain: float) -> Array:
    """Darken `background` beside `mask`. `offset` and `blur` are shares of the photo's longer side."""
    size = get_size(mask)
    # A near light enlarges the shadow, and a hem hangs further from the wall than the shoulders do.
    distortion = np.array([[rng.uniform(0, 0.08), rng.normal(0, 0.03)], [rng.normal(0, 0.02), rng.uniform(0, 0.04)]])
    transform = np.column_stack([np.eye(2) + distortion, offset * max(size) - distortion @ size / 2])
    shadow = cv2.warpAffine(mask, transform, size)
    if rng.random() < 0.6:
        shadow = ripple_mask(rng, shadow, 0.25 * offset[0])
    # A shadow is lit by the room's reflected light. The deeper it is, the more of that light's colour it has.
    gains = gain ** (1 + rng.normal(0.06, 0.11) * REFLECTED_LIGHT_DIRECTION)
    shaded = cv2.transform(background, np.diag(gains))
    if rng.random() < 0.4:
        # The garment also blocks the reflected light, so its shadow deepens towards it.
        shaded = apply_shading(shaded, 1 - rng.uniform(0, 1.2) / 255 * blur_mask(mask, rng.uniform(0.008, 0.04)))
    if rng.random() < 0.4:
        # Grazing light and sensor noise give a shadow a grain like that of fabric.
        shaded = apply_shading(
            shaded, 1 + sample_noise(rng, size, size[0] * 2 // 3, size[1] // 2) * rng.uniform(0, 0.05)
        )
    return blend_images(background, shaded, blur_mask(shadow, blur))


def cast_shadow(rng: Generator, background: Array, mask: Array) -> Array:
    """Cast any shadow, from the hard one of a flash to the soft one of a window."""
    offset, blur = sample_offset(rng, sample_log_uniform(rng, 0.004, 0.07)), sample_log_uniform(rng, 0.001, 0.045)
    return draw_shadow(rng, background, mask, offset, blur, gain=sample_log_uniform(rng, 0.15, 0.8))


def cast_lamp_shadows(rng: Generator, background: Array, mask: Array, garment_pixels: Array) -> Array:
    """Cast the hard shadows of a lamp's bulbs. Where all overlap, they are often as bright as the garment's rim."""
    rim_mask = cv2.subtract(mask, cv2.erode(mask, RIM_KERNEL))
    gain = sum(cv2.mean(garment_pixels, rim_mask)) / (sum(cv2.mean(background)) + 1) * rng.uniform(0.55, 1.25)
    gain = min(max(gain, rng.uniform(0.14, 0.3)), rng.uniform(0.4, 0.75))
    if rng.random() < 0.35:
        gain = rng.uniform(0.3, 0.7)
    offset = sample_offset(rng, rng.triangular(0.009, 0.022, 0.06))
    for share in choose_one(rng, BULB_SHARES):
        background = draw_shadow(rng, background, mask, offset, rng.triangular(0, 0.001, 0.01), gain**share)
        offset = offset * rng.uniform(1.1, 1.7) + rng.normal(0, 0.008, 2)
    return background


def shade_sides(rng: Generator, pixels: Array, mask: Array) -> Array:
    """Darken a garment towards parts of its outline, where hanging fabric turns away from the light."""
    outline_proximity = 1 - blur_mask(mask, rng.uniform(0.01, 0.07)).astype(np.float32) / 255
    depth = (0.5 + 0.5 * sample_noise(rng, get_size(mask), 3, 3)).clip(-0.3, 1.2)
    return apply_shading(pixels, 1 - depth * outline_proximity)


def add_photographer_shadow(rng: Generator, photo: Array) -> Array:
    """Darken a region that crosses the garment's outline."""
    shadow = ((sample_noise(rng, get_size(photo), 4, 4) - 0.4) * sample_log_uniform(rng, 1, 12)).clip(0, 1)
    return apply_shading(photo, 1 - rng.uniform(0.15, 0.5) * shadow)
