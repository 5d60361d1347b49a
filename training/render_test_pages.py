"""Render the pages that the tests and the evaluation read. A page's name is its seed."""

import argparse
from pathlib import Path

import numpy as np
from numpy.random import Generator

from training.rendering.page import write_page
from training.test_pages.random_pages import sample_english_page, sample_short_page
from training.test_pages.scenarios import SCENARIO_PAGES

SHORT_TEXTS = {"hello": "Hello", "twelve": "12"}


def create_rng(page_name: str) -> Generator:
    return np.random.default_rng(list(page_name.encode()))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--english-page-count", type=int, default=40)
    arguments = parser.parse_args()
    directory = arguments.output_directory

    for name, page in SCENARIO_PAGES.items():
        write_page(create_rng(name), page, directory / "scenarios" / f"{name}.jpg")
    for text_name, text in SHORT_TEXTS.items():
        for azimuth in range(0, 360, 45):
            name = f"short/{text_name}-light-{azimuth:03}"
            rng = create_rng(name)
            write_page(rng, sample_short_page(rng, text, azimuth), directory / f"{name}.jpg")
    for index in range(arguments.english_page_count):
        name = f"english/{index:03}"
        rng = create_rng(name)
        write_page(rng, sample_english_page(rng), directory / f"{name}.jpg")


if __name__ == "__main__":
    main()
