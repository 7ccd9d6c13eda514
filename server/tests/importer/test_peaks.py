import pytest

from kufe_server.importer.base_map import BaseMap
from kufe_server.importer.geodesy import project_to_metres, unproject_from_tile_space
from kufe_server.importer.peaks import extract_peaks
from tests.support.region_files import BOUNDS, create_peak, write_base_map
from tests.support.terrain import ORIGIN


def read_peaks(directory, *map_features):
    write_base_map(directory / "map.mbtiles", map_features)
    with BaseMap(directory / "map.mbtiles") as base_map:
        return extract_peaks(base_map, BOUNDS)


def test_reads_name_position_and_altitude(tmp_path):
    [peak] = read_peaks(tmp_path, create_peak((0, 0), name="Serles", ele=2717))

    assert (peak.name, peak.alt_m) == ("Serles", 2717)
    assert (peak.lon, peak.lat) == pytest.approx(ORIGIN, abs=2e-5)


def test_reads_a_peak_at_the_corner_of_four_tiles_once(tmp_path):
    corner_m = project_to_metres(unproject_from_tile_space(8693, 5763, 14), ORIGIN)

    assert len(read_peaks(tmp_path, create_peak(corner_m, name="Serles", ele=2717))) == 1


def test_gives_namesakes_different_ids(tmp_path):
    features = [create_peak((east_m, 0), name="Roßkopf", ele=2000) for east_m in (0, 900)]

    assert len({peak.id for peak in read_peaks(tmp_path, *features)}) == 2


@pytest.mark.parametrize(
    "properties",
    [{"ele": 2000}, {"name": "Kopf"}, {"name": "Joch", "ele": 2000, "class": "saddle"}],
)
def test_ignores_what_is_not_a_named_summit_with_an_altitude(tmp_path, properties):
    assert read_peaks(tmp_path, create_peak((0, 0), **properties)) == []
