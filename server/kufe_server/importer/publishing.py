"""Replacement of the served region by prepared content, in one transaction."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import URL

from kufe_server.content_hash import compute_content_hash
from kufe_server.database import Database
from kufe_server.models.peak import PeakRecord
from kufe_server.models.region import RegionRecord
from kufe_server.models.run import RunRecord
from kufe_server.models.tile import TileRecord
from kufe_server.repositories.catalog import find_region, list_runs
from kufe_server.repositories.publication import (
    acquire_import_lock,
    delete_other_images,
    insert_images,
    replace_rows,
)
from kufe_server.schemas.base import ApiModel
from kufe_server.schemas.catalog import build_catalog
from kufe_server.schemas.peaks import build_peak_list


@dataclass(frozen=True)
class RegionContent:
    """The `catalog_version` and `peaks_version` of `region` are empty until it is published."""

    region: RegionRecord
    runs: list[RunRecord]
    peaks: list[PeakRecord]
    images_by_key: dict[str, bytes]
    tiles: list[TileRecord]
    undated_run_ids: frozenset[str] = frozenset()


async def publish_region(url: URL, content: RegionContent) -> str:
    """Store `content` and return its catalog version. Readers see all of it or none of it."""
    async with Database(url) as database, database.open_transaction() as session:
        await acquire_import_lock(session)
        previous_region = await find_region(session)
        previous_runs = await list_runs(session)
        session.expunge_all()

        _restore_dates_of_unchanged_runs(content, previous_runs)
        region = _assign_versions(content)
        await replace_rows(session, RegionRecord, [region])
        await replace_rows(session, RunRecord, content.runs)
        await replace_rows(session, PeakRecord, content.peaks)
        await insert_images(session, content.images_by_key)
        if previous_region is None or previous_region.tileset_version != region.tileset_version:
            await replace_rows(session, TileRecord, content.tiles)

        # Cached catalogs still refer to the previous pictures. Repeating an import keeps them.
        if previous_region and previous_region.catalog_version != region.catalog_version:
            previous_keys = [
                key for run in previous_runs for key in [*run.image_keys, run.thumbnail_key]
            ]
            await delete_other_images(session, [*content.images_by_key, *previous_keys])
    return region.catalog_version


def _restore_dates_of_unchanged_runs(
    content: RegionContent, previous_runs: Sequence[RunRecord]
) -> None:
    previous_runs_by_id = {run.id: run for run in previous_runs}
    for run in content.runs:
        previous_run = previous_runs_by_id.get(run.id)
        if run.id not in content.undated_run_ids or previous_run is None:
            continue
        if run.model_dump(exclude={"updated_at"}) == previous_run.model_dump(
            exclude={"updated_at"}
        ):
            run.updated_at = previous_run.updated_at


def _assign_versions(content: RegionContent) -> RegionRecord:
    catalog = build_catalog(content.region, sorted(content.runs, key=lambda run: run.id))
    peak_list = build_peak_list("", sorted(content.peaks, key=lambda peak: peak.id))
    versions = {
        "catalog_version": _hash_document(catalog),
        "peaks_version": _hash_document(peak_list),
    }
    return RegionRecord.model_validate(content.region, update=versions)


def _hash_document(document: ApiModel) -> str:
    return compute_content_hash(document.model_dump_json().encode())
