import pytest

from kufe_server.importer.errors import RegionError
from kufe_server.importer.region_source import load_region_source
from kufe_server.importer.run_builder import build_runs
from tests.support.region_files import create_lift, create_place, create_run_feature, write_region
from tests.support.terrain import locate_points

VILLAGE = create_place("Füssen", (0, -500))
GONDOLA = create_lift((100, 0), (100, 1000))


@pytest.fixture
def build_run(tmp_path):
    def build(curated="", map_features=(VILLAGE,), **properties):
        manifest_path = write_region(
            tmp_path,
            manifest_suffix=f"[runs.1]\n{curated}",
            runs=[create_run_feature(**properties)],
            map_features=map_features,
        )
        return build_runs(load_region_source(manifest_path, tmp_path), lambda: None)[0]

    return build


def test_measures_the_run(build_run):
    run = build_run().record

    assert (run.length_km, run.max_alt_m, run.min_alt_m) == (1, 1120, 1000)
    assert (run.ascent_m, run.descent_m, run.average_gradient_percent) == (120, 120, 12)


def test_starts_at_the_lower_end(build_run):
    assert build_run().record.start == {"lat": 47, "lon": 11}


def test_counts_the_ascent_from_the_curated_trailhead(build_run):
    [(lon, lat)] = locate_points((0, -500))

    run = build_run(f"start = {{ lat = {lat}, lon = {lon} }}").record

    assert (run.ascent_m, run.descent_m) == (180, 120)


def test_leaves_unstated_facts_unknown(build_run):
    run = build_run(up=None, lit=None).record

    assert (run.duration_min, run.is_floodlit, run.has_separate_ascent_path) == (None, None, None)
    assert (run.sleds, run.description) == ([], "")


@pytest.mark.parametrize(
    ("grade", "expected"),
    [("leicht", ("easy", False)), (None, ("medium", True)), ("Sport", ("medium", True))],
)
def test_derives_only_a_missing_difficulty(build_run, grade, expected):
    run = build_run(grade=grade).record

    assert (run.difficulty, run.is_difficulty_derived) == expected


@pytest.mark.parametrize(
    ("curated", "expected"), [("", (30, True)), ("duration_min = 75", (75, False))]
)
def test_estimates_only_a_missing_duration(build_run, curated, expected):
    run = build_run(curated).record

    assert (run.duration_min, run.is_duration_estimated) == expected


@pytest.mark.parametrize(
    ("curated", "field", "expected"),
    [
        ('name = "Max & Mia"', "name", "Max & Mia"),
        ('place = "Pfronten"', "place", "Pfronten"),
        ('difficulty = "hard"', "difficulty", "hard"),
        ('ascent_type = "foot"', "ascent_type", "foot"),
        ("is_floodlit = false", "is_floodlit", False),
        ('sleds = ["bob"]', "sleds", ["bob"]),
    ],
)
def test_prefers_the_curated_value(build_run, curated, field, expected):
    assert getattr(build_run(curated, [VILLAGE, GONDOLA]).record, field) == expected


@pytest.mark.parametrize(
    ("stated", "lifts", "expected"),
    [
        (None, [], "foot"),
        (None, [GONDOLA], "lift"),
        ("walk", [GONDOLA], "both"),
        ("lift", [], "lift"),
    ],
)
def test_combines_the_stated_way_up_with_a_detected_lift(build_run, stated, lifts, expected):
    assert build_run(map_features=[VILLAGE, *lifts], up=stated).record.ascent_type == expected


@pytest.mark.parametrize(
    ("lifts", "expected"),
    [
        ([create_lift((100, 0), (100, 500)), create_lift((200, 550), (200, 1000))], "lift"),
        ([create_lift((100, 0), (100, 1000), (1000, 1900))], "lift"),
        ([create_lift((100, 0), (100, 1900))], "foot"),
        ([create_lift((100, 0), (100, 500))], "foot"),
        ([create_lift((1500, 0), (100, 1000))], "foot"),
        ([create_lift((100, 0), (100, 1000), subclass="t-bar")], "foot"),
    ],
    ids=["two sections", "middle station", "passes overhead", "half way", "far away", "drag lift"],
)
def test_detects_only_a_lift_that_serves_the_run(build_run, lifts, expected):
    assert build_run(map_features=[VILLAGE, *lifts], up=None).record.ascent_type == expected


@pytest.mark.parametrize(
    ("places", "expected"),
    [
        ([create_place("Far", (1500, 0)), create_place("Near", (-900, 0))], "Near"),
        ([create_place("Hamlet", (50, 0), "hamlet"), create_place("Village", (900, 0))], "Village"),
        ([create_place("Hamlet", (50, 0), "hamlet")], "Hamlet"),
    ],
)
def test_takes_the_place_from_the_base_map(build_run, places, expected):
    assert build_run(map_features=places).record.place == expected


@pytest.mark.parametrize(
    ("options", "field"),
    [
        ({"map_features": [GONDOLA]}, "place"),
        ({"curated": "start = { lat = 11, lon = 47 }"}, "start"),
        ({"curated": 'photos = [{ path = "missing.jpg", credit = "CC0" }]'}, "photos"),
    ],
)
def test_names_the_file_the_run_and_the_field_of_a_fault(build_run, options, field):
    with pytest.raises(RegionError, match=rf"region\.toml: run 1 \(Älplbahn\), field {field}"):
        build_run(**options)


def test_rejects_a_base_map_that_does_not_cover_the_region(build_run):
    with pytest.raises(RegionError, match=r"base-map\.mbtiles: no tile of zoom 14"):
        build_run('place = "Füssen"', map_features=[])
