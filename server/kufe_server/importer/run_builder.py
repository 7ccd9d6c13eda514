"""Combines the curator's choices, the source's statements and derived facts, in that order."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from typing import Any, TypeVar

import numpy as np

from kufe_server.importer.base_map import BaseMap
from kufe_server.importer.elevation_model import ElevationModel, load_elevation_model
from kufe_server.importer.errors import RegionError, RunFieldError, locate_run_errors
from kufe_server.importer.estimates import (
    derive_ascent_type,
    derive_difficulty,
    estimate_duration_min,
)
from kufe_server.importer.geodesy import FloatArray, measure_distance
from kufe_server.importer.horizons import compute_horizon
from kufe_server.importer.lifts import detect_lift
from kufe_server.importer.manifest import CuratedRun, Manifest
from kufe_server.importer.photos import CreditedPhoto, convert_photo
from kufe_server.importer.places import find_place_name
from kufe_server.importer.region_source import RegionSource
from kufe_server.importer.run_profile import RunProfile, compute_run_profile, interpolate_along_line
from kufe_server.importer.source_runs import SourceRun
from kufe_server.models.run import RunRecord
from kufe_server.models.tile import MAX_VECTOR_ZOOM

COORDINATE_DECIMALS = 5
HORIZON_FRACTIONS = np.array([0.1, 0.3, 0.5, 0.7, 0.9])
MAX_TRAILHEAD_DISTANCE_M = 15_000

Value = TypeVar("Value")


@dataclass(frozen=True)
class BuiltRun:
    """`record` has no pictures yet. `derivations` names what was computed, for the report."""

    record: RunRecord
    profile: RunProfile
    photos: list[CreditedPhoto]
    derivations: list[str]
    is_date_stated: bool


def build_runs(source: RegionSource, on_progress: Callable[[], None]) -> list[BuiltRun]:
    elevation_model = load_elevation_model(source.elevation_path)
    import_time = datetime.now(UTC).replace(microsecond=0)
    runs = []
    with BaseMap(source.base_map_path) as base_map:
        if not base_map.has_detail(source.manifest.region.bounds):
            raise RegionError(
                f"{base_map.path}: no tile of zoom {MAX_VECTOR_ZOOM} inside region.bounds"
            )
        builder = RunBuilder(
            source.manifest, source.data_directory, elevation_model, base_map, import_time
        )
        for source_id, source_run in source.selection.runs_by_id.items():
            label = f"{source_id} ({source_run.name})"
            with locate_run_errors(source.runs_path, label):
                profile = compute_run_profile(source_run.line, elevation_model)
            with locate_run_errors(source.manifest_path, label):
                runs.append(builder.build_run(source_run, profile))
            on_progress()
    return runs


@dataclass(frozen=True)
class RunBuilder:
    manifest: Manifest
    data_directory: Path
    elevation_model: ElevationModel
    base_map: BaseMap
    import_time: datetime

    def build_run(self, source: SourceRun, profile: RunProfile) -> BuiltRun:
        curated = self.manifest.runs.get(source.source_id, CuratedRun())
        trailhead = self._locate_trailhead(curated, profile)
        top_alt_m, bottom_alt_m = round(profile.top_alt_m), round(profile.bottom_alt_m)
        climb_m = max(0, top_alt_m - round(trailhead[2]))
        average_gradient_percent = round(profile.average_gradient_percent, 1)

        has_lift = curated.ascent_type is None and detect_lift(
            self.base_map, self.elevation_model, profile.points
        )
        stated_ascent_type = curated.ascent_type or source.ascent_type
        stated_difficulty = curated.difficulty or source.difficulty
        duration_min = curated.duration_min
        if duration_min is None and stated_ascent_type is not None:
            duration_min = estimate_duration_min(stated_ascent_type, profile.length_m, climb_m)

        record = RunRecord(
            id=f"{self.manifest.region.id}-{source.source_id}",
            name=source.name,
            place=curated.place or self._find_place(trailhead),
            region=curated.region or self.manifest.region.name,
            length_km=round(profile.length_m / 1000, 3),
            duration_min=duration_min,
            is_duration_estimated=duration_min != curated.duration_min,
            ascent_m=climb_m,
            descent_m=top_alt_m - bottom_alt_m,
            max_alt_m=top_alt_m,
            min_alt_m=bottom_alt_m,
            average_gradient_percent=average_gradient_percent,
            max_gradient_percent=round(profile.max_gradient_percent, 1),
            ascent_type=derive_ascent_type(stated_ascent_type, has_lift),
            sleds=_get_stated_value(curated.sleds, self.manifest.defaults.sleds),
            difficulty=stated_difficulty or derive_difficulty(average_gradient_percent),
            is_difficulty_derived=stated_difficulty is None,
            is_floodlit=_get_stated_value(curated.is_floodlit, source.is_floodlit),
            has_separate_ascent_path=_get_stated_value(
                curated.has_separate_ascent_path, source.has_separate_ascent_path
            ),
            description=curated.description,
            description_translations=curated.description_translations,
            updated_at=source.updated_at or self.import_time,
            start=_format_position(trailhead),
            geometry=[
                _format_position(point) | {"alt": round(float(point[2]), 1)}
                for point in profile.points
            ],
            horizons=self._compute_horizons(profile),
            image_keys=[],
            image_credits=[],
            thumbnail_key="",
        )
        derivations = {
            "Line reversed to run downhill": profile.was_reversed,
            "Place from the base map": curated.place is None,
            "Lift detected": has_lift,
            "Way up assumed to be on foot": stated_ascent_type is None and not has_lift,
            "Difficulty from the gradient": record.is_difficulty_derived,
            "Duration estimated": record.is_duration_estimated,
            "Duration left unknown": duration_min is None,
        }
        return BuiltRun(
            record=record,
            profile=profile,
            photos=[
                CreditedPhoto(convert_photo(self.data_directory / photo.path), photo.credit)
                for photo in curated.photos
            ],
            derivations=[name for name, is_applied in derivations.items() if is_applied],
            is_date_stated=source.updated_at is not None,
        )

    def _locate_trailhead(self, curated: CuratedRun, profile: RunProfile) -> FloatArray:
        bottom: FloatArray = profile.points[-1]
        if curated.start is None:
            return bottom
        lon, lat = curated.start.lon, curated.start.lat
        if not measure_distance((lon, lat), bottom) <= MAX_TRAILHEAD_DISTANCE_M:
            raise RunFieldError("start", f"more than {MAX_TRAILHEAD_DISTANCE_M} m from the line")
        if not self.elevation_model.has_data(lon, lat):
            raise RunFieldError("start", "the elevation model has no data there")
        return np.array([lon, lat, self.elevation_model.sample_elevation(lon, lat)])

    def _find_place(self, trailhead: FloatArray) -> str:
        place_name = find_place_name(self.base_map, trailhead)
        if place_name is None:
            raise RunFieldError("place", "required, because the base map has no settlement nearby")
        return place_name

    def _compute_horizons(self, profile: RunProfile) -> list[dict[str, Any]]:
        positions = interpolate_along_line(profile.points, HORIZON_FRACTIONS * profile.length_m)
        return [
            {
                **_format_position(position),
                "angles_deg": compute_horizon(self.elevation_model, position).round(1).tolist(),
            }
            for position in positions
        ]


def _get_stated_value(curated_value: Value | None, fallback_value: Value) -> Value:
    return fallback_value if curated_value is None else curated_value


def _format_position(point: FloatArray) -> dict[str, float]:
    lon, lat = point[:2].round(COORDINATE_DECIMALS).tolist()
    return {"lat": lat, "lon": lon}
