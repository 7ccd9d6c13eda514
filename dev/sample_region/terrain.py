"""Raises eroded mountains between the valleys.

A cell's altitude is the cheapest climb to it from a valley floor, where each step costs its length
times the local slope. The cheapest paths form a drainage network. Slopes flatten where that network
collects much water (the stream power law), so repeating both steps on ever finer grids carves
branching gullies and leaves sharp ridges between them.
"""

from dataclasses import dataclass
from itertools import product

import numpy as np
from numpy.typing import NDArray
from scipy.sparse.csgraph import dijkstra
from scipy.spatial import KDTree

from dev.sample_region import grid
from dev.sample_region.layout import LAKE_STATIONS_M, LAKE_VALLEY, LEFT, RIGHT, RUN_PLANS, VALLEYS
from kufe_server.importer.geodesy import FloatArray

GRID_SIZES = (48,) * 10 + (96,) * 4 + (192,) * 3 + (384, 384, 768, 1024)
GRID_SIZE = GRID_SIZES[-1]
# The hillslope's rise per meter, by altitude: foothills, forest, a pasture shoulder and rock.
SLOPE_ALTITUDES_M = (1000, 1400, 1750, 1950, 2250, 2700, 3200)
SLOPES = (0.6, 0.68, 0.66, 0.6, 0.86, 1.0, 0.7)
CHANNEL_AREA_M2 = 300_000
CONCAVITY = 0.8
EROSION_RATE = 0.22
# Water also leaves over the region's edge, at about this altitude, which keeps the summits inside.
EDGE_ALTITUDE_M = 2100


@dataclass(frozen=True)
class Terrain:
    """`receivers` holds the flat index of the cell that each cell drains to; -1 at outlets."""

    altitudes: FloatArray
    floor_distances: FloatArray
    drainage_areas: FloatArray
    receivers: NDArray[np.int32]


def generate_terrain(generator: np.random.Generator) -> Terrain:
    floor_altitudes, floor_distances = _compute_valley_floors(generator)
    hardness = np.exp(0.13 * grid.create_noise(generator, 256, 5000))
    hardness *= 1.1 - 0.72 * np.exp(-((_measure_tributary_distances(generator) / 150) ** 2))
    # Harder rock between the inner valleys lifts their narrow ranges above the tree line.
    radii = np.linalg.norm(grid.get_cell_centers(256), axis=-1)
    range_cores = np.interp(grid.resize_grid(floor_distances, 256), (500, 1300), (0, 1))
    hardness *= 1 + range_cores * np.interp(radii, (4500, 9000), (0.3, -0.15))
    altitudes = floor_altitudes + 0.3 * floor_distances
    edge_altitudes = EDGE_ALTITUDE_M + 260 * grid.create_noise(generator, 256, 7000)
    incision = np.ones_like(altitudes)
    for size in GRID_SIZES:
        distances = grid.resize_grid(floor_distances, size)
        slopes = np.interp(grid.resize_grid(altitudes, size), SLOPE_ALTITUDES_M, SLOPES)
        slopes *= grid.resize_grid(hardness, size) * np.interp(distances, (0, 260), (0.3, 1))
        incision = grid.resize_grid(incision, size)
        slopes *= incision
        slopes *= np.exp(0.3 * grid.create_noise(generator, size, 4 * grid.get_cell_size(size)))
        is_floor = distances < grid.get_cell_size(size) / 4
        outlets = np.pad(np.full((size - 2, size - 2), np.inf), 1)
        outlets += grid.resize_grid(edge_altitudes, size)
        outlets[is_floor] = grid.resize_grid(floor_altitudes, size)[is_floor]
        altitudes, receivers = _climb_slopes(slopes, outlets)
        areas = _accumulate_drainage(receivers, size)
        incision += ((1 + areas / CHANNEL_AREA_M2) ** -CONCAVITY - incision) * EROSION_RATE

    # Soil rounds the slopes below the tree line, while rock stays sharp.
    softness = np.interp(altitudes, (1650, 2100), (1, 0))
    rock, soil = grid.blur_grid(altitudes, 16), grid.blur_grid(altitudes, 52)
    altitudes = rock + (soil - rock) * softness
    return Terrain(altitudes, floor_distances, areas, receivers)


