"""The shapes of conifers and chalets, as pixels that each name a material."""

from enum import IntEnum
from functools import cache

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw


class Material(IntEnum):
    NONE = 0
    LIT_NEEDLES = 1
    SHADED_NEEDLES = 2
    LIT_SNOW = 3
    SHADED_SNOW = 4
    LIT_WALL = 5
    SHADED_WALL = 6
    TIMBER = 7
    CAST_SHADOW = 8


class Shape(IntEnum):
    CONIFER = 0
    SNOWY_CONIFER = 1
    CHALET = 2


# RGBA in shadow and in full sun, in the order of Material.
MATERIAL_COLORS = np.array(
    [
        [(0, 0, 0, 0), (0, 0, 0, 0)],
        [(50, 78, 122, 255), (84, 124, 134, 255)],
        [(32, 52, 96, 255), (38, 68, 98, 255)],
        [(124, 152, 206, 255), (246, 249, 255, 255)],
        [(76, 104, 162, 255), (136, 162, 204, 255)],
        [(150, 146, 172, 255), (244, 218, 180, 255)],
        [(84, 80, 112, 255), (146, 116, 110, 255)],
        [(66, 54, 76, 255), (126, 84, 64, 255)],
        [(84, 112, 180, 25), (84, 112, 184, 105)],
    ],
    dtype=np.float32,
)

# Vertices are in sprite heights from the foot: x away from the sun, y upwards.
Polygon = tuple[Material, list[tuple[float, float]]]

CHALET_POLYGONS: list[Polygon] = [
    (Material.CAST_SHADOW, [(0, -0.05), (1.3, 0.02), (1.45, 0.25), (0.6, 0.3)]),
    (Material.LIT_WALL, [(-0.7, 0.05), (0.1, -0.05), (0.1, 0.45), (-0.7, 0.5)]),
    (Material.SHADED_WALL, [(0.1, -0.05), (0.75, 0.15), (0.75, 0.6), (0.1, 0.45)]),
    (Material.TIMBER, [(-0.72, 0.33), (0.1, 0.26), (0.1, 0.5), (-0.3, 0.8), (-0.72, 0.55)]),
    (Material.SHADED_SNOW, [(-0.85, 0.5), (-0.3, 0.78), (0.38, 1), (-0.35, 0.9)]),
    (Material.LIT_SNOW, [(-0.32, 0.8), (0.18, 0.42), (0.88, 0.6), (0.38, 1)]),
]

# The base height, tip height and half width of each tier of branches, from the lowest.
CONIFER_TIERS = ((0.03, 0.58, 0.25), (0.3, 0.8, 0.19), (0.57, 1.0, 0.125))


@cache
def rasterize_shape(
    shape: Shape, height_px: int
) -> tuple[NDArray[np.intp], NDArray[np.intp], NDArray[np.uint8]]:
    """Return the row offsets, column offsets and materials of the pixels, relative to the foot."""
    polygons = CHALET_POLYGONS if shape is Shape.CHALET else _create_conifer_polygons(shape)
    scale = 4
    image = Image.new("L", (3 * height_px * scale, 2 * height_px * scale))
    draw = ImageDraw.Draw(image)
    for material, vertices in polygons:
        points = [((1 + x) * height_px * scale, (1 - y) * height_px * scale) for x, y in vertices]
        draw.polygon(points, fill=int(material))
    materials = np.asarray(image)[scale // 2 :: scale, scale // 2 :: scale]
    rows, columns = np.nonzero(materials)
    return rows - height_px, columns - height_px, materials[rows, columns]


def _create_conifer_polygons(shape: Shape) -> list[Polygon]:
    snow_fraction = 0.78 if shape is Shape.SNOWY_CONIFER else 0.4
    polygons: list[Polygon] = [(Material.CAST_SHADOW, [(0, 0.1), (0.85, 0.1), (0, -0.07)])]
    for base, tip, half_width in CONIFER_TIERS:
        snow_base = tip - (tip - base) * snow_fraction
        snow_width = half_width * snow_fraction
        polygons += [
            (Material.LIT_NEEDLES, [(0, tip), (-half_width, base), (0, base - 0.03)]),
            (Material.SHADED_NEEDLES, [(0, tip), (half_width, base), (0, base - 0.03)]),
            (Material.LIT_SNOW, [(0, tip), (-snow_width, snow_base), (0, snow_base + 0.05)]),
            (Material.SHADED_SNOW, [(0, tip), (snow_width, snow_base), (0, snow_base + 0.1)]),
        ]
    return polygons
