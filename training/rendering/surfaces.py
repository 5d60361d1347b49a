"""Textures of the surfaces that a sheet lies on."""

from collections.abc import Callable

import numpy as np
from numpy.random import Generator

from training.arrays import Array, Shape, sample_line_distance, sample_log_uniform, sample_noise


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


SurfaceRenderer = Callable[[Generator, Shape], Array]
SURFACE_RENDERERS = (render_wood, render_cloth, render_stone, render_laminate)


def sample_surface_renderer(rng: Generator) -> SurfaceRenderer:
    return SURFACE_RENDERERS[rng.integers(len(SURFACE_RENDERERS))]
