"""Places conifers in the forest and chalets on the base map's buildings."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.spatial import KDTree

from kufe_server.importer.pictures.arrays import FloatArray, sample_noise, smooth_step
from kufe_server.importer.pictures.camera import VIEW_DISTANCE_M, Camera
from kufe_server.importer.pictures.scene import Scene
from kufe_server.importer.pictures.sprite_shapes import Shape

MIN_TREE_HEIGHT_PX = 3.5
SUBJECT_TREE_HEIGHT_PX = 18
TREE_SPACING_RATIO = 0.56
CHALET_HEIGHT_RATIO = 0.56


@dataclass(frozen=True)
class Sprites:
    positions: FloatArray
    heights_m: FloatArray
    shapes: NDArray[np.int_]


def get_tree_height_m(camera: Camera) -> float:
    """Trees grow with the camera's distance, as on a piste map, so that they stay legible."""
    height_m = SUBJECT_TREE_HEIGHT_PX * camera.subject_distance_m / camera.focal_length_px
    return min(max(height_m, 22.0), 55.0)


def place_sprites(scene: Scene, camera: Camera, line: FloatArray) -> Sprites:
    """Return the trees and chalets in view. Trees keep clear of `line` and of the chalets."""
    generator = np.random.default_rng(0)
    tree_height_m = get_tree_height_m(camera)
    chalets = _thin_positions(scene.buildings, tree_height_m * 1.25)
    trees = _scatter_trees(scene, camera, generator)
    obstacles = np.concatenate([line[:, :2], chalets])
    distances, _ = KDTree(obstacles).query(trees, distance_upper_bound=tree_height_m * 0.8)
    trees = trees[np.isinf(distances)]

    # Stands differ in age and in how much snow they carry.
    stand = sample_noise(trees[:, 0] / 9, trees[:, 1] / 9)
    tree_sizes = generator.uniform(0.75, 1.2, len(trees)) - 0.07 * stand
    altitudes = scene.sample_altitudes(trees[:, 0], trees[:, 1])
    snow_probability = 0.15 + 0.55 * smooth_step(altitudes, 900, 2000) + 0.13 * stand
    is_snowy = generator.random(len(trees)) < snow_probability
    chalet_sizes = CHALET_HEIGHT_RATIO * generator.uniform(0.85, 1.15, len(chalets))
    return Sprites(
        positions=np.concatenate([trees, chalets]),
        heights_m=np.concatenate([tree_sizes, chalet_sizes]) * tree_height_m,
        shapes=np.append(
            np.where(is_snowy, Shape.SNOWY_CONIFER, Shape.CONIFER),
            np.full(len(chalets), Shape.CHALET),
        ),
    )


def _scatter_trees(scene: Scene, camera: Camera, generator: np.random.Generator) -> FloatArray:
    """Return the points of a jittered grid that lie in the view and in forest."""
    tree_height_m = get_tree_height_m(camera)
    spacing_m = tree_height_m * TREE_SPACING_RATIO
    far_m = min(tree_height_m * camera.focal_length_px / MIN_TREE_HEIGHT_PX, VIEW_DISTANCE_M)
    edges_m = camera.get_lateral_offsets(np.array([0.0, camera.width]), np.array(far_m))
    lateral_m, depth = np.meshgrid(
        np.arange(edges_m[0], edges_m[1], spacing_m, dtype=np.float32),
        np.arange(camera.near_distance_m + spacing_m, far_m, spacing_m, dtype=np.float32),
    )
    left_m, right_m = (edge_m * depth / far_m for edge_m in edges_m)
    is_in_view = (lateral_m > left_m - spacing_m) & (lateral_m < right_m + spacing_m)
    jitter_m = generator.uniform(-0.5, 0.5, (2, np.count_nonzero(is_in_view))) * spacing_m
    x, y = camera.get_ground_positions(
        lateral_m[is_in_view] + jitter_m[0], depth[is_in_view] + jitter_m[1]
    )
    is_forest = scene.sample_forest(x, y) > generator.uniform(0.15, 1.05, len(x))
    return np.column_stack([x[is_forest], y[is_forest]])


def _thin_positions(positions: FloatArray, spacing_m: float) -> FloatArray:
    """Keep one position per grid cell, because enlarged chalets would otherwise overlap."""
    _, indices = np.unique(np.floor(positions / spacing_m), axis=0, return_index=True)
    return positions[indices]
