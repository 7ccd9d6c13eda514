"""Builds scenes from a region's elevation model and base map."""

from collections.abc import Iterable
from functools import lru_cache
from pathlib import Path

import numpy as np
import shapely
from PIL import Image, ImageDraw, ImageFilter
from shapely.geometry.base import BaseGeometry

from kufe_server.importer.base_map import BaseMap, MapFeature
from kufe_server.importer.elevation_model import load_elevation_model
from kufe_server.importer.geodesy import (
    Bounds,
    TileAddress,
    compute_bounds,
    iterate_tiles,
    project_to_metres,
    unproject_from_tile_space,
)
from kufe_server.importer.pictures.arrays import FloatArray
from kufe_server.importer.pictures.scene import Raster, Scene

SMOOTHING_SIGMA_M = 14
REGION_ZOOM, COVER_ZOOM, BUILDING_ZOOM = 10, 12, 14
REGION_CELL_SIZE_M, COVER_CELL_SIZE_M = 30, 5
COVER_MARGIN_M, BUILDING_MARGIN_M = 3500, 2000
ROAD_WIDTHS_M = {"motorway": 20, "trunk": 15, "primary": 15, "secondary": 10, "tertiary": 10}
WATERWAY_WIDTHS_M = {"river": 10}
LIFT_SUBCLASSES = {"gondola", "cable_car", "chair_lift", "mixed_lift"}

Stroke = tuple[BaseGeometry, int]


class SceneLoader:
    """Holds the region-wide data, and caches decoded tiles for neighboring runs."""

    def __init__(self, elevation_path: Path, base_map_path: Path) -> None:
        model = load_elevation_model(elevation_path).smooth_heights(SMOOTHING_SIGMA_M)
        west, south, east, north = model.bounds
        self._origin = ((west + east) / 2, (south + north) / 2)
        self._base_map_path = base_map_path
        self._read_cached_tile = lru_cache(maxsize=256)(self._read_tile)
        self._terrain = Raster(model.heights_m, *self._project_bounds(model.bounds))
        self._region_forest = self._rasterize_forest(model.bounds, REGION_ZOOM, REGION_CELL_SIZE_M)

    def load_scene(self, coordinates: FloatArray) -> Scene:
        """Return the scene around the (lon, lat) rows of `coordinates`."""
        points = np.asarray(coordinates, dtype=np.float64)
        bounds = compute_bounds(points, COVER_MARGIN_M)
        transportation = self._read_features("transportation", bounds, COVER_ZOOM)
        lakes = [
            (feature.geometry, 0) for feature in self._read_features("water", bounds, COVER_ZOOM)
        ]
        waterways = self._read_features("waterway", bounds, COVER_ZOOM)
        lifts = [
            feature.geometry
            for feature in transportation
            if feature.properties.get("subclass") in LIFT_SUBCLASSES
        ]
        return Scene(
            origin=self._origin,
            terrain=self._terrain,
            region_forest=self._region_forest,
            forest=self._rasterize_forest(bounds, COVER_ZOOM, COVER_CELL_SIZE_M),
            water=self._rasterize(lakes + _select_strokes(waterways, WATERWAY_WIDTHS_M), bounds),
            roads=self._rasterize(_select_strokes(transportation, ROAD_WIDTHS_M), bounds),
            buildings=self._locate_buildings(compute_bounds(points, BUILDING_MARGIN_M)),
            lifts=[shapely.get_coordinates(part) for part in shapely.get_parts(lifts)],
        )

    def _locate_buildings(self, bounds: Bounds) -> FloatArray:
        features = self._read_features("building", bounds, BUILDING_ZOOM)
        footprints = shapely.get_parts([feature.geometry for feature in features])
        return shapely.get_coordinates(shapely.centroid(footprints))

    def _rasterize_forest(self, bounds: Bounds, z: int, cell_size_m: int) -> Raster:
        features = self._read_features("landcover", bounds, z)
        woods = [(item.geometry, 0) for item in features if item.properties.get("class") == "wood"]
        return self._rasterize(woods, bounds, cell_size_m)

    def _rasterize(
        self, strokes: list[Stroke], bounds: Bounds, cell_size_m: int = COVER_CELL_SIZE_M
    ) -> Raster:
        """Fill the polygons among `strokes`, and draw their lines at the given width in meters."""
        west, south, east, north = self._project_bounds(bounds)
        size = (round((east - west) / cell_size_m), round((north - south) / cell_size_m))
        image = Image.new("L", size)
        draw = ImageDraw.Draw(image)

        def convert_to_pixels(geometry: BaseGeometry) -> list[float]:
            offsets = (shapely.get_coordinates(geometry) - (west, north)) / cell_size_m
            return list((offsets * (1, -1)).ravel().tolist())

        parts = [(part, width) for item, width in strokes for part in shapely.get_parts(item)]
        # Larger polygons come first, so that their holes do not erase the polygons inside them.
        for part, width_m in sorted(parts, key=lambda stroke: -stroke[0].envelope.area):
            if isinstance(part, shapely.Polygon):
                draw.polygon(convert_to_pixels(part.exterior), fill=255)
                for hole in part.interiors:
                    draw.polygon(convert_to_pixels(hole), fill=0)
            elif isinstance(part, shapely.LineString):
                draw.line(convert_to_pixels(part), fill=255, width=width_m // cell_size_m)
        return Raster(np.asarray(image.filter(ImageFilter.BoxBlur(1))), west, south, east, north)

    def _project_bounds(self, bounds: Bounds) -> list[float]:
        return list(project_to_metres(np.reshape(bounds, (2, 2)), self._origin).ravel().tolist())

    def _read_features(self, layer_name: str, bounds: Bounds, z: int) -> list[MapFeature]:
        return [
            feature
            for address in iterate_tiles(bounds, z)
            for feature in self._read_cached_tile(layer_name, address)
        ]

    def _read_tile(self, layer_name: str, address: TileAddress) -> list[MapFeature]:
        """Return the tile's features with their geometry in scene meters."""
        # The inset keeps rounding from selecting the neighboring tiles as well.
        inset = np.array([0.001, 0.999])
        lon, lat = unproject_from_tile_space(address.x + inset, address.y + inset, address.z)
        with BaseMap(self._base_map_path) as base_map:
            bounds = Bounds(lon[0], lat[1], lon[1], lat[0])
            features = base_map.read_features(layer_name, bounds, address.z)
        geometries = shapely.transform(
            [feature.geometry for feature in features],
            lambda points: project_to_metres(points, self._origin),
        )
        return [
            MapFeature(feature.id, feature.properties, geometry)
            for feature, geometry in zip(features, geometries, strict=True)
        ]


def _select_strokes(features: Iterable[MapFeature], widths_m: dict[str, int]) -> list[Stroke]:
    return [
        (feature.geometry, widths_m[feature.properties["class"]])
        for feature in features
        if feature.properties.get("class") in widths_m
        and feature.properties.get("brunnel") != "tunnel"
    ]
