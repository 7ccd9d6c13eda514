import numpy as np
import pytest
import shapely

from kufe_server.importer.errors import RunFieldError
from kufe_server.importer.geodesy import project_to_metres
from kufe_server.importer.run_profile import compute_run_profile
from tests.support.terrain import (
    ORIGIN,
    compute_slope_height,
    create_elevation_model,
    locate_points,
)

SLOPE = create_elevation_model(compute_slope_height)
FALL_LINE = locate_points((0, 1000), (0, 0))


@pytest.mark.parametrize("line", [FALL_LINE, FALL_LINE[::-1]])
def test_orients_the_line_downhill(line):
    points = compute_run_profile(line, SLOPE).points

    assert points[[0, -1], 2] == pytest.approx([1120, 1000], abs=0.01)


def test_measures_the_length_along_the_line():
    line = locate_points((0, 800), (300, 400), (0, 0))

    assert compute_run_profile(line, SLOPE).length_m == pytest.approx(1000, abs=0.5)


def test_measures_average_and_maximum_gradient():
    level_then_steep = create_elevation_model(lambda _, north_m: 0.2 * np.clip(north_m, None, 1000))

    profile = compute_run_profile(locate_points((0, 2000), (0, 0)), level_then_steep)

    assert profile.average_gradient_percent == pytest.approx(10, abs=0.1)
    assert profile.max_gradient_percent == pytest.approx(20, abs=0.1)


def test_removes_the_climbs_that_trees_cause():
    def compute_forest_height(east_m, north_m):
        is_tree = (north_m % 200 > 80) & (north_m % 200 < 120)
        return compute_slope_height(east_m, north_m) + 20 * is_tree

    profile = compute_run_profile(FALL_LINE, create_elevation_model(compute_forest_height))

    assert (np.diff(profile.points[:, 2]) <= 0).all()
    assert profile.max_gradient_percent < 15


def test_simplifies_to_one_metre():
    north_m = np.arange(1000, -1, -1.0)
    curve_m = np.column_stack([50 * np.sin(north_m / 60), north_m])

    points = compute_run_profile(locate_points(*curve_m), SLOPE).points

    simplified_line = shapely.LineString(project_to_metres(points, ORIGIN))
    assert len(points) < 100
    assert shapely.distance(shapely.points(curve_m), simplified_line).max() <= 1.1


def test_keeps_a_change_of_gradient_on_a_straight_line():
    terrace = create_elevation_model(lambda _, north_m: 0.2 * np.clip(north_m, None, 500))

    points = compute_run_profile(FALL_LINE, terrace).points

    north_m = project_to_metres(points, ORIGIN)[:, 1]
    assert np.interp(250, north_m[::-1], points[::-1, 2]) == pytest.approx(50, abs=1.5)


@pytest.mark.parametrize(
    ("offsets_m", "message"),
    [
        ([(0, 20), (0, 0)], "the minimum is 50 m"),
        ([(0, 4000), (0, 0)], "has no data"),
        ([(0, 0), (0, 500), (300, 200), (0, 0)], "both ends are at 1000 m"),
    ],
)
def test_rejects_a_line_that_cannot_be_measured(offsets_m, message):
    with pytest.raises(RunFieldError, match=message):
        compute_run_profile(locate_points(*offsets_m), SLOPE)
