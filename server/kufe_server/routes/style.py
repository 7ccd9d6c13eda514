import gzip

from fastapi import APIRouter, HTTPException, Request, Response, status
from fastapi.concurrency import run_in_threadpool

from kufe_server.content_hash import compute_content_hash
from kufe_server.map_asset_files import (
    GLYPH_RANGES,
    find_font_name,
    read_gzipped_glyphs,
    render_style,
)
from kufe_server.repositories.catalog import get_region
from kufe_server.resources import ResourcesDependency
from kufe_server.routes.responses import (
    CACHE_AND_REVALIDATE,
    CACHE_ONE_DAY,
    CACHE_PRIVATELY,
    NOT_MODIFIED,
    UNAVAILABLE,
    create_cacheable_response,
    describe_binary_response,
)
from kufe_server.routes.tiles import TilesetVersion

GLYPHS_MEDIA_TYPE = "application/x-protobuf"

router = APIRouter(tags=["map"])


@router.get("/style.json", responses=NOT_MODIFIED | UNAVAILABLE)
async def get_style(
    request: Request, resources: ResourcesDependency, v: TilesetVersion = ""
) -> Response:
    """Return the MapLibre style. Its tile URLs carry `v`, by default the current version."""
    tileset_version = v
    if not tileset_version:
        async with resources.database.open_session() as session:
            tileset_version = (await get_region(session)).tileset_version

    if resources.settings.public_url:
        server_url = str(resources.settings.public_url)
        cache_control = CACHE_ONE_DAY if v else CACHE_AND_REVALIDATE
    else:
        # The URL comes from one client's Host header, so a CDN must not serve it to others.
        server_url = str(request.base_url)
        cache_control = CACHE_PRIVATELY
    style = await run_in_threadpool(render_style, server_url, tileset_version)
    return create_cacheable_response(
        request,
        gzip.compress(style, mtime=0),
        media_type="application/json",
        version=compute_content_hash(style),
        cache_control=cache_control,
        is_gzipped=True,
    )


@router.get(
    "/glyphs/{fontstack}/{glyph_range}.pbf",
    response_class=Response,
    responses=describe_binary_response(GLYPHS_MEDIA_TYPE),
)
def get_glyphs(request: Request, fontstack: str, glyph_range: str) -> Response:
    """Return 256 signed distance field glyphs, for a range such as `0-255`."""
    font_name = find_font_name(fontstack)
    if font_name is None or glyph_range not in GLYPH_RANGES:
        raise HTTPException(status.HTTP_404_NOT_FOUND, "Unknown fontstack or glyph_range.")
    content = read_gzipped_glyphs(font_name, glyph_range)
    return create_cacheable_response(
        request,
        content,
        media_type=GLYPHS_MEDIA_TYPE,
        version=compute_content_hash(content),
        cache_control=CACHE_ONE_DAY,
        is_gzipped=True,
    )
