from io import BytesIO

from PIL import Image

from kufe_server.importer.geodesy import TileAddress
from kufe_server.importer.tiles.terrain import encode_terrain_tile
from tests.support.terrain import compute_slope_height, create_elevation_model


def test_is_level_far_outside_the_elevation_model():
    slope = create_elevation_model(compute_slope_height)

    tile = Image.open(BytesIO(encode_terrain_tile(slope, TileAddress(12, 2175, 1440))))

    assert len(tile.getcolors(256 * 256)) == 1
