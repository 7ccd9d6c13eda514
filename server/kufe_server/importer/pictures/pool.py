"""Distributes the rendering over worker processes."""

import multiprocessing
import os
from collections.abc import Callable, Sequence
from concurrent.futures import ProcessPoolExecutor
from functools import cache, partial
from pathlib import Path

from kufe_server.importer.pictures.arrays import FloatArray
from kufe_server.importer.pictures.panorama import RunPictures, render_pictures
from kufe_server.importer.pictures.scene_loader import SceneLoader

# Each worker holds its own copy of the elevation model, so memory limits their number.
MAX_WORKER_COUNT = 2

_get_scene_loader = cache(SceneLoader)


def render_run_pictures(
    elevation_path: Path,
    base_map_path: Path,
    lines: Sequence[FloatArray],
    on_progress: Callable[[], None],
) -> list[RunPictures]:
    """Return the pictures of each of `lines`, which hold (lon, lat, alt) rows from top to bottom.

    `on_progress` is called once per line. Equal input gives equal bytes.
    """
    # From west to east, so that consecutive runs reuse the decoded tiles.
    indices = sorted(range(len(lines)), key=lambda index: lines[index][0, 0])
    render_line = partial(_render_line, elevation_path, base_map_path)
    worker_count = min(os.cpu_count() or 1, MAX_WORKER_COUNT)
    pictures_by_index = {}
    with ProcessPoolExecutor(worker_count, multiprocessing.get_context("spawn")) as executor:
        results = executor.map(render_line, [lines[index] for index in indices])
        for index, pictures in zip(indices, results, strict=True):
            pictures_by_index[index] = pictures
            on_progress()
    return [pictures_by_index[index] for index in range(len(lines))]


def _render_line(elevation_path: Path, base_map_path: Path, line: FloatArray) -> RunPictures:
    return render_pictures(_get_scene_loader(elevation_path, base_map_path).load_scene(line), line)
