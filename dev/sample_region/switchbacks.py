"""Traces roads that climb the terrain in switchbacks at a constant gradient."""

import numpy as np

from dev.sample_region import grid
from dev.sample_region.layout import Valley
from kufe_server.importer.geodesy import FloatArray

STEP_M = 10
MIN_TRAILHEAD_SLOPE = 0.13
LEG_LENGTH_RANGE_M = (260, 1100)
# Headings from straight uphill to along the contour line.
TURN_ANGLES_RAD = np.radians(np.arange(0, 111, 2))


def find_slope_foot(
    altitudes: FloatArray, valley: Valley, station_m: float, side: int
) -> FloatArray:
    """Return the position where the valley floor meets the slope on `side`."""
    offsets_m = side * np.arange(100, 2100, STEP_M)
    section = valley.locate_points(np.full(len(offsets_m), station_m), offsets_m)
    slopes = np.diff(grid.sample_grid(altitudes, section)) / STEP_M
    return section[np.argmax(slopes > MIN_TRAILHEAD_SLOPE)]


def trace_switchbacks(
    altitudes: FloatArray,
    start: FloatArray,
    length_m: float,
    gradient: float,
    generator: np.random.Generator,
) -> FloatArray:
    """Return (x, y) rows from the top down to `start`. A summit ends the climb early."""
    leg_scale = min(1, (length_m / 4000) ** 0.6)
    side = generator.choice([-1, 1])
    # A half leg comes first, which centers the switchbacks above `start`.
    remaining_leg_m = generator.uniform(*LEG_LENGTH_RANGE_M) * leg_scale / 1.6
    points = [start]
    for step_index in range(int(length_m / STEP_M)):
        position = points[-1]
        probes = position + np.array([(0, 0), (5, 0), (-5, 0), (0, 5), (0, -5)])
        altitude, east, west, north, south = grid.sample_grid(altitudes, probes)
        angles = np.arctan2(north - south, east - west) + side * TURN_ANGLES_RAD
        candidates = position + STEP_M * np.column_stack([np.cos(angles), np.sin(angles)])
        rises = grid.sample_grid(altitudes, candidates) - altitude
        if rises.max() < 0.2 * gradient * STEP_M:
            break
        target_rise = gradient * STEP_M * (1 + 0.18 * np.sin(step_index / 13))
        points.append(candidates[np.argmin(np.abs(rises - target_rise))])
        remaining_leg_m -= STEP_M
        if remaining_leg_m < 0:
            side = -side
            remaining_leg_m = generator.uniform(*LEG_LENGTH_RANGE_M) * leg_scale
    return grid.smooth_line(np.array(points), 1.1)[::-1]
