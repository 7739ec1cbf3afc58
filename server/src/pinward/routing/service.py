"""Selection of the region and the planner that answer a route request."""

from collections.abc import Callable
from datetime import datetime

from pinward.errors import ApiError
from pinward.regions.region import Region
from pinward.regions.registry import RegionRegistry
from pinward.routing.engine import build_route_request, request_trips
from pinward.routing.parsing import build_route_response, parse_trips
from pinward.routing.schemas import RouteRequest, RouteResponse, TravelMode
from pinward.traffic.drive_planner import plan_drive_route
from pinward.transit.service import plan_transit_route

type RoutePlanner = Callable[[Region, RouteRequest, datetime], RouteResponse]


def plan_walk_route(region: Region, request: RouteRequest, _now: datetime) -> RouteResponse:
    valhalla_request = build_route_request(request.origin, request.destination, "pedestrian")
    return build_route_response(parse_trips(request_trips(region, valhalla_request)))


PLANNER_BY_MODE: dict[TravelMode, RoutePlanner] = {
    "drive": plan_drive_route,
    "transit": plan_transit_route,
    "walk": plan_walk_route,
}


def plan_route(regions: RegionRegistry, request: RouteRequest, now: datetime) -> RouteResponse:
    """Try each covering region, largest first, and report the most specific failure."""
    failure = ApiError("outside_coverage", "No region covers both `from` and `to`")
    for region in regions.find_covering_regions(request.origin, request.destination):
        try:
            return PLANNER_BY_MODE[request.mode](region, request, now)
        except ApiError as error:
            if error.code != "outside_coverage" and failure.code != "no_transit_route":
                failure = error
    raise failure
