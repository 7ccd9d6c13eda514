from typing import Annotated

from fastapi import APIRouter, HTTPException, Path, Request, Response, status

from kufe_server.repositories.images import find_image_content
from kufe_server.resources import ResourcesDependency
from kufe_server.routes.responses import (
    CACHE_FOREVER,
    UNAVAILABLE,
    create_cacheable_response,
    describe_binary_response,
)

JPEG_MEDIA_TYPE = "image/jpeg"

router = APIRouter(tags=["catalog"], responses=UNAVAILABLE, default_response_class=Response)


@router.get("/images/{key}", responses=describe_binary_response(JPEG_MEDIA_TYPE))
async def get_image(
    request: Request,
    resources: ResourcesDependency,
    key: Annotated[str, Path(pattern=r"^[\w.-]{1,64}$")],
) -> Response:
    """Return a picture or a thumbnail. The key is a content hash."""
    async with resources.database.open_session() as session:
        content = await find_image_content(session, key)
    if content is None:
        # A CDN keeps a 404 by default, but a lagging standby or the next import may add the key.
        headers = {"Cache-Control": "no-store"}
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"No image has the key {key}.", headers)
    return create_cacheable_response(
        request, content, media_type=JPEG_MEDIA_TYPE, version=key, cache_control=CACHE_FOREVER
    )
