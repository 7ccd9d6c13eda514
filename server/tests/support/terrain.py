"""Terrain and lines, specified in metres east and north of `ORIGIN`."""

import numpy as np

from kufe_server.importer.elevation_model import ElevationModel
from kufe_server.importer.geodesy import Bounds, unproject_from_metres

ORIGIN = (11.0, 47.0)


def locate_points(*offsets_m):
    return unproject_from_metres(offsets_m, ORIGIN)


def create_square_bounds(radius_m):
    return Bounds(*locate_points((-radius_m, -radius_m), (radius_m, radius_m)).ravel().tolist())


def create_elevation_model(compute_height_m, radius_m=3000, cell_size_m=20):
    """Sample `compute_height_m(east_m, north_m)` at the cell centres of a square."""
    centres_m = np.arange(-radius_m, radius_m, cell_size_m) + cell_size_m / 2
    east_m, north_m = np.meshgrid(centres_m, centres_m[::-1])
    heights_m = np.broadcast_to(compute_height_m(east_m, north_m), east_m.shape)
    return ElevationModel(heights_m.astype(np.float32), create_square_bounds(radius_m))


def compute_slope_height(_east_m, north_m):
    """A plane at 1,000 m that rises northwards at 12%."""
    return 1000 + 0.12 * north_m
