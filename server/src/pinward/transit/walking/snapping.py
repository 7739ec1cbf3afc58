"""Where a stop, an origin or a destination joins the streets, according to Valhalla."""

from collections.abc import Iterable
from typing import Any, NamedTuple

import numpy as np

from pinward.geometry import LatLon
from pinward.regions.region import Region
from pinward.regions.valhalla_config import MAX_SNAP_DISTANCE_METERS
from pinward.routing.engine import MAIN_NETWORK_SNAPS, SURFACE_FILTER, ValhallaRequest
from pinward.transit.dijkstra import NO_EDGE
from pinward.transit.walking.graph import WALK_METERS_PER_SECOND, WalkGraph

SURFACE_SNAP: ValhallaRequest = {"search_filter": SURFACE_FILTER}
NEAREST_SNAP = SURFACE_SNAP | {"minimum_reachability": 0}
ENDPOINT_SNAPS = [NEAREST_SNAP, SURFACE_SNAP, SURFACE_SNAP | MAIN_NETWORK_SNAPS["pedestrian"]]
"""Each takes longer than the one before it, and looks past larger groups of isolated streets."""
STOP_SNAP: ValhallaRequest = {"search_filter": {"exclude_ferry": True}}
"""A stop can be underground."""

LINK_TYPE = np.dtype([("point", "f8", 2), ("edge", "i8"), ("fraction", "f8"), ("seconds", "f8")])
"""A straight walk of `seconds` from `point` to the position at `fraction` of `edge`, or NO_EDGE."""


class StreetPosition(NamedTuple):
    edge_id: int
    fraction: float
    point: LatLon
    distance_meters: float
    reachable_node_count: int


def locate_best_connected(
    region: Region, point: LatLon, snap: ValhallaRequest
) -> list[StreetPosition]:
    """Return the nearest positions on the best connected of the streets beside `point`."""
    positions = _locate_streets(region, point, snap | MAIN_NETWORK_SNAPS["pedestrian"])
    max_count = max((position.reachable_node_count for position in positions), default=0)
    return [position for position in positions if position.reachable_node_count == max_count]


def link_endpoint(region: Region, graph: WalkGraph, point: LatLon) -> np.void:
    """Link a request's origin or destination, trying each snap only if the one before fails."""
    positions = (found for snap in ENDPOINT_SNAPS for found in _locate_streets(region, point, snap))
    return build_link(graph, point, positions)


def is_near_street(
    region: Region, point: LatLon, max_meters: float = MAX_SNAP_DISTANCE_METERS
) -> bool:
    return bool(_locate_streets(region, point, NEAREST_SNAP | {"search_cutoff": max_meters}))


def build_link(graph: WalkGraph, point: LatLon, positions: Iterable[StreetPosition]) -> np.void:
    """Link `point` to the first of `positions` that is in `graph`."""
    for position in positions:
        if (edge := graph.find_edge(position.edge_id)) is not None:
            seconds = position.distance_meters / WALK_METERS_PER_SECOND
            return np.void((point, edge, position.fraction, seconds), LINK_TYPE)
    return np.void((point, NO_EDGE, 0, 0), LINK_TYPE)


def build_snap_location(point: LatLon, snap: ValhallaRequest) -> ValhallaRequest:
    return {"lat": point[0], "lon": point[1], "node_snap_tolerance": 0, **snap}


def _locate_streets(region: Region, point: LatLon, snap: ValhallaRequest) -> list[StreetPosition]:
    """Return a position for each direction of each candidate edge, nearest first."""
    location = build_snap_location(point, snap)
    request = {"locations": [location], "costing": "pedestrian", "verbose": True}
    # Valhalla's bindings do not type the JSON response.
    response: Any = region.get_actor().locate(request)
    return [
        StreetPosition(
            edge_id=edge["edge_id"]["value"],
            fraction=edge["percent_along"],
            point=(edge["correlated_lat"], edge["correlated_lon"]),
            distance_meters=edge["distance"],
            reachable_node_count=max(edge["inbound_reach"], edge["outbound_reach"]),
        )
        for edge in response[0]["edges"] or []
    ]
