"""Sky and haze."""

import numpy as np

from kufe_server.importer.pictures.arrays import (
    FloatArray,
    blend_colors,
    sample_noise,
    smooth_step,
)
from kufe_server.importer.pictures.camera import Camera

HAZE_COLOR = (206, 222, 247)
ZENITH_COLOR = (52, 110, 226)
HORIZON_COLOR = (184, 210, 249)
CLOUD_COLOR = (250, 252, 255)
HAZE_DISTANCE_M = 15_000
MAX_HAZE_OPACITY = 0.86


def compute_haze(camera: Camera, depth: FloatArray) -> FloatArray:
    """Return the haze's opacity. It starts at the subject, which therefore stays clear."""
    distance_m = np.maximum(depth - 0.8 * camera.subject_distance_m, 0)
    return np.asarray(MAX_HAZE_OPACITY * (1 - np.exp(-distance_m / HAZE_DISTANCE_M)))


def paint_sky(camera: Camera, row_count: int) -> FloatArray:
    """Return a gradient with cirrus streaks for the picture's first `row_count` rows."""
    rows, columns = np.indices((row_count, camera.width), dtype=np.float32)
    fraction = rows / row_count
    sky = blend_colors(ZENITH_COLOR, HORIZON_COLOR, fraction**1.15)
    offset = camera.azimuth_rad * 300
    streaks = sample_noise(columns / 11 + offset, (rows + 0.06 * columns) / 1.5 + offset)
    opacity = 0.5 * smooth_step(streaks, 0.2, 2.8) * smooth_step(fraction, -0.1, 0.6)
    return blend_colors(sky, CLOUD_COLOR, opacity)
