"""Preparation of a curator's photos."""

from io import BytesIO
from pathlib import Path
from typing import NamedTuple

from PIL import Image, ImageOps

from kufe_server.importer.errors import RunFieldError

MAX_PHOTO_SIZE_PX = (1400, 1400)
JPEG_QUALITY = 80


class CreditedPhoto(NamedTuple):
    content: bytes
    credit: str


def convert_photo(path: Path) -> bytes:
    """Return an upright, downscaled JPEG without metadata, which may hold private details."""
    try:
        with Image.open(path) as original:
            photo = ImageOps.exif_transpose(original).convert("RGB")
            # Phones store wide-gamut pixels, which look dull without their color profile.
            icc_profile = original.info.get("icc_profile") if original.mode == "RGB" else None
    except (OSError, Image.DecompressionBombError) as error:
        raise RunFieldError("photos", f"cannot read {path} ({error})") from error
    photo.thumbnail(MAX_PHOTO_SIZE_PX)
    photo.info.clear()
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True, icc_profile=icc_profile)
    return output.getvalue()
