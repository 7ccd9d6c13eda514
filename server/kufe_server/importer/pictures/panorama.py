"""Composes one run's pictures."""

from dataclasses import dataclass
from io import BytesIO

import numpy as np
import shapely
from PIL import Image

from kufe_server.importer.pictures.arrays import FloatArray
from kufe_server.importer.pictures.camera import Camera
from kufe_server.importer.pictures.framing import Layout, choose_cameras
from kufe_server.importer.pictures.ground import paint_ground
from kufe_server.importer.pictures.lifts import draw_lifts
from kufe_server.importer.pictures.run_line import draw_run_line
from kufe_server.importer.pictures.scene import Scene
from kufe_server.importer.pictures.sprite_layer import draw_sprites
from kufe_server.importer.pictures.sprite_placement import place_sprites
from kufe_server.importer.pictures.surface import project_surface

LINE_WIDTH_PX = 7
VIEW_QUALITY = 74
THUMBNAIL_SIZE_PX = 288
THUMBNAIL_LINE_WIDTH_PX = 5.5
MAX_THUMBNAIL_BYTES = 24_000


@dataclass(frozen=True)
class RunPictures:
    """JPEG files: `views` from the valley and from the side, and a square `thumbnail`."""

    views: list[bytes]
    thumbnail: bytes


def render_pictures(scene: Scene, coordinates: FloatArray) -> RunPictures:
    """Render the run whose `coordinates` are (lon, lat, alt) rows from top to bottom."""
    line = scene.convert_coordinates(coordinates)
    cameras = choose_cameras(scene, line, Layout())
    landscapes = [render_landscape(scene, camera, line) for camera in cameras]
    line_pixels = [np.column_stack(camera.project_points(line)[:2]) for camera in cameras]
    views = [
        _encode_jpeg(draw_run_line(landscape, pixels, LINE_WIDTH_PX), VIEW_QUALITY)
        for landscape, pixels in zip(landscapes, line_pixels, strict=True)
    ]
    return RunPictures(views, _create_thumbnail(landscapes[0], line_pixels[0]))


def render_landscape(scene: Scene, camera: Camera, line: FloatArray) -> Image.Image:
    """Render the view without a run line. Trees keep clear of `line`, which may have no rows."""
    surface = project_surface(scene, camera)
    picture = paint_ground(scene, surface)
    corridor = shapely.get_coordinates(shapely.segmentize(shapely.LineString(line), 10))
    sprite_layer = draw_sprites(surface, place_sprites(scene, camera, corridor))
    picture.paste(sprite_layer, mask=sprite_layer)
    draw_lifts(picture, scene, surface)
    return picture


def _create_thumbnail(landscape: Image.Image, line_pixels: FloatArray) -> bytes:
    line_size = float(np.ptp(line_pixels, axis=0).max())
    crop_size = min(max(line_size * 1.4, 420), landscape.height)
    center = (line_pixels.min(axis=0) + line_pixels.max(axis=0)) / 2
    origin = np.clip(center - crop_size / 2, 0, np.array(landscape.size) - crop_size)
    left, top = origin
    background = landscape.resize(
        (THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX),
        Image.Resampling.BICUBIC,
        box=(left, top, left + crop_size, top + crop_size),
    )
    pixels = (line_pixels - origin) * THUMBNAIL_SIZE_PX / crop_size
    thumbnail = draw_run_line(background, pixels, THUMBNAIL_LINE_WIDTH_PX)
    candidates = (_encode_jpeg(thumbnail, quality) for quality in range(85, 0, -5))
    return next(jpeg for jpeg in candidates if len(jpeg) <= MAX_THUMBNAIL_BYTES)


def _encode_jpeg(picture: Image.Image, quality: int) -> bytes:
    buffer = BytesIO()
    # Without chroma subsampling, the run line keeps clean edges.
    picture.save(buffer, "JPEG", quality=quality, optimize=True, subsampling="4:4:4")
    return buffer.getvalue()
