"""Matching of a feed's locations to a region's directed edges."""

from typing import Any, NamedTuple

from pinward.geometry import LatLon, encode_polyline, measure_path
from pinward.regions.region import Region
from pinward.schemas import Point
from pinward.traffic.records import RoadLocation, SkipReason
from pinward.traffic.tracing import FREE_FLOW_COSTING, SEARCH_RADIUS_METERS, trace_edges

# A feed's bearing can be as coarse as "northbound".
BEARING_TOLERANCE_DEGREES = 75
# A road that the map lacks matches a short piece of the street that it joins.
MIN_LENGTH_RATIO = 0.6
# A line drawn against a one-way street matches a longer path around the block.
MAX_LENGTH_RATIO = 1.4
LENGTH_TOLERANCE_METERS = 15
# A line that ends at a junction often reaches a little into the next edge.
MIN_OVERLAP_METERS = 12


class MatchedEdge(NamedTuple):
    edge_id: int
    coverage: float
    free_flow_kph: int


type Match = list[MatchedEdge] | SkipReason


def match_location(region: Region, location: RoadLocation) -> Match:
    positions = [
        (lat, lon)
        for lat, lon in location.positions
        if region.bounds.contains(Point(lat=lat, lon=lon))
    ]
    if not positions:
        return SkipReason.OUTSIDE_REGION
    if len(location.positions) == 1:
        edges = _match_point(region, positions[0], location.bearing_degrees)
    else:
        edges = _match_line(region, positions)
    return edges or SkipReason.NO_MATCHING_ROAD


def _match_line(region: Region, positions: list[LatLon]) -> list[MatchedEdge]:
    edges = trace_edges(region, encode_polyline(positions), "map_snap")
    line_meters = measure_path(positions)
    matched_meters = sum(edge.length_meters for edge in edges)
    max_meters = line_meters * MAX_LENGTH_RATIO + LENGTH_TOLERANCE_METERS
    if not edges or not line_meters * MIN_LENGTH_RATIO <= matched_meters <= max_meters:
        return []
    min_overlap_meters = min(MIN_OVERLAP_METERS, max(edge.length_meters for edge in edges))
    return [
        MatchedEdge(edge.edge_id, edge.coverage, edge.free_flow_kph)
        for edge in edges
        if edge.coverage > 0.5 or (edge.coverage > 0 and edge.length_meters >= min_overlap_meters)
    ]


def _match_point(region: Region, position: LatLon, bearing: int | None) -> list[MatchedEdge]:
    """Return the edge at a sensor. On a two-way road that needs a bearing."""
    location = {
        "lat": position[0],
        "lon": position[1],
        "search_cutoff": SEARCH_RADIUS_METERS,
        "node_snap_tolerance": 0,
        "minimum_reachability": 0,
    }
    if bearing is not None:
        location |= {"heading": bearing, "heading_tolerance": BEARING_TOLERANCE_DEGREES}
    response: Any = region.get_actor().locate(
        FREE_FLOW_COSTING | {"locations": [location], "verbose": True}
    )
    # At a junction both the arriving and the leaving edges are candidates; keep the latter.
    edges = [edge for edge in response[0]["edges"] or [] if edge["percent_along"] < 1]
    if len(edges) != 1:
        return []
    return [MatchedEdge(edges[0]["edge_id"]["value"], 1, edges[0]["edge"]["speeds"]["default"])]
