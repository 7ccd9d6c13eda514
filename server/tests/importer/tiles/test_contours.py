import mapbox_vector_tile
import numpy as np
import pytest
import shapely

from kufe_server.importer.geodesy import TileAddress, unproject_from_tile_space
from kufe_server.importer.tiles.contours import TILE_EXTENT, encode_contour_layer
from tests.support.terrain import compute_slope_height, create_elevation_model

SLOPE = create_elevation_model(compute_slope_height)
HILLS = create_elevation_model(
    lambda east_m, north_m: 1000 + 150 * np.sin(east_m / 300) * np.cos(north_m / 400)
)
ADDRESS = TileAddress(14, 8692, 5762)


def decode_contours(model, address):
    tile = encode_contour_layer(model, address)
    layer = mapbox_vector_tile.decode(tile, default_options={"y_coord_down": True})["contour"]
    return [
        (
            feature["properties"],
            shapely.get_coordinates(shapely.geometry.shape(feature["geometry"])),
        )
        for feature in layer["features"]
    ]


def find_edge_crossings(address, edge_x):
    return {
        (properties["ele"], y)
        for properties, points in decode_contours(HILLS, address)
        for x, y in points
        if x == edge_x
    }


def test_draws_a_line_every_20_m():
    levels_m = [properties["ele"] for properties, _ in decode_contours(SLOPE, ADDRESS)]

    assert set(np.diff(levels_m)) == {20}


def test_marks_every_100_m_as_an_index_line():
    indices = {
        properties["ele"]: properties["index"] for properties, _ in decode_contours(HILLS, ADDRESS)
    }

    assert [level_m for level_m, index in indices.items() if index == 1] == [900, 1000, 1100]


def test_places_each_line_at_its_altitude():
    for properties, points in decode_contours(HILLS, ADDRESS):
        x, y = (points / TILE_EXTENT + (ADDRESS.x, ADDRESS.y)).T
        heights_m = HILLS.sample_elevation(*unproject_from_tile_space(x, y, ADDRESS.z))
        assert heights_m == pytest.approx(properties["ele"], abs=1)


def test_continues_every_line_in_the_neighboring_tile():
    crossings = find_edge_crossings(ADDRESS, TILE_EXTENT)

    assert len(crossings) > 5
    assert crossings == find_edge_crossings(ADDRESS._replace(x=ADDRESS.x + 1), 0)


def test_draws_nothing_on_a_lake_at_a_contour_level():
    assert encode_contour_layer(create_elevation_model(lambda *_: 1000), ADDRESS) == b""


def test_draws_nothing_outside_the_elevation_model():
    assert encode_contour_layer(SLOPE, ADDRESS._replace(x=ADDRESS.x + 5)) == b""
