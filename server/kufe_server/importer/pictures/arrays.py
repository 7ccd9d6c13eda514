"""Array helpers shared by the rendering steps."""

from functools import cache
from typing import Any

import numpy as np
from numpy.typing import ArrayLike, NDArray

FloatArray = NDArray[np.floating[Any]]

NOISE_SIZE = 1024


def smooth_step(values: FloatArray, start: float, end: float) -> FloatArray:
    """Ease from 0 at `start` to 1 at `end`. `start` may be greater than `end`."""
    fraction = np.clip((values - start) / (end - start), 0, 1)
    return np.asarray(fraction * fraction * (3 - 2 * fraction))


def blend_colors(base: ArrayLike, overlay: ArrayLike, opacity: FloatArray) -> FloatArray:
    """Interpolate between colors whose last axis is RGB. `opacity` lacks that axis."""
    base_color = np.asarray(base, dtype=np.float32)
    difference = np.asarray(overlay, dtype=np.float32) - base_color
    return base_color + difference * opacity[..., np.newaxis]


def sample_bilinear(grid: NDArray[Any], rows: FloatArray, columns: FloatArray) -> FloatArray:
    """Interpolate `grid` at fractional indices, clamped to its edges.

    This works in float32 and is several times faster than `scipy.ndimage.map_coordinates`.
    """
    row_count, column_count = grid.shape
    rows = np.clip(rows, 0, row_count - 1.001)
    columns = np.clip(columns, 0, column_count - 1.001)
    top, left = np.floor(rows), np.floor(columns)
    row_weight, column_weight = rows - top, columns - left
    index = top.astype(np.intp) * column_count + left.astype(np.intp)
    values = grid.ravel()
    upper = values[index] * (1 - column_weight) + values[1:][index] * column_weight
    index += column_count
    lower = values[index] * (1 - column_weight) + values[1:][index] * column_weight
    result: FloatArray = upper + (lower - upper) * row_weight
    return result


def sample_noise(x: FloatArray, y: FloatArray) -> FloatArray:
    """Sample tileable fractal noise with unit variance and wavelengths of about 4 to 100 units."""
    rows = y - np.floor(y / NOISE_SIZE) * NOISE_SIZE
    columns = x - np.floor(x / NOISE_SIZE) * NOISE_SIZE
    return sample_bilinear(_create_noise_texture(), rows, columns)


@cache
def _create_noise_texture() -> FloatArray:
    white_noise = np.random.default_rng(0).standard_normal((NOISE_SIZE, NOISE_SIZE))
    frequency = np.hypot(np.fft.fftfreq(NOISE_SIZE)[:, np.newaxis], np.fft.rfftfreq(NOISE_SIZE))
    amplitude = np.exp(-((frequency / 0.25) ** 2)) / (frequency**2 + 0.012**2) ** 0.8
    texture = np.fft.irfft2(np.fft.rfft2(white_noise) * amplitude)
    return np.pad(texture / texture.std(), (0, 1), mode="wrap").astype(np.float32)
