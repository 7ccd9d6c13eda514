"""Queries for the region, its runs and its peaks."""

from collections.abc import Sequence

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kufe_server.models.peak import PeakRecord
from kufe_server.models.region import RegionRecord
from kufe_server.models.run import RunRecord


class NoRegionError(Exception):
    def __init__(self) -> None:
        super().__init__("No region is loaded; run kufe-admin import-region.")


async def find_region(session: AsyncSession) -> RegionRecord | None:
    return (await session.exec(select(RegionRecord))).one_or_none()


async def get_region(session: AsyncSession) -> RegionRecord:
    region = await find_region(session)
    if region is None:
        raise NoRegionError
    return region


async def list_runs(session: AsyncSession) -> Sequence[RunRecord]:
    return (await session.exec(select(RunRecord).order_by(RunRecord.id))).all()


async def list_peaks(session: AsyncSession) -> Sequence[PeakRecord]:
    return (await session.exec(select(PeakRecord).order_by(PeakRecord.id))).all()
