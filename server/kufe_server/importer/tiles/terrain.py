"""Elevation tiles in the Terrarium encoding, from which the map draws its hillshade."""

from io import BytesIO

import numpy as np
from PIL import Image

from kufe_server.importer.elevation_model import ElevationModel
from kufe_server.importer.geodesy import FloatArray, TileAddress, unproject_from_tile_space

TILE_SIZE_PX = 256
TERRARIUM_OFFSET_M = 32768
TERRARIUM_STEPS_PER_METRE = 256
# Finer steps are noise that PNG cannot compress; coarser ones show as terraces in the hillshade.
HEIGHT_STEP_M = 0.5
FADE_DISTANCE_M = 1_500


def encode_terrain_tile(elevation_model: ElevationModel, address: TileAddress) -> bytes:
    steps = (np.arange(TILE_SIZE_PX) + 0.5) / TILE_SIZE_PX
    lon, lat = unproject_from_tile_space(address.x + steps, address.y + steps[:, None], address.z)
    heights_m = _sample_extended_elevation(elevation_model, lon, lat)
    rounded_heights_m = np.round(heights_m / HEIGHT_STEP_M) * HEIGHT_STEP_M
    values = ((rounded_heights_m + TERRARIUM_OFFSET_M) * TERRARIUM_STEPS_PER_METRE).astype(int)
    channels = np.dstack([values >> 16, values >> 8 & 0xFF, values & 0xFF]).astype(np.uint8)
    output = BytesIO()
    Image.fromarray(channels).save(output, "PNG")
    return output.getvalue()


def _sample_extended_elevation(
    model: ElevationModel, lon: FloatArray, lat: FloatArray
) -> FloatArray:
    """Blend into a plain outside the model, where a repeated edge would be shaded as streaks."""
    edges_m = np.concatenate(
        [model.heights_m[[0, -1]].ravel(), model.heights_m[:, [0, -1]].ravel()]
    )
    remaining = np.maximum(1 - model.measure_distance_outside(lon, lat) / FADE_DISTANCE_M, 0)
    plain_height_m = float(edges_m.mean())
    relief_m: FloatArray = (model.sample_smooth_elevation(lon, lat) - plain_height_m) * remaining**2
    return plain_height_m + relief_m
