"""The effects of a room's uneven light and of a phone camera on an image with values 0 to 255."""

import cv2
import numpy as np
from numpy.random import Generator

from training.arrays import Array, Shape, blur_image, sample_line_distance, sample_noise


def sample_shadow(rng: Generator, shape: Shape, depth: float, penumbra_width: float) -> Array:
    """Return a gain map that is `1 - depth` on one side of a random, wavy edge."""
    distances = sample_line_distance(rng, shape)
    distances += 0.04 * shape[0] * sample_noise(rng, shape, shape[0] / 3)
    return 1 - depth * (0.5 + 0.5 * np.tanh(distances / penumbra_width))


def apply_motion_blur(rng: Generator, image: Array, length: float) -> Array:
    angle = rng.uniform(0, np.pi)
    y, x = np.mgrid[-3:4, -3:4]
    along, across = x * np.cos(angle) + y * np.sin(angle), y * np.cos(angle) - x * np.sin(angle)
    kernel = np.clip(length / 2 + 0.5 - abs(along), 0, 1) * np.clip(1 - abs(across), 0, 1)
    return cv2.filter2D(image, -1, kernel / kernel.sum())


def sharpen_image(image: Array, amount: float, sigma: float) -> Array:
    return image + amount * (image - blur_image(image, sigma))


def quantize_image(image: Array) -> Array:
    return np.clip(image + 0.5, 0, 255).astype(np.uint8)


def encode_jpeg(image: Array, quality: int) -> Array:
    options = [cv2.IMWRITE_JPEG_QUALITY, quality, cv2.IMWRITE_JPEG_OPTIMIZE, 1]
    return cv2.imencode(".jpg", quantize_image(image), options)[1]
