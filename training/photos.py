"""The training photos and their labels."""

import json
from pathlib import Path

import cv2
import numpy as np

from training.arrays import Array, create_empty_points, resize_image
from training.network import NOMINAL_DOT_PITCH
from training.samples import Sample, create_sample

BRAILLE_SET_NAMES = ("books", "slate", "uploads", "closeups")
PRINT_SET_NAME = "no-braille"
PRINT_SCALES = (1.3, 0.9, 0.6, 0.4, 0.25)


def list_photos(data_directory: Path, set_name: str) -> list[Path]:
    set_directory = data_directory / "train" / set_name
    paths = sorted(set_directory.glob("*.jpg"))
    if not paths:
        raise FileNotFoundError(f"Expected .jpg files in {set_directory}; found none")
    return paths


def read_photo(path: Path) -> Array:
    return np.asarray(cv2.imread(str(path), cv2.IMREAD_GRAYSCALE), np.uint8)


def read_cells(photo_path: Path) -> Array:
    """Return one row of (center x, center y, width, height, dots) for each labelled cell."""
    labels = json.loads(photo_path.with_suffix(".json").read_text(encoding="utf-8"))
    return np.array(labels["cells"], dtype=np.float64).reshape(-1, 5)


def create_negative_sample(image: Array) -> Sample:
    no_sides, no_flags = np.zeros(0), np.zeros(0, bool)
    return create_sample(image, NOMINAL_DOT_PITCH, create_empty_points(), no_sides, no_flags)


def load_print_samples(data_directory: Path) -> list[Sample]:
    """Return the photos without Braille, also reduced as the search for a close-up reduces them."""
    return [
        create_negative_sample(resize_image(read_photo(path), scale))
        for path in list_photos(data_directory, PRINT_SET_NAME)
        for scale in PRINT_SCALES
    ]


def save_sample(path: Path, sample: Sample) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    np.savez(path, **vars(sample))


def load_samples(directory: Path) -> list[Sample]:
    return [Sample(**np.load(path)) for path in sorted(directory.glob("*.npz"))]
