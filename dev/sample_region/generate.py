"""Writes the sample region's data files.

From the repository root: server/.venv/bin/python -m dev.sample_region.generate [OUTPUT_DIRECTORY]
"""

import json
from pathlib import Path
from typing import Annotated

import numpy as np
import rasterio
import typer
from rasterio.transform import from_bounds

from dev.sample_region.layout import HALF_SIZE_M, ORIGIN, RUN_PLANS
from dev.sample_region.region import Region, generate_region
from dev.sample_region.vector_tiles import write_base_map
from kufe_server.importer.geodesy import Bounds, FloatArray, unproject_from_metres

DEFAULT_OUTPUT_DIRECTORY = Path(__file__).parents[1] / ".data" / "sample"
RUNS_FILE_NAME = "runs.geojson"
ELEVATION_FILE_NAME = "elevation.tif"
BASE_MAP_FILE_NAME = "base-map.mbtiles"
UPDATED_AT = "2026-11-01T00:00:00Z"


def generate_files(
    output_directory: Annotated[Path, typer.Argument()] = DEFAULT_OUTPUT_DIRECTORY,
) -> None:
    """Generate the sample region's run lines, elevation model and base map."""
    write_region(generate_region(), output_directory)
    typer.echo(f"Generated the sample region in {output_directory}")


def write_region(region: Region, output_directory: Path) -> None:
    """The base map appears last and atomically, so its presence means that all files are whole."""
    output_directory.mkdir(parents=True, exist_ok=True)
    corners = unproject_from_metres(np.array([(-1, -1), (1, 1)]) * HALF_SIZE_M, ORIGIN)
    bounds = Bounds(*corners.ravel().tolist())
    _write_runs(output_directory / RUNS_FILE_NAME, region.run_lines)
    _write_elevation(output_directory / ELEVATION_FILE_NAME, region.altitudes, bounds)
    partial_path = output_directory / f"{BASE_MAP_FILE_NAME}.partial"
    partial_path.unlink(missing_ok=True)
    write_base_map(partial_path, region.features, bounds)
    partial_path.replace(output_directory / BASE_MAP_FILE_NAME)


def _write_runs(path: Path, lines: list[FloatArray]) -> None:
    features = [
        {
            "type": "Feature",
            "properties": {"id": plan.id, "name": plan.name, "updated": UPDATED_AT},
            "geometry": {
                "type": "LineString",
                "coordinates": unproject_from_metres(line, ORIGIN).round(6).tolist(),
            },
        }
        for plan, line in zip(RUN_PLANS, lines, strict=True)
    ]
    collection = {"type": "FeatureCollection", "features": features}
    path.write_text(json.dumps(collection, ensure_ascii=False), encoding="utf-8")


def _write_elevation(path: Path, altitudes: FloatArray, bounds: Bounds) -> None:
    size = len(altitudes)
    with rasterio.open(
        path,
        "w",
        driver="GTiff",
        width=size,
        height=size,
        count=1,
        dtype="float32",
        crs="EPSG:4326",
        transform=from_bounds(*bounds, size, size),
    ) as dataset:
        dataset.write(altitudes.astype(np.float32), 1)


if __name__ == "__main__":
    typer.run(generate_files)
