from collections.abc import Iterable
from datetime import UTC

from pydantic import Field

from kufe_server.models.region import RegionFields, RegionRecord
from kufe_server.models.run import RunFields, RunRecord
from kufe_server.schemas.base import ApiModel


class Position(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)


class GeometryPoint(Position):
    alt: float


class Horizon(Position):
    angles_deg: list[float] = Field(
        min_length=1,
        description="Elevation angles of the terrain at equal azimuth steps, "
        "clockwise from true north and starting at 0 degrees.",
    )


class Run(ApiModel, RunFields):
    start: Position = Field(description="The trailhead, which is the driving destination.")
    geometry: list[GeometryPoint] = Field(min_length=2, description="From top to bottom.")
    horizons: list[Horizon]
    image_urls: list[str] = Field(description="Relative to the server's address.")
    thumbnail_url: str


class Region(ApiModel, RegionFields):
    pass


class Catalog(ApiModel):
    version: str
    region: Region
    runs: list[Run]


def build_catalog(region: RegionRecord, runs: Iterable[RunRecord]) -> Catalog:
    return Catalog(
        version=region.catalog_version,
        region=Region.model_validate(dict(region)),
        runs=[_build_run(run) for run in runs],
    )


def _build_run(run: RunRecord) -> Run:
    derived_fields = {
        "image_urls": [f"/images/{key}" for key in run.image_keys],
        "thumbnail_url": f"/images/{run.thumbnail_key}",
        "updated_at": run.updated_at.astimezone(UTC),
    }
    return Run.model_validate(dict(run) | derived_fields)
