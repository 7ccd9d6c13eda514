import json
import tomllib
from pathlib import Path

import numpy as np
import pytest
import shapely

from dev.sample_region.generate import generate_files
from dev.sample_region.layout import SEED
from dev.sample_region.terrain import generate_terrain
from kufe_server.importer.base_map import BaseMap
from kufe_server.importer.elevation_model import load_elevation_model
from kufe_server.importer.geodesy import Bounds, measure_cumulative_distances

MANIFEST = tomllib.loads((Path(__file__).parents[1] / "sample.toml").read_text(encoding="utf-8"))
CURATED_RUNS = MANIFEST["runs"].values()
BOUNDS = Bounds(*MANIFEST["region"]["bounds"])


@pytest.fixture(scope="module")
def paths(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("sample")
    generate_files(output_directory)
    return {name: output_directory / file["path"] for name, file in MANIFEST["files"].items()}


@pytest.fixture(scope="module")
def lines(paths):
    features = json.loads(paths["runs"].read_text(encoding="utf-8"))["features"]
    return {run["properties"]["id"]: np.array(run["geometry"]["coordinates"]) for run in features}


@pytest.fixture(scope="module")
def base_map(paths):
    with BaseMap(paths["base_map"]) as opened_base_map:
        yield opened_base_map


def read_names(base_map, layer_name):
    return {feature.properties["name"] for feature in base_map.read_features(layer_name, BOUNDS)}


def test_same_seed_gives_the_same_terrain():
    first, second = (generate_terrain(np.random.default_rng(SEED)) for _ in range(2))

    assert np.array_equal(first.altitudes, second.altitudes)


def test_manifest_describes_each_of_at_least_twelve_runs(lines):
    assert len(lines) >= 12
    assert lines.keys() == MANIFEST["runs"].keys()


def test_runs_descend_at_8_to_14_percent(paths, lines):
    elevation_model = load_elevation_model(paths["elevation"])

    for run_id, line in lines.items():
        top_m, bottom_m = elevation_model.sample_elevation(*line[[0, -1]].T)
        assert 0.08 <= (top_m - bottom_m) / measure_cumulative_distances(line)[-1] <= 0.14, run_id


def test_runs_wind_in_switchbacks_without_crossing_themselves(lines):
    for run_id, line in lines.items():
        direct_distance_m = measure_cumulative_distances(line[[0, -1]])[-1]
        assert measure_cumulative_distances(line)[-1] > 1.5 * direct_distance_m, run_id
        assert shapely.LineString(line).is_simple, run_id


def test_base_map_has_at_least_40_named_peaks(base_map):
    assert len(read_names(base_map, "mountain_peak")) >= 40


def test_base_map_names_the_place_of_every_run(base_map):
    assert {run["place"] for run in CURATED_RUNS} <= read_names(base_map, "place")


@pytest.mark.parametrize(
    ("layer_name", "expected_classes"),
    [
        ("landcover", {"wood", "rock"}),
        ("landuse", {"residential"}),
        ("water", {"lake", "river"}),
        ("waterway", {"river", "stream"}),
        ("transportation", {"primary", "secondary", "minor", "track", "path", "aerialway"}),
        ("poi", {"lodging"}),
    ],
)
def test_base_map_has_topographic_features(base_map, layer_name, expected_classes):
    features = base_map.read_features(layer_name, BOUNDS, z=13)

    assert expected_classes <= {feature.properties["class"] for feature in features}


@pytest.mark.parametrize(
    ("field", "expected_values"),
    [
        ("difficulty", ["easy", "medium", "hard"]),
        ("ascent_type", ["foot", "lift", "both"]),
        ("sleds", [["sled"], ["bob"], ["sled", "bob"], []]),
        ("is_floodlit", [True, False, None]),
    ],
)
def test_manifest_covers_every_value(field, expected_values):
    values = [run.get(field) for run in CURATED_RUNS]

    assert [value for value in expected_values if value not in values] == []


def test_exactly_one_run_has_no_basis_for_a_duration():
    runs = [run for run in CURATED_RUNS if not run.keys() & {"ascent_type", "duration_min"}]

    assert len(runs) == 1


def test_every_run_is_described_in_english_and_german():
    assert all(run["description"] and run["description_translations"]["de"] for run in CURATED_RUNS)
