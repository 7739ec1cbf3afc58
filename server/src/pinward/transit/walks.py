"""Walks to, from and between stops, routed on streets by Valhalla."""

from typing import Any, NamedTuple

import numpy as np

from pinward.errors import ApiError
from pinward.geometry import Points, decode_polyline, measure_path
from pinward.regions.region import Region
from pinward.regions.valhalla_config import MAX_SNAP_DISTANCE_METERS
from pinward.routing.engine import SURFACE_FILTER, ValhallaRequest, request_trips

WALK_METERS_PER_SECOND = 5.1 / 3.6
"""Valhalla's default walking speed."""
ENDPOINT_SNAP: ValhallaRequest = {
    "search_cutoff": MAX_SNAP_DISTANCE_METERS,
    "search_filter": SURFACE_FILTER,
}
"""How a request's origin or destination joins the streets."""
STOP_SNAP: ValhallaRequest = {"search_cutoff": 100, "search_filter": {"exclude_ferry": True}}
"""How a stop, which can be underground, joins the streets."""
MAX_UNMAPPED_WALK_METERS = 50
MIN_REACHABLE_NODES = 100
"""Valhalla's default of 50 snaps to enclosed footways, such as those of a shopping mall."""


class Walk(NamedTuple):
    seconds: int
    path: Points


class WalkRouter:
    def __init__(self, region: Region) -> None:
        self._region = region

    def is_near_street(self, point: Points, snap: ValhallaRequest = STOP_SNAP) -> bool:
        request = {"locations": [_build_location(point, snap)], "costing": "pedestrian"}
        # Valhalla's bindings do not type the JSON response.
        response: Any = self._region.get_actor().locate(request)
        return bool(response[0]["edges"])

    def find_walk(
        self,
        start: Points,
        end: Points,
        start_snap: ValhallaRequest = STOP_SNAP,
        end_snap: ValhallaRequest = STOP_SNAP,
    ) -> Walk | None:
        """Return None if an end is too far from a street, or if no street connects the ends."""
        request = {
            "locations": [
                _build_location(start, start_snap),
                _build_location(end, end_snap),
            ],
            "costing": "pedestrian",
            "costing_options": {"pedestrian": {"use_ferry": 0}},
            "directions_type": "none",
        }
        try:
            (trip,) = request_trips(self._region, request)
        except ApiError as error:
            return _find_unmapped_walk(start, end) if error.code == "outside_coverage" else None
        # use_ferry only discourages the map's ferry routes, which have no timetable.
        if trip["summary"].get("has_ferry"):
            return None
        street_path = np.array(decode_polyline(trip["legs"][0]["shape"]))
        path = np.vstack([start, street_path, end])
        snap_meters = max(measure_path(path) - trip["summary"]["length"] * 1000, 0)
        return Walk(round(trip["summary"]["time"] + snap_meters / WALK_METERS_PER_SECOND), path)


def _find_unmapped_walk(start: Points, end: Points) -> Walk | None:
    """Connect a point to a stop right beside it where the map has no street, as on a pier."""
    path = np.vstack([start, end])
    meters = measure_path(path)
    if meters > MAX_UNMAPPED_WALK_METERS:
        return None
    return Walk(round(meters / WALK_METERS_PER_SECOND), path)


def _build_location(point: Points, snap: ValhallaRequest) -> ValhallaRequest:
    lat, lon = point.tolist()
    return {"lat": lat, "lon": lon, "minimum_reachability": MIN_REACHABLE_NODES, **snap}
