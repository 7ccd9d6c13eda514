"""Projects the terrain: which point each pixel shows, and how the sun lights it."""

from dataclasses import dataclass

import numpy as np
from PIL import Image
from scipy import ndimage

from kufe_server.importer.pictures.arrays import (
    FloatArray,
    sample_bilinear,
    sample_noise,
    smooth_step,
)
from kufe_server.importer.pictures.camera import VIEW_DISTANCE_M, Camera
from kufe_server.importer.pictures.scene import Scene

DEPTH_SAMPLE_COUNT = 1000
PIXELS_PER_COLUMN_SAMPLE = 2
SUN_ELEVATION_RAD = 0.47
# Relief below the elevation model's resolution, added to steep slopes above the tree line.
CRAG_HEIGHT_M = 9.0
CUTAWAY_SLOPE = 0.85


@dataclass(frozen=True)
class Surface:
    """The terrain in a camera's view.

    The `grid` arrays have a row per geometrically spaced depth and a column per
    PIXELS_PER_COLUMN_SAMPLE pixels. The other arrays have the picture's shape.
    """

    camera: Camera
    is_sun_on_left: bool
    altitude_grid: FloatArray
    light_grid: FloatArray
    slope_grid: FloatArray
    depth: FloatArray
    sky_coverage: FloatArray

    def sample_grid(self, grid: FloatArray, columns: FloatArray, depth: FloatArray) -> FloatArray:
        """Interpolate one of the grids at pixel `columns` and `depth`."""
        near_m = self.camera.near_distance_m
        scale = (DEPTH_SAMPLE_COUNT - 1) / float(np.log(VIEW_DISTANCE_M / near_m))
        grid_columns = columns / PIXELS_PER_COLUMN_SAMPLE - 0.5
        return sample_bilinear(grid, np.log(depth / near_m) * scale, grid_columns)

    def get_terrain_depth(self, columns: FloatArray, rows: FloatArray) -> FloatArray:
        """Return the depth at the nearest pixels. The sky lies at the view distance."""
        row_indices = np.clip(rows, 0, self.camera.height - 1).astype(int)
        column_indices = np.clip(columns, 0, self.camera.width - 1).astype(int)
        return np.asarray(self.depth[row_indices, column_indices])


