"""Textures of the surfaces that a sheet lies on."""

from collections.abc import Callable

import cv2
import numpy as np
from numpy.random import Generator

from training.arrays import (
    Array,
    Shape,
    sample_item,
    sample_line_distance,
    sample_log_uniform,
    sample_noise,
)


def render_wood(rng: Generator, shape: Shape) -> Array:
    rings = np.sin(5 * sample_noise(rng, shape, rng.uniform(50, 120), 14))
    return 1 + 0.07 * rings + 0.05 * sample_noise(rng, shape, rng.uniform(3, 6), 20)


def render_cloth(rng: Generator, shape: Shape) -> Array:
    frequency = 2 * np.pi / rng.uniform(8, 30)
    warp, weft = (
        np.sin(frequency * sample_line_distance(rng, shape) + sample_noise(rng, shape, 60))
        for _ in range(2)
    )
    return 1 + rng.uniform(0.03, 0.12) * (warp + weft) + 0.03 * sample_noise(rng, shape, 5)


def render_stone(rng: Generator, shape: Shape) -> Array:
    speckles = sample_noise(rng, shape, sample_log_uniform(rng, 4, 20))
    return 1 + rng.uniform(0.03, 0.2) * np.clip(speckles**3 / 3, -2, 2)


def render_laminate(rng: Generator, shape: Shape) -> Array:
    return 1 + 0.04 * sample_noise(rng, shape, 200)


def render_clutter(rng: Generator, shape: Shape) -> Array:
    """Overlap ellipses and bars of all sizes, which gives the corners and glints of a room."""
    levels = np.full(shape, 128, np.uint8)
    for _ in range(rng.integers(30, 400)):
        center = (rng.uniform(0, shape[1]), rng.uniform(0, shape[0]))
        size = (sample_log_uniform(rng, 3, 80), sample_log_uniform(rng, 8, 200))
        box, level = (center, size, rng.uniform(0, 180)), (int(rng.integers(20, 230)),)
        if rng.random() < 0.5:
            cv2.ellipse(levels, box, level, -1, cv2.LINE_AA)
        else:
            cv2.fillConvexPoly(levels, cv2.boxPoints(box).astype(np.int32), level, cv2.LINE_AA)
    return levels.astype(np.float32) / 128 * (1 + 0.1 * sample_noise(rng, shape, 25))


SurfaceRenderer = Callable[[Generator, Shape], Array]
SURFACE_RENDERERS = (render_wood, render_cloth, render_stone, render_laminate)


def sample_surface_renderer(rng: Generator) -> SurfaceRenderer:
    return sample_item(rng, SURFACE_RENDERERS)
