"""Chooses cameras that show a whole run, large and under a skyline."""

from dataclasses import dataclass, replace
from itertools import product

import numpy as np

from kufe_server.importer.pictures.arrays import FloatArray
from kufe_server.importer.pictures.camera import VIEW_DISTANCE_M, Camera
from kufe_server.importer.pictures.scene import Scene

MIN_EXTENT_M = 700.0
LINE_SAMPLE_COUNT = 90
# The surface model includes trees, which must not count as terrain that hides the line.
SIGHT_CLEARANCE_M = 12.0
NEAR_DISTANCE_RATIO = 0.3
MAX_FOCAL_LENGTH_RATIO = 1.5

VALLEY_OFFSETS_DEG = (0, -15, 15, -30, 30, -50, 50)
SIDE_OFFSETS_DEG = (-55, 55, -42, 42, -70, 70, -30, 30)
DISTANCE_RATIOS = (1.25, 1.7, 2.3)
RISE_RATIOS = (0.16, 0.24, 0.33, 0.45, 0.6, 0.8, 1.1)


@dataclass(frozen=True)
class Layout:
    """The picture's size, and limits as fractions of that size."""

    width: int = 1200
    height: int = 900
    max_line_width: float = 0.58
    line_top: float = 0.3
    line_bottom: float = 0.85
    skyline_top: float = 0.1


def choose_cameras(scene: Scene, line: FloatArray, layout: Layout) -> tuple[Camera, Camera]:
    """Return the cameras from the valley and from the side for `line` in scene meters."""
    samples = _resample_line(line)
    uphill_azimuth = _compute_uphill_azimuth(scene, samples)
    valley = _choose_camera(scene, samples, layout, uphill_azimuth, VALLEY_OFFSETS_DEG)
    return valley, _choose_camera(scene, samples, layout, valley.azimuth_rad, SIDE_OFFSETS_DEG)


def measure_hidden_fraction(scene: Scene, camera: Camera, points: FloatArray) -> float:
    """Return the fraction of `points` that terrain hides from `camera`."""
    origin = np.array([camera.x, camera.y, camera.z])
    targets = points.copy()
    ground = scene.sample_altitudes(points[:, 0], points[:, 1])
    targets[:, 2] = np.maximum(points[:, 2], ground) + SIGHT_CLEARANCE_M
    fractions = 1 - np.geomspace(0.01, 1 - NEAR_DISTANCE_RATIO, 40)
    rays = origin + (targets - origin) * fractions[:, np.newaxis, np.newaxis]
    is_blocked = scene.sample_altitudes(rays[..., 0], rays[..., 1]) > rays[..., 2]
    return float(is_blocked.any(axis=0).mean())


def _resample_line(line: FloatArray) -> FloatArray:
    distances = np.append(0, np.cumsum(np.linalg.norm(np.diff(line, axis=0), axis=1)))
    stations = np.linspace(0, distances[-1], LINE_SAMPLE_COUNT)
    return np.column_stack([np.interp(stations, distances, values) for values in line.T])


def _compute_uphill_azimuth(scene: Scene, line: FloatArray) -> float:
    """Average the terrain's gradient along the line with the direction from finish to top."""
    x, y = line[:, 0], line[:, 1]
    step_m = 150
    east = scene.sample_altitudes(x + step_m, y) - scene.sample_altitudes(x - step_m, y)
    north = scene.sample_altitudes(x, y + step_m) - scene.sample_altitudes(x, y - step_m)
    gradient = np.array([east.mean(), north.mean()]) / (2 * step_m)
    chord = line[0, :2] - line[-1, :2]
    direction = gradient + 0.15 * chord / max(float(np.linalg.norm(chord)), 1)
    return float(np.arctan2(direction[0], direction[1]))


