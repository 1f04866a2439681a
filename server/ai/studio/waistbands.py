"""Straightens the top of a waistband, where the clips of a hanger leave stubs and notches."""

import cv2
import numpy as np

from ai.network.arrays import Array
from ai.taxonomy import Category

CLIPPED_CATEGORIES = (Category.TROUSERS, Category.JEANS, Category.SHORTS, Category.SKIRT)
CLIP_KERNEL = np.ones((1, 33), np.uint8)
"""Wider than a clip, in the matting network's pixels."""
DEPTH_KERNEL = np.ones((9, 1), np.uint8)
"""The outline moves by at most four rows, so a strap or a raised corner stays."""
TOP_HEIGHT_RATIO = 0.15


def straighten_waistband(probability: Array, is_near_hanger: Array) -> Array:
    _, top, _, height = cv2.boundingRect((probability > 0.5).astype(np.uint8))
    is_top = np.arange(len(probability))[:, None] < top + TOP_HEIGHT_RATIO * height
    without_stubs = cv2.morphologyEx(probability, cv2.MORPH_OPEN, CLIP_KERNEL)
    straight = cv2.morphologyEx(without_stubs, cv2.MORPH_CLOSE, CLIP_KERNEL)
    straight = straight.clip(cv2.erode(probability, DEPTH_KERNEL), cv2.dilate(probability, DEPTH_KERNEL))
    return np.where(is_near_hanger & is_top, straight, probability)
