"""Pages with random content, paper, light and pose."""

from dataclasses import replace

from numpy.random import Generator

from training.arrays import sample_item, sample_log_uniform
from training.rendered_samples import sample_count
from training.rendering.layout import sample_spacing
from training.rendering.lighting import Light, sample_lights
from training.rendering.page import A4_SHEET, Page
from training.rendering.relief import sample_dot_profile
from training.rendering.scene import Scene
from training.rendering.surfaces import render_laminate, sample_surface_renderer
from training.rendering.text import sample_english

COLUMN_COUNT = 27
MAX_LINE_COUNT = 25
PAPER_COLORS = ((228, 228, 230), (226, 221, 208), (214, 186, 138), (190, 214, 226))
TABLE_COLORS = ((104, 72, 48), (48, 48, 54), (150, 112, 72), (70, 98, 84), (128, 126, 124))


def sample_scene(rng: Generator) -> Scene:
    quarter_turn_count = int(rng.integers(4))
    return Scene(
        photo_size=(1600, 1200) if quarter_turn_count % 2 else (1200, 1600),
        zoom=rng.uniform(0.8, 0.97),
        rotation_degrees=90 * quarter_turn_count + rng.normal(0, 5),
        perspective=(rng.normal(0, 0.03), rng.normal(0, 0.05)),
        curl_mm=rng.normal(0, 1.5),
        paper_rgb=sample_item(rng, PAPER_COLORS),
        table_rgb=sample_item(rng, TABLE_COLORS),
        render_table=sample_surface_renderer(rng),
        exposure=rng.uniform(0.6, 1),
        shadow_depth=rng.uniform(0.2, 0.5) if rng.random() < 0.3 else 0,
        blur_sigma=rng.uniform(0.4, 0.9),
        noise_level=rng.uniform(0.5, 1.3),
    )


def sample_english_page(rng: Generator) -> Page:
    return Page(
        text=sample_english(rng, int(rng.integers(1, MAX_LINE_COUNT + 1)), COLUMN_COUNT),
        origin=(rng.uniform(15, 20), rng.uniform(12, 18)),
        spacing=sample_spacing(rng),
        is_slate_written=rng.random() < 0.4,
        sheet=replace(
            A4_SHEET,
            dot_profile=sample_dot_profile(rng),
            lights=sample_lights(rng, 70),
            grain=sample_log_uniform(rng, 0.001, 0.005),
            crease_count=sample_count(rng, 0.3, 3),
            pen_stroke_count=sample_count(rng, 0.2, 8),
        ),
        scene=sample_scene(rng),
    )


def sample_short_page(rng: Generator, text: str, azimuth_degrees: float) -> Page:
    light = Light(azimuth_degrees, rng.uniform(20, 55), rng.uniform(0.1, 0.5), rng.uniform(0.4, 1))
    return Page(
        text=text,
        origin=(rng.uniform(15, 90), rng.uniform(15, 140)),
        spacing=sample_spacing(rng),
        sheet=replace(A4_SHEET, dot_profile=sample_dot_profile(rng), lights=(light,)),
        scene=Scene(
            rotation_degrees=rng.normal(0, 4), render_table=render_laminate, noise_level=0.7
        ),
    )
