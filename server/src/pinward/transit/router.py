"""GET /stops/{stop_id}/departures."""

from fastapi import APIRouter, Depends

from pinward.dependencies import ResourcesDependency, RoutingPoolDependency, limit_lookups
from pinward.errors import describe_errors
from pinward.transit.schemas import StopDepartures
from pinward.transit.service import find_departures

router = APIRouter(tags=["transit"], dependencies=[Depends(limit_lookups)])


@router.get("/stops/{stop_id}/departures", responses=describe_errors("stop_not_found"))
async def get_departures(
    stop_id: str, resources: ResourcesDependency, pool: RoutingPoolDependency
) -> StopDepartures:
    """List the next departures of a stop. `stop_id` comes from a transit leg."""
    return await pool.run(find_departures, resources.regions, stop_id, resources.clock())
