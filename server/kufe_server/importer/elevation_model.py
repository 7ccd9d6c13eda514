"""The region's elevation model, held in memory on a WGS 84 grid."""

from dataclasses import dataclass, replace
from pathlib import Path
from typing import Literal

import numpy as np
import rasterio
from numpy.typing import ArrayLike, NDArray
from rasterio.enums import Resampling
from rasterio.errors import RasterioError
from rasterio.vrt import WarpedVRT
from scipy import ndimage

from kufe_server.importer.errors import RegionError
from kufe_server.importer.geodesy import METRES_PER_DEGREE, Bounds, FloatArray

WGS84_EPSG = 4326


@dataclass(frozen=True)
class ElevationModel:
    """`heights_m` has its first row in the north; `bounds` are the outer edges of the cells."""

    heights_m: NDArray[np.float32]
    bounds: Bounds
    void_mask: NDArray[np.bool_] | None = None

    def sample_elevation(self, lon: ArrayLike, lat: ArrayLike) -> FloatArray:
        """Interpolate bilinearly. `lon` and `lat` broadcast; outside `bounds` the edge repeats."""
        return self._evaluate_spline(lon, lat, order=1)

    def sample_smooth_elevation(self, lon: ArrayLike, lat: ArrayLike) -> FloatArray:
        """Evaluate the cubic B-spline over the cells, which has no creases at the cell edges."""
        return self._evaluate_spline(lon, lat, order=3)

    def measure_distance_outside(self, lon: FloatArray, lat: FloatArray) -> FloatArray:
        """Return the distance to `bounds` in metres, which is 0 inside."""
        west, south, east, north = self.bounds
        lon_excess = (lon - np.clip(lon, west, east)) * np.cos(np.radians(lat))
        lat_excess = lat - np.clip(lat, south, north)
        return np.asarray(np.hypot(lon_excess, lat_excess) * METRES_PER_DEGREE)

    def has_data(self, lon: ArrayLike, lat: ArrayLike) -> bool:
        """Return whether every position lies inside `bounds` and outside the voids."""
        cells = np.floor(self._locate_cells(lon, lat).reshape(2, -1) + 0.5).astype(int)
        if (cells < 0).any() or (self.heights_m.shape <= cells.T).any():
            return False
        return self.void_mask is None or not self.void_mask[cells[0], cells[1]].any()

    def smooth_heights(self, sigma_m: float) -> "ElevationModel":
        """Return a copy blurred by a Gaussian kernel with standard deviation `sigma_m`."""
        west, south, east, north = self.bounds
        row_count, column_count = self.heights_m.shape
        cell_height_m = (north - south) / row_count * METRES_PER_DEGREE
        lon_scale = np.cos(np.radians((north + south) / 2))
        cell_width_m = (east - west) / column_count * METRES_PER_DEGREE * lon_scale
        sigma_cells = (sigma_m / cell_height_m, sigma_m / cell_width_m)
        heights_m = ndimage.gaussian_filter(self.heights_m, sigma_cells, mode="nearest")
        return replace(self, heights_m=heights_m)

    def _evaluate_spline(self, lon: ArrayLike, lat: ArrayLike, order: Literal[1, 3]) -> FloatArray:
        cells = self._locate_cells(lon, lat)
        heights_m = ndimage.map_coordinates(
            self.heights_m, cells.reshape(2, -1), np.float64, order, "nearest", prefilter=False
        )
        return heights_m.reshape(cells.shape[1:])

    def _locate_cells(self, lon: ArrayLike, lat: ArrayLike) -> FloatArray:
        """Return the stacked fractional (row, column) indices; integers are cell centres."""
        west, south, east, north = self.bounds
        row_count, column_count = self.heights_m.shape
        rows = (north - np.asarray(lat)) * (row_count / (north - south)) - 0.5
        columns = (np.asarray(lon) - west) * (column_count / (east - west)) - 0.5
        return np.stack(np.broadcast_arrays(rows, columns))


def load_elevation_model(path: Path) -> ElevationModel:
    """Read the first band of a GeoTIFF in any CRS. Voids take the nearest valid height."""
    try:
        with rasterio.open(path) as dataset:
            if dataset.crs is None:
                raise RegionError(f"{path}: the elevation model has no coordinate reference system")
            with WarpedVRT(
                dataset,
                crs=f"EPSG:{WGS84_EPSG}",
                resampling=Resampling.bilinear,
                dtype="float32",
                nodata=np.nan,
            ) as grid:
                heights_m = grid.read(1) * dataset.scales[0] + dataset.offsets[0]
                bounds = Bounds(*grid.bounds)
    except RasterioError as error:
        raise RegionError(f"{path}: not a readable GeoTIFF ({error})") from error

    void_mask = np.isnan(heights_m)
    if not void_mask.any():
        return ElevationModel(heights_m, bounds)
    if void_mask.all():
        raise RegionError(f"{path}: the elevation model contains only no-data cells")
    nearest = ndimage.distance_transform_edt(void_mask, return_distances=False, return_indices=True)
    return ElevationModel(heights_m[tuple(nearest)], bounds, void_mask)
