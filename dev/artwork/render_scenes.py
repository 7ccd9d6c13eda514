"""Renders the bundled mountain pictures from the sample region.

From the repository root: server/.venv/bin/python -m dev.artwork.render_scenes
"""

from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
from PIL import Image

from dev.sample_region.generate import BASE_MAP_FILE_NAME, ELEVATION_FILE_NAME, write_region
from dev.sample_region.layout import ORIGIN, RUN_PLANS
from dev.sample_region.region import generate_region
from kufe_server.importer.geodesy import FloatArray, unproject_from_metres
from kufe_server.importer.pictures.camera import Camera
from kufe_server.importer.pictures.framing import Layout, choose_cameras
from kufe_server.importer.pictures.panorama import render_landscape
from kufe_server.importer.pictures.run_line import draw_run_line
from kufe_server.importer.pictures.scene import Scene
from kufe_server.importer.pictures.scene_loader import SceneLoader

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
WELCOME_PATH = REPOSITORY_DIRECTORY / "src/assets/images/welcome.jpg"
CAMERA_SCENE_PATH = REPOSITORY_DIRECTORY / "dev/assets/mountain-scene.jpg"

RUN_ID = "firnauer-alm"
# A sheet covers the lower 45% of the welcome picture, and tall phones crop its sides.
WELCOME_LAYOUT = Layout(
    width=900, height=1200, max_line_width=0.42, line_top=0.23, line_bottom=0.5, skyline_top=0.13
)
# The camera's position, and a point in its view that extends the area drawn in detail.
CAMERA_SIGHT_LINE = np.array([[2400.0, -1200.0], [1875.0, -2280.0]])


def render_scenes() -> None:
    region = generate_region()
    points = region.run_lines[[plan.id for plan in RUN_PLANS].index(RUN_ID)]
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        write_region(region, directory)
        loader = SceneLoader(directory / ELEVATION_FILE_NAME, directory / BASE_MAP_FILE_NAME)
        scene = loader.load_scene(unproject_from_metres(points, ORIGIN))
        camera_scene = loader.load_scene(unproject_from_metres(CAMERA_SIGHT_LINE, ORIGIN))
    line = np.column_stack([points, scene.sample_altitudes(*points.T)])
    render_welcome_picture(scene, line).save(WELCOME_PATH, quality=74, optimize=True)
    render_camera_scene(camera_scene).save(CAMERA_SCENE_PATH, quality=80, optimize=True)


def render_welcome_picture(scene: Scene, line: FloatArray) -> Image.Image:
    camera, _ = choose_cameras(scene, line, WELCOME_LAYOUT)
    pixels = np.column_stack(camera.project_points(line)[:2])
    return draw_run_line(render_landscape(scene, camera, line), pixels, width_px=5.5)


def render_camera_scene(scene: Scene) -> Image.Image:
    """Return a view of several summits, with the field of view that the peak finder assumes.

    The peak finder's screenshot uses the same position and pose, so its labels meet the summits.
    """
    x, y = CAMERA_SIGHT_LINE[0]
    camera = Camera(
        x=x,
        y=y,
        z=float(scene.sample_altitudes(np.array(x), np.array(y))) + 40,
        azimuth_rad=float(np.radians(206)),
        subject_distance_m=1500,
        near_distance_m=200,
        width=900,
        height=1600,
        focal_length_px=1209,
        center_column=450,
        horizon_row=900,
    )
    return render_landscape(scene, camera, np.empty((0, 3)))


if __name__ == "__main__":
    render_scenes()
