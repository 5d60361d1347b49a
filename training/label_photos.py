"""Write dot labels for the training photos, with the help of a trained network."""

import argparse
from pathlib import Path

import keras
import numpy as np
from scipy.special import expit

from training.arrays import Array, resize_image
from training.dot_labels import label_dots
from training.network import NOMINAL_DOT_PITCH, build_network, predict_maps
from training.peaks import extract_peaks
from training.photos import BRAILLE_SET_NAMES, list_photos, read_cells, read_photo, save_sample
from training.samples import Sample

BOX_HEIGHT_IN_DOT_PITCHES = 3
MIN_PEAK_CONFIDENCE = 0.15
PARTLY_LABELLED_SET_NAME = "closeups"


def detect_peaks(network: keras.Model, image: Array) -> Array:
    """Return the rows of `extract_peaks`, with confidences and integer pixel centers."""
    padded = np.pad(image, [(0, -length % 16) for length in image.shape], mode="edge")
    images = padded[None, :, :, None].astype(np.float32)
    peaks: Array = extract_peaks(images, predict_maps(network, images), padded.size // 64).numpy()
    peaks[:, :2] -= 0.5
    peaks[:, 2] = expit(peaks[:, 2])
    return peaks[peaks[:, 2] > MIN_PEAK_CONFIDENCE]


def label_photo(network: keras.Model, path: Path) -> Sample | None:
    image, cells = read_photo(path), read_cells(path)
    if len(cells) == 0:
        return None
    scale = NOMINAL_DOT_PITCH * BOX_HEIGHT_IN_DOT_PITCHES / float(np.median(cells[:, 3]))
    # Resampling blurs, so a photo that is near the nominal scale keeps its pixels.
    if not 0.8 < scale < 1.2:
        image = resize_image(image, scale)
        cells[:, :4] *= scale
    cells[:, :2] -= 0.5
    is_fully_labelled = path.parent.name != PARTLY_LABELLED_SET_NAME
    return label_dots(image, cells, detect_peaks(network, image), is_fully_labelled)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("weights", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    network = build_network()
    network.load_weights(arguments.weights)
    for set_name in BRAILLE_SET_NAMES:
        paths = list_photos(arguments.data_directory, set_name)
        labelled_count = 0
        for path in paths:
            if sample := label_photo(network, path):
                save_sample(arguments.output_directory / set_name / f"{path.stem}.npz", sample)
                labelled_count += 1
        print(f"{set_name}: labelled {labelled_count} of {len(paths)} photos", flush=True)


if __name__ == "__main__":
    main()
