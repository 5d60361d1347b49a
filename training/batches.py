"""An endless, seeded stream of training batches."""

from collections import deque
from collections.abc import Iterator, Mapping, Sequence

import numpy as np
from numpy.random import Generator

from training.arrays import Array
from training.crops import crop_sample, degrade_image, overlay_ink
from training.photos import PRINT_SET_NAME
from training.rendered_samples import render_sample
from training.samples import Sample
from training.targets import Targets, create_targets

RENDERED_SET_NAME = "rendered"
# Crops of each set in a batch. Rendered crops replace those of a set that is not loaded.
CROP_COUNTS = {
    RENDERED_SET_NAME: 11,
    "books": 6,
    "slate": 2,
    "uploads": 2,
    "closeups": 2,
    PRINT_SET_NAME: 1,
}
BATCH_SIZE = sum(CROP_COUNTS.values())
# Each batch replaces the oldest rendered sample, so rendering takes a small share of the time.
RENDERED_POOL_SIZE = 300
INK_OVERLAY_RATE = 0.06
# Photos already have the blur, noise and compression of a camera.
PHOTO_DEGRADATION_SEVERITY = 0.55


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
            for index in rng.integers(len(samples), size=crop_count):
                crop = crop_sample(rng, samples[index])
                if rng.random() < INK_OVERLAY_RATE:
                    print_samples = photo_sets[PRINT_SET_NAME]
                    crop = overlay_ink(rng, crop, print_samples[rng.integers(len(print_samples))])
                crops.append(crop)
                images.append(degrade_image(rng, crop, severity))
        yield np.array(images, np.float32)[..., None], create_targets(crops)
