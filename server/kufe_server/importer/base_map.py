"""Read access to an OpenMapTiles base map in an MBTiles file."""

import gzip
import sqlite3
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Self

import mapbox_vector_tile
import numpy as np
import shapely
from google.protobuf.message import DecodeError
from mapbox_vector_tile.Mapbox import vector_tile_pb2
from shapely.geometry.base import BaseGeometry

from kufe_server.importer.errors import RegionError
from kufe_server.importer.geodesy import (
    Bounds,
    FloatArray,
    TileAddress,
    iterate_tiles,
    unproject_from_tile_space,
)
from kufe_server.models.tile import MAX_VECTOR_ZOOM


@dataclass(frozen=True)
class MapFeature:
    """`geometry` is in (lon, lat). `id` is 0 when the base map assigns none."""

    id: int
    properties: dict[str, Any]
    geometry: BaseGeometry


class BaseMap:
    """A context manager around the MBTiles file. Open one per process."""

    def __init__(self, path: Path) -> None:
        self.path = path
        try:
            self._connection = sqlite3.connect(f"{path.resolve().as_uri()}?immutable=1", uri=True)
            self._connection.execute("SELECT zoom_level, tile_data FROM tiles LIMIT 1")
        except sqlite3.Error as error:
            raise RegionError(f"{path}: not a readable MBTiles file ({error})") from error

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_exception: object) -> None:
        self._connection.close()

    def read_tile(self, address: TileAddress) -> Any:  # noqa: ANN401 (generated protobuf class)
        """Return the tile's protobuf message, which has no layers if the file lacks the tile."""
        tile = vector_tile_pb2.tile()
        tms_row = 2**address.z - 1 - address.y
        try:
            row = self._connection.execute(
                "SELECT tile_data FROM tiles"
                " WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
                (address.z, address.x, tms_row),
            ).fetchone()
            if row is not None:
                tile.ParseFromString(gzip.decompress(row[0]))
        except (sqlite3.Error, gzip.BadGzipFile, EOFError, zlib.error, DecodeError) as error:
            raise RegionError(
                f"{self.path}: tile {address.z}/{address.x}/{address.y} "
                f"is not a gzipped vector tile ({error})"
            ) from error
        return tile

    def has_detail(self, bounds: Bounds) -> bool:
        """Return whether any tile of the highest zoom level inside `bounds` has a layer."""
        addresses = iterate_tiles(bounds, MAX_VECTOR_ZOOM)
        return any(self.read_tile(address).layers for address in addresses)

    def read_features(
        self, layer_name: str, bounds: Bounds, z: int = MAX_VECTOR_ZOOM
    ) -> list[MapFeature]:
        """Return the features of a layer that intersect `bounds`.

        A feature that crosses a tile edge appears once per tile, and its parts overlap by the
        tile buffer.
        """
        box = shapely.box(*bounds)
        return [
            feature
            for address in iterate_tiles(bounds, z)
            for feature in self._decode_layer(layer_name, address)
            if box.intersects(feature.geometry.envelope)
        ]

    def _decode_layer(self, layer_name: str, address: TileAddress) -> Iterator[MapFeature]:
        # Decoding geometry is pure Python, so the other layers are removed first.
        layers = [layer for layer in self.read_tile(address).layers if layer.name == layer_name]
        if not layers:
            return
        decoded_layer = mapbox_vector_tile.decode(
            vector_tile_pb2.tile(layers=layers).SerializeToString(),
            default_options={"y_coord_down": True},
        )[layer_name]

        def convert_to_lon_lat(points: FloatArray) -> FloatArray:
            x, y = (points / decoded_layer["extent"] + (address.x, address.y)).T
            return np.column_stack(unproject_from_tile_space(x, y, address.z))

        for feature in decoded_layer["features"]:
            geometry = shapely.geometry.shape(feature["geometry"])
            yield MapFeature(
                feature["id"],
                feature["properties"],
                shapely.transform(geometry, convert_to_lon_lat),
            )
