from io import BytesIO
from unittest.mock import Mock

import numpy as np
import pytest
from PIL import Image

from kufe_server.importer.pictures import render_run_pictures
from kufe_server.importer.pictures.panorama import render_pictures


def decode_pixels(jpeg):
    return np.asarray(Image.open(BytesIO(jpeg), formats=["JPEG"]), dtype=int)


def find_run_pixels(jpeg):
    return np.abs(decode_pixels(jpeg) - (255, 84, 46)).max(axis=-1) < 40


@pytest.fixture(scope="module")
def lines(create_zigzag):
    """A run in the north-eastern corner of the region, then one in its center."""
    return [create_zigzag(center_lon=10.096, finish_lat=46.087), create_zigzag()]


@pytest.fixture(scope="module")
def on_progress():
    return Mock()


@pytest.fixture(scope="module")
def pictures(slope_paths, lines, on_progress):
    return render_run_pictures(*slope_paths, lines, on_progress)


def test_renders_two_views_of_1200_by_900(pictures):
    assert [decode_pixels(view).shape for view in pictures[1].views] == [(900, 1200, 3)] * 2


def test_thumbnail_of_dense_forest_is_under_25_kb(pictures):
    assert len(pictures[1].thumbnail) < 25_000


def test_thumbnail_is_a_square_filled_by_the_whole_line(pictures):
    is_run = find_run_pixels(pictures[1].thumbnail)

    assert is_run.shape == (288, 288)
    assert np.ptp(np.argwhere(is_run), axis=0).max() > 288 / 2
    assert is_run[10:-10, 10:-10].sum() == is_run.sum()


def test_draws_trees_in_the_forest(pictures):
    foreground = decode_pixels(pictures[1].views[0])[450:]

    assert np.mean(foreground.max(axis=-1) < 140) > 0.1


def test_draws_blue_sky_above_the_terrain(pictures):
    red, _, blue = np.median(decode_pixels(pictures[1].views[0])[0], axis=0)

    assert blue - red > 120


def test_draws_a_run_in_the_corner_of_the_region(pictures):
    assert all(find_run_pixels(view).sum() > 2000 for view in pictures[0].views)


def test_pool_returns_the_bytes_of_a_direct_rendering_in_input_order(pictures, lines, scene_loader):
    assert pictures[1] == render_pictures(scene_loader.load_scene(lines[1]), lines[1])


@pytest.mark.usefixtures("pictures")
def test_reports_progress_once_per_run(on_progress):
    assert on_progress.call_count == 2


def test_renders_nothing_without_runs(slope_paths):
    assert render_run_pictures(*slope_paths, [], Mock()) == []
