"""The training targets of a crop."""

from typing import NamedTuple

import numpy as np

from training.arrays import Array, scale_points
from training.crops import CROP_SIZE
from training.network import OUTPUT_STRIDE
from training.samples import Sample

MAP_SIZE = CROP_SIZE // OUTPUT_STRIDE
# Standard deviation of a dot's heatmap peak, in dot pitches.
PEAK_SIGMA = 0.15
# In map pixels. A wider peak would have several local maxima after quantization.
PEAK_SIGMA_LIMITS = (0.65, 1.0)
# Extra weight where a recto and a verso peak overlap, so that neither hides the other.
OVERLAP_WEIGHT = 25
# A pixel is background where the peak of every dot, certain or not, is below this value.
BACKGROUND_THRESHOLD = 0.03


class Targets(NamedTuple):
    """Maps have one entry a crop, and the other arrays one row a dot."""

    heatmaps: Array
    heatmap_weights: Array
    background_masks: Array
    # (crop index, map row, map column)
    dot_indices: Array
    certainties: Array
    sides: Array
    light_vectors: Array


def draw_peaks(map_points: Array, sigma: float) -> Array:
    offsets = (np.arange(MAP_SIZE) - map_points[:, :, None]) / sigma
    profiles = np.exp(-0.5 * np.minimum(offsets**2, 40)).astype(np.float32)
    return np.minimum(profiles[:, 1].T @ profiles[:, 0], 1)


def create_crop_targets(crop_index: int, crop: Sample) -> Targets:
    map_points = scale_points(crop.points, 1 / OUTPUT_STRIDE)
    is_inside = ((map_points > 0.5) & (map_points < MAP_SIZE - 1.5)).all(axis=1)
    is_certain = crop.is_certain & is_inside
    sigma = float(np.clip(PEAK_SIGMA * crop.dot_pitch / OUTPUT_STRIDE, *PEAK_SIGMA_LIMITS))
    recto_peaks = draw_peaks(map_points[is_certain & (crop.sides > 0)], sigma)
    verso_peaks = draw_peaks(map_points[is_certain & (crop.sides < 0)], sigma)
    peaks = recto_peaks + verso_peaks
    is_labelled = draw_peaks(map_points[~is_certain], sigma) < peaks + BACKGROUND_THRESHOLD
    columns, rows = np.rint(map_points[is_inside]).astype(np.int32).T
    return Targets(
        # The difference leaves a valley between a recto and a verso dot that nearly coincide.
        heatmaps=abs(recto_peaks - verso_peaks)[None],
        heatmap_weights=(is_labelled * (1 + OVERLAP_WEIGHT * np.minimum(recto_peaks, verso_peaks)))[
            None
        ],
        background_masks=(is_labelled & (peaks < BACKGROUND_THRESHOLD))[None].astype(np.float32),
        dot_indices=np.stack([np.full_like(rows, crop_index), rows, columns], axis=1),
        certainties=is_certain[is_inside].astype(np.float32),
        sides=crop.sides[is_inside].astype(np.float32),
        light_vectors=crop.light_vectors[is_inside].astype(np.float32),
    )


def create_targets(crops: list[Sample]) -> Targets:
    crop_targets = [create_crop_targets(index, crop) for index, crop in enumerate(crops)]
    return Targets(*(np.concatenate(arrays) for arrays in zip(*crop_targets, strict=True)))
