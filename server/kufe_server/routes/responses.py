"""Conditional, cacheable responses and their OpenAPI descriptions."""

import gzip
from typing import Any

from fastapi import Request, Response, status

from kufe_server.schemas.status import ErrorMessage

CACHE_FOREVER = "public, max-age=31536000, immutable"
CACHE_ONE_DAY = "public, max-age=86400"
CACHE_AND_REVALIDATE = "public, no-cache"
CACHE_PRIVATELY = "private, no-cache"

ResponseDescriptions = dict[int | str, dict[str, Any]]

NOT_MODIFIED: ResponseDescriptions = {304: {"description": "If-None-Match matches the ETag."}}
NOT_FOUND: ResponseDescriptions = {404: {"model": ErrorMessage, "description": "No such resource."}}
UNAVAILABLE: ResponseDescriptions = {
    503: {"model": ErrorMessage, "description": "The database is down, or no region is loaded."}
}


def describe_binary_response(media_type: str) -> ResponseDescriptions:
    return {200: {"content": {media_type: {}}}} | NOT_MODIFIED | NOT_FOUND


def create_cacheable_response(
    request: Request,
    content: bytes,
    *,
    media_type: str,
    version: str,
    cache_control: str,
    is_gzipped: bool = False,
) -> Response:
    """Answer 304 if the client holds `version`, else send `content` in an accepted encoding."""
    # The tag is weak because the gzip and identity encodings share it.
    headers = {"ETag": f'W/"{version}"', "Cache-Control": cache_control}
    if is_gzipped:
        headers["Vary"] = "Accept-Encoding"

    client_tags = request.headers.get("If-None-Match", "")
    if client_tags == "*" or f'"{version}"' in client_tags:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)

    if is_gzipped and "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
    elif is_gzipped:
        content = gzip.decompress(content)
    return Response(content, media_type=media_type, headers=headers)
