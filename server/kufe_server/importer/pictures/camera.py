"""A level pinhole camera with a shifted lens, which keeps verticals upright."""

from dataclasses import dataclass

import numpy as np

from kufe_server.importer.pictures.arrays import FloatArray

VIEW_DISTANCE_M = 26_000.0


@dataclass(frozen=True)
class Camera:
    """Positions are scene meters: x to the east, y to the north, z above sea level."""

    x: float
    y: float
    z: float
    azimuth_rad: float
    subject_distance_m: float
    near_distance_m: float
    width: int = 1200
    height: int = 900
    focal_length_px: float = 1.0
    center_column: float = 0.0
    horizon_row: float = 0.0

    def project_points(self, points: FloatArray) -> tuple[FloatArray, FloatArray, FloatArray]:
        """Return the column, row and depth of each (x, y, z) row of `points`."""
        sine, cosine = np.sin(self.azimuth_rad), np.cos(self.azimuth_rad)
        east, north = points[:, 0] - self.x, points[:, 1] - self.y
        depth = east * sine + north * cosine
        scale = self.focal_length_px / np.maximum(depth, 1)
        columns = self.center_column + (east * cosine - north * sine) * scale
        return columns, self.horizon_row - (points[:, 2] - self.z) * scale, depth

    def get_lateral_offsets(self, columns: FloatArray, depth: FloatArray) -> FloatArray:
        """Return the meters to the right of the optical axis."""
        return (columns - self.center_column) / self.focal_length_px * depth

    def get_altitudes(self, rows: FloatArray, depth: FloatArray) -> FloatArray:
        """Return the altitude of the ray through each of `rows` at `depth`."""
        return self.z + (self.horizon_row - rows) / self.focal_length_px * depth

    def get_ground_positions(
        self, lateral_m: FloatArray, depth: FloatArray
    ) -> tuple[FloatArray, FloatArray]:
        """Convert camera-relative meters to scene x and y."""
        sine, cosine = float(np.sin(self.azimuth_rad)), float(np.cos(self.azimuth_rad))
        return (
            self.x + depth * sine + lateral_m * cosine,
            self.y + depth * cosine - lateral_m * sine,
        )
