"""The height map of an embossed sheet, in millimetres."""

from dataclasses import dataclass, replace

import numpy as np
from numpy.random import Generator

from training.arrays import (
    Array,
    Shape,
    blur_image,
    sample_line_distance,
    sample_log_uniform,
    sample_noise,
)

PIXELS_PER_MM = 6
STAMP_RADIUS = 10


@dataclass(frozen=True)
class DotProfile:
    """A dot's height at distance r is `height * (1 - (r / radius) ** flatness) ** taper`."""

    radius: float = 0.8
    height: float = 0.45
    flatness: float = 2.2
    taper: float = 1.0
    # Relative standard deviation of the height between dots. Position and radius vary with it.
    variation: float = 0.06
    # Share of the dots whose tip has torn open.
    tear_rate: float = 0


def sample_dot_profile(rng: Generator) -> DotProfile:
    return DotProfile(
        radius=rng.uniform(0.58, 1.1),
        height=sample_log_uniform(rng, 0.2, 0.8),
        flatness=rng.uniform(1.5, 3.5),
        taper=rng.uniform(0.6, 1.7),
        variation=sample_log_uniform(rng, 0.03, 0.3),
        tear_rate=rng.uniform(0, 0.8) if rng.random() < 0.25 else 0,
    )


def sample_verso_profile(rng: Generator, profile: DotProfile) -> DotProfile:
    return replace(
        profile,
        radius=profile.radius * rng.uniform(0.8, 1.1),
        height=profile.height * rng.uniform(0.5, 1.05),
    )


def stamp_dots(rng: Generator, shape: Shape, positions: Array, profile: DotProfile) -> Array:
    """Return a map of `shape` with one bump of `profile` at each of `positions`."""
    stamp_shape = (len(positions), 1, 1)
    centers = positions * PIXELS_PER_MM + rng.normal(0, profile.variation * 2, positions.shape)
    offsets = np.arange(-STAMP_RADIUS, STAMP_RADIUS + 1)
    center_x, center_y = centers[:, 0].reshape(stamp_shape), centers[:, 1].reshape(stamp_shape)
    x, y = np.broadcast_arrays(
        np.rint(center_x).astype(int) + offsets[None, None, :],
        np.rint(center_y).astype(int) + offsets[None, :, None],
    )
    radii = profile.radius * PIXELS_PER_MM * rng.normal(1, profile.variation / 3, (2, *stamp_shape))
    distances = np.minimum(np.hypot((x - center_x) / radii[0], (y - center_y) / radii[1]), 1)
    heights = profile.height * np.clip(rng.normal(1, profile.variation, stamp_shape), 0.4, 1.4)
    stamps = heights * (1 - distances**profile.flatness) ** profile.taper
    is_inside = (x >= 0) & (x < shape[1]) & (y >= 0) & (y < shape[0]) & (distances < 1)
    result = np.zeros(shape, np.float32)
    result[y[is_inside], x[is_inside]] = stamps[is_inside]
    return result


def stamp_erased_dots(rng: Generator, shape: Shape, positions: Array, profile: DotProfile) -> Array:
    """Return the low, crumpled remains of dots that were pressed flat."""
    bumps = stamp_dots(rng, shape, positions, replace(profile, flatness=4))
    return bumps * (rng.uniform(-0.03, 0.08) + 0.035 * sample_noise(rng, shape, 3))


def add_paper_tension(rng: Generator, dot_heights: Array) -> Array:
    """Raise the paper around each dot, since a sheet does not fold sharply at a dot's base."""
    return dot_heights + rng.uniform(0, 0.9) * blur_image(dot_heights, rng.uniform(3, 6))


def sample_paper_relief(rng: Generator, shape: Shape, grain: float, crease_count: int) -> Array:
    """Return the height map of a blank sheet whose fibres are `grain` millimetres high."""
    heights = grain * sample_noise(rng, shape, rng.uniform(1.5, 3), rng.choice([1, 1, 2.5]))
    heights += grain * rng.uniform(0.3, 2) * sample_noise(rng, shape, rng.uniform(5, 14))
    heights += rng.uniform(0, 0.12) * sample_noise(rng, shape, rng.uniform(60, 200))
    for _ in range(crease_count):
        distances = sample_line_distance(rng, shape) + 2 * sample_noise(rng, shape, 70)
        width = sample_log_uniform(rng, 2, 60)
        slope = rng.uniform(-0.25, 0.25)
        heights += slope * width / PIXELS_PER_MM * np.exp(-np.minimum(abs(distances) / width, 20))
    return heights
