"""The terrain and ground cover around a run, addressed in meters."""

from dataclasses import dataclass
from typing import Any

import numpy as np
from numpy.typing import NDArray
from scipy import ndimage

from kufe_server.importer.geodesy import project_to_metres
from kufe_server.importer.pictures.arrays import FloatArray, sample_bilinear


@dataclass(frozen=True)
class Raster:
    """A grid with its first row in the north. The edges are in scene meters."""

    values: NDArray[Any]
    west: float
    south: float
    east: float
    north: float

    def locate_cells(self, x: FloatArray, y: FloatArray) -> tuple[FloatArray, FloatArray]:
        """Return fractional row and column indices."""
        row_count, column_count = self.values.shape
        rows = (self.north - y) * (row_count / (self.north - self.south)) - 0.5
        return rows, (x - self.west) * (column_count / (self.east - self.west)) - 0.5

    def contains_positions(self, x: FloatArray, y: FloatArray) -> NDArray[np.bool_]:
        return (x > self.west) & (x < self.east) & (y > self.south) & (y < self.north)

    def sample_values(self, x: FloatArray, y: FloatArray) -> FloatArray:
        return sample_bilinear(self.values, *self.locate_cells(x, y))


@dataclass(frozen=True)
class Scene:
    """Positions are meters east (x) and north (y) of `origin`, the region's (lon, lat) center.

    Beyond the region's edge, terrain and cover are mirrored, so that a view has a backdrop in
    every direction. Cover rasters hold 0 to 255. `forest`, `water` and `roads` are detailed and
    span the same area around the run; `region_forest` is coarse and spans the region.
    """

    origin: tuple[float, float]
    terrain: Raster
    region_forest: Raster
    forest: Raster
    water: Raster
    roads: Raster
    buildings: FloatArray
    lifts: list[FloatArray]

    def convert_coordinates(self, coordinates: FloatArray) -> FloatArray:
        """Convert (lon, lat, alt) rows to (x, y, z) rows."""
        return np.column_stack([project_to_metres(coordinates, self.origin), coordinates[:, 2]])

    def sample_altitudes(self, x: FloatArray, y: FloatArray) -> FloatArray:
        return self.terrain.sample_values(*self._mirror_positions(x, y))

    def sample_smooth_altitudes(self, x: FloatArray, y: FloatArray) -> FloatArray:
        """Evaluate a quadratic B-spline, whose continuous slope shades without facets."""
        cells = self.terrain.locate_cells(*self._mirror_positions(x, y))
        altitudes: FloatArray = ndimage.map_coordinates(
            self.terrain.values, np.array(cells), order=2, prefilter=False, mode="nearest"
        )
        return altitudes

    def sample_forest(self, x: FloatArray, y: FloatArray) -> FloatArray:
        """Return the forest's coverage from 0 to 1."""
        x, y = self._mirror_positions(x, y)
        is_near = self.forest.contains_positions(x, y)
        coverage = np.empty_like(x)
        coverage[is_near] = self.forest.sample_values(x[is_near], y[is_near])
        coverage[~is_near] = self.region_forest.sample_values(x[~is_near], y[~is_near])
        return coverage / 255

    def _mirror_positions(self, x: FloatArray, y: FloatArray) -> tuple[FloatArray, FloatArray]:
        return _reflect_values(x, self.terrain.east), _reflect_values(y, self.terrain.north)


def _reflect_values(values: FloatArray, limit: float) -> FloatArray:
    """Fold `values` into the range from `-limit` to `limit`."""
    phase = (values - limit) / (4 * limit)
    return np.asarray(np.abs(phase - np.floor(phase) - 0.5) * (4 * limit) - limit)
