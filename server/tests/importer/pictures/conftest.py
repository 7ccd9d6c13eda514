"""A synthetic region: a forested slope that rises to the north, above a valley with a ridge."""

import gzip
import sqlite3
from contextlib import closing

import mapbox_vector_tile
import numpy as np
import pytest
import rasterio
import shapely
from rasterio.transform import from_bounds

from kufe_server.importer.geodesy import Bounds, iterate_tiles
from kufe_server.importer.pictures.scene_loader import COVER_ZOOM, SceneLoader

BOUNDS = Bounds(10.0, 46.0, 10.1, 46.1)
GRID_SIZE = 200


def compute_altitudes(lat):
    return np.interp(lat, (46.0, 46.02, 46.03, 46.04, 46.1), (900, 900, 1500, 900, 2900))


@pytest.fixture(scope="module")
def slope_paths(tmp_path_factory):
    """The paths of the elevation model and the base map."""
    directory = tmp_path_factory.mktemp("slope")
    elevation_path, base_map_path = directory / "elevation.tif", directory / "base-map.mbtiles"
    lat = np.linspace(BOUNDS.north, BOUNDS.south, GRID_SIZE)
    profile = {"width": GRID_SIZE, "height": GRID_SIZE, "count": 1, "dtype": "float32"}
    transform = from_bounds(*BOUNDS, GRID_SIZE, GRID_SIZE)
    with rasterio.open(elevation_path, "w", crs=4326, transform=transform, **profile) as dataset:
        dataset.write(np.tile(compute_altitudes(lat), (GRID_SIZE, 1)).T, 1)

    wood = {"geometry": shapely.box(0, 0, 4096, 4096), "properties": {"class": "wood"}}
    tile = gzip.compress(mapbox_vector_tile.encode({"name": "landcover", "features": [wood]}))
    rows = [(z, x, 2**z - 1 - y, tile) for z, x, y in iterate_tiles(BOUNDS, COVER_ZOOM)]
    with closing(sqlite3.connect(base_map_path)) as connection, connection:
        connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
        connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", rows)
    return elevation_path, base_map_path


@pytest.fixture(scope="module")
def scene_loader(slope_paths):
    return SceneLoader(*slope_paths)


@pytest.fixture(scope="module")
def create_zigzag():
    """A factory of (lon, lat, alt) lines that descend the slope to `finish_lat`."""

    def create_line(center_lon=10.05, finish_lat=46.042):
        lat = np.linspace(finish_lat + 0.012, finish_lat, 7)
        lon = center_lon + 0.003 * (-1) ** np.arange(len(lat))
        return np.column_stack([lon, lat, compute_altitudes(lat)])

    return create_line