def _choose_camera(
    scene: Scene, line: FloatArray, layout: Layout, azimuth_rad: float, offsets_deg: tuple[int, ...]
) -> Camera:
    """Return the best candidate. The first of `offsets_deg` is the preferred turn."""
    center = (line.min(axis=0) + line.max(axis=0)) / 2
    extent_m = max(2 * float(np.linalg.norm(line - center, axis=1).max()), MIN_EXTENT_M)
    candidates = []
    for offset_deg, distance_ratio, rise_ratio in product(
        offsets_deg, DISTANCE_RATIOS, RISE_RATIOS
    ):
        azimuth = azimuth_rad + np.radians(offset_deg)
        distance_m = extent_m * distance_ratio
        unframed_camera = Camera(
            x=float(center[0] - distance_m * np.sin(azimuth)),
            y=float(center[1] - distance_m * np.cos(azimuth)),
            z=float(center[2] + distance_m * rise_ratio),
            azimuth_rad=float(azimuth),
            subject_distance_m=distance_m,
            near_distance_m=distance_m * NEAR_DISTANCE_RATIO,
            width=layout.width,
            height=layout.height,
        )
        camera = _frame_line(scene, unframed_camera, line, layout)
        turn_deg = abs(abs(offset_deg) - abs(offsets_deg[0]))
        penalty = 0.006 * turn_deg + 0.5 * abs(rise_ratio - 0.28)
        candidates.append((_score_camera(scene, camera, line) - penalty, camera))
    return max(candidates, key=lambda candidate: candidate[0])[1]


def _frame_line(scene: Scene, camera: Camera, line: FloatArray, layout: Layout) -> Camera:
    """Set the lens of `camera`, which has unit focal length, so that line and skyline fit."""
    columns, rows, _ = camera.project_points(line)
    skyline_row = min(_measure_skyline_row(scene, camera), rows.min() - 0.02)
    bottom_row = layout.line_bottom * layout.height
    focal_length = min(
        layout.max_line_width * layout.width / max(float(np.ptp(columns)), 1e-6),
        (bottom_row - layout.line_top * layout.height) / max(float(np.ptp(rows)), 1e-6),
        (bottom_row - layout.skyline_top * layout.height) / (rows.max() - skyline_row),
        MAX_FOCAL_LENGTH_RATIO * layout.width,
    )
    # Spare height is split between the sky and the foreground.
    lowest_horizon = bottom_row - rows.max() * focal_length
    highest_horizon = max(
        layout.skyline_top * layout.height - skyline_row * focal_length,
        layout.line_top * layout.height - rows.min() * focal_length,
    )
    return replace(
        camera,
        focal_length_px=float(focal_length),
        center_column=float(layout.width - (columns.min() + columns.max()) * focal_length) / 2,
        horizon_row=float(0.35 * lowest_horizon + 0.65 * highest_horizon),
    )


def _measure_skyline_row(scene: Scene, camera: Camera) -> float:
    depth = np.geomspace(camera.subject_distance_m, VIEW_DISTANCE_M, 70)[:, np.newaxis]
    x, y = camera.get_ground_positions(np.linspace(-0.4, 0.4, 17) * depth, depth)
    rows = (camera.z - scene.sample_altitudes(x, y)) / depth
    return float(np.percentile(rows.min(axis=0), 10))


def _score_camera(scene: Scene, camera: Camera, line: FloatArray) -> float:
    """Favor a visible, large line, a moderate lens, a low foreground and a backdrop with data."""
    columns, rows, _ = camera.project_points(line)
    width, height = np.ptp(columns) / camera.width, np.ptp(rows) / camera.height
    size = np.sqrt((width + 0.25) * (height + 0.05))
    wide_angle = max(0.0, 0.85 - camera.focal_length_px / camera.width)

    depth = camera.subject_distance_m * np.array([[0.32], [0.42], [0.55], [1.5], [2.5], [4]])
    lateral_m = camera.get_lateral_offsets(np.linspace(0, camera.width, 7), depth)
    x, y = camera.get_ground_positions(lateral_m, depth)
    foreground_row = rows.max(keepdims=True) + 0.1 * camera.height
    foreground_limits = camera.get_altitudes(foreground_row, depth[:3])
    high_foreground = np.mean(scene.sample_altitudes(x[:3], y[:3]) > foreground_limits)
    outside_region = 1 - np.mean(scene.terrain.contains_positions(x, y))

    hidden = measure_hidden_fraction(scene, camera, line)
    return float(
        1.5 * size - 6 * hidden - wide_angle - 0.8 * high_foreground - 0.3 * outside_region
    )
