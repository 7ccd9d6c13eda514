"""Generation of all tiles of a region in a process pool."""

import gzip
import multiprocessing
import os
from collections.abc import Iterator, Sequence
from concurrent.futures import ProcessPoolExecutor
from functools import cache, partial
from pathlib import Path

from kufe_server.content_hash import compute_content_hash
from kufe_server.importer.base_map import BaseMap
from kufe_server.importer.elevation_model import ElevationModel, load_elevation_model
from kufe_server.importer.geodesy import Bounds, TileAddress, iterate_tiles
from kufe_server.importer.tiles.base_layers import encode_base_layers
from kufe_server.importer.tiles.contours import (
    MIN_CONTOUR_ZOOM,
    encode_contour_layer,
)
from kufe_server.importer.tiles.terrain import encode_terrain_tile
from kufe_server.models.tile import MAX_TERRAIN_ZOOM, MAX_VECTOR_ZOOM, TileKey, TileKind, TileRecord

# Each worker holds its own copies of the elevation model, so memory limits their number.
MAX_WORKER_COUNT = 3
TILES_PER_TASK = 16
GZIP_LEVEL = 6
# The blur removes the trees and roofs of a surface model from contours and hillshade.
SMOOTHING_SIGMA_M = 25
MAX_ZOOMS: dict[TileKind, int] = {"vector": MAX_VECTOR_ZOOM, "terrain": MAX_TERRAIN_ZOOM}


def list_tile_keys(bounds: Bounds) -> list[TileKey]:
    return [
        TileKey(kind, *address)
        for kind, max_zoom in MAX_ZOOMS.items()
        for z in range(max_zoom + 1)
        for address in iterate_tiles(bounds, z)
    ]


def generate_tiles(
    elevation_path: Path, base_map_path: Path, keys: Sequence[TileKey]
) -> Iterator[TileRecord]:
    """Yield one record per key, in order. A vector tile without layers has empty content."""
    encode_tile = partial(_encode_tile, elevation_path, base_map_path)
    worker_count = min(os.cpu_count() or 1, MAX_WORKER_COUNT)
    with ProcessPoolExecutor(worker_count, multiprocessing.get_context("spawn")) as executor:
        contents = executor.map(encode_tile, keys, chunksize=TILES_PER_TASK)
        for key, content in zip(keys, contents, strict=True):
            yield TileRecord(**key._asdict(), content=content)


def compute_tileset_version(tiles: Sequence[TileRecord]) -> str:
    entries = (
        f"{tile.kind}/{tile.z}/{tile.x}/{tile.y} {compute_content_hash(tile.content)}"
        for tile in tiles
    )
    return compute_content_hash("\n".join(entries).encode())


def _encode_tile(elevation_path: Path, base_map_path: Path, key: TileKey) -> bytes:
    smoothed_model = _load_smoothed_model(elevation_path)
    address = TileAddress(key.z, key.x, key.y)
    if key.kind == "terrain":
        return encode_terrain_tile(smoothed_model, address)

    with BaseMap(base_map_path) as base_map:
        tile = encode_base_layers(base_map, address)
    if key.z >= MIN_CONTOUR_ZOOM:
        # Concatenating two protobuf messages merges their lists of layers.
        tile += encode_contour_layer(smoothed_model, address)
    return gzip.compress(tile, GZIP_LEVEL, mtime=0) if tile else b""


@cache
def _load_smoothed_model(elevation_path: Path) -> ElevationModel:
    return load_elevation_model(elevation_path).smooth_heights(SMOOTHING_SIGMA_M)
