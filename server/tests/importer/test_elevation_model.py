import numpy as np
import pytest
from rasterio.transform import from_origin

from kufe_server.importer.elevation_model import load_elevation_model
from kufe_server.importer.errors import RegionError
from tests.support.region_files import write_geotiff

DEGREE_GRID = from_origin(west=11, north=48, xsize=0.5, ysize=0.5)


def load_heights(directory, heights, **profile):
    path = directory / "elevation.tif"
    write_geotiff(path, np.array(heights, np.int16), **{"transform": DEGREE_GRID} | profile)
    return load_elevation_model(path)


def test_interpolates_between_cell_centres(tmp_path):
    model = load_heights(tmp_path, [[100, 200], [300, 400]])

    heights_m = model.sample_elevation([11.25, 11.5, 11.5], [47.75, 47.75, 47.5])

    assert heights_m == pytest.approx([100, 150, 250])


def test_never_reads_the_no_data_value_as_a_height(tmp_path):
    model = load_heights(tmp_path, [[500, -32768], [500, 500]], nodata=-32768)

    assert model.sample_elevation(11.75, 47.75) == 500
    assert not model.has_data(11.75, 47.75)


def test_reprojects_a_model_in_metres(tmp_path):
    # In UTM zone 32, 47 N 9 E lies at easting 500,000 and northing 5,205,164.
    heights = np.tile(np.arange(100) * 10, (100, 1))
    transform = from_origin(west=499_000, north=5_206_164, xsize=20, ysize=20)

    model = load_heights(tmp_path, heights, crs="EPSG:32632", transform=transform)

    assert model.sample_elevation(9, 47) == pytest.approx(495, abs=2)


def test_rejects_a_model_without_a_reference_system(tmp_path):
    with pytest.raises(RegionError, match="no coordinate reference system"):
        load_heights(tmp_path, [[1, 2], [3, 4]], crs=None)
