"""Square grids that span the region, with their first row in the north."""

import numpy as np
from numpy.typing import NDArray
from scipy import ndimage, sparse

from dev.sample_region.layout import HALF_SIZE_M
from kufe_server.importer.geodesy import FloatArray

NEIGHBOR_OFFSETS = ((0, 1), (1, 0), (1, 1), (1, -1), (1, 2), (2, 1), (1, -2), (2, -1))


def get_cell_size(size: int) -> float:
    return 2 * HALF_SIZE_M / size


def get_cell_centers(size: int) -> FloatArray:
    """Return the (x, y) position of each cell, in an array of shape (size, size, 2)."""
    axis = (np.arange(size) + 0.5) * get_cell_size(size) - HALF_SIZE_M
    return np.stack(np.meshgrid(axis, -axis), axis=-1)


def locate_cells(points: FloatArray, size: int) -> FloatArray:
    """Return the fractional row and column indices of (x, y) rows, stacked on the first axis."""
    x, y = np.atleast_2d(points).T
    return np.array([HALF_SIZE_M - y, HALF_SIZE_M + x]) / get_cell_size(size) - 0.5


def find_cell_indices(points: FloatArray, size: int) -> NDArray[np.intp]:
    """Return the flat index of the cell nearest to each of `points`."""
    rows, columns = np.rint(locate_cells(points, size)).astype(int)
    return np.ravel_multi_index((rows, columns), (size, size), mode="clip")


def sample_grid(grid: FloatArray, points: FloatArray) -> FloatArray:
    return ndimage.map_coordinates(grid, locate_cells(points, len(grid)), order=1, mode="nearest")


def resize_grid(grid: FloatArray, size: int) -> FloatArray:
    return ndimage.zoom(grid, size / len(grid), order=1, mode="nearest", grid_mode=True)


def blur_grid(grid: FloatArray, sigma_m: float) -> FloatArray:
    return ndimage.gaussian_filter(grid, sigma_m / get_cell_size(len(grid)))


def compute_slopes(altitudes: FloatArray) -> FloatArray:
    return np.hypot(*np.gradient(altitudes, get_cell_size(len(altitudes))))


def measure_distances(points: FloatArray, size: int) -> FloatArray:
    """Return each cell's distance in meters to the nearest of `points`."""
    is_empty = np.ones((size, size), dtype=bool)
    is_empty.flat[find_cell_indices(points, size)] = False
    return ndimage.distance_transform_edt(is_empty, sampling=get_cell_size(size))


def create_noise(generator: np.random.Generator, size: int, wavelength_m: float) -> FloatArray:
    """Return fractal noise with unit variance whose largest features span `wavelength_m`."""
    frequency = np.hypot(np.fft.fftfreq(size)[:, np.newaxis], np.fft.rfftfreq(size))
    amplitude = 1 / (frequency**2 + (get_cell_size(size) / wavelength_m) ** 2)
    noise = np.fft.irfft2(np.fft.rfft2(generator.standard_normal((size, size))) * amplitude)
    return (noise - noise.mean()) / noise.std()


def list_edges(size: int) -> tuple[NDArray[np.intp], NDArray[np.intp], FloatArray]:
    """Return the flat indices and the distance in meters of each pair of neighboring cells."""
    indices = np.arange(size * size).reshape(size, size)
    starts, ends, lengths = [], [], []
    for row_offset, column_offset in NEIGHBOR_OFFSETS:
        columns = slice(max(-column_offset, 0), size - max(column_offset, 0))
        start = indices[: size - row_offset, columns].ravel()
        starts.append(start)
        ends.append(start + row_offset * size + column_offset)
        lengths.append(np.full(len(start), np.hypot(row_offset, column_offset)))
    lengths_m = np.concatenate(lengths) * get_cell_size(size)
    return np.concatenate(starts), np.concatenate(ends), lengths_m


def create_graph(
    starts: NDArray[np.intp], ends: NDArray[np.intp], costs: FloatArray
) -> sparse.csr_array:
    node_count = max(starts.max(), ends.max()) + 1
    return sparse.csr_array((costs, (starts, ends)), shape=(node_count, node_count))


def smooth_line(points: FloatArray, sigma: float) -> FloatArray:
    """Round the corners of a line over `sigma` vertices, and keep its ends in place."""
    smoothed = ndimage.gaussian_filter1d(points, sigma, axis=0, mode="nearest")
    smoothed[[0, -1]] = points[[0, -1]]
    return smoothed
