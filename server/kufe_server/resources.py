"""The objects that live as long as the application, and the dependency that provides them."""

from typing import Annotated

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from kufe_server.config import Settings
from kufe_server.database import Database
from kufe_server.document_cache import DocumentCache
from kufe_server.models.region import RegionRecord
from kufe_server.repositories.catalog import list_peaks, list_runs
from kufe_server.schemas.catalog import Catalog, build_catalog
from kufe_server.schemas.peaks import PeakList, build_peak_list
from kufe_server.tile_cache import TileCache


async def load_catalog(session: AsyncSession, region: RegionRecord) -> Catalog:
    return build_catalog(region, await list_runs(session))


async def load_peak_list(session: AsyncSession, region: RegionRecord) -> PeakList:
    return build_peak_list(region.peaks_version, await list_peaks(session))


class Resources:
    def __init__(self, settings: Settings, database: Database) -> None:
        self.settings = settings
        self.database = database
        self.catalog = DocumentCache(database, lambda region: region.catalog_version, load_catalog)
        self.peaks = DocumentCache(database, lambda region: region.peaks_version, load_peak_list)
        self.tiles = TileCache(database, settings.tile_cache_megabytes * 1_000_000)


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.state.resources
    return resources


ResourcesDependency = Annotated[Resources, Depends(get_resources)]
