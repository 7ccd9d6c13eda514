"""A region's manifest together with the data files that it names."""

from dataclasses import dataclass
from pathlib import Path

from kufe_server.importer.errors import RegionError
from kufe_server.importer.manifest import DataFile, Manifest, load_manifest
from kufe_server.importer.source_runs import RunSelection, select_source_runs


@dataclass(frozen=True)
class RegionSource:
    manifest: Manifest
    selection: RunSelection
    manifest_path: Path
    data_directory: Path
    runs_path: Path
    elevation_path: Path
    base_map_path: Path


def load_region_source(manifest_path: Path, data_directory: Path) -> RegionSource:
    manifest = load_manifest(manifest_path)
    runs_path = _locate_data_file(manifest.files.runs, data_directory)
    selection = select_source_runs(runs_path, manifest)
    for source_id in manifest.runs:
        if source_id not in selection.runs_by_id:
            raise RegionError(
                f"{manifest_path}: field runs.{source_id}: {runs_path} has no run with this "
                f"{manifest.properties.id}, or the run is excluded or outside region.bounds"
            )
    return RegionSource(
        manifest=manifest,
        selection=selection,
        manifest_path=manifest_path,
        data_directory=data_directory,
        runs_path=runs_path,
        elevation_path=_locate_data_file(manifest.files.elevation, data_directory),
        base_map_path=_locate_data_file(manifest.files.base_map, data_directory),
    )


def _locate_data_file(data_file: DataFile, data_directory: Path) -> Path:
    path = data_directory / data_file.path
    if not path.is_file():
        raise RegionError(f"{path}: no such file; its source is: {data_file.source}")
    return path
