"""Dot positions on a sheet, in millimetres."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from training.arrays import Array, create_rotation
from training.rendering.text import BLANK_CELL

SLATE_LINE_COUNT = 4


@dataclass(frozen=True)
class Spacing:
    dot_pitch: float = 2.5
    cell_pitch: float = 6.2
    line_pitch: float = 10.2


JUMBO_SPACING = Spacing(dot_pitch=3.4, cell_pitch=8.8, line_pitch=12.7)


def sample_spacing(rng: Generator) -> Spacing:
    dot_pitch = rng.uniform(2.3, 2.9)
    return Spacing(dot_pitch, rng.uniform(max(6, 2.25 * dot_pitch), 6.6), rng.uniform(10, 11))


def get_dot_positions(braille: str, spacing: Spacing) -> Array:
    """Return the (x, y) of each dot of `braille`, relative to dot 1 of its first cell."""
    positions = [
        (
            column * spacing.cell_pitch + bit // 3 * spacing.dot_pitch,
            row * spacing.line_pitch + bit % 3 * spacing.dot_pitch,
        )
        for row, line in enumerate(braille.split("\n"))
        for column, cell in enumerate(line)
        for bit in range(6)
        if (ord(cell) - ord(BLANK_CELL)) >> bit & 1
    ]
    return np.array(positions, dtype=np.float64).reshape(-1, 2)


def misalign_slate_lines(rng: Generator, positions: Array, spacing: Spacing) -> Array:
    """Shift and skew each group of lines, as moving a slate down the sheet does."""
    groups = (positions[:, 1] + 1) // (SLATE_LINE_COUNT * spacing.line_pitch)
    misaligned = positions.copy()
    for group in np.unique(groups):
        rotation = create_rotation(rng.normal(0, 0.003))
        misaligned[groups == group] = positions[groups == group] @ rotation + rng.normal(0, 0.4, 2)
    return misaligned
