"""The steps of an import. Nothing is written before the last one."""

import asyncio
from collections import defaultdict
from pathlib import Path

from sqlalchemy import URL

from kufe_server.content_hash import compute_content_hash
from kufe_server.importer.base_map import BaseMap
from kufe_server.importer.peaks import extract_peaks
from kufe_server.importer.pictures import render_run_pictures
from kufe_server.importer.progress import show_progress
from kufe_server.importer.publishing import RegionContent, publish_region
from kufe_server.importer.region_source import RegionSource, load_region_source
from kufe_server.importer.report import ImportReport
from kufe_server.importer.run_builder import BuiltRun, build_runs
from kufe_server.importer.tiles.tileset import (
    compute_tileset_version,
    generate_tiles,
    list_tile_keys,
)
from kufe_server.models.region import RegionRecord
from kufe_server.models.tile import TileRecord


def import_region(manifest_path: Path, data_directory: Path, url: URL) -> ImportReport:
    source = load_region_source(manifest_path, data_directory)
    with show_progress("Measuring runs", len(source.selection.runs_by_id)) as advance:
        runs = build_runs(source, advance)
    content = _prepare_content(source, runs)
    with show_progress("Publishing", 1) as advance:
        catalog_version = asyncio.run(publish_region(url, content))
        advance()

    run_names_by_derivation = defaultdict(list)
    for run in runs:
        for derivation in run.derivations:
            run_names_by_derivation[derivation].append(run.record.name)
    return ImportReport(
        region_name=content.region.name,
        counts_by_item={
            "runs": len(content.runs),
            "peaks": len(content.peaks),
            "images": len(content.images_by_key),
            "tiles": len(content.tiles),
        },
        skipped_names_by_reason=source.selection.skipped_names_by_reason,
        run_names_by_derivation=run_names_by_derivation,
        catalog_version=catalog_version,
    )


def _prepare_content(source: RegionSource, runs: list[BuiltRun]) -> RegionContent:
    region = source.manifest.region
    with BaseMap(source.base_map_path) as base_map:
        peaks = extract_peaks(base_map, region.bounds)
    tiles = _generate_tiles(source)
    images_by_key = _attach_pictures(source, runs)
    return RegionContent(
        region=RegionRecord(
            **dict(region),
            tileset_version=compute_tileset_version(tiles),
            catalog_version="",
            peaks_version="",
        ),
        runs=[run.record for run in runs],
        peaks=peaks,
        images_by_key=images_by_key,
        tiles=tiles,
        undated_run_ids=frozenset(run.record.id for run in runs if not run.is_date_stated),
    )


def _generate_tiles(source: RegionSource) -> list[TileRecord]:
    keys = list_tile_keys(source.manifest.region.bounds)
    tiles = []
    with show_progress("Generating tiles", len(keys)) as advance:
        for tile in generate_tiles(source.elevation_path, source.base_map_path, keys):
            if tile.content:
                tiles.append(tile)
            advance()
    return tiles


def _attach_pictures(source: RegionSource, runs: list[BuiltRun]) -> dict[str, bytes]:
    """Render the panoramas, set the image fields of each record, and return the images by key."""
    lines = [run.profile.points for run in runs]
    with show_progress("Rendering pictures", len(runs)) as advance:
        panoramas = render_run_pictures(source.elevation_path, source.base_map_path, lines, advance)

    images = []
    for run, panorama in zip(runs, panoramas, strict=True):
        pictures = [*(photo.content for photo in run.photos), *panorama.views]
        photo_credits = [photo.credit for photo in run.photos]
        run.record.image_keys = [compute_content_hash(picture) for picture in pictures]
        run.record.image_credits = [*photo_credits, *[None] * len(panorama.views)]
        run.record.thumbnail_key = compute_content_hash(panorama.thumbnail)
        images += [*pictures, panorama.thumbnail]
    return {compute_content_hash(image): image for image in images}
