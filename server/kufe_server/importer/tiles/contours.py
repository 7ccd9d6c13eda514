"""The `contour` layer of a vector tile."""

import mapbox_vector_tile
import numpy as np
import shapely
from contourpy import contour_generator

from kufe_server.importer.elevation_model import ElevationModel
from kufe_server.importer.geodesy import TileAddress, unproject_from_tile_space

MIN_CONTOUR_ZOOM = 12
CONTOUR_INTERVAL_M = 20
INDEX_INTERVAL_M = 100

TILE_EXTENT = 4096
GRID_CELL_COUNT = 128
# Zoom 14 is magnified up to street level, so it keeps the most detail. In tile units.
SIMPLIFICATION_TOLERANCES = {12: 4.0, 13: 3.0, 14: 1.5}
MIN_RING_LENGTH = 160
# Lakes are level, often at a multiple of the interval, where rounding noise would draw lines.
LEVEL_OFFSET_M = 0.05


def encode_contour_layer(smoothed_model: ElevationModel, address: TileAddress) -> bytes:
    """Return a vector tile that has only the contour layer, or no bytes if there is no line.

    Neighboring tiles sample the same grid nodes on their common edge, and simplification keeps
    the ends of a line, so lines continue across tiles without a gap.
    """
    steps = np.linspace(0, 1, GRID_CELL_COUNT + 1)
    lon, lat = unproject_from_tile_space(address.x + steps, address.y + steps[:, None], address.z)
    is_outside = smoothed_model.measure_distance_outside(lon, lat) > 0
    if is_outside.all():
        return b""
    heights_m = np.ma.array(smoothed_model.sample_smooth_elevation(lon, lat), mask=is_outside)
    generator = contour_generator(steps * TILE_EXTENT, steps * TILE_EXTENT, heights_m)

    features = []
    lowest_level_m = int(heights_m.min() // CONTOUR_INTERVAL_M) * CONTOUR_INTERVAL_M
    for level_m in range(lowest_level_m, int(heights_m.max()) + 1, CONTOUR_INTERVAL_M):
        lines = [
            shapely.LineString(np.asarray(points))
            for points in generator.lines(level_m + LEVEL_OFFSET_M)
        ]
        geometry = shapely.MultiLineString(
            [line for line in lines if not line.is_closed or line.length >= MIN_RING_LENGTH]
        )
        if not geometry.is_empty:
            tolerance = SIMPLIFICATION_TOLERANCES[address.z]
            features.append(
                {
                    "geometry": geometry.simplify(tolerance, preserve_topology=False),
                    "properties": {"ele": level_m, "index": int(level_m % INDEX_INTERVAL_M == 0)},
                }
            )
    if not features:
        return b""
    tile: bytes = mapbox_vector_tile.encode(
        {"name": "contour", "features": features},
        default_options={"extents": TILE_EXTENT, "y_coord_down": True},
    )
    return tile
