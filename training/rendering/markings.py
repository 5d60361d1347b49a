"""Reflectance maps of the marks that are not dots: pen, print, specks and stains."""

import cv2
import numpy as np
from numpy.random import Generator

from training.arrays import Array, Shape, blur_image, sample_item, sample_noise
from training.rendering.text import sample_sentence

FONTS = (cv2.FONT_HERSHEY_SIMPLEX, cv2.FONT_HERSHEY_COMPLEX, cv2.FONT_HERSHEY_SCRIPT_SIMPLEX)


def sample_pixel(rng: Generator, shape: Shape) -> tuple[int, int]:
    return int(rng.integers(shape[1])), int(rng.integers(shape[0]))


def get_ink_reflectance(rng: Generator, coverage: Array) -> Array:
    return 1 - rng.uniform(0.25, 0.85) * blur_image(coverage.astype(np.float32) / 255, 0.6)


def draw_pen_strokes(rng: Generator, shape: Shape, stroke_count: int) -> Array:
    coverage = np.zeros(shape, np.uint8)
    for _ in range(stroke_count):
        curvatures = np.cumsum(rng.normal(0, 0.12, rng.integers(2, 50)))
        headings = rng.uniform(0, 2 * np.pi) + np.cumsum(curvatures)
        steps = 3 * np.stack([np.cos(headings), np.sin(headings)], axis=1)
        points = (sample_pixel(rng, shape) + np.cumsum(steps, axis=0)).astype(np.int32)
        cv2.polylines(coverage, [points], False, (255,), int(rng.integers(1, 4)), cv2.LINE_AA)
    return get_ink_reflectance(rng, coverage)


def draw_print(rng: Generator, shape: Shape, line_count: int) -> Array:
    coverage = np.zeros(shape, np.uint8)
    font, scale = sample_item(rng, FONTS), rng.uniform(0.3, 1.2)
    for _ in range(line_count):
        separator = str(rng.choice([" ", " ", " ", " . . . . ", ": "]))
        x, y = sample_pixel(rng, shape)
        text = separator.join(sample_sentence(rng))
        cv2.putText(coverage, text, (x // 2, y), font, scale, (255,), round(2 * scale), cv2.LINE_AA)
    return get_ink_reflectance(rng, coverage)


def draw_stains(rng: Generator, shape: Shape, speck_count: int) -> Array:
    coverage = np.zeros(shape, np.uint8)
    for _ in range(speck_count):
        axes = (int(rng.integers(1, 6)), int(rng.integers(1, 5)))
        opacity = (int(rng.integers(40, 256)),)
        cv2.ellipse(
            coverage, sample_pixel(rng, shape), axes, rng.uniform(0, 180), 0, 360, opacity, -1
        )
    blotches = np.clip(4 * (sample_noise(rng, shape, rng.uniform(30, 150)) - 1.1), 0, 1)
    return get_ink_reflectance(rng, coverage) * (1 - rng.uniform(0, 0.25) * blotches)
