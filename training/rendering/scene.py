"""A photo of a sheet on a table."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from training.arrays import Array, blur_image, create_rotation, resize_image, sample_noise
from training.rendering.camera import sample_shadow, sharpen_image
from training.rendering.relief import PIXELS_PER_MM
from training.rendering.sheet import Sheet, render_sheet
from training.rendering.surfaces import SurfaceRenderer, render_wood

Color = tuple[int, int, int]
CAMERA_GAMMA = 0.6
BINDER_HOLE_RADIUS_MM = 3
BINDER_HOLE_MARGIN_MM = 8


@dataclass(frozen=True)
class Scene:
    photo_size: tuple[int, int] = (1200, 1600)
    # Size of the sheet relative to the frame. Above 1, the sheet overflows the frame.
    zoom: float = 0.88
    # Clockwise rotation of the sheet in the photo.
    rotation_degrees: float = 2
    # Relative change of the camera distance from the sheet's center to its right and bottom edges.
    perspective: tuple[float, float] = (0.01, -0.03)
    # Displacement of the middle of a line, as on a page that bulges out of a book.
    curl_mm: float = 0
    paper_rgb: Color = (226, 223, 215)
    table_rgb: Color = (104, 72, 48)
    render_table: SurfaceRenderer = render_wood
    exposure: float = 1
    shadow_depth: float = 0
    has_binder_holes: bool = False
    blur_sigma: float = 0.6
    noise_level: float = 1.2


def project_corners(sheet: Sheet, scene: Scene) -> Array:
    """Return the sheet's corners in the photo, clockwise from the top left of the sheet."""
    signs = np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]])
    depths = 1 + signs @ np.array(scene.perspective)
    corners = signs * [sheet.width, sheet.height] / depths[:, None]
    corners = corners @ create_rotation(np.radians(scene.rotation_degrees)).T
    center = np.array(scene.photo_size) / 2
    return center + corners * scene.zoom / (abs(corners) / center).max()


def get_sheet_coordinates(sheet: Sheet, scene: Scene) -> tuple[Array, Array]:
    """Return the x and y in the rendered sheet of each photo pixel."""
    width, height = sheet.width * PIXELS_PER_MM, sheet.height * PIXELS_PER_MM
    photo_to_sheet = cv2.getPerspectiveTransform(
        project_corners(sheet, scene).astype(np.float32),
        np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32),
    )
    photo_points = np.indices(scene.photo_size, np.float32).T
    x, y = cv2.split(cv2.perspectiveTransform(photo_points, photo_to_sheet))
    bulge = np.sin(np.pi * np.clip(x / width, 0, 1) ** 0.8) * (1 - 1.6 * y / height)
    return x, (y + scene.curl_mm * PIXELS_PER_MM * bulge).astype(np.float32)


def punch_binder_holes(paper_mask: Array) -> None:
    for share in (0.14, 0.5, 0.86):
        center = (BINDER_HOLE_MARGIN_MM * PIXELS_PER_MM, round(share * paper_mask.shape[0]))
        cv2.circle(paper_mask, center, BINDER_HOLE_RADIUS_MM * PIXELS_PER_MM, (0,), -1)


def render_photo(rng: Generator, sheet: Sheet, scene: Scene) -> Array:
    """Return a BGR image with values 0 to 255."""
    radiance = np.maximum(render_sheet(rng, sheet), 0) ** CAMERA_GAMMA
    paper_mask = np.ones_like(radiance)
    if scene.has_binder_holes:
        punch_binder_holes(paper_mask)
    x, y = get_sheet_coordinates(sheet, scene)
    paper = cv2.remap(radiance, x, y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
    coverage = cv2.remap(paper_mask, x, y, cv2.INTER_LINEAR)

    height, width = paper.shape
    table = resize_image(scene.render_table(rng, (height // 2, width // 2)), 2)
    table *= (1 - 0.6 * blur_image(coverage, 5)) * (1 - coverage)
    photo = (paper * coverage)[..., None] * np.array(scene.paper_rgb[::-1], np.float32)
    photo += table[..., None] * np.array(scene.table_rgb[::-1], np.float32)

    illumination = scene.exposure * (1 + 0.03 * sample_noise(rng, paper.shape, height))
    illumination *= sample_shadow(rng, paper.shape, scene.shadow_depth, rng.uniform(10, 60))
    photo = blur_image(photo * illumination[..., None], scene.blur_sigma)
    photo += scene.noise_level * sample_noise(rng, paper.shape, 1.5)[..., None]
    return sharpen_image(photo, 0.5, 1.2)
