"""Valley roads, and villages with their streets and houses."""

from itertools import pairwise

import numpy as np
import shapely
from shapely import affinity

from dev.sample_region import grid
from dev.sample_region.features import Feature, create_name_properties
from dev.sample_region.layout import FIRNAU, LAKE_VALLEY, VALLEYS, VILLAGES, Valley, Village
from kufe_server.importer.geodesy import FloatArray

# The minimum zoom and the label rank of each place class.
PLACE_PROMINENCE = {"town": (6, 8), "village": (9, 11), "hamlet": (12, 15)}
STREET_NAMES = (
    "Rodelweg Mühlgasse Kirchweg Sägeweg Schmiedgasse Brunnenweg Schulgasse Angerweg Bachgasse "
    "Lärchenweg Sonnleiten Auweg"
)
STREET_SPACING_M = 105
HOUSE_SPACING_M = 29
FARM_SPACING_M = 85


def create_valley_roads() -> list[Feature]:
    main_road = _create_valley_road(FIRNAU, 0, FIRNAU.length_m)
    roads = [Feature("transportation", 6, main_road, {"class": "primary"})]
    for valley in VALLEYS[1:]:
        last_station_m = max(village.station_m for village in VILLAGES if village.valley is valley)
        road = _create_valley_road(valley, 700, last_station_m + 900)
        points = np.vstack([connect_point(road.coords[0], main_road).coords[0], road.coords])
        points = shapely.get_coordinates(shapely.LineString(points).segmentize(30))
        road = shapely.LineString(grid.smooth_line(points, 3))
        track = _create_valley_road(valley, last_station_m + 900, valley.length_m)
        roads.append(Feature("transportation", 9, road, {"class": "secondary"}))
        roads.append(Feature("transportation", 13, track, {"class": "track"}))
    return roads


def create_village(
    village: Village, obstacles: shapely.Geometry, generator: np.random.Generator
) -> list[Feature]:
    """Return the village's features. Houses keep clear of `obstacles` and of the streets."""
    valley = village.valley
    lanes, links = _create_streets(village, generator)
    streets = lanes + [link for link in links if not shapely.dwithin(obstacles, link, 22)]
    center = valley.locate_points(village.station_m, _get_road_offsets(valley, village.station_m))
    blocked_area = shapely.union_all([obstacles, *streets])
    shapely.prepare(blocked_area)
    main_street = _create_valley_road(
        valley, village.station_m - village.radius_m, village.station_m + village.radius_m
    )
    houses: list[shapely.Polygon] = []
    for street in [main_street, *streets]:
        for house in _create_street_houses(street, generator):
            remoteness = house.distance(shapely.Point(center)) / village.radius_m
            is_free = not shapely.dwithin(blocked_area, house, 6)
            is_built = generator.random() > 0.1 + 0.55 * remoteness**2
            if is_free and is_built and not shapely.dwithin(houses, house, 4).any():
                houses.append(house)

    min_zoom, rank = PLACE_PROMINENCE[village.place_class]
    place = {"class": village.place_class, "rank": rank, **create_name_properties(village.name)}
    built_area = shapely.MultiPolygon(houses).buffer(55, quad_segs=3).buffer(-35, quad_segs=3)
    return [
        Feature("place", min_zoom, shapely.Point(center), place),
        Feature("landuse", 8, built_area, {"class": "residential"}),
        *(Feature("transportation", 12, street, {"class": "minor"}) for street in streets),
        *(create_building(house) for house in houses),
        *(
            Feature("transportation_name", 14, lane, {"class": "minor", "name": name})
            for lane, name in zip(lanes, STREET_NAMES.split(), strict=False)
        ),
    ]


def create_farms(obstacles: shapely.Geometry, generator: np.random.Generator) -> list[Feature]:
    """Return farmhouses and hay barns scattered over the valley floors."""
    footprints = []
    for valley in VALLEYS:
        for station_m in np.arange(500, 0.8 * valley.length_m, FARM_SPACING_M):
            offset_m = generator.uniform(-1.1, 1.1) * valley.half_width_m
            center = valley.locate_points(station_m + generator.normal(0, 50), offset_m)
            size_m = generator.uniform(9, 24), generator.uniform(8, 13)
            footprints.append(create_footprint(center, generator.uniform(0, np.pi), *size_m))
    return [create_building(item) for item in footprints if obstacles.distance(item) > 20]


