"""Turns a flat line into a downhill line with altitudes, a length and gradients."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.ndimage import gaussian_filter1d
from scipy.optimize import isotonic_regression

from kufe_server.importer.elevation_model import ElevationModel
from kufe_server.importer.errors import RunFieldError
from kufe_server.importer.geodesy import FloatArray, measure_cumulative_distances, project_to_metres

MIN_LENGTH_M = 50
MIN_DESCENT_M = 1
SAMPLE_SPACING_M = 10
SMOOTHING_SIGMA_M = 80
GRADIENT_WINDOW_M = 200
SIMPLIFICATION_TOLERANCE_M = 1.0


@dataclass(frozen=True)
class RunProfile:
    """`points` holds simplified (lon, lat, alt) rows from top to bottom."""

    points: FloatArray
    length_m: float
    max_gradient_percent: float
    was_reversed: bool

    @property
    def top_alt_m(self) -> float:
        return float(self.points[0, 2])

    @property
    def bottom_alt_m(self) -> float:
        return float(self.points[-1, 2])

    @property
    def average_gradient_percent(self) -> float:
        return (self.top_alt_m - self.bottom_alt_m) / self.length_m * 100


def compute_run_profile(line: FloatArray, elevation_model: ElevationModel) -> RunProfile:
    first_alt_m, last_alt_m = elevation_model.sample_elevation(*line[[0, -1]].T)
    was_reversed = bool(first_alt_m < last_alt_m)
    if was_reversed:
        line = line[::-1]

    vertex_distances_m = measure_cumulative_distances(line)
    length_m = float(vertex_distances_m[-1])
    if length_m < MIN_LENGTH_M:
        raise RunFieldError("geometry", f"{length_m:.0f} m long; the minimum is {MIN_LENGTH_M} m")

    sample_distances_m = np.linspace(0, length_m, round(length_m / SAMPLE_SPACING_M) + 1)
    samples = interpolate_along_line(line, sample_distances_m)
    if not elevation_model.has_data(*samples.T):
        raise RunFieldError("geometry", "the elevation model has no data for a part of the line")
    if abs(first_alt_m - last_alt_m) < MIN_DESCENT_M:
        raise RunFieldError("geometry", f"does not descend; both ends are at {first_alt_m:.0f} m")
    sample_alts_m = _remove_false_climbs(elevation_model.sample_elevation(*samples.T))

    distances_m = np.union1d(vertex_distances_m, sample_distances_m)
    alts_m = np.interp(distances_m, sample_distances_m, sample_alts_m)
    points = np.column_stack([interpolate_along_line(line, distances_m), alts_m])
    return RunProfile(
        points=_simplify_points(points, distances_m),
        length_m=length_m,
        max_gradient_percent=_measure_max_gradient(sample_distances_m, sample_alts_m),
        was_reversed=was_reversed,
    )


def interpolate_along_line(line: FloatArray, distances_m: FloatArray) -> FloatArray:
    """Return the (lon, lat) rows at `distances_m` from the first point of `line`."""
    vertex_distances_m = measure_cumulative_distances(line)
    return np.column_stack(
        [np.interp(distances_m, vertex_distances_m, line[:, axis]) for axis in (0, 1)]
    )


def _remove_false_climbs(alts_m: FloatArray) -> FloatArray:
    """Fit a smooth descent that keeps the altitudes of both ends.

    A surface model includes trees and roofs, so its raw profile rises where the run does not.
    """
    fitted_m = isotonic_regression(alts_m, increasing=False).x
    fitted_m = np.clip(fitted_m, alts_m[-1], alts_m[0])
    fitted_m[[0, -1]] = alts_m[[0, -1]]
    # Point reflection continues the slope past both ends, so the filter leaves them in place.
    sigma = SMOOTHING_SIGMA_M / SAMPLE_SPACING_M
    radius = round(4 * sigma)
    padded_m = np.pad(fitted_m, radius, mode="reflect", reflect_type="odd")
    return np.asarray(gaussian_filter1d(padded_m, sigma, radius=radius)[radius:-radius])


def _measure_max_gradient(distances_m: FloatArray, alts_m: FloatArray) -> float:
    step_count = min(GRADIENT_WINDOW_M // SAMPLE_SPACING_M, len(alts_m) - 1)
    drops_m = alts_m[:-step_count] - alts_m[step_count:]
    return float(drops_m.max() / distances_m[step_count] * 100)


def _simplify_points(points: FloatArray, distances_m: FloatArray) -> FloatArray:
    """Keep the points that either the map line or the elevation profile needs."""
    map_indices = _select_significant_indices(project_to_metres(points, points[0]))
    profile_indices = _select_significant_indices(np.column_stack([distances_m, points[:, 2]]))
    return points[np.union1d(map_indices, profile_indices)]


def _select_significant_indices(points_m: FloatArray) -> NDArray[np.int_]:
    # Douglas-Peucker ignores the third coordinate and preserves it, so it carries the index.
    line = shapely.LineString(np.column_stack([points_m, np.arange(len(points_m))]))
    simplified_line = line.simplify(SIMPLIFICATION_TOLERANCE_M, preserve_topology=False)
    return shapely.get_coordinates(simplified_line, include_z=True)[:, 2].astype(int)
