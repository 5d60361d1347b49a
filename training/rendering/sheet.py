"""A flat, lit sheet of embossed paper."""

from dataclasses import dataclass, field

import numpy as np
from numpy.random import Generator

from training.arrays import Array, create_empty_points, sample_noise
from training.rendering.lighting import Light, shade_relief
from training.rendering.markings import draw_pen_strokes, draw_print, draw_stains
from training.rendering.relief import (
    PIXELS_PER_MM,
    DotProfile,
    add_paper_tension,
    sample_paper_relief,
    sample_verso_profile,
    stamp_dots,
    stamp_erased_dots,
)

TEAR_PROFILE = DotProfile(radius=0.25, height=0.35, variation=0.5)
PIN_HOLE_PROFILE = DotProfile(radius=0.55, height=0.75, flatness=4, variation=0.3)
PIN_RIM_PROFILE = DotProfile(radius=1.2, height=0.3, flatness=1.5, taper=1.5, variation=0.3)


@dataclass(frozen=True)
class Sheet:
    """Lengths and (x, y) positions are in millimetres."""

    width: float
    height: float
    recto_dots: Array = field(default_factory=create_empty_points)
    verso_dots: Array = field(default_factory=create_empty_points)
    erased_dots: Array = field(default_factory=create_empty_points)
    pin_holes: Array = field(default_factory=create_empty_points)
    dot_profile: DotProfile = field(default_factory=DotProfile)
    lights: tuple[Light, ...] = (Light(),)
    grain: float = 0.003
    crease_count: int = 0
    pen_stroke_count: int = 0
    print_line_count: int = 0
    speck_count: int = 0


def render_sheet(rng: Generator, sheet: Sheet) -> Array:
    """Return the radiance of `sheet` at PIXELS_PER_MM, where flat blank paper is 1."""
    shape = (round(sheet.height * PIXELS_PER_MM), round(sheet.width * PIXELS_PER_MM))
    profile = sheet.dot_profile
    recto = stamp_dots(rng, shape, sheet.recto_dots, profile)
    verso = stamp_dots(rng, shape, sheet.verso_dots, sample_verso_profile(rng, profile))
    heights = add_paper_tension(rng, recto - verso)
    heights += stamp_erased_dots(rng, shape, sheet.erased_dots, profile)
    heights += rng.uniform(-1, 1) * stamp_dots(rng, shape, sheet.pin_holes, PIN_RIM_PROFILE)
    heights += sample_paper_relief(rng, shape, sheet.grain, sheet.crease_count)
    radiance = shade_relief(rng, heights, sheet.lights)

    # Interreflection fills the shadow inside a verso dot, and fingers soil or polish a recto dot.
    radiance += rng.uniform(0, 0.6) * verso / profile.height * np.maximum(1 - radiance, 0)
    radiance *= 1 + rng.normal(0, 0.025) * recto / profile.height
    radiance *= 1 + sheet.grain * sample_noise(rng, shape, rng.uniform(2, 10))

    dots = np.concatenate([sheet.recto_dots, sheet.verso_dots])
    torn_dots = dots[rng.random(len(dots)) < profile.tear_rate]
    radiance *= 1 - stamp_dots(rng, shape, torn_dots, TEAR_PROFILE)
    radiance *= np.maximum(1 - stamp_dots(rng, shape, sheet.pin_holes, PIN_HOLE_PROFILE), 0.1)
    if sheet.pen_stroke_count:
        radiance *= draw_pen_strokes(rng, shape, sheet.pen_stroke_count)
    if sheet.print_line_count:
        radiance *= draw_print(rng, shape, sheet.print_line_count)
    if sheet.speck_count:
        radiance *= draw_stains(rng, shape, sheet.speck_count)
    return radiance
