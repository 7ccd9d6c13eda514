"""Forest, rock and glaciers."""

from collections.abc import Iterator

import contourpy
import numpy as np
import shapely

from dev.sample_region import grid
from dev.sample_region.features import Feature, Properties
from dev.sample_region.terrain import GRID_SIZE, Terrain
from kufe_server.importer.geodesy import FloatArray

TREE_LINE_M = 1800
MIN_POLYGON_AREA_M2 = 5000


def create_land_cover(
    terrain: Terrain, clearings: FloatArray, generator: np.random.Generator
) -> Iterator[Feature]:
    """Yield the `landcover` layer. No forest grows around the (x, y) rows of `clearings`."""
    altitudes = terrain.altitudes
    slopes = grid.compute_slopes(altitudes)
    fine_noise = grid.create_noise(generator, GRID_SIZE, 600)
    pasture_noise = grid.create_noise(generator, GRID_SIZE, 1300)
    concavity = grid.blur_grid(altitudes, 130) - altitudes
    # Each condition is positive where it allows forest.
    conditions = [
        (TREE_LINE_M - altitudes - 5 * concavity) / 70 + 0.8 * fine_noise,
        (terrain.floor_distances - 50) / 60 + fine_noise - 0.5 * pasture_noise,
        0.3 + 1.3 * slopes - pasture_noise + 0.3 * fine_noise,
        (grid.measure_distances(clearings, GRID_SIZE) - 65) / 25 + 0.8 * fine_noise,
    ]
    copses = np.minimum(fine_noise - 1.15, np.minimum(conditions[0], conditions[3]))
    forest = np.maximum(np.min(conditions, axis=0), copses)
    rock = np.minimum((slopes - 0.95) * 5, (altitudes - 2150) / 100)
    ice = np.minimum((altitudes - 2750) / 100, (0.85 - grid.blur_grid(slopes, 90)) * 8)
    yield from _trace_polygons(forest, 7, {"class": "wood", "subclass": "forest"})
    yield from _trace_polygons(rock, 11, {"class": "rock", "subclass": "bare_rock"})
    yield from _trace_polygons(ice, 9, {"class": "ice", "subclass": "glacier"})


def _trace_polygons(field: FloatArray, min_zoom: int, properties: Properties) -> Iterator[Feature]:
    """Yield the areas where `field` is positive."""
    centers = grid.get_cell_centers(GRID_SIZE)
    contours = contourpy.contour_generator(
        centers[..., 0], centers[..., 1], grid.blur_grid(field, 20), fill_type="OuterOffset"
    )
    for points, offsets in zip(*contours.filled(0, np.inf), strict=True):
        outline, *holes = (shapely.Polygon(ring) for ring in np.split(points, offsets[1:-1]))
        if outline.area > MIN_POLYGON_AREA_M2:
            large_holes = [hole.exterior for hole in holes if hole.area > MIN_POLYGON_AREA_M2]
            polygon = shapely.Polygon(outline.exterior, large_holes).simplify(2)
            yield Feature("landcover", min_zoom, polygon, properties)
