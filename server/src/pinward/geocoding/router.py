"""POST /geocode/reverse."""

from fastapi import APIRouter

from pinward.dependencies import ResourcesDependency
from pinward.geocoding.schemas import ReverseGeocodeResponse
from pinward.geocoding.service import find_nearest_address
from pinward.schemas import Point

router = APIRouter(tags=["geocoding"])


@router.post("/geocode/reverse")
def reverse_geocode(point: Point, resources: ResourcesDependency) -> ReverseGeocodeResponse:
    """Find the street address of a point."""
    return find_nearest_address(resources.engine, resources.regions, point)
