"""Framing, light and sensor effects."""

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, Size, get_size
from training.network.synthesis.drawing import apply_shading, choose_one, sample_log_uniform, sample_noise

WARM_DIRECTION = np.array([0.6, -0.4, -1.6])
TINT_DIRECTION = np.array([-0.5, 1, -0.5])
MID_GREY = 120
LAMPLIGHT_RATE = 0.2


def measure_scale(transform: Array) -> float:
    return float(np.sqrt(abs(np.linalg.det(transform[:, :2]))))


def warp_image(image: Array, transform: Array, size: Size) -> Array:
    scale = measure_scale(transform)
    if scale < 0.7:
        # warpAffine does not filter, and fine stripes would alias.
        image = cv2.GaussianBlur(image, (3, 3), 0.3 / scale)
    return cv2.warpAffine(image, transform, size, borderMode=cv2.BORDER_REPLICATE)


def build_transform(rng: Generator, centre: Array, scales: Array, angle: float, size: Size) -> Array:
    """Return the affine map that moves `centre` to the middle of the frame, mirrored half of the time."""
    linear = np.diag(scales * (choose_one(rng, (-1, 1)), 1)) @ cv2.getRotationMatrix2D((0, 0), angle, 1)[:, :2]
    return np.column_stack([linear, (np.array(size) - 1) / 2 - linear @ centre])


def frame_photo(rng: Generator, mask: Array, size: Size, is_stretched: bool) -> Array:
    """Frame a source photo about as it was taken, without cutting the garment."""
    left, top, width, height = cv2.boundingRect(mask)
    photo_size, frame_size = np.array(get_size(mask)), np.array(size)
    photo_scales, garment_scales = frame_size / photo_size, 1.03 * frame_size / (width, height)
    if not is_stretched:
        photo_scales, garment_scales = np.full(2, photo_scales.max()), np.full(2, garment_scales.min())
    scales = np.minimum(photo_scales * rng.uniform(1, 1.3), garment_scales)
    half_view = np.minimum(frame_size / scales, photo_size) / 2
    centre = np.clip((left + width / 2, top + height / 2), half_view, photo_size - half_view)
    return build_transform(rng, centre + rng.normal(0, 4, 2), scales, rng.normal(0, 3), size)


def frame_cutout(rng: Generator, mask: Array, size: Size) -> Array:
    """Frame a whole garment at any distance, and sometimes lying on its side."""
    left, top, width, height = cv2.boundingRect(mask)
    is_sideways = rng.random() < 0.06
    extent = np.array((height, width) if is_sideways else (width, height))
    # A garment is narrower on a hanger than laid flat, as most of the dataset's are.
    proportions = np.array([rng.uniform(0.86, 1.08), 1])
    scales = proportions * (size / (extent * proportions)).min() * rng.triangular(0.5, 0.9, 1.17)
    centre = np.array([left + width / 2, top + height / 2]) + rng.normal(0, 0.035, 2) * (width, height)
    if not is_sideways and rng.random() < 0.25:
        # A sleeve that the frame cuts must not be taken for a door frame or a neighbouring garment.
        margin = (size[0] / scales[0] - width) / 2
        centre[0] = left + width / 2 + choose_one(rng, (-1, 1)) * (margin + rng.uniform(0, 0.1) * width)
    return build_transform(rng, centre, scales, rng.normal(90 * is_sideways, 4), size)


def frame_close_up(rng: Generator, mask: Array, size: Size) -> Array:
    """Frame a part of the garment, often its neck or waist."""
    _, top, width, height = cv2.boundingRect(mask)
    extent = sample_log_uniform(rng, 0.25, 0.62) * max(width, height)
    points = np.argwhere(mask[::4, ::4] > 127)[:, ::-1] * 4
    if rng.random() < 0.3:
        centre = np.array([points[:, 0].mean() + rng.normal(0, 0.06) * width, top + extent * rng.uniform(0.1, 0.4)])
    else:
        centre = points[rng.integers(len(points), size=2)].mean(axis=0)
    angle = rng.normal(0, choose_one(rng, (4, 4, 30)))
    return build_transform(rng, centre, np.full(2, max(size) / extent), angle, size)


def frame_upper_part(rng: Generator, mask: Array, size: Size) -> Array:
    """Frame the top of the garment and the background above it. The frame's lower edge cuts the garment."""
    left, top, width, height = cv2.boundingRect(mask)
    visible_height = rng.uniform(0.3, 0.6) * height
    frame_height = visible_height / rng.uniform(0.55, 0.95)
    centre = np.array([left + rng.normal(0.5, 0.1) * width, top + visible_height - frame_height / 2])
    return build_transform(rng, centre, np.full(2, size[1] / frame_height), rng.normal(0, 5), size)


def apply_lighting(rng: Generator, photo: Array, is_close_up: bool) -> Array:
    warmth, tint = rng.normal((0.012, 0), (0.045, 0.012))
    if rng.random() < LAMPLIGHT_RATE:
        warmth += rng.uniform(0.03, 0.13)
    gains = np.exp(rng.normal(-0.07, 0.16) + warmth * WARM_DIRECTION + tint * TINT_DIRECTION)
    if is_close_up:
        # Automatic exposure and white balance move a fabric that fills the frame towards grey.
        means = np.array(cv2.mean(photo)[:3]) + 15
        gains *= (MID_GREY / means.mean()) ** rng.uniform(0, 0.65) * (means.mean() / means) ** rng.uniform(0, 0.25)
    saturation = rng.uniform(0.85, 1.2)
    photo = cv2.transform(photo, np.diag(gains) @ (saturation * np.eye(3) + (1 - saturation) / 3))
    photo = apply_shading(photo, 1 + sample_noise(rng, get_size(photo), 3, 3) * rng.uniform(0, 0.13))
    tone_curve = 255 * np.linspace(0, 1, 256) ** sample_log_uniform(rng, 0.85, 1.25)
    # A phone's processing adds contrast, which flattens the blacks.
    tone_curve -= rng.triangular(-6, 0, 16) * np.sin(np.linspace(0, 2 * np.pi, 256))
    return cv2.LUT(photo, tone_curve.clip(0, 255).astype(np.uint8))


def sharpen_image(image: Array, amount: float, kernel_size: int) -> Array:
    return cv2.addWeighted(image, 1 + amount, cv2.blur(image, (kernel_size, kernel_size)), -amount, 0)


def apply_sensor(rng: Generator, photo: Array) -> Array:
    if rng.random() < 0.35:
        # A phone's tone mapping raises the local contrast, which gives a shadow a dark rim and a bright halo.
        photo = sharpen_image(photo, rng.uniform(0, 0.5), round(rng.uniform(0.015, 0.08) * len(photo)))
    if rng.random() < 0.18:
        photo = cv2.GaussianBlur(photo, (0, 0), rng.uniform(0.4, 1.3))
    elif rng.random() < 0.6:
        # A phone's photo that is reduced to this size is sharper than a warped one.
        photo = sharpen_image(photo, rng.uniform(0, 0.9), 3)
    if rng.random() < 0.3:
        noise = rng.standard_normal(photo.shape[:2], dtype=np.float32)
        photo = apply_shading(photo, 1 + noise * rng.uniform(0, 0.03))
    return photo
