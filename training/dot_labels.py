"""Dot labels for a photo, from its labelled cell boxes and the peaks of a trained network.

A box says which recto dots exist, but locates them only to within a few pixels and says nothing
of verso dots. The peaks supply the exact positions and the verso dots.
"""

import itertools
from dataclasses import replace

import numpy as np
from scipy.spatial import KDTree

from training.arrays import Array
from training.samples import Sample, create_sample

# Dot pitch as a share of a box's width and height. The sources follow no single convention.
WIDTH_RATIOS = np.arange(0.4, 0.76, 0.04)
HEIGHT_RATIOS = np.arange(0.26, 0.43, 0.015)
MAX_FITTED_CELL_COUNT = 80
# Distances are in dot pitches.
MATCH_DISTANCE = 0.38
MIN_VERSO_DISTANCE = 0.28
NEIGHBOUR_DISTANCE = 3
CERTAIN_CONFIDENCE = 0.6
EASY_CONFIDENCE = 0.85
MIN_MATCH_RATE = 0.6
# A page with fewer verso peaks than this share of its recto dots is single-sided.
MIN_INTERPOINT_SHARE = 0.1


def get_box_dots(cells: Array, ratios: Array) -> tuple[Array, Array]:
    """Return the position and the cell index of each labelled dot."""
    cell_indices, bits = np.nonzero(cells[:, 4:].astype(int) >> np.arange(6) & 1)
    offsets = np.stack([bits // 3 - 0.5, bits % 3 - 1], axis=1)
    return cells[cell_indices, :2] + offsets * ratios * cells[cell_indices, 2:4], cell_indices


def fit_box_ratios(cells: Array, peak_points: Array) -> Array:
    tree = KDTree(peak_points)
    max_distance = np.median(cells[:, 3]) / 8
    cells = cells[:: 1 + len(cells) // MAX_FITTED_CELL_COUNT]
    candidates = np.array(list(itertools.product(WIDTH_RATIOS, HEIGHT_RATIOS)))
    errors = [
        np.minimum(tree.query(get_box_dots(cells, ratios)[0])[0], max_distance).mean()
        for ratios in candidates
    ]
    return np.asarray(candidates[np.argmin(errors)])


def get_recto_logits(cells: Array, peaks: Array) -> Array:
    """Compare the shading of each peak with that of the peaks at labelled dots."""
    box_dots, _ = get_box_dots(cells, fit_box_ratios(cells, peaks[:, :2]))
    shading = peaks[KDTree(peaks[:, :2]).query(box_dots)[1], 3:5]
    light_vector = (shading / np.linalg.norm(shading, axis=1, keepdims=True)).mean(axis=0)
    return peaks[:, 3:5] @ light_vector


def match_recto_dots(cells: Array, peak_points: Array) -> tuple[Array, float, float]:
    """Return the recto dot positions, the dot pitch and the share of dots that have a peak."""
    ratios = fit_box_ratios(cells, peak_points)
    dot_pitch = float(np.median(cells[:, 3]) * ratios[1])
    box_dots, cell_indices = get_box_dots(cells, ratios)
    distances, peak_indices = KDTree(peak_points).query(box_dots)
    is_matched = distances < MATCH_DISTANCE * dot_pitch
    shifts = peak_points[peak_indices] - box_dots
    for index in np.flatnonzero(~is_matched):
        cell_shifts = shifts[is_matched & (cell_indices == cell_indices[index])]
        shifts[index] = cell_shifts.sum(axis=0) / max(len(cell_shifts), 1)
    return box_dots + shifts, dot_pitch, float(is_matched.mean())


def find_unlabelled_braille(cells: Array, peaks: Array, dot_pitch: float) -> Array:
    """Flag groups of peaks outside every box, such as the Braille of a facing page."""
    offsets = abs(peaks[:, None, :2] - cells[None, :, :2]) / cells[None, :, 2:4]
    is_outside = (offsets.max(axis=2) > 0.6).all(axis=1)
    tree = KDTree(peaks[is_outside & (peaks[:, 2] > CERTAIN_CONFIDENCE), :2])
    counts = tree.query_ball_point(peaks[:, :2], NEIGHBOUR_DISTANCE * dot_pitch, return_length=True)
    return is_outside & (counts >= 3)


def find_error_points(sample: Sample, recto_peaks: Array) -> Array:
    """Return the recto dots that have no confident peak, and the peaks that are no dot."""
    max_distance = MATCH_DISTANCE * sample.dot_pitch
    recto_points = sample.points[sample.sides == 1]
    confident_points = recto_peaks[recto_peaks[:, 2] > EASY_CONFIDENCE, :2]
    is_missed = KDTree(confident_points).query(recto_points)[0] > max_distance
    is_false = KDTree(sample.points).query(recto_peaks[:, :2])[0] > max_distance
    return np.concatenate([recto_points[is_missed], recto_peaks[is_false, :2]])


def label_dots(image: Array, cells: Array, peaks: Array, is_fully_labelled: bool) -> Sample | None:
    """Return None if the peaks do not agree with the boxes."""
    if len(peaks) == 0 or len(cells) == 0:
        return None
    is_verso = get_recto_logits(cells, peaks) < -1
    if is_verso.all():
        return None
    recto_points, dot_pitch, match_rate = match_recto_dots(cells, peaks[~is_verso, :2])
    if match_rate < MIN_MATCH_RATE:
        return None

    distances = KDTree(recto_points).query(peaks[:, :2])[0] / dot_pitch
    is_unmatched = distances > np.where(is_verso, MIN_VERSO_DISTANCE, MATCH_DISTANCE)
    verso_peaks, other_peaks = peaks[is_unmatched & is_verso], peaks[is_unmatched & ~is_verso]
    is_certain_verso = is_fully_labelled & (verso_peaks[:, 2] > CERTAIN_CONFIDENCE)
    if is_certain_verso.sum() < MIN_INTERPOINT_SHARE * len(recto_points):
        verso_peaks, is_certain_verso = verso_peaks[:0], is_certain_verso[:0]
    if is_fully_labelled:
        other_peaks = other_peaks[find_unlabelled_braille(cells, other_peaks, dot_pitch)]

    points = np.concatenate([recto_points, verso_peaks[:, :2], other_peaks[:, :2]])
    sides = np.repeat([1, -1, 0], [len(recto_points), len(verso_peaks), len(other_peaks)])
    is_certain = sides == 1
    is_certain[sides == -1] = is_certain_verso
    sample = create_sample(image, dot_pitch, points, sides, is_certain)
    return replace(sample, error_points=find_error_points(sample, peaks[~is_verso]))
