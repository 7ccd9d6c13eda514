"""Renders runs as winter panoramas, in the manner of a resort's piste map."""

from kufe_server.importer.pictures.panorama import RunPictures
from kufe_server.importer.pictures.pool import render_run_pictures

__all__ = ["RunPictures", "render_run_pictures"]
