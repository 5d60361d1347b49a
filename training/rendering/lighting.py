"""Shading of a height map: direct light, cast shadows and ambient occlusion."""

import math
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from training.arrays import Array, blur_image, sample_log_uniform
from training.rendering.relief import PIXELS_PER_MM

MAX_OCCLUDER_HEIGHT_MM = 0.9


@dataclass(frozen=True)
class Light:
    # Clockwise from the top edge of the sheet.
    azimuth_degrees: float = 0
    elevation_degrees: float = 35
    # Angular size of the source: 0.05 casts hard shadows and 0.6 soft ones.
    softness: float = 0.25
    # Irradiance on flat paper, relative to the ambient light.
    intensity: float = 0.6


def sample_lights(rng: Generator, max_elevation_degrees: float) -> tuple[Light, ...]:
    """Return a key light and, for a third of the calls, a weaker fill light."""
    key_light = Light(
        azimuth_degrees=rng.uniform(0, 360),
        elevation_degrees=rng.triangular(7, 25, max_elevation_degrees),
        softness=sample_log_uniform(rng, 0.05, 0.7),
        intensity=sample_log_uniform(rng, 0.2, 2.5),
    )
    fill_light = Light(
        azimuth_degrees=rng.uniform(0, 360),
        elevation_degrees=rng.uniform(key_light.elevation_degrees, 88),
        softness=sample_log_uniform(rng, 0.05, 0.7),
        intensity=key_light.intensity * rng.uniform(0.2, 0.8),
    )
    return (key_light, fill_light) if rng.random() < 1 / 3 else (key_light,)


def get_visibility(heights: Array, light: Light) -> Array:
    """Return the share of `light` that is above each pixel's horizon."""
    azimuth = math.radians(light.azimuth_degrees)
    light_slope = math.tan(math.radians(light.elevation_degrees))
    max_distance = math.ceil(MAX_OCCLUDER_HEIGHT_MM * PIXELS_PER_MM / light_slope) + 1
    padded = np.pad(heights, max_distance, mode="edge")
    horizon_slope = np.zeros_like(heights)
    for distance in np.linspace(1, max_distance, min(max_distance, 16)):
        offset_x = round(distance * math.sin(azimuth))
        offset_y = round(-distance * math.cos(azimuth))
        shifted = padded[max_distance + offset_y :, max_distance + offset_x :]
        rise = shifted[: heights.shape[0], : heights.shape[1]] - heights
        slope = rise * (PIXELS_PER_MM / math.hypot(offset_x, offset_y))
        np.maximum(horizon_slope, slope, out=horizon_slope)
    return np.clip(0.5 + (1 - horizon_slope / light_slope) / (2.8 * light.softness), 0, 1)


def shade_relief(rng: Generator, heights: Array, lights: tuple[Light, ...]) -> Array:
    """Return the irradiance of each pixel, relative to flat paper."""
    slope_y, slope_x = np.gradient(heights * PIXELS_PER_MM)
    normal_z = 1 / np.sqrt(1 + slope_x**2 + slope_y**2)
    concavity = np.maximum(blur_image(heights, 3) - heights, 0)
    irradiance = 1 - rng.uniform(0, 0.5) * (1 - normal_z) - rng.uniform(0, 0.6) * concavity
    # Light scatters inside paper, which limits highlights and brightens the far side of a dot.
    highlight_limit = sample_log_uniform(rng, 0.3, 3)
    transmission = rng.uniform(0, 0.5) * (1 - normal_z)
    for light in lights:
        azimuth = math.radians(light.azimuth_degrees)
        slope_toward_light = slope_x * math.sin(azimuth) - slope_y * math.cos(azimuth)
        light_slope = math.tan(math.radians(light.elevation_degrees))
        direct = np.maximum(normal_z * (1 - slope_toward_light / light_slope), 0)
        highlight = np.maximum(direct - 1, 0)
        direct += highlight / (1 + highlight / highlight_limit) - highlight
        irradiance += light.intensity * (direct * get_visibility(heights, light) + transmission)
    irradiance /= 1 + sum(light.intensity for light in lights)
    return blur_image(irradiance, rng.uniform(0.4, 0.9))
