"""POST /geocode/reverse."""

from fastapi import APIRouter, Depends

from pinward.dependencies import ResourcesDependency, limit_lookups
from pinward.geocoding.schemas import ReverseGeocodeResponse
from pinward.geocoding.service import find_nearest_address
from pinward.schemas import Point

router = APIRouter(tags=["geocoding"], dependencies=[Depends(limit_lookups)])


@router.post("/geocode/reverse")
def reverse_geocode(point: Point, resources: ResourcesDependency) -> ReverseGeocodeResponse:
    """Find the street address of a point."""
    return find_nearest_address(resources.engine, resources.regions, point)
