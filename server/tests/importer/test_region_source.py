import json
from datetime import UTC, datetime

import pytest
from rasterio.warp import transform_geom

from kufe_server.importer.errors import RegionError
from kufe_server.importer.region_source import load_region_source
from tests.support.region_files import BOUNDS, create_run_feature, write_region
from tests.support.terrain import locate_points

TOP, MIDDLE, BOTTOM = locate_points((0, 1000), (0, 500), (0, 0)).tolist()


def select_runs(directory, *runs, manifest_suffix=""):
    manifest_path = write_region(directory, runs=runs, manifest_suffix=manifest_suffix)
    return load_region_source(manifest_path, directory).selection


def reload_run(directory):
    return load_region_source(directory / "region.toml", directory).selection.runs_by_id["1"]


def replace_geometry(geometry_type, coordinates):
    return create_run_feature() | {"geometry": {"type": geometry_type, "coordinates": coordinates}}


def test_skips_excluded_runs_and_runs_that_leave_the_region(tmp_path):
    selection = select_runs(
        tmp_path,
        create_run_feature(),
        create_run_feature(id=2, name="Planned", grade="unmapped"),
        create_run_feature([(0, 5000), (0, 0)], id=3, name="Long"),
        manifest_suffix='[[exclusions]]\nproperty = "id"\nvalues = [2]\nreason = "Not built"',
    )

    assert selection.skipped_names_by_reason == {
        "Not built": ["2 (Planned)"],
        "Not wholly inside the region's bounds": ["3 (Long)"],
    }


@pytest.mark.parametrize(
    "properties",
    [
        {"id": 1.0},
        {"id": "1"},
        {"name": " A\u0308lplbahn "},
        {"name": "Älplbahn\ud83d"},
        {"grade": "leicht "},
    ],
)
def test_reads_properties_as_exports_spell_them(tmp_path, properties):
    run = select_runs(tmp_path, create_run_feature(**properties)).runs_by_id["1"]

    assert (run.name, run.difficulty) == ("Älplbahn", "easy")


@pytest.mark.parametrize(
    "text", ["2024-12-18T11:00:00+01:00", "2024-12-18 10:00", "Wed, 18 Dec 2024 10:00:00 GMT"]
)
def test_reads_the_date_of_the_last_change(tmp_path, text):
    feature = create_run_feature(date=text)

    selection = select_runs(tmp_path, feature, manifest_suffix='updated_at = "date"')

    assert selection.runs_by_id["1"].updated_at == datetime(2024, 12, 18, 10, tzinfo=UTC)


@pytest.mark.parametrize(
    "feature",
    [
        replace_geometry("MultiLineString", [[TOP, MIDDLE], [MIDDLE, BOTTOM]]),
        replace_geometry("LineString", [[*TOP, 0], [*MIDDLE, 0], [*BOTTOM, 0]]),
        replace_geometry("LineString", [TOP, TOP, MIDDLE, BOTTOM]),
    ],
    ids=["connected parts", "altitudes", "repeated point"],
)
def test_reads_every_form_of_one_line(tmp_path, feature):
    assert select_runs(tmp_path, feature).runs_by_id["1"].line.tolist() == [TOP, MIDDLE, BOTTOM]


@pytest.mark.parametrize("crs_name", ["EPSG:31254", "urn:ogc:def:crs:OGC:1.3:CRS84"])
def test_honors_a_named_reference_system(tmp_path, crs_name):
    write_region(tmp_path)
    feature = create_run_feature()
    feature["geometry"] = transform_geom("EPSG:4326", crs_name, feature["geometry"])
    collection = {"features": [feature], "crs": {"properties": {"name": crs_name}}}
    (tmp_path / "runs.geojson").write_text(json.dumps(collection))

    assert reload_run(tmp_path).line[0] == pytest.approx(TOP, abs=1e-6)


@pytest.mark.parametrize("file_name", ["region.toml", "runs.geojson"])
def test_reads_files_saved_on_windows(tmp_path, file_name):
    write_region(tmp_path)
    path = tmp_path / file_name
    path.write_text(path.read_text(encoding="utf-8"), encoding="utf-8-sig", newline="\r\n")

    assert reload_run(tmp_path).name == "Älplbahn"


@pytest.mark.parametrize(
    ("features", "message"),
    [
        ([create_run_feature(grade="schwer")], r"run 1 \(Älplbahn\), field grade: .*'schwer'"),
        ([create_run_feature(name=None)], r"run 1 \(unnamed\), field name: missing"),
        ([create_run_feature(id=None)], r"run at index 0 \(Älplbahn\), field id"),
        ([create_run_feature(), create_run_feature()], "run 1 .* field id: .*same id"),
        ([create_run_feature() | {"geometry": None}], "run 1 .* field geometry: missing"),
        ([replace_geometry("Point", TOP)], "run 1 .* field geometry: expected one connected line"),
        ([replace_geometry("LineString", [TOP])], "run 1 .* field geometry: invalid"),
        ([replace_geometry("LineString", [[8e4, 2e5], [9e4, 2e5]])], "run 1 .* expected WGS 84"),
        ([replace_geometry("LineString", [TOP[::-1], BOTTOM[::-1]])], "no run remains"),
    ],
)
def test_locates_a_fault_in_the_run_file(tmp_path, features, message):
    with pytest.raises(RegionError, match=rf"runs\.geojson: {message}"):
        select_runs(tmp_path, *features)


@pytest.mark.parametrize(
    ("manifest_suffix", "message"),
    [
        ('[runs.1]\ndifficulty = "extreme"', r"region\.toml: field runs\.1\.difficulty"),
        ("[runs.1]\nduration = 60", r"region\.toml: field runs\.1\.duration: Extra"),
        ("[runs.1]\nduration_min = 0", r"region\.toml: field runs\.1\.duration_min"),
        ('[runs.2]\nname = "Other"', r"region\.toml: field runs\.2: .* has no run with this id"),
        ("[runs.1", r"region\.toml: invalid TOML"),
        ('updated_at = "misspelled"', "no feature has the property misspelled"),
        (
            '[[exclusions]]\nproperty = "grade"\nvalues = ["Sprot"]\nreason = "Race track"',
            r"runs\.geojson: field grade: no feature has the value 'Sprot'",
        ),
    ],
)
def test_locates_a_fault_in_the_manifest(tmp_path, manifest_suffix, message):
    with pytest.raises(RegionError, match=message):
        select_runs(tmp_path, manifest_suffix=manifest_suffix)


@pytest.mark.parametrize(
    ("bounds", "message"),
    [([12, 47, 11, 48], "expected .west, south"), ([0, 40, 20, 50], "at most 16 square degrees")],
)
def test_rejects_inverted_or_oversized_bounds(tmp_path, bounds, message):
    path = write_region(tmp_path)
    path.write_text(path.read_text().replace(str(list(BOUNDS)), str(bounds)))

    with pytest.raises(RegionError, match=rf"field region\.bounds: .*{message}"):
        reload_run(tmp_path)


def test_says_where_to_obtain_a_missing_file(tmp_path):
    write_region(tmp_path)
    (tmp_path / "elevation.tif").unlink()

    with pytest.raises(RegionError, match=r"elevation\.tif: no such file.*the space agency"):
        reload_run(tmp_path)
