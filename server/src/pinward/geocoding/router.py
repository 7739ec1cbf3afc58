"""POST /geocode/reverse."""

from fastapi import APIRouter, Depends

from pinward.dependencies import ResourcesDependency
from pinward.geocoding.schemas import ReverseGeocodeResponse
from pinward.geocoding.service import find_nearest_address
from pinward.rate_limits.dependencies import limit_by_address
from pinward.rate_limits.limiter import RateLimit
from pinward.schemas import Point

GEOCODE_LIMIT = RateLimit("geocode", "600/minute", fails_open=True)

router = APIRouter(tags=["geocoding"], dependencies=[Depends(limit_by_address(GEOCODE_LIMIT))])


@router.post("/geocode/reverse")
def reverse_geocode(point: Point, resources: ResourcesDependency) -> ReverseGeocodeResponse:
    """Find the street address of a point."""
    return find_nearest_address(resources.engine, resources.regions, point)
