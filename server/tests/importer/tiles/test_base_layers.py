import mapbox_vector_tile

from kufe_server.importer.base_map import BaseMap
from kufe_server.importer.geodesy import TileAddress
from kufe_server.importer.tiles.base_layers import encode_base_layers
from tests.support.region_files import create_map_feature, write_base_map


def decode_base_layers(directory, *map_features):
    write_base_map(directory / "map.mbtiles", map_features)
    with BaseMap(directory / "map.mbtiles") as base_map:
        return mapbox_vector_tile.decode(encode_base_layers(base_map, TileAddress(14, 8692, 5762)))


def test_keeps_every_property_except_names_in_other_languages(tmp_path):
    properties = {"name": "Innsbruck", "name:de": "Innsbruck", "rank": 7}
    city = create_map_feature("place", [(0, 0)], **{"name:it": "Isprucco"} | properties)

    [feature] = decode_base_layers(tmp_path, city)["place"]["features"]

    assert feature["properties"] == properties


def test_omits_house_numbers(tmp_path):
    features = [create_map_feature(layer, [(0, 0)]) for layer in ("housenumber", "poi")]

    assert list(decode_base_layers(tmp_path, *features)) == ["poi"]
