"""Detection of a lift that carries riders from the bottom of a run to its top."""

import numpy as np
import shapely

from kufe_server.importer.base_map import BaseMap
from kufe_server.importer.elevation_model import ElevationModel
from kufe_server.importer.geodesy import (
    FloatArray,
    compute_bounds,
    measure_distance,
    project_to_metres,
    unproject_from_metres,
)

# Drag lifts and conveyors are left out, because nobody rides them with a sled.
SEATED_LIFT_TYPES = frozenset({"cable_car", "chair_lift", "gondola", "mixed_lift"})
SEARCH_MARGIN_M = 2_000
MAX_WALK_TO_VALLEY_STATION_M = 700
MAX_WALK_BETWEEN_STATIONS_M = 200
MAX_WALK_TO_TOP_M = 400
MAX_CLIMB_ON_FOOT_M = 80

CORRIDOR_RADIUS_M = 3
STATION_PROBE_RADIUS_M = 40
MIN_STATION_ASYMMETRY_M = 2


def detect_lift(base_map: BaseMap, elevation_model: ElevationModel, points: FloatArray) -> bool:
    """Return whether a chain of lifts connects the last of `points` to the first."""
    top, bottom = points[0], points[-1]
    unused_lifts = dict(enumerate(_read_lift_stations(base_map, elevation_model, points)))
    pending_positions = [(bottom, MAX_WALK_TO_VALLEY_STATION_M)]
    while pending_positions:
        position, max_walk_m = pending_positions.pop()
        for index, stations in list(unused_lifts.items()):
            exits = _find_exit_stations(stations, position, max_walk_m)
            if any(_is_walkable(station, top, MAX_WALK_TO_TOP_M) for station in exits):
                return True
            if exits:
                pending_positions += [(station, MAX_WALK_BETWEEN_STATIONS_M) for station in exits]
                del unused_lifts[index]
    return False


def _find_exit_stations(
    stations: FloatArray, position: FloatArray, max_walk_m: float
) -> list[FloatArray]:
    """Return the stations above the lowest one that a rider at `position` can walk to."""
    entry_alts_m = [
        station[2] for station in stations if _is_walkable(position, station, max_walk_m)
    ]
    return list(stations[stations[:, 2] > min(entry_alts_m, default=np.inf)])


def _is_walkable(origin: FloatArray, destination: FloatArray, max_distance_m: float) -> bool:
    is_level = abs(destination[2] - origin[2]) <= MAX_CLIMB_ON_FOOT_M
    return is_level and measure_distance(origin, destination) <= max_distance_m


def _read_lift_stations(
    base_map: BaseMap, elevation_model: ElevationModel, points: FloatArray
) -> list[FloatArray]:
    """Return the (lon, lat, alt) rows of the stations of each lift near `points`.

    The base map cuts a lift at tile edges and joins its sections at middle stations. So the parts
    are merged into corridors, and a station is a vertex at which the corridor ends or bends.
    """
    origin = points[0]
    features = base_map.read_features("transportation", compute_bounds(points, SEARCH_MARGIN_M))
    cables = shapely.GeometryCollection(
        [
            shapely.transform(feature.geometry, lambda rows: project_to_metres(rows, origin))
            for feature in features
            if feature.properties.get("class") == "aerialway"
            and feature.properties.get("subclass") in SEATED_LIFT_TYPES
        ]
    )
    vertices = [shapely.Point(row) for row in shapely.get_coordinates(cables)]

    lifts = []
    for corridor in shapely.get_parts(cables.buffer(CORRIDOR_RADIUS_M)):
        stations_m = shapely.get_coordinates(
            [vertex for vertex in vertices if _is_station(vertex, corridor)]
        )
        stations = unproject_from_metres(stations_m, origin)
        lifts.append(np.column_stack([stations, elevation_model.sample_elevation(*stations.T)]))
    return lifts


def _is_station(vertex: shapely.Point, corridor: shapely.Polygon) -> bool:
    if not corridor.contains(vertex):
        return False
    # Where the cable runs straight through, its surroundings are symmetric about the vertex.
    surroundings = corridor.intersection(vertex.buffer(STATION_PROBE_RADIUS_M))
    return surroundings.centroid.distance(vertex) >= MIN_STATION_ASYMMETRY_M
