import numpy as np
import pytest

from kufe_server.importer.horizons import compute_horizon
from tests.support.terrain import ORIGIN, create_elevation_model


def compute_origin_horizon(compute_height_m, **grid):
    return compute_horizon(create_elevation_model(compute_height_m, **grid), np.array(ORIGIN))


def test_is_level_on_a_plain():
    assert not compute_origin_horizon(lambda *_: 1000).any()


def test_follows_the_cosine_law_on_an_inclined_plane():
    angles_deg = compute_origin_horizon(lambda east_m, _: 0.5 * east_m)

    azimuths = np.linspace(0, 2 * np.pi, len(angles_deg), endpoint=False)
    expected_deg = np.degrees(np.arctan(0.5 * np.sin(azimuths))).clip(0)
    assert angles_deg == pytest.approx(expected_deg, abs=0.1)


def test_sees_a_wall_in_the_south_only_in_the_south():
    angles_deg = compute_origin_horizon(lambda _, north_m: 1000 * (north_m < -2000))

    assert angles_deg[len(angles_deg) // 2] == pytest.approx(26.57, abs=0.3)
    assert angles_deg[0] == 0


def test_lowers_distant_terrain_by_the_curvature_of_the_earth():
    angles_deg = compute_origin_horizon(
        lambda _, north_m: 502 * (north_m > 25_000), radius_m=30_000, cell_size_m=100
    )

    # 500 m at 25 km subtend 1.146 degrees; curvature less refraction hides 43 m of them.
    assert angles_deg[0] == pytest.approx(1.047, abs=0.02)


def test_ignores_trees_beside_the_run():
    def compute_clearing_height(east_m, north_m):
        distance_m = np.hypot(east_m, north_m)
        return 25 * ((distance_m > 25) & (distance_m < 90))

    assert not compute_origin_horizon(compute_clearing_height).any()
