"""A base map feature in the OpenMapTiles schema."""

from dataclasses import dataclass

from shapely.geometry.base import BaseGeometry

Properties = dict[str, str | int]


@dataclass(frozen=True)
class Feature:
    """`geometry` is in meters from the origin. Tiles hold the feature from `min_zoom` on."""

    layer_name: str
    min_zoom: int
    geometry: BaseGeometry
    properties: Properties


def create_name_properties(name: str) -> Properties:
    return {"name": name, "name:latin": name, "name_de": name, "name_en": name}
