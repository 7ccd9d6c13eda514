"""Writes features as an MBTiles file of gzipped vector tiles."""

import gzip
import json
import sqlite3
from collections import defaultdict
from collections.abc import Iterator
from contextlib import closing
from pathlib import Path
from typing import Any

import mapbox_vector_tile
import numpy as np
import shapely

from dev.sample_region.features import Feature
from dev.sample_region.layout import HALF_SIZE_M, ORIGIN
from kufe_server.importer.geodesy import (
    Bounds,
    FloatArray,
    iterate_tiles,
    project_to_tile_space,
    unproject_from_metres,
)
from kufe_server.models.tile import MAX_VECTOR_ZOOM

TILE_EXTENT = 4096
TILE_BUFFER = 64


def write_base_map(path: Path, features: list[Feature], bounds: Bounds) -> None:
    layer_names = sorted({feature.layer_name for feature in features})
    metadata = {
        "name": "Kufe sample region",
        "format": "pbf",
        "bounds": ",".join(map(str, bounds)),
        "minzoom": "0",
        "maxzoom": str(MAX_VECTOR_ZOOM),
        "json": json.dumps({"vector_layers": [{"id": name, "fields": {}} for name in layer_names]}),
    }
    with closing(sqlite3.connect(path)) as connection, connection:
        connection.execute("CREATE TABLE metadata (name TEXT, value TEXT)")
        connection.execute(
            "CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER,"
            " tile_data BLOB, PRIMARY KEY (zoom_level, tile_column, tile_row))"
        )
        connection.executemany("INSERT INTO metadata VALUES (?, ?)", metadata.items())
        for z in range(MAX_VECTOR_ZOOM + 1):
            rows = _encode_zoom_level(features, bounds, z)
            connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", rows)


def _encode_zoom_level(
    features: list[Feature], bounds: Bounds, z: int
) -> Iterator[tuple[int, int, int, bytes]]:
    def project_points(points: FloatArray) -> FloatArray:
        lon, lat = unproject_from_metres(points, ORIGIN).T
        return np.column_stack(project_to_tile_space(lon, lat, z)) * TILE_EXTENT

    indices = [index for index, feature in enumerate(features) if feature.min_zoom <= z]
    region_box = shapely.box(-HALF_SIZE_M, -HALF_SIZE_M, HALF_SIZE_M, HALF_SIZE_M)
    geometries = shapely.intersection([features[index].geometry for index in indices], region_box)
    tolerance = 1 if z == MAX_VECTOR_ZOOM else 3
    geometries = shapely.simplify(shapely.transform(geometries, project_points), tolerance)
    tree = shapely.STRtree(geometries)

    for address in iterate_tiles(bounds, z):
        corner = np.array([address.x, address.y]) * TILE_EXTENT
        box = shapely.box(*(corner - TILE_BUFFER), *(corner + TILE_EXTENT + TILE_BUFFER))
        layers: dict[str, list[dict[str, Any]]] = defaultdict(list)
        for match in np.sort(tree.query(box, predicate="intersects")):
            clipped = shapely.intersection(geometries[match], box)
            geometry = shapely.set_precision(shapely.affinity.translate(clipped, *-corner), 1)
            if not geometry.is_empty:
                feature = features[indices[match]]
                layers[feature.layer_name].append(
                    {
                        "id": indices[match] + 1,
                        "geometry": geometry,
                        "properties": feature.properties,
                    }
                )
        tile = mapbox_vector_tile.encode(
            [{"name": name, "features": items} for name, items in layers.items()],
            default_options={"y_coord_down": True},
        )
        yield z, address.x, 2**z - 1 - address.y, gzip.compress(tile, mtime=0)
