from fastapi import APIRouter, Request, Response

from kufe_server.document_cache import EncodedDocument
from kufe_server.resources import ResourcesDependency
from kufe_server.routes.responses import (
    CACHE_AND_REVALIDATE,
    NOT_MODIFIED,
    UNAVAILABLE,
    create_cacheable_response,
)
from kufe_server.schemas.catalog import Catalog
from kufe_server.schemas.peaks import PeakList

router = APIRouter(tags=["catalog"], responses=NOT_MODIFIED | UNAVAILABLE)


@router.get("/catalog", response_model=Catalog)
async def get_catalog(request: Request, resources: ResourcesDependency) -> Response:
    """Return the region and all of its runs."""
    return _create_document_response(request, await resources.catalog.get_document())


@router.get("/peaks", response_model=PeakList)
async def get_peaks(request: Request, resources: ResourcesDependency) -> Response:
    """Return the named peaks of the region."""
    return _create_document_response(request, await resources.peaks.get_document())


def _create_document_response(request: Request, document: EncodedDocument) -> Response:
    return create_cacheable_response(
        request,
        document.gzipped_json,
        media_type="application/json",
        version=document.version,
        cache_control=CACHE_AND_REVALIDATE,
        is_gzipped=True,
    )
