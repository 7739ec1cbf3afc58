"""POST /geocode/reverse."""

from fastapi import APIRouter, Depends

from pinward.dependencies import DatabasePoolDependency, ResourcesDependency, limit_lookups
from pinward.geocoding.schemas import ReverseGeocodeResponse
from pinward.geocoding.service import find_nearest_address
from pinward.schemas import Point

router = APIRouter(tags=["geocoding"], dependencies=[Depends(limit_lookups)])


@router.post("/geocode/reverse")
async def reverse_geocode(
    point: Point, resources: ResourcesDependency, pool: DatabasePoolDependency
) -> ReverseGeocodeResponse:
    """Find the street address of a point."""
    return await pool.run(find_nearest_address, resources.engine, resources.regions, point)
