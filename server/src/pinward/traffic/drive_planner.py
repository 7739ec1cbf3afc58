"""Drive routes under live traffic."""

from datetime import datetime

from pinward.regions.region import Region
from pinward.routing.engine import Trip, build_route_request, request_trips
from pinward.routing.parsing import build_route_response, parse_trips
from pinward.routing.schemas import CurrentRouteStatus, RouteOption, RouteRequest, RouteResponse
from pinward.traffic.current_route import decode_current_route, trace_remaining_trip
from pinward.traffic.route_traffic import DEPART_NOW, describe_route_traffic
from pinward.traffic.state import TrafficState

SAME_TRIP_TOLERANCE_KILOMETERS = 0.005


def plan_drive_route(region: Region, request: RouteRequest, now: datetime) -> RouteResponse:
    snapshot = TrafficState(region).load_snapshot(now.timestamp())
    valhalla_request = build_route_request(request.origin, request.destination, "auto")
    # With a departure time Valhalla defaults to a search that finds no alternatives.
    trips = request_trips(
        region, valhalla_request | DEPART_NOW | {"prioritize_bidirectional": True}
    )

    def add_traffic(option: RouteOption) -> None:
        option.traffic = describe_route_traffic(region, option, snapshot, now.timestamp())

    options = parse_trips(trips)
    for option in options:
        add_traffic(option)
    response = build_route_response(options)
    if request.current_route is not None:
        line = decode_current_route(request.current_route.geometry)
        result = trace_remaining_trip(region, line, request.origin, trips[0], snapshot)
        if isinstance(result, str):
            response.current_route = CurrentRouteStatus(state=result, remaining=None)
        else:
            remaining = _parse_remaining_trip(result, trips)
            add_traffic(remaining)
            response.current_route = CurrentRouteStatus(state="following", remaining=remaining)
    return response


def _parse_remaining_trip(remaining: Trip, trips: list[Trip]) -> RouteOption:
    """Choose `via` against the other trips, leaving out the one that is the same route."""
    length = remaining["summary"]["length"]
    other_trips = [
        trip
        for trip in trips
        if abs(trip["summary"]["length"] - length) > SAME_TRIP_TOLERANCE_KILOMETERS
    ]
    return parse_trips([remaining, *other_trips])[0]
