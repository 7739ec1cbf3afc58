"""POST /route."""

from fastapi import APIRouter, Depends

from pinward.dependencies import ResourcesDependency, RoutingPoolDependency
from pinward.errors import describe_errors
from pinward.rate_limits.dependencies import limit_by_address
from pinward.rate_limits.limiter import RateLimit
from pinward.routing.schemas import RouteRequest, RouteResponse
from pinward.routing.service import plan_route

ROUTE_LIMIT = RateLimit("route", "600/minute", fails_open=True)

router = APIRouter(tags=["routing"], dependencies=[Depends(limit_by_address(ROUTE_LIMIT))])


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
