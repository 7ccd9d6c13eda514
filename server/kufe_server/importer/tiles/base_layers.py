"""The OpenMapTiles layers of a vector tile, without the parts that the app never draws."""

from mapbox_vector_tile.Mapbox import vector_tile_pb2

from kufe_server.importer.base_map import BaseMap
from kufe_server.importer.geodesy import TileAddress

OMITTED_LAYERS = frozenset({"contour", "housenumber"})
RETAINED_TRANSLATIONS = frozenset({"name:de", "name:en", "name:latin"})


def encode_base_layers(base_map: BaseMap, address: TileAddress) -> bytes:
    """Return the tile without house numbers and without names in other languages."""
    layers = [
        layer for layer in base_map.read_tile(address).layers if layer.name not in OMITTED_LAYERS
    ]
    for layer in layers:
        omitted_key_indices = {
            index
            for index, key in enumerate(layer.keys)
            if key.startswith("name:") and key not in RETAINED_TRANSLATIONS
        }
        if omitted_key_indices:
            _remove_properties(layer, omitted_key_indices)
    tile: bytes = vector_tile_pb2.tile(layers=layers).SerializeToString()
    return tile


def _remove_properties(layer: vector_tile_pb2.tile.layer, omitted_key_indices: set[int]) -> None:
    """Edit the layer's tables in place. Decoding and encoding its geometry would take minutes."""
    new_key_indices: dict[int, int] = {}
    new_value_indices: dict[int, int] = {}
    for feature in layer.features:
        tags = []
        for key_index, value_index in zip(feature.tags[::2], feature.tags[1::2], strict=True):
            if key_index not in omitted_key_indices:
                tags.append(new_key_indices.setdefault(key_index, len(new_key_indices)))
                tags.append(new_value_indices.setdefault(value_index, len(new_value_indices)))
        feature.tags[:] = tags

    layer.keys[:] = [layer.keys[index] for index in new_key_indices]
    values = [layer.values[index] for index in new_value_indices]
    layer.ClearField("values")
    layer.values.extend(values)
