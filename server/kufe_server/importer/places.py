"""The settlement that a run belongs to."""

import numpy as np

from kufe_server.importer.base_map import BaseMap
from kufe_server.importer.geodesy import FloatArray, compute_bounds, measure_distance
from kufe_server.importer.manifest import normalize_text

SETTLEMENT_CLASSES = frozenset({"city", "town", "village"})
# People search for the village, so a hamlet counts only where no village is near.
SEARCH_STEPS = (
    (SETTLEMENT_CLASSES, 4_000),
    (SETTLEMENT_CLASSES | {"hamlet"}, 4_000),
    (SETTLEMENT_CLASSES | {"hamlet"}, 15_000),
)


def find_place_name(base_map: BaseMap, trailhead: FloatArray) -> str | None:
    for place_classes, radius_m in SEARCH_STEPS:
        bounds = compute_bounds(trailhead[np.newaxis], radius_m)
        candidates = [
            (
                measure_distance(feature.geometry.centroid.coords[0], trailhead),
                str(feature.properties["name"]),
            )
            for feature in base_map.read_features("place", bounds)
            if feature.properties.get("class") in place_classes and feature.properties.get("name")
        ]
        if candidates and min(candidates)[0] <= radius_m:
            return normalize_text(min(candidates)[1])
    return None
