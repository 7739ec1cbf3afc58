"""POST /route."""

from fastapi import APIRouter, Depends

from pinward.dependencies import ResourcesDependency, RoutingPoolDependency, limit_lookups
from pinward.errors import describe_errors
from pinward.routing.schemas import RouteRequest, RouteResponse
from pinward.routing.service import plan_route

router = APIRouter(tags=["routing"], dependencies=[Depends(limit_lookups)])


@router.post(
    "/route",
    responses=describe_errors(
        "outside_coverage", "no_route", "no_transit_route", "no_transit_data"
    ),
)
async def get_route(
    request: RouteRequest, resources: ResourcesDependency, pool: RoutingPoolDependency
) -> RouteResponse:
    """Compute directions between two points."""
    return await pool.run(plan_route, resources.regions, request, resources.clock())
