"""Recalculation of the route that a driver is following."""

import math
from typing import Any, Literal

from valhalla import ValhallaError

from pinward.errors import ApiError
from pinward.geometry import (
    LatLon,
    compute_distance_meters,
    decode_polyline,
    encode_polyline,
    measure_path,
)
from pinward.regions.region import Region
from pinward.regions.valhalla_config import MAX_SNAP_DISTANCE_METERS
from pinward.routing.engine import Trip
from pinward.schemas import Point
from pinward.traffic.records import CLOSED_SPEED_KPH, RoadLocation
from pinward.traffic.route_progress import find_remaining_line
from pinward.traffic.route_traffic import DEPART_NOW
from pinward.traffic.snapshot import TrafficSnapshot
from pinward.traffic.tracing import trace_edges

MAX_POINT_COUNT = 100_000
# Valhalla cannot trace a shorter line.
MIN_TRACE_METERS = 5
# These bound the cost of matching a line that is not a plausible route to the destination.
MAX_DETOUR_RATIO = 3
DETOUR_ALLOWANCE_METERS = 10_000


def decode_current_route(geometry: str) -> list[LatLon]:
    try:
        line = decode_polyline(geometry)
    except (RuntimeError, TypeError):
        line = []
    if not 2 <= len(line) <= MAX_POINT_COUNT or not RoadLocation(tuple(line)).is_wgs84:
        raise ApiError(
            "invalid_request",
            f"currentRoute.geometry must be an encoded polyline of 2 to {MAX_POINT_COUNT} points",
        )
    return line


def trace_remaining_trip(
    region: Region, line: list[LatLon], origin: Point, best_trip: Trip, snapshot: TrafficSnapshot
) -> Trip | Literal["closed", "off_route"]:
    """Return what remains of `line` under live traffic, or why the driver cannot follow it."""
    best_line = decode_polyline(best_trip["legs"][0]["shape"])
    # A driver who has not set off can be far from the street where the route starts.
    remaining = find_remaining_line(line, (origin.lat, origin.lon)) or find_remaining_line(
        line, best_line[0]
    )
    if not remaining or compute_distance_meters(line[-1], best_line[-1]) > MAX_SNAP_DISTANCE_METERS:
        return "off_route"
    length_meters = measure_path(remaining)
    if length_meters < MIN_TRACE_METERS:
        return best_trip
    if length_meters > _get_length_meters(best_trip) * MAX_DETOUR_RATIO + DETOUR_ALLOWANCE_METERS:
        return "off_route"
    polyline = encode_polyline(remaining)
    if _crosses_closure(region, polyline, snapshot):
        return "closed"
    trip = _trace_trip(region, polyline)
    # Where the line leaves the map's roads, Valhalla returns only the part that it matched.
    if trip is None or not math.isclose(
        _get_length_meters(trip), length_meters, rel_tol=0.02, abs_tol=30
    ):
        return "off_route"
    return trip


def _crosses_closure(region: Region, polyline: str, snapshot: TrafficSnapshot) -> bool:
    """Valhalla's trace follows closed edges as if they were open."""
    edges = trace_edges(region, polyline, "walk_or_snap")
    speeds = snapshot.find_speeds([edge.edge_id for edge in edges if edge.length_meters > 0])
    return any(speed.speed_kph == CLOSED_SPEED_KPH for speed in speeds.values())


def _trace_trip(region: Region, polyline: str) -> Trip | None:
    request = {"costing": "auto", "encoded_polyline": polyline, "shape_match": "walk_or_snap"}
    try:
        response: Any = region.get_actor().trace_route(request | DEPART_NOW)
    except ValhallaError:
        return None
    trip: Trip = response["trip"]
    return trip


def _get_length_meters(trip: Trip) -> float:
    return trip["summary"]["length"] * 1000
