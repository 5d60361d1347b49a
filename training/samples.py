"""A labelled grey image, from a photo or from the renderer."""

from dataclasses import dataclass, field

import cv2
import numpy as np
from scipy.spatial.distance import cdist

from training.arrays import Array, blur_image, create_empty_points

# The light direction is averaged over a Gaussian window of this many dot pitches.
LIGHT_WINDOW_SIGMA = 9


@dataclass(frozen=True)
class Sample:
    """`points`, `sides`, `is_certain` and `light_vectors` have one row a dot."""

    image: Array
    dot_pitch: float
    points: Array
    # 1 for a recto dot, -1 for a verso dot and 0 if unknown.
    sides: Array
    # False for a mark that may or may not be a dot. The detection loss ignores it.
    is_certain: Array
    # Vectors toward the light, of length 1 in directional light and near 0 in flat light.
    light_vectors: Array
    # Positions at which an earlier network was wrong. Crops are drawn there more often.
    error_points: Array = field(default_factory=create_empty_points)


def estimate_light_vectors(image: Array, dot_pitch: float, points: Array, sides: Array) -> Array:
    """Average the directions of the brightness gradients across the dots near each point."""
    smoothed = blur_image(image.astype(np.float32), 0.2 * dot_pitch)
    x, y = np.clip(np.rint(points).astype(int), 0, np.array(image.shape[::-1]) - 1).T
    gradients = np.stack([cv2.Sobel(smoothed, -1, 1, 0)[y, x], cv2.Sobel(smoothed, -1, 0, 1)[y, x]])
    directions = (gradients * sides / (np.hypot(*gradients) + 1e-6)).T
    distances = cdist(points, points) / (LIGHT_WINDOW_SIGMA * dot_pitch)
    weights = (np.exp(-0.5 * np.minimum(distances, 4) ** 2)) * abs(sides)
    return weights @ directions / (weights.sum(axis=1, keepdims=True) + 1e-9)


def create_sample(
    image: Array, dot_pitch: float, points: Array, sides: Array, is_certain: Array
) -> Sample:
    light_vectors = estimate_light_vectors(image, dot_pitch, points, sides * is_certain)
    return Sample(image, dot_pitch, points, sides, is_certain, light_vectors)
