"""Assembles the terrain, the runs and the base map's features."""

from dataclasses import dataclass

import numpy as np
import shapely

from dev.sample_region.features import Feature
from dev.sample_region.land_cover import create_land_cover
from dev.sample_region.layout import RUN_PLANS, SEED, VILLAGES, RunPlan
from dev.sample_region.mountain_access import (
    create_forest_roads,
    create_hiking_paths,
    create_run_facilities,
)
from dev.sample_region.peaks import create_peaks
from dev.sample_region.settlements import create_farms, create_valley_roads, create_village
from dev.sample_region.switchbacks import find_slope_foot, trace_switchbacks
from dev.sample_region.terrain import generate_terrain
from dev.sample_region.water import create_water_features
from kufe_server.importer.geodesy import FloatArray


@dataclass(frozen=True)
class Region:
    """`run_lines` are in the order of RUN_PLANS, and hold (x, y) rows from top to bottom."""

    altitudes: FloatArray
    run_lines: list[FloatArray]
    features: list[Feature]


def generate_region() -> Region:
    # Separate random streams keep the terrain and the runs stable when the scenery changes.
    terrain_generator, run_generator, generator = np.random.default_rng(SEED).spawn(3)
    terrain = generate_terrain(terrain_generator)
    altitudes = terrain.altitudes
    run_lines = [_trace_run(altitudes, plan, run_generator) for plan in RUN_PLANS]

    peaks = create_peaks(altitudes, generator)
    water = create_water_features(terrain)
    valley_roads = create_valley_roads()
    road_network = _merge_geometries(valley_roads)
    facilities = [
        feature
        for plan, line in zip(RUN_PLANS, run_lines, strict=True)
        for feature in create_run_facilities(plan, line, road_network)
    ]
    forest_roads = list(create_forest_roads(altitudes, run_lines, road_network, generator))
    rivers = [feature for feature in water if feature.properties["class"] != "stream"]
    obstacles = _merge_geometries(rivers + valley_roads + facilities)
    villages = [
        feature for village in VILLAGES for feature in create_village(village, obstacles, generator)
    ]
    farms = create_farms(_merge_geometries(water + valley_roads + facilities + villages), generator)

    tracks = [item for item in facilities + forest_roads if item.properties.get("class") == "track"]
    track_tops = np.array([track.geometry.coords[0] for track in tracks])
    paths = create_hiking_paths(altitudes, track_tops, peaks)
    features = peaks + water + valley_roads + facilities + forest_roads + villages
    clearings = shapely.get_coordinates(
        [item.geometry for item in features if item.layer_name in ("building", "water")]
    )
    land_cover = create_land_cover(terrain, clearings, generator)
    return Region(altitudes, run_lines, [*land_cover, *paths, *features, *farms])


def _trace_run(altitudes: FloatArray, plan: RunPlan, generator: np.random.Generator) -> FloatArray:
    trailhead = find_slope_foot(altitudes, plan.valley, plan.station_m, plan.side)
    return trace_switchbacks(altitudes, trailhead, plan.length_m, plan.gradient, generator)


def _merge_geometries(features: list[Feature]) -> shapely.Geometry:
    return shapely.GeometryCollection([feature.geometry for feature in features])
