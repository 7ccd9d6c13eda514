"""Writes a small region: a 12% slope with a village, a peak and one run of 1,000 m."""

import gzip
import json
import sqlite3
from contextlib import closing

import mapbox_vector_tile
import numpy as np
import rasterio
import shapely

from kufe_server.importer.geodesy import iterate_tiles, project_to_tile_space
from tests.support.terrain import (
    compute_slope_height,
    create_elevation_model,
    create_square_bounds,
    locate_points,
)

BOUNDS = create_square_bounds(2000)
TILE_EXTENT = 4096
TILE_BUFFER = 64

MANIFEST = f"""
[region]
id = "test"
name = "Test region"
bounds = {list(BOUNDS)}
attribution = ["Test data"]

[files]
runs = {{ path = "runs.geojson", source = "the survey" }}
elevation = {{ path = "elevation.tif", source = "the space agency" }}
base_map = {{ path = "base-map.mbtiles", source = "the tile generator" }}

[properties]
id = "id"
name = "name"
difficulty = {{ property = "grade", values = {{ leicht = "easy", Sport = "unknown" }} }}
ascent_type = {{ property = "up", values = {{ walk = "foot", lift = "lift" }} }}
is_floodlit = {{ property = "lit", values = {{ ja = true, nein = false }} }}
"""


def create_map_feature(layer, offsets_m, **properties):
    points = locate_points(*offsets_m)
    geometry = shapely.Point(points[0]) if len(points) == 1 else shapely.LineString(points)
    return layer, geometry, properties


def create_place(name, offset_m, place_class="village"):
    return create_map_feature("place", [offset_m], name=name, **{"class": place_class})


def create_peak(offset_m, **properties):
    return create_map_feature("mountain_peak", [offset_m], **{"class": "peak"} | properties)


def create_lift(*offsets_m, subclass="gondola"):
    properties = {"class": "aerialway", "subclass": subclass}
    return create_map_feature("transportation", offsets_m, **properties)


def create_run_feature(offsets_m=((0, 1000), (0, 0)), **properties):
    defaults = {"id": 1, "name": "Älplbahn", "grade": "leicht", "up": "walk", "lit": "ja"}
    return {
        "type": "Feature",
        "properties": defaults | properties,
        "geometry": {"type": "LineString", "coordinates": locate_points(*offsets_m).tolist()},
    }


def write_region(directory, *, manifest_suffix="", runs=None, map_features=None):
    """Write the three data files and return the path of the manifest."""
    if map_features is None:
        map_features = [
            create_place("Füssen", (0, -500)),
            create_peak((500, 1500), name="Hochkopf", ele=1200),
        ]
    collection = {"type": "FeatureCollection", "features": runs or [create_run_feature()]}
    (directory / "runs.geojson").write_text(json.dumps(collection))
    model = create_elevation_model(compute_slope_height)
    transform = rasterio.transform.from_bounds(*model.bounds, *model.heights_m.shape)
    write_geotiff(directory / "elevation.tif", model.heights_m, transform=transform)
    write_base_map(directory / "base-map.mbtiles", map_features)
    manifest_path = directory / "region.toml"
    manifest_path.write_text(MANIFEST + manifest_suffix, encoding="utf-8")
    return manifest_path


def write_geotiff(path, heights, **profile):
    height, width = heights.shape
    profile = {"crs": "EPSG:4326", "dtype": heights.dtype, "count": 1} | profile
    with rasterio.open(path, "w", "GTiff", width, height, **profile) as dataset:
        dataset.write(heights, 1)


def write_base_map(path, map_features):
    path.unlink(missing_ok=True)
    with closing(sqlite3.connect(path)) as connection, connection:
        connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
        for z, x, y in iterate_tiles(BOUNDS, 14):
            content = gzip.compress(_encode_tile(map_features, z, x, y))
            row = (z, x, 2**z - 1 - y, content)
            connection.execute("INSERT INTO tiles VALUES (?, ?, ?, ?)", row)


def _encode_tile(map_features, z, x, y):
    def convert_to_tile_units(points):
        return (np.column_stack(project_to_tile_space(*points.T, z)) - (x, y)) * TILE_EXTENT

    clip_box = shapely.box(0, 0, TILE_EXTENT, TILE_EXTENT).buffer(TILE_BUFFER)
    features_by_layer = {}
    for layer, geometry, properties in map_features:
        part = shapely.transform(geometry, convert_to_tile_units).intersection(clip_box)
        if not part.is_empty:
            feature = {"geometry": part, "properties": properties}
            features_by_layer.setdefault(layer, []).append(feature)
    layers = [{"name": name, "features": features} for name, features in features_by_layer.items()]
    return mapbox_vector_tile.encode(layers, default_options={"y_coord_down": True})
