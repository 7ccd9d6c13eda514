from fastapi import APIRouter, Response

from kufe_server.repositories.catalog import get_region
from kufe_server.resources import ResourcesDependency
from kufe_server.routes.responses import UNAVAILABLE
from kufe_server.schemas.status import Health

router = APIRouter(tags=["health"], responses=UNAVAILABLE)


@router.get("/health")
async def get_health(response: Response, resources: ResourcesDependency) -> Health:
    """Report readiness: the database answers and a region is loaded."""
    async with resources.database.open_session() as session:
        await get_region(session)
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok")
