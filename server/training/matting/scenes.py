"""Patches along a garment's outline. They are rendered, because the dataset's outlines are pixels off at this scale."""

from enum import Enum, auto
from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from ai.network.arrays import Array, Size, get_size
from ai.studio.regions import measure_distance
from training.matting.lighting import sample_light_offset, shade_fabric, shade_wall, shade_wall_by_flash
from training.matting.shapes import convert_to_opacity, sample_edge_pieces, sample_gap_pieces, sample_strap
from training.matting.surfaces import paint_over, print_ink, render_fabric, render_solid, sample_grain, scale_pixels
from training.network.sources import Garment
from training.network.synthesis import camera
from training.network.synthesis.drawing import Rgb, choose_one

FLASH_RATE = 0.45
SOURCE_MARGIN_PIXELS = 2.2
"""Removes the fringe of the source photo's own background."""


class Role(Enum):
    GARMENT = auto()
    BACKGROUND = auto()
    CLIP = auto()
    """Counts as garment only where it covers fabric."""


class Layer(NamedTuple):
    pixels: Array
    opacity: Array
    decoy: Array
    role: Role = Role.GARMENT


class Scene(NamedTuple):
    pixels: Array
    opacity: Array
    distractor: Array
    """The opacity of what a mask is likely to keep by mistake: a shadow, or an object that touches the garment."""
    decoy: Array
    """The opacity of what a mask is likely to remove by mistake: a print, a trim, a clip or a layer in shade."""


def measure_signed_distance(is_inside: Array) -> Array:
    inside, outside = measure_distance(~is_inside), measure_distance(is_inside)
    distance: Array = (inside - outside - np.sign(inside - outside) / 2).clip(-1000, 1000)
    return distance


def frame_outline(rng: Generator, mask: Array, size: Size, scale: float) -> Array:
    """Return a transform that puts a random point of the outline of `mask` near the middle of the patch."""
    contours, _ = cv2.findContours((mask > 127).astype(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    centre = rng.choice(np.vstack(contours))[0] + rng.normal(0, 10, 2)
    return camera.build_transform(rng, centre, np.full(2, scale), rng.normal(0, 10), size)


def cut_out_garment(rng: Generator, garment: Garment, size: Size) -> Layer:
    """Return a piece of a real outline, with its cuffs, soles and collars."""
    scale = rng.uniform(1.2, 2.1)
    transform = frame_outline(rng, garment.mask, size, scale)
    pixels = cv2.warpAffine(garment.pixels, transform, size, flags=cv2.INTER_CUBIC).astype(np.float32)
    distance = measure_signed_distance(cv2.warpAffine(garment.mask, transform, size) > 127)
    distance = cv2.GaussianBlur(distance - SOURCE_MARGIN_PIXELS * scale, (0, 0), 1.3)
    return Layer(
        scale_pixels(pixels, sample_grain(rng, distance)), convert_to_opacity(distance), np.zeros_like(distance)
    )


def render_pieces(rng: Generator, pieces: list[Array], texture: Array, wall_colour: Rgb) -> list[Layer]:
    layers: list[Layer] = []
    for piece in pieces:
        pixels, ink = render_fabric(rng, texture, piece, wall_colour)
        # The crease where a piece lies on another resembles a narrow gap.
        crease = convert_to_opacity(rng.uniform(-2, 9) - np.abs(piece + 2))
        layers = [layer._replace(decoy=np.maximum(layer.decoy, crease)) for layer in layers]
        layers.append(Layer(pixels, convert_to_opacity(piece), ink))
    return layers


def convert_to_lining(rng: Generator, layer: Layer, wall_colour: Rgb) -> Layer:
    """Turn the rearmost layer into the inside of a deep fold, or into a lining of another colour."""
    everywhere = np.ones_like(layer.opacity)
    pixels = print_ink(rng, layer.pixels, everywhere, wall_colour) if rng.random() < 0.25 else layer.pixels
    return layer._replace(pixels=pixels * rng.uniform(0.4, 1), decoy=everywhere)


def insert_solid(rng: Generator, layers: list[Layer]) -> None:
    """Insert a handle, a hanger or a clip. A buckle, or a hanger that the studio keeps, is part of the garment."""
    distance = sample_strap(rng, get_size(layers[0].opacity))
    role = choose_one(rng, (Role.BACKGROUND, Role.BACKGROUND, Role.BACKGROUND, Role.GARMENT, Role.CLIP))
    indexes = {
        Role.BACKGROUND: (0, 0, len(layers) - 1),
        Role.GARMENT: range(len(layers) + 1),
        Role.CLIP: (len(layers),),
    }
    pixels, opacity = render_solid(rng, distance, cv2.mean(layers[-1].pixels)[:3]), convert_to_opacity(distance)
    layers.insert(choose_one(rng, indexes[role]), Layer(pixels, opacity, opacity, role))


def sample_layers(rng: Generator, garment: Garment, texture: Array, wall: Array) -> list[Layer]:
    """Return the layers in front of `wall`, back to front."""
    size, wall_colour = get_size(wall), tuple(cv2.mean(wall)[:3])
    if rng.random() < 0.3:
        layers = [cut_out_garment(rng, garment, size)]
    else:
        pieces = (sample_gap_pieces if rng.random() < 0.6 else sample_edge_pieces)(rng, size)
        layers = render_pieces(rng, pieces, texture, wall_colour)
        # A third piece lies behind a gap and closes it.
        if len(layers) == 3 or (len(layers) == 2 and rng.random() < 0.1):
            layers[0] = convert_to_lining(rng, layers[0], wall_colour)
        if rng.random() < 0.08:
            layers += render_pieces(rng, [sample_strap(rng, size)], texture, wall_colour)
    if rng.random() < 0.35:
        insert_solid(rng, layers)
    return layers


def render_scene(rng: Generator, layers: list[Layer], wall: Array) -> Scene:
    silhouette = np.max([layer.opacity for layer in layers], axis=0)
    offset, exposure = sample_light_offset(rng, silhouette), min(1, rng.uniform(0.5, 1.6))
    fabric_colour = exposure * np.array(cv2.mean(layers[-1].pixels, (silhouette > 0.5).astype(np.uint8))[:3])
    wall = scale_pixels(wall.astype(np.float32), sample_grain(rng, silhouette) ** rng.uniform(0, 0.5))
    if rng.random() < FLASH_RATE:
        pixels, distractor = shade_wall_by_flash(rng, wall, silhouette, offset)
    else:
        pixels, distractor = shade_wall(rng, wall, silhouette, fabric_colour, offset)
    opacity, decoy = np.zeros_like(silhouette), np.zeros_like(silhouette)
    for index, layer in enumerate(layers):
        layer_pixels = exposure * layer.pixels
        for front in layers[index + 1 :]:
            layer_pixels = shade_fabric(rng, layer_pixels, front.opacity, offset)
        # Fabric is fuzzy, and curves away at its edge.
        softened = cv2.GaussianBlur(layer.opacity, (5, 5), rng.uniform(0.2, 1))
        pixels = paint_over(pixels, layer_pixels, softened)
        decoy += layer.opacity * (layer.decoy - decoy)
        if layer.role is not Role.CLIP:
            opacity += layer.opacity * ((layer.role is Role.GARMENT) - opacity)
        if layer.role is not Role.GARMENT and rng.random() < 0.8:
            distractor = layer.opacity
    pixels = cv2.GaussianBlur(pixels, (5, 5), rng.triangular(0.3, 0.4, 0.9))
    return Scene(pixels.clip(0, 255).astype(np.uint8), opacity, distractor, decoy * opacity)