def _measure_tributary_distances(generator: np.random.Generator) -> FloatArray:
    """Return the distance to winding zones of weak rock, which start the side valleys."""
    points = []
    for valley, side in product(VALLEYS, (LEFT, RIGHT)):
        run_stations = [
            plan.station_m for plan in RUN_PLANS if plan.valley is valley and plan.side == side
        ]
        for station_m in np.arange(1300, valley.length_m, 1700):
            station_m += generator.uniform(-400, 400)
            if any(abs(station_m - run_station) < 750 for run_station in run_stations):
                continue
            east, north = valley.axis(station_m, 1)
            turns = np.cumsum(generator.normal(0, 0.075, generator.integers(25, 60)))
            angles = np.arctan2(north, east) + side * 1.25 + turns
            steps = 50 * np.column_stack([np.cos(angles), np.sin(angles)])
            mouth = valley.locate_points(station_m, side * valley.half_width_m)
            points.append(mouth + np.cumsum(steps, axis=0))
    return grid.measure_distances(np.concatenate(points), 256)


def _compute_valley_floors(generator: np.random.Generator) -> tuple[FloatArray, FloatArray]:
    """Return the altitude of the nearest valley floor, and the distance to that floor's edge."""
    size = 256
    centers = grid.get_cell_centers(size)
    altitudes, distances = [], []
    for valley in VALLEYS:
        stations = np.arange(0, valley.length_m, 60)
        axis_distances, nearest = KDTree(valley.locate_points(stations, 0)).query(centers)
        taper = np.interp(stations / valley.length_m, (0.75, 1), (1, 0.15))
        half_widths = valley.half_width_m * (1 if valley is VALLEYS[0] else taper[nearest])
        floor = valley.get_floor_altitudes(stations)
        cross_slopes = np.full(len(stations), 0.03)
        if valley is LAKE_VALLEY:
            is_lake = (stations > LAKE_STATIONS_M[0]) & (stations < LAKE_STATIONS_M[1])
            floor[stations >= LAKE_STATIONS_M[1]] -= np.ptp(floor[is_lake])
            floor[is_lake] = floor[is_lake][0]
            lake_distances = np.abs(stations - np.clip(stations, *LAKE_STATIONS_M))
            cross_slopes *= np.minimum(lake_distances / 600, 1)
        altitudes.append(floor[nearest] + cross_slopes[nearest] * axis_distances)
        distances.append(axis_distances - half_widths)
    edge_distances = np.min(distances, axis=0)
    weights = np.exp((edge_distances - np.array(distances)) / 150)
    floor_altitudes = grid.blur_grid(np.average(altitudes, axis=0, weights=weights), 60)
    edge_noise = 45 * grid.create_noise(generator, GRID_SIZE, 1500)
    return (
        grid.resize_grid(floor_altitudes, GRID_SIZE),
        np.maximum(grid.resize_grid(edge_distances, GRID_SIZE) + edge_noise, 0),
    )


def _climb_slopes(slopes: FloatArray, outlets: FloatArray) -> tuple[FloatArray, NDArray[np.int32]]:
    """Return altitudes and receivers. `outlets` holds an altitude where water leaves, else inf."""
    starts, ends, lengths = grid.list_edges(len(slopes))
    costs = lengths * (slopes.ravel()[starts] + slopes.ravel()[ends]) / 2
    # One extra node stands for sea level, with an edge up to every outlet.
    sea_level = slopes.size
    outlet_cells = np.flatnonzero(np.isfinite(outlets))
    graph = grid.create_graph(
        np.append(starts, np.full(len(outlet_cells), sea_level)),
        np.append(ends, outlet_cells),
        np.append(costs, outlets.flat[outlet_cells]),
    )
    altitudes, predecessors = dijkstra(
        graph, directed=False, indices=sea_level, return_predecessors=True
    )
    receivers = np.where(predecessors[:-1] == sea_level, -1, predecessors[:-1])
    return altitudes[:-1].reshape(slopes.shape), receivers


def _accumulate_drainage(receivers: NDArray[np.int32], size: int) -> FloatArray:
    """Return the area that drains through each cell. Each pass doubles the distance covered."""
    areas = np.full(size * size, grid.get_cell_size(size) ** 2)
    targets = receivers.copy()
    while (cells := np.flatnonzero(targets >= 0)).size:
        areas += np.bincount(targets[cells], areas[cells], len(areas))
        targets[cells] = targets[targets[cells]]
    return areas.reshape(size, size)