def create_footprint(
    center: FloatArray, angle_rad: float, length_m: float, width_m: float
) -> shapely.Polygon:
    outline = shapely.box(-length_m / 2, -width_m / 2, length_m / 2, width_m / 2)
    return affinity.translate(affinity.rotate(outline, angle_rad, use_radians=True), *center)


def create_building(footprint: shapely.Polygon) -> Feature:
    return Feature("building", 13, footprint, {"render_height": 8, "render_min_height": 0})


def connect_point(point: FloatArray, network: shapely.Geometry) -> shapely.LineString:
    """Return a gently bent line from the nearest point of `network` to `point`."""
    start = np.array(shapely.shortest_line(network, shapely.Point(point)).coords[0])
    fractions = np.linspace(0, 1, 16)[:, np.newaxis]
    chord = point - start
    bend = 0.07 * np.sin(2 * np.pi * fractions) * chord[::-1] * (-1, 1)
    return shapely.LineString(start + fractions * chord + bend)


def _get_road_offsets(valley: Valley, stations: FloatArray | float) -> FloatArray:
    """The road runs to the left of the river, and of the lake."""
    offset_m = max(valley.half_width_m * 0.4, 120) * (1.6 if valley is LAKE_VALLEY else 1)
    return np.asarray(offset_m + 22 * np.sin(stations / 310) + 9 * np.sin(stations / 130))


def _create_valley_road(valley: Valley, start_m: float, end_m: float) -> shapely.LineString:
    stations = np.linspace(start_m, end_m, int(abs(end_m - start_m) / 30) + 2)
    return shapely.LineString(valley.locate_points(stations, _get_road_offsets(valley, stations)))


def _create_streets(
    village: Village, generator: np.random.Generator
) -> tuple[list[shapely.LineString], list[shapely.LineString]]:
    """Return lanes across the valley road, and streets that link neighboring lanes."""
    valley, radius_m = village.valley, village.radius_m
    lanes = []
    for distance_m in np.arange(-0.8 * radius_m, 0.8 * radius_m, STREET_SPACING_M * 1.25):
        reach_m = min(valley.half_width_m * 0.62, 0.6 * radius_m)
        reach_m *= np.sqrt(1 - (distance_m / radius_m) ** 2)
        has_bridge = generator.random() < 0.35
        right_reach_m = valley.half_width_m * 0.85 if has_bridge else reach_m * 0.4
        offsets = np.linspace(-right_reach_m, reach_m * generator.uniform(0.7, 1.2), 14)
        bends = 16 * np.sin(offsets / 70 + generator.uniform(0, 6))
        stations = village.station_m + distance_m + generator.normal(0, 0.16) * offsets + bends
        offsets += _get_road_offsets(valley, stations)
        lanes.append(shapely.LineString(valley.locate_points(stations, offsets)))

    links = []
    for lane, next_lane in pairwise(lanes):
        for distance_m in np.arange(0, lane.length, STREET_SPACING_M):
            start = lane.interpolate(lane.length - distance_m - generator.uniform(0, 25))
            link = connect_point(np.array(start.coords[0]), next_lane)
            if generator.random() < 0.7 and link.length < 2 * STREET_SPACING_M:
                links.append(link)
    return lanes, links


def _create_street_houses(
    street: shapely.LineString, generator: np.random.Generator
) -> list[shapely.Polygon]:
    houses = []
    for distance_m in np.arange(10, street.length - 5, HOUSE_SPACING_M):
        here, ahead = shapely.get_coordinates(street.interpolate([distance_m, distance_m + 5]))
        east, north = (ahead - here) / 5
        for side in (-1, 1):
            center = here + np.array([-north, east]) * side * generator.uniform(15, 26)
            angle_rad = np.arctan2(north, east) + generator.normal(0, 0.08)
            size_m = generator.uniform(11, 21), generator.uniform(9, 14)
            houses.append(create_footprint(center, angle_rad, *size_m))
    return houses
