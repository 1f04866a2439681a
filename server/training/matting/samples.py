"""The training samples of the matting network."""

from collections.abc import Iterator
from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, Size
from training.matting.mask_errors import imitate_mask
from training.matting.scenes import Scene, frame_outline, measure_signed_distance, render_scene, sample_layers
from training.network.sources import Garment, Sources, read_image
from training.network.synthesis import camera
from training.network.synthesis.backgrounds import WALL_COLOURS, render_room
from training.network.synthesis.composites import render_background
from training.network.synthesis.drawing import choose_one, tile_texture, vary_colour
from training.network.synthesis.garments import GarmentSampler
from training.network.synthesis.patterns import crop_fabric

PATCH_SIZE: Size = (208, 144)
WALL_SIZE: Size = (320, 384)
PATCHES_PER_GARMENT = 3
REAL_PHOTO_RATE = 0.13
PLAIN_WALL_RATE = 0.35
UNKNOWN_BAND_PIXELS = 3.5
"""The dataset's outlines are accurate to about this distance."""


class Sample(NamedTuple):
    pixels: Array
    coarse_mask: Array
    opacity: Array
    is_labelled: Array


def finish_sample(rng: Generator, scene: Scene, is_labelled: Array) -> Sample:
    pixels = camera.apply_sensor(rng, camera.apply_lighting(rng, scene.pixels, is_close_up=False))
    noise = cv2.blur(rng.standard_normal(pixels.shape[:2], dtype=np.float32), (2, 2)) * rng.uniform(0, 2.2) ** 2
    pixels = cv2.add(pixels, cv2.merge([noise] * 3), dtype=cv2.CV_8U)
    if rng.random() < 0.6:
        _, jpeg = cv2.imencode(".jpg", pixels, (cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(75, 99))))
        pixels = np.asarray(cv2.imdecode(jpeg, cv2.IMREAD_COLOR))
    return Sample(pixels, imitate_mask(rng, scene), scene.opacity, is_labelled)


def crop_real_photo(rng: Generator, garment: Garment) -> Sample:
    scale = rng.uniform(1, 1.5)
    transform = frame_outline(rng, garment.mask, PATCH_SIZE, scale)
    pixels, mask = (camera.warp_image(image, transform, PATCH_SIZE) for image in (garment.pixels, garment.mask))
    opacity = mask.astype(np.float32) / 255
    is_labelled = np.abs(measure_signed_distance(mask > 127)) > UNKNOWN_BAND_PIXELS * scale
    return finish_sample(rng, Scene(pixels, opacity, distractor=1 - opacity, decoy=np.zeros_like(opacity)), is_labelled)


def render_samples(rng: Generator, garment: Garment, sources: Sources) -> Iterator[Sample]:
    if rng.random() < PLAIN_WALL_RATE:
        background = render_room(rng, WALL_SIZE, vary_colour(rng, choose_one(rng, WALL_COLOURS)))
    else:
        background = render_background(rng, garment, WALL_SIZE, sources)
    texture = read_image(choose_one(rng, sources.fabric_paths)) if rng.random() < 0.08 else crop_fabric(garment)
    for _ in range(PATCHES_PER_GARMENT):
        if garment.has_background and rng.random() < REAL_PHOTO_RATE:
            yield crop_real_photo(rng, garment)
            continue
        wall = tile_texture(rng, background, PATCH_SIZE, scale=rng.uniform(0.9, 2))
        scene = render_scene(rng, sample_layers(rng, garment, texture, wall), wall)
        yield finish_sample(rng, scene, np.ones(scene.opacity.shape, bool))


def generate_samples(rng: Generator, sampler: GarmentSampler) -> Iterator[Sample]:
    while True:
        for garment in sampler.sample_garments(rng, garment_count=1):
            yield from render_samples(rng, garment, sampler.sources)
