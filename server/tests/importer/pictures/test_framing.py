from dataclasses import replace

import numpy as np
import pytest

from kufe_server.importer.pictures.framing import Layout, choose_cameras, measure_hidden_fraction


@pytest.fixture(scope="module")
def scene(scene_loader, create_zigzag):
    return scene_loader.load_scene(create_zigzag())


@pytest.fixture(scope="module")
def line(scene, create_zigzag):
    return scene.convert_coordinates(create_zigzag())


@pytest.fixture(scope="module")
def cameras(scene, line):
    return choose_cameras(scene, line, Layout())


def test_valley_camera_looks_uphill(cameras):
    assert abs(np.degrees(cameras[0].azimuth_rad)) <= 50


def test_side_camera_turns_away_from_valley_camera(cameras):
    assert abs(np.degrees(cameras[1].azimuth_rad - cameras[0].azimuth_rad)) > 29


def test_line_stays_clear_of_the_edges_that_the_app_crops(cameras, line):
    for camera in cameras:
        columns, rows, _ = camera.project_points(line)

        assert 200 < columns.min() < columns.max() < 1000
        assert 225 < rows.min() < rows.max() < 810


def test_cameras_see_the_line_over_the_opposite_ridge(scene, cameras, line):
    assert [measure_hidden_fraction(scene, camera, line) for camera in cameras] == [0, 0]


def test_opposite_ridge_hides_the_line_from_a_low_camera(scene, cameras, line):
    low_camera = replace(cameras[0], x=0.0, y=-3800.0, z=950.0)

    assert measure_hidden_fraction(scene, low_camera, line) == 1


def test_frames_a_line_of_a_few_meters(scene, line):
    short_line = np.array([line[0], line[0] + (0, -3, -1)])

    camera, _ = choose_cameras(scene, short_line, Layout())

    columns, rows, _ = camera.project_points(short_line)
    assert columns == pytest.approx(600, abs=10)
    assert 225 < rows.min() <= rows.max() < 810
