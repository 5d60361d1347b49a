"""Training samples from the renderer: small pieces of random sheets."""

from dataclasses import replace

import numpy as np
from numpy.random import Generator

from training.arrays import Array, create_empty_points, sample_line_distance, sample_log_uniform
from training.rendering.camera import quantize_image
from training.rendering.layout import Spacing, get_dot_positions, sample_spacing
from training.rendering.lighting import sample_lights
from training.rendering.relief import PIXELS_PER_MM, sample_dot_profile
from training.rendering.sheet import Sheet, render_sheet
from training.rendering.surfaces import render_clutter, sample_surface_renderer
from training.rendering.text import encode_text, sample_english, sample_random_cells
from training.samples import Sample, create_sample

SHEET_SIZE_MM = 56
LINE_COUNT = 6
COLUMN_COUNT = 12
PAPER_LEVEL = 150
OVERHEAD_LIGHT_RATE = 0.15


def sample_positions(rng: Generator, spacing: Spacing) -> Array:
    if rng.random() < 0.35:
        braille = encode_text(sample_english(rng, LINE_COUNT, COLUMN_COUNT))
    else:
        braille = sample_random_cells(rng, LINE_COUNT, COLUMN_COUNT)
    positions = get_dot_positions(braille, spacing)
    positions = positions[positions.max(axis=1, initial=0) < SHEET_SIZE_MM - 6] + 3
    return positions + rng.normal(0, rng.uniform(0, 0.12), positions.shape)


def sample_verso_offset(rng: Generator, spacing: Spacing) -> Array:
    """Return about half a dot pitch on both axes, or on one, as a misregistered press gives."""
    offset = rng.choice([-0.5, 0.5], 2) + rng.normal(0, 0.07, 2)
    if rng.random() < 0.25:
        offset = np.array([rng.uniform(-0.9, -0.5), rng.uniform(-0.6, 0.6)])
    elif rng.random() < 0.3:
        offset *= [rng.uniform(0, 1), rng.uniform(0.75, 1)]
    return offset * spacing.dot_pitch


def sample_count(rng: Generator, probability: float, max_count: int) -> int:
    return int(rng.integers(1, max_count + 1)) if rng.random() < probability else 0


def sample_sheet(rng: Generator, spacing: Spacing) -> Sheet:
    kind = rng.choice(["recto", "interpoint", "verso", "blank"], p=[0.42, 0.38, 0.1, 0.1])
    recto_dots = verso_dots = create_empty_points()
    if kind in ("recto", "interpoint"):
        recto_dots = sample_positions(rng, spacing)
    if kind in ("verso", "interpoint"):
        verso_dots = sample_positions(rng, spacing) + sample_verso_offset(rng, spacing)
    is_erased = rng.random(len(recto_dots)) < rng.choice([0, 0, 0.06])
    lights = sample_lights(rng, 70)
    # The two sides of an interpoint sheet cannot be told apart under a flash or a ceiling lamp.
    if kind == "recto" and rng.random() < OVERHEAD_LIGHT_RATE:
        lights = tuple(replace(light, elevation_degrees=rng.uniform(68, 89)) for light in lights)
    return Sheet(
        width=SHEET_SIZE_MM,
        height=SHEET_SIZE_MM,
        recto_dots=recto_dots[~is_erased],
        verso_dots=verso_dots,
        erased_dots=recto_dots[is_erased],
        pin_holes=rng.uniform(0, SHEET_SIZE_MM, (sample_count(rng, 0.25, 4), 2)),
        dot_profile=sample_dot_profile(rng),
        lights=lights,
        grain=sample_log_uniform(rng, 0.001, 0.011),
        crease_count=sample_count(rng, 0.3, 4),
        pen_stroke_count=sample_count(rng, 0.15, 12),
        print_line_count=sample_count(rng, 0.12, 10),
        speck_count=sample_count(rng, 0.25, 25),
    )


def add_table(rng: Generator, radiance: Array, points: Array) -> tuple[Array, Array]:
    """Replace one side of a random edge with a table, and flag the `points` left on the paper."""
    distances = sample_line_distance(rng, radiance.shape)
    render_table = render_clutter if rng.random() < 0.4 else sample_surface_renderer(rng)
    table = render_table(rng, radiance.shape) * rng.uniform(0.15, 1.1)
    table *= 1 - rng.uniform(0, 0.6) / (1 + (distances / rng.uniform(2, 12)) ** 2)
    table_coverage = np.clip(distances, 0, 1)
    x, y = np.rint(points).astype(int).T
    return radiance + table_coverage * (table - radiance), distances[y, x] < 0


def render_sample(rng: Generator) -> Sample:
    spacing = sample_spacing(rng)
    sheet = sample_sheet(rng, spacing)
    radiance = render_sheet(rng, sheet)
    points = np.concatenate([sheet.recto_dots, sheet.verso_dots]) * PIXELS_PER_MM
    sides = np.repeat([1, -1], [len(sheet.recto_dots), len(sheet.verso_dots)])
    if rng.random() < 0.15:
        radiance, is_on_paper = add_table(rng, radiance, points)
        points, sides = points[is_on_paper], sides[is_on_paper]
    image = quantize_image(PAPER_LEVEL * np.maximum(radiance, 0) ** rng.uniform(0.45, 0.8))
    dot_pitch = spacing.dot_pitch * PIXELS_PER_MM
    return create_sample(image, dot_pitch, points, sides, np.ones(len(points), bool))
