"""The real region, imported once for all tests."""

import csv
import statistics
from io import BytesIO
from pathlib import Path

import numpy as np
import pytest
from PIL import Image

from kufe_server.importer.geodesy import compute_bounds, iterate_tiles
from tests.support.clients import create_client, run_admin_command
from tests.support.databases import create_temporary_database

pytestmark = pytest.mark.external

SERVER_DIRECTORY = Path(__file__).parents[2]
DATA_DIRECTORY = SERVER_DIRECTORY.parents[1] / "shared" / "regions" / "innsbruck"
MANIFEST_PATH = SERVER_DIRECTORY / "regions" / "innsbruck.toml"
RUN_LINE_COLOR = (0xFF, 0x54, 0x2E)
SAVED_MAP_MARGIN_M = 1500


@pytest.fixture(scope="module")
def client():
    with create_temporary_database() as url:
        result = run_admin_command(
            url, "import-region", MANIFEST_PATH, "--data-directory", DATA_DIRECTORY
        )
        assert result.exit_code == 0, result.stderr
        with create_client(url) as test_client:
            yield test_client


@pytest.fixture(scope="module")
def runs_by_id(client):
    runs = client.get("/catalog").json()["runs"]
    return {run["id"].removeprefix("innsbruck-"): run for run in runs}


@pytest.fixture(scope="module")
def references_by_id():
    with (DATA_DIRECTORY / "sled-runs-in-region.csv").open(encoding="utf-8") as file:
        return {row["objectid"]: row for row in csv.DictReader(file)}


def measure_download_bytes(client, path):
    return int(client.get(path).headers.get("Content-Length", 0))


def test_imports_51_runs_without_race_tracks_footpaths_or_planned_and_summer_runs(
    runs_by_id, references_by_id
):
    assert len(runs_by_id) == 51
    assert references_by_id.keys() - runs_by_id.keys() == {"20", "44", "61", "83", "103", "104"}


def test_gives_every_run_its_own_name(runs_by_id):
    assert len({run["name"] for run in runs_by_id.values()}) == 51


def test_never_climbs_on_the_way_down(runs_by_id):
    for run in runs_by_id.values():
        alts_m = [point["alt"] for point in run["geometry"]]
        assert alts_m == sorted(alts_m, reverse=True), run["name"]


@pytest.mark.parametrize(
    ("field", "scale", "column", "tolerance"),
    [
        ("lengthKm", 1000, "measured_m", {"rel": 0.03}),
        ("maxAltM", 1, "top_m", {"abs": 30}),
        ("minAltM", 1, "bottom_m", {"abs": 30}),
    ],
)
def test_matches_the_reference(runs_by_id, references_by_id, field, scale, column, tolerance):
    actual = {run_id: run[field] * scale for run_id, run in runs_by_id.items()}
    expected = {run_id: int(references_by_id[run_id][column]) for run_id in runs_by_id}

    assert actual == pytest.approx(expected, **tolerance)


def test_shows_the_line_inside_every_picture(client, runs_by_id):
    for run in runs_by_id.values():
        for path in run["imageUrls"]:
            pixels = np.asarray(Image.open(BytesIO(client.get(path).content)), dtype=int)
            is_line = np.abs(pixels - RUN_LINE_COLOR).max(axis=2) < 50
            assert is_line[10:-10, 10:-10].sum() == is_line.sum() > 1000, run["name"]


def test_keeps_thumbnails_under_25_kb(client, runs_by_id):
    sizes = [measure_download_bytes(client, run["thumbnailUrl"]) for run in runs_by_id.values()]

    assert 1000 < min(sizes) <= max(sizes) < 25_000


def test_keeps_the_gzipped_catalog_under_3_kb_per_run(client):
    assert measure_download_bytes(client, "/catalog") / 51 < 3000


@pytest.mark.parametrize(
    ("run_id", "expected"), [("26", "both"), ("60", "both"), ("95", "lift"), ("47", "foot")]
)
def test_detects_the_lifts(runs_by_id, run_id, expected):
    assert runs_by_id[run_id]["ascentType"] == expected


def test_lists_each_peak_once(client):
    peaks = client.get("/peaks").json()["peaks"]

    assert len(peaks) == pytest.approx(1888, abs=5)
    assert [peak["altM"] for peak in peaks if peak["name"] == "Serles"] == [2717]


def test_keeps_tiles_and_pictures_of_the_median_run_under_5_mb(client, runs_by_id):
    sizes = []
    for run in runs_by_id.values():
        points = np.array([(point["lon"], point["lat"]) for point in run["geometry"]])
        bounds = compute_bounds(points, SAVED_MAP_MARGIN_M)
        addresses = [address for z in range(15) for address in iterate_tiles(bounds, z)]
        paths = [f"/tiles/{z}/{x}/{y}.pbf" for z, x, y in addresses]
        paths += [f"/terrain/{z}/{x}/{y}.png" for z, x, y in addresses if z <= 12]
        sizes.append(sum(measure_download_bytes(client, path) for path in paths + run["imageUrls"]))

    assert statistics.median(sizes) < 5_000_000
