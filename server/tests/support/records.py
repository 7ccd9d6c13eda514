"""Factories for content that is published without the importer."""

import gzip
from datetime import UTC, datetime

from kufe_server.importer.publishing import RegionContent
from kufe_server.models.peak import PeakRecord
from kufe_server.models.region import RegionRecord
from kufe_server.models.run import RunRecord
from kufe_server.models.tile import TileRecord


def create_run_record(**overrides):
    fields = {
        "id": "test-1",
        "name": "Älplbahn",
        "place": "Füssen",
        "region": "Allgäu",
        "length_km": 1.112,
        "duration_min": None,
        "is_duration_estimated": False,
        "ascent_m": 100,
        "descent_m": 100,
        "max_alt_m": 1100,
        "min_alt_m": 1000,
        "average_gradient_percent": 9.0,
        "max_gradient_percent": 11.0,
        "ascent_type": "foot",
        "sleds": ["sled"],
        "difficulty": "easy",
        "is_difficulty_derived": False,
        "is_floodlit": None,
        "has_separate_ascent_path": True,
        "description": "",
        "description_translations": {},
        "image_keys": ["view"],
        "image_credits": [None],
        "thumbnail_key": "thumbnail",
        "updated_at": datetime(2025, 1, 2, tzinfo=UTC),
        "start": {"lat": 47.0, "lon": 11.0},
        "geometry": [
            {"lat": 47.01, "lon": 11.0, "alt": 1100.0},
            {"lat": 47.0, "lon": 11.0, "alt": 1000.0},
        ],
        "horizons": [{"lat": 47.005, "lon": 11.0, "angles_deg": [5.0, 0.0, 12.5, 0.0]}],
    }
    return RunRecord(**fields | overrides)


def create_peak_record(**overrides):
    fields = {"id": "serles", "name": "Serles", "lat": 47.124, "lon": 11.381, "alt_m": 2717}
    return PeakRecord(**fields | overrides)


def create_content(*, tileset_version="v1", is_sample=False, **overrides):
    runs = overrides.pop("runs", [create_run_record()])
    image_keys = [key for run in runs for key in [*run.image_keys, run.thumbnail_key]]
    vector_tile = gzip.compress(f"vector {tileset_version}".encode())
    fields = {
        "region": RegionRecord(
            id="test",
            name="Test region",
            bounds=(11.0, 47.0, 12.0, 48.0),
            attribution=["Test data"],
            tileset_version=tileset_version,
            is_sample=is_sample,
            catalog_version="",
            peaks_version="",
        ),
        "runs": runs,
        "peaks": [create_peak_record()],
        "images_by_key": {key: f"image {key}".encode() for key in image_keys},
        "tiles": [
            TileRecord(kind="vector", z=1, x=1, y=0, content=vector_tile),
            TileRecord(kind="terrain", z=1, x=1, y=0, content=b"terrain"),
        ],
    }
    return RegionContent(**fields | overrides)
