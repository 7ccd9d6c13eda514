"""Draws all sprites at once against a supersampled depth buffer.

Each buffer entry holds a quantized depth in its upper 16 bits and a palette index in its lower
16 bits, so that an elementwise minimum keeps the color of the nearest sprite.
"""

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from kufe_server.importer.pictures.arrays import FloatArray, blend_colors
from kufe_server.importer.pictures.atmosphere import HAZE_COLOR, compute_haze
from kufe_server.importer.pictures.camera import VIEW_DISTANCE_M
from kufe_server.importer.pictures.sprite_placement import Sprites
from kufe_server.importer.pictures.sprite_shapes import (
    MATERIAL_COLORS,
    Material,
    Shape,
    rasterize_shape,
)
from kufe_server.importer.pictures.surface import Surface

SUPERSAMPLING = 2
LIGHT_LEVEL_COUNT = 32
HAZE_LEVEL_COUNT = 64
MAX_SPRITE_HEIGHT = 160
# The buffer's margin takes the parts of sprites that lie outside the picture.
MARGIN = 2 * MAX_SPRITE_HEIGHT
MAX_DEPTH_LEVEL = 0xFFFF


def draw_sprites(surface: Surface, sprites: Sprites) -> Image.Image:
    """Return the sprites as an RGBA layer of the picture's size."""
    camera = surface.camera
    columns, _, depth = camera.project_points(np.pad(sprites.positions, ((0, 0), (0, 1))))
    depth = np.maximum(depth, camera.near_distance_m)
    scale = camera.focal_length_px / depth
    altitudes = surface.sample_grid(surface.altitude_grid, columns, depth)
    rows = camera.horizon_row - (altitudes - camera.z) * scale
    heights = np.rint(sprites.heights_m * scale * SUPERSAMPLING).astype(int)

    # The bias keeps the slope that a sprite stands on from clipping it.
    biased_depth = depth - 1.5 * sprites.heights_m
    is_visible = (
        (biased_depth < surface.get_terrain_depth(columns, rows - heights / SUPERSAMPLING))
        & (depth > camera.near_distance_m)
        & (heights > 2)
        & (np.abs(columns - camera.width / 2) < camera.width / 2 + MARGIN / 8)
        & (np.abs(rows - camera.height / 2) < camera.height / 2 + MARGIN / 8)
    )

    light = surface.sample_grid(surface.light_grid, columns, depth)
    light_levels = np.rint(light * (LIGHT_LEVEL_COUNT - 1)).astype(np.uint32)
    haze_levels = np.rint(compute_haze(camera, depth) * (HAZE_LEVEL_COUNT - 1)).astype(np.uint32)
    palette_rows = (haze_levels * LIGHT_LEVEL_COUNT + light_levels) * len(Material)
    entries = _encode_depth(biased_depth) + palette_rows

    terrain_entries = _encode_depth(surface.depth).repeat(SUPERSAMPLING, 0)
    buffer = np.pad(terrain_entries.repeat(SUPERSAMPLING, 1), MARGIN)
    stride = buffer.shape[1]
    foot_rows = (rows * SUPERSAMPLING).astype(int) + MARGIN
    foot_indices = foot_rows * stride + (columns * SUPERSAMPLING).astype(int) + MARGIN
    shadow_direction = 1 if surface.is_sun_on_left else -1
    batch_keys = np.minimum(heights, MAX_SPRITE_HEIGHT) * len(Shape) + sprites.shapes
    batch_keys[~is_visible] = 0
    for batch_key in np.unique(batch_keys[is_visible]):
        height, shape = divmod(int(batch_key), len(Shape))
        row_offsets, column_offsets, materials = rasterize_shape(Shape(shape), height)
        batch = np.flatnonzero(batch_keys == batch_key)[:, np.newaxis]
        indices = foot_indices[batch] + row_offsets * stride + column_offsets * shadow_direction
        np.minimum.at(buffer.ravel(), indices.ravel(), (entries[batch] + materials).ravel())

    pixels = _create_palette()[buffer[MARGIN:-MARGIN, MARGIN:-MARGIN].astype(np.uint16)]
    layer = Image.frombuffer("RGBa", pixels.shape[::-1], pixels.tobytes())
    return layer.reduce(SUPERSAMPLING).convert("RGBA")


def _encode_depth(depth: FloatArray) -> NDArray[np.uint32]:
    levels = np.clip(depth / VIEW_DISTANCE_M, 0, 1) * MAX_DEPTH_LEVEL
    return np.asarray(levels.astype(np.uint32) << 16, dtype=np.uint32)


def _create_palette() -> NDArray[np.uint32]:
    """Return packed premultiplied RGBA for each haze level, light level and material."""
    light = np.linspace(0, 1, LIGHT_LEVEL_COUNT)[:, np.newaxis]
    haze = np.linspace(0, 1, HAZE_LEVEL_COUNT)[:, np.newaxis, np.newaxis]
    lit_colors = blend_colors(MATERIAL_COLORS[:, 0], MATERIAL_COLORS[:, 1], light)
    colors = blend_colors(lit_colors[..., :3], HAZE_COLOR, haze)
    alpha = np.broadcast_to(lit_colors[..., 3:], (*colors.shape[:-1], 1))
    rgba = np.concatenate([colors * alpha / 255, alpha], axis=-1)
    return rgba.astype(np.uint8).view(np.uint32).ravel()
