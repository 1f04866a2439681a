"""Lights a scene from a window at the upper left, and exposes it as a phone's camera would."""

import cv2
import numpy as np
from PIL import Image

from dev.sample_photos.fields import GAMMA, compute_bell, compute_step, create_waves, mix_colours
from dev.sample_photos.scene import Scene

LIGHT_DIRECTION = (-0.58, -0.48, 0.66)
DAYLIGHT = np.array([1.12, 1.08, 1.0], np.float32)
AMBIENT_LIGHT = np.array([0.33, 0.34, 0.37], np.float32)
SHADOW_DISTANCES = (0.12, 0.3, 0.7, 1.4, 2.6)
OCCLUSION_RADII = (0.15, 0.6, 2.0)


def photograph_scene(scene: Scene, shadow_length: float, corner_blur_pixels: float) -> Image.Image:
    canvas = scene.canvas
    height, width = canvas.x.shape
    down, right = np.meshgrid(*(np.linspace(-1, 1, size, dtype=np.float32) for size in (height, width)), indexing="ij")
    patch_size = width / canvas.pixels_per_cm / 2
    window_light = 1 - 0.2 * right - 0.14 * down + 0.07 * create_waves(canvas, scene.random, patch_size, patch_size)
    # A bar of the window's frame throws a wide, faint shadow across the picture.
    window_light *= 1 - 0.2 * compute_bell(0.6 * right - down + scene.random.uniform(0.5, 0.9), 0.22)

    visibility = np.minimum(compute_light_visibility(scene), 1 - compute_drop_shadow(scene, shadow_length))
    direct = compute_diffuse_light(scene) * visibility * window_light
    occlusion = compute_ambient_visibility(scene)
    light = (direct * occlusion**0.5)[..., None] * DAYLIGHT + occlusion[..., None] * AMBIENT_LIGHT
    radius = np.hypot(right, down)
    radiance = scene.colour * light * (1 - 0.09 * radius**2)[..., None]

    sharp, soft = (cv2.GaussianBlur(radiance, (0, 0), sigma) for sigma in (0.55, corner_blur_pixels))
    radiance = mix_colours(sharp, soft, compute_step(radius, 0.55, 1.1)).clip(min=0)
    # Highlights approach white gradually, as under a camera's tone curve.
    exposed = radiance / (1 + radiance**5) ** 0.2
    return Image.fromarray((255 * exposed ** (1 / GAMMA)).round().astype(np.uint8))


def compute_diffuse_light(scene: Scene) -> np.ndarray:
    light_x, light_y, light_z = LIGHT_DIRECTION
    slope_x, slope_y = np.moveaxis(scene.slopes, 2, 0)
    cosine = (light_z - light_x * slope_x - light_y * slope_y) / np.sqrt(1 + slope_x**2 + slope_y**2)
    # A window is wide, so its light reaches a little beyond the terminator.
    return np.asarray((cosine + np.sqrt(cosine**2 + 0.04)) / 2)


def compute_light_visibility(scene: Scene) -> np.ndarray:
    """Look towards the light for anything high enough to hide it. A farther obstacle casts a softer shadow."""
    light_x, light_y, _ = LIGHT_DIRECTION
    shadow = np.zeros_like(scene.height)
    for distance in SHADOW_DISTANCES:
        blurred = scene.canvas.blur_field(scene.height, distance * 0.4)
        obstacle = scene.canvas.shift_field(blurred, -light_x * distance, -light_y * distance)
        shadow = np.maximum(shadow, compute_step((obstacle - scene.height) / distance, 0, 0.85))
    return np.asarray(1 - 0.85 * shadow)


def compute_drop_shadow(scene: Scene, length: float) -> np.ndarray:
    light_x, light_y, _ = LIGHT_DIRECTION
    blurred = scene.canvas.blur_field(scene.foreground_opacity, length * 0.35)
    shadow = scene.canvas.shift_field(blurred, -light_x * length, -light_y * length)
    return np.asarray(0.8 * shadow * (1 - scene.foreground_opacity))


def compute_ambient_visibility(scene: Scene) -> np.ndarray:
    depths = [(scene.canvas.blur_field(scene.height, radius) - scene.height) / radius for radius in OCCLUSION_RADII]
    return np.asarray(1 / (1 + 1.25 * np.clip(depths, 0, 0.35).sum(axis=0)))
