"""Detection of a lift that carries riders from the bottom of a run to its top."""

from collections import defaultdict
from typing import NamedTuple

import numpy as np
import shapely

from kufe_server.importer.base_map import BaseMap
from kufe_server.importer.elevation_model import ElevationModel
from kufe_server.importer.geodesy import FloatArray, compute_bounds, measure_distance

# Drag lifts and conveyors are left out, because nobody rides them with a sled.
SEATED_LIFT_TYPES = frozenset({"cable_car", "chair_lift", "gondola", "mixed_lift"})
SEARCH_MARGIN_M = 2_000
MAX_WALK_TO_VALLEY_STATION_M = 700
MAX_WALK_BETWEEN_STATIONS_M = 200
MAX_WALK_TO_TOP_M = 400
MAX_CLIMB_ON_FOOT_M = 80


class Lift(NamedTuple):
    """Both stations as (lon, lat, alt)."""

    lower_station: FloatArray
    upper_station: FloatArray


def detect_lift(base_map: BaseMap, elevation_model: ElevationModel, points: FloatArray) -> bool:
    """Return whether a chain of lifts connects the last of `points` to the first."""
    top, bottom = points[0], points[-1]
    unvisited_lifts = _read_lifts(base_map, elevation_model, points)
    pending_positions = [(bottom, MAX_WALK_TO_VALLEY_STATION_M)]
    while pending_positions:
        position, max_walk_m = pending_positions.pop()
        for lift_id, lift in list(unvisited_lifts.items()):
            if not _is_walkable(position, lift.lower_station, max_walk_m):
                continue
            if _is_walkable(lift.upper_station, top, MAX_WALK_TO_TOP_M):
                return True
            pending_positions.append((lift.upper_station, MAX_WALK_BETWEEN_STATIONS_M))
            del unvisited_lifts[lift_id]
    return False


def _is_walkable(origin: FloatArray, destination: FloatArray, max_distance_m: float) -> bool:
    climb_m = destination[2] - origin[2]
    return (
        climb_m <= MAX_CLIMB_ON_FOOT_M and measure_distance(origin, destination) <= max_distance_m
    )


def _read_lifts(
    base_map: BaseMap, elevation_model: ElevationModel, points: FloatArray
) -> dict[int, Lift]:
    features = base_map.read_features("transportation", compute_bounds(points, SEARCH_MARGIN_M))
    parts_by_id = defaultdict(list)
    for index, feature in enumerate(features):
        properties = feature.properties
        if (
            properties.get("class") == "aerialway"
            and properties.get("subclass") in SEATED_LIFT_TYPES
        ):
            # Without an id, each tile's part is a lift of its own, and the parts form a chain.
            parts_by_id[feature.id or -index].append(feature.geometry)

    lifts = {}
    for lift_id, parts in parts_by_id.items():
        vertices = shapely.get_coordinates(parts)
        alts_m = elevation_model.sample_elevation(*vertices.T)
        stations = np.column_stack([vertices, alts_m])
        lifts[lift_id] = Lift(stations[alts_m.argmin()], stations[alts_m.argmax()])
    return lifts
