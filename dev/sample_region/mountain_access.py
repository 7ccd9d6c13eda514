"""Huts, lifts, forest roads and hiking paths."""

from collections.abc import Iterator

import numpy as np
import shapely
from scipy.sparse.csgraph import dijkstra

from dev.sample_region import grid
from dev.sample_region.features import Feature, create_name_properties
from dev.sample_region.layout import HALF_SIZE_M, LEFT, RIGHT, VALLEYS, RunPlan
from dev.sample_region.settlements import connect_point, create_building, create_footprint
from dev.sample_region.switchbacks import find_slope_foot, trace_switchbacks
from kufe_server.importer.geodesy import FloatArray

PATH_GRID_SIZE = 400
COMFORTABLE_PATH_SLOPE = 0.22
MAX_PATH_PEAK_RANK = 3
FOREST_ROAD_SPACING_M = 1900
FOREST_ROAD_GRADIENT = 0.11


def create_run_facilities(
    plan: RunPlan, line: FloatArray, roads: shapely.Geometry
) -> list[Feature]:
    """Return the run's track, its hut, its access from `roads`, and its lift if it has one."""
    top, trailhead = line[0], line[-1]
    uphill = (top - trailhead) / np.linalg.norm(top - trailhead)
    angle_rad = np.arctan2(uphill[1], uphill[0])
    hut = top + uphill * 28
    hut_properties = {"class": "lodging", "subclass": "alpine_hut", "rank": 1}
    features = [
        Feature("transportation", 12, shapely.LineString(line), {"class": "track"}),
        Feature("transportation", 12, connect_point(trailhead, roads), {"class": "minor"}),
        Feature(
            "poi", 12, shapely.Point(hut), hut_properties | create_name_properties(plan.hut_name)
        ),
        create_building(create_footprint(hut, angle_rad, 14, 24)),
    ]
    if plan.lift_name is None:
        return features

    stations = np.array([trailhead - uphill * 30, top]) + uphill[::-1] * (-60, 60)
    cable = shapely.LineString(stations)
    subclass = "chair_lift" if plan.lift_name.endswith("lift") else "gondola"
    lift = {"class": "aerialway", "subclass": subclass}
    return [
        *features,
        Feature("transportation", 11, cable, lift),
        Feature("transportation_name", 13, cable, lift | create_name_properties(plan.lift_name)),
        *(create_building(create_footprint(station, angle_rad, 26, 14)) for station in stations),
    ]


def create_forest_roads(
    altitudes: FloatArray,
    runs: list[FloatArray],
    roads: shapely.Geometry,
    generator: np.random.Generator,
) -> Iterator[Feature]:
    """Yield switchback tracks up to barns, on the slopes that have no run."""
    occupied = [shapely.LineString(line) for line in runs]
    for valley in VALLEYS:
        for station_m in np.arange(1200, valley.length_m - 1200, FOREST_ROAD_SPACING_M):
            for side in (LEFT, RIGHT):
                station = station_m + generator.uniform(-500, 500)
                length_m = generator.uniform(2000, 5000)
                start = find_slope_foot(altitudes, valley, station, side)
                line = trace_switchbacks(
                    altitudes, start, length_m, FOREST_ROAD_GRADIENT, generator
                )
                if len(line) < 100 or np.abs(line).max() > HALF_SIZE_M:
                    continue
                track = shapely.LineString([*line, *connect_point(line[-1], roads).coords[::-1]])
                if not shapely.dwithin(occupied, track, 250).any():
                    occupied.append(track)
                    yield Feature("transportation", 13, track, {"class": "track"})
                    yield create_building(create_footprint(line[0] + 14, 0.5, 16, 10))


def create_hiking_paths(
    altitudes: FloatArray, trailheads: FloatArray, peaks: list[Feature]
) -> Iterator[Feature]:
    """Yield the least strenuous path to each major peak from any of `trailheads`."""
    heights = grid.resize_grid(altitudes, PATH_GRID_SIZE).ravel()
    starts, ends, lengths = grid.list_edges(PATH_GRID_SIZE)
    slopes = (heights[starts] - heights[ends]) / lengths
    steepness = grid.resize_grid(grid.compute_slopes(altitudes), PATH_GRID_SIZE).ravel()
    costs = lengths * (1 + (slopes / COMFORTABLE_PATH_SLOPE) ** 2 + 4 * steepness[starts] ** 2)
    _, predecessors, _ = dijkstra(
        grid.create_graph(starts, ends, costs),
        directed=False,
        indices=grid.find_cell_indices(trailheads, PATH_GRID_SIZE),
        return_predecessors=True,
        min_only=True,
    )
    centers = grid.get_cell_centers(PATH_GRID_SIZE).reshape(-1, 2)
    visited: set[int] = set()
    for peak in peaks:
        if int(peak.properties["rank"]) > MAX_PATH_PEAK_RANK:
            continue
        summit = shapely.get_coordinates(peak.geometry)
        cells = [int(grid.find_cell_indices(summit, PATH_GRID_SIZE)[0])]
        while cells[-1] not in visited and predecessors[cells[-1]] >= 0:
            cells.append(int(predecessors[cells[-1]]))
        visited.update(cells)
        line = shapely.LineString(np.vstack([summit, centers[cells]])).segmentize(20)
        path = shapely.LineString(grid.smooth_line(shapely.get_coordinates(line), 1))
        yield Feature("transportation", 12, path, {"class": "path", "subclass": "path"})
