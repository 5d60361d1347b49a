"""Array types and the numeric helpers that the renderer and the trainer share."""

from collections.abc import Sequence
from typing import Any, TypeVar

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

Array = NDArray[Any]
Shape = tuple[int, ...]
Item = TypeVar("Item")


def create_empty_points() -> Array:
    return np.zeros((0, 2))


def blur_image(image: Array, sigma: float) -> Array:
    return cv2.GaussianBlur(image, (0, 0), sigma)


def resize_image(image: Array, scale: float) -> Array:
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_LINEAR
    return cv2.resize(image, None, fx=scale, fy=scale, interpolation=interpolation)


def scale_points(points: Array, scale: float) -> Array:
    """Map pixel-center coordinates through `resize_image`."""
    return (points + 0.5) * scale - 0.5


def create_rotation(radians: float) -> Array:
    return np.array([[np.cos(radians), -np.sin(radians)], [np.sin(radians), np.cos(radians)]])


def sample_item(rng: Generator, items: Sequence[Item]) -> Item:
    return items[int(rng.integers(len(items)))]


def sample_log_uniform(rng: Generator, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def sample_noise(rng: Generator, shape: Shape, size: float, elongation: float = 1) -> Array:
    """Return smooth unit noise with features `size` px high and `size * elongation` px wide."""
    height, width = shape[:2]
    grid_shape = (int(height / size) + 2, int(width / (size * elongation)) + 2)
    grid = rng.standard_normal(grid_shape, dtype=np.float32)
    return cv2.resize(grid, (width, height), interpolation=cv2.INTER_CUBIC)


def sample_line_distance(rng: Generator, shape: Shape) -> Array:
    """Return each pixel's signed distance from a random line that crosses the image."""
    height, width = shape[:2]
    angle = rng.uniform(0, 2 * np.pi)
    x = np.arange(width, dtype=np.float32) - rng.uniform(0.1, 0.9) * width
    y = np.arange(height, dtype=np.float32) - rng.uniform(0.1, 0.9) * height
    return x[None, :] * float(np.cos(angle)) + y[:, None] * float(np.sin(angle))
