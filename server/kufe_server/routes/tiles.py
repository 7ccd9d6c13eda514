from typing import Annotated

from fastapi import APIRouter, HTTPException, Path, Query, Request, Response, status

from kufe_server.models.tile import MAX_TERRAIN_ZOOM, MAX_VECTOR_ZOOM, TileKey, TileKind
from kufe_server.resources import Resources
from kufe_server.routes.responses import (
    CACHE_AND_REVALIDATE,
    CACHE_FOREVER,
    UNAVAILABLE,
    create_cacheable_response,
    describe_binary_response,
)

MEDIA_TYPES: dict[TileKind, str] = {"vector": "application/x-protobuf", "terrain": "image/png"}

TileIndex = Annotated[int, Path(ge=0)]
TilesetVersion = Annotated[
    str, Query(pattern=r"^[A-Za-z0-9_-]{0,64}$", description="The region's tilesetVersion.")
]

router = APIRouter(
    tags=["map"],
    responses={204: {"description": "The tile lies outside the region."}} | UNAVAILABLE,
    default_response_class=Response,
)


@router.get("/tiles/{z}/{x}/{y}.pbf", responses=describe_binary_response(MEDIA_TYPES["vector"]))
async def get_vector_tile(
    request: Request,
    z: Annotated[int, Path(ge=0, le=MAX_VECTOR_ZOOM)],
    x: TileIndex,
    y: TileIndex,
    v: TilesetVersion = "",
) -> Response:
    """Return the OpenMapTiles layers, and from zoom 12 the `contour` layer."""
    return await _create_tile_response(request, TileKey("vector", z, x, y), v)


@router.get("/terrain/{z}/{x}/{y}.png", responses=describe_binary_response(MEDIA_TYPES["terrain"]))
async def get_terrain_tile(
    request: Request,
    z: Annotated[int, Path(ge=0, le=MAX_TERRAIN_ZOOM)],
    x: TileIndex,
    y: TileIndex,
    v: TilesetVersion = "",
) -> Response:
    """Return 256 by 256 elevations in the Terrarium encoding."""
    return await _create_tile_response(request, TileKey("terrain", z, x, y), v)


async def _create_tile_response(request: Request, key: TileKey, requested_version: str) -> Response:
    if max(key.x, key.y) >= 2**key.z:
        detail = f"x and y must be less than {2**key.z} at zoom {key.z}."
        raise HTTPException(status.HTTP_404_NOT_FOUND, detail)

    # Resolving ResourcesDependency would add about a tenth to the time of a cached tile.
    resources: Resources = request.state.resources
    tile = await resources.tiles.get_tile(key, requested_version)
    # A cache must not keep the current tile under the URL of another version.
    is_requested_version = tile.tileset_version == requested_version
    cache_control = CACHE_FOREVER if is_requested_version else CACHE_AND_REVALIDATE
    if tile.content is None:
        headers = {"Cache-Control": cache_control}
        return Response(status_code=status.HTTP_204_NO_CONTENT, headers=headers)
    return create_cacheable_response(
        request,
        tile.content,
        media_type=MEDIA_TYPES[key.kind],
        version=tile.tileset_version,
        cache_control=cache_control,
        is_gzipped=key.kind == "vector",
    )
