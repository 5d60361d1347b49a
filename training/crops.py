"""Augmented training crops."""

from collections.abc import Sequence
from dataclasses import replace

import cv2
import numpy as np
from numpy.random import Generator

from training.arrays import (
    Array,
    blur_image,
    create_rotation,
    sample_item,
    sample_log_uniform,
    sample_noise,
)
from training.network import NOMINAL_DOT_PITCH
from training.rendering.camera import apply_motion_blur, encode_jpeg, sample_shadow, sharpen_image
from training.samples import Sample

CROP_SIZE = 112
# In grey levels. Fainter dots would teach the network to take JPEG artefacts for dots.
MIN_DOT_CONTRAST = 6
TYPICAL_DOT_CONTRAST = 18
# Share of a sample's crops that are drawn at each of its error points, and at all of them.
ERROR_CROP_RATE = 0.04
MAX_ERROR_CROP_RATE = 0.5


def sample_dot_pitch(rng: Generator) -> float:
    """Return a pitch near the nominal one, or one that only has to be measured for a rescale."""
    if rng.random() < 0.12:
        return sample_log_uniform(rng, 5.5, 28)
    return NOMINAL_DOT_PITCH * sample_log_uniform(rng, 0.77, 1.4)


def sample_orientation(rng: Generator) -> Array:
    """Return a 2x2 rotation or reflection, usually close to a multiple of 90 degrees."""
    tilt = rng.uniform(-np.pi / 4, np.pi / 4) if rng.random() < 0.2 else rng.normal(0, 0.05)
    return create_rotation(rng.integers(4) * np.pi / 2 + tilt) * [rng.choice([-1, 1]), 1]


def sample_center(rng: Generator, sample: Sample, crop_extent: float) -> Array:
    size = np.array(sample.image.shape[::-1])
    center = rng.uniform(0, size)
    if rng.random() < min(ERROR_CROP_RATE * len(sample.error_points), MAX_ERROR_CROP_RATE):
        center = rng.choice(sample.error_points)
    elif len(sample.points) and rng.random() < 0.7:
        center = rng.choice(sample.points)
    center = center + rng.uniform(-0.35, 0.35, 2) * crop_extent
    margin = np.minimum(0.9 * crop_extent, size) / 2
    return np.clip(center, margin, size - margin)


def warp_image(image: Array, transform: Array, size: int, interpolation: int) -> Array:
    return cv2.warpAffine(
        image, transform, (size, size), flags=interpolation, borderMode=cv2.BORDER_REPLICATE
    )


def crop_sample(rng: Generator, sample: Sample) -> Sample:
    """Return a randomly scaled, rotated and sheared square of `sample`, with a float32 image."""
    dot_pitch = sample_dot_pitch(rng)
    scale = dot_pitch / sample.dot_pitch
    orientation = sample_orientation(rng)
    linear = scale * orientation @ (np.eye(2) + rng.normal(0, 0.04, (2, 2)))
    translation = CROP_SIZE / 2 - linear @ sample_center(rng, sample, CROP_SIZE / scale)
    interpolation = cv2.INTER_CUBIC if rng.random() < 0.5 else cv2.INTER_LINEAR
    image = warp_image(
        sample.image, np.column_stack([linear, translation]), CROP_SIZE, interpolation
    )
    points = sample.points @ linear.T + translation
    is_visible = (abs(points - CROP_SIZE / 2) < CROP_SIZE / 2 + 3).all(axis=1)
    return Sample(
        image=image.astype(np.float32),
        dot_pitch=dot_pitch,
        points=points[is_visible],
        sides=sample.sides[is_visible],
        is_certain=sample.is_certain[is_visible],
        light_vectors=sample.light_vectors[is_visible] @ orientation.T,
    )


def crop_ink(rng: Generator, print_samples: Sequence[Sample]) -> Sample:
    """Return a crop of print or handwriting, faded to anything from ink to light pencil."""
    crop = crop_sample(rng, sample_item(rng, print_samples))
    paper_level = float(np.percentile(crop.image, 70))
    opacity = sample_log_uniform(rng, 0.12, 1)
    return replace(crop, image=paper_level + opacity * (crop.image - paper_level))


def overlay_ink(crop: Sample, ink: Sample) -> Sample:
    return replace(crop, image=crop.image * np.minimum(ink.image / (np.median(ink.image) + 1), 1))


def measure_dot_contrast(image: Array, points: Array) -> float:
    """Return the median range of grey levels across a dot."""
    if len(points) == 0:
        return TYPICAL_DOT_CONTRAST
    ranges = cv2.morphologyEx(image, cv2.MORPH_GRADIENT, np.ones((7, 7), np.uint8))
    x, y = np.clip(points.astype(int), 0, CROP_SIZE - 1).T
    return max(float(np.median(ranges[y, x])), 1)


def compress_image(rng: Generator, image: Array, quality: int) -> Array:
    """Apply JPEG at a random scale and angle, since the app resamples a photo after decoding it."""
    photo_size = round(CROP_SIZE * sample_log_uniform(rng, 0.8, 1.5))
    padding = photo_size // 6
    center = (CROP_SIZE / 2, CROP_SIZE / 2)
    transform = cv2.getRotationMatrix2D(center, rng.normal(0, 4), photo_size / CROP_SIZE)
    transform[:, 2] += (photo_size + padding - CROP_SIZE) / 2
    photo = warp_image(image, transform, photo_size + padding, cv2.INTER_CUBIC)
    decoded = np.asarray(cv2.imdecode(encode_jpeg(photo, quality), cv2.IMREAD_GRAYSCALE))
    return warp_image(decoded, cv2.invertAffineTransform(transform), CROP_SIZE, cv2.INTER_LINEAR)


def degrade_image(rng: Generator, crop: Sample, severity: float) -> Array:
    """Apply random exposure, blur, noise and compression, with odds scaled by `severity`.

    Noise and compression are limited by the contrast of the dots, so that the dots stay visible.
    """
    mean = float(crop.image.mean()) + 1
    image = 1 + (crop.image / mean - 1) * sample_log_uniform(rng, 0.6, 1.5)
    image *= rng.triangular(60, 180, 235)
    if rng.random() < 0.15:
        penumbra_width = sample_log_uniform(rng, 2, 40)
        image *= sample_shadow(rng, image.shape, rng.uniform(0.1, 0.6), penumbra_width)
    if rng.random() < 0.45 * severity:
        image = blur_image(image, rng.triangular(0.3, 0.5, 1.6))
    if rng.random() < 0.15 * severity:
        image = apply_motion_blur(rng, image, rng.uniform(2, 5))
    dot_contrast = measure_dot_contrast(image, crop.points)
    if dot_contrast < MIN_DOT_CONTRAST:
        image = sharpen_image(image, MIN_DOT_CONTRAST / dot_contrast - 1, 4)
    if rng.random() < severity:
        noise_level = min(sample_log_uniform(rng, 0.3, 5), dot_contrast * rng.uniform(0.05, 0.16))
        image += noise_level * sample_noise(rng, image.shape, rng.uniform(1, 2))
    if rng.random() < 0.4:
        image = sharpen_image(image, rng.uniform(0.2, 1.5), rng.uniform(0.7, 2))
    if rng.random() < 0.7 * severity:
        min_quality = np.interp(dot_contrast, [MIN_DOT_CONTRAST, 12, 30], [88, 70, 45])
        image = compress_image(rng, image, round(rng.uniform(min_quality, 95)))
    return np.clip(np.rint(image), 0, 255)
