"""Distances on the sphere and conversions between WGS 84, local metres and Web Mercator tiles."""

from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray

FloatArray = NDArray[np.float64]

EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = EARTH_RADIUS_M * np.pi / 180


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float


class TileAddress(NamedTuple):
    """A tile in the XYZ scheme, where `y` grows southwards."""

    z: int
    x: int
    y: int


def project_to_metres(points: ArrayLike, origin: ArrayLike) -> FloatArray:
    """Convert (lon, lat) rows to metres (east, north) of `origin`. Valid for tens of kilometres."""
    origin_lon_lat = np.asarray(origin, dtype=np.float64)[:2]
    offsets_deg = np.asarray(points, dtype=np.float64)[..., :2] - origin_lon_lat
    return offsets_deg * _get_metres_per_degree(origin_lon_lat[1])


def unproject_from_metres(offsets_m: ArrayLike, origin: ArrayLike) -> FloatArray:
    """Invert `project_to_metres`."""
    origin_lon_lat = np.asarray(origin, dtype=np.float64)[:2]
    offsets_deg = np.asarray(offsets_m) / _get_metres_per_degree(origin_lon_lat[1])
    return np.asarray(origin_lon_lat + offsets_deg)


def measure_cumulative_distances(points: FloatArray) -> FloatArray:
    """Return the haversine distance in metres along (lon, lat) rows, starting with 0."""
    lon, lat = np.radians(points[:, 0]), np.radians(points[:, 1])
    haversine = (
        np.sin(np.diff(lat) / 2) ** 2
        + np.cos(lat[:-1]) * np.cos(lat[1:]) * np.sin(np.diff(lon) / 2) ** 2
    )
    return np.concatenate([[0.0], np.cumsum(2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(haversine)))])


def measure_distance(first_point: ArrayLike, second_point: ArrayLike) -> float:
    """Return the haversine distance in metres between two points that start with (lon, lat)."""
    points = np.array([np.asarray(first_point)[:2], np.asarray(second_point)[:2]])
    return float(measure_cumulative_distances(points)[-1])


def compute_bounds(points: FloatArray, margin_m: float = 0) -> Bounds:
    """Return the bounding box of (lon, lat) rows, widened by `margin_m` on every side."""
    margin_deg = margin_m / _get_metres_per_degree(points[0, 1])
    west, south = points[:, :2].min(axis=0) - margin_deg
    east, north = points[:, :2].max(axis=0) + margin_deg
    return Bounds(float(west), float(south), float(east), float(north))


def project_to_tile_space(lon: ArrayLike, lat: ArrayLike, z: int) -> tuple[FloatArray, FloatArray]:
    """Return the fractional tile coordinates (x, y) at zoom `z`."""
    x = (np.asarray(lon) + 180) / 360
    y = (1 - np.arcsinh(np.tan(np.radians(lat))) / np.pi) / 2
    return x * 2**z, y * 2**z


def unproject_from_tile_space(x: ArrayLike, y: ArrayLike, z: int) -> tuple[FloatArray, FloatArray]:
    """Return (lon, lat) of fractional tile coordinates at zoom `z`."""
    lon = np.asarray(x) / 2**z * 360 - 180
    lat = np.degrees(np.arctan(np.sinh(np.pi * (1 - 2 * np.asarray(y) / 2**z))))
    return lon, lat


def iterate_tiles(bounds: Bounds, z: int) -> Iterator[TileAddress]:
    """Yield the tiles at zoom `z` that intersect `bounds`."""
    x, y = project_to_tile_space([bounds.west, bounds.east], [bounds.north, bounds.south], z)
    for column in range(int(x[0]), int(np.ceil(x[1]))):
        for row in range(int(y[0]), int(np.ceil(y[1]))):
            yield TileAddress(z, column, row)


def _get_metres_per_degree(lat: float) -> FloatArray:
    return np.array([METRES_PER_DEGREE * np.cos(np.radians(lat)), METRES_PER_DEGREE])
