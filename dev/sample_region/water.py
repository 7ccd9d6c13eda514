"""Rivers, mountain streams and the lake."""

from collections.abc import Iterator

import numpy as np
import shapely
from shapely.ops import nearest_points

from dev.sample_region import grid
from dev.sample_region.features import Feature, create_name_properties
from dev.sample_region.layout import (
    FIRNAU,
    HALF_SIZE_M,
    LAKE_NAME,
    LAKE_STATIONS_M,
    LAKE_VALLEY,
    VALLEYS,
    Valley,
)
from dev.sample_region.terrain import GRID_SIZE, Terrain

MIN_STREAM_AREA_M2 = 260_000
MAIN_RIVER_HALF_WIDTH_M = 13


def create_water_features(terrain: Terrain) -> list[Feature]:
    main_river, lake = _create_river(FIRNAU), _create_lake()
    rivers = [main_river]
    for valley in VALLEYS[1:]:
        course = _create_river(valley)
        mouth = nearest_points(main_river, shapely.Point(course.coords[0]))[0]
        rivers.append(shapely.LineString([*mouth.coords, *course.coords]))

    features = [
        Feature("water", 6, lake, {"class": "lake"}),
        Feature("water", 11, main_river.buffer(MAIN_RIVER_HALF_WIDTH_M), {"class": "river"}),
        Feature(
            "water_name", 11, lake.centroid, {"class": "lake", **create_name_properties(LAKE_NAME)}
        ),
    ]
    for valley, river in zip(VALLEYS, rivers, strict=True):
        properties = {"class": "river", **create_name_properties(valley.river_name)}
        min_zoom = 6 if valley is FIRNAU else 9
        features.append(Feature("waterway", min_zoom, river.reverse() - lake, properties))
    streams = _trace_streams(terrain, shapely.union_all(rivers))
    return features + [
        Feature("waterway", 12, stream - lake, {"class": "stream"}) for stream in streams
    ]


def _create_river(valley: Valley) -> shapely.LineString:
    stations = np.arange(0 if valley is FIRNAU else 250, valley.length_m, 20)
    wavelength = valley.half_width_m / 2
    meanders = np.sin(stations / wavelength) + 0.7 * np.sin(stations / wavelength * 1.73 + 1)
    return shapely.LineString(valley.locate_points(stations, meanders * valley.half_width_m / 8))


def _create_lake() -> shapely.Polygon:
    angles = np.linspace(0, 2 * np.pi, 120, endpoint=False)
    radii = 0.86 + 0.09 * np.sin(3 * angles + 1) + 0.05 * np.sin(7 * angles)
    stations = np.mean(LAKE_STATIONS_M) + np.ptp(LAKE_STATIONS_M) / 2 * radii * np.cos(angles)
    return shapely.Polygon(LAKE_VALLEY.locate_points(stations, 215 * radii * np.sin(angles) - 50))


def _trace_streams(terrain: Terrain, rivers: shapely.Geometry) -> Iterator[shapely.LineString]:
    """Follow the drainage network from each spring to a river, another stream or the edge."""
    centers = grid.get_cell_centers(GRID_SIZE).reshape(-1, 2)
    stream_cells = np.flatnonzero(terrain.drainage_areas > MIN_STREAM_AREA_M2)
    springs = np.setdiff1d(stream_cells, terrain.receivers[stream_cells])
    visited: dict[int, shapely.LineString] = {}
    for spring in springs[np.argsort(-terrain.altitudes.flat[springs])]:
        cells = [int(spring)]
        while cells[-1] not in visited and terrain.receivers[cells[-1]] >= 0:
            cells.append(int(terrain.receivers[cells[-1]]))
        if len(cells) < 12:
            continue
        points = centers[cells]
        if np.abs(points[-1]).max() < HALF_SIZE_M - 50:
            target = visited.get(cells[-1], rivers)
            mouth = nearest_points(target, shapely.Point(points[-1]))[0]
            points = np.vstack([points, mouth.coords])
        points = shapely.get_coordinates(shapely.LineString(points).segmentize(25))
        distances = np.arange(len(points))[:, np.newaxis] + spring
        meanders = 11 * np.sin(distances / (1.9, 2.7)) + 14 * np.sin(distances / (6.1, 4.7))
        points[1:-1] += meanders[1:-1]
        stream = shapely.LineString(grid.smooth_line(points, 1.2))
        visited.update(dict.fromkeys(cells[:-1], stream))
        yield stream
