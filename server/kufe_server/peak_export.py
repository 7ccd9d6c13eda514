"""Merging of the loaded region's peaks into the list that the app bundles."""

import json
from collections.abc import Iterable
from pathlib import Path

from pydantic import TypeAdapter, ValidationError

from kufe_server.importer.errors import RegionError
from kufe_server.importer.geodesy import measure_distance
from kufe_server.models.peak import PeakRecord
from kufe_server.schemas.peaks import Peak

# Sources disagree on both the spelling and the position of a summit.
SAME_SUMMIT_DISTANCE_M = 150
SAME_NAME_DISTANCE_M = 1_000
MAX_COMPARED_LAT_DIFFERENCE = 0.01


def merge_peaks_into_file(path: Path, region_peaks: Iterable[PeakRecord]) -> int:
    """Append the peaks that the file lacks, and return their count."""
    try:
        bundled_peaks = TypeAdapter(list[Peak]).validate_json(path.read_bytes())
    except ValidationError as error:
        fault = error.errors()[0]
        message = f"{path}: expected a JSON array of peaks ({fault['loc']}: {fault['msg']})"
        raise RegionError(message) from error

    new_peaks = [
        Peak.model_validate(dict(peak))
        for peak in region_peaks
        if not any(_is_same_summit(peak, bundled_peak) for bundled_peak in bundled_peaks)
    ]
    entries = [peak.model_dump() for peak in [*bundled_peaks, *new_peaks]]
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_text(json.dumps(entries, ensure_ascii=False, indent=2) + "\n", "utf-8")
    temporary_path.replace(path)
    return len(new_peaks)


def _is_same_summit(peak: PeakRecord, other: Peak) -> bool:
    if abs(peak.lat - other.lat) > MAX_COMPARED_LAT_DIFFERENCE:
        return False
    max_distance_m = SAME_NAME_DISTANCE_M if peak.name == other.name else SAME_SUMMIT_DISTANCE_M
    return measure_distance((peak.lon, peak.lat), (other.lon, other.lat)) <= max_distance_m
