"""`kufe-admin import-region` from the files to the HTTP responses."""

from io import BytesIO

import mapbox_vector_tile
import numpy as np
import pytest
from PIL import Image

from kufe_server.importer.geodesy import project_to_tile_space
from tests.support.clients import create_client, run_import_command
from tests.support.databases import create_temporary_database
from tests.support.region_files import create_run_feature, write_region
from tests.support.terrain import locate_points

CURATED_RUN = '[runs.1]\nphotos = [{ path = "hut.png", credit = "Archive, CC0" }]'


@pytest.fixture(scope="module")
def region(tmp_path_factory):
    directory = tmp_path_factory.mktemp("region")
    Image.new("RGBA", (64, 48)).save(directory / "hut.png")
    runs = [create_run_feature(grade=None), create_run_feature([(0, 0), (0, 9000)], id=2)]
    manifest_path = write_region(directory, runs=runs, manifest_suffix=CURATED_RUN)
    with create_temporary_database() as url:
        yield url, manifest_path, run_import_command(url, manifest_path).stdout


@pytest.fixture
def region_client(region):
    with create_client(region[0]) as client:
        yield client


@pytest.fixture
def run(region_client):
    return region_client.get("/catalog").json()["runs"][0]


def open_image(client, path):
    return Image.open(BytesIO(client.get(path).content))


def test_reports_what_was_imported_skipped_and_derived(region):
    _, _, report = region

    assert "Imported Test region: 1 runs, 1 peaks, 4 images" in report
    assert "Not wholly inside the region's bounds: 1\n    2 (Älplbahn)" in report
    assert "Difficulty from the gradient: 1\n    Älplbahn" in report


def test_builds_the_id_from_the_region_and_the_source(run):
    assert run["id"] == "test-1"


def test_puts_the_credited_photo_before_the_panoramas(region_client, run):
    assert run["imageCredits"] == ["Archive, CC0", None, None]
    assert open_image(region_client, run["imageUrls"][0]).size == (64, 48)


def test_serves_every_picture_as_jpeg(region_client, run):
    paths = [*run["imageUrls"], run["thumbnailUrl"]]

    assert {open_image(region_client, path).format for path in paths} == {"JPEG"}


def test_computes_the_horizon_at_five_points(run):
    northern_angles_deg = [horizon["anglesDeg"][0] for horizon in run["horizons"]]

    assert northern_angles_deg == pytest.approx([6.8] * 5, abs=0.11)


def test_adds_contours_to_the_base_map(region_client):
    x, y = project_to_tile_space(*locate_points((0, -500))[0], 14)

    layers = mapbox_vector_tile.decode(
        region_client.get(f"/tiles/14/{int(x)}/{int(y)}.pbf").content
    )

    assert set(layers) == {"place", "contour"}


def test_encodes_terrain_as_terrarium(region_client):
    x, y = project_to_tile_space(*locate_points((0, 1000))[0], 12)
    tile = open_image(region_client, f"/terrain/12/{int(x)}/{int(y)}.png")

    pixel = tile.getpixel((int(x % 1 * 256), int(y % 1 * 256)))

    assert np.dot(pixel, (256, 1, 1 / 256)) - 32768 == pytest.approx(1120, abs=2)


def test_gives_equal_files_the_same_version(region):
    url, manifest_path, first_report = region

    assert run_import_command(url, manifest_path).stdout == first_report


@pytest.mark.parametrize("file_name", ["runs.geojson", "elevation.tif", "base-map.mbtiles"])
def test_names_a_truncated_file_and_keeps_the_catalog(client, database_url, tmp_path, file_name):
    previous_catalog = client.get("/catalog").json()
    manifest_path = write_region(tmp_path)
    path = tmp_path / file_name
    path.write_bytes(path.read_bytes()[: path.stat().st_size // 2])

    result = run_import_command(database_url, manifest_path)

    assert result.exit_code == 1
    assert f"{path}: " in result.stderr
    assert client.get("/catalog").json() == previous_catalog
