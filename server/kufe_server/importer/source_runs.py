"""Selection of the region's runs from the GeoJSON file, and mapping of their properties."""

import re
from dataclasses import dataclass, field
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from pathlib import Path
from typing import Any

import shapely

from kufe_server.importer.errors import RegionError, RunFieldError, locate_run_errors
from kufe_server.importer.geodesy import FloatArray
from kufe_server.importer.manifest import (
    Exclusion,
    Manifest,
    PropertyMapping,
    Value,
    normalize_text,
)
from kufe_server.importer.run_lines import parse_line, read_run_features
from kufe_server.models.run import AscentType, Difficulty

SOURCE_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]+")
OUTSIDE_REGION_REASON = "Not wholly inside the region's bounds"

Properties = dict[str, Any]


@dataclass(frozen=True)
class SourceRun:
    """What the source states about a run. None means that it does not say."""

    source_id: str
    name: str
    line: FloatArray
    updated_at: datetime | None = None
    difficulty: Difficulty | None = None
    ascent_type: AscentType | None = None
    is_floodlit: bool | None = None
    has_separate_ascent_path: bool | None = None


@dataclass
class RunSelection:
    runs_by_id: dict[str, SourceRun] = field(default_factory=dict)
    skipped_names_by_reason: dict[str, list[str]] = field(default_factory=dict)


def select_source_runs(path: Path, manifest: Manifest) -> RunSelection:
    collection = read_run_features(path)
    all_properties = [feature.properties or {} for feature in collection.features]
    _check_property_names(path, manifest, all_properties)
    _check_excluded_values(path, manifest.exclusions, all_properties)
    region_box = shapely.box(*manifest.region.bounds)
    selection = RunSelection()

    for index, feature in enumerate(collection.features):
        properties = feature.properties or {}
        source_id = _read_text(properties, manifest.properties.id)
        name = _read_text(properties, manifest.properties.name)
        label = f"{source_id or f'at index {index}'} ({name or 'unnamed'})"
        with locate_run_errors(path, label):
            skip_reason = _find_exclusion_reason(properties, manifest.exclusions)
            if skip_reason is None:
                line = parse_line(feature, collection.crs)
                if region_box.covers(shapely.LineString(line)):
                    _add_run(selection, _map_properties(properties, line, manifest), manifest)
                    continue
            reason = skip_reason or OUTSIDE_REGION_REASON
            selection.skipped_names_by_reason.setdefault(reason, []).append(label)

    if not selection.runs_by_id:
        raise RegionError(f"{path}: no run remains inside region.bounds after the exclusions")
    return selection


def _check_property_names(path: Path, manifest: Manifest, features: list[Properties]) -> None:
    """Reject a misspelled property name, which would otherwise read as unknown for every run."""
    mappings = [mapping for _field_name, mapping in manifest.properties if mapping is not None]
    for reference in [*mappings, *manifest.exclusions]:
        name = reference if isinstance(reference, str) else reference.property
        if not any(name in properties for properties in features):
            raise RegionError(
                f"{path}: no feature has the property {name}, which the manifest uses"
            )


def _check_excluded_values(
    path: Path, exclusions: list[Exclusion], features: list[Properties]
) -> None:
    """Reject a misspelled value, which would otherwise publish the runs that it should exclude."""
    for exclusion in exclusions:
        source_values = {_read_text(properties, exclusion.property) for properties in features}
        for value in exclusion.values:
            if value not in source_values:
                raise RegionError(
                    f"{path}: field {exclusion.property}: no feature has the value {value!r}, "
                    "which the manifest excludes"
                )


def _find_exclusion_reason(properties: Properties, exclusions: list[Exclusion]) -> str | None:
    for exclusion in exclusions:
        if _read_text(properties, exclusion.property) in exclusion.values:
            return exclusion.reason
    return None


def _add_run(selection: RunSelection, run: SourceRun, manifest: Manifest) -> None:
    if run.source_id in selection.runs_by_id:
        raise RunFieldError(manifest.properties.id, "another feature has the same id")
    selection.runs_by_id[run.source_id] = run


def _map_properties(properties: Properties, line: FloatArray, manifest: Manifest) -> SourceRun:
    mappings = manifest.properties
    source_id = _read_text(properties, mappings.id)
    if not SOURCE_ID_PATTERN.fullmatch(source_id):
        problem = f"expected letters, digits, '_' or '-', not {source_id!r}"
        raise RunFieldError(mappings.id, problem)

    curated_run = manifest.runs.get(source_id)
    name = (curated_run and curated_run.name) or _read_text(properties, mappings.name)
    if not name:
        raise RunFieldError(mappings.name, f"missing; set runs.{source_id}.name in the manifest")

    return SourceRun(
        source_id=source_id,
        name=name,
        line=line,
        updated_at=_read_timestamp(properties, mappings.updated_at),
        difficulty=_map_value(properties, mappings.difficulty),
        ascent_type=_map_value(properties, mappings.ascent_type),
        is_floodlit=_map_value(properties, mappings.is_floodlit),
        has_separate_ascent_path=_map_value(properties, mappings.has_separate_ascent_path),
    )


def _read_text(properties: Properties, name: str) -> str:
    """Return the property as text: empty if it is null, and `7` for both 7 and 7.0."""
    match properties.get(name):
        case None:
            return ""
        case bool(value):
            return str(value).lower()
        case float(value) if value.is_integer():
            return str(int(value))
        case value:
            return normalize_text(str(value))


def _map_value(properties: Properties, mapping: PropertyMapping[Value] | None) -> Value | None:
    if mapping is None or not (text := _read_text(properties, mapping.property)):
        return None
    if text not in mapping.values:
        problem = f"the manifest does not map the value {text!r}, only {list(mapping.values)}"
        raise RunFieldError(mapping.property, problem)
    value = mapping.values[text]
    return None if value == "unknown" else value


def _read_timestamp(properties: Properties, name: str | None) -> datetime | None:
    if name is None or not (text := _read_text(properties, name)):
        return None
    is_iso_format = text[:4].isdigit()
    try:
        timestamp = datetime.fromisoformat(text) if is_iso_format else parsedate_to_datetime(text)
    except ValueError as error:
        raise RunFieldError(name, f"expected an ISO 8601 or RFC 2822 date, not {text!r}") from error
    return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)
