"""Colors the ground: snow, rock, forest floor, water and roads, under the sky."""

import numpy as np
from PIL import Image, ImageFilter

from kufe_server.importer.pictures.arrays import (
    FloatArray,
    blend_colors,
    sample_noise,
    smooth_step,
)
from kufe_server.importer.pictures.atmosphere import HAZE_COLOR, compute_haze, paint_sky
from kufe_server.importer.pictures.scene import Scene
from kufe_server.importer.pictures.sprite_placement import MIN_TREE_HEIGHT_PX, get_tree_height_m
from kufe_server.importer.pictures.surface import Surface

# Each material's color in shadow and in full sun.
SNOW_COLORS = ((122, 150, 208), (255, 253, 250))
ROCK_COLORS = ((56, 72, 116), (134, 138, 158))
CANOPY_COLORS = ((44, 70, 120), (104, 136, 170))
WATER_COLORS = ((70, 118, 190), (112, 168, 228))
ROAD_COLORS = ((100, 122, 172), (188, 196, 214))


def paint_ground(scene: Scene, surface: Surface) -> Image.Image:
    camera, depth = surface.camera, surface.depth
    columns = np.arange(camera.width, dtype=np.float32) + 0.5
    rows = np.arange(camera.height, dtype=np.float32)[:, np.newaxis] + 0.5
    x, y = camera.get_ground_positions(camera.get_lateral_offsets(columns, depth), depth)
    altitudes = camera.get_altitudes(rows, depth)
    light = surface.sample_grid(surface.light_grid, columns, depth)
    slope = surface.sample_grid(surface.slope_grid, columns, depth)
    forest = scene.sample_forest(x, y)
    is_near = scene.water.contains_positions(x, y)
    water, roads = np.zeros((2, *depth.shape), dtype=np.float32)
    water[is_near] = scene.water.sample_values(x[is_near], y[is_near]) / 255
    roads[is_near] = scene.roads.sample_values(x[is_near], y[is_near]) / 255
    grain = sample_noise((x + altitudes) / 3.2, (y - altitudes) / 3.2)

    # Where trees are too small to draw, the ground takes the canopy's color.
    tree_height_px = get_tree_height_m(camera) * camera.focal_length_px / depth
    canopy = 0.2 * smooth_step(tree_height_px, 45, 15)
    canopy += 0.55 * smooth_step(tree_height_px, MIN_TREE_HEIGHT_PX * 2.2, MIN_TREE_HEIGHT_PX)
    # The slope is capped, so that even walls keep snow on their ledges.
    ledges = sample_noise((x + y) / 1.9, (altitudes + 0.3 * x) / 0.7)
    exposure = np.minimum(slope, 1.12) + 0.11 * (grain + ledges)
    rock = smooth_step(exposure - 0.5 * smooth_step(altitudes, 1800, 1100), 0.95, 1.04)

    colors = blend_colors(*SNOW_COLORS, light * (1 - 0.1 * forest))
    _apply_material(colors, ROCK_COLORS, 0.9 * light - 0.15 * ledges, 0.9 * rock * (1 - forest))
    _apply_material(colors, CANOPY_COLORS, light, forest * canopy * (1 + 0.08 * grain))
    _apply_material(colors, WATER_COLORS, light, smooth_step(water, 0.2, 0.6))
    _apply_material(colors, ROAD_COLORS, light, smooth_step(roads, 0.35, 0.65))
    colors = blend_colors(colors, HAZE_COLOR, compute_haze(camera, depth))

    sky_row_count = int(np.count_nonzero(surface.sky_coverage.any(axis=1)))
    colors[:sky_row_count] = blend_colors(
        colors[:sky_row_count],
        paint_sky(camera, sky_row_count),
        surface.sky_coverage[:sky_row_count],
    )
    return _smooth_silhouettes(Image.fromarray(colors.clip(0, 255).astype(np.uint8)), depth)


def _apply_material(
    colors: FloatArray,
    material: tuple[tuple[int, int, int], tuple[int, int, int]],
    light: FloatArray,
    opacity: FloatArray,
) -> None:
    mask = opacity > 0.01
    colors[mask] = blend_colors(colors[mask], blend_colors(*material, light[mask]), opacity[mask])


def _smooth_silhouettes(image: Image.Image, depth: FloatArray) -> Image.Image:
    """Antialias the pixels where a ridge stands in front of farther terrain."""
    is_edge = np.abs(np.gradient(depth, axis=0)) > 0.015 * depth
    return Image.composite(image.filter(ImageFilter.BoxBlur(0.7)), image, Image.fromarray(is_edge))
