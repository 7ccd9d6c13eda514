"""Draws the cables and towers of aerial lifts."""

import numpy as np
import shapely
from numpy.typing import NDArray
from PIL import Image, ImageDraw

from kufe_server.importer.pictures.arrays import FloatArray
from kufe_server.importer.pictures.scene import Scene
from kufe_server.importer.pictures.sprite_placement import get_tree_height_m
from kufe_server.importer.pictures.surface import Surface

LIFT_COLOR = "#1C2436"
TOWER_SPACING_RATIO = 7
MAX_DISTANCE_RATIO = 1.8
SUPERSAMPLING = 3


def draw_lifts(picture: Image.Image, scene: Scene, surface: Surface) -> None:
    """Draw onto `picture` each span whose two towers are near the subject and not hidden."""
    camera = surface.camera
    tower_height_m = 0.9 * get_tree_height_m(camera)
    mask = Image.new("L", (camera.width * SUPERSAMPLING, camera.height * SUPERSAMPLING))
    draw = ImageDraw.Draw(mask)
    for lift in scene.lifts:
        towers = shapely.segmentize(shapely.LineString(lift), TOWER_SPACING_RATIO * tower_height_m)
        x, y = shapely.get_coordinates(towers).T
        tower_tops = np.column_stack([x, y, scene.sample_altitudes(x, y) + tower_height_m])
        columns, rows, depth = camera.project_points(tower_tops)
        is_visible = _test_visibility(surface, columns, rows, depth - 2 * tower_height_m)
        tops = np.column_stack([columns, rows]) * SUPERSAMPLING
        heights = tower_height_m * camera.focal_length_px / depth * SUPERSAMPLING
        for index in np.flatnonzero(is_visible[:-1] & is_visible[1:]):
            draw.line(tops[index : index + 2].ravel().tolist(), fill=230, width=5)
            for end in (index, index + 1):
                (column, row), height = tops[end], heights[end]
                draw.line([column, row, column, row + height], fill=230, width=5)
                draw.line([column - height / 5, row, column + height / 5, row], fill=230, width=5)
    picture.paste(LIFT_COLOR, mask=mask.reduce(SUPERSAMPLING))


def _test_visibility(
    surface: Surface, columns: FloatArray, rows: FloatArray, depth: FloatArray
) -> NDArray[np.bool_]:
    camera = surface.camera
    is_in_range = (depth > 2 * camera.near_distance_m) & (
        depth < MAX_DISTANCE_RATIO * camera.subject_distance_m
    )
    return is_in_range & (depth < surface.get_terrain_depth(columns, rows))
