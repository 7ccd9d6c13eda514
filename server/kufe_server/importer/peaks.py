"""Extraction of the named peaks from the base map."""

from collections import defaultdict

import shapely

from kufe_server.content_hash import compute_content_hash
from kufe_server.importer.base_map import BaseMap, MapFeature
from kufe_server.importer.geodesy import Bounds, measure_distance
from kufe_server.importer.manifest import normalize_text
from kufe_server.models.peak import PeakRecord

SUMMIT_CLASSES = frozenset({"peak", "volcano"})
PEAK_ID_LENGTH = 12
MAX_DUPLICATE_DISTANCE_M = 100


def extract_peaks(base_map: BaseMap, bounds: Bounds) -> list[PeakRecord]:
    """Return every summit with a name and an elevation once, although tile buffers repeat it."""
    peaks_by_name: dict[str, list[PeakRecord]] = defaultdict(list)
    for feature in base_map.read_features("mountain_peak", bounds):
        peak = _convert_feature(feature)
        if peak and not any(_is_duplicate(peak, other) for other in peaks_by_name[peak.name]):
            peaks_by_name[peak.name].append(peak)
    return [peak for peaks in peaks_by_name.values() for peak in peaks]


def _convert_feature(feature: MapFeature) -> PeakRecord | None:
    name = normalize_text(str(feature.properties.get("name", "")))
    alt_m = feature.properties.get("ele")
    is_summit = feature.properties.get("class", "peak") in SUMMIT_CLASSES
    point = feature.geometry
    if not (
        is_summit and name and isinstance(alt_m, int | float) and isinstance(point, shapely.Point)
    ):
        return None
    lat, lon = round(point.y, 5), round(point.x, 5)
    peak_id = compute_content_hash(f"{name} {lat:.4f} {lon:.4f}".encode())[:PEAK_ID_LENGTH]
    return PeakRecord(id=peak_id, name=name, lat=lat, lon=lon, alt_m=round(alt_m))


def _is_duplicate(peak: PeakRecord, other: PeakRecord) -> bool:
    return measure_distance((peak.lon, peak.lat), (other.lon, other.lat)) < MAX_DUPLICATE_DISTANCE_M
