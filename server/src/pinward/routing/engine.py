"""Route requests to Valhalla, and the parts of its response that are read."""

from typing import Any, Literal, NotRequired, TypedDict

import msgspec
from valhalla import ValhallaError

from pinward.errors import ApiError, ErrorCode
from pinward.regions.region import Region
from pinward.regions.valhalla_config import MAIN_NETWORK_NODE_COUNT
from pinward.schemas import Point

type Costing = Literal["auto", "pedestrian"]
# Free-form JSON, as described in Valhalla's API reference.
type ValhallaRequest = dict[str, Any]

ALTERNATIVE_COUNT = 2
# A drive can end short of its destination. A long gap at the end of a walk is likely to be water.
MAIN_NETWORK_SNAPS: dict[Costing, ValhallaRequest] = {
    "auto": {"minimum_reachability": MAIN_NETWORK_NODE_COUNT},
    "pedestrian": {"minimum_reachability": MAIN_NETWORK_NODE_COUNT, "search_cutoff": 100},
}
# In a city center, the way nearest to a position is often a tunnel below it.
SURFACE_FILTER = {"exclude_tunnel": True, "exclude_ferry": True}
CODE_BY_VALHALLA_ERROR: dict[int, ErrorCode] = {
    154: "no_route",  # The distance exceeds the costing's limit.
    170: "no_route",  # The locations are in unconnected tiles.
    171: "outside_coverage",  # No edge is within the search cutoff.
    441: "no_route",  # A location is unreachable.
    442: "no_route",  # The search found no path.
}


class TripManeuver(TypedDict):
    """`time` is in seconds and `length` in kilometers."""

    type: int
    instruction: str
    street_names: NotRequired[list[str]]
    time: float
    length: float
    begin_shape_index: int


class TripLeg(TypedDict):
    maneuvers: list[TripManeuver]
    shape: str


class TripSummary(TypedDict):
    time: float
    length: float


class Trip(TypedDict):
    legs: list[TripLeg]
    summary: TripSummary


class RouteResult(TypedDict):
    trip: Trip
    alternates: NotRequired[list["RouteResult"]]


def build_location(point: Point) -> ValhallaRequest:
    return {"lat": point.lat, "lon": point.lon, "search_filter": SURFACE_FILTER}


def build_route_request(origin: Point, destination: Point, costing: Costing) -> ValhallaRequest:
    return {
        "locations": [build_location(origin), build_location(destination)],
        "costing": costing,
        "alternates": ALTERNATIVE_COUNT,
    }


def request_trips(region: Region, request: ValhallaRequest) -> list[Trip]:
    """Return the primary trip and its alternatives, fastest first."""
    try:
        return _request_trips_once(region, request)
    except ApiError as error:
        if error.code != "no_route":
            raise
    # The nearest street can be cut off, by a gate or by the extract's border.
    snap_options = MAIN_NETWORK_SNAPS[request["costing"]]
    locations = [location | snap_options for location in request["locations"]]
    try:
        return _request_trips_once(region, request | {"locations": locations})
    except ApiError as error:
        # Both ends are covered, even if one is beyond the shorter cutoff.
        raise ApiError("no_route", error.message) from error


def _request_trips_once(region: Region, request: ValhallaRequest) -> list[Trip]:
    try:
        response = region.get_actor().route(msgspec.json.encode(request).decode())
    except ValhallaError as error:
        if error.code not in CODE_BY_VALHALLA_ERROR:
            raise
        raise ApiError(CODE_BY_VALHALLA_ERROR[error.code], error.message) from error
    # Decoding only the declared fields is over twice as fast as the bindings' decoding of all.
    result = msgspec.json.decode(str(response), type=RouteResult)
    trips = [option["trip"] for option in [result, *result.get("alternates", [])]]
    # Valhalla orders by cost, which includes penalties that take no time.
    return sorted(trips, key=lambda trip: trip["summary"]["time"])
