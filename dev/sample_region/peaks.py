"""Finds the summits and gives them invented names."""

from itertools import product

import numpy as np
import shapely
from scipy import ndimage

from dev.sample_region import grid
from dev.sample_region.features import Feature, create_name_properties
from dev.sample_region.layout import HALF_SIZE_M
from kufe_server.importer.geodesy import FloatArray

NAME_STEMS = (
    "Firn Dohlen Murmel Silber Nebel Föhn Wächten Gamsen Enzian Kristall Raureif Mond Zirben "
    "Adler Wolken Schneehuhn Glimmer Frühlicht Öschen Orlen Weißlahn Distel Falken Quarz"
)
HIGH_NAME_ENDINGS = ("spitze", "horn", "wand", "turm")
LOW_NAME_ENDINGS = ("kogel", "kopf", "joch", "egg")
MIN_HIGH_PEAK_ALTITUDE_M = 2550
MIN_PEAK_ALTITUDE_M = 1700
ISOLATION_CELL_COUNT = 27
EDGE_MARGIN_M = 300


def create_peaks(altitudes: FloatArray, generator: np.random.Generator) -> list[Feature]:
    """Return the summits, highest first."""
    is_summit = altitudes == ndimage.maximum_filter(altitudes, ISOLATION_CELL_COUNT)
    centers = grid.get_cell_centers(len(altitudes))
    is_summit &= np.abs(centers).max(axis=-1) < HALF_SIZE_M - EDGE_MARGIN_M
    is_summit &= altitudes > MIN_PEAK_ALTITUDE_M
    order = np.argsort(-altitudes[is_summit])
    high_names = _shuffle_names(HIGH_NAME_ENDINGS, generator)
    low_names = _shuffle_names(LOW_NAME_ENDINGS, generator)

    peaks = []
    points = centers[is_summit][order]
    for index, altitude in enumerate(altitudes[is_summit][order]):
        isolation_m = np.linalg.norm(points[:index] - points[index], axis=1).min(initial=np.inf)
        rank = 1 + int(isolation_m < 3000) + int(isolation_m < 1500) + int(isolation_m < 800)
        name = (high_names if altitude > MIN_HIGH_PEAK_ALTITUDE_M else low_names).pop()
        properties = {"class": "peak", "ele": round(altitude), "rank": rank}
        point = shapely.Point(points[index])
        peaks.append(
            Feature("mountain_peak", 7 + rank, point, properties | create_name_properties(name))
        )
    return peaks


def _shuffle_names(endings: tuple[str, ...], generator: np.random.Generator) -> list[str]:
    names = [stem + ending for stem, ending in product(NAME_STEMS.split(), endings)]
    generator.shuffle(names)
    return names