def project_surface(scene: Scene, camera: Camera) -> Surface:
    depths = np.geomspace(camera.near_distance_m, VIEW_DISTANCE_M, DEPTH_SAMPLE_COUNT)
    depth = depths.astype(np.float32)[:, np.newaxis]
    column_indices = np.arange(camera.width // PIXELS_PER_COLUMN_SAMPLE, dtype=np.float32)
    lateral_m = camera.get_lateral_offsets((column_indices + 0.5) * PIXELS_PER_COLUMN_SAMPLE, depth)
    altitudes = _sample_relief(scene, camera, lateral_m, depth)

    right_slope, forward_slope = _compute_slopes(altitudes, lateral_m, depth)
    subject_index = int(np.searchsorted(depths, camera.subject_distance_m))
    subject_slopes = right_slope[max(subject_index - 40, 0) : subject_index + 40]
    is_sun_on_left = bool(np.array_split(subject_slopes, 3, axis=1)[1].mean() > 0)
    sun_side = -1 if is_sun_on_left else 1

    slope = np.hypot(right_slope, forward_slope)
    # The dot product of the normal and the direction to a low sun at the side, slightly behind.
    incidence = 0.46 - 0.84 * sun_side * right_slope + 0.26 * forward_slope
    incidence /= np.sqrt(1 + slope * slope)
    sunlight = _compute_sunlight(altitudes[:, ::-sun_side], -sun_side * lateral_m[:, ::-sun_side])
    direct_light = np.tanh(2.3 * np.maximum(incidence + 0.02, 0) ** 1.15) * (
        0.25 + 0.75 * sunlight[:, ::-sun_side]
    )
    ambient_light = 0.12 + 0.16 * incidence
    light = np.clip(ambient_light + 0.77 * direct_light, 0, 1)

    pixel_depth, sky_coverage = _compute_depth_buffer(camera, altitudes, depth)
    return Surface(camera, is_sun_on_left, altitudes, light, slope, pixel_depth, sky_coverage)


def _sample_relief(
    scene: Scene, camera: Camera, lateral_m: FloatArray, depth: FloatArray
) -> FloatArray:
    x, y = camera.get_ground_positions(lateral_m, depth)
    altitudes = scene.sample_smooth_altitudes(x, y)
    slope = np.hypot(*_compute_slopes(altitudes, lateral_m, depth))
    ruggedness = smooth_step(slope, 0.35, 1.0) * smooth_step(altitudes, 1500, 2100)
    noise = sample_noise(x / 11, y / 11)
    altitudes += (0.8 - np.abs(noise)) * ruggedness * CRAG_HEIGHT_M + noise * 0.9

    # Terrain at the near plane is cut down to the picture's lower edge, so that no gap opens.
    lower_edge = camera.get_altitudes(np.array(camera.height + 2, dtype=np.float32), depth[0])
    return np.asarray(np.minimum(altitudes, lower_edge + (depth - depth[0]) * CUTAWAY_SLOPE))


def _compute_slopes(
    altitudes: FloatArray, lateral_m: FloatArray, depth: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return the terrain's rise per meter to the right and away from the camera."""
    right_slope = np.gradient(altitudes, axis=1) / (lateral_m[:, 1:2] - lateral_m[:, :1])
    slope_along_ray = np.gradient(altitudes, axis=0) / np.gradient(depth, axis=0)
    return right_slope, slope_along_ray - right_slope * lateral_m / depth


def _compute_sunlight(altitudes: FloatArray, distance_from_sun_m: FloatArray) -> FloatArray:
    """Return 1 in the sun and 0 in cast shadow, for a sun that shines along the grid's rows."""
    ray_altitudes = altitudes + distance_from_sun_m * float(np.tan(SUN_ELEVATION_RAD))
    shadow_depth_m = np.maximum.accumulate(ray_altitudes, axis=1) - ray_altitudes
    sunlight: FloatArray = ndimage.uniform_filter(smooth_step(shadow_depth_m, 22, 0), 3)
    return sunlight


def _compute_depth_buffer(
    camera: Camera, altitudes: FloatArray, depth: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return each pixel's depth, and the fraction of the pixel that shows sky."""
    rows = camera.horizon_row - (altitudes - camera.z) * camera.focal_length_px / depth
    resized_rows = Image.fromarray(rows.astype(np.float32)).resize(
        (camera.width, DEPTH_SAMPLE_COUNT), Image.Resampling.BILINEAR
    )
    # Negated, so that the running extreme ascends as `searchsorted` requires.
    elevations = -np.asarray(resized_rows).T
    silhouettes = np.maximum.accumulate(elevations, axis=1)
    pixel_rows = np.arange(camera.height, dtype=np.float32) + 0.5
    targets = np.minimum(-pixel_rows, silhouettes[:, -1:])
    indices = np.array(list(map(np.searchsorted, silhouettes, targets))).clip(min=1)

    before = np.take_along_axis(elevations, indices - 1, axis=1)
    after = np.take_along_axis(elevations, indices, axis=1)
    fractions = np.clip((targets - before) / np.maximum(after - before, 1e-4), 0, 1)
    depths = depth.ravel()
    pixel_depth = depths[indices - 1] + np.diff(depths)[indices - 1] * fractions
    sky_coverage = np.clip(0.5 - silhouettes[:, -1] - pixel_rows[:, np.newaxis], 0, 1)
    return np.where(sky_coverage < 1, pixel_depth.T, VIEW_DISTANCE_M), sky_coverage
