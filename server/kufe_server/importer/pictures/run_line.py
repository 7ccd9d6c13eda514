"""Draws the cased run line and its end markers."""

import numpy as np
import shapely
from PIL import Image, ImageDraw, ImageFilter

from kufe_server.importer.pictures.arrays import FloatArray

RUN_COLOR = "#FF542E"
CASING_COLOR = "#FFFFFF"
FINISH_COLOR = "#12161F"
SHADOW_COLOR = "#14244A"
SUPERSAMPLING = 3
CASING_RATIO = 1.85
MARKER_RATIO = 3.3


def draw_run_line(background: Image.Image, pixels: FloatArray, width_px: float) -> Image.Image:
    """Return a copy of `background` with the line through `pixels`, (column, row) from the top."""
    margin_px = 4 * width_px
    origin = np.floor(pixels.min(axis=0) - margin_px).astype(int)
    size = np.ceil(pixels.max(axis=0) + margin_px).astype(int) - origin
    path = shapely.LineString((pixels - origin) * SUPERSAMPLING).simplify(SUPERSAMPLING * 0.6)
    points = [(x, y) for x, y in path.coords]
    width = width_px * SUPERSAMPLING

    layer = Image.new("RGBA", (size[0] * SUPERSAMPLING, size[1] * SUPERSAMPLING))
    draw = ImageDraw.Draw(layer)
    for color, stroke_width in ((CASING_COLOR, width * CASING_RATIO), (RUN_COLOR, width)):
        draw.line(points, fill=color, width=round(stroke_width))
        for point in points:
            draw.circle(point, stroke_width / 2 - 0.5, fill=color)
    for point, color in ((points[-1], FINISH_COLOR), (points[0], RUN_COLOR)):
        draw.circle(point, width * (MARKER_RATIO + 1) / 2, fill=CASING_COLOR)
        draw.circle(point, width * (MARKER_RATIO - 0.2) / 2, fill=color)
    layer = layer.reduce(SUPERSAMPLING)

    shadow = layer.getchannel("A").filter(ImageFilter.GaussianBlur(width_px * 0.6))
    left, top = int(origin[0]), int(origin[1])
    picture = background.copy()
    picture.paste(SHADOW_COLOR, (left, top + round(width_px / 2)), shadow.point(lambda a: a * 0.5))
    picture.paste(layer, (left, top), layer)
    return picture
