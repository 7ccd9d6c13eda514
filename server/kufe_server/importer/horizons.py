"""The terrain's horizon along a run, from which the app computes when the sun reaches it."""

import numpy as np

from kufe_server.importer.elevation_model import ElevationModel
from kufe_server.importer.geodesy import EARTH_RADIUS_M, FloatArray, unproject_from_metres

AZIMUTH_COUNT = 120
EYE_HEIGHT_M = 2
# In a surface model, a tree or a roof in the next cells would hide half of the sky.
MIN_DISTANCE_M = 120
MAX_DISTANCE_M = 30_000
DISTANCE_SAMPLE_COUNT = 1000
REFRACTION_COEFFICIENT = 0.13


def compute_horizon(elevation_model: ElevationModel, position: FloatArray) -> FloatArray:
    """Return elevation angles in degrees at equal azimuth steps, clockwise from true north.

    Terrain outside the model is unknown and counts as 0 degrees, which is also the minimum.
    """
    azimuths = np.linspace(0, 2 * np.pi, AZIMUTH_COUNT, endpoint=False)
    directions = np.column_stack([np.sin(azimuths), np.cos(azimuths)])
    distances_m = np.geomspace(MIN_DISTANCE_M, MAX_DISTANCE_M, DISTANCE_SAMPLE_COUNT)
    targets = unproject_from_metres(directions[:, None, :] * distances_m[:, None], position)
    lon, lat = targets[..., 0], targets[..., 1]

    eye_alt_m = elevation_model.sample_elevation(position[0], position[1]) + EYE_HEIGHT_M
    curvature_drops_m = distances_m**2 / (2 * EARTH_RADIUS_M) * (1 - REFRACTION_COEFFICIENT)
    rises_m = elevation_model.sample_elevation(lon, lat) - curvature_drops_m - eye_alt_m
    is_known = elevation_model.measure_distance_outside(lon, lat) == 0
    max_slopes = np.max(rises_m / distances_m, axis=1, where=is_known, initial=0)
    return np.asarray(np.degrees(np.arctan(max_slopes)))
