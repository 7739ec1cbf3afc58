"""POST /geocode/reverse."""

from fastapi import APIRouter, Request

from pinward.dependencies import ResourcesDependency, limit_lookups
from pinward.geocoding.schemas import ReverseGeocodeResponse
from pinward.geocoding.service import find_nearest_address
from pinward.rate_limits.dependencies import RateLimiterDependency
from pinward.schemas import Point

router = APIRouter(tags=["geocoding"])


@router.post("/geocode/reverse")
def reverse_geocode(
    point: Point, request: Request, resources: ResourcesDependency, limiter: RateLimiterDependency
) -> ReverseGeocodeResponse:
    """Find the street address of a point."""
    # As a dependency, this would need a second thread switch, which costs as much as the query.
    limit_lookups(request, resources, limiter)
    return find_nearest_address(resources.engine, resources.regions, point)
