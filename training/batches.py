"""An endless, seeded stream of training batches."""

from collections import deque
from collections.abc import Iterator, Mapping, Sequence

import numpy as np
from numpy.random import Generator

from training.arrays import Array, sample_item
from training.crops import crop_ink, crop_sample, degrade_image, overlay_ink
from training.photos import PRINT_SET_NAME
from training.rendered_samples import render_sample
from training.samples import Sample
from training.targets import Targets, create_targets

RENDERED_SET_NAME = "rendered"
# Crops of each set in a batch. Rendered crops replace those of a set that is not loaded.
CROP_COUNTS = {
    RENDERED_SET_NAME: 9,
    "books": 6,
    "slate": 3,
    "uploads": 3,
    "closeups": 1,
    PRINT_SET_NAME: 2,
}
BATCH_SIZE = sum(CROP_COUNTS.values())
# Each batch replaces the oldest rendered sample, so rendering takes a small share of the time.
RENDERED_POOL_SIZE = 300
INK_OVERLAY_RATE = 0.1
# Photos already have the blur, noise and compression of a camera.
PHOTO_DEGRADATION_SEVERITY = 0.55


def sample_crop(
    rng: Generator, samples: Sequence[Sample], print_samples: Sequence[Sample]
) -> Sample:
    if samples is print_samples:
        return crop_ink(rng, print_samples)
    crop = crop_sample(rng, sample_item(rng, samples))
    has_ink = rng.random() < INK_OVERLAY_RATE
    return overlay_ink(crop, crop_ink(rng, print_samples)) if has_ink else crop


def generate_batches(
    rng: Generator, photo_sets: Mapping[str, Sequence[Sample]]
) -> Iterator[tuple[Array, Targets]]:
    pool = deque((render_sample(rng) for _ in range(RENDERED_POOL_SIZE)), RENDERED_POOL_SIZE)
    while True:
        pool.append(render_sample(rng))
        crops, images = [], []
        for set_name, crop_count in CROP_COUNTS.items():
            samples = photo_sets.get(set_name, pool)
            severity = 1 if samples is pool else PHOTO_DEGRADATION_SEVERITY
            for _ in range(crop_count):
                crops.append(sample_crop(rng, samples, photo_sets[PRINT_SET_NAME]))
                images.append(degrade_image(rng, crops[-1], severity))
        yield np.array(images, np.float32)[..., None], create_targets(crops)
