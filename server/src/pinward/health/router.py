"""GET /health."""

from fastapi import APIRouter

from pinward.dependencies import ResourcesDependency
from pinward.health.schemas import Health
from pinward.health.service import check_health

router = APIRouter(tags=["health"])


@router.get("/health")
def get_health(resources: ResourcesDependency) -> Health:
    """Report the server's state. A degraded server answers 200 because it still routes."""
    return check_health(resources)
