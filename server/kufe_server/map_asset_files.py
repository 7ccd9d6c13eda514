"""The style template and the glyph ranges, which are generated from the app's map sources."""

import gzip
import json
from functools import cache
from pathlib import Path

MAP_ASSETS_DIRECTORY = Path(__file__).parent / "map_assets"
GLYPHS_DIRECTORY = MAP_ASSETS_DIRECTORY / "glyphs"
GLYPH_RANGES = frozenset(f"{start}-{start + 255}" for start in range(0, 65536, 256))
PROTOBUF_LENGTH_DELIMITED = 2


def render_style(server_url: str, tileset_version: str) -> bytes:
    template = (MAP_ASSETS_DIRECTORY / "style.json").read_text(encoding="utf-8")
    escaped_url = json.dumps(server_url.rstrip("/"))[1:-1]
    style = template.replace("__TILESET_VERSION__", tileset_version)
    return style.replace("__SERVER_URL__", escaped_url).encode()


def find_font_name(fontstack: str) -> str | None:
    """Return the first font of the comma-separated `fontstack` that has glyphs."""
    available_names = {directory.name for directory in GLYPHS_DIRECTORY.iterdir()}
    requested_names = (name.strip() for name in fontstack.split(","))
    return next((name for name in requested_names if name in available_names), None)


@cache
def read_gzipped_glyphs(font_name: str, glyph_range: str) -> bytes:
    """Return the range's file, or a message without glyphs if the font does not cover it.

    MapLibre fails a whole tile, and a whole offline pack, when one range is an error.
    """
    path = GLYPHS_DIRECTORY / font_name / f"{glyph_range}.pbf"
    if path.exists():
        return gzip.compress(path.read_bytes(), mtime=0)
    empty_stack = _encode_field(1, font_name.encode()) + _encode_field(2, glyph_range.encode())
    return gzip.compress(_encode_field(1, empty_stack), mtime=0)


def _encode_field(field_number: int, value: bytes) -> bytes:
    """Encode a protobuf field whose `value` is shorter than 128 bytes."""
    return bytes([field_number << 3 | PROTOBUF_LENGTH_DELIMITED, len(value)]) + value
