"""Reading of GeoJSON features and their line geometry."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
import shapely
from pydantic import BaseModel, ValidationError
from rasterio.crs import CRS
from rasterio.errors import CRSError
from rasterio.warp import transform
from shapely.errors import ShapelyError

from kufe_server.importer.elevation_model import WGS84_EPSG
from kufe_server.importer.errors import RegionError, RunFieldError
from kufe_server.importer.geodesy import FloatArray

WGS84 = CRS.from_epsg(WGS84_EPSG)


class Feature(BaseModel):
    properties: dict[str, Any] | None = None
    geometry: dict[str, Any] | None = None


class NamedCrs(BaseModel):
    properties: dict[str, str]


class FeatureCollection(BaseModel):
    features: list[Feature]
    # RFC 7946 removed this member, but GIS exports still write it.
    crs: NamedCrs | None = None


@dataclass(frozen=True)
class RunFeatures:
    features: list[Feature]
    crs: CRS


def read_run_features(path: Path) -> RunFeatures:
    try:
        collection = FeatureCollection.model_validate(json.loads(path.read_bytes()))
        crs = (
            CRS.from_string(collection.crs.properties.get("name", "")) if collection.crs else WGS84
        )
    except ValidationError as error:
        fault = error.errors()[0]
        field = ".".join(map(str, fault["loc"]))
        message = f"{path}: not a GeoJSON FeatureCollection (field {field}: {fault['msg']})"
        raise RegionError(message) from error
    except CRSError as error:
        raise RegionError(f"{path}: field crs: {error}") from error
    except ValueError as error:
        raise RegionError(f"{path}: not valid UTF-8 JSON ({error})") from error
    return RunFeatures(collection.features, crs)


def parse_line(feature: Feature, crs: CRS) -> FloatArray:
    """Return the (lon, lat) rows of a LineString, or of a MultiLineString whose parts connect."""
    if feature.geometry is None:
        raise RunFieldError("geometry", "missing")
    try:
        geometry = shapely.from_geojson(json.dumps(feature.geometry))
    except ShapelyError as error:
        raise RunFieldError("geometry", f"invalid ({str(error).strip()})") from error
    if isinstance(geometry, shapely.MultiLineString):
        geometry = shapely.line_merge(geometry)
    if not isinstance(geometry, shapely.LineString) or geometry.length == 0:
        raise RunFieldError("geometry", f"expected one connected line, not {geometry.wkt[:40]}")

    points = shapely.get_coordinates(shapely.remove_repeated_points(geometry))
    if crs != WGS84:
        points = np.column_stack(transform(crs, WGS84, points[:, 0], points[:, 1]))
    if (np.abs(points) > (180, 90)).any():
        raise RunFieldError("geometry", "expected WGS 84 longitudes and latitudes, or a crs member")
    return points
