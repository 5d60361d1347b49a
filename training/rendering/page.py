"""A whole test page: its content, its sheet and its photo."""

import json
from dataclasses import dataclass, field, replace
from pathlib import Path

import numpy as np
from numpy.random import Generator

from training.arrays import Array
from training.rendering.camera import encode_jpeg
from training.rendering.layout import (
    SLATE_LINE_COUNT,
    Spacing,
    get_dot_positions,
    misalign_slate_lines,
)
from training.rendering.scene import Scene, project_corners, render_photo
from training.rendering.sheet import Sheet
from training.rendering.text import encode_text

A4_SHEET = Sheet(width=210, height=297)
JPEG_QUALITY = 88
PIN_MARGIN_MM = 7


@dataclass(frozen=True)
class Page:
    # The expected print text, or None for a page that is not Grade 1 English.
    text: str | None
    # Unicode Braille. The default is the encoding of `text`.
    braille: str | None = None
    verso_text: str = ""
    # Position of dot 1 of the first cell, in millimetres.
    origin: tuple[float, float] = (18, 22)
    spacing: Spacing = field(default_factory=Spacing)
    is_slate_written: bool = False
    is_mirror_written: bool = False
    sheet: Sheet = A4_SHEET
    scene: Scene = field(default_factory=Scene)
    warnings: tuple[str, ...] = ()


def get_braille(page: Page) -> str:
    return page.braille or encode_text(page.text or "")


def mirror_positions(positions: Array, sheet: Sheet) -> Array:
    return positions * [-1, 1] + [sheet.width, 0]


def get_pin_holes(page: Page) -> Array:
    slate_height = SLATE_LINE_COUNT * page.spacing.line_pitch
    rows = np.arange(page.origin[1] - 3, page.sheet.height, slate_height)
    return np.array(
        [(x, y) for y in rows for x in (PIN_MARGIN_MM, page.sheet.width - PIN_MARGIN_MM)]
    )


def emboss_sheet(rng: Generator, page: Page) -> Sheet:
    sheet = page.sheet
    recto_dots = get_dot_positions(get_braille(page), page.spacing)
    if page.is_slate_written:
        recto_dots = misalign_slate_lines(rng, recto_dots, page.spacing)
        sheet = replace(sheet, pin_holes=get_pin_holes(page))
    recto_dots += page.origin
    if page.is_mirror_written:
        recto_dots = mirror_positions(recto_dots, sheet)
    verso_dots = get_dot_positions(encode_text(page.verso_text), page.spacing) + page.origin
    # An interpoint embosser offsets the verso grid by half a dot pitch on both axes.
    grid_width = sheet.width - 2 * page.origin[0] - page.spacing.dot_pitch
    verso_dots = mirror_positions(verso_dots, sheet) - [grid_width % page.spacing.cell_pitch, 0]
    return replace(sheet, recto_dots=recto_dots, verso_dots=verso_dots + page.spacing.dot_pitch / 2)


def write_page(rng: Generator, page: Page, photo_path: Path) -> None:
    """Write the photo, and its labels in a .json file beside it."""
    photo = render_photo(rng, emboss_sheet(rng, page), page.scene)
    corners = project_corners(page.sheet, page.scene).round().astype(int).tolist()
    labels = {
        "text": page.text,
        "braille": get_braille(page),
        "corners": corners if page.scene.zoom < 1 else None,
        "rotationDegrees": -round(page.scene.rotation_degrees / 90) % 4 * 90,
        "warnings": page.warnings,
    }
    photo_path.parent.mkdir(parents=True, exist_ok=True)
    photo_path.write_bytes(encode_jpeg(photo, JPEG_QUALITY).tobytes())
    label_text = json.dumps(labels, ensure_ascii=False) + "\n"
    photo_path.with_suffix(".json").write_text(label_text, encoding="utf-8")
